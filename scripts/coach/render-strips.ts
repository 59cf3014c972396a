// Usage: npm run coach:strips -- [--camera 90,5] [--times 0,0.25,0.5] [--large] [animationKey…]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { CameraAngle } from '@/lib/coach/scene/framing';

import { prepareMotions } from './media/prepare-motions';
import { runWithRenderHost } from './media/render-host';
import { createStrip, groupIntoSheets } from './media/strip-layout';
import { readCompiledFile } from './motion/motion-files';

const OUTPUT_DIRECTORY = 'output/strips';

function parseNumbers(optionName: string, text: string): number[] {
  const numbers = text.split(',').map(Number);
  if (numbers.some(Number.isNaN)) {
    throw new Error(`--${optionName} must be comma-separated numbers, received ${text}`);
  }
  return numbers;
}

function parseCamera(text: string): CameraAngle {
  const [azimuthDegrees, elevationDegrees = 8] = parseNumbers('camera', text);
  return { azimuthDegrees, elevationDegrees };
}

async function renderStrips(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      camera: { type: 'string' },
      times: { type: 'string' },
      large: { type: 'boolean', default: false },
    },
  });
  const options = {
    camera: values.camera === undefined ? undefined : parseCamera(values.camera),
    cycleCounts: values.times === undefined ? undefined : parseNumbers('times', values.times),
    isLarge: values.large,
  };

  const keys = prepareMotions(positionals);
  const strips = keys.map((key) => ({
    key,
    ...createStrip(key, readCompiledFile(key), options),
  }));

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runWithRenderHost(async (host) => {
    for (const sheet of groupIntoSheets(strips)) {
      // Naming a sheet after its first key keeps concurrent runs from overwriting each other.
      const name = [sheet[0].key, values.camera, values.large && 'large'].filter(Boolean).join('.');
      const outputPath = path.resolve(OUTPUT_DIRECTORY, `${name}.png`);
      writeFileSync(outputPath, await host.renderSheet(sheet));
      console.log(`${outputPath}: ${sheet.map(({ key }) => key).join(', ')}`);
    }
  });
}

void renderStrips();
