import { isDeepStrictEqual } from 'node:util';
import { importRecords } from '@/lib/backup/importOperations';
import {
  addPatient,
  deleteAllRecords,
  deletePatient,
  updatePatient,
} from '@/lib/patients/patientOperations';
import { deletePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { createRecordStore } from '@/services/storage/recordStore';
import { createClinic, createContext, createIdGenerator } from '../../../support/records';
import { createIosDevice, DEVICE_FACTORIES } from '../../../support/storageDoubles';

const generateId = createIdGenerator();
const INPUT = { fullName: 'Eva Gil', recordNumber: '', birthDate: undefined, notes: '' };
const LONG_NOTES = 'a'.repeat(2000);
const MERGE_PLAN = { mode: 'merge', keepImportedPatientIds: new Set() };

const CLINICS = [
  ['no stored data', undefined],
  // Its pregnancies take just over 1,024 characters, and fewer once one is deleted.
  ['a small clinic', createClinic(6)],
  ['a chunked clinic', createClinic(150, LONG_NOTES)],
];

const OPERATIONS = [
  ['add', addPatient('new', INPUT, { method: 'lmp', lmpDate: '2025-01-01' })],
  ['add without a pregnancy', addPatient('new', INPUT)],
  ['delete', deletePatient('p1')],
  ['delete a pregnancy', deletePregnancy('g1')],
  ['delete all', deleteAllRecords()],
  ['Merge', importRecords(createClinic(160, LONG_NOTES), MERGE_PLAN)],
  ['Replace', importRecords(createClinic(2, 'Replaced.'), { mode: 'replace' })],
];

/**
 * Saves an edit, the operation twice over as a user would retry it, and one more patient, with a
 * fault at `fault.stepIndex`. Then restarts. Resolves with the loaded state, and the states that
 * are allowed: the last acknowledged one, and any that was attempted after it.
 */
async function runWithFault(createDevice, clinic, operation, fault) {
  const device = createDevice();
  if (clinic)
    await createRecordStore({ storage: device.launch(), generateId }).updateRecords(() => clinic);
  const storage = device.launch({ fault });
  const store = createRecordStore({ storage, generateId });
  let allowedStates = [(await store.loadRecords()).records];

  for (const step of [
    updatePatient('p2', INPUT),
    operation,
    operation,
    addPatient('last', INPUT),
  ]) {
    const update = (records) => {
      const nextRecords = step(records, createContext()).value ?? records;
      if (!storage.process.hasCrashed) allowedStates.push(nextRecords);
      return nextRecords;
    };
    const [result] = await Promise.allSettled([store.updateRecords(update)]);
    const isNewCommit = result.status === 'fulfilled' && result.value !== allowedStates[0];
    if (isNewCommit) allowedStates = [result.value];
  }

  const loaded = await createRecordStore({ storage: device.launch(), generateId }).loadRecords();
  return { loaded, allowedStates, stepCount: storage.process.stepCount };
}

describe.each(DEVICE_FACTORIES)('on %s', (_platform, createDevice) => {
  describe.each(CLINICS)('with %s', (_clinicName, clinic) => {
    describe.each(OPERATIONS)('%s', (_operationName, operation) => {
      test.each(['crash', 'error', 'diskFull'])(
        'a fault of kind %s at any step leaves a whole state with every acknowledged save',
        async (kind) => {
          const { stepCount } = await runWithFault(createDevice, clinic, operation);
          const failedStepIndexes = [];
          for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
            const { loaded, allowedStates } = await runWithFault(createDevice, clinic, operation, {
              kind,
              stepIndex,
            });
            const isAllowed = allowedStates.some((state) =>
              isDeepStrictEqual(state, loaded.records),
            );
            if (!loaded.isReadable || !isAllowed) failedStepIndexes.push(stepIndex);
          }
          expect(failedStepIndexes).toEqual([]);
        },
      );
    });
  });
});

test('on iOS, a write that is retried after a manifest error is there after a restart', async () => {
  const device = createIosDevice();
  const storage = device.launch({ fault: { kind: 'error', stepIndex: 1 } });
  const store = createRecordStore({ storage, generateId });
  await Promise.allSettled([store.writePreference('settings', { language: 'es' })]);
  await store.writePreference('settings', { language: 'es' });
  expect(JSON.parse(await device.launch().getItem('settings'))).toEqual({ language: 'es' });
});

describe('the iOS double, written to without the guards', () => {
  const LONG_VALUE = 'a'.repeat(2000);

  test('tears a multiSet of two keys at a crash', async () => {
    const device = createIosDevice();
    const createEntries = (text) => [
      ['first', text],
      ['second', text],
    ];
    await device.launch().multiSet(createEntries(LONG_VALUE));
    const storage = device.launch({ fault: { kind: 'crash', stepIndex: 1 } });
    await Promise.allSettled([storage.multiSet(createEntries(`${LONG_VALUE}b`))]);
    expect(await device.launch().getItem('first')).not.toBe(
      await device.launch().getItem('second'),
    );
  });

  test('loses a value that shrinks into the manifest at a crash', async () => {
    const device = createIosDevice();
    await device.launch().multiSet([['key', LONG_VALUE]]);
    const storage = device.launch({ fault: { kind: 'crash', stepIndex: 1 } });
    await Promise.allSettled([storage.multiSet([['key', '[]']])]);
    expect(await device.launch().getItem('key')).toBeNull();
  });

  test('acknowledges a retry that never reaches the manifest', async () => {
    const device = createIosDevice();
    const storage = device.launch({ fault: { kind: 'error', stepIndex: 1 } });
    await Promise.allSettled([storage.multiSet([['key', LONG_VALUE]])]);
    await storage.multiSet([['key', LONG_VALUE]]);
    expect(await device.launch().getItem('key')).toBeNull();
  });
});
