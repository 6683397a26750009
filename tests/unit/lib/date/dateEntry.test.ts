import {
  finishDateEntry,
  getDateEntryText,
  parseDateEntry,
  readDateEntry,
} from '@/lib/date/dateEntry';

const OPTIONS = { dateFormat: 'dmy', today: '2025-03-02', minInferredDate: '2024-03-03' };

test.each([
  ['011', '01/1'],
  ['01/102', '01/10/2'],
  ['01102024', '01/10/2024'],
  ['2024-10-01', '2024-10-01'],
  ['0/10/2024', '0/10/2024'],
])('the text "%s" is displayed as "%s"', (text, expectedText) => {
  expect(getDateEntryText(parseDateEntry(text, OPTIONS), 'dmy')).toBe(expectedText);
});

test.each(['01102', '011024', '0110202'])('%s gives no date and no error while typing', (text) => {
  expect(readDateEntry(parseDateEntry(text, OPTIONS))).toEqual({});
});

test.each(['3002', '30022025'])('%s shows its error while typing', (text) => {
  expect(readDateEntry(parseDateEntry(text, OPTIONS)).error).toEqual({ code: 'invalidDate' });
});

test('six digits count as a two-digit year on blur', () => {
  expect(finishDateEntry(parseDateEntry('011024', OPTIONS))).toEqual({ value: '2024-10-01' });
});

test('five digits are an error on blur', () => {
  const entry = finishDateEntry(parseDateEntry('01102', OPTIONS));
  expect(readDateEntry(entry).error).toEqual({ code: 'incompleteDate' });
});

test('a change of format rewrites a typed date', () => {
  expect(getDateEntryText(parseDateEntry('03022025', OPTIONS), 'mdy')).toBe('02/03/2025');
});
