import { router } from 'expo-router';
import { useMemo } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { getPatientPath } from '@/hooks/navigation';
import { buildDuplicateIndex, findDuplicate } from '@/lib/patients/duplicates';
import { Notice } from '../ui/Notice';

type DuplicateNoticeProps = { patientId: string; fullName: string; recordNumber: string };

/** Warns about another patient with this name or record number. It never blocks the save. */
export function DuplicateNotice({ patientId, ...input }: DuplicateNoticeProps) {
  const { t } = useI18n();
  const { patients } = useRecords().records;
  const index = useMemo(
    () => buildDuplicateIndex(patients.filter(({ id }) => id !== patientId)),
    [patients, patientId],
  );
  const duplicate = findDuplicate(index, input);
  if (!duplicate) return null;

  const openDuplicate = () => router.push(getPatientPath('detail', duplicate.patient.id));
  return (
    <Notice action={{ label: t.patient.openDuplicate, onPress: openDuplicate }}>
      {t.patient.duplicates[duplicate.field](duplicate.patient.fullName)}
    </Notice>
  );
}
