import { expect, test } from '@playwright/test';

import { openApp, press } from './support/app-page';

const QUESTION_COUNT_BEFORE_HEIGHT = 5;

test('dragging the height ruler to its end stops at 250 cm', async ({ page }) => {
  await openApp(page);
  await press(page, 'Get started');
  for (let index = 0; index < QUESTION_COUNT_BEFORE_HEIGHT; index += 1) {
    await press(page, 'Continue');
  }
  const heightField = page.getByLabel('Height', { exact: true });
  await heightField.fill('245');

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(5, 400, { steps: 10 });
  await page.mouse.up();

  await expect(heightField).toHaveValue('250');
});
