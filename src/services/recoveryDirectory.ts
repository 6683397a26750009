import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileDirectory } from './storage/recoveryFiles';

/** iOS uploads the document directory to iCloud, so there the copy lives in the cache. */
function getDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'Recovery');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const deviceRecoveryDirectory: FileDirectory = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readBytes: async (fileName) => getFile(fileName).bytes(),
  async writeText(fileName, text) {
    const file = getFile(fileName);
    file.create({ intermediates: true });
    await file.write(text);
  },
  renameFile: async (fileName, newFileName) => getFile(fileName).rename(newFileName),
  removeFile: async (fileName) => getFile(fileName).delete(),
};
