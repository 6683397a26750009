import type { CalendarDate } from '../date/calendarDate';
import type { Timestamp } from '../date/timestamp';
import { canPerformAction, type GatedAction } from '../entitlement/access';
import type { InputError } from '../inputError';
import type { Result } from '../result';
import type { ClinicalRecords, StoredRecord } from './types';

export type OperationContext = {
  now: Timestamp;
  today: CalendarDate;
  isPro: boolean;
  generateId: () => string;
};

export type OperationError =
  | { code: 'proRequired'; action: GatedAction }
  | { code: 'recordNotFound' }
  | { code: 'activePregnancyExists' }
  | { code: 'invalidInput'; inputError: InputError };

export type OperationResult = Result<ClinicalRecords, OperationError>;

/** A pure change to the records. It enforces the tier and every rule, whichever screen runs it. */
export type Operation = (records: ClinicalRecords, context: OperationContext) => OperationResult;

export function checkAccess(
  action: GatedAction,
  records: ClinicalRecords,
  { isPro }: OperationContext,
): OperationError | undefined {
  const isAllowed = canPerformAction(action, { isPro, patientCount: records.patients.length });
  return isAllowed ? undefined : { code: 'proRequired', action };
}

export function checkInput(...errors: (InputError | undefined)[]): OperationError | undefined {
  const inputError = errors.find((error) => error !== undefined);
  return inputError && { code: 'invalidInput', inputError };
}

export function replaceById<Item extends StoredRecord>(items: Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}
