import { toGaDays } from './gestationalAge';

export const BANDS = [
  'firstTrimester',
  'secondTrimester',
  'thirdTrimester',
  'term',
  'postTerm',
] as const;
export type Band = (typeof BANDS)[number];

export type TermStage = 'earlyTerm' | 'fullTerm' | 'lateTerm';

export const BAND_START_DAYS: Record<Band, number> = {
  firstTrimester: 0,
  secondTrimester: toGaDays(14),
  thirdTrimester: toGaDays(28),
  term: toGaDays(37),
  postTerm: toGaDays(42),
};

/** ACOG Committee Opinion 579. */
export const TERM_STAGE_START_DAYS: Record<TermStage, number> = {
  earlyTerm: BAND_START_DAYS.term,
  fullTerm: toGaDays(39),
  lateTerm: toGaDays(41),
};

export const MAX_PLAUSIBLE_GA_DAYS = toGaDays(44);

export function getTrimester(gaDays: number): Band {
  if (gaDays >= BAND_START_DAYS.thirdTrimester) return 'thirdTrimester';
  return gaDays >= BAND_START_DAYS.secondTrimester ? 'secondTrimester' : 'firstTrimester';
}

export function getBand(gaDays: number): Band {
  if (gaDays >= BAND_START_DAYS.postTerm) return 'postTerm';
  return gaDays >= BAND_START_DAYS.term ? 'term' : getTrimester(gaDays);
}

/** The first day of the following band, or `undefined` for the last one. */
export function getNextBandStartDays(band: Band): number | undefined {
  const nextBand = BANDS[BANDS.indexOf(band) + 1];
  return nextBand && BAND_START_DAYS[nextBand];
}

/** The band, with the term band narrowed to early, full or late term. */
export function getStage(gaDays: number): Band | TermStage {
  const band = getBand(gaDays);
  if (band !== 'term') return band;
  if (gaDays >= TERM_STAGE_START_DAYS.lateTerm) return 'lateTerm';
  return gaDays >= TERM_STAGE_START_DAYS.fullTerm ? 'fullTerm' : 'earlyTerm';
}

/** A negative GA occurs only with an imported future date or a device clock that is behind. */
export function needsStatusReview(gaDays: number): boolean {
  return gaDays > MAX_PLAUSIBLE_GA_DAYS || gaDays < 0;
}
