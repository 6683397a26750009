import { addDays, type CalendarDate } from '../date/calendarDate';
import type { InputError } from '../inputError';
import {
  calculateDatingStart,
  calculateGaDays,
  type Dating,
  type DatingMethod,
  getDatingAnchor,
} from './gestationalAge';

export const MAX_GA_DAYS = 310;
export const MAX_GA_DAYS_AT_SCAN = 300;

const PAST_DATE_INFERENCE_DAYS = 364;
const DUE_DATE_INFERENCE_DAYS = 45;
const UNDATED_INFERENCE_DAYS = 90;

/** Checks what holds whatever the reference date: nothing that was observed lies in the future. */
export function validateDatingInput(dating: Dating, today: CalendarDate): InputError | undefined {
  if (dating.method !== 'knownDueDate' && getDatingAnchor(dating).date > today) {
    return { code: 'futureDate' };
  }
  const isScanAgeOutOfRange =
    dating.method === 'ultrasound' && dating.gaDaysAtScan > MAX_GA_DAYS_AT_SCAN;
  return isScanAgeOutOfRange ? { code: 'outOfObstetricRange' } : undefined;
}

/** Checks that the GA on `date` is from 0 to `MAX_GA_DAYS`. */
export function validateGaOnDate(dating: Dating, date: CalendarDate): InputError | undefined {
  const gaDays = calculateGaDays(dating, date);
  if (gaDays < 0) return { code: 'beforeDatingStart' };
  return gaDays > MAX_GA_DAYS ? { code: 'outOfObstetricRange' } : undefined;
}

export function validateActiveDating(dating: Dating, today: CalendarDate): InputError | undefined {
  const rangeError = validateGaOnDate(dating, today);
  return validateDatingInput(dating, today) ?? (rangeError && { code: 'outOfObstetricRange' });
}

export function validateClosedDating(
  dating: Dating,
  outcomeDate: CalendarDate | undefined,
  today: CalendarDate,
): InputError | undefined {
  const inputError = validateDatingInput(dating, today);
  if (inputError) return inputError;
  if (!outcomeDate) {
    return calculateDatingStart(dating) > today ? { code: 'outOfObstetricRange' } : undefined;
  }
  const rangeError = validateGaOnDate(dating, outcomeDate);
  return rangeError?.code === 'beforeDatingStart' ? { code: 'startAfterOutcome' } : rangeError;
}

/** The `minInferredDate` for the date that a dating method asks for. */
export function getMinInferredDatingDate(method: DatingMethod, today: CalendarDate): CalendarDate {
  const dayCount = method === 'knownDueDate' ? DUE_DATE_INFERENCE_DAYS : PAST_DATE_INFERENCE_DAYS;
  return addDays(today, -dayCount);
}

/** The `minInferredDate` for a date within the pregnancy. */
export function getMinInferredReferenceDate(
  dating: Dating | undefined,
  today: CalendarDate,
): CalendarDate {
  return dating ? calculateDatingStart(dating) : addDays(today, -UNDATED_INFERENCE_DAYS);
}
