import { useState } from 'react';
import { PatientPickerScreen } from '@/components/calculator/PatientPickerScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useCalculator } from '@/context/CalculatorContext';

export default function SelectPatientRoute() {
  // Kept from the first render, because saving clears the calculator.
  const [dating] = useState(useCalculator().calculation.confirmedDating);
  return dating ? <PatientPickerScreen dating={dating} /> : <NotFoundScreen />;
}
