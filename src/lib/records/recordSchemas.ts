import * as v from 'valibot';
import { type CalendarDate, isCalendarDate } from '../date/calendarDate';
import { isTimestampText, normalizeTimestamp } from '../date/timestamp';
import { CRL_FORMULAS } from '../dating/crownRumpLength';
import { EMBRYO_AGES_DAYS } from '../dating/gestationalAge';
import { MAX_GA_DAYS_AT_SCAN } from '../dating/validateDating';
import { composeAccents, normalizeText } from './fieldValues';
import {
  MAX_NAME_LENGTH,
  MAX_PATIENT_NOTES_LENGTH,
  MAX_RECORD_NUMBER_LENGTH,
  MAX_STORED_PREGNANCY_NOTES_LENGTH,
  OUTCOME_TYPES,
} from './types';

// These schemas check every record that enters the app, from storage or from a backup file.
// An optional field may be absent, `null` or `''`.

export function isDateOrEmpty(text: string): text is CalendarDate | '' {
  return text === '' || isCalendarDate(text);
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const dateSchema = v.pipe(v.string(), v.guard(isCalendarDate));
const optionalDateSchema = v.nullish(v.pipe(v.string(), v.guard(isDateOrEmpty)));

export const timestampSchema = v.pipe(
  v.string(),
  v.check(isTimestampText),
  v.transform(normalizeTimestamp),
);

function createOptionalTextSchema(maxLength: number, normalize: (text: string) => string) {
  return v.nullish(v.pipe(v.string(), v.transform(normalize), v.maxLength(maxLength)));
}

export const patientSchema = v.object({
  id: idSchema,
  fullName: v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.nonEmpty(),
    v.maxLength(MAX_NAME_LENGTH),
  ),
  recordNumber: createOptionalTextSchema(MAX_RECORD_NUMBER_LENGTH, normalizeText),
  birthDate: optionalDateSchema,
  notes: createOptionalTextSchema(MAX_PATIENT_NOTES_LENGTH, composeAccents),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const datingOriginSchema = v.variant('method', [
  v.object({
    method: v.literal('embryoTransfer'),
    transferDate: dateSchema,
    embryoAgeDays: v.picklist(EMBRYO_AGES_DAYS),
  }),
  v.object({ method: v.literal('knownDueDate'), dueDate: dateSchema }),
  v.object({ method: v.literal('crl'), crlMm: v.number(), formula: v.picklist(CRL_FORMULAS) }),
]);

/** The EDD does not depend on the origin, so an origin of an unknown shape is dropped. */
const droppedValueSchema = v.pipe(
  v.unknown(),
  v.transform(() => null),
);

/** `eddDate` is not listed, because it is recomputed whatever the input holds. */
export const pregnancySchema = v.object({
  id: idSchema,
  patientId: idSchema,
  status: v.picklist(['active', 'closed']),
  datingMethod: v.picklist(['lmp', 'ultrasound']),
  lmpDate: optionalDateSchema,
  usScanDate: optionalDateSchema,
  usGaDaysAtScan: v.nullish(
    v.union([
      v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_GA_DAYS_AT_SCAN)),
      v.literal(''),
    ]),
  ),
  datingOrigin: v.nullish(v.union([datingOriginSchema, droppedValueSchema])),
  previousEddDate: optionalDateSchema,
  eddChangedOn: optionalDateSchema,
  outcomeType: v.nullish(v.picklist([...OUTCOME_TYPES, ''])),
  outcomeDate: optionalDateSchema,
  notes: createOptionalTextSchema(MAX_STORED_PREGNANCY_NOTES_LENGTH, composeAccents),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
