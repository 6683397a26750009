import type { CalendarDate } from '../date/calendarDate';
import type { Timestamp } from '../date/timestamp';
import type { CrlMeasurement } from '../dating/crownRumpLength';
import type { Dating } from '../dating/gestationalAge';

export const MAX_NAME_LENGTH = 120;
export const MAX_RECORD_NUMBER_LENGTH = 40;
export const MAX_PATIENT_NOTES_LENGTH = 2000;
export const MAX_TYPED_PREGNANCY_NOTES_LENGTH = 10_000;
export const MAX_STORED_PREGNANCY_NOTES_LENGTH = 100_000;

export const OUTCOME_TYPES = ['vaginal', 'cesarean', 'loss'] as const;
export type OutcomeType = (typeof OUTCOME_TYPES)[number];

export type StoredRecord = { id: string; createdAt: Timestamp; updatedAt: Timestamp };

export type Patient = StoredRecord & {
  fullName: string;
  recordNumber?: string;
  birthDate?: CalendarDate;
  notes?: string;
};

/** What was entered, when the two stored dating methods cannot express it. */
export type DatingOrigin =
  | Extract<Dating, { method: 'embryoTransfer' | 'knownDueDate' }>
  | ({ method: 'crl' } & CrlMeasurement);

/** An imported record may also carry the other method's fields. They are kept and ignored. */
export type StoredDating = {
  lmpDate?: CalendarDate;
  usScanDate?: CalendarDate;
  usGaDaysAtScan?: number;
  datingOrigin?: DatingOrigin;
} & (
  | { datingMethod: 'lmp'; lmpDate: CalendarDate }
  | { datingMethod: 'ultrasound'; usScanDate: CalendarDate; usGaDaysAtScan: number }
);

export type Pregnancy = StoredRecord &
  StoredDating & {
    patientId: string;
    status: 'active' | 'closed';
    eddDate: CalendarDate;
    previousEddDate?: CalendarDate;
    eddChangedOn?: CalendarDate;
    outcomeType?: OutcomeType;
    outcomeDate?: CalendarDate;
    notes?: string;
  };

export type ClinicalRecords = { patients: Patient[]; pregnancies: Pregnancy[] };

export type CollectionName = keyof ClinicalRecords;

export const EMPTY_RECORDS: ClinicalRecords = { patients: [], pregnancies: [] };
