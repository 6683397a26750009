import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { type CalendarDate, toLocalDate, toLocalNoon } from '@/lib/date/calendarDate';

/** Both bounds are required: given only a maximum, Android clamps the date to 1970. */
export type DateSelection = { value: CalendarDate; minDate: CalendarDate; maxDate: CalendarDate };

export type InlineCalendarProps = DateSelection & {
  onChange: (date: CalendarDate) => void;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
};

/** Android shows its own dialog. iOS provides a view, which the app shows in a sheet. */
export type DatePickerService =
  | { kind: 'dialog'; pickDate(selection: DateSelection): Promise<CalendarDate | undefined> }
  | { kind: 'inline'; InlineCalendar: ComponentType<InlineCalendarProps> };

function toPickerOptions({ value, minDate, maxDate }: DateSelection) {
  return {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minDate),
    maximumDate: toLocalNoon(maxDate),
  } as const;
}

function pickAndroidDate(selection: DateSelection): Promise<CalendarDate | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...toPickerOptions(selection),
      onValueChange: (_event, instant) => resolve(toLocalDate(instant)),
      onDismiss: () => resolve(undefined),
    });
  });
}

function IosCalendar(props: InlineCalendarProps) {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="inline"
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => props.onChange(toLocalDate(instant))}
    />
  );
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickDate: pickAndroidDate }
    : { kind: 'inline', InlineCalendar: IosCalendar };
