import type { PropsWithChildren } from 'react';
import { useI18n } from '@/context/I18nContext';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { CloseButton, ScreenHeader } from '../ui/ScreenHeader';

type FormScreenProps = PropsWithChildren<{
  title: string;
  overline?: string;
  saveLabel?: string;
  keyboardSummary?: string;
  isSaving: boolean;
  onSave: () => void;
}>;

export function FormScreen(props: FormScreenProps) {
  const { title, overline, saveLabel, keyboardSummary, isSaving, onSave, children } = props;
  const { t } = useI18n();
  return (
    <Screen
      keyboardSummary={keyboardSummary}
      footer={<Button label={saveLabel ?? t.common.save} isLoading={isSaving} onPress={onSave} />}
    >
      <ScreenHeader title={title} overline={overline} actions={<CloseButton />} />
      {children}
    </Screen>
  );
}
