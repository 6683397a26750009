import type { ClinicalRecords } from '@/lib/records/types';
import { type StorageDependencies, writeEntries } from './keyValueStorage';
import { preserveRawText } from './rawText';
import { readStoredRecords } from './readStoredRecords';
import { createRecordWriter } from './recordWriter';
import { createTaskQueue } from './taskQueue';

export type RecordState = { records: ClinicalRecords; isReadable: boolean };

export type RecordUpdate = (records: ClinicalRecords) => ClinicalRecords;

type RecordStoreOptions = StorageDependencies & {
  /** Tells a silent wipe from a first launch. */
  hasRecoveryCopy?: () => Promise<boolean>;
};

export class StoreUnreadableError extends Error {
  constructor() {
    super('Write refused: the stored records are unreadable. Call recoverRecords first.');
  }
}

/** The single write queue. While the records are unreadable, it writes no key of any kind. */
export function createRecordStore({ hasRecoveryCopy, ...dependencies }: RecordStoreOptions) {
  const enqueueTask = createTaskQueue();
  const writeRecords = createRecordWriter(dependencies);
  let state: RecordState | undefined;

  async function getState(): Promise<RecordState> {
    if (!state) {
      const { status, records } = await readStoredRecords(dependencies.storage);
      const isWiped = status === 'absent' && (await hasRecoveryCopy?.().catch(() => true));
      state = { records, isReadable: status !== 'unreadable' && !isWiped };
    }
    return state;
  }

  async function getWritableRecords(): Promise<ClinicalRecords> {
    const { records, isReadable } = await getState();
    if (!isReadable) throw new StoreUnreadableError();
    return records;
  }

  function loadRecords(): Promise<RecordState> {
    return enqueueTask(getState);
  }

  /** Resolves with the committed records, and rejects when the write fails. */
  function updateRecords(update: RecordUpdate): Promise<ClinicalRecords> {
    return enqueueTask(async () => {
      const previousRecords = await getWritableRecords();
      const records = update(previousRecords);
      if (records === previousRecords) return records;
      try {
        await writeRecords(records);
      } catch (error) {
        // The journal may have been written. Undo it, so that a restart shows what the user saw.
        await Promise.allSettled([writeRecords(previousRecords)]);
        throw error;
      }
      state = { records, isReadable: true };
      return records;
    });
  }

  /** Overwrites an unreadable store. Call it only after the user has confirmed. */
  function recoverRecords(records: ClinicalRecords): Promise<void> {
    return enqueueTask(async () => {
      await preserveRawText(dependencies);
      await writeRecords(records);
      state = { records, isReadable: true };
    });
  }

  function writePreference(key: 'settings' | 'entitlement', value: unknown): Promise<void> {
    return enqueueTask(async () => {
      await getWritableRecords();
      await writeEntries(dependencies, { [key]: JSON.stringify(value) });
    });
  }

  return { loadRecords, updateRecords, recoverRecords, writePreference };
}
