import { type CalendarDate, isCalendarDate, toLocalDate } from './calendarDate';

/** An ISO 8601 instant that states its offset. Compare two with `isLaterThan`, never as strings. */
export type Timestamp = string & { readonly brand: 'Timestamp' };

export const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\d[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-](?:[01]\d|2[0-3]):?[0-5]\d)?$/;

const OFFSET_PATTERN = /([+-]\d\d):?(\d\d)$/;

export function isTimestampText(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && isCalendarDate(text.slice(0, 10));
}

/** Rewrites text that passes `isTimestampText` in the form `Date` parses. No offset means UTC. */
export function normalizeTimestamp(text: string): Timestamp {
  const isoText = text.replace(' ', 'T');
  if (isoText.endsWith('Z')) return isoText as Timestamp;
  const hasOffset = OFFSET_PATTERN.test(isoText);
  return (hasOffset ? isoText.replace(OFFSET_PATTERN, '$1:$2') : `${isoText}Z`) as Timestamp;
}

export function createTimestamp(instant: Date | number): Timestamp {
  return new Date(instant).toISOString() as Timestamp;
}

export function isLaterThan(timestamp: Timestamp, other: Timestamp): boolean {
  return timestamp !== other && Date.parse(timestamp) > Date.parse(other);
}

/** The `updatedAt` of an edit: always after `previous`, even when the device clock is behind. */
export function advanceTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
  return isLaterThan(now, previous) ? now : createTimestamp(Date.parse(previous) + 1);
}

export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return toLocalDate(new Date(timestamp));
}
