import type { Patient } from '../records/types';
import { toSearchTerms } from './searchText';

export type Duplicate = { patient: Patient; field: 'recordNumber' | 'fullName' };

export type DuplicateIndex = Record<Duplicate['field'], Map<string, Patient>>;

function toComparisonKey(text: string): string {
  return toSearchTerms(text).join('');
}

export function buildDuplicateIndex(patients: Patient[]): DuplicateIndex {
  const index: DuplicateIndex = { recordNumber: new Map(), fullName: new Map() };
  for (const patient of patients) {
    index.fullName.set(toComparisonKey(patient.fullName), patient);
    if (patient.recordNumber) {
      index.recordNumber.set(toComparisonKey(patient.recordNumber), patient);
    }
  }
  return index;
}

/** Finds an equal record number, or else an equal name, ignoring case, accents and spacing. */
export function findDuplicate(
  index: DuplicateIndex,
  input: Record<Duplicate['field'], string>,
): Duplicate | undefined {
  for (const field of ['recordNumber', 'fullName'] as const) {
    const key = toComparisonKey(input[field]);
    const patient = key === '' ? undefined : index[field].get(key);
    if (patient) return { patient, field };
  }
  return undefined;
}
