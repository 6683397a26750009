import type { ClinicalRecords, CollectionName } from '@/lib/records/types';
import { prepareCollectionValue, removeUnreferencedChunks } from './chunks';
import { writeWithJournal } from './journal';
import { type StorageDependencies, writeEntries } from './keyValueStorage';

type Commit = { records: ClinicalRecords; chunkKeys: Record<CollectionName, string[]> };

/** Returns a function that commits records atomically. Calls to it must not overlap. */
export function createRecordWriter(dependencies: StorageDependencies) {
  /** Absent before the first commit and after a failure, when the keys' content is unknown. */
  let lastCommit: Commit | undefined;

  async function writeCollection(name: CollectionName, records: ClinicalRecords, base: Commit) {
    const { text, chunkKeys } = await prepareCollectionValue(dependencies, records[name]);
    await writeEntries(dependencies, { [name]: text });
    return { ...base.chunkKeys, [name]: chunkKeys };
  }

  async function writeBothCollections(records: ClinicalRecords) {
    const patients = await prepareCollectionValue(dependencies, records.patients);
    const pregnancies = await prepareCollectionValue(dependencies, records.pregnancies);
    await writeWithJournal(dependencies, {
      patients: patients.text,
      pregnancies: pregnancies.text,
    });
    return { patients: patients.chunkKeys, pregnancies: pregnancies.chunkKeys };
  }

  function writeChangedCollections(records: ClinicalRecords, base: Commit | undefined) {
    if (base?.records.pregnancies === records.pregnancies) {
      return writeCollection('patients', records, base);
    }
    if (base?.records.patients === records.patients) {
      return writeCollection('pregnancies', records, base);
    }
    return writeBothCollections(records);
  }

  return async function writeRecords(records: ClinicalRecords): Promise<void> {
    const base = lastCommit;
    lastCommit = undefined;
    const chunkKeys = await writeChangedCollections(records, base);
    lastCommit = { records, chunkKeys };

    const referencedKeys = [...chunkKeys.patients, ...chunkKeys.pregnancies];
    await removeUnreferencedChunks(dependencies.storage, referencedKeys).catch(() => {
      // The records are committed. The next commit removes the remaining chunks.
    });
  };
}
