import { expect, type Page } from '@playwright/test';

type CallCounts = Partial<Record<string, number>>;

declare global {
  var glCallCounts: CallCounts;
}

/** Counts every WebGL call by method name. Call it before opening the app. */
export async function recordGlCalls(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.glCallCounts = {};
    const prototype = WebGL2RenderingContext.prototype;
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof value !== 'function') continue;
      const countingMethod = new Proxy(value, {
        apply(method, context, methodArguments) {
          globalThis.glCallCounts[name] = (globalThis.glCallCounts[name] ?? 0) + 1;
          return Reflect.apply(method, context, methodArguments);
        },
      });
      Reflect.set(prototype, name, countingMethod);
    }
  });
}

export function getGlCallCounts(page: Page): Promise<CallCounts> {
  return page.evaluate(() => globalThis.glCallCounts);
}

/** The scene clears the drawing buffer once per frame. */
export async function getFrameCount(page: Page): Promise<number> {
  return (await getGlCallCounts(page)).clear ?? 0;
}

export async function waitForDisplayFrames(page: Page, frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function waitForNewFrame(page: Page): Promise<void> {
  const frameCount = await getFrameCount(page);
  await expect.poll(() => getFrameCount(page)).toBeGreaterThan(frameCount);
}
