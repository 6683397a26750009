import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { PregnancyWithPatient } from '@/hooks/useRouteRecords';
import { calculateDueDate } from '@/lib/dating/gestationalAge';
import {
  createClosedPregnancyFormValues,
  evaluateClosedPregnancyForm,
} from '@/lib/pregnancies/closedPregnancyForm';
import { updatePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { DatingFields } from '../dating/DatingFields';
import { DatingPreview, useDatingSummary } from '../dating/DatingPreview';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { SectionTitle } from '../ui/SectionTitle';
import { OutcomeFields } from './OutcomeFields';
import { useOutcomeConfirmation } from './useOutcomeConfirmation';

export function ClosedPregnancyForm({ patient, pregnancy }: PregnancyWithPatient) {
  const { t } = useI18n();
  const today = useToday();
  const { saveOperation } = useSave();
  const confirmOutcome = useOutcomeConfirmation();
  const form = useForm(createClosedPregnancyFormValues(pregnancy));
  const { values, updateValues } = form;
  const evaluation = evaluateClosedPregnancyForm(pregnancy, values, today, form.isSubmitted);
  const summary = useDatingSummary(evaluation.dating, evaluation.outcome.outcomeDate);

  function handleSave() {
    const submission = evaluateClosedPregnancyForm(pregnancy, values, today, true);
    const { dating } = submission;
    if (!dating || !submission.isValid) return form.rejectSubmit();
    const { outcomeType, outcomeDate } = submission.outcome;
    const outcome = { outcomeType, outcomeDate };
    const changesOnlyNotes =
      outcomeType === pregnancy.outcomeType &&
      outcomeDate === pregnancy.outcomeDate &&
      calculateDueDate(dating) === pregnancy.eddDate;
    const operation = updatePregnancy(pregnancy.id, { dating, notes: values.notes }, outcome);
    return form.submitForm(async () => {
      const isConfirmed = changesOnlyNotes || (await confirmOutcome(dating, outcome));
      return isConfirmed && saveOperation(operation, t.pregnancy.saved);
    });
  }

  return (
    <FormScreen
      title={t.pregnancy.edit}
      overline={patient.fullName}
      keyboardSummary={summary}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <OutcomeFields draft={values} errors={evaluation.outcome.errors} onChange={updateValues} />
      <SectionTitle title={t.methods.datingTitle} />
      <DatingFields
        isClosedPregnancy
        draft={values.draft}
        errors={evaluation.datingErrors}
        onChange={(changes) => updateValues({ draft: { ...values.draft, ...changes } })}
      />
      <DatingPreview
        label={t.outcome.gaAtOutcome}
        dating={evaluation.dating}
        date={evaluation.outcome.outcomeDate}
      />
      <NotesField
        value={values.notes}
        error={evaluation.notesError}
        onChange={(notes) => updateValues({ notes })}
      />
    </FormScreen>
  );
}
