import { useState } from 'react';
import { ScanComparisonForm } from '@/components/pregnancy/ScanComparisonForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePregnancy } from '@/hooks/useRouteRecords';
import { getDating } from '@/lib/records/storedDating';

export default function ScanComparisonRoute() {
  // Kept from the first render, because saving replaces the LMP while the form is closing.
  const [subject] = useState(useRoutePregnancy());
  const dating = subject && getDating(subject.pregnancy);
  if (!subject || dating?.method !== 'lmp') return <NotFoundScreen />;
  return <ScanComparisonForm {...subject} lmpDate={dating.lmpDate} />;
}
