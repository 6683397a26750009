import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import type { FileDirectory } from '@/services/storage/recoveryFiles';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryDirectory(files = new Map<string, string>()): FileDirectory {
  function getText(fileName: string): string {
    const text = files.get(fileName);
    if (text === undefined) throw new Error(`No file with fileName=${fileName}.`);
    return text;
  }

  return {
    listFileNames: async () => [...files.keys()],
    readBytes: async (fileName) => new TextEncoder().encode(getText(fileName)),
    writeText: async (fileName, text) => void files.set(fileName, text),
    removeFile: async (fileName) => void files.delete(fileName),
    async renameFile(fileName, newFileName) {
      files.set(newFileName, getText(fileName));
      files.delete(fileName);
    },
  };
}
