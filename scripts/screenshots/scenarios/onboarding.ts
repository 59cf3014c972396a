import type { Page } from '@playwright/test';

import { loadSample, press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { relaunchApp, waitForCoach } from '../steps';

async function editStoredText(
  page: Page,
  collectionName: string,
  [searchText, replacement]: [string, string],
): Promise<void> {
  await page.evaluate(
    async ([name, search, replace]) => {
      const { storage } = globalThis.pairliftDev.services;
      for (const key of await storage.getAllKeys()) {
        const text = key.endsWith(`/${name}`) && (await storage.getItem(key));
        if (text) await storage.setItem(key, text.replace(search, replace));
      }
    },
    [collectionName, searchText, replacement],
  );
}

export const ONBOARDING_SCENARIOS: Scenario[] = [
  {
    name: 'onboarding',
    async run({ page, capture, captureScrolling }) {
      await waitForCoach(page);
      await capture('welcome');
      await press(page, 'Get started');
      await press(page, 'Female', 'radio');
      await capture('gender');
      await press(page, 'Continue');
      await capture('goal');
      await press(page, 'Continue');
      await capture('level');
      await press(page, 'Continue');
      await press(page, 'Arms', 'checkbox');
      await capture('focus');
      await press(page, 'Continue');
      await press(page, 'No jumping', 'checkbox');
      await capture('limitations');
      await press(page, 'Continue');
      await press(page, 'lb, ft', 'radio');
      await page.getByLabel('Height, feet').fill('9');
      await press(page, 'Continue');
      await capture('height-error');
      await page.getByLabel('Height, feet').fill('5');
      await press(page, 'Continue');
      await capture('weight');
      await press(page, 'Skip');
      await capture('skip');
      await press(page, 'Keep going');
      await press(page, 'Continue');
      await captureScrolling('plan');
    },
  },
  {
    name: 'storage-faults',
    sample: 'typical',
    async run({ page, capture }) {
      await page.getByText('Day 14 of 30').waitFor();
      await editStoredText(page, 'routines', ['"name"', '"damaged"']);
      await relaunchApp(page);
      await capture('partial-data');
      await editStoredText(page, 'profile', ['{', '']);
      await relaunchApp(page);
      await waitForCoach(page);
      await capture('recovery');
      await loadSample(page, 'typical');
      await press(page, 'Settings', 'tab');
      await page.evaluate('void (pairliftDev.services.storage.setItem = () => Promise.reject())');
      await press(page, '1.25×', 'radio');
      await capture('write-error');
    },
  },
];
