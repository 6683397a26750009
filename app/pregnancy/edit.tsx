import { ClosedPregnancyForm } from '@/components/pregnancy/ClosedPregnancyForm';
import { PregnancyForm } from '@/components/pregnancy/PregnancyForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePregnancy } from '@/hooks/useRouteRecords';

export default function EditPregnancyRoute() {
  const subject = useRoutePregnancy();
  if (!subject) return <NotFoundScreen />;
  const Form = subject.pregnancy.status === 'active' ? PregnancyForm : ClosedPregnancyForm;
  return <Form key={subject.pregnancy.id} {...subject} />;
}
