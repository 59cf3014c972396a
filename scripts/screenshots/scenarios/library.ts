import { press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { closeSheet, scrollToText, waitForCoach } from '../steps';

export const LIBRARY_SCENARIOS: Scenario[] = [
  {
    name: 'library',
    sample: 'typical',
    async run({ page, capture, captureScrolling }) {
      const searchField = page.getByLabel('Search exercises');
      await press(page, 'Library', 'tab');
      await capture('list');
      await press(page, 'Filters');
      await capture('filters');
      await closeSheet(page);
      await searchField.fill('goblet squat');
      await press(page, /^Goblet Squat,/);
      await waitForCoach(page);
      await captureScrolling('exercise');
      await page.route('**/*.mp4', (route) => route.fulfill({ body: '' }));
      await press(page, 'Video', 'radio');
      await capture('video-offline');
      await press(page, 'Add to routine');
      await capture('add-to-routine');
      await closeSheet(page);
      await press(page, 'Back');
      await searchField.fill('archer push');
      await capture('no-matches');
      await press(page, 'Show in Bodyweight');
      await press(page, /^Archer/);
      await capture('locked-exercise');
    },
  },
  {
    name: 'routines',
    sample: 'newUser',
    async run({ page, capture }) {
      await scrollToText(page, 'Create a routine');
      await capture('empty');
      await press(page, 'Create a routine');
      await press(page, 'Save');
      await capture('editor-errors');
      await press(page, 'Add exercises');
      const rows = page.getByRole('checkbox', { name: /Beginner/ }).filter({ visible: true });
      for (const rowIndex of [0, 1, 2]) await rows.nth(rowIndex).click();
      await capture('picker');
      await press(page, 'Add 3 exercises');
      await page.getByLabel('Routine name').fill('Arms day');
      await capture('editor');
      await press(page, /reps: /);
      await capture('amount');
      await press(page, 'Cancel');
      await press(page, /^Remove /);
      await capture('undo');
      await press(page, 'Save');
      await capture('saved');
    },
  },
];
