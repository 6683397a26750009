import { buildDuplicateIndex, findDuplicate } from '@/lib/patients/duplicates';
import { getInitials } from '@/lib/patients/getInitials';
import { buildPatientList, filterPatientList, searchPatientList } from '@/lib/patients/patientList';
import {
  createClosedPregnancy,
  createPatient,
  createPregnancy,
  createRecords,
  TODAY,
} from '../../../support/records';

/** Each row is a name, an optional LMP and an optional record number. */
function buildList(...rows) {
  const patients = rows.map(([fullName, , recordNumber]) =>
    createPatient({ id: fullName, fullName, recordNumber }),
  );
  const pregnancies = rows
    .filter(([, lmpDate]) => lmpDate)
    .map(([fullName, lmpDate]) => createPregnancy({ id: fullName, patientId: fullName, lmpDate }));
  return buildPatientList({ patients, pregnancies }, TODAY);
}

function listNames(sections) {
  return sections.flatMap(({ entries }) => entries.map(({ patient }) => patient.fullName));
}

test('bands run from post-term down to no active pregnancy', () => {
  const sections = buildList(
    ['A'],
    ['B', '2025-01-01'],
    ['C', '2024-10-01'],
    ['D', '2024-08-01'],
    ['E', '2024-06-01'],
    ['F', '2024-05-01'],
  );
  expect(sections.map(({ group }) => group)).toEqual([
    'postTerm',
    'term',
    'thirdTrimester',
    'secondTrimester',
    'firstTrimester',
    'noActivePregnancy',
  ]);
});

test('within a band the higher GA comes first', () => {
  expect(listNames(buildList(['Ana', '2024-10-02'], ['Zoe', '2024-10-01']))).toEqual([
    'Zoe',
    'Ana',
  ]);
});

test('equal GAs sort by name', () => {
  expect(listNames(buildList(['Zoe', '2024-10-01'], ['Ana', '2024-10-01']))).toEqual([
    'Ana',
    'Zoe',
  ]);
});

test('names sort alphabetically whatever their case and accents', () => {
  expect(listNames(buildList(['Zoe'], ['beatriz'], ['Álvarez']))).toEqual([
    'Álvarez',
    'beatriz',
    'Zoe',
  ]);
});

test('a closed pregnancy does not place a patient in a band', () => {
  const [section] = buildPatientList(createRecords(createClosedPregnancy()), TODAY);
  expect(section.group).toBe('noActivePregnancy');
});

describe('search', () => {
  const sections = buildList(
    ['María José Núñez', undefined, 'HX-00452'],
    ['Siobhan O’Brien', undefined, '452'],
  );

  test.each(['nunez maria', 'NÚÑEZ', 'Núñez, María', 'hx-00452', 'hx00452', '00452', 'jose 452'])(
    '"%s" finds only María José Núñez',
    (query) => {
      expect(listNames(searchPatientList(sections, query))).toEqual(['María José Núñez']);
    },
  );

  test.each(["o'brien", 'obrien'])('"%s" finds O’Brien', (query) => {
    expect(listNames(searchPatientList(sections, query))).toEqual(['Siobhan O’Brien']);
  });

  test('a blank query finds everyone', () => {
    expect(listNames(searchPatientList(sections, '  '))).toHaveLength(2);
  });

  test('pattern characters are ordinary text', () => {
    expect(searchPatientList(sections, '(*')).toEqual([]);
  });
});

test.each([
  ['dueSoon', ['Due today', 'In 14 days']],
  ['pastDue', ['Due yesterday']],
])('the filter %s keeps %j', (filter, expectedNames) => {
  const sections = buildList(
    ['Due yesterday', '2024-05-25'],
    ['Due today', '2024-05-26'],
    ['In 14 days', '2024-06-09'],
    ['In 15 days', '2024-06-10'],
    ['Inactive'],
  );
  expect(listNames(filterPatientList(sections, filter))).toEqual(expectedNames);
});

test.each([
  [{ fullName: ' ana  RUÍZ', recordNumber: '' }, 'fullName'],
  [{ fullName: 'Eva', recordNumber: 'hx 007' }, 'recordNumber'],
  [{ fullName: 'Eva', recordNumber: 'HX-7' }, undefined],
  [{ fullName: '', recordNumber: '' }, undefined],
])('%j duplicates Ana Ruiz, HX-007, by %s', (input, expectedField) => {
  const index = buildDuplicateIndex([createPatient({ recordNumber: 'HX-007' })]);
  expect(findDuplicate(index, input)?.field).toBe(expectedField);
});

test.each([
  ['élena vidal ríos', 'ÉV'],
  ['Cher', 'C'],
  ['🙂 (Ana)', 'A'],
])('the initials of "%s" are %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
