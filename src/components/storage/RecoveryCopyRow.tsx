import { useI18n } from '@/context/I18nContext';
import { NO_VALUE } from '@/i18n/formatter';
import type { RecoveryCopy } from '@/services/storage/recoveryFiles';
import { ActionRow } from '../ui/ListRow';

export function RecoveryCopyRow({ copy, onPress }: { copy: RecoveryCopy; onPress: () => void }) {
  const { t, formatTimestamp, formatRecordCounts } = useI18n();
  const { exportedAt } = copy.backup;
  return (
    <ActionRow
      icon="refresh-circle-outline"
      title={t.storage.restoreCopy(exportedAt ? formatTimestamp(exportedAt) : NO_VALUE)}
      subtitle={formatRecordCounts(copy.backup)}
      isEmphasized
      onPress={onPress}
    />
  );
}
