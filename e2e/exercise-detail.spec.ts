import { expect, test, type Locator, type Page } from '@playwright/test';

import { openApp, press } from './support/app-page';
import {
  getFrameCount,
  getGlCallCounts,
  recordGlCalls,
  waitForDisplayFrames,
  waitForNewFrame,
} from './support/gl-calls';

/** expo-gl 57 declares these with UNIMPL_NATIVE_METHOD and throws when one is called. */
const UNIMPLEMENTED_GL_METHODS = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];

async function openGobletSquat(page: Page): Promise<Locator> {
  await openApp(page, { sample: 'newUser' });
  await press(page, 'Library', 'tab');
  await page.getByLabel('Search exercises').fill('goblet squat');
  await press(page, /^Goblet Squat, /);
  return page.getByRole('img', { name: 'Coach animation' });
}

async function pauseCoach(page: Page): Promise<void> {
  await waitForNewFrame(page);
  await press(page, 'Pause');
  await waitForDisplayFrames(page, 3);
}

async function dragFromCenter(page: Page, target: Locator, x: number, y: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 6 });
  await page.mouse.up();
  await waitForDisplayFrames(page, 3);
}

test.beforeEach(({ page }) => recordGlCalls(page));

test('plays a real video, then falls back to the animation offline', async ({ page, context }) => {
  const coach = await openGobletSquat(page);
  await waitForNewFrame(page);

  await press(page, 'Video', 'radio');
  await expect(page.getByRole('img', { name: 'Exercise video' })).toBeVisible();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);

  // Another exercise, because Chromium would replay this one from its media cache.
  await press(page, 'Back');
  await context.setOffline(true);
  await page.getByLabel('Search exercises').fill('lateral raise');
  await press(page, /^Lateral Raise, /);
  await press(page, 'Video', 'radio');

  await expect(page.getByText('Video unavailable offline')).toBeVisible();
  const firstImage = await coach.screenshot();
  await expect.poll(async () => firstImage.equals(await coach.screenshot())).toBe(false);
});

test('a horizontal drag rotates the paused coach', async ({ page }) => {
  const coach = await openGobletSquat(page);
  await pauseCoach(page);
  const imageBefore = await coach.screenshot();

  await dragFromCenter(page, coach, 120, 0);

  expect(imageBefore.equals(await coach.screenshot())).toBe(false);
});

test('a vertical drag leaves the coach unrotated', async ({ page }) => {
  const coach = await openGobletSquat(page);
  await pauseCoach(page);
  const frameCount = await getFrameCount(page);

  await dragFromCenter(page, coach, 20, 120);

  expect(await getFrameCount(page)).toBe(frameCount);
});

test('draws no frames while paused', async ({ page }) => {
  await openGobletSquat(page);
  await pauseCoach(page);
  const frameCount = await getFrameCount(page);

  await waitForDisplayFrames(page, 10);

  expect(await getFrameCount(page)).toBe(frameCount);
});

test('draws no frames after its screen is closed', async ({ page }) => {
  await openGobletSquat(page);
  await waitForNewFrame(page);
  await press(page, 'Back');
  await waitForDisplayFrames(page, 3);
  const frameCount = await getFrameCount(page);

  await waitForDisplayFrames(page, 10);

  expect(await getFrameCount(page)).toBe(frameCount);
});

test('the scene calls no GL method that expo-gl lacks', async ({ page }) => {
  await openGobletSquat(page);
  await waitForNewFrame(page);

  const calledMethods = Object.keys(await getGlCallCounts(page));

  expect(calledMethods).toContain('drawElements');
  expect(calledMethods.filter((name) => UNIMPLEMENTED_GL_METHODS.includes(name))).toEqual([]);
});

test('shows the thumbnail when no GL context can be created', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  const coach = await openGobletSquat(page);

  await expect(coach.locator('img[src*="goblet-squat"]')).toBeVisible();
});
