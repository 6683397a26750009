import { useState } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { RecoveryScreen } from '@/components/storage/RecoveryScreen';
import { useRecords } from '@/context/RecordsContext';
import { closeScreen } from '@/hooks/navigation';

export default function RecoveryRoute() {
  const [wasReadable] = useState(useRecords().isReadable);
  return wasReadable ? <NotFoundScreen /> : <RecoveryScreen onClose={closeScreen} />;
}
