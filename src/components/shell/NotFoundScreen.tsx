import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen() {
  const { t } = useI18n();
  return (
    <Screen isCentered>
      <EmptyState
        icon="compass-outline"
        title={t.failure.notFoundTitle}
        message={t.failure.notFoundMessage}
      >
        <Button label={t.failure.goToPatients} onPress={() => router.dismissTo('/patients')} />
      </EmptyState>
    </Screen>
  );
}
