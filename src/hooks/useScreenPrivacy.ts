import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';

/** Any other path is protected, so a new screen is private by default. */
const PATHS_WITHOUT_PATIENT_DATA = ['/calculator', '/key-dates', '/methods', '/disclaimer'];

/** Applies the system's screen protection while a screen with patient data is in focus. */
export function useScreenPrivacy(): void {
  const { screenPrivacy } = useServices();
  const { privacyCoverEnabled } = useSettings().settings;
  const pathname = usePathname();
  const isProtected = privacyCoverEnabled && !PATHS_WITHOUT_PATIENT_DATA.includes(pathname);

  useEffect(() => {
    screenPrivacy.setProtected(isProtected).catch(() => {
      // The app's own cover still applies, and the next change of screen tries again.
    });
  }, [screenPrivacy, isProtected, pathname]);
}
