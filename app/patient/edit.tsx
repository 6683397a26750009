import { PatientForm } from '@/components/patients/PatientForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePatient } from '@/hooks/useRouteRecords';

export default function EditPatientRoute() {
  const patient = useRoutePatient();
  return patient ? <PatientForm key={patient.id} patient={patient} /> : <NotFoundScreen />;
}
