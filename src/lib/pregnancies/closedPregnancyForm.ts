import type { CalendarDate } from '../date/calendarDate';
import { createDateEntry, isDateEntryEmpty } from '../date/dateEntry';
import { createDatingDraft, type DatingDraft } from '../dating/datingDraft';
import { evaluateDatingDraft, readTypedDating } from '../dating/evaluateDatingDraft';
import { hasInputErrors } from '../inputError';
import { getDating } from '../records/storedDating';
import type { Pregnancy } from '../records/types';
import { evaluateOutcomeDraft, type OutcomeDraft, type OutcomeEvaluation } from './outcomeDraft';
import { validateEditedDating, validatePregnancyNotes } from './pregnancyRules';

export type ClosedPregnancyFormValues = OutcomeDraft & { draft: DatingDraft; notes: string };

export function createClosedPregnancyFormValues(pregnancy: Pregnancy): ClosedPregnancyFormValues {
  return {
    outcomeType: pregnancy.outcomeType,
    outcomeDate: createDateEntry(pregnancy.outcomeDate),
    draft: createDatingDraft(getDating(pregnancy)),
    notes: pregnancy.notes ?? '',
  };
}

/** An imported outcome may be missing or implausible. Left unchanged, it does not block a save. */
function evaluateCorrectedOutcome(
  pregnancy: Pregnancy,
  values: ClosedPregnancyFormValues,
  today: CalendarDate,
  isSubmitted: boolean,
): OutcomeEvaluation {
  const { outcomeType, outcomeDate } = values;
  const isDateUnchanged = pregnancy.outcomeDate
    ? outcomeDate.value === pregnancy.outcomeDate
    : isDateEntryEmpty(outcomeDate);
  if (isDateUnchanged) return { outcomeType, outcomeDate: pregnancy.outcomeDate, errors: {} };
  const dating = readTypedDating(values.draft, isSubmitted);
  return evaluateOutcomeDraft(values, { dating, today, isSubmitted });
}

export function evaluateClosedPregnancyForm(
  pregnancy: Pregnancy,
  values: ClosedPregnancyFormValues,
  today: CalendarDate,
  isSubmitted: boolean,
) {
  const outcome = evaluateCorrectedOutcome(pregnancy, values, today, isSubmitted);
  const { outcomeDate } = outcome;
  const { confirmedDating: dating, errors: datingErrors } = evaluateDatingDraft(values.draft, {
    validateDating: (typed) =>
      validateEditedDating(pregnancy, { dating: typed, outcomeDate }, today),
    isSubmitted,
  });
  const notesError = validatePregnancyNotes(values.notes, pregnancy);
  const isValid = !hasInputErrors({ ...outcome.errors, notesError });
  return { outcome, dating, datingErrors, notesError, isValid };
}
