import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile =
  { status: 'cancelled' | 'tooLarge' } | { status: 'read'; bytes: Uint8Array };

export type FileExchangeService = {
  /** Resolves alike whether the user shares the file or closes the share sheet. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Compares the size with `maxBytes` before reading. */
  pickFile(maxBytes: number): Promise<PickedFile>;
  /** Removes the cached files that exporting, importing and printing leave behind. */
  removeExpiredFiles(now: Date): Promise<void>;
};

const EXPORT_DIRECTORY_NAME = 'Export';
/** The second and third are where expo-document-picker and expo-print write. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];
/** The app that receives a shared file may read it well after the share sheet has closed. */
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;

export const deviceFileExchange: FileExchangeService = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(maxBytes) {
    // Messaging apps label JSON as application/octet-stream, so no type is filtered out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return { status: 'cancelled' };
    const file = new File(assets[0].uri);
    try {
      if (file.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'read', bytes: await file.bytes() };
    } finally {
      file.delete();
    }
  },

  async removeExpiredFiles(now) {
    const expiryMs = now.getTime() - TEMPORARY_FILE_LIFETIME_MS;
    const entries = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list());
    for (const entry of entries) {
      if (entry instanceof File && (entry.lastModified ?? 0) < expiryMs) entry.delete();
    }
  },
};
