import { createContext, type PropsWithChildren } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { type CalendarDate, toLocalDate } from '@/lib/date/calendarDate';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<CalendarDate | undefined>(undefined);

export function TodayProvider({ children }: PropsWithChildren) {
  const today = useClockValue(toLocalDate);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The phone's local date. It changes at midnight and on resume. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext);
}
