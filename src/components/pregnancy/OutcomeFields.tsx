import { useI18n } from '@/context/I18nContext';
import type { CalendarDate } from '@/lib/date/calendarDate';
import type { OutcomeDraft, OutcomeEvaluation } from '@/lib/pregnancies/outcomeDraft';
import { OUTCOME_TYPES } from '@/lib/records/types';
import { ChoiceCards } from '../ui/ChoiceCards';
import { DateField } from '../ui/DateField';

type OutcomeFieldsProps = {
  draft: OutcomeDraft;
  errors: OutcomeEvaluation['errors'];
  onChange: (changes: Partial<OutcomeDraft>) => void;
  minInferredDate?: CalendarDate;
};

export function OutcomeFields({ draft, errors, onChange, minInferredDate }: OutcomeFieldsProps) {
  const { t } = useI18n();
  return (
    <>
      <ChoiceCards
        label={t.outcome.type}
        choices={OUTCOME_TYPES.map((value) => ({ value, title: t.outcome.types[value] }))}
        selectedValue={draft.outcomeType}
        error={errors.outcomeType}
        onChange={(outcomeType) => onChange({ outcomeType })}
      />
      <DateField
        label={t.outcome.date}
        entry={draft.outcomeDate}
        error={errors.outcomeDate}
        minInferredDate={minInferredDate}
        onChange={(outcomeDate) => onChange({ outcomeDate })}
      />
    </>
  );
}
