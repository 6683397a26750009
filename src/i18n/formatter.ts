import type { RecordCounts } from '@/lib/backup/importSummary';
import { type CalendarDate, getDateParts, getWeekdayIndex } from '@/lib/date/calendarDate';
import { type DateFormat, formatNumericDate } from '@/lib/date/dateFormat';
import { getLocalDate, type Timestamp } from '@/lib/date/timestamp';
import { type Dating, splitGaDays } from '@/lib/dating/gestationalAge';
import type { ClinicalRecords } from '@/lib/records/types';
import type { Dictionary } from './en';

const ABBREVIATION_LENGTH = 3;
const ABBREVIATED_GA_PATTERN = /\b(\d+)[ws] (\d)d\b/g;
/** Stands in for a GA that is unknown or negative. */
export const NO_VALUE = '—';

export function createFormatter(t: Dictionary, dateFormat: DateFormat) {
  function formatDate(date: CalendarDate): string {
    return formatNumericDate(date, dateFormat);
  }

  function formatTimestamp(timestamp: Timestamp): string {
    return formatDate(getLocalDate(timestamp));
  }

  function formatWeekday(date: CalendarDate): string {
    return t.calendar.weekdays[getWeekdayIndex(date)] ?? '';
  }

  function formatMonth(date: CalendarDate): string {
    return t.calendar.months[getDateParts(date).month - 1] ?? '';
  }

  /** `Tue 1 Oct 2024`. The month's name exposes a mix-up of day and month. */
  function formatNamedDate(date: CalendarDate): string {
    const { day, year } = getDateParts(date);
    const weekday = formatWeekday(date).slice(0, ABBREVIATION_LENGTH);
    return `${weekday} ${day} ${formatMonth(date).slice(0, ABBREVIATION_LENGTH)} ${year}`;
  }

  /** `Sunday 2 March` */
  function formatDayHeading(date: CalendarDate): string {
    const dayOfMonth = t.calendar.dayOfMonth(getDateParts(date).day, formatMonth(date));
    return `${formatWeekday(date)} ${dayOfMonth}`;
  }

  function formatGa(gaDays: number): string {
    const { weeks, days } = splitGaDays(gaDays);
    return gaDays < 0 ? NO_VALUE : t.ga.abbreviated(weeks, days);
  }

  /** Rewrites each abbreviated GA in `text` in whole words, for screen readers. */
  function formatForSpeech(text: string): string {
    return text.replace(ABBREVIATED_GA_PATTERN, (_match, weeks: string, days: string) =>
      t.ga.spoken(Number(weeks), Number(days)),
    );
  }

  /** Both ends are inclusive. With no `endGaDays` the range is open. */
  function formatGaRange(startGaDays: number, endGaDays: number | undefined): string {
    if (endGaDays === undefined) return `≥ ${formatGa(startGaDays)}`;
    if (endGaDays === startGaDays) return formatGa(startGaDays);
    return `${formatGa(startGaDays)} – ${formatGa(endGaDays)}`;
  }

  function formatDating(dating: Dating): string {
    switch (dating.method) {
      case 'lmp':
        return t.dating.byLmp(formatDate(dating.lmpDate));
      case 'embryoTransfer':
        return t.dating.byTransfer(formatDate(dating.transferDate), dating.embryoAgeDays);
      case 'knownDueDate':
        return t.dating.byDueDate;
      case 'ultrasound': {
        const { scanDate, gaDaysAtScan, crl } = dating;
        if (!crl) return t.dating.byScan(formatDate(scanDate), formatGa(gaDaysAtScan));
        const formula = t.dating.formulas[crl.formula];
        return t.dating.byCrl(formatDate(scanDate), String(crl.crlMm), formula);
      }
    }
  }

  /** `3 patients and 4 pregnancies`, leaving out a count of zero. */
  function formatCounts({ patients, pregnancies }: RecordCounts): string {
    const parts = [
      patients > 0 && t.common.patients(patients),
      pregnancies > 0 && t.common.pregnancies(pregnancies),
    ];
    return parts.filter(Boolean).join(` ${t.common.and} `) || t.common.noRecords;
  }

  function formatRecordCounts({ patients, pregnancies }: ClinicalRecords): string {
    return formatCounts({ patients: patients.length, pregnancies: pregnancies.length });
  }

  return {
    formatDate,
    formatTimestamp,
    formatWeekday,
    formatNamedDate,
    formatDayHeading,
    formatGa,
    formatForSpeech,
    formatGaRange,
    formatDating,
    formatCounts,
    formatRecordCounts,
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
