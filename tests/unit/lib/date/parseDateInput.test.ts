import * as fc from 'fast-check';
import { formatNumericDate } from '@/lib/date/dateFormat';
import { parseDateInput } from '@/lib/date/parseDateInput';
import { anyDate } from '../../../support/arbitraries';

const OPTIONS = { dateFormat: 'dmy', today: '2025-03-02', minInferredDate: '2024-03-03' };

test.each([
  '01102024',
  '011024',
  '0110',
  '01/10',
  '1/10',
  '1/10/24',
  '01-10-2024',
  '1.10.2024',
  '2024-10-01',
  ' 01/10/2024 ',
  '1 10 2024',
])('"%s" is 2024-10-01', (text) => {
  expect(parseDateInput(text, OPTIONS)).toEqual({ ok: true, value: '2024-10-01' });
});

test.each([
  ['dmy', '2025-02-03'],
  ['mdy', '2025-03-02'],
])('03/02/2025 under %s is %s', (dateFormat, expectedDate) => {
  expect(parseDateInput('03/02/2025', { ...OPTIONS, dateFormat }).value).toBe(expectedDate);
});

test.each([
  ['0203', '2025-03-02'],
  ['0303', '2024-03-03'],
  ['2902', '2028-02-29'],
])('%s infers the first date on or after minInferredDate, %s', (text, expectedDate) => {
  expect(parseDateInput(text, OPTIONS).value).toBe(expectedDate);
});

test.each([
  ['26', '2026-01-01'],
  ['27', '1927-01-01'],
  ['00', '2000-01-01'],
])('the two-digit year %s gives %s', (year, expectedDate) => {
  expect(parseDateInput(`01/01/${year}`, OPTIONS).value).toBe(expectedDate);
});

test.each([
  ['', 'required'],
  ['30/02/2025', 'invalidDate'],
  ['3002', 'invalidDate'],
  ['0113', 'invalidDate'],
  ['yesterday', 'invalidDate'],
  ['01/1', 'incompleteDate'],
  ['01102', 'incompleteDate'],
  ['01/10/202', 'incompleteDate'],
])('"%s" fails with %s', (text, code) => {
  expect(parseDateInput(text, OPTIONS)).toEqual({ ok: false, error: { code } });
});

test('without minInferredDate, a day and month need a year', () => {
  const result = parseDateInput('0110', { ...OPTIONS, minInferredDate: undefined });
  expect(result.error).toEqual({ code: 'yearRequired' });
});

test('every formatted date parses back to itself', () => {
  fc.assert(
    fc.property(anyDate, fc.constantFrom('dmy', 'mdy'), (date, dateFormat) => {
      const text = formatNumericDate(date, dateFormat);
      expect(parseDateInput(text, { ...OPTIONS, dateFormat }).value).toBe(date);
    }),
  );
});
