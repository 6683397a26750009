import { type ComponentType, useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { type CloseSheet, useOpenSheet } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { CalendarDate } from '@/lib/date/calendarDate';
import type { DateSelection, InlineCalendarProps } from '@/services/datePicker';
import { Button } from './Button';
import { CancelButton, SheetContent } from './SheetContent';

type CalendarSheetProps = {
  title: string;
  selection: DateSelection;
  InlineCalendar: ComponentType<InlineCalendarProps>;
  close: CloseSheet<CalendarDate>;
};

/** The iOS calendar reports only changes, so Done is the only way to pick the initial date. */
function CalendarSheet({ title, selection, InlineCalendar, close }: CalendarSheetProps) {
  const { t, language } = useI18n();
  const { colors, colorScheme } = useTheme();
  const [date, setDate] = useState(selection.value);
  return (
    <SheetContent title={title}>
      <InlineCalendar
        {...selection}
        value={date}
        onChange={setDate}
        language={language}
        colorScheme={colorScheme}
        accentColor={colors.primary}
      />
      <Button label={t.common.done} onPress={() => close(date)} />
      <CancelButton close={close} />
    </SheetContent>
  );
}

/** Returns a function that opens the native calendar. It resolves with `undefined` on cancel. */
export function usePickDate() {
  const { datePicker } = useServices();
  const openSheet = useOpenSheet();

  return function pickDate(title: string, selection: DateSelection) {
    Keyboard.dismiss();
    if (datePicker.kind === 'dialog') return datePicker.pickDate(selection);
    return openSheet<CalendarDate>((close) => (
      <CalendarSheet
        title={title}
        selection={selection}
        InlineCalendar={datePicker.InlineCalendar}
        close={close}
      />
    ));
  };
}
