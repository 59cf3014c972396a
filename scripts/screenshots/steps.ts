import type { Page } from '@playwright/test';

import type { DevServices } from '@/dev/create-dev-services';
import { createSampleData, type SampleName } from '@/dev/sample-data';
import { advanceClock, press } from '@/e2e/support/app-page';
import { systemClock } from '@/lib/adapters/clock';
import type { PlanItem } from '@/lib/domain/plan';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/domain/workout/player-reducer';
import { EMPTY_USER_DATA, type UserData } from '@/lib/domain/user-data';

type FakeName = 'billing' | 'notifier' | 'healthSync' | 'adSlot';

const COACH_START_DURATION_MS = 2000;

/** Returns a sample's collections, from which a scenario derives its `overrides`. */
export function getSample(name: SampleName): UserData {
  return { ...EMPTY_USER_DATA, ...createSampleData(name, systemClock.getLocalDate()) };
}

/** Returns the sample's plans with `items` on every training day. */
export function getPlansWithItems(name: SampleName, items: PlanItem[]): UserData['plans'] {
  return getSample(name).plans.map((plan) => ({
    ...plan,
    days: plan.days.map((day) => (day.rest ? day : { ...day, items })),
  }));
}

/** The mode lasts until the next relaunch. */
export async function setFakeMode<Name extends FakeName>(
  page: Page,
  name: Name,
  mode: DevServices[Name]['mode'],
): Promise<void> {
  await page.evaluate(`pairliftDev.services.${name}.mode = '${mode}'`);
}

export async function relaunchApp(page: Page, dayCount = 0): Promise<void> {
  await page.evaluate((count) => globalThis.pairliftDev.advanceDays(count), dayCount);
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

/** A sheet stays in the document, and takes taps, until it has animated out. */
export async function closeSheet(page: Page, buttonName: string | RegExp = 'Close'): Promise<void> {
  await press(page, buttonName);
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

/** Stops the Player's clock first, so that only `advanceClock` moves the workout on. */
export async function openPlayer(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).waitFor();
  await page.evaluate(`{
    const { clock } = pairliftDev.services;
    clock.getMonotonicMs = () => clock.monotonicOffsetMs;
  }`);
  await press(page, buttonName);
  await waitForCoach(page);
}

export async function pressPlayerControl(page: Page, name: string | RegExp): Promise<void> {
  await advanceClock(page, DOUBLE_TAP_INTERVAL_MS + 1);
  await press(page, name);
}

/** Software WebGL needs a moment to compile the shaders for the first frame. */
export async function waitForCoach(page: Page): Promise<void> {
  await page.locator('canvas').filter({ visible: true }).waitFor();
  await page.waitForTimeout(COACH_START_DURATION_MS);
}
