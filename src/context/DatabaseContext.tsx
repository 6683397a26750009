import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { type Database, openDatabase } from '@/services/storage/database';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const DatabaseContext = createContext<Database | undefined>(undefined);

/** Renders nothing until the stored data is loaded. The splash screen covers that time. */
export function DatabaseProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [database, setDatabase] = useState<Database>();

  useEffect(() => {
    const pendingDatabase = openDatabase(services);
    void pendingDatabase.then(setDatabase);
    return () => void pendingDatabase.then(({ close }) => close());
  }, [services]);

  useAppStateChange((appState) => {
    if (appState === 'background') void database?.flushRecoveryCopy();
  });

  return database ? <DatabaseContext value={database}>{children}</DatabaseContext> : null;
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}
