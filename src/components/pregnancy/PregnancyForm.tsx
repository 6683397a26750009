import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { createDatingDraft, EMPTY_DATING_DRAFT } from '@/lib/dating/datingDraft';
import { evaluateDatingDraft } from '@/lib/dating/evaluateDatingDraft';
import { calculateDueDate, type Dating } from '@/lib/dating/gestationalAge';
import { validateActiveDating } from '@/lib/dating/validateDating';
import { startPregnancy, updatePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { validateEditedDating, validatePregnancyNotes } from '@/lib/pregnancies/pregnancyRules';
import { getDating } from '@/lib/records/storedDating';
import type { Patient, Pregnancy } from '@/lib/records/types';
import { ActiveDatingSection } from '../dating/ActiveDatingSection';
import { useDatingSummary } from '../dating/DatingPreview';
import { useDatingChangeConfirmation } from '../dating/useDatingChangeConfirmation';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { DeletePregnancyButton } from './DeletePregnancyButton';

/** Starts a pregnancy or, given `pregnancy`, edits the active one. */
export function PregnancyForm({ patient, pregnancy }: { patient: Patient; pregnancy?: Pregnancy }) {
  const { t } = useI18n();
  const today = useToday();
  const { saveOperation } = useSave();
  const confirmDatingChange = useDatingChangeConfirmation();
  const form = useForm({
    draft: pregnancy ? createDatingDraft(getDating(pregnancy)) : EMPTY_DATING_DRAFT,
    notes: pregnancy?.notes ?? '',
  });
  const { draft, notes } = form.values;

  const validateDating = (dating: Dating) =>
    pregnancy
      ? validateEditedDating(pregnancy, { dating }, today)
      : validateActiveDating(dating, today);
  const evaluation = evaluateDatingDraft(draft, { validateDating, isSubmitted: form.isSubmitted });
  const notesError = validatePregnancyNotes(notes, pregnancy);
  const summary = useDatingSummary(evaluation.confirmedDating, today);

  async function savePregnancy(dating: Dating): Promise<boolean> {
    if (!pregnancy) {
      return saveOperation(startPregnancy(patient.id, { dating, notes }), t.pregnancy.saved);
    }
    const changesDueDate = calculateDueDate(dating) !== pregnancy.eddDate;
    if (changesDueDate && !(await confirmDatingChange(patient, pregnancy, dating))) return false;
    return saveOperation(updatePregnancy(pregnancy.id, { dating, notes }), t.pregnancy.saved);
  }

  function handleSave() {
    const { confirmedDating } = evaluateDatingDraft(draft, { validateDating, isSubmitted: true });
    if (!confirmedDating || notesError) form.rejectSubmit();
    else form.submitForm(() => savePregnancy(confirmedDating));
  }

  return (
    <FormScreen
      title={pregnancy ? t.pregnancy.editDating : t.pregnancy.new}
      overline={patient.fullName}
      keyboardSummary={summary}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <ActiveDatingSection
        draft={draft}
        evaluation={evaluation}
        onChange={(changes) => form.updateValues({ draft: { ...draft, ...changes } })}
      />
      <NotesField
        value={notes}
        error={notesError}
        onChange={(value) => form.updateValues({ notes: value })}
      />
      {pregnancy && (
        <DeletePregnancyButton pregnancy={pregnancy} onConfirmed={() => form.leaveForm()} />
      )}
    </FormScreen>
  );
}
