import type { ErrorBoundaryProps } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useSplashScreenDismissal } from '@/hooks/useSplashScreenDismissal';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Does not display the error's message, which could hold patient data. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useI18n();
  useSplashScreenDismissal();
  return (
    <Screen isCentered>
      <EmptyState
        icon="alert-circle-outline"
        color="error"
        title={t.failure.title}
        message={t.failure.message}
      >
        <Button label={t.common.retry} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
