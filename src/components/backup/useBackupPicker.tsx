import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { describeBackupError } from '@/i18n/describeErrors';
import { type Backup, MAX_BACKUP_BYTES } from '@/lib/backup/backupFormat';
import type { BackupError } from '@/lib/backup/parseBackup';
import { readBackup, yieldToEventLoop } from '@/services/readBackup';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useDialogs } from '../ui/useDialogs';

/** Opens the file picker and validates the file. It reports every refusal and changes nothing. */
export function useBackupPicker() {
  const i18n = useI18n();
  const { backup: messages } = i18n.t;
  const { fileExchange, playHaptic } = useServices();
  const { showMessage } = useDialogs();
  const [progressFraction, setProgressFraction] = useState<number>();

  async function showRefusal(error: BackupError): Promise<undefined> {
    playHaptic('error');
    const { message, detail } = describeBackupError(error, i18n);
    const details = (
      <>
        {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
        <Notice tone="primary">{messages.unchanged}</Notice>
      </>
    );
    await showMessage({ title: messages.refusedTitle, message, details });
    return undefined;
  }

  async function pickBackup(): Promise<Backup | undefined> {
    const file = await fileExchange.pickFile(MAX_BACKUP_BYTES).catch(() => undefined);
    if (!file) {
      await showMessage({ title: messages.readFailedTitle, message: messages.readFailed });
      return undefined;
    }
    if (file.status !== 'read') {
      return file.status === 'tooLarge' ? showRefusal({ cause: 'tooLarge' }) : undefined;
    }
    setProgressFraction(0);
    await yieldToEventLoop();
    const result = await readBackup(file.bytes, setProgressFraction);
    setProgressFraction(undefined);
    return result.ok ? result.value : showRefusal(result.error);
  }

  return { pickBackup, progressFraction };
}
