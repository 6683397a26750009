import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useEffect,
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

function areSettingsLost({ initialState: { settings, isReadable } }: Database): boolean {
  return settings.isUnreadable || (!settings.value && !isReadable);
}

function getInitialSettings(database: Database, locale: DeviceLocale): Settings {
  // Lost settings may have had the lock on, and the lock must not fail open.
  const defaults = { ...createDefaultSettings(locale), appLockEnabled: areSettingsLost(database) };
  return database.initialState.settings.value ?? defaults;
}

function getInitialNotice(database: Database): SettingsNotice | undefined {
  const isReset = areSettingsLost(database) || database.initialState.entitlement.isUnreadable;
  return isReset ? 'preferencesReset' : undefined;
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

  // On iOS the next write turns an unreadable key into an absent one, which would open unlocked.
  useEffect(() => {
    if (database.initialState.settings.isUnreadable) updateSettings({});
  }, [database, updateSettings]);

  const value = useMemo(
    () => ({ settings, updateSettings, notice, setNotice }),
    [settings, updateSettings, notice],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext);
}
