import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { DatingFields } from '../dating/DatingFields';
import { useDatingSummary } from '../dating/DatingPreview';
import { StorageNotices } from '../storage/StorageNotices';
import { IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CalculatorResult } from './CalculatorResult';
import { ReferenceDateField } from './ReferenceDateField';
import { SaveToPatientButton } from './SaveToPatientButton';

export function CalculatorScreen() {
  const { t, formatDayHeading } = useI18n();
  const today = useToday();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft, updateDraft, calculation, clearCalculator } = useCalculator();
  const summary = useDatingSummary(calculation.dating, calculation.referenceDate);
  return (
    <Screen
      hasTabBar
      keyboardSummary={summary}
      footer={isKeyboardVisible && calculation.dating && <SaveToPatientButton />}
    >
      <ScreenHeader
        title={t.calculator.title}
        overline={formatDayHeading(today)}
        actions={<IconButton icon="refresh" label={t.calculator.clear} onPress={clearCalculator} />}
      />
      <StorageNotices />
      <DatingFields
        draft={draft}
        errors={calculation.errors}
        onChange={updateDraft}
        companionField={<ReferenceDateField />}
      />
      <CalculatorResult />
    </Screen>
  );
}
