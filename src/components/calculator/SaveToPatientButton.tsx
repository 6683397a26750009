import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { useRecords } from '@/context/RecordsContext';
import { useToday } from '@/context/TodayContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { validateActiveDating } from '@/lib/dating/validateDating';
import { useSave } from '../forms/useSave';
import { Button } from '../ui/Button';

export const NEW_PATIENT_FROM_CALCULATOR_PATH = '/patient/new?source=calculator';

export function SaveToPatientButton() {
  const { t } = useI18n();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const { confirmedDating, comparison } = useCalculator().calculation;
  const hasPatients = useRecords().records.patients.length > 0;
  const { showInputError } = useSave();
  const showToast = useShowToast();

  async function startSave() {
    Keyboard.dismiss();
    if (!confirmedDating) {
      showToast(comparison ? t.redating.choiceRequired : t.form.checkFields, 'error');
      return;
    }
    // The reference date is never stored, so the dating has to hold today.
    const error = validateActiveDating(confirmedDating, today);
    if (error) {
      await showInputError(error);
      return;
    }
    router.navigate(hasPatients ? '/patient/select' : NEW_PATIENT_FROM_CALCULATOR_PATH);
  }

  return (
    <Button
      label={t.calculator.saveToPatient}
      icon={isNarrow ? undefined : 'person-add-outline'}
      onPress={startSave}
    />
  );
}
