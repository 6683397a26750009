import type { CalendarDate } from './calendarDate';

export const DATE_FORMATS = ['dmy', 'mdy'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export function formatNumericDate(date: CalendarDate, dateFormat: DateFormat): string {
  const [year, month, day] = date.split('-');
  return dateFormat === 'dmy' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
}
