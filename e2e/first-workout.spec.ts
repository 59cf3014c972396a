import { expect, type Locator, type Page, test } from '@playwright/test';

import { buildPlan, buildSettings } from '@/test/builders';

import { advanceClock, openApp, press } from './support/app-page';
import { waitForDisplayFrames } from './support/gl-calls';

const ONBOARDING_STEP_COUNT = 7;
/** Longer than any run of timed phases between two reps sets. */
const LONG_WAIT_MS = 30 * 60_000;

async function completeOnboarding(page: Page): Promise<void> {
  await press(page, 'Get started');
  await press(page, 'Female', 'radio');
  for (let stepIndex = 0; stepIndex < ONBOARDING_STEP_COUNT; stepIndex += 1) {
    await press(page, 'Continue');
  }
  await press(page, 'Start my plan');
}

async function finishWorkout(page: Page): Promise<void> {
  const doneButton = page.getByRole('button', { name: 'Done', exact: true });
  const homeButton = page.getByRole('button', { name: 'Back to Home' });
  await expect(page.getByRole('timer')).toBeVisible();
  for (;;) {
    await advanceClock(page, LONG_WAIT_MS);
    await expect(doneButton.or(homeButton)).toBeVisible();
    if (await homeButton.isVisible()) return;
    await doneButton.click();
    await expect(doneButton).toBeHidden();
  }
}

async function hasMoved(page: Page, canvas: Locator): Promise<boolean> {
  const firstFrame = await canvas.screenshot();
  await waitForDisplayFrames(page, 10);
  return !firstFrame.equals(await canvas.screenshot());
}

test('goes from first launch to day 2 after a reload', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);

  await press(page, 'Start day 1');
  await finishWorkout(page);
  await expect(page.getByRole('heading', { name: 'Day 1 complete!' })).toBeVisible();
  await press(page, 'Back to Home');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Start day 2' })).toBeVisible();
});

test('moves the coach during a set and holds it still on pause', async ({ page }) => {
  const plan = buildPlan({ items: [{ exerciseId: 'goblet-squat', reps: 10, rounds: 1 }] });
  await openApp(page, {
    sample: 'newUser',
    overrides: { plans: [plan], settings: buildSettings() },
  });
  await press(page, 'Start day 1');
  const canvas = page.getByRole('img', { name: 'Coach animation' }).locator('canvas');
  await expect(canvas).toBeVisible();
  await advanceClock(page, 11_000);
  await expect(page.getByRole('timer', { name: '10 reps' })).toBeVisible();
  await expect.poll(() => hasMoved(page, canvas)).toBe(true);

  await press(page, 'Pause');

  await expect(page.getByText('Paused')).toBeVisible();
  await waitForDisplayFrames(page, 10);
  expect(await hasMoved(page, canvas)).toBe(false);
});
