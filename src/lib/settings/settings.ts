import * as v from 'valibot';
import { DATE_FORMATS } from '../date/dateFormat';
import { timestampSchema } from '../records/recordSchemas';

export const LANGUAGES = ['es', 'en'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  dateFormat: v.picklist(DATE_FORMATS),
  disclaimerAccepted: v.boolean(),
  appearance: v.optional(v.picklist(APPEARANCES), 'system'),
  appLockEnabled: v.optional(v.boolean(), false),
  privacyCoverEnabled: v.optional(v.boolean(), true),
  lastExportAt: v.optional(timestampSchema),
  /** The first change since the last export, or the last dismissal of the export reminder. */
  unexportedSince: v.optional(timestampSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = Settings['language'];

export type DeviceLocale = { languageCode: string | null; regionCode: string | null };

const SPANISH_DEFAULT_LANGUAGE_CODES = ['es', 'ca', 'gl', 'eu'];
/** The United States, its territories, and other regions that write the month first. */
const MONTH_FIRST_REGION_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'UM', 'VI', 'FM', 'MH', 'PA', 'PH'];

export function createDefaultSettings({ languageCode, regionCode }: DeviceLocale): Settings {
  return v.parse(settingsSchema, {
    language: SPANISH_DEFAULT_LANGUAGE_CODES.includes(languageCode ?? '') ? 'es' : 'en',
    dateFormat: MONTH_FIRST_REGION_CODES.includes(regionCode ?? '') ? 'mdy' : 'dmy',
    disclaimerAccepted: false,
  });
}
