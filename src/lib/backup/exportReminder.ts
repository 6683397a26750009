import { type CalendarDate, countDaysBetween } from '../date/calendarDate';
import { getLocalDate, type Timestamp } from '../date/timestamp';

const EXPORT_REMINDER_DAYS = 30;

export function isExportReminderDue(
  unexportedSince: Timestamp | undefined,
  today: CalendarDate,
): boolean {
  if (!unexportedSince) return false;
  return countDaysBetween(getLocalDate(unexportedSince), today) >= EXPORT_REMINDER_DAYS;
}
