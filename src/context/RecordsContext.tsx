import { createContext, type PropsWithChildren, useMemo, useState } from 'react';
import { toLocalDate } from '@/lib/date/calendarDate';
import { createTimestamp } from '@/lib/date/timestamp';
import type { Operation, OperationError } from '@/lib/records/operation';
import type { ClinicalRecords } from '@/lib/records/types';
import { type RecordState, StoreUnreadableError } from '@/services/storage/recordStore';
import { useDatabase } from './DatabaseContext';
import { useEntitlement } from './EntitlementContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

export type SaveError = OperationError | { code: 'storeUnreadable' } | { code: 'writeFailed' };

/** Both functions publish the new records after the commit, and resolve with any error. */
type RecordsContextValue = RecordState & {
  runOperation: (operation: Operation) => Promise<SaveError | undefined>;
  recoverRecords: (
    records: ClinicalRecords,
    restoredFileName?: string,
  ) => Promise<SaveError | undefined>;
};

const RecordsContext = createContext<RecordsContextValue | undefined>(undefined);

export function RecordsProvider({ children }: PropsWithChildren) {
  const { getNow, generateId } = useServices();
  const database = useDatabase();
  const { isPro } = useEntitlement();
  const { settings, updateSettings } = useSettings();
  const [state, setState] = useState<RecordState>(database.initialState);
  const { unexportedSince } = settings;

  const value = useMemo((): RecordsContextValue => {
    async function runOperation(operation: Operation): Promise<SaveError | undefined> {
      const instant = getNow();
      const now = createTimestamp(instant);
      const context = { now, today: toLocalDate(instant), isPro, generateId };
      let operationError: OperationError | undefined;
      try {
        const records = await database.updateRecords((currentRecords) => {
          const result = operation(currentRecords, context);
          if (result.ok) return result.value;
          operationError = result.error;
          return currentRecords;
        });
        if (operationError) return operationError;
        setState({ records, isReadable: true });
        if (!unexportedSince) updateSettings({ unexportedSince: now });
        return undefined;
      } catch (error) {
        return { code: error instanceof StoreUnreadableError ? 'storeUnreadable' : 'writeFailed' };
      }
    }

    async function recoverRecords(
      records: ClinicalRecords,
      restoredFileName?: string,
    ): Promise<SaveError | undefined> {
      try {
        await database.recoverRecords(records, restoredFileName);
      } catch {
        return { code: 'writeFailed' };
      }
      setState({ records, isReadable: true });
      // Stores the settings that applied only in memory while the store was unreadable.
      updateSettings({});
      return undefined;
    }

    return { records: state.records, isReadable: state.isReadable, runOperation, recoverRecords };
  }, [state, database, getNow, generateId, isPro, unexportedSince, updateSettings]);

  return <RecordsContext value={value}>{children}</RecordsContext>;
}

export function useRecords(): RecordsContextValue {
  return useRequiredContext(RecordsContext);
}
