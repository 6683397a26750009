import { useI18n } from '@/context/I18nContext';
import { joinDetails } from '@/i18n/formatter';
import type { CalendarDate } from '@/lib/date/calendarDate';
import { calculateDueDate, calculateGaDays, type Dating } from '@/lib/dating/gestationalAge';
import { SpreadRow } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { StageBadge } from './StageBadges';

/** `21w 5d · EDD 08/07/2025`, or `undefined` while either input is missing. */
export function useDatingSummary(dating: Dating | undefined, date: CalendarDate | undefined) {
  const { t, formatGa, formatDate } = useI18n();
  if (!dating || !date) return undefined;
  const dueDate = t.ga.edd(formatDate(calculateDueDate(dating)));
  return joinDetails(formatGa(calculateGaDays(dating, date)), dueDate);
}

type DatingPreviewProps = {
  label: string;
  dating: Dating | undefined;
  date: CalendarDate | undefined;
};

/** A form's live result: the GA on `date`, and the due date. */
export function DatingPreview({ label, dating, date }: DatingPreviewProps) {
  const { t, formatGa, formatDate, formatNamedDate } = useI18n();
  const gaDays = dating && date && calculateGaDays(dating, date);
  const dueDate = dating && calculateDueDate(dating);
  return (
    <Tile label={label} isCompact>
      {gaDays === undefined || gaDays < 0 ? (
        <Text color="textSecondary">{t.ga.previewHint}</Text>
      ) : (
        <SpreadRow>
          <Text variant="title">{formatGa(gaDays)}</Text>
          <StageBadge gaDays={gaDays} />
        </SpreadRow>
      )}
      {dueDate && (
        <Caption>{joinDetails(t.ga.edd(formatDate(dueDate)), formatNamedDate(dueDate))}</Caption>
      )}
    </Tile>
  );
}
