import { createClinic, createPatient, encodeBackup } from '../support/records';
import {
  advanceTime,
  createPhone,
  launchApp,
  renderApp,
  screen,
  selectFile,
} from '../support/renderApp';

const UNREADABLE_TITLE = 'Your data could not be read';
const RESTORE_COPY = 'Restore the copy from 02/03/2025';
const CORRUPT_PHONE = { records: createClinic(2), rawValues: { pregnancies: '[{"id":' } };

async function restartAfterWipe() {
  const app = await renderApp('/patients', { records: createClinic(2) });
  await app.setAppState('background');
  app.phone.device.wipe();
  return app.restart('/');
}

async function startAgainAfterWipe() {
  const app = await restartAfterWipe();
  await app.user.press('Start again');
  await app.user.press('Start again');
  await app.user.press('I understand');
  return app;
}

describe('after a silent wipe', () => {
  test('the notice comes before the first-launch screen', async () => {
    await restartAfterWipe();
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test('the recovery copy restores every record', async () => {
    const { user, phone } = await restartAfterWipe();
    await user.press(RESTORE_COPY);
    await user.press('Restore');
    expect(await phone.readRecords()).toEqual(createClinic(2));
  });

  test('the lock does not fail open', async () => {
    const app = await restartAfterWipe();
    app.phone.acceptsAuthentication = false;
    await app.restart('/');
    expect(screen.queryByRole('button', { name: RESTORE_COPY })).toBeNull();
  });

  test('the copy that "Start again" set aside merges from Settings, on the free tier', async () => {
    const { user, phone } = await startAgainAfterWipe();
    await user.openTab('Settings');
    await user.press(RESTORE_COPY);
    await user.press('Merge');
    expect(await phone.readRecords()).toEqual(createClinic(2));
  });

  test('"Delete all data" says that the set-aside copy goes too, and removes it', async () => {
    const { user, phone } = await startAgainAfterWipe();
    await user.openTab('Settings');
    await user.press('Delete all data');
    expect(screen.getByText(/data set aside .* is deleted too/)).toBeOnTheScreen();

    await user.press('Delete');
    expect(phone.recoveryFiles.size).toBe(0);
  });
});

describe('after a failed read', () => {
  test('the calculator works, under a persistent notice', async () => {
    const { user } = await renderApp('/calculator', CORRUPT_PHONE);
    await user.press('Continue without saving');
    await user.type('Last period', '0110');
    expect(screen.getByText('21w 5d')).toBeOnTheScreen();
    expect(screen.getByText(/saving is paused/)).toBeOnTheScreen();
  });

  test('no setting, entitlement check or save writes to the disk', async () => {
    const phone = await createPhone({ records: createClinic(2) });
    const diskBefore = phone.device.readDisk();
    const { user } = await launchApp(phone, '/settings', { unreadableKeys: ['pregnancies'] });
    await user.press('Continue without saving');
    await user.choose('Dark');
    await user.press('Delete all data');
    await user.press('Delete');
    await advanceTime(10_000);

    expect(screen.getByText(/Saving is paused/)).toBeOnTheScreen();
    expect(phone.device.readDisk()).toBe(diskBefore);
  });

  test('cancelling "Start again" writes nothing', async () => {
    const { user, phone } = await renderApp('/', CORRUPT_PHONE);
    const diskBefore = phone.device.readDisk();
    await user.press('Start again');
    await user.press('Cancel');
    expect(phone.device.readDisk()).toBe(diskBefore);
  });

  test('a free user can import a backup of any size', async () => {
    const { user, phone } = await renderApp('/', CORRUPT_PHONE);
    selectFile(phone, encodeBackup(createClinic(12)));
    await user.press('Import backup');
    await user.press('Restore');
    expect(await phone.readRecords()).toEqual(createClinic(12));
  });

  test('a draft survives the recovery that its Save led to', async () => {
    const { user, phone } = await renderApp('/patient/new', CORRUPT_PHONE);
    await user.press('Continue without saving');
    await user.type('Full name', 'Eva Gil');
    await user.press('Save');
    await user.press('See options');
    await user.press('Start again');
    await user.press('Start again');
    await user.press('Save');
    expect((await phone.readRecords()).patients).toMatchObject([{ fullName: 'Eva Gil' }]);
  });
});

test("a deleted patient's name is in no key and no recovery file", async () => {
  const patients = [createPatient(), createPatient({ id: 'p2', fullName: 'Eva Gil' })];
  const app = await renderApp('/patient/edit?patientId=p1', {
    records: { patients, pregnancies: [] },
  });
  await advanceTime(5000);
  await app.user.press('Delete patient');
  await app.user.press('Delete');

  const storedTexts = [app.phone.device.readDisk(), ...app.phone.recoveryFiles.values()];
  expect(storedTexts.map((text) => text.match(/Ana Ruiz|Eva Gil/g))).toEqual([
    ['Eva Gil'],
    ['Eva Gil'],
  ]);
});

test('an invalid entitlement falls back to the free plan, with a notice', async () => {
  await renderApp('/settings', { rawValues: { entitlement: '{"isPro":"yes"}' }, isOffline: true });
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.getByText(/could not be read and were reset/)).toBeOnTheScreen();
});

test('a setting that cannot be saved applies, with a notice', async () => {
  const fault = { kind: 'diskFull', stepIndex: 0 };
  const { user } = await launchApp(await createPhone(), '/settings', { fault });
  await user.choose('Español');
  expect(screen.getByText(/No se pudieron guardar los ajustes/)).toBeOnTheScreen();
});
