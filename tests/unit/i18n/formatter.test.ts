import { createI18n } from '@/i18n/i18n';

const english = createI18n('en', 'dmy');
const spanish = createI18n('es', 'dmy');

test('a stored date shows the same day in every time zone', () => {
  expect(english.formatDate('2025-07-08')).toBe('08/07/2025');
});

test('the month comes first under mdy', () => {
  expect(createI18n('en', 'mdy').formatDate('2025-07-08')).toBe('07/08/2025');
});

test.each([
  [english, 'Tue 1 Oct 2024'],
  [spanish, 'mar 1 oct 2024'],
])('the echo of a date names its weekday and month (%#)', (i18n, expectedText) => {
  expect(i18n.formatNamedDate('2024-10-01')).toBe(expectedText);
});

test.each([
  [152, '21w 5d'],
  [0, '0w 0d'],
  [-3, '—'],
])('a GA of %i days reads %s', (gaDays, expectedText) => {
  expect(english.formatGa(gaDays)).toBe(expectedText);
});

test('a screen reader gets whole words, in the singular for one', () => {
  expect(spanish.formatForSpeech('1s 1d – 13s 6d')).toBe('1 semana y 1 día – 13 semanas y 6 días');
});

test.each([
  [{ patients: 1, pregnancies: 2 }, '1 patient and 2 pregnancies'],
  [{ patients: 0, pregnancies: 1 }, '1 pregnancy'],
  [{ patients: 0, pregnancies: 0 }, '0 records'],
])('the counts %j read "%s"', (counts, expectedText) => {
  expect(english.formatCounts(counts)).toBe(expectedText);
});
