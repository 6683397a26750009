import type { CalendarDate } from '../date/calendarDate';
import { BAND_START_DAYS } from './bands';
import { MAX_RELIABLE_CRL_MM } from './crownRumpLength';
import { calculateGaDays, type Dating, toGaDays } from './gestationalAge';

/** ACOG Committee Opinion 700, Table 1. The GA by LMP on the scan date selects the row. */
export const REDATING_RULES = [
  { startGaDays: 0, thresholdDays: 5 },
  { startGaDays: toGaDays(9), thresholdDays: 7 },
  { startGaDays: toGaDays(16), thresholdDays: 10 },
  { startGaDays: toGaDays(22), thresholdDays: 14 },
  { startGaDays: toGaDays(28), thresholdDays: 21 },
] as const;

const SUBOPTIMAL_SCAN_GA_DAYS = toGaDays(22);

export type LmpAndScan = { lmpDate: CalendarDate; scanDate: CalendarDate; gaDaysAtScan: number };

export type ScanComparison = {
  /** Absolute. */
  differenceDays: number;
  thresholdDays: number;
  exceedsThreshold: boolean;
};

export function calculateGaDaysByLmp({ lmpDate, scanDate }: LmpAndScan): number {
  return calculateGaDays({ method: 'lmp', lmpDate }, scanDate);
}

export function compareLmpWithScan(input: LmpAndScan): ScanComparison {
  const gaDaysByLmp = calculateGaDaysByLmp(input);
  const { thresholdDays } =
    REDATING_RULES.findLast((rule) => gaDaysByLmp >= rule.startGaDays) ?? REDATING_RULES[0];
  const differenceDays = Math.abs(gaDaysByLmp - input.gaDaysAtScan);
  return { differenceDays, thresholdDays, exceedsThreshold: differenceDays > thresholdDays };
}

/** In the third trimester a small measurement may be growth restriction, not a wrong LMP. */
export function needsGrowthCaution(input: LmpAndScan): boolean {
  return calculateGaDaysByLmp(input) >= BAND_START_DAYS.thirdTrimester;
}

export type ScanCaution = 'lateScan' | 'longCrl';

export function getScanCaution(dating: Dating): ScanCaution | undefined {
  if (dating.method !== 'ultrasound') return undefined;
  if (dating.gaDaysAtScan >= SUBOPTIMAL_SCAN_GA_DAYS) return 'lateScan';
  return dating.crl && dating.crl.crlMm > MAX_RELIABLE_CRL_MM ? 'longCrl' : undefined;
}

export type ReplacementCaution = 'replacesFirstTrimesterScan' | 'replacesEmbryoTransfer';

/** Set when `nextDating` would replace a more reliable `currentDating`. */
export function getReplacementCaution(
  currentDating: Dating,
  nextDating: Dating,
): ReplacementCaution | undefined {
  if (currentDating.method === 'embryoTransfer' && nextDating.method !== 'embryoTransfer') {
    return 'replacesEmbryoTransfer';
  }
  const replacesFirstTrimesterScan =
    currentDating.method === 'ultrasound' &&
    nextDating.method === 'ultrasound' &&
    currentDating.gaDaysAtScan < BAND_START_DAYS.secondTrimester &&
    nextDating.scanDate > currentDating.scanDate;
  return replacesFirstTrimesterScan ? 'replacesFirstTrimesterScan' : undefined;
}
