import { Keyboard } from 'react-native';
import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { type DateEntry, EMPTY_DATE_ENTRY, isDateEntryEmpty } from '@/lib/date/dateEntry';
import { readTypedDating } from '@/lib/dating/evaluateDatingDraft';
import { getMinInferredReferenceDate } from '@/lib/dating/validateDating';
import { LinkButton } from '../ui/Button';
import { DateField } from '../ui/DateField';

export function ReferenceDateField() {
  const { t } = useI18n();
  const today = useToday();
  const { draft, referenceEntry, setReferenceEntry, calculation } = useCalculator();
  const isToday = isDateEntryEmpty(referenceEntry) || referenceEntry.value === today;

  // Once entered, today's date is the default again, so that it moves on at midnight.
  function handleChange(entry: DateEntry) {
    setReferenceEntry(entry.value === today && !entry.typed ? EMPTY_DATE_ENTRY : entry);
  }

  function resetToToday() {
    Keyboard.dismiss();
    setReferenceEntry(EMPTY_DATE_ENTRY);
  }

  return (
    <>
      <DateField
        label={t.calculator.referenceDate}
        entry={referenceEntry}
        fallbackDate={today}
        error={calculation.referenceError}
        tone={isToday ? undefined : 'warning'}
        allowsFuture
        minInferredDate={getMinInferredReferenceDate(readTypedDating(draft), today)}
        onChange={handleChange}
      />
      {!isToday && (
        <LinkButton
          icon="arrow-undo-outline"
          color="warning"
          label={t.calculator.backToToday}
          onPress={resetToToday}
        />
      )}
    </>
  );
}
