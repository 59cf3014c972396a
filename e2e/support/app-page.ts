import type { Page } from '@playwright/test';

import type { SampleName } from '@/dev/sample-data';
import type { UserData } from '@/lib/domain/user-data';

interface OpenOptions {
  sample?: SampleName;
  overrides?: Partial<UserData>;
}

/** Opens the development entry, by default as a fresh install. */
export async function openApp(page: Page, { sample, overrides }: OpenOptions = {}): Promise<void> {
  await page.addInitScript('globalThis.isDevPanelHidden = true');
  // Fast Refresh would restart the page when the tests run against a development server.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto('/');
  await page.waitForFunction('globalThis.pairliftDev !== undefined');
  if (sample) await loadSample(page, sample, overrides);
}

export async function loadSample(
  page: Page,
  sample: SampleName,
  overrides: Partial<UserData> = {},
): Promise<void> {
  await page.evaluate(([name, data]) => globalThis.pairliftDev.loadSample(name, data), [
    sample,
    overrides,
  ] as const);
}

/** Moves the Player's clock forward without waiting. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((offsetMs) => {
    globalThis.pairliftDev.services.clock.monotonicOffsetMs += offsetMs;
  }, durationMs);
}

/** Clicks the visible control with this name; covered screens stay in the document. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
}
