import { expect, type Locator, type Page, test } from '@playwright/test';

import { buildRoutine } from '@/test/builders';

import { openApp, press } from './support/app-page';

function getHandle(page: Page, exerciseName: string): Locator {
  return page.getByLabel(new RegExp(`^Reorder ${exerciseName},`));
}

async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('dragging a row to the end reorders the saved routine', async ({ page }) => {
  await openApp(page, { sample: 'newUser', overrides: { routines: [buildRoutine()] } });
  await press(page, /^Morning, 3 exercises/);
  await getHandle(page, 'Bodyweight Squat').hover();
  const plankCentre = await getCentre(getHandle(page, 'Plank'));

  await page.mouse.down();
  await page.mouse.move(plankCentre.x, plankCentre.y + 20, { steps: 30 });
  // The other rows make room while the pointer is still down.
  await expect
    .poll(async () => (await getCentre(getHandle(page, 'Plank'))).y)
    .toBeLessThan(plankCentre.y - 100);
  await page.mouse.up();
  await expect(page.getByLabel('Reorder Bodyweight Squat, position 3')).toBeVisible();
  await press(page, 'Save');
  await press(page, /^Morning, 3 exercises/);

  await expect(page.getByLabel('Reorder Push-Up, position 1')).toBeVisible();
  await expect(page.getByLabel('Reorder Plank, position 2')).toBeVisible();
  await expect(page.getByLabel('Reorder Bodyweight Squat, position 3')).toBeVisible();
});
