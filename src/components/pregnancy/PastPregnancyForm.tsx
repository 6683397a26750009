import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { EMPTY_DATE_ENTRY } from '@/lib/date/dateEntry';
import { EMPTY_GA_ENTRY, type GaEntry, readGaEntry } from '@/lib/dating/gaEntry';
import { MAX_GA_DAYS } from '@/lib/dating/validateDating';
import { evaluateOutcomeDraft, type OutcomeDraft } from '@/lib/pregnancies/outcomeDraft';
import { addPastPregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { createDatingFromOutcome, validatePregnancyNotes } from '@/lib/pregnancies/pregnancyRules';
import type { Patient } from '@/lib/records/types';
import { GaFields } from '../dating/GaFields';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { SectionTitle } from '../ui/SectionTitle';
import { OutcomeFields } from './OutcomeFields';
import { useOutcomeConfirmation } from './useOutcomeConfirmation';

export function PastPregnancyForm({ patient }: { patient: Patient }) {
  const { t } = useI18n();
  const today = useToday();
  const { saveOperation } = useSave();
  const confirmOutcome = useOutcomeConfirmation();
  const form = useForm<OutcomeDraft & { ga: GaEntry; notes: string }>({
    outcomeDate: EMPTY_DATE_ENTRY,
    ga: EMPTY_GA_ENTRY,
    notes: '',
  });
  const { values, updateValues, isSubmitted } = form;
  const { gaDays, errors: gaErrors } = readGaEntry(values.ga, MAX_GA_DAYS, isSubmitted);
  const notesError = validatePregnancyNotes(values.notes);

  function handleSave() {
    const { outcomeType, outcomeDate } = evaluateOutcomeDraft(values, { today, isSubmitted: true });
    if (!outcomeType || !outcomeDate || gaDays === undefined || notesError) {
      return form.rejectSubmit();
    }
    const outcome = { outcomeType, outcomeDate };
    const dating = createDatingFromOutcome(outcomeDate, gaDays);
    const operation = addPastPregnancy(patient.id, { dating, notes: values.notes }, outcome);
    return form.submitForm(
      async () =>
        (await confirmOutcome(dating, outcome)) && saveOperation(operation, t.pregnancy.saved),
    );
  }

  return (
    <FormScreen
      title={t.pregnancy.pastTitle}
      overline={patient.fullName}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <OutcomeFields
        draft={values}
        errors={evaluateOutcomeDraft(values, { today, isSubmitted }).errors}
        onChange={updateValues}
      />
      <SectionTitle title={t.outcome.gaAtOutcome} />
      <GaFields entry={values.ga} errors={gaErrors} onChange={(ga) => updateValues({ ga })} />
      <NotesField
        value={values.notes}
        error={notesError}
        onChange={(notes) => updateValues({ notes })}
      />
    </FormScreen>
  );
}
