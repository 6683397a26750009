import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { DatingDraft } from '@/lib/dating/datingDraft';
import type { DatingEvaluation } from '@/lib/dating/evaluateDatingDraft';
import { DatingFields } from './DatingFields';
import { DatingPreview } from './DatingPreview';
import { ScanCautionNotice } from './DatingResult';
import { RedatingCard } from './RedatingCard';

type ActiveDatingSectionProps = {
  draft: DatingDraft;
  evaluation: DatingEvaluation;
  onChange: (changes: Partial<DatingDraft>) => void;
  isScanComparison?: boolean;
};

/** The dating of an active pregnancy within a form, with today's GA as a live preview. */
export function ActiveDatingSection(props: ActiveDatingSectionProps) {
  const { draft, evaluation, onChange, isScanComparison } = props;
  const { confirmedDating, comparison, errors } = evaluation;
  const { t } = useI18n();
  const today = useToday();
  const inputProps = { draft, errors, onChange };
  return (
    <>
      <DatingFields {...inputProps} isScanComparison={isScanComparison} />
      {comparison && <RedatingCard {...inputProps} comparison={comparison} />}
      <DatingPreview label={t.ga.title} dating={confirmedDating} date={today} />
      {confirmedDating && <ScanCautionNotice dating={confirmedDating} />}
    </>
  );
}
