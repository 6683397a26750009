import { test as baseTest, expect } from '@playwright/test';

export const FIXED_TODAY = '2025-03-02';

/** Fails a test on a console error, an uncaught exception or a request beyond loopback. */
export const test = baseTest.extend({
  expectedError: [undefined, { option: true }],
  page: async ({ page, expectedError }, runTest) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const isLocal = /^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url());
      if (!isLocal) problems.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems.filter((text) => !expectedError || !text.includes(expectedError))).toEqual([]);
  },
});

/** User actions on the preview, addressed by role and label. */
export function createUser(page) {
  const findField = (name) => page.getByRole('textbox', { name, exact: true });
  const pressRole = (role) => (name) =>
    page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .first()
      .click();

  return {
    page,
    findField,
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    press: pressRole('button'),
    choose: pressRole('radio'),
    openTab: pressRole('tab'),
    fill: (name, text) => findField(name).fill(text),

    async open(path, scenario = {}) {
      const query = new URLSearchParams({ today: FIXED_TODAY, ...scenario });
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    },

    /** `content` is a file's bytes, or an object to write as JSON. */
    async importFile(buttonName, content) {
      const buffer = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
      const pendingChooser = page.waitForEvent('filechooser');
      await pressRole('button')(buttonName);
      const file = { name: 'backup.json', mimeType: 'application/octet-stream', buffer };
      await (await pendingChooser).setFiles(file);
    },

    async swipeLeft(name) {
      const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
  };
}
