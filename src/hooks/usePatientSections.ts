import { useMemo } from 'react';
import { useRecords } from '@/context/RecordsContext';
import { useToday } from '@/context/TodayContext';
import { buildPatientList, type PatientSection } from '@/lib/patients/patientList';

export function usePatientSections(): PatientSection[] {
  const { records } = useRecords();
  const today = useToday();
  return useMemo(() => buildPatientList(records, today), [records, today]);
}
