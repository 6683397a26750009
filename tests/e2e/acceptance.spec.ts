import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createUser, test } from './support/preview';

// Check 11 needs a phone's airplane mode, so it runs under the phone presets only.

const DEMO = { clinic: 'demo' };
const PRO_DEMO = { clinic: 'demo', plan: 'pro' };

let user;

test.beforeEach(({ page }) => {
  user = createUser(page);
});

function listRowLabels() {
  return user.page
    .getByRole('button', { name: /HX-/ })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel).sort());
}

test('1: an LMP of 2024-10-01 gives 21w 5d and EDD 2025-07-08', async () => {
  await user.open('/calculator', DEMO);
  await user.findField('Last period').pressSequentially('01102024');
  await expect(user.findText('21w 5d')).toBeVisible();
  await expect(user.findText('08/07/2025')).toBeVisible();
});

test('2: a scan of 2025-02-02 at 12w 0d gives 16w 0d and EDD 2025-08-17', async () => {
  await user.open('/calculator', DEMO);
  await user.choose('Ultrasound');
  await user.fill('Scan date', '2025-02-02');
  await user.fill('Weeks', '12');
  await expect(user.findText('16w 0d')).toBeVisible();
  await expect(user.findText('17/08/2025')).toBeVisible();
});

test('3: an LMP of tomorrow shows an error and no result', async () => {
  await user.open('/calculator', DEMO);
  await user.fill('Last period', '03032025');
  await expect(user.findText('This date cannot be in the future.')).toBeVisible();
  await expect(user.findText('No result yet')).toBeVisible();
});

test('4: a patient saved after the first launch is there after a reload', async ({ page }) => {
  await user.open('/');
  await user.press('I understand');
  await expect(user.findText('No patients yet')).toBeVisible();
  await user.press('Add patient');
  await user.fill('Full name', 'Test A');
  await user.press('Save');
  await expect(page.getByRole('button', { name: 'Test A' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Test A' })).toBeVisible();
});

test('5: a patient at 38w is under Term, above one at 30w under Third trimester', async () => {
  await user.open('/patients', DEMO);
  const offsets = [];
  for (const text of ['Term', '38w 2d', 'Third trimester', '30w 4d']) {
    offsets.push((await user.findText(text).boundingBox()).y);
  }
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
});

test('6: with 10 patients on the free tier, "+" opens the Paywall', async () => {
  await user.open('/patients', { clinic: 'limit' });
  await user.press('Add patient');
  await expect(user.findText('You have reached 10 patients on the free plan.')).toBeVisible();
  await user.press('Close');
  await expect(user.findText('10/10')).toBeVisible();
});

test('7: a caesarean today moves the pregnancy to history', async ({ page }) => {
  await user.open('/patients', PRO_DEMO);
  await user.press(/María José/);
  await user.press('Record outcome');
  await user.choose('Caesarean section');
  await user.press('Save and close pregnancy');
  await expect(user.findText('02/03/2025 · at 38w 2d')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New pregnancy' })).toBeEnabled();
});

test('8: export, delete all data and Replace restore every row', async ({ page }) => {
  await user.open('/patients', PRO_DEMO);
  await expect.poll(listRowLabels).toHaveLength(8);
  const rowLabels = await listRowLabels();
  await user.openTab('Settings');
  await user.press('Backup');
  const pendingDownload = page.waitForEvent('download');
  await user.press('Export backup');
  const bytes = await readFile(await (await pendingDownload).path());
  await user.press('Back');
  await user.press('Delete all data');
  await user.press('Delete');

  await user.press('Backup');
  await expect(user.findText('There are no patients to export yet.')).toBeVisible();
  await user.importFile('Import backup', bytes);
  await user.choose(/^Replace/);
  await user.press('Replace');
  await user.findText('Replace all records?').waitFor();
  await user.press('Replace');
  await user.press('Back');
  await user.openTab('Patients');
  await expect.poll(listRowLabels).toEqual(rowLabels);
});

test('9: a file with formatVersion 2 is refused and the data is unchanged', async () => {
  await user.open('/backup', PRO_DEMO);
  await user.importFile(
    'Import backup',
    await readFile('tests/fixtures/backups/invalid-format-version.json'),
  );
  await expect(user.findText('Unrecognised backup file')).toBeVisible();
  await user.press('Close');
  await expect(user.findText('One file with 8 patients and 10 pregnancies.')).toBeVisible();
});

test('10: switching from Spanish to English changes the labels and not the data', async () => {
  await user.open('/settings', { ...DEMO, language: 'es' });
  await user.choose('English');
  await user.openTab('Patients');
  await expect(user.findText('7 active pregnancies')).toBeVisible();
});

test('12: swiping to delete a patient removes both of her pregnancies', async () => {
  await user.open('/patients', PRO_DEMO);
  await user.swipeLeft(/Amara/);
  await user.press('Delete');
  await user.findText('Delete this patient?').waitFor();
  await user.press('Delete');
  await user.openTab('Settings');
  await user.press('Backup');
  await expect(user.findText('One file with 7 patients and 8 pregnancies.')).toBeVisible();
});
