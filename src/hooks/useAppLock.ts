import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useDatabase } from '@/context/DatabaseContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { shouldLockAfterBackground } from '@/lib/settings/appLock';
import { useAppStateChange } from './useAppStateChange';

/** Starts locked when the lock is on, and locks again after a minute in the background. */
export function useAppLock() {
  const { deviceLock, getNow } = useServices();
  const { settings, updateSettings, setNotice } = useSettings();
  const hadStoredSettings = useDatabase().initialState.settings.value !== undefined;
  const { t } = useI18n();
  const [isLocked, setIsLocked] = useState(settings.appLockEnabled);
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  const backgroundStartMs = useRef<number>(undefined);
  const isAuthenticating = useRef(false);

  async function verifyUser(): Promise<boolean> {
    if (await deviceLock.isEnrolled()) return deviceLock.authenticate(t.lock.prompt);
    // Removing the phone's passcode needs that passcode, and the records must stay reachable.
    updateSettings({ appLockEnabled: false });
    if (hadStoredSettings) setNotice('lockUnavailable');
    return true;
  }

  function requestUnlock(): void {
    if (isAuthenticating.current) return;
    isAuthenticating.current = true;
    void verifyUser()
      .catch(() => false)
      .then((isVerified) => {
        isAuthenticating.current = false;
        if (isVerified) setIsLocked(false);
      });
  }

  useAppStateChange((appState) => {
    setIsActive(appState === 'active');
    // Android reports its own passcode prompt as a move to the background.
    if (appState === 'background' && !isAuthenticating.current) {
      backgroundStartMs.current ??= getNow().getTime();
    }
    if (appState === 'active' && backgroundStartMs.current !== undefined) {
      const durationMs = getNow().getTime() - backgroundStartMs.current;
      backgroundStartMs.current = undefined;
      if (settings.appLockEnabled && shouldLockAfterBackground(durationMs)) setIsLocked(true);
    }
  });

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    requestUnlock();
  });
  useEffect(() => {
    if (isLocked) handleLock();
  }, [isLocked]);

  // With the lock on, the cover also hides the first frame after a resume, before the lock shows.
  const isCovered = !isActive && (settings.privacyCoverEnabled || settings.appLockEnabled);
  return { isLocked, isCovered, requestUnlock };
}
