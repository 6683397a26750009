import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileExchange } from '@/services/fileExchange';
import { deviceRecoveryDirectory } from '@/services/recoveryDirectory';
import { storedFiles } from '../support/fileSystemDouble';

jest.mock('expo-file-system', () => jest.requireActual('../support/fileSystemDouble'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'cache/DocumentPicker/picked';

beforeEach(() => storedFiles.clear());

function stagePickedFile(text) {
  storedFiles.set(PICKED_URI, { text });
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, size: null }],
  });
}

test('an export is shared as JSON, and stays for the receiving app to read', async () => {
  await deviceFileExchange.shareJsonFile('backup.json', '{}');
  expect(shareAsync).toHaveBeenCalledWith('cache/Export/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(storedFiles.get('cache/Export/backup.json').text).toBe('{}');
});

test('a second export on the same day replaces the file', async () => {
  await deviceFileExchange.shareJsonFile('backup.json', 'first');
  await deviceFileExchange.shareJsonFile('backup.json', 'second');
  expect(storedFiles.get('cache/Export/backup.json').text).toBe('second');
});

test('the picker accepts any type and gives the bytes', async () => {
  stagePickedFile('{}');
  expect(await deviceFileExchange.pickFile(2)).toEqual({
    status: 'read',
    bytes: Uint8Array.of(123, 125),
  });
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a file over the limit is refused by its size on disk', async () => {
  stagePickedFile('{ }');
  expect(await deviceFileExchange.pickFile(2)).toEqual({ status: 'tooLarge' });
});

test.each([1, 100])("the picker's cached copy is removed (limit %i bytes)", async (maxBytes) => {
  stagePickedFile('{}');
  await deviceFileExchange.pickFile(maxBytes);
  expect(storedFiles.size).toBe(0);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFileExchange.pickFile(2)).toEqual({ status: 'cancelled' });
});

test('only export, import and print files older than an hour are removed', async () => {
  for (const name of ['Export', 'DocumentPicker', 'Print', 'Recovery']) {
    storedFiles.set(`cache/${name}/old`, { lastModified: 999 });
  }
  storedFiles.set('cache/Export/recent', { lastModified: 1001 });
  await deviceFileExchange.removeExpiredFiles(new Date(3_601_000));
  expect([...storedFiles.keys()]).toEqual(['cache/Recovery/old', 'cache/Export/recent']);
});

test('the recovery copy is written where the platform does not upload it', async () => {
  await deviceRecoveryDirectory.writeText('current-1.json', '{}');
  const expectedRoot = { ios: 'cache', android: 'document' }[Platform.OS];
  expect([...storedFiles.keys()]).toEqual([`${expectedRoot}/Recovery/current-1.json`]);
});

test('a renamed recovery copy is listed under its new name', async () => {
  await deviceRecoveryDirectory.writeText('current-1.json', '{}');
  await deviceRecoveryDirectory.renameFile('current-1.json', 'aside-1.json');
  expect(await deviceRecoveryDirectory.listFileNames()).toEqual(['aside-1.json']);
});

test('a recovery directory that does not exist yet lists no files', async () => {
  expect(await deviceRecoveryDirectory.listFileNames()).toEqual([]);
});
