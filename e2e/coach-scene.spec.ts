import { expect, test } from '@playwright/test';

import { buildPlan, buildSettings } from '@/test/builders';

import { advanceClock, openApp, press } from './support/app-page';
import { getGlCallCounts, recordGlCalls, waitForNewFrame } from './support/gl-calls';

test('changes motions in the Player without allocating GL objects', async ({ page }) => {
  const items = ['goblet-squat', 'push-up'].map((exerciseId) => ({
    exerciseId,
    reps: 10,
    rounds: 1,
  }));
  await recordGlCalls(page);
  await openApp(page, {
    sample: 'newUser',
    overrides: { plans: [buildPlan({ items })], settings: buildSettings() },
  });
  await press(page, 'Start day 1');
  await expect(page.getByRole('timer')).toBeVisible();
  await advanceClock(page, 11_000);
  await expect(page.getByRole('timer', { name: '10 reps' })).toBeVisible();
  await waitForNewFrame(page);
  const { createBuffer, createProgram, createVertexArray } = await getGlCallCounts(page);

  await press(page, 'Done');
  await expect(page.getByText('Push-Up', { exact: true }).last()).toBeVisible();
  await waitForNewFrame(page);

  expect(await getGlCallCounts(page)).toMatchObject({
    createBuffer,
    createProgram,
    createVertexArray,
  });
});
