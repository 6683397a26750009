import { createDemoClinic, createSyntheticId } from '../../../dev/syntheticClinic';
import { FIXED_TODAY } from './preview';

// Every screen and state, as a path, a dev scenario and the steps that reach it.
// The screenshots and the accessibility scan both run over this list.

const toPatientPath = (screen, index) =>
  `/patient/${screen}?patientId=${createSyntheticId('patient', index)}`;
const toPregnancyPath = (screen, index, kind = 'active') =>
  `/pregnancy/${screen}?pregnancyId=${createSyntheticId(kind, index)}`;

const ELENA_INDEX = 4;
const NOOR_INDEX = 7;
const PRO = { plan: 'pro' };

function createDesktopBackup() {
  const { patients, pregnancies } = createDemoClinic(FIXED_TODAY);
  const [first, second, ...rest] = pregnancies;
  return {
    formatVersion: 1,
    source: 'desktop',
    exportedAt: '2025-02-28T16:00:00Z',
    patients: [...patients, { ...patients[0], id: 'added', fullName: 'Carmen Olmo' }],
    pregnancies: [
      { ...first, id: 'other', lmpDate: '2025-01-08', notes: 'Booked at the north clinic.' },
      { ...second, lmpDate: '2024-05-25', updatedAt: '2025-02-28T15:00:00Z' },
      ...rest,
    ],
  };
}

const enterLmp = (digits) => (user, t) => user.fill(t.dating.dateLabels.lmp, digits);
const pressButton = (selectName) => (user, t) => user.press(selectName(t));
const chooseMethod = (method) => (user, t) => user.choose(t.dating.methods[method]);
const enterScan = (digits, weeks, days) => async (user, t) => {
  await user.fill(t.dating.dateLabels.ultrasound, digits);
  await user.fill(t.ga.weeks, weeks);
  await user.fill(t.ga.days, days);
};
const importBackup = (changes) => (user, t) =>
  user.importFile(t.backup.import, { ...createDesktopBackup(), ...changes });
const pressSave = pressButton((t) => t.common.save);
const pressSubscribe = pressButton((t) => t.plan.subscribe);
const enterName = (name) => (user, t) => user.fill(t.patient.fullName, name);
const openPicker = [enterLmp('0110'), pressButton((t) => t.calculator.saveToPatient)];
const openConflict = [importBackup(), pressButton((t) => t.backup.merge)];

function defineState(name, path, scenario = {}, ...steps) {
  return { name, path, scenario: { clinic: 'demo', ...scenario }, steps };
}

