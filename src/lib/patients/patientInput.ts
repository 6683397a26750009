import type { CalendarDate } from '../date/calendarDate';
import type { InputError, InputErrors } from '../inputError';
import { normalizeText } from '../records/fieldValues';
import {
  MAX_NAME_LENGTH,
  MAX_PATIENT_NOTES_LENGTH,
  MAX_RECORD_NUMBER_LENGTH,
} from '../records/types';

export type PatientInput = {
  fullName: string;
  recordNumber: string;
  birthDate: CalendarDate | undefined;
  notes: string;
};

export function validateTextLength(text: string, maxLength: number): InputError | undefined {
  return normalizeText(text).length > maxLength ? { code: 'tooLong', maxLength } : undefined;
}

export function validatePatientInput(
  { fullName, recordNumber, birthDate, notes }: PatientInput,
  today: CalendarDate,
): InputErrors<keyof PatientInput> {
  return {
    fullName:
      fullName.trim() === '' ? { code: 'required' } : validateTextLength(fullName, MAX_NAME_LENGTH),
    recordNumber: validateTextLength(recordNumber, MAX_RECORD_NUMBER_LENGTH),
    birthDate: birthDate && birthDate > today ? { code: 'futureDate' } : undefined,
    notes: validateTextLength(notes, MAX_PATIENT_NOTES_LENGTH),
  };
}

export function normalizePatientInput(input: PatientInput): PatientInput {
  return {
    fullName: normalizeText(input.fullName),
    recordNumber: normalizeText(input.recordNumber),
    birthDate: input.birthDate,
    notes: normalizeText(input.notes),
  };
}
