import { createTimestamp } from '@/lib/date/timestamp';
import { cachedEntitlementSchema } from '@/lib/entitlement/plan';
import type { ClinicalRecords } from '@/lib/records/types';
import { settingsSchema } from '@/lib/settings/settings';
import type { StorageDependencies } from './keyValueStorage';
import { hasRawText, removeRawText } from './rawText';
import { readPreference } from './readPreference';
import { createRecordStore, type RecordUpdate } from './recordStore';
import { createRecoveryFiles, type FileDirectory } from './recoveryFiles';
import { createRecoveryScheduler } from './recoveryScheduler';

type DatabaseDependencies = StorageDependencies & {
  recoveryDirectory: FileDirectory;
  getNow: () => Date;
};

export type Database = Awaited<ReturnType<typeof openDatabase>>;

/** Loads everything once, and keeps the recovery copy in step with the record store. */
export async function openDatabase(dependencies: DatabaseDependencies) {
  const { storage, generateId, recoveryDirectory, getNow } = dependencies;
  const files = createRecoveryFiles(recoveryDirectory);
  const store = createRecordStore({
    storage,
    generateId,
    hasRecoveryCopy: () => files.hasCopy('current'),
  });
  const scheduler = createRecoveryScheduler(async () => {
    const { records } = await store.loadRecords();
    await files.writeCopy(records, createTimestamp(getNow()));
  });

  const initialState = {
    ...(await store.loadRecords()),
    settings: await readPreference(storage, 'settings', settingsSchema),
    entitlement: await readPreference(storage, 'entitlement', cachedEntitlementSchema),
  };
  if (initialState.isReadable) {
    // The last run may have ended before it wrote its copy. That can wait for the background,
    // where nobody notices the write. A copy that iOS has purged cannot.
    const hasCopy = await files.hasCopy('current').catch(() => false);
    if (hasCopy) scheduler.markStale();
    else scheduler.scheduleWrite();
  }

  async function updateRecords(update: RecordUpdate): Promise<ClinicalRecords> {
    const records = await store.updateRecords(update);
    scheduler.scheduleWrite();
    return records;
  }

  const asideCopyListeners = new Set<() => void>();

  function subscribeToAsideCopies(listener: () => void): () => void {
    asideCopyListeners.add(listener);
    return () => asideCopyListeners.delete(listener);
  }

  function changeAsideCopies(change: Promise<void>): Promise<void> {
    return change.finally(() => asideCopyListeners.forEach((listener) => listener()));
  }

  /** Overwrites an unreadable store. No recovery copy is lost, unless it is the one restored. */
  async function recoverRecords(records: ClinicalRecords, restoredFileName?: string) {
    await changeAsideCopies(files.setCopiesAside(restoredFileName));
    await store.recoverRecords(records);
    scheduler.scheduleWrite();
  }

  /** Retained data is the raw text and the set-aside copies that a recovery left behind. */
  async function hasRetainedData(): Promise<boolean> {
    return (await files.hasCopy('aside')) || hasRawText(storage);
  }

  async function removeRetainedData(): Promise<void> {
    await changeAsideCopies(files.removeAsideCopies());
    await removeRawText(storage);
  }

  return {
    initialState,
    updateRecords,
    recoverRecords,
    writePreference: store.writePreference,
    flushRecoveryCopy: scheduler.flushWrite,
    readRecoveryCopies: files.readCopies,
    removeAsideCopy: (fileName: string) => changeAsideCopies(files.removeCopy(fileName)),
    subscribeToAsideCopies,
    hasRetainedData,
    removeRetainedData,
    close: scheduler.cancelWrite,
  };
}
