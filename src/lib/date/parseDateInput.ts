import type { InputError } from '../inputError';
import { createFailure, createSuccess, type Result } from '../result';
import {
  type CalendarDate,
  createCalendarDate,
  type DateParts,
  getDateParts,
} from './calendarDate';
import type { DateFormat } from './dateFormat';

export type DateInputOptions = {
  dateFormat: DateFormat;
  today: CalendarDate;
  /** A day and month resolve to the first such date on or after this one. Absent: year required. */
  minInferredDate?: CalendarDate;
};

type DateResult = Result<CalendarDate, InputError>;

const ISO_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DIGITS_PATTERN = /^(\d\d)(\d\d)(\d\d|\d{4})?$/;
const SEPARATED_PATTERN = /^(\d{1,2})[-/.\s]+(\d{1,2})(?:[-/.\s]+(\d\d|\d{4})?)?$/;
/** Three digits on the number pad: `01/1` may be the start of `01/12`, so it is not 1 January. */
const THREE_DIGITS_PATTERN = /^\d\d\/\d$/;
const DATE_CHARACTERS_PATTERN = /^[-/.\s\d]{0,10}$/;

const LEAP_YEAR = 2000;
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;
const MAX_YEARS_BACK = 98;

function buildDate(parts: DateParts): DateResult {
  const date = createCalendarDate(parts);
  return date ? createSuccess(date) : createFailure({ code: 'invalidDate' });
}

/** A two-digit year is the one between 98 years ago and next year. */
function expandYear(yearText: string, today: CalendarDate): number {
  if (yearText.length === 4) return Number(yearText);
  const minYear = getDateParts(today).year - MAX_YEARS_BACK;
  return minYear + ((Number(yearText) - (minYear % 100) + 100) % 100);
}

function inferYear(month: number, day: number, minInferredDate?: CalendarDate): DateResult {
  const leapYearResult = buildDate({ year: LEAP_YEAR, month, day });
  if (!leapYearResult.ok) return leapYearResult;
  if (minInferredDate) {
    const minYear = getDateParts(minInferredDate).year;
    for (let year = minYear; year <= minYear + MAX_YEARS_BETWEEN_LEAP_DAYS; year++) {
      const date = createCalendarDate({ year, month, day });
      if (date && date >= minInferredDate) return createSuccess(date);
    }
  }
  return createFailure({ code: 'yearRequired' });
}

/** Reads a typed or pasted date: 4, 6 or 8 digits, the same with separators, or `YYYY-MM-DD`. */
export function parseDateInput(text: string, options: DateInputOptions): DateResult {
  const input = text.trim();
  if (input === '') return createFailure({ code: 'required' });

  const isoMatch = ISO_PATTERN.exec(input);
  if (isoMatch) {
    const [, year, month, day] = isoMatch;
    return buildDate({ year: Number(year), month: Number(month), day: Number(day) });
  }

  const match = DIGITS_PATTERN.exec(input) ?? SEPARATED_PATTERN.exec(input);
  if (!match || THREE_DIGITS_PATTERN.test(input)) {
    const code = DATE_CHARACTERS_PATTERN.test(input) ? 'incompleteDate' : 'invalidDate';
    return createFailure({ code });
  }

  const [, firstPart, secondPart, yearText] = match;
  const isDayFirst = options.dateFormat === 'dmy';
  const day = Number(isDayFirst ? firstPart : secondPart);
  const month = Number(isDayFirst ? secondPart : firstPart);
  return yearText
    ? buildDate({ year: expandYear(yearText, options.today), month, day })
    : inferYear(month, day, options.minInferredDate);
}
