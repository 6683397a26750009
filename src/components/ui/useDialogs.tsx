import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useOpenSheet } from '@/context/OverlayContext';
import { Button } from './Button';
import { Column } from './Layout';
import { CancelButton, SheetContent } from './SheetContent';

type Message = { title: string; message?: string; details?: ReactNode };

export type Confirmation = Message & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function useDialogs() {
  const openSheet = useOpenSheet();
  const { t } = useI18n();

  async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, details, confirmLabel, cancelLabel, isDestructive } = confirmation;
    const isConfirmed = await openSheet<true>((close) => (
      <SheetContent title={title} message={message}>
        {details}
        <Column gap="xs">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
          <CancelButton close={close} label={cancelLabel} />
        </Column>
      </SheetContent>
    ));
    return isConfirmed === true;
  }

  async function showMessage({ title, message, details }: Message): Promise<void> {
    await openSheet((close) => (
      <SheetContent title={title} message={message}>
        {details}
        <Button variant="secondary" label={t.common.close} onPress={() => close()} />
      </SheetContent>
    ));
  }

  return { requestConfirmation, showMessage };
}
