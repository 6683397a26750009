import { useI18n } from '@/context/I18nContext';
import { useOpenSheet } from '@/context/OverlayContext';
import { useRecords } from '@/context/RecordsContext';
import type { Backup } from '@/lib/backup/backupFormat';
import type { ImportPlan } from '@/lib/backup/importOperations';
import { countLostRecords } from '@/lib/backup/importSummary';
import { type MergeConflict, mergeRecords } from '@/lib/backup/mergeRecords';
import { findPatient } from '@/lib/records/queries';
import { NotesCard } from '../pregnancy/NotesCard';
import { useDialogs } from '../ui/useDialogs';
import { ConflictSheet, type ConflictSide } from './ConflictSheet';
import { type ImportMode, ImportSummarySheet } from './ImportSummarySheet';
import { type ReplaceAnswer, ReplaceSheet } from './ReplaceSheet';
import { useBackupExport } from './useBackupExport';

/** Returns a function that asks every question of an import. Any Cancel gives `undefined`. */
export function useImportPlanner() {
  const { t, formatDate } = useI18n();
  const { records: local } = useRecords();
  const openSheet = useOpenSheet();
  const { requestConfirmation } = useDialogs();
  const exportBackup = useBackupExport();

  async function planReplace(backup: Backup): Promise<ImportPlan | undefined> {
    const answer = await openSheet<ReplaceAnswer>((close) => (
      <ReplaceSheet
        lost={countLostRecords(local, backup)}
        hasLocalRecords={local.patients.length > 0}
        close={close}
      />
    ));
    if (answer !== 'exportFirst') return answer && { mode: 'replace' };
    await exportBackup();
    return planReplace(backup);
  }

  async function chooseKeptSide(conflict: MergeConflict, position: string | false) {
    const patientName = findPatient(local, conflict.patientId)?.fullName ?? '';
    const keptSide = await openSheet<ConflictSide>((close) => (
      <ConflictSheet
        conflict={conflict}
        patientName={patientName}
        position={position}
        close={close}
      />
    ));
    if (!keptSide) return undefined;

    const droppedSide = keptSide === 'local' ? 'imported' : 'local';
    const { eddDate, notes } = conflict[droppedSide];
    const isConfirmed = await requestConfirmation({
      title: t.backup.dropTitle,
      message: t.backup.dropMessages[droppedSide](formatDate(eddDate)),
      details: <NotesCard label={t.pregnancy.notes} notes={notes ?? t.backup.noNotes} />,
      confirmLabel: t.backup.drop,
      isDestructive: true,
    });
    return isConfirmed ? keptSide : undefined;
  }

  async function planMerge(conflicts: MergeConflict[]): Promise<ImportPlan | undefined> {
    const keepImportedPatientIds = new Set<string>();
    for (const [index, conflict] of conflicts.entries()) {
      const position =
        conflicts.length > 1 && t.backup.conflictPosition(index + 1, conflicts.length);
      const keptSide = await chooseKeptSide(conflict, position);
      if (!keptSide) return undefined;
      if (keptSide === 'imported') keepImportedPatientIds.add(conflict.patientId);
    }
    return { mode: 'merge', keepImportedPatientIds };
  }

  return async function planImport(backup: Backup, title: string, modes: ImportMode[]) {
    const merge = mergeRecords(local, backup);
    const mode = await openSheet<ImportMode>((close) => (
      <ImportSummarySheet {...{ title, backup, local, merge, modes, close }} />
    ));
    if (!mode) return undefined;
    return mode === 'merge' ? planMerge(merge.conflicts) : planReplace(backup);
  };
}
