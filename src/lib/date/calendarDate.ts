/** A day with no time or zone, as `YYYY-MM-DD`. Two values compare correctly as strings. */
export type CalendarDate = string & { readonly brand: 'CalendarDate' };

export type DateParts = { year: number; month: number; day: number };

export const MS_PER_DAY = 86_400_000;
export const MIN_CALENDAR_DATE = '1900-01-01' as CalendarDate;
export const MAX_CALENDAR_DATE = '2199-12-31' as CalendarDate;
export const CALENDAR_DATE_PATTERN = /^(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

const SHORTEST_MONTH_DAYS = 28;

export function isCalendarDate(text: string): text is CalendarDate {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const day = Number(text.slice(8));
  // Date rolls 30 February over to March, which changes the day of the month.
  return day <= SHORTEST_MONTH_DAYS || new Date(text).getUTCDate() === day;
}

function joinDateParts({ year, month, day }: DateParts): string {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** Returns `undefined` when the parts name no real day. */
export function createCalendarDate(parts: DateParts): CalendarDate | undefined {
  const text = joinDateParts(parts);
  return isCalendarDate(text) ? text : undefined;
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

// `Date` parses a date-only ISO string as midnight UTC, where every day lasts 24 hours.
// The arithmetic below is therefore independent of the time zone and of daylight saving.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const instant = new Date(Date.parse(date) + dayCount * MS_PER_DAY);
  return joinDateParts({
    year: instant.getUTCFullYear(),
    month: instant.getUTCMonth() + 1,
    day: instant.getUTCDate(),
  }) as CalendarDate;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function countFullYears(startDate: CalendarDate, endDate: CalendarDate): number {
  const yearCount = getDateParts(endDate).year - getDateParts(startDate).year;
  const isBeforeAnniversary = endDate.slice(5) < startDate.slice(5);
  return isBeforeAnniversary ? yearCount - 1 : yearCount;
}

/** The day on which `instant` falls in the device's time zone. */
export function toLocalDate(instant: Date): CalendarDate {
  return joinDateParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  }) as CalendarDate;
}

/** Noon exists on every local day; midnight does not in zones that change clocks then. */
export function toLocalNoon(date: CalendarDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}
