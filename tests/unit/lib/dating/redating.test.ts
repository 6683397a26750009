import { addDays } from '@/lib/date/calendarDate';
import {
  compareLmpWithScan,
  getReplacementCaution,
  getScanCaution,
  needsGrowthCaution,
} from '@/lib/dating/redating';

function createComparison(gaDaysByLmp, gaDaysAtScan) {
  return { lmpDate: '2024-06-01', scanDate: addDays('2024-06-01', gaDaysByLmp), gaDaysAtScan };
}

function createScan(scanDate, gaDaysAtScan, crl) {
  return { method: 'ultrasound', scanDate, gaDaysAtScan, crl };
}

test('an LMP of 2024-12-10 and a scan at 10w 5d on 2025-03-04 differ by 9 days, above 7', () => {
  const input = { lmpDate: '2024-12-10', scanDate: '2025-03-04', gaDaysAtScan: 75 };
  expect(compareLmpWithScan(input)).toEqual({
    differenceDays: 9,
    thresholdDays: 7,
    exceedsThreshold: true,
  });
});

describe.each([
  [62, 5],
  [63, 7],
  [111, 7],
  [112, 10],
  [153, 10],
  [154, 14],
  [195, 14],
  [196, 21],
])('at %i days by LMP, where the threshold is %i days', (gaDaysByLmp, thresholdDays) => {
  test.each([-1, 1])('a difference equal to it does not exceed it (sign %i)', (sign) => {
    const input = createComparison(gaDaysByLmp, gaDaysByLmp + sign * thresholdDays);
    expect(compareLmpWithScan(input)).toMatchObject({ thresholdDays, exceedsThreshold: false });
  });

  test.each([-1, 1])('one day more exceeds it (sign %i)', (sign) => {
    const input = createComparison(gaDaysByLmp, gaDaysByLmp + sign * (thresholdDays + 1));
    expect(compareLmpWithScan(input)).toMatchObject({ thresholdDays, exceedsThreshold: true });
  });
});

test.each([
  [195, false],
  [196, true],
])('at %i days by LMP the growth caution is %s', (gaDaysByLmp, expected) => {
  expect(needsGrowthCaution(createComparison(gaDaysByLmp, 180))).toBe(expected);
});

test.each([
  [createScan('2025-01-01', 153), undefined],
  [createScan('2025-01-01', 154), 'lateScan'],
  [createScan('2025-01-01', 103, { crlMm: 90, formula: 'intergrowth' }), 'longCrl'],
])('the caution for %j is %s', (dating, expectedCaution) => {
  expect(getScanCaution(dating)).toBe(expectedCaution);
});

test.each([
  [createScan('2025-01-01', 97), 'replacesFirstTrimesterScan'],
  [createScan('2025-01-01', 98), undefined],
  [createScan('2025-02-20', 90), undefined],
  [
    { method: 'embryoTransfer', transferDate: '2024-11-01', embryoAgeDays: 5 },
    'replacesEmbryoTransfer',
  ],
  [{ method: 'lmp', lmpDate: '2024-10-01' }, undefined],
])('replacing %j with a scan of 2025-02-20 gives the caution %s', (dating, expectedCaution) => {
  expect(getReplacementCaution(dating, createScan('2025-02-20', 140))).toBe(expectedCaution);
});
