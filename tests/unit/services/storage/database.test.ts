import { deletePatient } from '@/lib/patients/patientOperations';
import { EMPTY_RECORDS } from '@/lib/records/types';
import { openDatabase } from '@/services/storage/database';
import { createMemoryDirectory } from '../../../../dev/memoryStorage';
import { createClinic, createIdGenerator, NOW } from '../../../support/records';
import { DEVICE_FACTORIES } from '../../../support/storageDoubles';

const generateId = createIdGenerator();

beforeEach(() => jest.useFakeTimers());

describe.each(DEVICE_FACTORIES)('the recovery copy on %s', (_platform, createDevice) => {
  let device;
  let files;
  let recoveryDirectory;

  function restartApp() {
    jest.clearAllTimers();
    return openDatabase({
      storage: device.launch(),
      recoveryDirectory,
      generateId,
      getNow: () => new Date(NOW),
    });
  }

  async function saveWithCopy(database, records) {
    await database.updateRecords(() => records);
    await database.flushRecoveryCopy();
  }

  async function listCopySizes(database, kind) {
    return (await database.readRecoveryCopies(kind)).map(({ backup }) => backup.patients.length);
  }

  async function restartAfterWipe() {
    await saveWithCopy(await restartApp(), createClinic(3));
    device.wipe();
    return restartApp();
  }

  beforeEach(() => {
    device = createDevice();
    files = new Map();
    recoveryDirectory = createMemoryDirectory(files);
  });

  test('is written once, five seconds after the last commit', async () => {
    const database = await restartApp();
    await database.updateRecords(() => createClinic(1));
    await jest.advanceTimersByTimeAsync(4999);
    await database.updateRecords(() => createClinic(2));
    await jest.advanceTimersByTimeAsync(5000);
    expect([...files.keys()]).toEqual(['current-1.json']);
  });

  test('replaces the older copy', async () => {
    const database = await restartApp();
    await saveWithCopy(database, createClinic(1));
    await saveWithCopy(database, createClinic(2));
    expect(await listCopySizes(database)).toEqual([2]);
  });

  test('keeps the older copy when the new one does not parse', async () => {
    const database = await restartApp();
    await saveWithCopy(database, createClinic(1));
    recoveryDirectory.writeText = async (fileName, text) => files.set(fileName, text.slice(0, 50));
    await saveWithCopy(database, createClinic(2));
    expect([...files.keys()]).toEqual(['current-1.json']);
  });

  test('is written at the next flush after a failed write', async () => {
    const database = await restartApp();
    jest.spyOn(recoveryDirectory, 'writeText').mockRejectedValueOnce(new Error('Disk is full.'));
    await saveWithCopy(database, createClinic(2));
    await database.flushRecoveryCopy();
    expect(await listCopySizes(database)).toEqual([2]);
  });

  test('is written again after launch when the system has purged it', async () => {
    await saveWithCopy(await restartApp(), createClinic(2));
    files.clear();
    const database = await restartApp();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await listCopySizes(database)).toEqual([2]);
  });

  test('makes a silently wiped store unreadable', async () => {
    expect((await restartAfterWipe()).initialState.isReadable).toBe(false);
  });

  test('survives a save after a silent wipe', async () => {
    const database = await restartAfterWipe();
    await Promise.allSettled([database.updateRecords(() => createClinic(1))]);
    await database.flushRecoveryCopy();
    expect(await listCopySizes(database)).toEqual([3]);
  });

  test('survives "start again" and later saves, set aside', async () => {
    const database = await restartAfterWipe();
    await database.recoverRecords(EMPTY_RECORDS);
    await saveWithCopy(database, createClinic(1));
    expect(await listCopySizes(await restartApp(), 'aside')).toEqual([3]);
  });

  test('restores the records after a silent wipe', async () => {
    const database = await restartAfterWipe();
    const [{ fileName, backup }] = await database.readRecoveryCopies();
    await database.recoverRecords(backup, fileName);
    expect((await restartApp()).initialState).toMatchObject({
      records: createClinic(3),
      isReadable: true,
    });
  });

  test("a deleted patient's name is in no key and no recovery file", async () => {
    const clinic = createClinic(200, 'a'.repeat(2000));
    clinic.patients[0].fullName = 'Deleted Name';
    await saveWithCopy(await restartApp(), clinic);
    await device.launch().multiSet([['pregnancies', 'corrupt']]);
    const database = await restartApp();
    await database.recoverRecords(clinic);

    await database.updateRecords((records) => deletePatient('p1')(records).value);
    await database.removeRetainedData();
    await database.flushRecoveryCopy();

    expect([device.readDisk(), ...files.values()].join()).not.toContain('Deleted Name');
  });
});
