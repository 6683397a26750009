import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { en } from '../../src/i18n/en';
import { createUser, test } from './support/preview';
import { reachState, SCREEN_STATES } from './support/screenStates';

const MIN_TARGET_SIZE = 44;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function listSmallTargets(page) {
  const controls = page.locator(
    '[role=button], [role=radio], [role=switch], [role=tab], input, textarea',
  );
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

test.use({ expectedError: 'Simulated crash' });

for (const state of SCREEN_STATES) {
  test(`${state.name} meets the accessibility rules`, async ({ page }) => {
    await reachState(createUser(page), state, en);
    expect({
      seriousViolations: await listSeriousViolations(page),
      smallTargets: await listSmallTargets(page),
    }).toEqual({ seriousViolations: [], smallTargets: [] });
  });
}
