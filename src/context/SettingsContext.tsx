import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createDefaultSettings, type DeviceLocale, type Settings } from '@/lib/settings/settings';
import type { Database } from '@/services/storage/database';
import { StoreUnreadableError } from '@/services/storage/recordStore';
import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export type SettingsNotice = 'preferencesReset' | 'settingsNotSaved' | 'lockUnavailable';

type SettingsContextValue = {
  settings: Settings;
  /** Applies at once, and then stores every setting. A failed write sets `notice`. */
  updateSettings: (changes: Partial<Settings>) => void;
  notice: SettingsNotice | undefined;
  setNotice: (notice: SettingsNotice | undefined) => void;
};

const SettingsContext = createContext<SettingsContextValue | undefined>(undefined);

function getInitialSettings({ initialState }: Database, locale: DeviceLocale): Settings {
  const { settings, isReadable } = initialState;
  // Lost settings may have had the lock on, and the lock must not fail open.
  const appLockEnabled = settings.isUnreadable || !isReadable;
  return settings.value ?? { ...createDefaultSettings(locale), appLockEnabled };
}

function getInitialNotice({ initialState }: Database): SettingsNotice | undefined {
  const { settings, entitlement } = initialState;
  return settings.isUnreadable || entitlement.isUnreadable ? 'preferencesReset' : undefined;
}

export function SettingsProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const database = useDatabase();
  const [settings, setSettings] = useState(() => getInitialSettings(database, locale));
  const [notice, setNotice] = useState(() => getInitialNotice(database));
  const latestSettings = useRef(settings);

  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      latestSettings.current = { ...latestSettings.current, ...changes };
      setSettings(latestSettings.current);
      database.writePreference('settings', latestSettings.current).then(
        () => setNotice((current) => (current === 'settingsNotSaved' ? undefined : current)),
        (error: unknown) => {
          // An unreadable store has its own notice, and settings apply in memory meanwhile.
          if (!(error instanceof StoreUnreadableError)) setNotice('settingsNotSaved');
        },
      );
    },
    [database],
  );

  const value = useMemo(
    () => ({ settings, updateSettings, notice, setNotice }),
    [settings, updateSettings, notice],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext);
}
