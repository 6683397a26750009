import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { type CalendarDate, MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@/lib/date/calendarDate';
import {
  createDateEntry,
  type DateEntry,
  finishDateEntry,
  getDateEntryText,
  isDateEntryEmpty,
  parseDateEntry,
  readDateEntry,
} from '@/lib/date/dateEntry';
import type { InputError } from '@/lib/inputError';
import { IconButton } from './Button';
import { TextField } from './TextField';
import { usePickDate } from './usePickDate';

type DateFieldProps = {
  label: string;
  entry: DateEntry;
  onChange: (entry: DateEntry) => void;
  error: InputError | undefined;
  /** Absent when the year must be typed. */
  minInferredDate?: CalendarDate;
  allowsFuture?: boolean;
  /** Displayed while `entry` is empty and the user is not typing. */
  fallbackDate?: CalendarDate;
  /** Replaces the default echo of the date. */
  hint?: string;
  tone?: 'warning';
};

export function DateField(props: DateFieldProps) {
  const { label, entry, onChange, minInferredDate, allowsFuture, fallbackDate } = props;
  const { t, dateFormat, formatNamedDate } = useI18n();
  const today = useToday();
  const pickDate = usePickDate();
  const [isTyping, setIsTyping] = useState(false);

  const displayedEntry =
    isDateEntryEmpty(entry) && !isTyping ? createDateEntry(fallbackDate) : entry;
  const date = readDateEntry(displayedEntry).value;
  const echo = date === today ? t.common.today : date && formatNamedDate(date);

  function handleChangeText(text: string) {
    setIsTyping(true);
    onChange(parseDateEntry(text, { dateFormat, today, minInferredDate }));
  }

  function handleBlur() {
    setIsTyping(false);
    if (entry.typed) onChange(finishDateEntry(entry));
  }

  async function openCalendar() {
    const maxDate = allowsFuture ? MAX_CALENDAR_DATE : today;
    const value = date && date <= maxDate ? date : today;
    const pickedDate = await pickDate(label, { value, minDate: MIN_CALENDAR_DATE, maxDate });
    if (pickedDate) onChange(createDateEntry(pickedDate));
  }

  return (
    <TextField
      label={label}
      value={getDateEntryText(displayedEntry, dateFormat)}
      placeholder={t.calendar.formats[dateFormat]}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      hint={props.hint ?? echo ?? ''}
      error={props.error}
      tone={props.tone}
      trailing={
        <IconButton
          icon="calendar-outline"
          variant="text"
          label={t.calendar.open(label)}
          onPress={openCalendar}
        />
      }
    />
  );
}
