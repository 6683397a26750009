import { type Backup, serializeBackup } from '@/lib/backup/backupFormat';
import type { Timestamp } from '@/lib/date/timestamp';
import type { ClinicalRecords } from '@/lib/records/types';
import { readBackup } from '../readBackup';
import { createTaskQueue } from './taskQueue';

// Both platforms can silently empty AsyncStorage after a corruption. The only defence is a copy
// of the records outside it, kept as a file in the backup format.

export type FileDirectory = {
  listFileNames(): Promise<string[]>;
  readBytes(fileName: string): Promise<Uint8Array>;
  writeText(fileName: string, text: string): Promise<void>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
};

export type RecoveryCopy = { fileName: string; backup: Backup };

/** `current` follows the records. `aside` was current when the user recovered by other means. */
export type CopyKind = 'current' | 'aside';

const FILE_NAME_PATTERN = /^(current|aside)-(\d+)\.json$/;

function getSequenceNumber(fileName: string): number {
  return Number(FILE_NAME_PATTERN.exec(fileName)?.[2] ?? 0);
}

export function createRecoveryFiles(directory: FileDirectory) {
  const enqueueTask = createTaskQueue();

  /** Newest first. A sequence number orders the files, because the clock can go backwards. */
  async function listFileNames(kind?: CopyKind): Promise<string[]> {
    return (await directory.listFileNames())
      .filter((fileName) => FILE_NAME_PATTERN.test(fileName) && fileName.startsWith(kind ?? ''))
      .sort((first, second) => getSequenceNumber(second) - getSequenceNumber(first));
  }

  async function removeFiles(fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) await directory.removeFile(fileName);
  }

  async function readCopy(fileName: string): Promise<RecoveryCopy | undefined> {
    const bytes = await directory.readBytes(fileName).catch(() => undefined);
    const result = bytes && (await readBackup(bytes));
    return result?.ok ? { fileName, backup: result.value } : undefined;
  }

  async function writeVerifiedCopy(records: ClinicalRecords, now: Timestamp): Promise<void> {
    const [newestFileName = ''] = await listFileNames();
    const fileName = `current-${getSequenceNumber(newestFileName) + 1}.json`;
    try {
      await directory.writeText(fileName, serializeBackup(records, now));
      if (!(await readCopy(fileName))) throw new Error(`Recovery copy ${fileName} does not parse.`);
    } catch (error) {
      // A partial file would take up the space that the next attempt needs.
      await Promise.allSettled([directory.removeFile(fileName)]);
      throw error;
    }
  }

  return {
    hasCopy: (kind: CopyKind) => enqueueTask(async () => (await listFileNames(kind)).length > 0),

    /** The copies that parse, newest first. */
    readCopies: (kind?: CopyKind) =>
      enqueueTask(async () => {
        const copies = await Promise.all((await listFileNames(kind)).map(readCopy));
        return copies.filter((copy) => copy !== undefined);
      }),

    /** Removes the older copy only after the new one parses. No patients need no copy. */
    writeCopy: (records: ClinicalRecords, now: Timestamp) =>
      enqueueTask(async () => {
        const olderFileNames = await listFileNames('current');
        if (records.patients.length > 0) await writeVerifiedCopy(records, now);
        await removeFiles(olderFileNames);
      }),

    /** Keeps the current copies out of the way of `writeCopy`, except for a restored one. */
    setCopiesAside: (restoredFileName?: string) =>
      enqueueTask(async () => {
        for (const fileName of await listFileNames('current')) {
          if (fileName === restoredFileName) continue;
          await directory.renameFile(fileName, fileName.replace('current', 'aside'));
        }
      }),

    removeCopy: (fileName: string) => enqueueTask(() => directory.removeFile(fileName)),

    removeAsideCopies: () => enqueueTask(async () => removeFiles(await listFileNames('aside'))),
  };
}
