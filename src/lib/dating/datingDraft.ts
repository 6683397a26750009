import type { CalendarDate } from '../date/calendarDate';
import {
  createDateEntry,
  type DateEntry,
  EMPTY_DATE_ENTRY,
  isDateEntryEmpty,
} from '../date/dateEntry';
import type { CrlFormula } from './crownRumpLength';
import { createGaEntry, EMPTY_GA_ENTRY, type GaEntry } from './gaEntry';
import {
  type Dating,
  type DatingMethod,
  type EmbryoAgeDays,
  getDatingAnchor,
} from './gestationalAge';

export type RedatingChoice = 'lmp' | 'scan';

/** Everything typed into the dating form, valid or not. */
export type DatingDraft = {
  method: DatingMethod;
  /** One date per method, so that switching method never reads an LMP as a scan date. */
  dates: Record<DatingMethod, DateEntry>;
  scanMeasure: 'ga' | 'crl';
  gaAtScan: GaEntry;
  crlText: string;
  crlFormula: CrlFormula;
  embryoAgeDays: EmbryoAgeDays;
  /** The optional LMP that a scan is compared with. Absent while its field is hidden. */
  comparisonLmp?: DateEntry;
  redatingChoice?: RedatingChoice;
};

export const EMPTY_DATING_DRAFT: DatingDraft = {
  method: 'lmp',
  dates: {
    lmp: EMPTY_DATE_ENTRY,
    ultrasound: EMPTY_DATE_ENTRY,
    embryoTransfer: EMPTY_DATE_ENTRY,
    knownDueDate: EMPTY_DATE_ENTRY,
  },
  scanMeasure: 'ga',
  gaAtScan: EMPTY_GA_ENTRY,
  crlText: '',
  crlFormula: 'robinson',
  embryoAgeDays: 5,
};

export function createDatingDraft(dating: Dating): DatingDraft {
  const date = createDateEntry(getDatingAnchor(dating).date);
  const draft: DatingDraft = {
    ...EMPTY_DATING_DRAFT,
    method: dating.method,
    dates: { ...EMPTY_DATING_DRAFT.dates, [dating.method]: date },
  };
  if (dating.method === 'embryoTransfer') return { ...draft, embryoAgeDays: dating.embryoAgeDays };
  if (dating.method !== 'ultrasound') return draft;
  if (!dating.crl) return { ...draft, gaAtScan: createGaEntry(dating.gaDaysAtScan) };
  return {
    ...draft,
    scanMeasure: 'crl',
    crlText: String(dating.crl.crlMm),
    crlFormula: dating.crl.formula,
  };
}

export function createComparisonDraft(lmpDate: CalendarDate): DatingDraft {
  return { ...EMPTY_DATING_DRAFT, method: 'ultrasound', comparisonLmp: createDateEntry(lmpDate) };
}

/** True when nothing is typed under any method. */
export function isDatingDraftEmpty(draft: DatingDraft): boolean {
  return (
    Object.values(draft.dates).every(isDateEntryEmpty) &&
    isDateEntryEmpty(draft.comparisonLmp ?? EMPTY_DATE_ENTRY) &&
    `${draft.gaAtScan.weeks}${draft.gaAtScan.days}${draft.crlText}`.trim() === ''
  );
}
