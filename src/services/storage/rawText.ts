import { CHUNK_KEY_PREFIX } from './chunks';
import { JOURNAL_KEY } from './journal';
import {
  type KeyValueStorage,
  removeKeys,
  type StorageDependencies,
  writeEntries,
} from './keyValueStorage';

// Stored text that fails validation may still hold most of the records. Before a recovery
// overwrites it, it is copied to keys that no commit touches.

const RAW_TEXT_KEY_PREFIX = 'rawText:';
const RECORD_KEYS = ['patients', 'pregnancies', JOURNAL_KEY];

function isRawTextKey(key: string): boolean {
  return key.startsWith(RAW_TEXT_KEY_PREFIX);
}

export async function preserveRawText(dependencies: StorageDependencies): Promise<void> {
  const { storage, generateId } = dependencies;
  const keyPrefix = `${RAW_TEXT_KEY_PREFIX}${generateId()}:`;
  const keys = (await storage.getAllKeys()).filter(
    (key) => RECORD_KEYS.includes(key) || key.startsWith(CHUNK_KEY_PREFIX),
  );
  for (const key of keys) {
    const text = await storage.getItem(key).catch(() => null);
    if (text !== null) await writeEntries(dependencies, { [`${keyPrefix}${key}`]: text });
  }
}

export async function hasRawText(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getAllKeys()).some(isRawTextKey);
}

export async function removeRawText(storage: KeyValueStorage): Promise<void> {
  await removeKeys(storage, isRawTextKey);
}
