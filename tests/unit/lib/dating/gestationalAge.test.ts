import * as fc from 'fast-check';
import { addDays } from '@/lib/date/calendarDate';
import { getBand, getStage, getTrimester, needsStatusReview } from '@/lib/dating/bands';
import { calculateDateAtGa, calculateDueDate, calculateGaDays } from '@/lib/dating/gestationalAge';
import { anyDate, createDatingArbitrary } from '../../../support/arbitraries';

const anyDating = createDatingArbitrary(anyDate);
const LMP = { method: 'lmp', lmpDate: '2024-10-01' };
const SCAN = { method: 'ultrasound', scanDate: '2025-02-02', gaDaysAtScan: 84 };
const TRANSFER = { method: 'embryoTransfer', transferDate: '2025-01-20', embryoAgeDays: 5 };
const DUE_DATE = { method: 'knownDueDate', dueDate: '2025-04-13' };

test.each([
  [LMP, '2025-07-08'],
  [SCAN, '2025-08-17'],
  [{ ...TRANSFER, embryoAgeDays: 3 }, '2025-10-10'],
  [TRANSFER, '2025-10-08'],
  [{ ...TRANSFER, embryoAgeDays: 6 }, '2025-10-07'],
  [DUE_DATE, '2025-04-13'],
])('%j is due on %s', (dating, expectedDate) => {
  expect(calculateDueDate(dating)).toBe(expectedDate);
});

test.each([
  [LMP, '2025-03-02', 152],
  [SCAN, '2025-03-02', 112],
  [TRANSFER, '2025-03-04', 62],
  [DUE_DATE, '2025-04-06', 273],
])('%j is, on %s, %i days', (dating, referenceDate, expectedDays) => {
  expect(calculateGaDays(dating, referenceDate)).toBe(expectedDays);
});

test('for every method, the GA on the due date is 280 days', () => {
  fc.assert(
    fc.property(anyDating, (dating) => {
      expect(calculateGaDays(dating, calculateDueDate(dating))).toBe(280);
    }),
  );
});

test('the GA grows by one each day', () => {
  fc.assert(
    fc.property(anyDating, anyDate, (dating, date) => {
      expect(calculateGaDays(dating, addDays(date, 1)) - calculateGaDays(dating, date)).toBe(1);
    }),
  );
});

test('the date on which a GA falls has that GA', () => {
  fc.assert(
    fc.property(anyDating, fc.nat(310), (dating, gaDays) => {
      expect(calculateGaDays(dating, calculateDateAtGa(dating, gaDays))).toBe(gaDays);
    }),
  );
});

test.each([
  [97, 'firstTrimester'],
  [98, 'secondTrimester'],
  [195, 'secondTrimester'],
  [196, 'thirdTrimester'],
  [258, 'thirdTrimester'],
  [259, 'term'],
  [293, 'term'],
  [294, 'postTerm'],
])('%i days is in the band %s', (gaDays, expectedBand) => {
  expect(getBand(gaDays)).toBe(expectedBand);
});

test.each([
  [272, 'earlyTerm'],
  [273, 'fullTerm'],
  [286, 'fullTerm'],
  [287, 'lateTerm'],
])('%i days is %s', (gaDays, expectedStage) => {
  expect(getStage(gaDays)).toBe(expectedStage);
});

test('the trimester stays the third after term', () => {
  expect(getTrimester(300)).toBe('thirdTrimester');
});

test.each([
  [308, false],
  [309, true],
  [-1, true],
])('at %i days the need for a status review is %s', (gaDays, expected) => {
  expect(needsStatusReview(gaDays)).toBe(expected);
});
