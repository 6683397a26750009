import type { CalendarDate } from '../date/calendarDate';
import { BAND_START_DAYS, TERM_STAGE_START_DAYS } from './bands';
import {
  calculateDateAtGa,
  calculateGaDays,
  type Dating,
  GA_DAYS_AT_DUE_DATE,
  toGaDays,
} from './gestationalAge';

const { earlyTerm, fullTerm, lateTerm } = TERM_STAGE_START_DAYS;
const { postTerm } = BAND_START_DAYS;

/** Typical windows in chronological order. Both ends are inclusive; post-term has no end. */
export const KEY_DATE_WINDOWS = [
  { id: 'firstTrimesterScan', startGaDays: toGaDays(11), endGaDays: toGaDays(13, 6) },
  { id: 'anatomyScan', startGaDays: toGaDays(18), endGaDays: toGaDays(22) },
  { id: 'diabetesScreening', startGaDays: toGaDays(24), endGaDays: toGaDays(28) },
  { id: 'tdapVaccine', startGaDays: toGaDays(27), endGaDays: toGaDays(36, 6) },
  { id: 'antiD', startGaDays: toGaDays(28), endGaDays: toGaDays(28) },
  { id: 'groupBStrepSwab', startGaDays: toGaDays(36), endGaDays: toGaDays(37, 6) },
  { id: 'earlyTerm', startGaDays: earlyTerm, endGaDays: fullTerm - 1 },
  { id: 'fullTerm', startGaDays: fullTerm, endGaDays: lateTerm - 1 },
  { id: 'dueDate', startGaDays: GA_DAYS_AT_DUE_DATE, endGaDays: GA_DAYS_AT_DUE_DATE },
  { id: 'lateTerm', startGaDays: lateTerm, endGaDays: postTerm - 1 },
  { id: 'postTerm', startGaDays: postTerm, endGaDays: undefined },
] as const;

type KeyDateWindow = (typeof KEY_DATE_WINDOWS)[number];

export type KeyDateStatus = 'past' | 'current' | 'upcoming';

export type KeyDate = KeyDateWindow & {
  startDate: CalendarDate;
  /** Absent for a single day and for a window with no end. */
  endDate?: CalendarDate;
  status: KeyDateStatus;
};

function getWindowStatus(window: KeyDateWindow, gaDays: number): KeyDateStatus {
  if (gaDays < window.startGaDays) return 'upcoming';
  return gaDays > (window.endGaDays ?? Infinity) ? 'past' : 'current';
}

export function listKeyDates(dating: Dating, referenceDate: CalendarDate): KeyDate[] {
  const gaDays = calculateGaDays(dating, referenceDate);
  return KEY_DATE_WINDOWS.map((window) => {
    const { startGaDays, endGaDays } = window;
    const spansDays = endGaDays !== undefined && endGaDays > startGaDays;
    return {
      ...window,
      startDate: calculateDateAtGa(dating, startGaDays),
      endDate: spansDays ? calculateDateAtGa(dating, endGaDays) : undefined,
      status: getWindowStatus(window, gaDays),
    };
  });
}

/** The earliest window that is open, or else the next one to open. */
export function findNearestKeyDate(
  dating: Dating,
  referenceDate: CalendarDate,
): KeyDate | undefined {
  return listKeyDates(dating, referenceDate).find(({ status }) => status !== 'past');
}
