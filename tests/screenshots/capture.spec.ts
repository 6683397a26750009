import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createUser, test } from '../e2e/support/preview';
import { reachState, SCREEN_STATES } from '../e2e/support/screenStates';

// Writes screenshots/<language>-<scheme>-<size>/<state>.png. Narrow a run with --grep.

const LANGUAGES = [
  { language: 'en', locale: 'en-GB', t: en },
  { language: 'es', locale: 'es-ES', t: es },
];
const SIZES = [
  { name: '390', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: '320', viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
];
const VARIANTS = LANGUAGES.flatMap((language) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    SIZES.map((size) => ({ ...language, colorScheme, ...size })),
  ),
);

/** Scrolls the current screen or sheet by most of a page. Resolves with false at its end. */
function scrollPage(page) {
  return page.evaluate(() => {
    const scroller = [...document.querySelectorAll('div')].findLast(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]') &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    if (!scroller) return false;
    const previousTop = scroller.scrollTop;
    scroller.scrollTop += scroller.clientHeight * 0.85;
    return scroller.scrollTop - previousTop > 40;
  });
}

for (const { language, locale, t, colorScheme, name, viewport, insets } of VARIANTS) {
  const variantName = `${language}-${colorScheme}-${name}`;

  test.describe(variantName, () => {
    test.use({ locale, colorScheme, viewport, expectedError: 'Simulated crash' });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await reachState(createUser(page), state, t);

        const pathPrefix = `screenshots/${variantName}/${state.name}`;
        await page.screenshot({ path: `${pathPrefix}.png` });
        for (let pageNumber = 2; await scrollPage(page); pageNumber++) {
          await page.screenshot({ path: `${pathPrefix}.page${pageNumber}.png` });
        }
      });
    }
  });
}
