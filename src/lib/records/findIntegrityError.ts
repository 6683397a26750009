import type { ClinicalRecords, CollectionName } from './types';

export type IntegrityError = {
  cause: 'duplicateId' | 'unknownPatient' | 'twoActivePregnancies';
  collection: CollectionName;
  index: number;
};

/** Checks the rules that span records, and returns the first record that breaks one. */
export function findIntegrityError(records: ClinicalRecords): IntegrityError | undefined {
  const patientIds = new Set<string>();
  for (const { id } of records.patients) {
    if (patientIds.has(id)) {
      return { cause: 'duplicateId', collection: 'patients', index: patientIds.size };
    }
    patientIds.add(id);
  }

  const pregnancyIds = new Set<string>();
  const pregnantPatientIds = new Set<string>();
  const createPregnancyError = (cause: IntegrityError['cause']): IntegrityError => ({
    cause,
    collection: 'pregnancies',
    index: pregnancyIds.size,
  });
  for (const { id, patientId, status } of records.pregnancies) {
    if (pregnancyIds.has(id)) return createPregnancyError('duplicateId');
    if (!patientIds.has(patientId)) return createPregnancyError('unknownPatient');
    if (status === 'active') {
      if (pregnantPatientIds.has(patientId)) return createPregnancyError('twoActivePregnancies');
      pregnantPatientIds.add(patientId);
    }
    pregnancyIds.add(id);
  }
  return undefined;
}
