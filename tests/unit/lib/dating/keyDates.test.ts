import { evaluateGaLookup } from '@/lib/dating/gaLookup';
import { findNearestKeyDate, listKeyDates } from '@/lib/dating/keyDates';

const DATING = { method: 'lmp', lmpDate: '2024-10-01' };

test('an LMP of 2024-10-01 gives these windows', () => {
  const windows = listKeyDates(DATING, '2025-03-02').map(({ id, startDate, endDate }) => [
    id,
    startDate,
    endDate,
  ]);
  expect(windows).toEqual([
    ['firstTrimesterScan', '2024-12-17', '2025-01-06'],
    ['anatomyScan', '2025-02-04', '2025-03-04'],
    ['diabetesScreening', '2025-03-18', '2025-04-15'],
    ['tdapVaccine', '2025-04-08', '2025-06-16'],
    ['antiD', '2025-04-15', undefined],
    ['groupBStrepSwab', '2025-06-10', '2025-06-23'],
    ['earlyTerm', '2025-06-17', '2025-06-30'],
    ['fullTerm', '2025-07-01', '2025-07-14'],
    ['dueDate', '2025-07-08', undefined],
    ['lateTerm', '2025-07-15', '2025-07-21'],
    ['postTerm', '2025-07-22', undefined],
  ]);
});

test.each([
  ['2025-02-03', 'upcoming'],
  ['2025-02-04', 'current'],
  ['2025-03-04', 'current'],
  ['2025-03-05', 'past'],
])('on %s the anatomy scan is %s', (date, expectedStatus) => {
  expect(listKeyDates(DATING, date)[1].status).toBe(expectedStatus);
});

test('between two windows, the nearest key date is the next one', () => {
  expect(findNearestKeyDate(DATING, '2025-03-10').id).toBe('diabetesScreening');
});

test('looking up a date before the pregnancy gives an error and no GA', () => {
  expect(evaluateGaLookup(DATING, { date: { value: '2024-09-30' } })).toMatchObject({
    gaEntry: { weeks: '', days: '' },
    dateError: { code: 'beforeDatingStart' },
  });
});

test('looking up 44w 3d names the range of the days', () => {
  const { gaErrors } = evaluateGaLookup(DATING, { ga: { weeks: '44', days: '3' } });
  expect(gaErrors.days).toEqual({ code: 'numberOutOfRange', min: 0, max: 2 });
});
