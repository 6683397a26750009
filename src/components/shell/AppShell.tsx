import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useRecords } from '@/context/RecordsContext';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useExpiredFileRemoval } from '@/hooks/useExpiredFileRemoval';
import { useScreenPrivacy } from '@/hooks/useScreenPrivacy';
import { useSplashScreenDismissal } from '@/hooks/useSplashScreenDismissal';
import { RecoveryScreen } from '../storage/RecoveryScreen';
import { SheetProvider } from '../ui/SheetProvider';
import { ToastProvider } from '../ui/ToastProvider';
import { AppLock } from './AppLock';
import { WelcomeScreen } from './WelcomeScreen';

// Ordinary stack screens that slide up. A native iOS modal would be drawn above the lock.
const SLIDE_UP_ROUTES = [
  'paywall',
  'patient/new',
  'patient/select',
  'patient/edit',
  'patient/new-pregnancy',
  'patient/past-pregnancy',
  'pregnancy/edit',
  'pregnancy/outcome',
  'pregnancy/compare',
];

function RootStack() {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        // A screen that opens under a keyboard gets no event for it, and would not move clear.
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        {SLIDE_UP_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
        ))}
      </Stack>
    </ThemeProvider>
  );
}

/** Unreadable data is reported first: after a silent wipe, the app also looks newly installed. */
function LaunchSequence() {
  const { isReadable } = useRecords();
  const { disclaimerAccepted } = useSettings().settings;
  const [isRecoveryPostponed, setIsRecoveryPostponed] = useState(false);
  if (!isReadable && !isRecoveryPostponed) {
    return <RecoveryScreen onClose={() => setIsRecoveryPostponed(true)} />;
  }
  return disclaimerAccepted ? <RootStack /> : <WelcomeScreen />;
}

export function AppShell() {
  const { colorScheme } = useTheme();
  useSplashScreenDismissal();
  useScreenPrivacy();
  useExpiredFileRemoval();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppLock>
        <ToastProvider>
          <SheetProvider>
            <LaunchSequence />
          </SheetProvider>
        </ToastProvider>
      </AppLock>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
