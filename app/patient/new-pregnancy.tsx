import { PregnancyForm } from '@/components/pregnancy/PregnancyForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePatient } from '@/hooks/useRouteRecords';

export default function NewPregnancyRoute() {
  const patient = useRoutePatient();
  return patient ? <PregnancyForm key={patient.id} patient={patient} /> : <NotFoundScreen />;
}
