import { PatientDetailScreen } from '@/components/patients/PatientDetailScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePatient } from '@/hooks/useRouteRecords';

export default function PatientDetailRoute() {
  const patient = useRoutePatient();
  return patient ? <PatientDetailScreen patient={patient} /> : <NotFoundScreen />;
}
