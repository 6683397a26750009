import { createContext, type PropsWithChildren, useMemo } from 'react';
import { createI18n, type I18n } from '@/i18n/i18n';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const I18nContext = createContext<I18n | undefined>(undefined);

export function I18nProvider({ children }: PropsWithChildren) {
  const { language, dateFormat } = useSettings().settings;
  const i18n = useMemo(() => createI18n(language, dateFormat), [language, dateFormat]);
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  return useRequiredContext(I18nContext);
}
