import type { CalendarDate } from '../date/calendarDate';
import { createDateEntry, type DateEntry, readDateEntry } from '../date/dateEntry';
import {
  createDatingDraft,
  type DatingDraft,
  EMPTY_DATING_DRAFT,
  isDatingDraftEmpty,
} from '../dating/datingDraft';
import { evaluateDatingDraft } from '../dating/evaluateDatingDraft';
import type { Dating } from '../dating/gestationalAge';
import { validateActiveDating } from '../dating/validateDating';
import { hasInputErrors } from '../inputError';
import type { Patient } from '../records/types';
import { type PatientInput, validatePatientInput } from './patientInput';

export type PatientFormValues = Omit<PatientInput, 'birthDate'> & {
  birthDate: DateEntry;
  datingDraft: DatingDraft;
};

export function createPatientFormValues(patient?: Patient, dating?: Dating): PatientFormValues {
  return {
    fullName: patient?.fullName ?? '',
    recordNumber: patient?.recordNumber ?? '',
    birthDate: createDateEntry(patient?.birthDate),
    notes: patient?.notes ?? '',
    datingDraft: dating ? createDatingDraft(dating) : EMPTY_DATING_DRAFT,
  };
}

/** The dating is optional, but once any of it is typed it must be complete. */
export function evaluatePatientForm(
  { datingDraft, ...fields }: PatientFormValues,
  today: CalendarDate,
  isSubmitted: boolean,
) {
  const birthDate = readDateEntry(fields.birthDate, isSubmitted);
  const input: PatientInput = { ...fields, birthDate: birthDate.value };
  const inputErrors = validatePatientInput(input, today);
  const isNamePending = inputErrors.fullName?.code === 'required' && !isSubmitted;
  const errors = {
    ...inputErrors,
    fullName: isNamePending ? undefined : inputErrors.fullName,
    birthDate: birthDate.error ?? inputErrors.birthDate,
  };
  const datingEvaluation = evaluateDatingDraft(datingDraft, {
    validateDating: (dating) => validateActiveDating(dating, today),
    isSubmitted: isSubmitted && !isDatingDraftEmpty(datingDraft),
  });
  const isValid = !hasInputErrors(errors) && !hasInputErrors(datingEvaluation.errors);
  return { input, errors, datingEvaluation, isValid };
}
