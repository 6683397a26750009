import { router } from 'expo-router';
import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { hasInputErrors } from '@/lib/inputError';
import { CopyResultButton } from '../dating/CopyResultButton';
import { DatingFields } from '../dating/DatingFields';
import { useDatingSummary } from '../dating/DatingPreview';
import { DatingResult } from '../dating/DatingResult';
import { RedatingCard } from '../dating/RedatingCard';
import { KeyDatesRow } from '../keyDates/KeyDatesRow';
import { StorageNotices } from '../storage/StorageNotices';
import { IconButton } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ReferenceDateField } from './ReferenceDateField';
import { SaveToPatientButton } from './SaveToPatientButton';

function NoResult() {
  const { t } = useI18n();
  const { draft, calculation } = useCalculator();
  if (hasInputErrors(calculation.errors) || calculation.referenceError) {
    const { errorTitle, errorMessage } = t.calculator;
    return <EmptyState icon="create-outline" title={errorTitle} message={errorMessage} />;
  }
  const isScan = draft.method === 'ultrasound';
  return (
    <EmptyState
      icon={isScan ? 'pulse-outline' : 'calendar-outline'}
      title={t.calculator.emptyTitles[draft.method]}
      message={isScan ? t.calculator.emptyScanMessage : t.calculator.emptyMessage}
    />
  );
}

function CalculatorResult() {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { draft, setDraft, calculation } = useCalculator();
  const { dating, referenceDate, comparison, errors } = calculation;
  if (!dating || !referenceDate) return <NoResult />;

  const label =
    referenceDate === today ? t.common.today : t.calculator.gaOnDate(formatDate(referenceDate));
  return (
    <>
      {comparison && (
        <RedatingCard comparison={comparison} draft={draft} errors={errors} onChange={setDraft} />
      )}
      <Card borderColor={referenceDate === today ? undefined : 'warning'}>
        <DatingResult label={label} dating={dating} referenceDate={referenceDate} />
        <Row>
          <Column isFlexible>
            <SaveToPatientButton />
          </Column>
          <CopyResultButton dating={dating} referenceDate={referenceDate} isSquare />
        </Row>
      </Card>
      <ListCard>
        <KeyDatesRow
          dating={dating}
          showsNearest={referenceDate === today}
          onPress={() => router.navigate('/key-dates')}
        />
      </ListCard>
    </>
  );
}

export function CalculatorScreen() {
  const { t, formatDayHeading } = useI18n();
  const today = useToday();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft, setDraft, calculation, clearCalculator } = useCalculator();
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
        onChange={setDraft}
        companionField={<ReferenceDateField />}
      />
      <CalculatorResult />
    </Screen>
  );
}
