import { router } from 'expo-router';
import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { Dating } from '@/lib/dating/gestationalAge';
import { hasInputErrors } from '@/lib/inputError';
import { CopyResultButton } from '../dating/CopyResultButton';
import { DatingResult } from '../dating/DatingResult';
import { RedatingCard } from '../dating/RedatingCard';
import { KeyDatesRow } from '../keyDates/KeyDatesRow';
import { Card, ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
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

export function CalculatorResult() {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { draft, updateDraft, calculation } = useCalculator();
  const { comparison, errors, referenceDate = today } = calculation;
  const hasResult = calculation.dating !== undefined;
  // Mounting the result takes longer than a frame, so it stays mounted and hidden at 0w 0d.
  const dating: Dating = calculation.dating ?? { method: 'lmp', lmpDate: referenceDate };
  const isToday = referenceDate === today;
  const label = isToday ? t.common.today : t.calculator.gaOnDate(formatDate(referenceDate));

  return (
    <>
      {comparison && (
        <RedatingCard
          comparison={comparison}
          draft={draft}
          errors={errors}
          onChange={updateDraft}
        />
      )}
      <Column isHidden={hasResult}>
        <NoResult />
      </Column>
      <Column gap="cardGap" isHidden={!hasResult}>
        <Card borderColor={isToday ? undefined : 'warning'}>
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
            showsNearest={isToday}
            onPress={() => router.navigate('/key-dates')}
          />
        </ListCard>
      </Column>
    </>
  );
}
