import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { joinDetails } from '@/i18n/formatter';
import type { ClinicalChange } from '@/lib/backup/importSummary';
import { LinkButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Layout';
import { InfoRow } from '../ui/ListRow';
import { Label } from '../ui/Text';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

export function ClinicalChangeList({ changes }: { changes: ClinicalChange[] }) {
  const { t, formatDate } = useI18n();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (changes.length === 0) return null;

  function describeChange({ before, after }: ClinicalChange): string {
    const dueDate = formatDate(after.eddDate);
    if (!before) return joinDetails(t.pregnancy.new, t.ga.edd(dueDate));
    const { statuses } = t.backup;
    return joinDetails(
      before.eddDate !== after.eddDate && `${t.ga.edd(formatDate(before.eddDate))} → ${dueDate}`,
      before.status !== after.status && `${statuses[before.status]} → ${statuses[after.status]}`,
    );
  }

  return (
    <Column gap="sm">
      <Label>{t.backup.changes}</Label>
      <ListCard>
        {changes.slice(0, rowCount).map((change) => (
          <InfoRow
            key={change.after.id}
            title={change.patientName}
            subtitle={describeChange(change)}
          />
        ))}
      </ListCard>
      {changes.length > rowCount && (
        <LinkButton
          label={t.backup.showMore(changes.length - rowCount)}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
