import { useRecords } from '@/context/RecordsContext';
import { findPatient, findPregnancy } from '@/lib/records/queries';
import type { Patient, Pregnancy } from '@/lib/records/types';
import { useRouteParam } from './navigation';

export type PregnancyWithPatient = { pregnancy: Pregnancy; patient: Patient };

/** The patient that the route's `patientId` names, if she exists. */
export function useRoutePatient(): Patient | undefined {
  return findPatient(useRecords().records, useRouteParam('patientId'));
}

/** The pregnancy that the route's `pregnancyId` names, if it exists. */
export function useRoutePregnancy(): PregnancyWithPatient | undefined {
  const { records } = useRecords();
  const pregnancy = findPregnancy(records, useRouteParam('pregnancyId'));
  const patient = findPatient(records, pregnancy?.patientId);
  return pregnancy && patient && { pregnancy, patient };
}
