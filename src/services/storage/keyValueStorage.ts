/** The AsyncStorage methods that the app uses. `clear` is absent on purpose: it is not atomic. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type StorageDependencies = { storage: KeyValueStorage; generateId: () => string };

const MIN_FILE_BACKED_LENGTH = 1025;

/**
 * Every write goes through this function, which guards against two faults on iOS:
 * - A value of up to 1,024 characters lives in a shared manifest. When a longer value shrinks to
 *   that size, its file is deleted before the manifest is written. Padding keeps it in its file.
 * - After a failed manifest write, a retry can resolve without writing the manifest. A fresh
 *   `writeId` changes the manifest on every call, which forces the write.
 */
export async function writeEntries(
  { storage, generateId }: StorageDependencies,
  valuesByKey: Record<string, string>,
): Promise<void> {
  const entries = Object.entries(valuesByKey).map(([key, value]): [string, string] => [
    key,
    value.padEnd(MIN_FILE_BACKED_LENGTH),
  ]);
  await storage.multiSet([...entries, ['writeId', generateId()]]);
}

export async function removeKeys(
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) await storage.multiRemove(keys);
}
