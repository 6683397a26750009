import type { CalendarDate } from '../date/calendarDate';
import { EMPTY_DATE_ENTRY, readDateEntry } from '../date/dateEntry';
import {
  hasInputErrors,
  type InputError,
  type InputErrors,
  requireValue,
  toFieldState,
} from '../inputError';
import { type CrlMeasurement, estimateGaDaysFromCrl, parseCrlMm } from './crownRumpLength';
import type { DatingDraft } from './datingDraft';
import { readGaEntry } from './gaEntry';
import type { Dating } from './gestationalAge';
import type { LmpAndScan } from './redating';
import { MAX_GA_DAYS_AT_SCAN, validateGaOnDate } from './validateDating';

type DatingField = 'date' | 'weeks' | 'days' | 'crl' | 'comparisonLmp' | 'redatingChoice';

export type DatingEvaluation = {
  /** The result to display. With a comparison it is the scan until the user chooses. */
  dating?: Dating;
  /** Equal to `dating` once no choice is pending. Only this value may be saved. */
  confirmedDating?: Dating;
  comparison?: LmpAndScan;
  errors: InputErrors<DatingField>;
};

export type DatingRules = {
  validateDating: (dating: Dating) => InputError | undefined;
  /** After a submit, empty and unfinished fields are errors too. */
  isSubmitted: boolean;
};

type ScanAge = { gaDays?: number; crl?: CrlMeasurement; errors: InputErrors<DatingField> };

export function readScanAge(draft: DatingDraft, isSubmitted = false): ScanAge {
  if (draft.scanMeasure === 'ga') {
    return readGaEntry(draft.gaAtScan, MAX_GA_DAYS_AT_SCAN, isSubmitted);
  }
  const crl = { crlMm: parseCrlMm(draft.crlText), formula: draft.crlFormula };
  const estimate =
    draft.crlText.trim() === '' ? {} : toFieldState(estimateGaDaysFromCrl(crl.crlMm, crl.formula));
  const { value, error } = requireValue(estimate, isSubmitted);
  return { gaDays: value, crl, errors: { crl: error } };
}

function buildDating(draft: DatingDraft, date: CalendarDate): Dating | undefined {
  switch (draft.method) {
    case 'lmp':
      return { method: 'lmp', lmpDate: date };
    case 'embryoTransfer':
      return { method: 'embryoTransfer', transferDate: date, embryoAgeDays: draft.embryoAgeDays };
    case 'knownDueDate':
      return { method: 'knownDueDate', dueDate: date };
    case 'ultrasound': {
      const { gaDays, crl } = readScanAge(draft);
      if (gaDays === undefined) return undefined;
      return { method: 'ultrasound', scanDate: date, gaDaysAtScan: gaDays, crl };
    }
  }
}

/** The dating as typed, before any range check. */
export function readTypedDating(draft: DatingDraft, isSubmitted = false): Dating | undefined {
  const date = readDateEntry(draft.dates[draft.method], isSubmitted).value;
  return date && buildDating(draft, date);
}

function evaluateComparison(
  draft: DatingDraft,
  scanDating: Extract<Dating, { method: 'ultrasound' }>,
  { validateDating, isSubmitted }: DatingRules,
): DatingEvaluation {
  const entry = draft.comparisonLmp ?? EMPTY_DATE_ENTRY;
  const { value: lmpDate, error } = readDateEntry(entry, isSubmitted);
  if (error) return { errors: { comparisonLmp: error } };
  if (!lmpDate) {
    const confirmedDating = entry.isUnfinished ? undefined : scanDating;
    return { dating: scanDating, confirmedDating, errors: {} };
  }

  const lmpDating: Dating = { method: 'lmp', lmpDate };
  const { scanDate, gaDaysAtScan } = scanDating;
  const scanDateError = validateGaOnDate(lmpDating, scanDate);
  if (scanDateError?.code === 'beforeDatingStart') return { errors: { date: scanDateError } };
  const lmpError = scanDateError ?? (draft.redatingChoice === 'lmp' && validateDating(lmpDating));
  if (lmpError) return { errors: { comparisonLmp: lmpError } };

  const comparison = { lmpDate, scanDate, gaDaysAtScan };
  if (!draft.redatingChoice) {
    const choiceError = isSubmitted ? ({ code: 'choiceRequired' } as const) : undefined;
    return { dating: scanDating, comparison, errors: { redatingChoice: choiceError } };
  }
  const dating = draft.redatingChoice === 'lmp' ? lmpDating : scanDating;
  return { dating, confirmedDating: dating, comparison, errors: {} };
}

export function evaluateDatingDraft(draft: DatingDraft, rules: DatingRules): DatingEvaluation {
  const { validateDating, isSubmitted } = rules;
  const dating = readTypedDating(draft, isSubmitted);
  const date = requireValue(readDateEntry(draft.dates[draft.method], isSubmitted), isSubmitted);
  const errors: DatingEvaluation['errors'] = {
    ...(draft.method === 'ultrasound' && readScanAge(draft, isSubmitted).errors),
    date: date.error ?? (dating && validateDating(dating)),
  };
  if (!dating || hasInputErrors(errors)) return { errors };
  if (dating.method === 'ultrasound') return evaluateComparison(draft, dating, rules);
  return { dating, confirmedDating: dating, errors };
}
