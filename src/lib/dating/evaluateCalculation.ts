import type { CalendarDate } from '../date/calendarDate';
import { type DateEntry, isDateEntryEmpty, readDateEntry } from '../date/dateEntry';
import type { InputError } from '../inputError';
import type { DatingDraft } from './datingDraft';
import { type DatingEvaluation, evaluateDatingDraft } from './evaluateDatingDraft';
import type { Dating } from './gestationalAge';
import { validateActiveDating, validateDatingInput, validateGaOnDate } from './validateDating';

export type Calculation = DatingEvaluation & {
  /** Absent while the reference field is unfinished or invalid, which also clears `dating`. */
  referenceDate?: CalendarDate;
  referenceError?: InputError;
};

/** Evaluates the calculator. An empty `referenceEntry` means today. */
export function evaluateCalculation(
  draft: DatingDraft,
  referenceEntry: DateEntry,
  today: CalendarDate,
): Calculation {
  const reference = isDateEntryEmpty(referenceEntry)
    ? { value: today, error: undefined }
    : readDateEntry(referenceEntry);
  const referenceDate = reference.value;

  // A dating that fits either today or the reference date is not the field at fault.
  function validateDating(dating: Dating): InputError | undefined {
    const fitsReferenceDate = !referenceDate || !validateGaOnDate(dating, referenceDate);
    return (fitsReferenceDate ? validateDatingInput : validateActiveDating)(dating, today);
  }

  const evaluation = evaluateDatingDraft(draft, { validateDating, isSubmitted: false });
  const referenceError =
    reference.error ??
    (evaluation.dating && referenceDate && validateGaOnDate(evaluation.dating, referenceDate));
  if (!referenceDate || referenceError) return { errors: evaluation.errors, referenceError };
  return { ...evaluation, referenceDate };
}
