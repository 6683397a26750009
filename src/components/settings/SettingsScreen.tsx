import { router, useFocusEffect } from 'expo-router';
import { useEntitlement } from '@/context/EntitlementContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { SetAsideCopies } from '../storage/SetAsideCopies';
import { StorageNotices } from '../storage/StorageNotices';
import { ListCard } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { Caption } from '../ui/Text';
import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  const { t } = useI18n();
  const { appVersion } = useServices();
  useFocusEffect(useEntitlement().checkEntitlement);
  return (
    <Screen hasTabBar>
      <ScreenHeader title={t.settings.title} overline={t.common.appName} />
      <StorageNotices />
      <PlanCard />
      <SectionTitle title={t.settings.display} />
      <DisplaySettings />
      <SectionTitle title={t.settings.data} />
      <SetAsideCopies />
      <DataSettings />
      <SectionTitle title={t.settings.about} />
      <ListCard>
        <ActionRow
          icon="book-outline"
          title={t.methods.title}
          onPress={() => router.navigate('/methods')}
        />
        <ActionRow
          icon="document-text-outline"
          title={t.disclaimer.title}
          onPress={() => router.navigate('/disclaimer')}
        />
      </ListCard>
      <Caption align="center">{t.settings.version(appVersion)}</Caption>
    </Screen>
  );
}
