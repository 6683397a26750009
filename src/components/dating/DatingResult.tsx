import { useI18n } from '@/context/I18nContext';
import type { CalendarDate } from '@/lib/date/calendarDate';
import { getBand, needsStatusReview } from '@/lib/dating/bands';
import {
  calculateDueDate,
  calculateGaDays,
  type Dating,
  GA_DAYS_AT_DUE_DATE,
} from '@/lib/dating/gestationalAge';
import { getScanCaution } from '@/lib/dating/redating';
import { AdaptiveRow, SpreadRow } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Caption, Label, Text } from '../ui/Text';
import { Tile, ValueTile } from '../ui/Tile';
import { GestationalDial } from './GestationalDial';

function RemainingTile({ gaDays }: { gaDays: number }) {
  const { t, formatGa } = useI18n();
  const remainingDays = GA_DAYS_AT_DUE_DATE - gaDays;
  if (remainingDays > 0) {
    const value = t.common.days(remainingDays);
    return <ValueTile label={t.ga.remaining} value={value} detail={formatGa(remainingDays)} />;
  }
  return (
    <Tile>
      <Text variant="value" color={getBand(gaDays)}>
        {remainingDays === 0 ? t.ga.dueToday : t.ga.pastDue(-remainingDays)}
      </Text>
    </Tile>
  );
}

export function DueDateTile({ label, date }: { label: string; date: CalendarDate }) {
  const { formatDate, formatNamedDate } = useI18n();
  return <ValueTile label={label} value={formatDate(date)} detail={formatNamedDate(date)} />;
}

export function ScanCautionNotice({ dating }: { dating: Dating }) {
  const { t } = useI18n();
  const caution = getScanCaution(dating);
  return caution ? <Notice>{t.dating.cautions[caution]}</Notice> : null;
}

type DatingResultProps = { label: string; dating: Dating; referenceDate: CalendarDate };

/** The content of a result card: the method, the dial, the due date and the days remaining. */
export function DatingResult({ label, dating, referenceDate }: DatingResultProps) {
  const { t, formatDating } = useI18n();
  const gaDays = calculateGaDays(dating, referenceDate);
  return (
    <>
      <SpreadRow>
        <Label>{label}</Label>
        <Caption>{formatDating(dating)}</Caption>
      </SpreadRow>
      <GestationalDial gaDays={gaDays} />
      <AdaptiveRow>
        <DueDateTile label={t.ga.dueDate} date={calculateDueDate(dating)} />
        <RemainingTile gaDays={gaDays} />
      </AdaptiveRow>
      {needsStatusReview(gaDays) && (
        <Notice tone="error" title={t.ga.reviewStatus}>
          {t.pregnancy.reviewMessage}
        </Notice>
      )}
      <ScanCautionNotice dating={dating} />
    </>
  );
}
