import type { ClinicalRecords, Patient, Pregnancy, StoredRecord } from './types';

export function findPatient(records: ClinicalRecords, patientId?: string): Patient | undefined {
  return records.patients.find(({ id }) => id === patientId);
}

export function findPregnancy(
  records: ClinicalRecords,
  pregnancyId?: string,
): Pregnancy | undefined {
  return records.pregnancies.find(({ id }) => id === pregnancyId);
}

export function listPregnancies(records: ClinicalRecords, patientId: string): Pregnancy[] {
  return records.pregnancies.filter((pregnancy) => pregnancy.patientId === patientId);
}

export function findActivePregnancy(
  records: ClinicalRecords,
  patientId: string,
): Pregnancy | undefined {
  return listPregnancies(records, patientId).find(({ status }) => status === 'active');
}

/** Most recent first. */
export function listClosedPregnancies(records: ClinicalRecords, patientId: string): Pregnancy[] {
  const getEndMs = (pregnancy: Pregnancy) => Date.parse(pregnancy.outcomeDate ?? pregnancy.eddDate);
  return listPregnancies(records, patientId)
    .filter(({ status }) => status === 'closed')
    .sort((first, second) => getEndMs(second) - getEndMs(first));
}

export function indexById<Item extends StoredRecord>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

export function indexActiveByPatientId(pregnancies: Pregnancy[]): Map<string, Pregnancy> {
  const pregnanciesByPatientId = new Map<string, Pregnancy>();
  for (const pregnancy of pregnancies) {
    if (pregnancy.status === 'active') pregnanciesByPatientId.set(pregnancy.patientId, pregnancy);
  }
  return pregnanciesByPatientId;
}
