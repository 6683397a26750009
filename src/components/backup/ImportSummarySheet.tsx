import { useMemo, useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import type { CloseSheet } from '@/context/OverlayContext';
import { joinDetails } from '@/i18n/formatter';
import type { Backup } from '@/lib/backup/backupFormat';
import type { ImportPlan } from '@/lib/backup/importOperations';
import { listClinicalChanges, summarizeMerge } from '@/lib/backup/importSummary';
import type { MergeResult } from '@/lib/backup/mergeRecords';
import type { ClinicalRecords } from '@/lib/records/types';
import { Button } from '../ui/Button';
import { type Choice, ChoiceCards } from '../ui/ChoiceCards';
import { AdaptiveRow, Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { CancelButton, SheetContent } from '../ui/SheetContent';
import { ValueTile } from '../ui/Tile';
import { ClinicalChangeList } from './ClinicalChangeList';

export type ImportMode = ImportPlan['mode'];

type ImportSummarySheetProps = {
  title: string;
  backup: Backup;
  local: ClinicalRecords;
  merge: MergeResult;
  modes: ImportMode[];
  close: CloseSheet<ImportMode>;
};

export function ImportSummarySheet(props: ImportSummarySheetProps) {
  const { title, backup, local, merge, modes, close } = props;
  const { t, formatTimestamp, formatCounts } = useI18n();
  const [mode, setMode] = useState<ImportMode>('merge');
  const { added, updated } = useMemo(() => summarizeMerge(local, merge.records), [local, merge]);
  const nextRecords = mode === 'merge' ? merge.records : backup;
  const changes = useMemo(() => listClinicalChanges(local, nextRecords), [local, nextRecords]);

  const descriptions: Record<ImportMode, string> = {
    merge: t.backup.mergeSummary(formatCounts(added), formatCounts(updated)),
    replace: t.backup.replaceSummary(local.patients.length),
  };
  const choices = modes.map((value): Choice<ImportMode> => ({
    value,
    title: t.backup[value],
    description: descriptions[value],
  }));
  const origin = joinDetails(
    backup.source === 'desktop' && t.backup.fromDesktop,
    backup.source === 'mobile' && t.backup.fromMobile,
    backup.exportedAt && t.backup.exportedOn(formatTimestamp(backup.exportedAt)),
  );

  return (
    <SheetContent title={title} message={origin}>
      <AdaptiveRow>
        {(['patients', 'pregnancies'] as const).map((collection) => (
          <ValueTile
            key={collection}
            label={t.backup[collection]}
            value={String(backup[collection].length)}
            detail={t.backup.inFile}
          />
        ))}
      </AdaptiveRow>
      <ChoiceCards
        label={title}
        isLabelHidden
        choices={choices}
        selectedValue={mode}
        onChange={setMode}
      />
      {mode === 'merge' && merge.conflicts.length > 0 && (
        <Notice>{t.backup.conflictCount(merge.conflicts.length)}</Notice>
      )}
      <ClinicalChangeList changes={changes} />
      <Column gap="xs">
        <Button label={t.backup[mode]} onPress={() => close(mode)} />
        <CancelButton close={close} />
      </Column>
    </SheetContent>
  );
}
