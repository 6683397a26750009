import { useI18n } from '@/context/I18nContext';
import type { CloseSheet } from '@/context/OverlayContext';
import type { RecordCounts } from '@/lib/backup/importSummary';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { CancelButton, SheetContent } from '../ui/SheetContent';
import { Caption } from '../ui/Text';

export type ReplaceAnswer = 'replace' | 'exportFirst';

type ReplaceSheetProps = {
  lost: RecordCounts;
  hasLocalRecords: boolean;
  close: CloseSheet<ReplaceAnswer>;
};

export function ReplaceSheet({ lost, hasLocalRecords, close }: ReplaceSheetProps) {
  const { t, formatCounts } = useI18n();
  return (
    <SheetContent title={t.backup.replaceTitle} message={t.backup.replaceMessage}>
      {lost.patients + lost.pregnancies > 0 && (
        <Notice tone="error">{t.backup.replaceLoss(formatCounts(lost))}</Notice>
      )}
      {hasLocalRecords && (
        <Column gap="sm">
          <Button
            variant="secondary"
            icon="share-outline"
            label={t.backup.exportFirst}
            onPress={() => close('exportFirst')}
          />
          <Caption align="center">{t.backup.exportWarning}</Caption>
        </Column>
      )}
      <Column gap="xs">
        <Button variant="danger" label={t.backup.replace} onPress={() => close('replace')} />
        <CancelButton close={close} />
      </Column>
    </SheetContent>
  );
}
