import { OutcomeForm } from '@/components/pregnancy/OutcomeForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePregnancy } from '@/hooks/useRouteRecords';

export default function OutcomeRoute() {
  const subject = useRoutePregnancy();
  return subject ? <OutcomeForm key={subject.pregnancy.id} {...subject} /> : <NotFoundScreen />;
}
