import { useCallback, useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

/** Removes cached export, import and print files at launch and on resume. */
export function useExpiredFileRemoval(): void {
  const { fileExchange, getNow } = useServices();

  const removeExpiredFiles = useCallback(() => {
    fileExchange.removeExpiredFiles(getNow()).catch(() => {
      // The next resume tries again.
    });
  }, [fileExchange, getNow]);

  useEffect(removeExpiredFiles, [removeExpiredFiles]);
  useAppStateChange((appState) => {
    if (appState === 'active') removeExpiredFiles();
  });
}
