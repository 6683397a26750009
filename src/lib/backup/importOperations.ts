import { checkAccess, type Operation } from '../records/operation';
import type { ClinicalRecords } from '../records/types';
import { createFailure, createSuccess } from '../result';
import { acceptImportedPregnancies, mergeRecords } from './mergeRecords';

export type ImportPlan =
  | { mode: 'replace' }
  | {
      mode: 'merge';
      /** The patients for whom the user chose the imported active pregnancy. */
      keepImportedPatientIds: ReadonlySet<string>;
    };

/** Applies `imported` on every tier. Restoring a recovery copy must never need a subscription. */
export function restoreRecords(imported: ClinicalRecords, plan: ImportPlan): Operation {
  return (local) => {
    if (plan.mode === 'replace') {
      return createSuccess({ patients: imported.patients, pregnancies: imported.pregnancies });
    }
    const { records, conflicts } = mergeRecords(local, imported);
    const accepted = conflicts.filter(({ patientId }) =>
      plan.keepImportedPatientIds.has(patientId),
    );
    return createSuccess(acceptImportedPregnancies(records, accepted));
  };
}

export function importRecords(imported: ClinicalRecords, plan: ImportPlan): Operation {
  return (local, context) => {
    const error = checkAccess('importBackup', local, context);
    return error ? createFailure(error) : restoreRecords(imported, plan)(local, context);
  };
}
