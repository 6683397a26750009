import { parseBackup, parseBackupInBatches } from '@/lib/backup/parseBackup';
import {
  createClinic,
  createPatient,
  createPregnancy,
  createRecords,
  encodeBackup,
  encodeText,
  readFixture,
} from '../../../support/records';

function parsePregnancyWith(fields) {
  return parseBackup(encodeBackup(createRecords({ ...createPregnancy(), ...fields })));
}

function parsePatientWith(fields) {
  return parseBackup(encodeBackup({ patients: [createPatient(fields)] }));
}

describe('a file from the desktop app on Windows', () => {
  const bytes = readFixture('backups/desktop-windows.json');
  const backup = parseBackup(bytes).value;
  const json = JSON.parse(new TextDecoder().decode(bytes));

  test('has its two patients', () => {
    expect(backup.patients.map(({ fullName }) => fullName)).toEqual([
      'María José Núñez',
      'Test Patient',
    ]);
  });

  test('has its due dates recomputed', () => {
    expect(backup.pregnancies.map(({ eddDate }) => eddDate)).toEqual([
      '2025-07-08',
      '2022-04-25',
      '2025-08-17',
    ]);
  });

  test('keeps updatedAt as written', () => {
    expect(backup.patients[0].updatedAt).toBe('2025-02-28T11:00:00+01:00');
  });

  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const escapeCharacter = (character) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

  test.each([
    ['on one line', JSON.stringify(json)],
    ['with tabs', JSON.stringify(json, null, '\t')],
    ['with reversed keys', JSON.stringify(json, reverseKeys)],
    ['with escaped accents', JSON.stringify(json).replace(/[^ -~]/g, escapeCharacter)],
    ['with decomposed accents', JSON.stringify(json).normalize('NFD')],
    ['without its nulls', JSON.stringify(json, (_key, value) => value ?? undefined)],
    ['with "" for null', JSON.stringify(json, (_key, value) => value ?? '')],
  ])('imports identically when saved again %s', (_description, text) => {
    expect(parseBackup(encodeText(text)).value).toStrictEqual(backup);
  });
});

test.each([
  ['invalid-format-version.json', { cause: 'unsupportedVersion' }],
  [
    'invalid-date.json',
    {
      cause: 'invalidDate',
      field: 'lmpDate',
      record: { index: 0, patientName: 'María José Núñez' },
    },
  ],
  [
    'invalid-patient-id.json',
    { cause: 'unknownPatient', record: { collection: 'pregnancies', index: 0 } },
  ],
  [
    'invalid-two-active.json',
    { cause: 'twoActivePregnancies', record: { index: 2, patientName: 'María José Núñez' } },
  ],
])('%s is refused with its own cause', (fileName, expectedError) => {
  expect(parseBackup(readFixture(`backups/${fileName}`)).error).toMatchObject(expectedError);
});

test.each([
  ['an empty file', 'notJson', new Uint8Array()],
  ['a PDF', 'notJson', encodeText('%PDF-1.7\n1 0 obj')],
  ['a truncated file', 'notJson', encodeBackup(createClinic(2)).slice(0, -9)],
  ['Latin-1 text', 'notUtf8', new Uint8Array(Buffer.from('{"a":"Núñez"}', 'latin1'))],
  ['UTF-16 text', 'notUtf8', new Uint8Array(Buffer.from('\ufeff{}', 'utf16le'))],
  ['null', 'notBackup', encodeText('null')],
  ['an array', 'notBackup', encodeText('[]')],
  ['no formatVersion', 'notBackup', encodeBackup({ formatVersion: undefined })],
  ['formatVersion "1"', 'unsupportedVersion', encodeBackup({ formatVersion: '1' })],
  ['formatVersion 0', 'unsupportedVersion', encodeBackup({ formatVersion: 0 })],
  ['no pregnancies', 'missingField', encodeBackup({ pregnancies: undefined })],
  ['a patient that is a number', 'invalidField', encodeBackup({ patients: [7] })],
  [
    'a repeated patient id',
    'duplicateId',
    encodeBackup({ patients: [createPatient(), createPatient()] }),
  ],
  [
    'a repeated pregnancy id',
    'duplicateId',
    encodeBackup(createRecords(createPregnancy(), createPregnancy())),
  ],
  ['100 MB and one byte', 'tooLarge', new Uint8Array(100 * 1024 * 1024 + 1)],
])('%s is refused with %s', (_description, expectedCause, bytes) => {
  expect(parseBackup(bytes).error.cause).toBe(expectedCause);
});

test.each([
  ['fullName', ' ', 'missingField'],
  ['fullName', 'a'.repeat(121), 'textTooLong'],
  ['recordNumber', 452, 'invalidField'],
  ['birthDate', '01/03/1990', 'invalidDate'],
  ['notes', 'a'.repeat(2001), 'textTooLong'],
  ['updatedAt', undefined, 'missingField'],
])('a patient with a bad %s is refused (%#)', (field, value, cause) => {
  expect(parsePatientWith({ [field]: value }).error).toMatchObject({ cause, field });
});

test.each([
  ['missingDating', { lmpDate: null }],
  ['missingDating', { datingMethod: 'ultrasound', usScanDate: '2025-02-02' }],
  ['invalidField', { usGaDaysAtScan: 301 }],
  ['invalidField', { status: 'open' }],
  ['textTooLong', { notes: 'a'.repeat(100_001) }],
])('a pregnancy is refused with %s (%#)', (expectedCause, fields) => {
  expect(parsePregnancyWith(fields).error.cause).toBe(expectedCause);
});

test.each([
  ['is 30 years old', { lmpDate: '1995-01-01' }, '1995-10-08'],
  ['is closed with no outcome', { status: 'closed' }, '2025-07-08'],
  ['has no eddDate', { eddDate: undefined }, '2025-07-08'],
  ['has a malformed eddDate', { eddDate: 7 }, '2025-07-08'],
  ['has 100,000 characters of notes', { notes: 'a'.repeat(100_000) }, '2025-07-08'],
  [
    'was scanned at 0 days',
    { datingMethod: 'ultrasound', usScanDate: '2024-10-01', usGaDaysAtScan: 0 },
    '2025-07-08',
  ],
])('a pregnancy that %s is accepted', (_description, fields, expectedDueDate) => {
  expect(parsePregnancyWith(fields).value.pregnancies[0].eddDate).toBe(expectedDueDate);
});

test('unknown fields are dropped', () => {
  expect(parsePatientWith({ phone: '555' }).value.patients).toStrictEqual([createPatient()]);
});

test('an id that names an Object property is an ordinary id', () => {
  expect(parsePatientWith({ id: '__proto__' }).value.patients[0].id).toBe('__proto__');
});

test.each([
  { method: 'knownDueDate', dueDate: '2025-07-09' },
  { method: 'crl', crlMm: 45, formula: 'robinson' },
  { method: 'unknown' },
])('the origin %j, which does not give the stored EDD, is dropped', (datingOrigin) => {
  expect(parsePregnancyWith({ datingOrigin }).value.pregnancies).toStrictEqual([createPregnancy()]);
});

test('a large file reports rising progress', () => {
  expect([...parseBackupInBatches(encodeBackup(createClinic(2500)))]).toEqual([0.2, 0.4, 0.7, 0.9]);
});

test('an error in a later batch names the index in the file', () => {
  const clinic = createClinic(1500);
  clinic.patients[1200].birthDate = '1990-02-30';
  expect(parseBackup(encodeBackup(clinic)).error.record.index).toBe(1200);
});
