import { expect } from '@playwright/test';
import { createUser, test } from './support/preview';

async function printKeyDates(user, clinic, renameTo) {
  await user.open('/patients', { clinic });
  await user.press(/Lucía/);
  if (renameTo) {
    await user.press('Edit patient');
    await user.fill('Full name', renameTo);
    await user.press('Save');
  }
  await user.press('Key dates');
  await user.press('Print or save as PDF');
  const pendingTab = user.page.waitForEvent('popup');
  await user.press('Print');
  const tab = await pendingTab;
  await tab.waitForLoadState();
  return tab;
}

test('a patient named <img src=x> prints as that text', async ({ page }) => {
  const tab = await printKeyDates(createUser(page), 'demo', '<img src=x>');
  await expect(tab.locator('h2')).toHaveText('<img src=x> · HX-0417');
});

for (const format of ['A4', 'Letter']) {
  test(`key dates with a 120-character name fit on one ${format} page`, async ({ page }) => {
    const tab = await printKeyDates(createUser(page), 'longNames');
    const pdf = await tab.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('the number of mounted rows does not grow with the list', async ({ page }) => {
  const user = createUser(page);
  await user.open('/patients', { clinic: '10000' });
  const rows = page.getByRole('button', { name: /HX-/ });
  await rows.first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByRole('heading', { name: 'Post-term' })).not.toBeInViewport();
  expect(await rows.count()).toBeLessThan(40);
});

test('a list under another screen mounts no further rows', async ({ page }) => {
  const user = createUser(page);
  await user.open('/patients', { clinic: '1000' });
  await user.press(/HX-/);
  await user.press('Key dates');
  await user.findField('Falls on').waitFor();
  expect(await page.locator('[aria-label*="HX-"]').count()).toBeLessThan(40);
});

for (const width of [320, 359, 360, 375, 385]) {
  test(`no date is clipped at ${width} wide`, async ({ page }) => {
    const user = createUser(page);
    const listClippedTexts = () =>
      page
        .locator('input, [dir=auto]')
        .filter({ visible: true })
        .evaluateAll((elements) =>
          elements
            .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
            .map((element) => element.value ?? element.textContent),
        );
    await page.setViewportSize({ width, height: 800 });
    // Zeros are the widest digits.
    await user.open('/calculator', { clinic: 'demo', language: 'es', today: '2030-06-06' });
    await user.choose('FPP');
    await user.fill('FPP conocida', '06092030');
    const calculatorTexts = await listClippedTexts();
    await user.press('Fechas clave');
    await user.findField('Se cumple el').waitFor();
    expect([...calculatorTexts, ...(await listClippedTexts())]).toEqual([]);
  });
}

test('tapping outside a sheet dismisses it', async ({ page }) => {
  const user = createUser(page);
  await user.open('/settings', { clinic: 'demo' });
  await user.press('Delete all data');
  await page.getByRole('button', { name: 'Cancel' }).hover();
  await page.mouse.click(195, 100);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});
