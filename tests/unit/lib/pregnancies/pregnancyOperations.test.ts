import {
  addPastPregnancy,
  recordOutcome,
  reopenPregnancy,
  startPregnancy,
  updatePregnancy,
} from '@/lib/pregnancies/pregnancyOperations';
import {
  createDatingFromOutcome,
  getDefaultOutcomeDate,
  getOutcomeCaution,
} from '@/lib/pregnancies/pregnancyRules';
import {
  createClosedPregnancy,
  createContext,
  createPregnancy,
  createRecords,
  TODAY,
} from '../../../support/records';

const TRANSFER = { method: 'embryoTransfer', transferDate: '2025-01-20', embryoAgeDays: 5 };
const OUTCOME = { outcomeType: 'vaginal', outcomeDate: TODAY };
const FREE_CONTEXT = createContext({ isPro: false });

function createLmpInput(lmpDate, notes = '') {
  return { dating: { method: 'lmp', lmpDate }, notes };
}

/** Runs `operation` on one patient with `pregnancies`. Returns her last pregnancy, or the error. */
function runOperation(operation, ...pregnancies) {
  const result = operation(createRecords(...pregnancies), createContext());
  return result.ok ? result.value.pregnancies.at(-1) : result.error;
}

test('an embryo transfer is stored as its equivalent LMP, with the origin', () => {
  expect(runOperation(startPregnancy('p1', { dating: TRANSFER, notes: '' }))).toMatchObject({
    datingMethod: 'lmp',
    lmpDate: '2025-01-01',
    eddDate: '2025-10-08',
    datingOrigin: TRANSFER,
  });
});

test('a second active pregnancy is refused', () => {
  const error = runOperation(startPregnancy('p1', createLmpInput('2025-01-01')), createPregnancy());
  expect(error).toEqual({ code: 'activePregnancyExists' });
});

test('a lapsed user can start a pregnancy for a patient with none active', () => {
  const operation = startPregnancy('p1', createLmpInput('2025-01-01'));
  expect(operation(createRecords(createClosedPregnancy()), FREE_CONTEXT).ok).toBe(true);
});

test('a changed due date keeps the previous one and the date of the change', () => {
  expect(
    runOperation(updatePregnancy('g1', createLmpInput('2024-10-08')), createPregnancy()),
  ).toMatchObject({
    eddDate: '2025-07-15',
    previousEddDate: '2025-07-08',
    eddChangedOn: TODAY,
  });
});

test('a change of method drops the previous origin', () => {
  const pregnancy = createPregnancy({ lmpDate: '2025-01-01', datingOrigin: TRANSFER });
  const updated = runOperation(updatePregnancy('g1', createLmpInput('2024-12-20')), pregnancy);
  expect(updated).not.toHaveProperty('datingOrigin');
});

test('notes save on a pregnancy that is past 310 days', () => {
  const operation = updatePregnancy('g1', createLmpInput('2024-01-01', 'Called.'));
  expect(runOperation(operation, createPregnancy({ lmpDate: '2024-01-01' })).notes).toBe('Called.');
});

test('typed notes over 10,000 characters are refused', () => {
  const operation = updatePregnancy('g1', createLmpInput('2024-10-01', 'a'.repeat(10_001)));
  expect(runOperation(operation, createPregnancy()).inputError).toEqual({
    code: 'tooLong',
    maxLength: 10_000,
  });
});

test('imported notes over 10,000 characters do not block an edit', () => {
  const notes = 'a'.repeat(50_000);
  const operation = updatePregnancy('g1', createLmpInput('2024-10-02', notes));
  expect(runOperation(operation, createPregnancy({ notes })).notes).toBe(notes);
});

test.each([
  ['2022-04-20', 'startAfterOutcome'],
  ['2021-06-12', 'outOfObstetricRange'],
])('redating a closed pregnancy to %s fails with %s', (lmpDate, code) => {
  const error = runOperation(
    updatePregnancy('g0', createLmpInput(lmpDate)),
    createClosedPregnancy(),
  );
  expect(error.inputError).toEqual({ code });
});

test('a lapsed user can correct the outcome of a closed pregnancy', () => {
  const operation = updatePregnancy('g0', createLmpInput('2021-07-19'), { outcomeType: 'vaginal' });
  const result = operation(createRecords(createClosedPregnancy()), FREE_CONTEXT);
  expect(result.value.pregnancies[0].outcomeType).toBe('vaginal');
});

test('an outcome on the dating start closes the pregnancy', () => {
  const operation = recordOutcome('g1', { outcomeType: 'loss', outcomeDate: '2024-10-01' }, '');
  expect(runOperation(operation, createPregnancy()).status).toBe('closed');
});

test.each([
  ['2024-09-30', 'beforeDatingStart'],
  ['2025-03-03', 'futureDate'],
])('an outcome on %s fails with %s', (outcomeDate, code) => {
  const operation = recordOutcome('g1', { ...OUTCOME, outcomeDate }, '');
  expect(runOperation(operation, createPregnancy()).inputError).toEqual({ code });
});

test('reopening clears the outcome', () => {
  const { status, outcomeType, outcomeDate } = runOperation(
    reopenPregnancy('g0'),
    createClosedPregnancy(),
  );
  expect({ status, outcomeType, outcomeDate }).toEqual({ status: 'active' });
});

test('reopening is refused while another pregnancy is active', () => {
  const error = runOperation(reopenPregnancy('g0'), createClosedPregnancy(), createPregnancy());
  expect(error).toEqual({ code: 'activePregnancyExists' });
});

test('a past pregnancy is created closed beside an active one', () => {
  const input = { dating: createDatingFromOutcome('2022-04-19', 274), notes: '' };
  const operation = addPastPregnancy('p1', input, { ...OUTCOME, outcomeDate: '2022-04-19' });
  expect(runOperation(operation, createPregnancy())).toMatchObject({
    status: 'closed',
    eddDate: '2022-04-25',
  });
});

test.each([
  ['recordOutcome', recordOutcome('g1', OUTCOME, '')],
  ['reopenPregnancy', reopenPregnancy('g0')],
  ['addPastPregnancy', addPastPregnancy('p1', createLmpInput('2024-10-01'), OUTCOME)],
])('%s needs Pro', (action, operation) => {
  const records = createRecords(createClosedPregnancy(), createPregnancy());
  expect(operation(records, FREE_CONTEXT).error).toEqual({ code: 'proRequired', action });
});

test.each([
  ['2024-05-13', TODAY],
  ['2024-05-12', undefined],
])('with an LMP of %s, the outcome date defaults to %s', (lmpDate, expectedDate) => {
  expect(getDefaultOutcomeDate({ method: 'lmp', lmpDate }, TODAY)).toBe(expectedDate);
});

test.each([
  ['vaginal', 308, undefined],
  ['vaginal', 309, 'over44Weeks'],
  ['cesarean', 140, undefined],
  ['cesarean', 139, 'birthBefore20Weeks'],
  ['loss', 60, undefined],
])('a %s outcome at %i days has the caution %s', (outcomeType, gaDays, expectedCaution) => {
  expect(getOutcomeCaution(outcomeType, gaDays)).toBe(expectedCaution);
});
