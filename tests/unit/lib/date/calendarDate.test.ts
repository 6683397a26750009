import * as fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  countFullYears,
  getWeekdayIndex,
  isCalendarDate,
  toLocalDate,
  toLocalNoon,
} from '@/lib/date/calendarDate';
import { calculateDueDate, calculateGaDays } from '@/lib/dating/gestationalAge';
import { anyDate } from '../../../support/arbitraries';

const anyDayCount = fc.integer({ min: -3000, max: 3000 });

test('this project runs in a time zone other than UTC', () => {
  expect(new Date(2025, 0, 15).getTimezoneOffset()).not.toBe(0);
});

test.each(['2024-02-29', '2000-02-29', '1968-05-20'])('%s is a date', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each([
  '2025-02-29',
  '1900-02-29',
  '2025-04-31',
  '2025-13-01',
  '0001-01-01',
  '2025-3-2',
  '2025-03-02T00:00:00Z',
])('%s is not a date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('adding days and counting them back gives the same number', () => {
  fc.assert(
    fc.property(anyDate, anyDayCount, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('adding days agrees with the local calendar', () => {
  fc.assert(
    fc.property(anyDate, anyDayCount, (date, dayCount) => {
      const noon = toLocalNoon(date);
      noon.setDate(noon.getDate() + dayCount);
      expect(addDays(date, dayCount)).toBe(toLocalDate(noon));
    }),
  );
});

test('a date survives the trip through the picker as local noon', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(toLocalDate(toLocalNoon(date))).toBe(date);
    }),
  );
});

test.each([
  [0, 30],
  [22, 0],
])('an LMP picked on 2025-01-15 at %i:%i local time gives EDD 2025-10-22', (hours, minutes) => {
  const lmpDate = toLocalDate(new Date(2025, 0, 15, hours, minutes));
  expect(calculateDueDate({ method: 'lmp', lmpDate })).toBe('2025-10-22');
});

test('a change to daylight saving loses no day', () => {
  expect(calculateGaDays({ method: 'lmp', lmpDate: '2025-01-01' }, '2025-04-09')).toBe(98);
});

test('2025-04-06 is a Sunday', () => {
  expect(getWeekdayIndex('2025-04-06')).toBe(0);
});

test.each([
  ['2025-02-28', 34],
  ['2025-03-01', 35],
])('someone born on 1990-03-01 is, on %s, %i years old', (date, expectedYears) => {
  expect(countFullYears('1990-03-01', date)).toBe(expectedYears);
});
