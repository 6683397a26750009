import { findIntegrityError } from '@/lib/records/findIntegrityError';
import {
  parsePatient,
  parsePregnancy,
  parseRecordList,
  type RecordParser,
} from '@/lib/records/parseRecords';
import { type ClinicalRecords, type CollectionName, EMPTY_RECORDS } from '@/lib/records/types';
import { readCollectionItems } from './chunks';
import { JOURNAL_KEY, parseJournal } from './journal';
import type { KeyValueStorage } from './keyValueStorage';

export type StoredRecords = {
  /** `absent` is a first launch or a silent wipe. The keys alone cannot tell them apart. */
  status: 'readable' | 'unreadable' | 'absent';
  /** A collection that could not be read is empty. */
  records: ClinicalRecords;
};

/** `null` is a key that does not exist, and `undefined` is a read that failed. */
type StoredText = string | null | undefined;

async function readCollectionTexts(
  storage: KeyValueStorage,
): Promise<Partial<Record<CollectionName, StoredText>>> {
  try {
    const journalText = await storage.getItem(JOURNAL_KEY);
    if (journalText !== null) return parseJournal(journalText);
  } catch {
    // Without the journal, the two keys may belong to different commits.
    return {};
  }
  return {
    patients: await storage.getItem('patients').catch(() => undefined),
    pregnancies: await storage.getItem('pregnancies').catch(() => undefined),
  };
}

async function readCollection<Item>(
  storage: KeyValueStorage,
  text: StoredText,
  parseRecord: RecordParser<Item>,
): Promise<Item[] | undefined> {
  if (typeof text !== 'string') return undefined;
  const inputs = await readCollectionItems(storage, text).catch(() => undefined);
  const result = inputs && parseRecordList(inputs, parseRecord);
  return result?.ok ? result.value : undefined;
}

/** Reads each key once and never retries: on iOS, the retry of a failed read returns `null`. */
export async function readStoredRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const texts = await readCollectionTexts(storage);
  if (texts.patients === null && texts.pregnancies === null) {
    return { status: 'absent', records: EMPTY_RECORDS };
  }
  const patients = await readCollection(storage, texts.patients, parsePatient);
  const pregnancies = await readCollection(storage, texts.pregnancies, parsePregnancy);
  if (patients && pregnancies && !findIntegrityError({ patients, pregnancies })) {
    return { status: 'readable', records: { patients, pregnancies } };
  }
  return {
    status: 'unreadable',
    records: { patients: patients ?? [], pregnancies: patients ? [] : (pregnancies ?? []) },
  };
}
