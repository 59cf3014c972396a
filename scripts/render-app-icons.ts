/** Draws the Pairlift mark, a pair of dumbbells with one lifted, into assets/images/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '@/constants/theme';

import { findChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

function drawDumbbell(x: number, y: number, color: string): string {
  const plates = `
    <rect x="-124" y="-196" width="248" height="100" rx="32"/>
    <rect x="-86" y="-272" width="172" height="62" rx="26"/>`;
  return `
    <g transform="translate(${x} ${y})" fill="${color}">
      <rect x="-34" y="-110" width="68" height="220"/>
      ${plates}
      <g transform="rotate(180)">${plates}</g>
    </g>`;
}

function drawMark(scale: number, lowerColor: string, upperColor: string): string {
  return `
    <g transform="scale(${scale}) rotate(18)">
      ${drawDumbbell(-132, 95, lowerColor)}
      ${drawDumbbell(132, -95, upperColor)}
    </g>`;
}

const BACKGROUND = `
  <linearGradient id="background" x1="1" y1="0" x2="0.2" y2="1">
    <stop stop-color="${colors.track}"/>
    <stop offset="1" stop-color="${colors.screen}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;

const ICON = BACKGROUND + drawMark(0.92, colors.foreground, colors.accent);

const IMAGES = [
  { name: 'icon', size: 1024, content: ICON },
  // Screens show the icon at up to 84 pt.
  { name: 'logo', size: 256, content: ICON },
  // Android may crop an adaptive icon to the central 61% of its width.
  { name: 'adaptive-icon', size: 1024, content: drawMark(0.62, colors.foreground, colors.accent) },
  { name: 'splash-icon', size: 512, content: drawMark(0.76, colors.foreground, colors.accent) },
  // Android uses only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, content: drawMark(1.15, 'white', 'white') },
];

async function renderAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    for (const { name, size, content } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(
        `<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">${content}</svg>`,
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderAppIcons();
