import { StyleSheet } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useSettings } from '@/context/SettingsContext';
import { SPACING } from '@/theme/metrics';
import { DisclaimerCard } from '../settings/DisclaimerCard';
import { LanguageControl } from '../settings/DisplaySettings';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function WelcomeScreen() {
  const { t } = useI18n();
  const { updateSettings } = useSettings();
  const acceptDisclaimer = () => updateSettings({ disclaimerAccepted: true });
  return (
    <Screen isCentered footer={<Button label={t.welcome.accept} onPress={acceptDisclaimer} />}>
      <Logo size={76} />
      <Column style={styles.introduction}>
        <Text role="heading" variant="display">
          {t.common.appName}
        </Text>
        <Text variant="lead" color="textSecondary">
          {t.welcome.tagline}
        </Text>
      </Column>
      <LanguageControl />
      <DisclaimerCard />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: SPACING.sm } });
