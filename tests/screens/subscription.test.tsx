import { unavailableBilling } from '@/services/billing';
import {
  createClinic,
  createClosedPregnancy,
  createPregnancy,
  createRecords,
  NOW,
} from '../support/records';
import {
  advanceTime,
  createPhone,
  LAPSED,
  launchApp,
  PRO,
  renderApp,
  screen,
} from '../support/renderApp';

const DETAIL_PATH = '/patient/detail?patientId=p1';
const HOUR_MS = 3_600_000;

function createExpiredPro(msSinceExpiry) {
  return { isPro: true, expiresAt: new Date(Date.parse(NOW) - msSinceExpiry).toISOString() };
}

describe('each lock opens the Paywall with its reason', () => {
  test.each([
    [DETAIL_PATH, 'Record outcome, needs Pro', 'Recording an outcome is part of Pro.'],
    [DETAIL_PATH, 'Outcomes and history, needs Pro', 'Pregnancy history is part of Pro.'],
    ['/settings', 'Backup, needs Pro', 'Backups are part of Pro.'],
    ['/backup', 'Export backup', 'Backups are part of Pro.'],
    ['/backup', 'Import backup', 'Importing a backup is part of Pro.'],
  ])('%s: %s', async (path, buttonName, expectedReason) => {
    const { user } = await renderApp(path, { records: createRecords(createPregnancy()) });
    await user.press(buttonName);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('Reopen, for a lapsed user', async () => {
    const { user } = await renderApp(DETAIL_PATH, {
      records: createRecords(createClosedPregnancy()),
      entitlement: LAPSED,
    });
    await user.press('Caesarean section');
    await user.press('Reopen, needs Pro');
    expect(screen.getByText('Reopening a pregnancy is part of Pro.')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('returns to the draft that hit the limit, which then saves', async () => {
    const { user, phone } = await renderApp('/patient/new', { records: createClinic(10) });
    await user.type('Full name', 'Eva Gil');
    await user.press('Save');
    await user.press('Subscribe');
    await user.press('Continue');
    await user.press('Save');
    expect((await phone.readRecords()).patients[10].fullName).toBe('Eva Gil');
  });

  test('goes on to the screen that was locked', async () => {
    const { user } = await renderApp(DETAIL_PATH, { records: createRecords(createPregnancy()) });
    await user.press('Record outcome, needs Pro');
    await user.press('Subscribe');
    await user.press('Continue');
    expect(screen.getByRole('button', { name: 'Save and close pregnancy' })).toBeOnTheScreen();
  });

  test('of the monthly offer is cached for an offline restart', async () => {
    const app = await renderApp('/paywall');
    await app.user.choose(/Monthly/);
    await app.user.press('Subscribe');
    app.phone.isOffline = true;
    await app.restart('/settings');
    expect(screen.getByText('Active until 01/04/2025')).toBeOnTheScreen();
  });

  test('shows Subscribe as busy while the store answers', async () => {
    const { user, phone } = await renderApp('/paywall');
    phone.billing.setMode('slow');
    await user.press('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  test.each([
    ['cancelled', /purchase was cancelled/],
    ['declined', /payment was declined/],
    ['unreachable', /store could not be reached/],
  ])('that is %s says so and stays on the Paywall', async (mode, expectedMessage) => {
    const { user, phone } = await renderApp('/paywall');
    phone.billing.setMode(mode);
    await user.press('Subscribe');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not overwritten by a check that answers later', async () => {
    const phone = await createPhone();
    let answerCheck;
    phone.billing.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
    const { user } = await launchApp(phone, '/paywall');
    await user.press('Subscribe');
    answerCheck({ isPro: false });
    await advanceTime();
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});

describe('the offers', () => {
  test('show as loading, and fail after 8 seconds', async () => {
    await renderApp('/paywall', { billingMode: 'slow' });
    await advanceTime(7000);
    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText(/plans could not be loaded/)).toBeOnTheScreen();
  });

  test('load on Retry after a failure', async () => {
    const { user, phone } = await renderApp('/paywall', { billingMode: 'unreachable' });
    phone.billing.setMode('normal');
    await user.press('Try again');
    expect(screen.getByText('€29.99')).toBeOnTheScreen();
  });

  test('leave Restore available after a failure', async () => {
    await renderApp('/paywall', { billingMode: 'unreachable' });
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
  });

  test('are unavailable with the production billing service', async () => {
    await renderApp('/paywall', { billing: unavailableBilling });
    expect(screen.getByText(/Subscriptions are not available in this version/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    const { user } = await renderApp('/paywall');
    await user.press('Restore purchases');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
  });

  test('in Settings grants a subscription bought on another phone', async () => {
    const { user, phone } = await renderApp('/settings');
    await phone.billing.purchase('pro-yearly');
    await user.press('Restore');
    expect(screen.getByText('Active until 02/03/2026')).toBeOnTheScreen();
  });
});

describe('the entitlement check', () => {
  test('runs again when Settings opens', async () => {
    const { user, phone } = await renderApp('/patients');
    await phone.billing.purchase('pro-yearly');
    await user.openTab('Settings');
    expect(screen.getByText('Active until 02/03/2026')).toBeOnTheScreen();
  });

  test('ends Pro at once on a successful "not Pro"', async () => {
    const phone = await createPhone({ entitlement: PRO });
    phone.billing.getEntitlement = async () => ({ isPro: false });
    await launchApp(phone, '/settings');
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
  });

  test('ignores a slow answer that comes after the 8-second timeout', async () => {
    const phone = await createPhone();
    await phone.billing.purchase('pro-yearly');
    phone.billing.setMode('slow');
    await launchApp(phone, '/settings');
    await advanceTime(11_000);
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('is not attempted while offline', async () => {
    const phone = await createPhone({ isOffline: true });
    jest.spyOn(phone.billing, 'getEntitlement');
    await launchApp(phone, '/settings');
    expect(phone.billing.getEntitlement).not.toHaveBeenCalled();
  });

  test('offline, Pro holds just before the end of the grace period', async () => {
    await renderApp('/settings', {
      entitlement: createExpiredPro(72 * HOUR_MS - 30_000),
      isOffline: true,
    });
    expect(screen.getByText(/Pro continues until 02\/03\/2025/)).toBeOnTheScreen();
  });

  test('offline, Pro lapses just after the end of the grace period, with the app open', async () => {
    await renderApp('/settings', {
      entitlement: createExpiredPro(72 * HOUR_MS - 30_000),
      isOffline: true,
    });
    await advanceTime(60_000);
    expect(screen.getByRole('button', { name: 'Backup, needs Pro' })).toBeOnTheScreen();
  });
});
