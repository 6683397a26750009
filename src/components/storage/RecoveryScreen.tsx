import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useRecoveryCopies } from '@/hooks/useRecoveryCopies';
import { type ClinicalRecords, EMPTY_RECORDS } from '@/lib/records/types';
import { useBackupPicker } from '../backup/useBackupPicker';
import { useSave } from '../forms/useSave';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ActionRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { Caption } from '../ui/Text';
import { useDialogs } from '../ui/useDialogs';
import { RecoveryCopyRow } from './RecoveryCopyRow';

/** The ways out of an unreadable store, open to every tier. Each one asks before it writes. */
export function RecoveryScreen({ onClose }: { onClose: () => void }) {
  const { t, formatRecordCounts } = useI18n();
  const { recoverRecords } = useRecords();
  const copies = useRecoveryCopies();
  const { pickBackup, progressFraction } = useBackupPicker();
  const { requestConfirmation } = useDialogs();
  const { saveWithFeedback } = useSave();
  const { runTask } = useExclusiveTask();

  async function commitRecovery(records: ClinicalRecords, message: string, fileName?: string) {
    if (await saveWithFeedback(() => recoverRecords(records, fileName), message)) onClose();
  }

  async function restoreRecords({ patients, pregnancies }: ClinicalRecords, fileName?: string) {
    const records = { patients, pregnancies };
    const isConfirmed = await requestConfirmation({
      title: t.storage.restoreTitle,
      message: t.storage.restoreMessage(formatRecordCounts(records)),
      confirmLabel: t.storage.restore,
    });
    if (isConfirmed) await commitRecovery(records, t.storage.restored, fileName);
  }

  async function importBackup() {
    const backup = await pickBackup();
    if (backup) await restoreRecords(backup);
  }

  async function startAgain() {
    const isConfirmed = await requestConfirmation({
      title: t.storage.startAgainTitle,
      message: t.storage.startAgainMessage,
      details: !!copies?.length && <Notice tone="primary">{t.storage.startAgainKeepsCopy}</Notice>,
      confirmLabel: t.storage.startAgain,
      isDestructive: true,
    });
    if (isConfirmed) await commitRecovery(EMPTY_RECORDS, t.storage.startedAgain);
  }

  return (
    <Screen
      footer={
        <Button variant="secondary" label={t.storage.continueWithoutSaving} onPress={onClose} />
      }
    >
      <IconTile name="alert-circle-outline" color="warning" isLarge />
      <ScreenHeader title={t.storage.unreadableTitle} subtitle={t.storage.unreadableMessage} />
      <Notice tone="primary" title={t.storage.reopenTitle}>
        {t.storage.reopenMessage}
      </Notice>
      <SectionTitle title={t.storage.options} />
      {!copies && <Progress label={t.storage.searching} />}
      {copies?.length === 0 && <Caption>{t.storage.noCopy}</Caption>}
      <ListCard>
        {copies?.map((copy) => (
          <RecoveryCopyRow
            key={copy.fileName}
            copy={copy}
            onPress={() => runTask(() => restoreRecords(copy.backup, copy.fileName))}
          />
        ))}
        <ActionRow
          icon="download-outline"
          title={t.backup.import}
          subtitle={t.storage.importHint}
          onPress={() => runTask(importBackup)}
        />
        <ActionRow
          icon="trash-outline"
          color="error"
          title={t.storage.startAgain}
          subtitle={t.storage.startAgainHint}
          onPress={() => runTask(startAgain)}
        />
      </ListCard>
      {progressFraction !== undefined && (
        <Progress label={t.backup.checking} fraction={progressFraction} />
      )}
    </Screen>
  );
}
