import { useDatabase } from '@/context/DatabaseContext';
import { useI18n } from '@/context/I18nContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useRecoveryCopies } from '@/hooks/useRecoveryCopies';
import { restoreRecords } from '@/lib/backup/importOperations';
import type { RecoveryCopy } from '@/services/storage/recoveryFiles';
import { useImportPlanner } from '../backup/useImportPlanner';
import { useSave } from '../forms/useSave';
import { ListCard } from '../ui/Card';
import { RecoveryCopyRow } from './RecoveryCopyRow';

/** Offers the copies that "Start again" set aside. One is merged, so newer patients stay. */
export function SetAsideCopies() {
  const { t } = useI18n();
  const database = useDatabase();
  const copies = useRecoveryCopies('aside');
  const planImport = useImportPlanner();
  const { saveOperation } = useSave();
  const { runTask } = useExclusiveTask();
  if (!copies?.length) return null;

  async function restoreCopy({ fileName, backup }: RecoveryCopy) {
    const plan = await planImport(backup, t.storage.restore, ['merge']);
    if (!plan || !(await saveOperation(restoreRecords(backup, plan), t.storage.restored))) return;
    await database.flushRecoveryCopy();
    await database.removeAsideCopy(fileName).catch(() => {
      // The copy stays on offer, and merging it again changes nothing.
    });
  }

  return (
    <ListCard>
      {copies.map((copy) => (
        <RecoveryCopyRow
          key={copy.fileName}
          copy={copy}
          onPress={() => runTask(() => restoreCopy(copy))}
        />
      ))}
    </ListCard>
  );
}
