import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { openPaywall, useProGate } from '@/hooks/useProGate';
import { getBackupFileName, serializeBackup } from '@/lib/backup/backupFormat';
import { toLocalDate } from '@/lib/date/calendarDate';
import { createTimestamp } from '@/lib/date/timestamp';
import { useDialogs } from '../ui/useDialogs';

/** Returns a function that writes the backup file and opens the share sheet. */
export function useBackupExport() {
  const { t } = useI18n();
  const { fileExchange, getNow } = useServices();
  const { records } = useRecords();
  const { updateSettings } = useSettings();
  const { isAllowed } = useProGate();
  const { showMessage } = useDialogs();

  return async function exportBackup(): Promise<void> {
    if (!isAllowed('exportBackup')) {
      openPaywall('exportBackup');
      return;
    }
    const now = getNow();
    const exportedAt = createTimestamp(now);
    try {
      const fileName = getBackupFileName(toLocalDate(now));
      await fileExchange.shareJsonFile(fileName, serializeBackup(records, exportedAt));
      updateSettings({ lastExportAt: exportedAt, unexportedSince: undefined });
    } catch {
      await showMessage({ title: t.backup.exportFailedTitle, message: t.backup.exportFailed });
    }
  };
}
