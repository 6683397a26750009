import {
  type Band,
  BAND_START_DAYS,
  BANDS,
  getNextBandStartDays,
  MAX_PLAUSIBLE_GA_DAYS,
} from '@/lib/dating/bands';
import { DAYS_PER_WEEK } from '@/lib/dating/gestationalAge';

export const DIAL_WIDTH = 320;
export const DIAL_HEIGHT = 154;
export const DIAL_MAX_DAYS = MAX_PLAUSIBLE_GA_DAYS;
export const ARC_RADIUS = 126;

const CENTER_X = DIAL_WIDTH / 2;
const CENTER_Y = 142;
const LABEL_RADIUS = ARC_RADIUS + 21;
const TICK_RADIUS = ARC_RADIUS - 13;
/** Half of the gap between two bands. */
const BAND_INSET_DAYS = 0.8;

/** 0 days is at the left end of the half circle. */
export function getDialPoint(gaDays: number, radius: number): { x: number; y: number } {
  'worklet';
  const angle = (Math.PI * gaDays) / DIAL_MAX_DAYS;
  return { x: CENTER_X - radius * Math.cos(angle), y: CENTER_Y - radius * Math.sin(angle) };
}

/** A range with no length gives a path that draws nothing. */
export function buildArcPath(startDays: number, endDays: number): string {
  'worklet';
  const start = getDialPoint(startDays, ARC_RADIUS);
  const end = getDialPoint(Math.max(startDays, endDays), ARC_RADIUS);
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export type DialSegment = { band: Band; startDays: number; endDays: number };

export const DIAL_SEGMENTS: DialSegment[] = BANDS.map((band) => ({
  band,
  startDays: BAND_START_DAYS[band] + BAND_INSET_DAYS,
  endDays: (getNextBandStartDays(band) ?? DIAL_MAX_DAYS) - BAND_INSET_DAYS,
}));

export const DIAL_LABELS = BANDS.map((band) => ({
  weeks: BAND_START_DAYS[band] / DAYS_PER_WEEK,
  ...getDialPoint(BAND_START_DAYS[band], LABEL_RADIUS),
}));

/** One tick a week, and a longer one every fourth. */
export const TICKS_PATH = Array.from({ length: DIAL_MAX_DAYS / DAYS_PER_WEEK + 1 }, (_, week) => {
  const outer = getDialPoint(week * DAYS_PER_WEEK, TICK_RADIUS);
  const inner = getDialPoint(week * DAYS_PER_WEEK, TICK_RADIUS - (week % 4 === 0 ? 7 : 3));
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}).join('');
