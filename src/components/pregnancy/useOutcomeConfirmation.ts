import { useI18n } from '@/context/I18nContext';
import { calculateGaDays, type Dating } from '@/lib/dating/gestationalAge';
import type { Outcome } from '@/lib/pregnancies/pregnancyOperations';
import { getOutcomeCaution } from '@/lib/pregnancies/pregnancyRules';
import { useDialogs } from '../ui/useDialogs';

/** Returns a function that asks before an implausible outcome is saved, and passes any other. */
export function useOutcomeConfirmation() {
  const { t, formatGa } = useI18n();
  const { requestConfirmation } = useDialogs();

  return async function confirmOutcome(dating: Dating, outcome: Partial<Outcome>) {
    if (!outcome.outcomeType || !outcome.outcomeDate) return true;
    const gaDays = calculateGaDays(dating, outcome.outcomeDate);
    const caution = getOutcomeCaution(outcome.outcomeType, gaDays);
    if (!caution) return true;
    return requestConfirmation({
      title: t.outcome.cautionTitle,
      message: t.outcome.cautions[caution](formatGa(gaDays)),
      confirmLabel: t.outcome.saveAnyway,
      cancelLabel: t.form.keepEditing,
    });
  };
}
