import { createRecords } from '../support/records';
import {
  advanceTime,
  createPhone,
  launchApp,
  PRO,
  renderApp,
  screen,
  selectFile,
} from '../support/renderApp';

const LOCK_TITLE = 'Gestara is locked';
const LOCKED_PHONE = { records: createRecords(), settings: { appLockEnabled: true } };

async function resumeAfter(app, durationMs) {
  app.phone.acceptsAuthentication = false;
  await app.setAppState('background');
  await advanceTime(durationMs);
  await app.setAppState('active');
}

describe('the app lock', () => {
  test.each(['/patients', '/patient/detail?patientId=p1'])(
    'hides %s on a cold start',
    async (path) => {
      await renderApp(path, { ...LOCKED_PHONE, acceptsAuthentication: false });
      expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
      expect(screen.queryByText('Ana Ruiz')).toBeNull();
    },
  );

  test('opens with Unlock after a failed attempt', async () => {
    const { user, phone } = await renderApp('/patients', {
      ...LOCKED_PHONE,
      acceptsAuthentication: false,
    });
    phone.acceptsAuthentication = true;
    await user.press('Unlock');
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test('stays closed when authentication throws', async () => {
    const { user, services } = await renderApp('/patients', {
      ...LOCKED_PHONE,
      acceptsAuthentication: false,
    });
    services.deviceLock.isEnrolled = () => Promise.reject(new Error('No keystore.'));
    await user.press('Unlock');
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('does not close after 59 seconds in the background', async () => {
    await resumeAfter(await renderApp('/patients', LOCKED_PHONE), 59_000);
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test('covers an open sheet after a minute in the background', async () => {
    const app = await renderApp('/patient/edit?patientId=p1', LOCKED_PHONE);
    await app.user.press('Delete patient');
    await resumeAfter(app, 60_000);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/Ana Ruiz/)).toBeNull();
  });

  test('keeps a draft under it', async () => {
    const app = await renderApp('/patient/new', LOCKED_PHONE);
    await app.user.type('Full name', 'Eva Gil');
    await resumeAfter(app, 60_000);
    app.phone.acceptsAuthentication = true;
    await app.user.press('Unlock');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Eva Gil');
  });

  test('opens with a notice when the passcode was removed', async () => {
    await renderApp('/patients', { ...LOCKED_PHONE, hasPasscode: false });
    expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
  });

  test('is closed when the settings are unreadable', async () => {
    await renderApp('/patients', { rawValues: { settings: '{' }, acceptsAuthentication: false });
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('is still closed on the launch after a failed read of the settings', async () => {
    const phone = await createPhone({ ...LOCKED_PHONE, acceptsAuthentication: false });
    const app = await launchApp(phone, '/patients', { unreadableKeys: ['settings'] });
    await app.restart('/patients');
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('is turned on in Settings on the free tier', async () => {
    const app = await renderApp('/settings');
    await app.user.toggle('App lock');
    app.phone.acceptsAuthentication = false;
    await app.restart('/');
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('is not turned off without authentication', async () => {
    const { user, phone } = await renderApp('/settings', LOCKED_PHONE);
    phone.acceptsAuthentication = false;
    await user.toggle('App lock');
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('needs a passcode on the phone', async () => {
    const { user } = await renderApp('/settings', { hasPasscode: false });
    await user.toggle('App lock');
    expect(screen.getByText('Set a passcode first')).toBeOnTheScreen();
  });
});

describe('the privacy cover', () => {
  test('hides patients by default while the app is inactive', async () => {
    const app = await renderApp('/patients', { records: createRecords() });
    await app.setAppState('inactive');
    expect(screen.queryByText('Ana Ruiz')).toBeNull();
  });

  test('can be turned off', async () => {
    const app = await renderApp('/settings', { records: createRecords() });
    await app.user.toggle('Privacy cover');
    await app.user.openTab('Patients');
    await app.setAppState('inactive');
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test.each([
    ['Patients', true],
    ['Calculator', false],
  ])("on %s, the system's screen protection is %s", async (tab, expected) => {
    const { user, services } = await renderApp('/settings');
    await user.openTab(tab);
    expect(services.screenPrivacy.setProtected).toHaveBeenLastCalledWith(expected);
  });
});

test('cached files are removed at launch and on resume', async () => {
  const app = await renderApp('/patients');
  await resumeAfter(app, 1000);
  expect(app.services.fileExchange.removeExpiredFiles).toHaveBeenCalledTimes(2);
});

test('a full clinical flow makes no network request', async () => {
  const networkSpies = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => {
    const spy = jest.fn();
    Object.defineProperty(globalThis, name, { value: spy, configurable: true });
    return spy;
  });
  const { user, phone } = await renderApp('/calculator', { entitlement: PRO });
  await user.type('Last period', '0106');
  await user.press('Save to patient');
  await user.type('Full name', 'Eva Gil');
  await user.press('Save');
  await user.press('Record outcome');
  await user.choose('Vaginal delivery');
  await user.press('Save and close pregnancy');
  await user.press('Back');
  await user.openTab('Settings');
  await user.press('Backup');
  await user.press('Export backup');
  selectFile(phone, phone.sharedFile.bytes);
  await user.press('Import backup');
  await user.press('Merge');

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(networkSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
