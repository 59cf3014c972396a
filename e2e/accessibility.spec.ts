import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { freezeAnimations, waitForLayout } from '@/scripts/screenshots/page-layout';
import { SCENARIOS } from '@/scripts/screenshots/scenario-list';

import { openApp } from './support/app-page';

const SCENARIO_NAMES = [
  'onboarding',
  'home-plan',
  'player-sets',
  'library',
  'routines',
  'reports-history',
  'settings-screens',
  'premium-paywall',
];

/** The rules that have a counterpart on a phone. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  ':is(button, [role=checkbox], [role=radio], [role=tab], [role=link]):not([aria-hidden=true] *)';
/** Seven columns of 44 pt do not fit a card at this width, so calendar dates are narrower. */
const CALENDAR_DATE_PATTERN = /^\w+day \d+ \w+ \d{4}/;
/** On a development server, the body map's library passes native props to SVG elements. */
const BODY_MAP_WARNING_PATTERN = /Unknown event handler property|true accessible accessible/;

test.use({ viewport: { width: 320, height: 568 } });

async function findRuleViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? '',
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return targets
    .filter(({ label, width, height }) => {
      const size = CALENDAR_DATE_PATTERN.test(label) ? height : Math.min(width, height);
      return size < MIN_TARGET_SIZE;
    })
    .map(({ label, width, height }) => `${label}: ${width}×${height}`);
}

/** Ignores text in a view that scrolls sideways, such as a row of chips or a ruler. */
function findOverflowingText(page: Page): Promise<string[]> {
  return page.locator('body [dir]').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left >= 0 && right <= innerWidth) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (parent.role === 'slider' || getComputedStyle(parent).overflowX === 'auto')
            return false;
        }
        return true;
      })
      .map((element) => element.textContent ?? ''),
  );
}

for (const scenario of SCENARIOS.filter(({ name }) => SCENARIO_NAMES.includes(name))) {
  test(`every state of ${scenario.name} is accessible on the smallest screen`, async ({ page }) => {
    const errors: string[] = [];
    page.on('pageerror', ({ message }) => errors.push(message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await freezeAnimations(page);
    await openApp(page, scenario);

    async function checkState(stateName: string): Promise<void> {
      await waitForLayout(page);
      expect.soft(await findRuleViolations(page), `${stateName}: axe rules`).toEqual([]);
      expect.soft(await findSmallTargets(page), `${stateName}: small targets`).toEqual([]);
      expect.soft(await findOverflowingText(page), `${stateName}: overflow`).toEqual([]);
    }
    await scenario.run({ page, capture: checkState, captureScrolling: checkState });

    expect(errors.filter((text) => !BODY_MAP_WARNING_PATTERN.test(text))).toEqual([]);
  });
}
