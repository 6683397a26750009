import { addPatient, deletePatient, updatePatient } from '@/lib/patients/patientOperations';
import { EMPTY_RECORDS } from '@/lib/records/types';
import { createClinic, createContext, createRecords, NOW } from '../../../support/records';

const INPUT = { fullName: 'Eva Gil', recordNumber: '', birthDate: undefined, notes: '' };
const FREE_CONTEXT = createContext({ isPro: false });

test('a new patient is stored with a trimmed name and without empty fields', () => {
  const result = addPatient('new', { ...INPUT, fullName: '  Eva Gil ' })(
    EMPTY_RECORDS,
    createContext(),
  );
  expect(result.value.patients).toStrictEqual([
    { id: 'new', fullName: 'Eva Gil', createdAt: NOW, updatedAt: NOW },
  ]);
});

test.each([
  [{ fullName: '   ' }, { code: 'required' }],
  [{ fullName: 'a'.repeat(121) }, { code: 'tooLong', maxLength: 120 }],
  [{ recordNumber: '1'.repeat(41) }, { code: 'tooLong', maxLength: 40 }],
  [{ notes: 'a'.repeat(2001) }, { code: 'tooLong', maxLength: 2000 }],
  [{ birthDate: '2025-03-03' }, { code: 'futureDate' }],
])('invalid input is refused (%#)', (fields, inputError) => {
  const result = addPatient('new', { ...INPUT, ...fields })(EMPTY_RECORDS, createContext());
  expect(result.error).toEqual({ code: 'invalidInput', inputError });
});

test('an invalid dating refuses the whole booking', () => {
  const operation = addPatient('new', INPUT, { method: 'lmp', lmpDate: '2023-01-01' });
  expect(operation(EMPTY_RECORDS, createContext()).ok).toBe(false);
});

test('adding the same patient id twice creates one record', () => {
  expect(addPatient('p1', INPUT)(createRecords(), createContext()).value.patients).toHaveLength(1);
});

test('the free tier can add the tenth patient', () => {
  expect(addPatient('new', INPUT)(createClinic(9), FREE_CONTEXT).value.patients).toHaveLength(10);
});

test('the free tier cannot add the eleventh patient', () => {
  const result = addPatient('new', INPUT)(createClinic(10), FREE_CONTEXT);
  expect(result.error).toEqual({ code: 'proRequired', action: 'addPatient' });
});

test('a lapsed user above the limit can edit a patient', () => {
  const result = updatePatient('p12', INPUT)(createClinic(12), FREE_CONTEXT);
  expect(result.value.patients[11]).toMatchObject({ fullName: 'Eva Gil', updatedAt: NOW });
});

test('deleting a patient keeps the other patients and their pregnancies', () => {
  expect(deletePatient('p2')(createClinic(2), FREE_CONTEXT).value).toEqual(createClinic(1));
});
