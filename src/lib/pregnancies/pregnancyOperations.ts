import type { CalendarDate } from '../date/calendarDate';
import { advanceTimestamp } from '../date/timestamp';
import { calculateDueDate, type Dating, isSameDating } from '../dating/gestationalAge';
import { validateActiveDating, validateClosedDating } from '../dating/validateDating';
import { normalizeText, omitEmptyFields } from '../records/fieldValues';
import {
  checkAccess,
  checkInput,
  type Operation,
  type OperationContext,
  type OperationError,
  replaceById,
} from '../records/operation';
import { findActivePregnancy, findPatient, findPregnancy } from '../records/queries';
import { getDating, toStoredDating } from '../records/storedDating';
import type { ClinicalRecords, OutcomeType, Pregnancy } from '../records/types';
import { createFailure, createSuccess, type Result } from '../result';
import {
  validateEditedDating,
  validateOutcomeDate,
  validatePregnancyNotes,
} from './pregnancyRules';

export type Outcome = { outcomeType: OutcomeType; outcomeDate: CalendarDate };
export type PregnancyInput = { dating: Dating; notes: string };

function insertPregnancy(
  patientId: string,
  { dating, notes }: PregnancyInput,
  outcome?: Outcome,
): Operation {
  return (records, { generateId, now }) => {
    if (!findPatient(records, patientId)) return createFailure({ code: 'recordNotFound' });
    const pregnancy = omitEmptyFields<Pregnancy>({
      id: generateId(),
      patientId,
      status: outcome ? 'closed' : 'active',
      ...toStoredDating(dating),
      eddDate: calculateDueDate(dating),
      ...outcome,
      notes: normalizeText(notes),
      createdAt: now,
      updatedAt: now,
    });
    return createSuccess({ ...records, pregnancies: [...records.pregnancies, pregnancy] });
  };
}

function changePregnancy(
  pregnancyId: string,
  applyChange: (
    pregnancy: Pregnancy,
    records: ClinicalRecords,
    context: OperationContext,
  ) => Result<Pregnancy, OperationError>,
): Operation {
  return (records, context) => {
    const pregnancy = findPregnancy(records, pregnancyId);
    if (!pregnancy) return createFailure({ code: 'recordNotFound' });
    const result = applyChange(pregnancy, records, context);
    if (!result.ok) return result;
    const updatedAt = advanceTimestamp(pregnancy.updatedAt, context.now);
    const changed = omitEmptyFields<Pregnancy>({ ...result.value, updatedAt });
    return createSuccess({ ...records, pregnancies: replaceById(records.pregnancies, changed) });
  };
}

function applyDating(pregnancy: Pregnancy, dating: Dating, today: CalendarDate): Pregnancy {
  if (isSameDating(dating, getDating(pregnancy))) return pregnancy;
  const eddDate = calculateDueDate(dating);
  return {
    ...pregnancy,
    lmpDate: undefined,
    usScanDate: undefined,
    usGaDaysAtScan: undefined,
    datingOrigin: undefined,
    ...toStoredDating(dating),
    eddDate,
    ...(eddDate !== pregnancy.eddDate && {
      previousEddDate: pregnancy.eddDate,
      eddChangedOn: today,
    }),
  };
}

function checkNoActivePregnancy(
  records: ClinicalRecords,
  patientId: string,
): OperationError | undefined {
  return findActivePregnancy(records, patientId) && { code: 'activePregnancyExists' };
}

export function startPregnancy(patientId: string, input: PregnancyInput): Operation {
  return (records, context) => {
    const error =
      checkNoActivePregnancy(records, patientId) ??
      checkInput(
        validateActiveDating(input.dating, context.today),
        validatePregnancyNotes(input.notes),
      );
    return error ? createFailure(error) : insertPregnancy(patientId, input)(records, context);
  };
}

export function addPastPregnancy(
  patientId: string,
  input: PregnancyInput,
  outcome: Outcome,
): Operation {
  return (records, context) => {
    const error =
      checkAccess('addPastPregnancy', records, context) ??
      checkInput(
        validateOutcomeDate(outcome.outcomeDate, input.dating, context.today),
        validateClosedDating(input.dating, outcome.outcomeDate, context.today),
        validatePregnancyNotes(input.notes),
      );
    if (error) return createFailure(error);
    return insertPregnancy(patientId, input, outcome)(records, context);
  };
}

/** Never changes the status. `outcome` corrects the outcome of a closed pregnancy only. */
export function updatePregnancy(
  pregnancyId: string,
  { dating, notes }: PregnancyInput,
  outcome: Partial<Outcome> = {},
): Operation {
  return changePregnancy(pregnancyId, (pregnancy, _records, { today }) => {
    const corrected = pregnancy.status === 'closed' ? { ...pregnancy, ...outcome } : pregnancy;
    const { outcomeDate } = corrected;
    const isOutcomeDateChanged = outcomeDate && outcomeDate !== pregnancy.outcomeDate;
    const error = checkInput(
      validateEditedDating(pregnancy, { dating, outcomeDate }, today),
      isOutcomeDateChanged ? validateOutcomeDate(outcomeDate, dating, today) : undefined,
      validatePregnancyNotes(notes, pregnancy),
    );
    if (error) return createFailure(error);
    return createSuccess({ ...applyDating(corrected, dating, today), notes: normalizeText(notes) });
  });
}

export function recordOutcome(pregnancyId: string, outcome: Outcome, notes: string): Operation {
  return changePregnancy(pregnancyId, (pregnancy, records, context) => {
    const error =
      checkAccess('recordOutcome', records, context) ??
      checkInput(
        validateOutcomeDate(outcome.outcomeDate, getDating(pregnancy), context.today),
        validatePregnancyNotes(notes, pregnancy),
      );
    if (error) return createFailure(error);
    return createSuccess({
      ...pregnancy,
      ...outcome,
      status: 'closed',
      notes: normalizeText(notes),
    });
  });
}

export function reopenPregnancy(pregnancyId: string): Operation {
  return changePregnancy(pregnancyId, (pregnancy, records, context) => {
    const error =
      checkAccess('reopenPregnancy', records, context) ??
      checkNoActivePregnancy(records, pregnancy.patientId);
    if (error) return createFailure(error);
    return createSuccess({
      ...pregnancy,
      status: 'active',
      outcomeType: undefined,
      outcomeDate: undefined,
    });
  });
}

export function deletePregnancy(pregnancyId: string): Operation {
  return (records) =>
    createSuccess({
      ...records,
      pregnancies: records.pregnancies.filter(({ id }) => id !== pregnancyId),
    });
}
