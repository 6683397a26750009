import * as v from 'valibot';
import { omitEmptyFields } from '../records/fieldValues';
import { findIntegrityError, type IntegrityError } from '../records/findIntegrityError';
import {
  type FieldError,
  parsePatient,
  parsePregnancy,
  parseRecordList,
  type RecordParser,
  toFieldError,
} from '../records/parseRecords';
import type { CollectionName } from '../records/types';
import { createFailure, createSuccess, type Result } from '../result';
import { type Backup, backupEnvelopeSchema, MAX_BACKUP_BYTES } from './backupFormat';

type FileCause = 'tooLarge' | 'notUtf8' | 'notJson' | 'notBackup' | 'unsupportedVersion';

export type BackupError = {
  cause: FileCause | FieldError['cause'] | IntegrityError['cause'];
  field?: string;
  record?: { collection: CollectionName; index: number; patientName?: string };
};

export type BackupResult = Result<Backup, BackupError>;

type Envelope = v.InferOutput<typeof backupEnvelopeSchema>;

const BATCH_SIZE = 1000;

const namedPatientSchema = v.object({ id: v.unknown(), fullName: v.string() });
const patientReferenceSchema = v.object({ patientId: v.string() });

function parseEnvelope(bytes: Uint8Array): Result<Envelope, BackupError> {
  if (bytes.length > MAX_BACKUP_BYTES) return createFailure({ cause: 'tooLarge' });
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return createFailure({ cause: error instanceof SyntaxError ? 'notJson' : 'notUtf8' });
  }

  const result = v.safeParse(backupEnvelopeSchema, json, { abortEarly: true });
  if (result.success) return createSuccess(result.output);
  const error = toFieldError(result.issues[0]);
  if (error.field && error.field !== 'formatVersion') return createFailure(error);
  const hasVersion = error.field && error.cause !== 'missingField';
  return createFailure({ cause: hasVersion ? 'unsupportedVersion' : 'notBackup' });
}

/** Adds the patient's name where the file gives one, so that the user can find the record. */
function locateRecord(envelope: Envelope, collection: CollectionName, index: number) {
  const input = envelope[collection][index];
  const patient = v.is(patientReferenceSchema, input)
    ? envelope.patients.find(
        (item) => v.is(namedPatientSchema, item) && item.id === input.patientId,
      )
    : input;
  const patientName = v.is(namedPatientSchema, patient) ? patient.fullName : undefined;
  return { collection, index, patientName };
}

function* parseCollection<Item>(
  envelope: Envelope,
  collection: CollectionName,
  parseRecord: RecordParser<Item>,
): Generator<number, Result<Item[], BackupError>> {
  const inputs = envelope[collection];
  const totalCount = envelope.patients.length + envelope.pregnancies.length;
  const precedingCount = collection === 'patients' ? 0 : envelope.patients.length;
  const items: Item[] = [];
  while (items.length < inputs.length) {
    if (items.length > 0) yield (precedingCount + items.length) / totalCount;
    const batch = inputs.slice(items.length, items.length + BATCH_SIZE);
    const result = parseRecordList(batch, parseRecord);
    if (!result.ok) {
      const { index, ...error } = result.error;
      const record = locateRecord(envelope, collection, items.length + index);
      return createFailure({ ...error, record });
    }
    items.push(...result.value);
  }
  return createSuccess(items);
}

/** Validates a whole file, and yields the completed fraction between batches of records. */
export function* parseBackupInBatches(bytes: Uint8Array): Generator<number, BackupResult> {
  const envelope = parseEnvelope(bytes);
  if (!envelope.ok) return envelope;
  const patients = yield* parseCollection(envelope.value, 'patients', parsePatient);
  if (!patients.ok) return patients;
  const pregnancies = yield* parseCollection(envelope.value, 'pregnancies', parsePregnancy);
  if (!pregnancies.ok) return pregnancies;

  const records = { patients: patients.value, pregnancies: pregnancies.value };
  const integrityError = findIntegrityError(records);
  if (integrityError) {
    const { cause, collection, index } = integrityError;
    return createFailure({ cause, record: locateRecord(envelope.value, collection, index) });
  }
  return createSuccess(omitEmptyFields({ ...envelope.value, ...records }));
}

export function parseBackup(bytes: Uint8Array): BackupResult {
  const batches = parseBackupInBatches(bytes);
  let step = batches.next();
  while (!step.done) step = batches.next();
  return step.value;
}
