import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import type { CloseSheet } from '@/context/OverlayContext';
import { joinDetails } from '@/i18n/formatter';
import type { MergeConflict } from '@/lib/backup/mergeRecords';
import { getDating } from '@/lib/records/storedDating';
import { Button } from '../ui/Button';
import { ChoiceCards } from '../ui/ChoiceCards';
import { Column } from '../ui/Layout';
import { CancelButton, SheetContent } from '../ui/SheetContent';

const CONFLICT_SIDES = ['local', 'imported'] as const;
export type ConflictSide = (typeof CONFLICT_SIDES)[number];

type ConflictSheetProps = {
  conflict: MergeConflict;
  patientName: string;
  /** Such as `2 of 3`, when the import has several conflicts. */
  position: string | false;
  close: CloseSheet<ConflictSide>;
};

export function ConflictSheet({ conflict, patientName, position, close }: ConflictSheetProps) {
  const { t, formatDate, formatDating } = useI18n();
  const [keptSide, setKeptSide] = useState<ConflictSide>();
  return (
    <SheetContent
      title={joinDetails(t.backup.conflictTitle, position)}
      message={t.backup.conflictMessage(patientName)}
    >
      <ChoiceCards
        label={t.redating.choice}
        choices={CONFLICT_SIDES.map((side) => ({
          value: side,
          title: t.ga.edd(formatDate(conflict[side].eddDate)),
          description: joinDetails(
            t.backup.conflictSides[side],
            formatDating(getDating(conflict[side])),
          ),
        }))}
        selectedValue={keptSide}
        onChange={setKeptSide}
      />
      <Column gap="xs">
        <Button label={t.common.continue} isDisabled={!keptSide} onPress={() => close(keptSide)} />
        <CancelButton close={close} />
      </Column>
    </SheetContent>
  );
}
