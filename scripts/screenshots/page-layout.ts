import type { Page } from '@playwright/test';

/** Keeps the last rows of one screenshot in the next. */
const SCROLL_OVERLAP = 40;
/** The Player's numerals and the Onboarding rulers' values opt out of font scaling. */
const MIN_FIXED_FONT_SIZE = 56;
/** Lets views that measure themselves, such as sheets and charts, render again. */
const SETTLE_DURATION_MS = 500;

/**
 * The coach redraws only when the frame time changes, so a constant time gives the same pose in
 * every run and spares software WebGL. With reduced motion, transitions end without that time.
 */
export async function freezeAnimations(page: Page): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(`{
    const requestFrame = requestAnimationFrame;
    requestAnimationFrame = (callback) => requestFrame(() => callback(0));
  }`);
}

export async function waitForLayout(page: Page): Promise<void> {
  await page.getByRole('heading').or(page.getByRole('timer')).first().waitFor();
  // The lower part of a long screen mounts in a background render.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 })),
  );
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // An image outside the viewport loads lazily.
      const { top, bottom } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight;
    }),
  );
}

/** Scrolls the view under the screen's centre by one page. Returns false at its end. */
export function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate((overlap) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && !['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
      element = element.parentElement;
    }
    if (!element) return false;
    const previousTop = element.scrollTop;
    element.scrollTop += element.clientHeight - overlap;
    return element.scrollTop - previousTop > overlap;
  }, SCROLL_OVERLAP);
}

/**
 * Emulates the system text size, which a browser does not apply to pixel sizes. The result is
 * stricter than a phone, because `maxFontSizeMultiplier` and `adjustsFontSizeToFit` are ignored.
 */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate(
    ([scale, minFixedFontSize]) => {
      const selector = 'body [dir], input, textarea';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const isIcon = !fontFamily.includes('Inter');
        const isFixed = parseFloat(fontSize) >= minFixedFontSize || element.closest('[role=tab]');
        if (isIcon || isFixed || element.dataset.scaled) continue;
        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    },
    [textScale, MIN_FIXED_FONT_SIZE],
  );
}
