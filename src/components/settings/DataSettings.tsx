import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useProGate } from '@/hooks/useProGate';
import { useDeletion } from '../forms/useDeletion';
import { ListCard } from '../ui/Card';
import { ActionRow, SwitchRow } from '../ui/ListRow';
import { useDialogs } from '../ui/useDialogs';

function AppLockRow() {
  const { t } = useI18n();
  const { deviceLock } = useServices();
  const { settings, updateSettings } = useSettings();
  const { showMessage } = useDialogs();
  const { runTask } = useExclusiveTask();

  // Authentication proves that the lock can be opened, and that its owner is the one removing it.
  async function changeLock(appLockEnabled: boolean) {
    if (await deviceLock.isEnrolled()) {
      if (await deviceLock.authenticate(t.lock.prompt)) updateSettings({ appLockEnabled });
    } else if (appLockEnabled) {
      await showMessage({ title: t.lock.noPasscodeTitle, message: t.lock.noPasscodeMessage });
    } else {
      updateSettings({ appLockEnabled });
    }
  }

  return (
    <SwitchRow
      icon="finger-print"
      title={t.settings.appLock}
      subtitle={t.settings.appLockHint}
      isOn={settings.appLockEnabled}
      onChange={(isOn) => runTask(() => changeLock(isOn))}
    />
  );
}

export function DataSettings() {
  const { t, formatTimestamp } = useI18n();
  const { settings, updateSettings } = useSettings();
  const { isAllowed, openGatedPath } = useProGate();
  const { requestFullDeletion } = useDeletion();
  const { lastExportAt } = settings;
  return (
    <ListCard>
      <ActionRow
        icon="archive-outline"
        title={t.backup.title}
        subtitle={lastExportAt && t.backup.lastExport(formatTimestamp(lastExportAt))}
        isLocked={!isAllowed('exportBackup')}
        onPress={() => openGatedPath('exportBackup', '/backup')}
      />
      <AppLockRow />
      <SwitchRow
        icon="eye-off-outline"
        title={t.settings.privacyCover}
        subtitle={t.settings.privacyCoverHint}
        isOn={settings.privacyCoverEnabled}
        onChange={(privacyCoverEnabled) => updateSettings({ privacyCoverEnabled })}
      />
      <ActionRow
        icon="trash-outline"
        color="error"
        title={t.settings.deleteAll}
        onPress={requestFullDeletion}
      />
    </ListCard>
  );
}
