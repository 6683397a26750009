import { router } from 'expo-router';
import { useEntitlement } from '@/context/EntitlementContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { isExportReminderDue } from '@/lib/backup/exportReminder';
import { createTimestamp } from '@/lib/date/timestamp';
import { Notice } from '../ui/Notice';

export function ExportReminder() {
  const { t } = useI18n();
  const { getNow } = useServices();
  const { isPro } = useEntitlement();
  const { settings, updateSettings } = useSettings();
  const today = useToday();
  if (!isPro || !isExportReminderDue(settings.unexportedSince, today)) return null;
  return (
    <Notice
      action={{ label: t.backup.export, onPress: () => router.navigate('/backup') }}
      onDismiss={() => updateSettings({ unexportedSince: createTimestamp(getNow()) })}
    >
      {t.backup.reminder}
    </Notice>
  );
}
