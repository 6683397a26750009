import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { joinDetails } from '@/i18n/formatter';
import { type CalendarDate, countDaysBetween } from '@/lib/date/calendarDate';
import { TERM_STAGE_START_DAYS } from '@/lib/dating/bands';
import { createGaEntry } from '@/lib/dating/gaEntry';
import { evaluateGaLookup, type GaLookup } from '@/lib/dating/gaLookup';
import { calculateDatingStart, type Dating } from '@/lib/dating/gestationalAge';
import { GaFields } from '../dating/GaFields';
import { Card } from '../ui/Card';
import { DateField } from '../ui/DateField';
import { AdaptiveRow } from '../ui/Layout';
import { Caption } from '../ui/Text';

/** Inside a card, a date field needs a wider screen than usual to share its row. */
const MIN_SINGLE_ROW_WIDTH = 385;
const INITIAL_LOOKUP: GaLookup = { ga: createGaEntry(TERM_STAGE_START_DAYS.fullTerm) };

/** Answers both "when is 39w 0d?" and "what is the GA on this date?". */
export function GaLookupCard({ dating }: { dating: Dating }) {
  const { t, formatNamedDate } = useI18n();
  const today = useToday();
  const [lookup, setLookup] = useState(INITIAL_LOOKUP);
  const { gaEntry, gaErrors, dateEntry, dateError, date } = evaluateGaLookup(dating, lookup);

  function describeDistance(targetDate: CalendarDate): string {
    const dayCount = countDaysBetween(today, targetDate);
    if (dayCount === 0) return t.common.today;
    return dayCount > 0 ? t.calendar.inDays(dayCount) : t.calendar.daysAgo(-dayCount);
  }

  return (
    <Card>
      <AdaptiveRow minScreenWidth={MIN_SINGLE_ROW_WIDTH}>
        <GaFields entry={gaEntry} errors={gaErrors} onChange={(ga) => setLookup({ ga })} />
        <DateField
          label={t.keyDates.fallsOn}
          entry={dateEntry}
          error={dateError}
          hint={date && joinDetails(formatNamedDate(date), describeDistance(date))}
          allowsFuture
          minInferredDate={calculateDatingStart(dating)}
          onChange={(entry) => setLookup({ date: entry })}
        />
      </AdaptiveRow>
      <Caption>{t.keyDates.lookupHint}</Caption>
    </Card>
  );
}
