import { router } from 'expo-router';
import { PatientForm } from '@/components/patients/PatientForm';
import { useCalculator } from '@/context/CalculatorContext';
import { getPatientPath, useRouteParam } from '@/hooks/navigation';

export default function NewPatientRoute() {
  const { calculation, clearCalculator } = useCalculator();
  if (useRouteParam('source') !== 'calculator') return <PatientForm />;

  function showSavedPatient(patientId: string) {
    router.replace(getPatientPath('detail', patientId));
    clearCalculator();
  }

  return <PatientForm initialDating={calculation.confirmedDating} onSaved={showSavedPatient} />;
}
