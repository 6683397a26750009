import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createUser, test } from '../e2e/support/preview';
import { reachState, SCREEN_STATES, waitForAnimations } from '../e2e/support/screenStates';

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

const LARGE_TEXT_VARIANT = { ...LANGUAGES[1], ...SIZES[1], colorScheme: 'light', name: 'text200' };

/** A browser has no system text size. This doubles the text, within the app's own caps. */
function doubleTextSize(page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll('[dir=auto], input, textarea')];
    const styles = texts.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const size = parseFloat(fontSize);
      const isFixed =
        fontFamily.includes('ionicons') || size > 40 || /^\p{Lu}{2}$/u.test(element.textContent);
      const isLimited =
        size >= 28 || element.closest('[role=tab]') || /^(Pro|\d+\/10)$/.test(element.textContent);
      const scale = [isFixed && 1, isLimited && 1.25, size >= 20 && 1.6, 2].find(Boolean);
      return { fontSize: `${size * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` };
    });
    texts.forEach((element, index) => Object.assign(element.style, styles[index]));
  });
}

/** Scrolls the current screen or sheet by most of a page. Resolves with false at its end. */
function scrollPage(page) {
  return page.evaluate(() => {
    const scroller = [...document.querySelectorAll('div')].findLast(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]') &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    if (!scroller) return false;
    const previousTop = scroller.scrollTop;
    scroller.scrollTop += scroller.clientHeight * 0.85;
    return scroller.scrollTop - previousTop > 40;
  });
}

for (const { language, locale, t, colorScheme, name, viewport, insets } of [
  ...VARIANTS,
  LARGE_TEXT_VARIANT,
]) {
  const variantName = `${language}-${colorScheme}-${name}`;

  test.describe(variantName, () => {
    test.use({ locale, colorScheme, viewport, expectedError: 'Simulated crash' });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await reachState(createUser(page), state, t);

        if (name === LARGE_TEXT_VARIANT.name) {
          await doubleTextSize(page);
          await waitForAnimations(page);
        }

        const pathPrefix = `screenshots/${variantName}/${state.name}`;
        await page.screenshot({ path: `${pathPrefix}.png` });
        for (let pageNumber = 2; await scrollPage(page); pageNumber++) {
          await page.screenshot({ path: `${pathPrefix}.page${pageNumber}.png` });
        }
      });
    }
  });
}
