import { useI18n } from '@/context/I18nContext';
import type { Pregnancy } from '@/lib/records/types';
import { useDeletion } from '../forms/useDeletion';
import { Button } from '../ui/Button';

type DeletePregnancyButtonProps = { pregnancy: Pregnancy; onConfirmed: () => void };

export function DeletePregnancyButton({ pregnancy, onConfirmed }: DeletePregnancyButtonProps) {
  const { t } = useI18n();
  const { requestPregnancyDeletion } = useDeletion();
  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      label={t.pregnancy.delete}
      onPress={() => requestPregnancyDeletion(pregnancy, onConfirmed)}
    />
  );
}
