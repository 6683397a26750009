import type { PropsWithChildren } from 'react';
import type { Services } from '@/services/services';
import { CalculatorProvider } from './CalculatorContext';
import { DatabaseProvider } from './DatabaseContext';
import { EntitlementProvider } from './EntitlementContext';
import { I18nProvider } from './I18nContext';
import { RecordsProvider } from './RecordsContext';
import { ServicesContext } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { ThemeProvider } from './ThemeContext';
import { TodayProvider } from './TodayContext';

/** Sits above the router, so that the error boundary is themed and translated too. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <DatabaseProvider>
        <SettingsProvider>
          <ThemeProvider>
            <I18nProvider>
              <TodayProvider>
                <EntitlementProvider>
                  <RecordsProvider>
                    <CalculatorProvider>{children}</CalculatorProvider>
                  </RecordsProvider>
                </EntitlementProvider>
              </TodayProvider>
            </I18nProvider>
          </ThemeProvider>
        </SettingsProvider>
      </DatabaseProvider>
    </ServicesContext>
  );
}
