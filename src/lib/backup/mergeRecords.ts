import { isLaterThan } from '../date/timestamp';
import { indexActiveByPatientId, indexById } from '../records/queries';
import { matchesOrigin } from '../records/storedDating';
import type { ClinicalRecords, Pregnancy, StoredRecord } from '../records/types';

/** Two pregnancies that would both be active for one patient. */
export type MergeConflict = { patientId: string; local: Pregnancy; imported: Pregnancy };

export type MergeResult = { records: ClinicalRecords; conflicts: MergeConflict[] };

/** The imported records that are new or strictly newer. A tie keeps the local record. */
function selectChanges<Item extends StoredRecord>(
  localById: Map<string, Item>,
  importedItems: Item[],
): Item[] {
  return importedItems.filter((imported) => {
    const local = localById.get(imported.id);
    return !local || isLaterThan(imported.updatedAt, local.updatedAt);
  });
}

/** Writes `changes` into `itemsById`, and returns its items: existing ones first, in order. */
function applyChanges<Item extends StoredRecord>(
  itemsById: Map<string, Item>,
  changes: Item[],
): Item[] {
  for (const change of changes) itemsById.set(change.id, change);
  return Array.from(itemsById.values());
}

/** The desktop app may strip the optional dating fields. They still hold if the EDD is equal. */
function restoreOptionalFields(imported: Pregnancy, local: Pregnancy | undefined): Pregnancy {
  if (local?.eddDate !== imported.eddDate) return imported;
  const { datingOrigin, previousEddDate, eddChangedOn } = local;
  const restoresOrigin =
    datingOrigin && !imported.datingOrigin && matchesOrigin(imported, datingOrigin);
  const restoresPreviousEdd = previousEddDate && !imported.previousEddDate;
  if (!restoresOrigin && !restoresPreviousEdd) return imported;
  return {
    ...imported,
    ...(restoresOrigin && { datingOrigin }),
    ...(restoresPreviousEdd && { previousEddDate, eddChangedOn }),
  };
}

/** Withholds each change that would give a patient a second active pregnancy. */
function separateConflicts(
  localActive: Map<string, Pregnancy>,
  changes: Pregnancy[],
): { changes: Pregnancy[]; conflicts: MergeConflict[] } {
  const changesById = indexById(changes);
  const conflicts: MergeConflict[] = [];
  const acceptedChanges: Pregnancy[] = [];
  for (const imported of changes) {
    const local = imported.status === 'active' ? localActive.get(imported.patientId) : undefined;
    if (local && !changesById.has(local.id)) {
      conflicts.push({ patientId: imported.patientId, local, imported });
    } else {
      acceptedChanges.push(imported);
    }
  }
  if (conflicts.length === 0) return { changes, conflicts };

  // A withheld change leaves its local version in place, which can cause a further conflict.
  const remainder = separateConflicts(localActive, acceptedChanges);
  return { changes: remainder.changes, conflicts: [...conflicts, ...remainder.conflicts] };
}

/** Matches records by id. For each conflict, `records` keeps the local active pregnancy. */
export function mergeRecords(local: ClinicalRecords, imported: ClinicalRecords): MergeResult {
  const localPatients = indexById(local.patients);
  const localPregnancies = indexById(local.pregnancies);
  const pregnancyChanges = selectChanges(localPregnancies, imported.pregnancies).map((change) =>
    restoreOptionalFields(change, localPregnancies.get(change.id)),
  );
  const { changes, conflicts } = separateConflicts(
    indexActiveByPatientId(local.pregnancies),
    pregnancyChanges,
  );
  const records = {
    patients: applyChanges(localPatients, selectChanges(localPatients, imported.patients)),
    pregnancies: applyChanges(localPregnancies, changes),
  };
  return { records, conflicts };
}

/** Resolves `conflicts` for the imported side: each local pregnancy is dropped. */
export function acceptImportedPregnancies(
  records: ClinicalRecords,
  conflicts: MergeConflict[],
): ClinicalRecords {
  const pregnanciesById = indexById(records.pregnancies);
  for (const { local } of conflicts) pregnanciesById.delete(local.id);
  const acceptedPregnancies = conflicts.map(({ imported }) => imported);
  return { ...records, pregnancies: applyChanges(pregnanciesById, acceptedPregnancies) };
}
