import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useOpenSheet } from '@/context/OverlayContext';
import { getPregnancyPath } from '@/hooks/navigation';
import { openPaywall, useProGate } from '@/hooks/useProGate';
import { joinDetails } from '@/i18n/formatter';
import { calculateGaDays } from '@/lib/dating/gestationalAge';
import { reopenPregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { getDating } from '@/lib/records/storedDating';
import type { Pregnancy } from '@/lib/records/types';
import { useDeletion } from '../forms/useDeletion';
import { useSave } from '../forms/useSave';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ActionRow } from '../ui/ListRow';
import { CancelButton, SheetContent } from '../ui/SheetContent';
import { useDialogs } from '../ui/useDialogs';
import { NotesCard } from './NotesCard';

type MenuAction = 'edit' | 'reopen' | 'delete';

type ClosedPregnancyRowProps = { pregnancy: Pregnancy; canReopen: boolean };

/** Every outcome has the same neutral icon. */
export function ClosedPregnancyRow({ pregnancy, canReopen }: ClosedPregnancyRowProps) {
  const { id, outcomeType, outcomeDate } = pregnancy;
  const { t, formatDate, formatGa, formatDating } = useI18n();
  const openSheet = useOpenSheet();
  const { requestConfirmation } = useDialogs();
  const { saveOperation } = useSave();
  const { requestPregnancyDeletion } = useDeletion();
  const isReopenLocked = !useProGate().isAllowed('reopenPregnancy');

  const dating = getDating(pregnancy);
  const dueDate = t.ga.edd(formatDate(pregnancy.eddDate));
  const title = outcomeType ? t.outcome.types[outcomeType] : t.outcome.notRecorded;
  const outcomeDetails =
    outcomeDate &&
    joinDetails(
      formatDate(outcomeDate),
      t.pregnancy.atGa(formatGa(calculateGaDays(dating, outcomeDate))),
    );

  async function requestReopen() {
    if (isReopenLocked) return openPaywall('reopenPregnancy');
    const isConfirmed = await requestConfirmation({
      title: t.pregnancy.reopenTitle,
      message: t.pregnancy.reopenMessage,
      confirmLabel: t.pregnancy.reopen,
    });
    return isConfirmed && saveOperation(reopenPregnancy(id), t.pregnancy.reopened);
  }

  async function openMenu() {
    const action = await openSheet<MenuAction>((close) => (
      <SheetContent
        title={title}
        message={joinDetails(outcomeDetails, dueDate, formatDating(dating))}
      >
        <NotesCard label={t.common.notes} notes={pregnancy.notes} />
        <ListCard>
          <ActionRow icon="create-outline" title={t.pregnancy.edit} onPress={() => close('edit')} />
          <ActionRow
            icon="arrow-undo-outline"
            title={t.pregnancy.reopen}
            subtitle={canReopen ? undefined : t.pregnancy.newUnavailable}
            isDisabled={!canReopen}
            isLocked={isReopenLocked}
            onPress={() => close('reopen')}
          />
          <ActionRow
            icon="trash-outline"
            color="error"
            title={t.pregnancy.delete}
            onPress={() => close('delete')}
          />
        </ListCard>
        <CancelButton close={close} label={t.common.close} />
      </SheetContent>
    ));
    if (action === 'edit') router.navigate(getPregnancyPath('edit', id));
    if (action === 'reopen') await requestReopen();
    if (action === 'delete') await requestPregnancyDeletion(pregnancy);
  }

  return (
    <ActionRow
      icon="document-text-outline"
      title={title}
      subtitle={outcomeDetails ?? dueDate}
      trailing={<Icon name="ellipsis-horizontal" color="text" />}
      onPress={openMenu}
    />
  );
}
