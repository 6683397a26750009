import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useSettings } from '@/context/SettingsContext';
import { Notice } from '../ui/Notice';

export function StorageNotices() {
  const { t } = useI18n();
  const { isReadable } = useRecords();
  const { notice, setNotice } = useSettings();
  const recoveryAction = {
    label: t.storage.seeOptions,
    onPress: () => router.navigate('/recovery'),
  };
  return (
    <>
      {!isReadable && (
        <Notice tone="error" action={recoveryAction}>
          {t.storage.unreadableNotice}
        </Notice>
      )}
      {notice && (
        <Notice onDismiss={() => setNotice(undefined)}>{t.settings.notices[notice]}</Notice>
      )}
    </>
  );
}
