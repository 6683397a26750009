import { parseBackup } from '@/lib/backup/parseBackup';
import { openDatabase } from '@/services/storage/database';
import { createMemoryDirectory, createMemoryStorage } from '../../../../dev/memoryStorage';
import { createIdGenerator, NOW, readFixture } from '../../../support/records';

// Every later release must open these fixtures whole. Add fixtures for a new version, and never
// edit these.

function readJsonFixture(fileName) {
  return JSON.parse(new TextDecoder().decode(readFixture(`formatVersion1/${fileName}`)));
}

async function loadStoredFixture(fileName) {
  const database = await openDatabase({
    storage: createMemoryStorage(new Map(Object.entries(readJsonFixture(fileName)))),
    recoveryDirectory: createMemoryDirectory(),
    generateId: createIdGenerator(),
    getNow: () => new Date(NOW),
  });
  database.close();
  return database.initialState;
}

const backup = readJsonFixture('backup.json');
const records = { patients: backup.patients, pregnancies: backup.pregnancies };

test('a version 1 backup opens unchanged', () => {
  expect(parseBackup(readFixture('formatVersion1/backup.json')).value).toEqual(backup);
});

test.each(['stored-plain.json', 'stored-chunked.json', 'stored-journal.json'])(
  'the records of %s open unchanged',
  async (fileName) => {
    expect(await loadStoredFixture(fileName)).toMatchObject({ records, isReadable: true });
  },
);

test('version 1 settings open unchanged', async () => {
  expect((await loadStoredFixture('stored-plain.json')).settings.value).toEqual({
    language: 'es',
    dateFormat: 'mdy',
    disclaimerAccepted: true,
    appearance: 'dark',
    appLockEnabled: true,
    privacyCoverEnabled: false,
    lastExportAt: '2025-02-01T10:00:00.000Z',
    unexportedSince: '2025-02-20T10:00:00.000Z',
  });
});

test('a version 1 entitlement opens unchanged', async () => {
  expect((await loadStoredFixture('stored-plain.json')).entitlement.value).toEqual({
    isPro: true,
    expiresAt: '2026-01-15T18:00:00.000Z',
    lastCheckedAt: '2025-03-02T16:00:00.000Z',
  });
});
