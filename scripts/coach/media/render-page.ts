// Runs in Chromium: `render-host.ts` bundles this file and calls `window.renderPage`.
import { decodeCharacter, type CharacterId } from '@/lib/coach/character';
import {
  createCoachScene,
  type CoachScene,
  type CoachSceneOptions,
  type CoachSubject,
} from '@/lib/coach/scene/coach-scene';

import {
  FRAMES_PATH,
  SHEET_WIDTH,
  STRIP_LABEL_HEIGHT,
  type Shot,
  type Strip,
} from './render-protocol';

interface Surface {
  gl: WebGL2RenderingContext;
  scene: CoachScene;
}

const characters = new Map<CharacterId, Pick<CoachSubject, 'mesh' | 'bones'>>();
const surfaces = new Map<string, Surface>();

function getSurface(options: CoachSceneOptions): Surface {
  const key = JSON.stringify(options);
  const surface = surfaces.get(key) ?? createSurface(options);
  surfaces.set(key, surface);
  return surface;
}

function createSurface(options: CoachSceneOptions): Surface {
  const gl = document.createElement('canvas').getContext('webgl2');
  if (!gl) throw new Error('Chromium created no WebGL 2 context');
  return { gl, scene: createCoachScene(gl, options) };
}

function drawShot(
  { character, motion, cycleCounts, width, height, options }: Shot,
  onFrame: (gl: WebGL2RenderingContext, frameIndex: number) => void,
): void {
  const body = characters.get(character);
  if (!body) throw new Error(`character ${character} is not loaded`);

  const { gl, scene } = getSurface(options);
  gl.canvas.width = width;
  gl.canvas.height = height;
  const subject = { ...body, motion, isMirrored: false };
  cycleCounts.forEach((cycleCount, frameIndex) => {
    scene.drawFrame({ subject, cycleCount, rotationDegrees: 0, width, height });
    onFrame(gl, frameIndex);
  });
}

async function postFrames(shot: Shot): Promise<void> {
  const { width, height, cycleCounts } = shot;
  const frameByteCount = width * height * 4;
  const pixels = new Uint8Array(frameByteCount * cycleCounts.length);
  drawShot(shot, (gl, frameIndex) => {
    const offset = frameIndex * frameByteCount;
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels, offset);
  });
  // Playwright's request tracking copies an array body into its protocol, but not a Blob.
  await fetch(FRAMES_PATH, { method: 'POST', body: new Blob([pixels]) });
}

function drawSheet(strips: Strip[]): string {
  const sheet = document.createElement('canvas');
  sheet.width = SHEET_WIDTH;
  sheet.height = strips.reduce((sum, strip) => sum + strip.height, 0);
  const context = sheet.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('Chromium created no 2D context');

  context.fillRect(0, 0, sheet.width, sheet.height);
  context.fillStyle = 'white';
  for (const strip of strips) {
    drawStrip(context, strip);
    context.translate(0, strip.height);
  }
  return sheet.toDataURL('image/png');
}

function drawStrip(context: CanvasRenderingContext2D, { label, shots }: Strip): void {
  context.font = 'bold 14px sans-serif';
  context.fillText(label, 4, STRIP_LABEL_HEIGHT - 4);
  context.font = '10px sans-serif';

  let cellIndex = 0;
  for (const shot of shots) {
    const columnCount = Math.floor(SHEET_WIDTH / shot.width);
    drawShot(shot, (gl, frameIndex) => {
      const x = (cellIndex % columnCount) * shot.width;
      const y = STRIP_LABEL_HEIGHT + Math.floor(cellIndex / columnCount) * shot.height;
      context.drawImage(gl.canvas, x, y);
      context.fillText(shot.cycleCounts[frameIndex].toFixed(2), x + 3, y + 11);
      cellIndex++;
    });
  }
}

window.renderPage = {
  loadCharacter: (character, file) => {
    characters.set(character, { mesh: decodeCharacter(file), bones: file.bones });
  },
  postFrames,
  drawSheet,
};
