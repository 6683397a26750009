import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createUser, test } from './support/preview';

const SEARCH_FIELD = 'Search name or record number';

async function bookPatient(user, fullName, lmpDigits) {
  await user.fill('Full name', fullName);
  await user.fill('Last period', lmpDigits);
  await user.press('Save');
  await user.findField(SEARCH_FIELD).waitFor();
}

async function openPatient(user, fullName) {
  await user.fill(SEARCH_FIELD, fullName);
  await user.press(new RegExp(`^${fullName}`));
}

test('records survive bookings, a purchase, a lapse and a change of phone', async ({
  page,
  browser,
}) => {
  test.slow();
  const user = createUser(page);
  let backupBytes;

  await test.step('book 15 patients, and subscribe at the eleventh', async () => {
    await user.open('/');
    await user.press('I understand');
    await user.press('Add patient');
    await bookPatient(user, 'Late Delivery', '1005');
    for (let number = 2; number <= 15; number++) {
      await user.press('Add patient');
      if (number === 11) {
        await user.press('Subscribe');
        await user.press('Continue');
      }
      await bookPatient(user, `Patient ${number}`, `${number + 9}12`);
    }
    await expect(user.findText('15 active pregnancies')).toBeVisible();
  });

  await test.step('redate one by a scan', async () => {
    await openPatient(user, 'Patient 15');
    await user.press('Compare with a scan');
    await user.fill('Scan date', '0203');
    await user.fill('Weeks', '8');
    await user.choose(/Use the scan/);
    await user.press('Save');
    await user.press('Back');
  });

  await test.step('record a delivery some days late', async () => {
    await openPatient(user, 'Late Delivery');
    await user.press('Record outcome');
    await user.choose('Vaginal delivery');
    await user.fill('Outcome date', '2502');
    await user.press('Save and close pregnancy');
    await user.press('Back');
  });

  await test.step('export, and then lapse', async () => {
    await user.openTab('Settings');
    await user.press('Backup');
    const pendingDownload = page.waitForEvent('download');
    await user.press('Export backup');
    backupBytes = await readFile(await (await pendingDownload).path());
    // The fake store forgets the purchase on a reload.
    await user.open('/settings');
    await expect(user.findText('Pro has ended')).toBeVisible();
    await user.openTab('Patients');
    await expect(user.findText('15/10')).toBeVisible();
  });

  await test.step('import on a new phone', async () => {
    const newUser = createUser(await browser.newPage());
    await newUser.open('/backup', { plan: 'pro' });
    await newUser.press('I understand');
    await newUser.importFile('Import backup', backupBytes);
    await newUser.press('Merge');
    await newUser.press('Back');
    await newUser.openTab('Patients');
    await openPatient(newUser, 'Late Delivery');
    await expect(newUser.findText('25/02/2025 · at 41w 4d')).toBeVisible();
    await newUser.press('Back');
    await openPatient(newUser, 'Patient 15');
    await expect(
      newUser.findText('Previous due date 30/09/2025 · changed on 02/03/2025'),
    ).toBeVisible();
  });
});
