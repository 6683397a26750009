import { useI18n } from '@/context/I18nContext';
import { joinDetails } from '@/i18n/formatter';
import { calculateDueDate, type Dating } from '@/lib/dating/gestationalAge';
import { getReplacementCaution } from '@/lib/dating/redating';
import { getDating } from '@/lib/records/storedDating';
import type { Patient, Pregnancy } from '@/lib/records/types';
import { AdaptiveRow } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useDialogs } from '../ui/useDialogs';
import { DueDateTile } from './DatingResult';

/** Returns a function that shows the old and the new due date, and asks before the change. */
export function useDatingChangeConfirmation() {
  const { t, formatDating } = useI18n();
  const { requestConfirmation } = useDialogs();

  return function confirmDatingChange(patient: Patient, pregnancy: Pregnancy, dating: Dating) {
    const caution = getReplacementCaution(getDating(pregnancy), dating);
    return requestConfirmation({
      title: t.redating.changeTitle,
      message: joinDetails(patient.fullName, formatDating(dating)),
      confirmLabel: t.redating.change,
      details: (
        <>
          <AdaptiveRow>
            <DueDateTile label={t.redating.currentEdd} date={pregnancy.eddDate} />
            <DueDateTile label={t.redating.newEdd} date={calculateDueDate(dating)} />
          </AdaptiveRow>
          {caution && <Notice>{t.dating.cautions[caution]}</Notice>}
        </>
      ),
    });
  };
}
