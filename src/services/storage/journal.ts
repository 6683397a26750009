import * as v from 'valibot';
import type { CollectionName } from '@/lib/records/types';
import { type StorageDependencies, writeEntries } from './keyValueStorage';

// `multiSet` is not atomic on iOS, so a crash could pair new patients with old pregnancies.
// Both values are first written under one key, which takes precedence at the next load.

export const JOURNAL_KEY = 'journal';

const journalSchema = v.object({ patients: v.string(), pregnancies: v.string() });

type CollectionTexts = Record<CollectionName, string>;

export function parseJournal(text: string): CollectionTexts {
  return v.parse(journalSchema, JSON.parse(text));
}

export async function writeWithJournal(
  dependencies: StorageDependencies,
  texts: CollectionTexts,
): Promise<void> {
  await writeEntries(dependencies, { [JOURNAL_KEY]: JSON.stringify(texts) });
  await writeEntries(dependencies, texts);
  await dependencies.storage.multiRemove([JOURNAL_KEY]);
}
