import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { PregnancyWithPatient } from '@/hooks/useRouteRecords';
import { joinDetails } from '@/i18n/formatter';
import type { CalendarDate } from '@/lib/date/calendarDate';
import { createComparisonDraft } from '@/lib/dating/datingDraft';
import { evaluateDatingDraft } from '@/lib/dating/evaluateDatingDraft';
import type { Dating } from '@/lib/dating/gestationalAge';
import { updatePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { validateEditedDating } from '@/lib/pregnancies/pregnancyRules';
import { ActiveDatingSection } from '../dating/ActiveDatingSection';
import { useDatingSummary } from '../dating/DatingPreview';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { FieldError } from '../ui/FieldError';
import { Notice } from '../ui/Notice';

type ScanComparisonFormProps = PregnancyWithPatient & { lmpDate: CalendarDate };

export function ScanComparisonForm({ patient, pregnancy, lmpDate }: ScanComparisonFormProps) {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { saveOperation } = useSave();
  const form = useForm({ draft: createComparisonDraft(lmpDate) });
  const { draft } = form.values;

  const validateDating = (dating: Dating) => validateEditedDating(pregnancy, { dating }, today);
  const evaluation = evaluateDatingDraft(draft, { validateDating, isSubmitted: form.isSubmitted });
  const summary = useDatingSummary(evaluation.dating, today);

  function handleSave() {
    const dating = evaluateDatingDraft(draft, {
      validateDating,
      isSubmitted: true,
    }).confirmedDating;
    if (!dating) return form.rejectSubmit();
    if (dating.method === 'lmp') return form.leaveForm();
    const operation = updatePregnancy(pregnancy.id, { dating, notes: pregnancy.notes ?? '' });
    return form.submitForm(() => saveOperation(operation, t.pregnancy.saved));
  }

  return (
    <FormScreen
      title={t.redating.compareWithScan}
      overline={patient.fullName}
      saveLabel={draft.redatingChoice === 'lmp' ? t.common.done : undefined}
      keyboardSummary={summary}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <Notice tone="primary">
        {joinDetails(t.dating.byLmp(formatDate(lmpDate)), t.ga.edd(formatDate(pregnancy.eddDate)))}
      </Notice>
      {evaluation.errors.comparisonLmp && <FieldError error={evaluation.errors.comparisonLmp} />}
      <ActiveDatingSection
        isScanComparison
        draft={draft}
        evaluation={evaluation}
        onChange={(changes) => form.updateValues({ draft: { ...draft, ...changes } })}
      />
    </FormScreen>
  );
}
