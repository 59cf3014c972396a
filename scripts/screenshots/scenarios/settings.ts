import type { Page } from '@playwright/test';

import { press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { closeSheet, getSample, relaunchApp, scrollToText, setFakeMode } from '../steps';

async function chooseBackup(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from backup');
  await (await fileChooser).setFiles(filePath);
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings-screens',
    sample: 'typical',
    overrides: {
      settings: { ...getSample('typical').settings, hiddenExerciseIds: ['plank', 'push-up'] },
    },
    async run({ page, capture, captureScrolling }) {
      await press(page, 'Settings', 'tab');
      await captureScrolling('settings');
      await press(page, 'Delete all data');
      await capture('delete-all');
      await press(page, 'Cancel');
      await press(page, /^Hidden exercises/);
      await capture('hidden-exercises');
      await closeSheet(page);
      await press(page, /^My dumbbells/);
      await capture('dumbbells');
      await press(page, 'Back');
      await press(page, 'About Pairlift');
      await capture('about');
      await press(page, 'Back');
      await press(page, 'Edit profile');
      await captureScrolling('edit-profile');
      await press(page, 'Easy on knees', 'checkbox');
      await press(page, 'Save');
      await capture('regenerate-plan');
    },
  },
  {
    name: 'settings-services',
    sample: 'typical',
    async run({ page, capture }) {
      await press(page, 'Settings', 'tab');
      await setFakeMode(page, 'notifier', 'refuse');
      await press(page, 'Workout reminders', 'switch');
      await scrollToText(page, 'Workout reminders');
      await capture('reminders-refused');
      await setFakeMode(page, 'notifier', 'grant');
      await press(page, 'Workout reminders', 'switch');
      await setFakeMode(page, 'healthSync', 'refuse');
      await press(page, 'Sync to Apple Health', 'switch');
      await scrollToText(page, 'Health');
      await capture('health-refused');

      const download = page.waitForEvent('download');
      await press(page, 'Export backup');
      await chooseBackup(page, await (await download).path());
      await capture('restore-confirmation');
      await press(page, 'Cancel');
      await chooseBackup(page, 'package.json');
      await capture('restore-error');

      await page.evaluate('isDevPanelHidden = false');
      await relaunchApp(page);
      await press(page, 'Developer panel');
      await capture('developer-panel');
    },
  },
];
