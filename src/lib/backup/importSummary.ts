import { isLaterThan } from '../date/timestamp';
import { indexById } from '../records/queries';
import type { ClinicalRecords, Pregnancy, StoredRecord } from '../records/types';

export type RecordCounts = { patients: number; pregnancies: number };

/** A pregnancy of an existing patient that is new, or whose EDD or status would change. */
export type ClinicalChange = { patientName: string; before?: Pregnancy; after: Pregnancy };

function countRecords(
  records: ClinicalRecords,
  otherRecords: ClinicalRecords,
  isCounted: (item: StoredRecord, counterpart: StoredRecord | undefined) => boolean,
): RecordCounts {
  function countItems(items: StoredRecord[], otherItems: StoredRecord[]): number {
    const otherById = indexById(otherItems);
    return items.filter((item) => isCounted(item, otherById.get(item.id))).length;
  }
  return {
    patients: countItems(records.patients, otherRecords.patients),
    pregnancies: countItems(records.pregnancies, otherRecords.pregnancies),
  };
}

export function summarizeMerge(local: ClinicalRecords, merged: ClinicalRecords) {
  return {
    added: countRecords(merged, local, (_item, localItem) => !localItem),
    updated: countRecords(merged, local, (item, localItem) => !!localItem && item !== localItem),
  };
}

/** The local records that Replace would lose: missing from the file, or newer than in it. */
export function countLostRecords(local: ClinicalRecords, imported: ClinicalRecords): RecordCounts {
  return countRecords(
    local,
    imported,
    (item, importedItem) => !importedItem || isLaterThan(item.updatedAt, importedItem.updatedAt),
  );
}

export function listClinicalChanges(
  local: ClinicalRecords,
  next: ClinicalRecords,
): ClinicalChange[] {
  const localPatients = indexById(local.patients);
  const localPregnancies = indexById(local.pregnancies);
  return next.pregnancies.flatMap((after) => {
    const patient = localPatients.get(after.patientId);
    const before = localPregnancies.get(after.id);
    const isChanged = before
      ? before.eddDate !== after.eddDate || before.status !== after.status
      : after.status === 'active';
    return patient && isChanged ? [{ patientName: patient.fullName, before, after }] : [];
  });
}
