import { createRecordStore, StoreUnreadableError } from '@/services/storage/recordStore';
import { createClinic, createIdGenerator, createPatient } from '../../../support/records';
import { createAndroidDevice, DEVICE_FACTORIES } from '../../../support/storageDoubles';

const generateId = createIdGenerator();
const LONG_NOTES = 'ñ'.repeat(2000);

function openStore(device, options) {
  return createRecordStore({ storage: device.launch(options), generateId });
}

function appendPatient(id) {
  return (records) => ({ ...records, patients: [...records.patients, createPatient({ id })] });
}

describe.each(DEVICE_FACTORIES)('on %s', (_platform, createDevice) => {
  async function createDeviceWith(records) {
    const device = createDevice();
    await openStore(device).updateRecords(() => records);
    return device;
  }

  test('a first launch is empty and readable', async () => {
    expect(await openStore(createDevice()).loadRecords()).toEqual({
      records: { patients: [], pregnancies: [] },
      isReadable: true,
    });
  });

  test('a small collection is a plain JSON array under its own key', async () => {
    const device = await createDeviceWith(createClinic(2));
    expect(JSON.parse(await device.launch().getItem('patients'))).toEqual(createClinic(2).patients);
  });

  test('concurrent updates all apply, in order', async () => {
    const device = createDevice();
    const store = openStore(device);
    await Promise.all(['a', 'b', 'c'].map((id) => store.updateRecords(appendPatient(id))));
    const { records } = await openStore(device).loadRecords();
    expect(records.patients.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  });

  test('a failed write rejects and leaves the records as they were', async () => {
    const device = await createDeviceWith(createClinic(1));
    const store = openStore(device, { fault: { kind: 'diskFull', stepIndex: 0 } });
    await expect(store.updateRecords(appendPatient('a'))).rejects.toThrow();
    expect((await store.loadRecords()).records).toEqual(createClinic(1));
  });

  test('10,000 patients with 2,000-character notes are read back', async () => {
    const clinic = createClinic(10_000, LONG_NOTES);
    const { records } = await openStore(await createDeviceWith(clinic)).loadRecords();
    expect(records).toEqual(clinic);
  });

  test.each(['', 'a'])('emoji survive a chunk boundary (offset "%s")', async (prefix) => {
    const clinic = createClinic(200, '🙂'.repeat(990));
    clinic.patients[0].fullName += prefix;
    const { records } = await openStore(await createDeviceWith(clinic)).loadRecords();
    expect(records).toEqual(clinic);
  });

  test('chunks are removed once a collection is small again', async () => {
    const device = await createDeviceWith(createClinic(200, LONG_NOTES));
    await openStore(device).updateRecords(() => createClinic(1));
    expect((await device.launch().getAllKeys()).sort()).toEqual([
      'patients',
      'pregnancies',
      'writeId',
    ]);
  });

  test.each([
    ['invalid JSON', '[{"id":'],
    ['an invalid record', '[{"id":"g1"}]'],
    ['an index of missing chunks', '{"chunkKeys":["chunk:a:0"],"recordCount":1}'],
    ['an orphan', JSON.stringify(createClinic(2).pregnancies)],
  ])(
    'pregnancies with %s start empty and make the store unreadable',
    async (_description, text) => {
      const device = await createDeviceWith(createClinic(1));
      await device.launch().multiSet([['pregnancies', text]]);
      expect(await openStore(device).loadRecords()).toEqual({
        records: { patients: createClinic(1).patients, pregnancies: [] },
        isReadable: false,
      });
    },
  );

  test('only one of the two collection keys makes the store unreadable', async () => {
    const device = await createDeviceWith(createClinic(1));
    await device.launch().multiRemove(['pregnancies']);
    expect((await openStore(device).loadRecords()).isReadable).toBe(false);
  });

  test.each([
    ['a record update', (store) => store.updateRecords(appendPatient('a'))],
    ['a settings write', (store) => store.writePreference('settings', {})],
  ])(
    'after a failed read, %s is refused and the next launch has everything',
    async (_description, write) => {
      const device = await createDeviceWith(createClinic(3));
      await expect(write(openStore(device, { unreadableKeys: ['patients'] }))).rejects.toThrow(
        StoreUnreadableError,
      );
      expect((await openStore(device).loadRecords()).records).toEqual(createClinic(3));
    },
  );

  test('a recovery keeps the readable raw text under another key', async () => {
    const device = await createDeviceWith(createClinic(1));
    await device.launch().multiSet([['patients', '[{"fullName":"Truncated']]);
    await openStore(device).recoverRecords({ patients: [], pregnancies: [] });
    expect(device.readDisk()).toContain('Truncated');
  });
});

test('the Android double rejects the read of a value over 2 MiB', async () => {
  const storage = createAndroidDevice().launch();
  await storage.multiSet([['patients', 'a'.repeat(2 * 1024 * 1024 + 1)]]);
  await expect(storage.getItem('patients')).rejects.toThrow('CursorWindow');
});

test("a large clinic does not fit in Android's default 6 MiB database", async () => {
  const store = openStore(createAndroidDevice({ databaseMb: 6 }));
  await expect(store.updateRecords(() => createClinic(1000, LONG_NOTES))).rejects.toThrow('full');
});
