import { useEffect, useState } from 'react';
import { useDatabase } from '@/context/DatabaseContext';
import type { CopyKind, RecoveryCopy } from '@/services/storage/recoveryFiles';

/** The copies that parse, newest first, or `undefined` while they load. They follow removals. */
export function useRecoveryCopies(kind?: CopyKind): RecoveryCopy[] | undefined {
  const database = useDatabase();
  const [copies, setCopies] = useState<RecoveryCopy[]>();

  useEffect(() => {
    function loadCopies() {
      database.readRecoveryCopies(kind).then(setCopies, () => setCopies([]));
    }
    loadCopies();
    return database.subscribeToAsideCopies(loadCopies);
  }, [database, kind]);

  return copies;
}
