import { importRecords } from '@/lib/backup/importOperations';
import { countLostRecords, listClinicalChanges, summarizeMerge } from '@/lib/backup/importSummary';
import { acceptImportedPregnancies, mergeRecords } from '@/lib/backup/mergeRecords';
import {
  createClinic,
  createClosedPregnancy,
  createContext,
  createPatient,
  createPregnancy,
  createRecords,
  LATER,
} from '../../../support/records';

function mergePregnancy(local, imported) {
  return mergeRecords(createRecords(local), createRecords(imported)).records.pregnancies[0];
}

test.each([
  ['2025-02-01T10:00:01Z', 'Imported'],
  ['2025-02-01T11:00:00+01:00', 'Ana Ruiz'],
  ['2025-02-01T10:30:00+01:00', 'Ana Ruiz'],
])(
  'against a local edit at 10:00 UTC, an imported one at %s leaves "%s"',
  (updatedAt, expectedName) => {
    const imported = {
      patients: [createPatient({ fullName: 'Imported', updatedAt })],
      pregnancies: [],
    };
    expect(mergeRecords(createRecords(), imported).records.patients[0].fullName).toBe(expectedName);
  },
);

test('records that only the phone has are kept', () => {
  expect(mergeRecords(createClinic(3), createClinic(1)).records).toEqual(createClinic(3));
});

describe('two active pregnancies for one patient', () => {
  const local = createPregnancy({ lmpDate: '2025-01-01' });
  const imported = createPregnancy({ id: 'g2', lmpDate: '2025-01-08' });
  const { records, conflicts } = mergeRecords(createRecords(local), createRecords(imported));

  test('are reported as a conflict', () => {
    expect(conflicts).toEqual([{ patientId: 'p1', local, imported }]);
  });

  test('leave the local one in the records', () => {
    expect(records.pregnancies).toEqual([local]);
  });

  test('leave only the imported one once it is chosen', () => {
    expect(acceptImportedPregnancies(records, conflicts).pregnancies).toEqual([imported]);
  });
});

test('a file that closes the local pregnancy and starts another has no conflict', () => {
  const imported = createRecords(
    createClosedPregnancy({ id: 'g1', updatedAt: LATER }),
    createPregnancy({ id: 'g2' }),
  );
  expect(mergeRecords(createRecords(createPregnancy()), imported)).toEqual({
    records: imported,
    conflicts: [],
  });
});

test('a conflicting reopen leaves the local closed version in place', () => {
  const local = createRecords(createClosedPregnancy(), createPregnancy());
  const imported = createRecords(createPregnancy({ id: 'g0', updatedAt: LATER }));
  expect(mergeRecords(local, imported).records).toEqual(local);
});

describe('a newer record without the optional dating fields', () => {
  const optionalFields = {
    datingOrigin: { method: 'knownDueDate', dueDate: '2025-07-08' },
    previousEddDate: '2025-07-01',
    eddChangedOn: '2025-01-10',
  };
  const local = createPregnancy(optionalFields);

  test('keeps the local ones when its EDD is equal', () => {
    const imported = createPregnancy({ updatedAt: LATER, notes: 'Edited.' });
    expect(mergePregnancy(local, imported)).toEqual({ ...imported, ...optionalFields });
  });

  test('does not get them when its EDD differs', () => {
    const imported = createPregnancy({ updatedAt: LATER, lmpDate: '2024-10-02' });
    expect(mergePregnancy(local, imported)).toEqual(imported);
  });
});

test('the summary counts added and updated records', () => {
  const local = createClinic(2);
  const imported = createClinic(3);
  imported.pregnancies[0].updatedAt = LATER;
  expect(summarizeMerge(local, mergeRecords(local, imported).records)).toEqual({
    added: { patients: 1, pregnancies: 1 },
    updated: { patients: 0, pregnancies: 1 },
  });
});

test('the summary names the patients whose EDD or status changes', () => {
  const next = createClinic(4);
  next.pregnancies[0].eddDate = '2025-07-09';
  next.pregnancies[1].notes = 'Edited.';
  next.pregnancies[2].status = 'closed';
  const names = listClinicalChanges(createClinic(3), next).map(({ patientName }) => patientName);
  expect(names).toEqual(['Patient 1', 'Patient 3']);
});

test('Replace counts the local records that are missing from the file or newer', () => {
  const local = createClinic(3);
  local.patients[0].updatedAt = LATER;
  expect(countLostRecords(local, createClinic(2))).toEqual({ patients: 2, pregnancies: 1 });
});

test('an import needs Pro', () => {
  const operation = importRecords(createClinic(1), { mode: 'replace' });
  expect(operation(createClinic(2), createContext({ isPro: false })).error.code).toBe(
    'proRequired',
  );
});
