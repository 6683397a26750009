import * as fc from 'fast-check';
import { addDays } from '@/lib/date/calendarDate';
import { addPatient, deletePatient, updatePatient } from '@/lib/patients/patientOperations';
import {
  addPastPregnancy,
  deletePregnancy,
  recordOutcome,
  reopenPregnancy,
  startPregnancy,
  updatePregnancy,
} from '@/lib/pregnancies/pregnancyOperations';
import { createContext, createIdGenerator, NOW, TODAY } from './records';

export const anyDate = fc
  .integer({ min: 0, max: 60_000 })
  .map((days) => addDays('1950-01-01', days));

export function createDatingArbitrary(date) {
  return fc.oneof(
    fc.record({ method: fc.constant('lmp'), lmpDate: date }),
    fc.record({ method: fc.constant('ultrasound'), scanDate: date, gaDaysAtScan: fc.nat(300) }),
    fc.record({
      method: fc.constant('ultrasound'),
      scanDate: date,
      gaDaysAtScan: fc.constant(79),
      crl: fc.constant({ crlMm: 45, formula: 'robinson' }),
    }),
    fc.record({
      method: fc.constant('embryoTransfer'),
      transferDate: date,
      embryoAgeDays: fc.constantFrom(3, 5, 6),
    }),
    fc.record({ method: fc.constant('knownDueDate'), dueDate: date }),
  );
}

// Few ids, so that operations collide, and so that two histories share records.
const patientId = fc.constantFrom('p1', 'p2', 'p3');
const pregnancyId = fc.constantFrom('id-1', 'id-2', 'id-3', 'id-4');
const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const dating = createDatingArbitrary(fc.nat(30).map((days) => addDays(TODAY, -days)));
const pregnancyInput = fc.record({ dating, notes: text });
const patientInput = fc.record({
  fullName: text.map((suffix) => `Ana ${suffix}`),
  recordNumber: text,
  birthDate: fc.constantFrom(undefined, '1990-03-01'),
  notes: text,
});
const outcome = fc.record({
  outcomeType: fc.constantFrom('vaginal', 'cesarean', 'loss'),
  outcomeDate: fc.constant(TODAY),
});

function createOperationArbitrary(createOperation, ...parameters) {
  return fc.tuple(...parameters).map((values) => createOperation(...values));
}

export const anyOperation = fc.oneof(
  { weight: 3, arbitrary: createOperationArbitrary(addPatient, patientId, patientInput, dating) },
  createOperationArbitrary(updatePatient, patientId, patientInput),
  createOperationArbitrary(deletePatient, patientId),
  createOperationArbitrary(startPregnancy, patientId, pregnancyInput),
  createOperationArbitrary(addPastPregnancy, patientId, pregnancyInput, outcome),
  createOperationArbitrary(updatePregnancy, pregnancyId, pregnancyInput),
  createOperationArbitrary(recordOutcome, pregnancyId, outcome, text),
  createOperationArbitrary(reopenPregnancy, pregnancyId),
  createOperationArbitrary(deletePregnancy, pregnancyId),
);

/** Applies each operation that the rules accept, at the given second after `NOW`. */
export function applyOperations(steps) {
  const generateId = createIdGenerator();
  return steps.reduce(
    (records, [operation, seconds]) => {
      const now = new Date(Date.parse(NOW) + seconds * 1000).toISOString();
      const result = operation(records, createContext({ generateId, now }));
      return result.ok ? result.value : records;
    },
    { patients: [], pregnancies: [] },
  );
}

export function createStepsArbitrary(operation) {
  return fc.array(fc.tuple(operation, fc.nat(20)), { maxLength: 25, size: 'max' });
}

export const anyRecords = createStepsArbitrary(anyOperation).map(applyOperations);
