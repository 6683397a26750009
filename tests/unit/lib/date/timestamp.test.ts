import {
  advanceTimestamp,
  isLaterThan,
  isTimestampText,
  normalizeTimestamp,
} from '@/lib/date/timestamp';

test.each([
  '2025-02-28T10:00:00Z',
  '2025-02-28T10:00:00',
  '2025-02-28 10:00:00',
  '2025-02-28T10:00Z',
  '2025-02-28T11:00:00+01:00',
  '2025-02-28T04:00:00-0600',
  '2025-02-28T10:00:00.0000001Z',
])('%s is 10:00 UTC', (text) => {
  expect(Date.parse(normalizeTimestamp(text))).toBe(Date.UTC(2025, 1, 28, 10));
});

test.each(['2025-02-30T10:00:00Z', '2025-02-28T25:00:00Z', '2025-02-28', 'yesterday'])(
  '%s is not a timestamp',
  (text) => {
    expect(isTimestampText(text)).toBe(false);
  },
);

test('timestamps compare as instants, not as text', () => {
  expect(isLaterThan('2025-02-28T10:30:00Z', '2025-02-28T11:00:00+01:00')).toBe(true);
});

test('an edit raises the timestamp when the clock is behind', () => {
  expect(advanceTimestamp('2025-03-02T10:00:00Z', '2025-01-01T00:00:00Z')).toBe(
    '2025-03-02T10:00:00.001Z',
  );
});
