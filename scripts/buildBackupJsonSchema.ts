import { type ConversionConfig, type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { backupEnvelopeSchema } from '@/lib/backup/backupFormat';
import { CALENDAR_DATE_PATTERN, isCalendarDate } from '@/lib/date/calendarDate';
import { isTimestampText, TIMESTAMP_PATTERN } from '@/lib/date/timestamp';
import { isDateOrEmpty, patientSchema, pregnancySchema } from '@/lib/records/recordSchemas';

/** JSON Schema cannot call a function, so each date check is stated as its pattern. */
const PATTERNS_BY_CHECK = new Map<unknown, string>([
  [isCalendarDate, CALENDAR_DATE_PATTERN.source],
  [isDateOrEmpty, `^$|${CALENDAR_DATE_PATTERN.source}`],
  [isTimestampText, TIMESTAMP_PATTERN.source],
]);

const eddDateSchema = v.optional(
  v.pipe(v.unknown(), v.description('Written as YYYY-MM-DD. Ignored and recomputed on import.')),
);

const CONVERSION_CONFIG: ConversionConfig = {
  ignoreActions: ['transform'],
  overrideAction({ valibotAction, jsonSchema }) {
    const pattern =
      'requirement' in valibotAction && PATTERNS_BY_CHECK.get(valibotAction.requirement);
    return pattern ? { ...jsonSchema, pattern } : undefined;
  },
};

/** The JSON Schema of a backup file, derived from the schemas that validate an import. */
export function buildBackupJsonSchema(): JsonSchema {
  const schema = v.object({
    ...backupEnvelopeSchema.entries,
    patients: v.array(patientSchema),
    pregnancies: v.array(v.object({ ...pregnancySchema.entries, eddDate: eddDateSchema })),
  });
  return { title: 'Gestara backup, format version 1', ...toJsonSchema(schema, CONVERSION_CONFIG) };
}
