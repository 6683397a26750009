import type { CalendarDate } from '../date/calendarDate';
import { createDateEntry, type DateEntry, readDateEntry } from '../date/dateEntry';
import type { InputError } from '../inputError';
import {
  createGaEntry,
  EMPTY_GA_ENTRY,
  type GaEntry,
  type GaEntryState,
  readGaEntry,
} from './gaEntry';
import { calculateDateAtGa, calculateGaDays, type Dating } from './gestationalAge';
import { MAX_GA_DAYS, validateGaOnDate } from './validateDating';

/** The side that the user typed last. The other side is derived from it. */
export type GaLookup = { ga: GaEntry } | { date: DateEntry };

type GaLookupResult = {
  gaEntry: GaEntry;
  gaErrors: GaEntryState['errors'];
  dateEntry: DateEntry;
  dateError?: InputError;
  date?: CalendarDate;
};

export function evaluateGaLookup(dating: Dating, lookup: GaLookup): GaLookupResult {
  if ('ga' in lookup) {
    const { gaDays, errors } = readGaEntry(lookup.ga, MAX_GA_DAYS);
    const date = gaDays === undefined ? undefined : calculateDateAtGa(dating, gaDays);
    return { gaEntry: lookup.ga, gaErrors: errors, dateEntry: createDateEntry(date), date };
  }
  const { value, error } = readDateEntry(lookup.date);
  const dateError = error ?? (value && validateGaOnDate(dating, value));
  const date = dateError ? undefined : value;
  const gaEntry = date ? createGaEntry(calculateGaDays(dating, date)) : EMPTY_GA_ENTRY;
  return { gaEntry, gaErrors: {}, dateEntry: lookup.date, dateError, date };
}
