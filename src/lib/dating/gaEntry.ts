import type { InputError, InputErrors } from '../inputError';
import { DAYS_PER_WEEK, splitGaDays, toGaDays } from './gestationalAge';

/** The content of a pair of weeks and days fields. */
export type GaEntry = { weeks: string; days: string };

export type GaEntryState = { gaDays?: number; errors: InputErrors<keyof GaEntry> };

export const EMPTY_GA_ENTRY: GaEntry = { weeks: '', days: '' };

export function createGaEntry(gaDays: number): GaEntry {
  const { weeks, days } = splitGaDays(gaDays);
  return { weeks: String(weeks), days: String(days) };
}

function validateInteger(text: string, max: number): InputError | undefined {
  const isValid = /^\d*$/.test(text.trim()) && Number(text) <= max;
  return isValid ? undefined : { code: 'numberOutOfRange', min: 0, max };
}

/** Empty days count as 0, so that a result appears as soon as the weeks are typed. */
export function readGaEntry(entry: GaEntry, maxGaDays: number, isSubmitted = false): GaEntryState {
  const limit = splitGaDays(maxGaDays);
  const hasWeeks = entry.weeks.trim() !== '';
  const weeks = Number(entry.weeks);
  const errors: GaEntryState['errors'] = {
    weeks:
      !hasWeeks && isSubmitted ? { code: 'required' } : validateInteger(entry.weeks, limit.weeks),
    days: validateInteger(entry.days, weeks === limit.weeks ? limit.days : DAYS_PER_WEEK - 1),
  };
  if (!hasWeeks || errors.weeks || errors.days) return { errors };
  return { gaDays: toGaDays(weeks, Number(entry.days)), errors };
}
