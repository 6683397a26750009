import * as v from 'valibot';
import type { CalendarDate } from '../date/calendarDate';
import type { Timestamp } from '../date/timestamp';
import { timestampSchema } from '../records/recordSchemas';
import type { ClinicalRecords } from '../records/types';

const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export type Backup = ClinicalRecords & {
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  source?: string;
  exportedAt?: Timestamp;
};

/** The top level of a file. Its records are checked separately, in batches. */
export const backupEnvelopeSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  source: v.nullish(v.string()),
  exportedAt: v.nullish(v.union([timestampSchema, v.literal('')])),
  patients: v.custom<unknown[]>(Array.isArray),
  pregnancies: v.custom<unknown[]>(Array.isArray),
});

export function serializeBackup(records: ClinicalRecords, exportedAt: Timestamp): string {
  const backup: Backup = {
    formatVersion: BACKUP_FORMAT_VERSION,
    source: 'mobile',
    exportedAt,
    patients: records.patients,
    pregnancies: records.pregnancies,
  };
  return JSON.stringify(backup);
}

export function getBackupFileName(today: CalendarDate): string {
  return `gestara-backup-${today}.json`;
}
