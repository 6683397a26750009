import * as v from 'valibot';
import { calculateDueDate } from '../dating/gestationalAge';
import { createFailure, createSuccess, type Result } from '../result';
import { omitEmptyFields } from './fieldValues';
import { patientSchema, pregnancySchema } from './recordSchemas';
import { getDating, matchesOrigin } from './storedDating';
import type { Patient, Pregnancy, StoredDating } from './types';

export type FieldError = {
  cause: 'missingField' | 'invalidField' | 'invalidDate' | 'textTooLong' | 'missingDating';
  /** Absent when the record itself is not an object. */
  field?: string;
};

export type RecordParser<Item> = (input: unknown) => Result<Item, FieldError>;

const PARSE_CONFIG = { abortEarly: true };

export function toFieldError(issue: v.BaseIssue<unknown>): FieldError {
  const field = v.getDotPath(issue) ?? undefined;
  if (issue.type === 'max_length') return { cause: 'textTooLong', field };
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { cause: 'missingField', field };
  }
  const isDateIssue = issue.type === 'guard' || issue.type === 'check';
  return { cause: isDateIssue ? 'invalidDate' : 'invalidField', field };
}

export function parsePatient(input: unknown): Result<Patient, FieldError> {
  const result = v.safeParse(patientSchema, input, PARSE_CONFIG);
  return result.success
    ? createSuccess(omitEmptyFields(result.output))
    : createFailure(toFieldError(result.issues[0]));
}

function hasDatingFields<Fields extends Partial<Omit<StoredDating, 'datingMethod'>>>(
  fields: Fields & Pick<StoredDating, 'datingMethod'>,
): fields is Fields & StoredDating {
  return fields.datingMethod === 'lmp'
    ? fields.lmpDate !== undefined
    : fields.usScanDate !== undefined && fields.usGaDaysAtScan !== undefined;
}

export function parsePregnancy(input: unknown): Result<Pregnancy, FieldError> {
  const result = v.safeParse(pregnancySchema, input, PARSE_CONFIG);
  if (!result.success) return createFailure(toFieldError(result.issues[0]));

  const fields = omitEmptyFields(result.output);
  if (!hasDatingFields(fields)) {
    const field = fields.datingMethod === 'lmp' ? 'lmpDate' : 'usScanDate, usGaDaysAtScan';
    return createFailure({ cause: 'missingDating', field });
  }
  if (fields.datingOrigin && !matchesOrigin(fields, fields.datingOrigin)) {
    delete fields.datingOrigin;
  }
  return createSuccess(Object.assign(fields, { eddDate: calculateDueDate(getDating(fields)) }));
}

/** Stops at the first invalid record and reports its index in `inputs`. */
export function parseRecordList<Item>(
  inputs: unknown[],
  parseRecord: RecordParser<Item>,
): Result<Item[], FieldError & { index: number }> {
  const items: Item[] = [];
  for (const input of inputs) {
    const result = parseRecord(input);
    if (!result.ok) return createFailure({ ...result.error, index: items.length });
    items.push(result.value);
  }
  return createSuccess(items);
}
