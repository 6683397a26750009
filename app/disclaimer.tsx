import { DisclaimerCard } from '@/components/settings/DisclaimerCard';
import { Screen } from '@/components/ui/Screen';
import { BackBar, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useI18n } from '@/context/I18nContext';

export default function DisclaimerRoute() {
  const { t } = useI18n();
  return (
    <Screen>
      <BackBar />
      <ScreenHeader title={t.disclaimer.title} subtitle={t.welcome.tagline} />
      <DisclaimerCard />
    </Screen>
  );
}
