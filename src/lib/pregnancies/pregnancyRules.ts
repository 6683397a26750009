import { addDays, type CalendarDate } from '../date/calendarDate';
import { BAND_START_DAYS, MAX_PLAUSIBLE_GA_DAYS } from '../dating/bands';
import {
  calculateGaDays,
  type Dating,
  GA_DAYS_AT_DUE_DATE,
  isSameDating,
  toGaDays,
} from '../dating/gestationalAge';
import { validateActiveDating, validateClosedDating } from '../dating/validateDating';
import type { InputError } from '../inputError';
import { validateTextLength } from '../patients/patientInput';
import { getDating } from '../records/storedDating';
import {
  MAX_TYPED_PREGNANCY_NOTES_LENGTH,
  type OutcomeType,
  type Pregnancy,
} from '../records/types';

const MIN_PLAUSIBLE_BIRTH_GA_DAYS = toGaDays(20);

/** Imported notes may exceed the typing limit. They still save, as long as they do not grow. */
export function validatePregnancyNotes(
  notes: string,
  pregnancy?: Pregnancy,
): InputError | undefined {
  const storedLength = pregnancy?.notes?.length ?? 0;
  return validateTextLength(notes, Math.max(MAX_TYPED_PREGNANCY_NOTES_LENGTH, storedLength));
}

/** An unchanged dating is not checked again, so the notes of an old pregnancy always save. */
export function validateEditedDating(
  pregnancy: Pregnancy,
  { dating, outcomeDate }: { dating: Dating; outcomeDate?: CalendarDate },
  today: CalendarDate,
): InputError | undefined {
  if (isSameDating(dating, getDating(pregnancy))) return undefined;
  return pregnancy.status === 'active'
    ? validateActiveDating(dating, today)
    : validateClosedDating(dating, outcomeDate, today);
}

export function validateOutcomeDate(
  outcomeDate: CalendarDate,
  dating: Dating | undefined,
  today: CalendarDate,
): InputError | undefined {
  if (outcomeDate > today) return { code: 'futureDate' };
  const isBeforeStart = dating && calculateGaDays(dating, outcomeDate) < 0;
  return isBeforeStart ? { code: 'beforeDatingStart' } : undefined;
}

/** Today, until 42w 0d. Later the entry is probably overdue, and today would store a wrong GA. */
export function getDefaultOutcomeDate(
  dating: Dating,
  today: CalendarDate,
): CalendarDate | undefined {
  return calculateGaDays(dating, today) < BAND_START_DAYS.postTerm ? today : undefined;
}

export type OutcomeCaution = 'over44Weeks' | 'birthBefore20Weeks';

export function getOutcomeCaution(
  outcomeType: OutcomeType,
  gaDays: number,
): OutcomeCaution | undefined {
  if (gaDays > MAX_PLAUSIBLE_GA_DAYS) return 'over44Weeks';
  const isEarlyBirth = outcomeType !== 'loss' && gaDays < MIN_PLAUSIBLE_BIRTH_GA_DAYS;
  return isEarlyBirth ? 'birthBefore20Weeks' : undefined;
}

export function createDatingFromOutcome(outcomeDate: CalendarDate, gaDays: number): Dating {
  return { method: 'knownDueDate', dueDate: addDays(outcomeDate, GA_DAYS_AT_DUE_DATE - gaDays) };
}
