import type { CalendarDate } from '../date/calendarDate';
import { type DateEntry, readDateEntry } from '../date/dateEntry';
import type { Dating } from '../dating/gestationalAge';
import { type InputErrors, requireValue } from '../inputError';
import type { OutcomeType } from '../records/types';
import { validateOutcomeDate } from './pregnancyRules';

export type OutcomeDraft = { outcomeType?: OutcomeType; outcomeDate: DateEntry };

export type OutcomeEvaluation = {
  outcomeType?: OutcomeType;
  /** Absent while the field is empty, unfinished or invalid. */
  outcomeDate?: CalendarDate;
  errors: InputErrors<keyof OutcomeDraft>;
};

type OutcomeRules = {
  /** When given, the outcome cannot be before its start. */
  dating?: Dating;
  today: CalendarDate;
  isSubmitted: boolean;
};

export function evaluateOutcomeDraft(
  draft: OutcomeDraft,
  { dating, today, isSubmitted }: OutcomeRules,
): OutcomeEvaluation {
  const { outcomeType } = draft;
  const date = requireValue(readDateEntry(draft.outcomeDate, isSubmitted), isSubmitted);
  const dateError = date.error ?? (date.value && validateOutcomeDate(date.value, dating, today));
  return {
    outcomeType,
    outcomeDate: dateError ? undefined : date.value,
    errors: {
      outcomeType: isSubmitted && !outcomeType ? { code: 'choiceRequired' } : undefined,
      outcomeDate: dateError,
    },
  };
}
