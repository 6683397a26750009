import { advanceTimestamp } from '../date/timestamp';
import type { Dating } from '../dating/gestationalAge';
import { startPregnancy } from '../pregnancies/pregnancyOperations';
import { omitEmptyFields } from '../records/fieldValues';
import { checkAccess, checkInput, type Operation, replaceById } from '../records/operation';
import { findPatient } from '../records/queries';
import { EMPTY_RECORDS } from '../records/types';
import { createFailure, createSuccess } from '../result';
import { normalizePatientInput, type PatientInput, validatePatientInput } from './patientInput';

/** With `dating`, the patient and her pregnancy are created together or not at all. */
export function addPatient(patientId: string, input: PatientInput, dating?: Dating): Operation {
  return (records, context) => {
    if (findPatient(records, patientId)) return createSuccess(records);
    const error =
      checkAccess('addPatient', records, context) ??
      checkInput(...Object.values(validatePatientInput(input, context.today)));
    if (error) return createFailure(error);

    const patient = omitEmptyFields({
      id: patientId,
      ...normalizePatientInput(input),
      createdAt: context.now,
      updatedAt: context.now,
    });
    const nextRecords = { ...records, patients: [...records.patients, patient] };
    if (!dating) return createSuccess(nextRecords);
    return startPregnancy(patientId, { dating, notes: '' })(nextRecords, context);
  };
}

export function updatePatient(patientId: string, input: PatientInput): Operation {
  return (records, { now, today }) => {
    const patient = findPatient(records, patientId);
    if (!patient) return createFailure({ code: 'recordNotFound' });
    const error = checkInput(...Object.values(validatePatientInput(input, today)));
    if (error) return createFailure(error);

    const updatedPatient = omitEmptyFields({
      ...patient,
      ...normalizePatientInput(input),
      updatedAt: advanceTimestamp(patient.updatedAt, now),
    });
    return createSuccess({ ...records, patients: replaceById(records.patients, updatedPatient) });
  };
}

export function deletePatient(patientId: string): Operation {
  return ({ patients, pregnancies }) =>
    createSuccess({
      patients: patients.filter(({ id }) => id !== patientId),
      pregnancies: pregnancies.filter((pregnancy) => pregnancy.patientId !== patientId),
    });
}

export function deleteAllRecords(): Operation {
  return () => createSuccess(EMPTY_RECORDS);
}
