import { KeyDatesScreen } from '@/components/keyDates/KeyDatesScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useToday } from '@/context/TodayContext';
import { useRoutePregnancy } from '@/hooks/useRouteRecords';
import { getDating } from '@/lib/records/storedDating';

export default function PregnancyKeyDatesRoute() {
  const subject = useRoutePregnancy();
  const today = useToday();
  if (!subject) return <NotFoundScreen />;
  const { patient, pregnancy } = subject;
  return <KeyDatesScreen dating={getDating(pregnancy)} referenceDate={today} patient={patient} />;
}