// prettier-ignore
export const SCREEN_STATES = [
  defineState('welcome', '/', { clinic: 'device' }),
  defineState('calculator-empty', '/calculator'),
  defineState('calculator-lmp', '/calculator', {}, enterLmp('0110')),
  defineState('calculator-past-due', '/calculator', {}, enterLmp('1805')),
  defineState('calculator-error', '/calculator', {}, enterLmp('01012024')),
  defineState('calculator-reference', '/calculator', {}, enterLmp('0110'),
    (user, t) => user.fill(t.calculator.referenceDate, '15062025')),
  defineState('calculator-calendar', '/calculator', {},
    pressButton((t) => t.calendar.open(t.dating.dateLabels.lmp))),
  defineState('calculator-scan', '/calculator', {}, chooseMethod('ultrasound'), enterScan('0202', '12', '0')),
  defineState('calculator-redating', '/calculator', {}, chooseMethod('ultrasound'), enterScan('0203', '10', '3'),
    pressButton((t) => t.redating.addLmp), (user, t) => user.fill(t.redating.lmp, '1012')),
  defineState('calculator-crl', '/calculator', {}, chooseMethod('ultrasound'), enterScan('0202', '', ''),
    pressButton((t) => t.dating.useCrl), (user, t) => user.fill(t.dating.crl, '45')),
  defineState('calculator-ivf', '/calculator', {}, chooseMethod('embryoTransfer'),
    (user, t) => user.fill(t.dating.dateLabels.embryoTransfer, '2001')),
  defineState('calculator-due-date', '/calculator', {}, chooseMethod('knownDueDate'),
    (user, t) => user.fill(t.dating.dateLabels.knownDueDate, '0203')),
  defineState('picker', '/calculator', {}, ...openPicker),
  defineState('picker-confirm', '/calculator', {}, ...openPicker, pressButton(() => /Amara/)),
  defineState('patients', '/patients'),
  defineState('patients-empty', '/patients', { clinic: 'empty' }),
  defineState('patients-no-match', '/patients', {}, (user, t) => user.fill(t.patients.search, 'zz')),
  defineState('patients-long-names', '/patients', { clinic: 'longNames' }),
  defineState('patients-reminder', '/patients', { ...PRO, problem: 'unexported' }),
  defineState('patients-swipe', '/patients', {}, (user) => user.swipeLeft(/Lucía/)),
  defineState('patients-unreadable', '/patients', { problem: 'corrupt' },
    pressButton((t) => t.storage.continueWithoutSaving)),
  defineState('patient-new', '/patient/new'),
  defineState('patient-new-errors', '/patient/new', {}, (user, t) => user.fill(t.patient.birthDate, '3002'), pressSave),
  defineState('patient-new-duplicate', '/patient/new', {}, enterName('amara okafor'), enterLmp('0110')),
  defineState('patient-discard', '/patient/new', {}, enterName('Ana'), pressButton((t) => t.common.close)),
  defineState('patient-save-failed', '/patient/new', { problem: 'diskFull' }, enterName('Ana'), pressSave),
  defineState('patient-edit', toPatientPath('edit', ELENA_INDEX)),
  defineState('patient-delete', toPatientPath('edit', 0), { clinic: 'longNames' }, pressButton((t) => t.patient.delete)),
  defineState('patient-detail', toPatientPath('detail', ELENA_INDEX), PRO),
  defineState('patient-detail-free', toPatientPath('detail', 3)),
  defineState('patient-detail-review', toPatientPath('detail', 0), { clinic: 'longNames' }),
  defineState('patient-detail-lapsed', toPatientPath('detail', NOOR_INDEX), { plan: 'lapsed' }),
  defineState('history-menu', toPatientPath('detail', NOOR_INDEX), PRO, pressButton((t) => t.outcome.types.loss)),
  defineState('pregnancy-new', toPatientPath('new-pregnancy', NOOR_INDEX)),
  defineState('pregnancy-edit', toPregnancyPath('edit', 5)),
  defineState('pregnancy-edit-closed', toPregnancyPath('edit', ELENA_INDEX, 'closed')),
  defineState('pregnancy-past', toPatientPath('past-pregnancy', ELENA_INDEX), PRO),
  defineState('pregnancy-compare', toPregnancyPath('compare', ELENA_INDEX), {}, enterScan('0203', '19', '6')),
  defineState('outcome', toPregnancyPath('outcome', 1), PRO, (user, t) => user.choose(t.outcome.types.cesarean)),
  defineState('key-dates', toPregnancyPath('key-dates', ELENA_INDEX)),
  defineState('key-dates-print', toPregnancyPath('key-dates', ELENA_INDEX), {}, pressButton((t) => t.keyDates.printOrShare)),
  defineState('settings', '/settings'),
  defineState('settings-pro', '/settings', PRO),
  defineState('settings-grace', '/settings', { plan: 'grace', billing: 'unreachable' }),
  defineState('settings-lapsed', '/settings', { plan: 'lapsed' }),
  defineState('settings-delete-all', '/settings', {}, pressButton((t) => t.settings.deleteAll)),
  defineState('settings-set-aside', '/settings', { problem: 'wiped' },
    pressButton((t) => t.storage.startAgain), pressButton((t) => t.storage.startAgain)),
  defineState('methods', '/methods'),
  defineState('disclaimer', '/disclaimer'),
  defineState('paywall', '/patients', { clinic: 'limit' }, pressButton((t) => t.patients.add)),
  defineState('paywall-loading', '/paywall', { billing: 'slow' }),
  defineState('paywall-purchasing', '/paywall', { billing: 'slow' }, pressSubscribe),
  defineState('paywall-load-failed', '/paywall', { billing: 'unreachable' }),
  defineState('paywall-unavailable', '/paywall', { billing: 'unavailable' }),
  defineState('paywall-cancelled', '/paywall', { billing: 'cancelled' }, pressSubscribe),
  defineState('paywall-declined', '/paywall', { billing: 'declined' }, pressSubscribe),
  defineState('paywall-nothing-to-restore', '/paywall', {}, pressButton((t) => t.paywall.restore)),
  defineState('paywall-success', '/paywall', {}, pressSubscribe),
  defineState('backup', '/backup', PRO),
  defineState('backup-summary', '/backup', PRO, importBackup()),
  defineState('backup-conflict', '/backup', PRO, ...openConflict),
  defineState('backup-conflict-drop', '/backup', PRO, ...openConflict,
    (user, t) => user.choose(new RegExp(t.backup.conflictSides.local)), pressButton((t) => t.common.continue)),
  defineState('backup-replace', '/backup', PRO, importBackup(),
    (user, t) => user.choose(new RegExp(`^${t.backup.replace}`)), pressButton((t) => t.backup.replace)),
  defineState('backup-refused', '/backup', PRO, importBackup({ patients: [] })),
  defineState('recovery', '/', { problem: 'wiped' }),
  defineState('recovery-no-copy', '/', { problem: 'corrupt' }),
  defineState('recovery-restore', '/', { problem: 'wiped' }, pressButton((t) => t.storage.restoreCopy('02/03/2025'))),
  defineState('recovery-start-again', '/', { problem: 'wiped' }, pressButton((t) => t.storage.startAgain)),
  defineState('locked', '/patients', { problem: 'locked' }),
  defineState('not-found', '/unknown'),
  defineState('error', '/patient/new', { problem: 'crash' }),
];

/** Longer than the dial's sweep, which is the longest animation. */
const ANIMATION_END_MS = 700;

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_END_MS);
}

export async function reachState(user, { path, scenario, steps }, t) {
  await user.open(path, scenario);
  await user.page.getByRole('heading').first().waitFor();
  for (const runStep of steps) await runStep(user, t);
  await user.page.evaluate(() => document.activeElement.blur());
  await waitForAnimations(user.page);
}
