import { useState } from 'react';
import { useDatabase } from '@/context/DatabaseContext';
import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useSettings } from '@/context/SettingsContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { openPaywall, useProGate } from '@/hooks/useProGate';
import { importRecords } from '@/lib/backup/importOperations';
import { useSave } from '../forms/useSave';
import { StorageNotices } from '../storage/StorageNotices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type IconName, IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';
import { BackBar, ScreenHeader } from '../ui/ScreenHeader';
import { Caption, Text } from '../ui/Text';
import { useBackupExport } from './useBackupExport';
import { useBackupPicker } from './useBackupPicker';
import { useImportPlanner } from './useImportPlanner';

function CardTitle({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Column isFlexible>
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
        <Caption>{detail}</Caption>
      </Column>
    </Row>
  );
}

function ExportCard() {
  const { t, formatRecordCounts } = useI18n();
  const { records, isReadable } = useRecords();
  const { isAllowed } = useProGate();
  const exportBackup = useBackupExport();
  const { isRunning, runTask } = useExclusiveTask();
  const isEmpty = records.patients.length === 0;
  return (
    <Card>
      <CardTitle
        icon="archive-outline"
        title={t.backup.exportTitle}
        detail={
          isEmpty ? t.backup.exportEmpty : t.backup.exportContent(formatRecordCounts(records))
        }
      />
      <Notice>{t.backup.exportWarning}</Notice>
      <Button
        label={t.backup.export}
        icon={isAllowed('exportBackup') ? 'share-outline' : 'lock-closed'}
        isDisabled={isEmpty || !isReadable}
        isLoading={isRunning}
        onPress={() => runTask(exportBackup)}
      />
    </Card>
  );
}

function ImportCard() {
  const { t } = useI18n();
  const database = useDatabase();
  const { isReadable } = useRecords();
  const isLocked = !useProGate().isAllowed('importBackup');
  const { pickBackup, progressFraction } = useBackupPicker();
  const planImport = useImportPlanner();
  const { saveOperation } = useSave();
  const { runTask } = useExclusiveTask();
  const [isSaving, setIsSaving] = useState(false);

  async function importBackup() {
    const backup = await pickBackup();
    const plan = backup && (await planImport(backup, t.backup.import, ['merge', 'replace']));
    if (!backup || !plan) return;
    setIsSaving(true);
    await saveOperation(importRecords(backup, plan), t.backup.imported);
    setIsSaving(false);
    // An import can delete records, which must leave the recovery copy at once.
    await database.flushRecoveryCopy();
  }

  const isChecking = progressFraction !== undefined;
  return (
    <Card>
      <CardTitle
        icon="download-outline"
        title={t.backup.importTitle}
        detail={t.backup.importHint}
      />
      {isChecking || isSaving ? (
        <Progress
          label={isSaving ? t.backup.saving : t.backup.checking}
          fraction={progressFraction}
        />
      ) : (
        <Button
          variant="secondary"
          label={t.backup.import}
          icon={isLocked ? 'lock-closed' : 'folder-open-outline'}
          isDisabled={!isReadable}
          onPress={() => (isLocked ? openPaywall('importBackup') : runTask(importBackup))}
        />
      )}
    </Card>
  );
}

export function BackupScreen() {
  const { t, formatTimestamp } = useI18n();
  const { lastExportAt } = useSettings().settings;
  const overline = lastExportAt
    ? t.backup.lastExport(formatTimestamp(lastExportAt))
    : t.backup.neverExported;
  return (
    <Screen>
      <BackBar />
      <ScreenHeader title={t.backup.title} overline={overline} />
      <StorageNotices />
      <ExportCard />
      <ImportCard />
    </Screen>
  );
}
