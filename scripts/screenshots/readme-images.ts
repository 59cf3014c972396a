import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { advanceClock, loadSample, press } from '@/e2e/support/app-page';

import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';
import { getPlansWithItems, openPlayer, pressPlayerControl, waitForCoach } from './steps';

const OUTPUT_DIRECTORY = 'docs/images';
const WEBP_QUALITY = 88;

const README_SCENARIO: Scenario = {
  name: 'readme',
  async run({ page, capture }) {
    await waitForCoach(page);
    await capture('onboarding');

    await loadSample(page, 'typical');
    await page.getByText('Day 14 of 30').waitFor();
    await capture('home');
    await press(page, 'Library', 'tab');
    await capture('library');
    await press(page, 'Reports', 'tab');
    await capture('reports');

    await loadSample(page, 'typical', {
      plans: getPlansWithItems('typical', [
        { exerciseId: 'goblet-squat', reps: 12, rounds: 3 },
        { exerciseId: 'bent-over-row', reps: 12, rounds: 3 },
        { exerciseId: 'push-up', reps: 10, rounds: 3 },
        { exerciseId: 'plank', seconds: 40, rounds: 3 },
      ]),
    });
    await openPlayer(page, 'Start day 14');
    await pressPlayerControl(page, 'Skip warm-up');
    await pressPlayerControl(page, 'Start now');
    await advanceClock(page, 900);
    await capture('player');
  },
};

async function saveWebp(page: Page, stateName: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${stateName}.webp`),
    quality: WEBP_QUALITY,
  });
}

export async function captureReadmeImages(browser: Browser, baseUrl: string): Promise<void> {
  await runScenario(browser, README_SCENARIO, {
    baseUrl,
    // No status bar is drawn, so the insets are only a margin.
    device: { width: 390, height: 844, insets: { top: 12, bottom: 8 } },
    pixelRatio: 2,
    saveScreenshot: saveWebp,
  });
}
