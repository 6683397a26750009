import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { PregnancyWithPatient } from '@/hooks/useRouteRecords';
import { createDateEntry } from '@/lib/date/dateEntry';
import { calculateDatingStart } from '@/lib/dating/gestationalAge';
import { evaluateOutcomeDraft, type OutcomeDraft } from '@/lib/pregnancies/outcomeDraft';
import { recordOutcome } from '@/lib/pregnancies/pregnancyOperations';
import { getDefaultOutcomeDate, validatePregnancyNotes } from '@/lib/pregnancies/pregnancyRules';
import { getDating } from '@/lib/records/storedDating';
import { DatingPreview, useDatingSummary } from '../dating/DatingPreview';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { OutcomeFields } from './OutcomeFields';
import { useOutcomeConfirmation } from './useOutcomeConfirmation';

export function OutcomeForm({ patient, pregnancy }: PregnancyWithPatient) {
  const { t } = useI18n();
  const today = useToday();
  const { saveOperation } = useSave();
  const confirmOutcome = useOutcomeConfirmation();
  const dating = getDating(pregnancy);
  const form = useForm<OutcomeDraft & { notes: string }>({
    outcomeDate: createDateEntry(getDefaultOutcomeDate(dating, today)),
    notes: pregnancy.notes ?? '',
  });
  const { values, updateValues, isSubmitted } = form;
  const evaluation = evaluateOutcomeDraft(values, { dating, today, isSubmitted });
  const notesError = validatePregnancyNotes(values.notes, pregnancy);
  const summary = useDatingSummary(dating, evaluation.outcomeDate);

  function handleSave() {
    const rules = { dating, today, isSubmitted: true };
    const { outcomeType, outcomeDate } = evaluateOutcomeDraft(values, rules);
    if (!outcomeType || !outcomeDate || notesError) return form.rejectSubmit();
    const outcome = { outcomeType, outcomeDate };
    const operation = recordOutcome(pregnancy.id, outcome, values.notes);
    return form.submitForm(
      async () =>
        (await confirmOutcome(dating, outcome)) && saveOperation(operation, t.outcome.saved),
    );
  }

  return (
    <FormScreen
      title={t.outcome.record}
      overline={patient.fullName}
      saveLabel={t.outcome.saveAndClose}
      keyboardSummary={summary}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <OutcomeFields
        draft={values}
        errors={evaluation.errors}
        minInferredDate={calculateDatingStart(dating)}
        onChange={updateValues}
      />
      <DatingPreview label={t.outcome.gaAtOutcome} dating={dating} date={evaluation.outcomeDate} />
      <NotesField
        value={values.notes}
        error={notesError}
        onChange={(notes) => updateValues({ notes })}
      />
    </FormScreen>
  );
}
