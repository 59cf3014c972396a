import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { CHARACTER_IDS } from '@/lib/coach/character';
import { CHROMIUM_WEBGL_ARGUMENTS, findChromiumPath } from '@/scripts/chromium';

import { readCharacterFile } from '../motion/character-model';
import { FRAMES_PATH, type Shot, type Strip } from './render-protocol';

// ANGLE_BACKEND selects a GPU or another software rasterizer, such as `gl-egl` or `metal`.
const CHROMIUM_ARGUMENTS = process.env.ANGLE_BACKEND
  ? [`--use-angle=${process.env.ANGLE_BACKEND}`, '--enable-gpu', '--ignore-gpu-blocklist']
  : CHROMIUM_WEBGL_ARGUMENTS;

/** One headless Chromium that runs the app's scene. Await each call before making the next. */
export interface RenderHost {
  /** Returns premultiplied RGBA frames with the bottom row first. */
  renderFrames(shot: Shot): Promise<Buffer[]>;
  /** Returns a PNG. */
  renderSheet(strips: Strip[]): Promise<Buffer>;
}

export async function runWithRenderHost(task: (host: RenderHost) => Promise<void>): Promise<void> {
  let pixels: Buffer = Buffer.alloc(0);
  // Pixels travel over loopback HTTP, which is far faster than base64 through `page.evaluate`.
  const server = createServer(async (request, response) => {
    if (request.url === FRAMES_PATH) pixels = await buffer(request);
    response.writeHead(200, { 'content-type': 'text/html' }).end();
  });
  const [browser, script] = await Promise.all([
    chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS }),
    bundleRenderPage(),
  ]);

  try {
    const page = await browser.newPage();
    await page.goto(await startListening(server));
    await page.addScriptTag({ content: script });
    for (const character of CHARACTER_IDS) {
      await page.evaluate(({ id, file }) => window.renderPage.loadCharacter(id, file), {
        id: character,
        file: readCharacterFile(character),
      });
    }

    await task({
      async renderFrames(shot) {
        await page.evaluate((argument) => window.renderPage.postFrames(argument), shot);
        const frameByteCount = shot.width * shot.height * 4;
        return shot.cycleCounts.map((_, index) =>
          pixels.subarray(index * frameByteCount, (index + 1) * frameByteCount),
        );
      },
      async renderSheet(strips) {
        const dataUrl = await page.evaluate((argument) => window.renderPage.drawSheet(argument), strips);
        return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
      },
    });
  } finally {
    await browser.close();
    server.close();
  }
}

async function bundleRenderPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'render-page.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

async function startListening(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return `http://127.0.0.1:${address.port}/`;
}
