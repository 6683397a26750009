import { KeyDatesScreen } from '@/components/keyDates/KeyDatesScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useCalculator } from '@/context/CalculatorContext';

export default function CalculatorKeyDatesRoute() {
  const { dating, referenceDate } = useCalculator().calculation;
  if (!dating || !referenceDate) return <NotFoundScreen />;
  return <KeyDatesScreen dating={dating} referenceDate={referenceDate} />;
}
