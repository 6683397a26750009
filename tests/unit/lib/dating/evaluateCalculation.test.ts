import { createDatingDraft } from '@/lib/dating/datingDraft';
import { evaluateCalculation } from '@/lib/dating/evaluateCalculation';
import { TODAY } from '../../../support/records';

const SCAN = { method: 'ultrasound', scanDate: '2025-02-02', gaDaysAtScan: 84 };

function evaluateDating(dating, { referenceDate, ...draftFields } = {}) {
  const draft = { ...createDatingDraft(dating), ...draftFields };
  return evaluateCalculation(draft, { value: referenceDate }, TODAY);
}

test.each([
  ['an LMP of today', { method: 'lmp', lmpDate: TODAY }],
  ['an LMP 310 days ago', { method: 'lmp', lmpDate: '2024-04-26' }],
  ['a scan at 42w 6d', { method: 'ultrasound', scanDate: TODAY, gaDaysAtScan: 300 }],
  ['a due date 280 days ahead', { method: 'knownDueDate', dueDate: '2025-12-07' }],
])('%s gives a result', (_description, dating) => {
  expect(evaluateDating(dating).confirmedDating).toEqual(dating);
});

test.each([
  ['outOfObstetricRange', { method: 'lmp', lmpDate: '2024-04-25' }],
  ['outOfObstetricRange', { method: 'ultrasound', scanDate: '2024-03-02', gaDaysAtScan: 140 }],
  ['outOfObstetricRange', { method: 'knownDueDate', dueDate: '2025-12-08' }],
  ['futureDate', { ...SCAN, scanDate: '2025-03-03' }],
  ['futureDate', { method: 'embryoTransfer', transferDate: '2025-03-03', embryoAgeDays: 5 }],
])('the date field fails with %s for %j', (code, dating) => {
  expect(evaluateDating(dating)).toEqual({ errors: { date: { code } }, referenceDate: TODAY });
});

test.each([
  [{ weeks: '43', days: '0' }, { weeks: { code: 'numberOutOfRange', min: 0, max: 42 } }],
  [{ weeks: '12', days: '7' }, { days: { code: 'numberOutOfRange', min: 0, max: 6 } }],
  [{ weeks: '12.5', days: '' }, { weeks: { code: 'numberOutOfRange', min: 0, max: 42 } }],
])('the age at scan %j is refused with its range', (gaAtScan, expectedErrors) => {
  expect(evaluateDating(SCAN, { gaAtScan })).toEqual({
    errors: expectedErrors,
    referenceDate: TODAY,
  });
});

test('a reference date before the LMP is an error on the reference field', () => {
  const dating = { method: 'lmp', lmpDate: '2025-01-06' };
  expect(evaluateDating(dating, { referenceDate: '2025-01-03' })).toEqual({
    errors: {},
    referenceError: { code: 'beforeDatingStart' },
  });
});

test('a reference date before the scan is valid while the GA is not negative', () => {
  expect(evaluateDating(SCAN, { referenceDate: '2024-11-10' }).dating).toEqual(SCAN);
});

test('an old LMP is valid with a reference date of its own time', () => {
  const dating = { method: 'lmp', lmpDate: '2020-01-01' };
  expect(evaluateDating(dating, { referenceDate: '2020-06-01' }).dating).toEqual(dating);
});

test('a future reference date does not make a future LMP valid', () => {
  const dating = { method: 'lmp', lmpDate: '2025-03-10' };
  const { errors } = evaluateDating(dating, { referenceDate: '2025-06-01' });
  expect(errors.date).toEqual({ code: 'futureDate' });
});

describe('a scan compared with an LMP', () => {
  const comparisonLmp = { value: '2024-11-01' };

  test('cannot be saved until a due date is chosen', () => {
    expect(evaluateDating(SCAN, { comparisonLmp }).confirmedDating).toBeUndefined();
  });

  test.each([
    ['scan', SCAN],
    ['lmp', { method: 'lmp', lmpDate: '2024-11-01' }],
  ])('follows the choice "%s"', (redatingChoice, expectedDating) => {
    const calculation = evaluateDating(SCAN, { comparisonLmp, redatingChoice });
    expect(calculation.confirmedDating).toEqual(expectedDating);
  });

  test('is refused when the scan precedes the LMP', () => {
    const { errors } = evaluateDating(SCAN, { comparisonLmp: { value: '2025-02-10' } });
    expect(errors.date).toEqual({ code: 'beforeDatingStart' });
  });
});
