import { type FieldState, toFieldState } from '../inputError';
import type { CalendarDate } from './calendarDate';
import { type DateFormat, formatNumericDate } from './dateFormat';
import { type DateInputOptions, parseDateInput } from './parseDateInput';

/**
 * The content of a date field. Text is parsed once, as it is typed, so a later change of the
 * date format rewrites `value` and never reinterprets the digits.
 */
export type DateEntry = FieldState<CalendarDate> & {
  typed?: { text: string; dateFormat: DateFormat };
  /** More digits may follow, so `value` and `error` count only after a blur or a submit. */
  isUnfinished?: boolean;
};

export const EMPTY_DATE_ENTRY: DateEntry = {};

const SIX_DIGITS_PATTERN = /^\d\d\/\d\d\/\d\d$/;

export function createDateEntry(date: CalendarDate | undefined): DateEntry {
  return date ? { value: date } : EMPTY_DATE_ENTRY;
}

/** Only splits the last run of digits, so an edit in the middle of the text shifts nothing. */
function insertSeparators(text: string): string {
  return text.replace(/^(\d\d)(\d+)$/, '$1/$2').replace(/^(\d{1,2}[-/.]\d\d)(\d+)$/, '$1/$2');
}

export function parseDateEntry(inputText: string, options: DateInputOptions): DateEntry {
  const text = insertSeparators(inputText.trim());
  if (text === '') return EMPTY_DATE_ENTRY;
  const state = toFieldState(parseDateInput(text, options));
  const isUnfinished =
    state.error?.code === 'incompleteDate' ||
    state.error?.code === 'yearRequired' ||
    SIX_DIGITS_PATTERN.test(text);
  return { ...state, typed: { text, dateFormat: options.dateFormat }, isUnfinished };
}

/** Applied on blur: a date is shown in full, and anything else shows its error. */
export function finishDateEntry(entry: DateEntry): DateEntry {
  if (!entry.typed) return entry;
  return entry.value ? { value: entry.value } : { ...entry, isUnfinished: false };
}

export function readDateEntry(entry: DateEntry, isSubmitted = false): FieldState<CalendarDate> {
  return entry.isUnfinished && !isSubmitted ? {} : { value: entry.value, error: entry.error };
}

export function isDateEntryEmpty(entry: DateEntry): boolean {
  return entry.value === undefined && entry.typed === undefined;
}

export function getDateEntryText({ value, typed }: DateEntry, dateFormat: DateFormat): string {
  if (value && typed?.dateFormat !== dateFormat) return formatNumericDate(value, dateFormat);
  return typed?.text ?? '';
}
