import type { Browser, Page } from '@playwright/test';

import { openApp } from '@/e2e/support/app-page';

import { freezeAnimations, scaleText, scrollDown, waitForLayout } from './page-layout';
import type { Scenario } from './scenario';

export interface Device {
  width: number;
  height: number;
  /** The status bar and the home indicator, which the browser reports as safe-area insets. */
  insets: { top: number; bottom: number };
}

interface RunOptions {
  baseUrl: string;
  device: Device;
  pixelRatio?: number;
  textScale?: number;
  saveScreenshot(page: Page, stateName: string): Promise<unknown>;
}

const MAX_SCROLL_PAGE_COUNT = 6;

/** Saves a screenshot of each state, and one named `failure` before it rejects. */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  { baseUrl, device, pixelRatio = 1, textScale = 1, saveScreenshot }: RunOptions,
): Promise<void> {
  const page = await browser.newPage({
    baseURL: baseUrl,
    viewport: { width: device.width, height: device.height },
    deviceScaleFactor: pixelRatio,
  });
  // A development server bundles the app during the first navigation.
  page.setDefaultNavigationTimeout(180_000);
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.message}`));
  await freezeAnimations(page);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });

  async function capture(stateName: string): Promise<void> {
    await waitForLayout(page);
    if (textScale !== 1) {
      await scaleText(page, textScale);
      await waitForLayout(page);
    }
    await saveScreenshot(page, stateName);
  }

  async function captureScrolling(stateName: string): Promise<void> {
    for (let pageIndex = 0; pageIndex < MAX_SCROLL_PAGE_COUNT; pageIndex += 1) {
      await capture(stateName);
      if (!(await scrollDown(page))) return;
    }
  }

  try {
    await openApp(page, scenario);
    await scenario.run({ page, capture, captureScrolling });
  } catch (error) {
    await saveScreenshot(page, 'failure');
    throw error;
  } finally {
    await page.close();
  }
}
