import { PastPregnancyForm } from '@/components/pregnancy/PastPregnancyForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePatient } from '@/hooks/useRouteRecords';

export default function PastPregnancyRoute() {
  const patient = useRoutePatient();
  return patient ? <PastPregnancyForm key={patient.id} patient={patient} /> : <NotFoundScreen />;
}
