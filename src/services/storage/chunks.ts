import * as v from 'valibot';
import {
  type KeyValueStorage,
  removeKeys,
  type StorageDependencies,
  writeEntries,
} from './keyValueStorage';

// Android writes a value of any size, and then rejects every read of one over about 2 MiB.
// A large collection is therefore split, and its key holds an index of the chunks.

export const CHUNK_KEY_PREFIX = 'chunk:';
const MAX_VALUE_LENGTH = 300_000;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const chunkIndexSchema = v.object({ chunkKeys: v.array(v.string()), recordCount: v.number() });

/** `text` belongs under the collection's key. `chunkKeys` are the keys that it refers to. */
export type CollectionValue = { text: string; chunkKeys: string[] };

/** Never splits a surrogate pair: half of one does not survive the native UTF-8 encoding. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Chunks go under new keys, so the committed ones stay intact until the index is replaced. */
export async function prepareCollectionValue(
  dependencies: StorageDependencies,
  items: unknown[],
): Promise<CollectionValue> {
  const json = JSON.stringify(items);
  if (json.length <= MAX_VALUE_LENGTH) return { text: json, chunkKeys: [] };

  const keyPrefix = `${CHUNK_KEY_PREFIX}${dependencies.generateId()}:`;
  const chunksByKey = Object.fromEntries(
    splitText(json).map((chunk, index) => [`${keyPrefix}${index}`, chunk]),
  );
  await writeEntries(dependencies, chunksByKey);
  const chunkKeys = Object.keys(chunksByKey);
  return { text: JSON.stringify({ chunkKeys, recordCount: items.length }), chunkKeys };
}

/** Returns the unvalidated items of a collection. Rejects if any part is missing or malformed. */
export async function readCollectionItems(
  storage: KeyValueStorage,
  text: string,
): Promise<unknown[]> {
  const value: unknown = JSON.parse(text);
  if (Array.isArray(value)) return value;

  const { chunkKeys, recordCount } = v.parse(chunkIndexSchema, value);
  const chunks = await Promise.all(chunkKeys.map((key) => storage.getItem(key)));
  const items: unknown = chunks.includes(null) ? undefined : JSON.parse(chunks.join(''));
  if (!Array.isArray(items) || items.length !== recordCount) {
    throw new Error(`Chunks do not hold recordCount=${recordCount} records.`);
  }
  return items;
}

export async function removeUnreferencedChunks(
  storage: KeyValueStorage,
  referencedKeys: string[],
): Promise<void> {
  await removeKeys(
    storage,
    (key) => key.startsWith(CHUNK_KEY_PREFIX) && !referencedKeys.includes(key),
  );
}
