import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ShowToast, ToastContext } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { createTint } from '@/theme/colors';
import { DURATIONS_MS, RADII, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 2800;

type ToastContent = { message: string; tone: 'success' | 'error' };

/** At the top, where neither the keyboard nor a pinned button covers it. Touches pass through. */
function Toast({ message, tone }: ToastContent) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp.duration(DURATIONS_MS.transition)} style={styles.bounds}>
        <View role="status" style={[styles.toast, isError && styles.errorToast]}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? 'error' : 'primary'}
          />
          <Text variant="bodyMedium" style={styles.message}>
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const { playHaptic } = useServices();
  const [toast, setToast] = useState<ToastContent>();

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      playHaptic(tone);
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message, tone });
    },
    [playHaptic],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bounds: { maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${createTint(colors.shadow, 0.18)}`,
  },
  errorToast: { borderColor: colors.error },
  message: { flexShrink: 1 },
}));
