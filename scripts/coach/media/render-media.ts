import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import {
  calculateInputHash,
  listStaleFiles,
  readManifest,
  writeManifest,
  type MediaFile,
} from './media-files';
import { runWithRenderHost, type RenderHost } from './render-host';
import { renderUniqueFrames } from './unique-frames';

/** One host idles while its frames are copied and encoded, so several keep the cores busy. */
const HOST_COUNT = Math.min(3, availableParallelism());
const MIN_FILES_PER_HOST = 4;

/** Renders the stale ones of `files`. The manifest is saved after each, so a run can be resumed. */
export async function renderMediaFiles(directory: string, files: MediaFile[]): Promise<void> {
  mkdirSync(directory, { recursive: true });
  const manifest = readManifest(directory);
  const queue = listStaleFiles(directory, files);
  const staleCount = queue.length;
  const startTimeMs = performance.now();

  async function renderQueue(host: RenderHost): Promise<void> {
    for (let file = queue.shift(); file; file = queue.shift()) {
      const outputPath = path.join(directory, file.fileName);
      const frames: Buffer[] = [];
      for (const shot of file.shots) frames.push(...(await renderUniqueFrames(host, shot)));
      await encodeFrames(file, frames, outputPath);
      manifest[file.fileName] = calculateInputHash(file);
      writeManifest(directory, manifest);
      console.log(`${outputPath}: ${formatKilobytes(statSync(outputPath).size)}`);
    }
  }

  const hostCount = Math.min(HOST_COUNT, Math.ceil(staleCount / MIN_FILES_PER_HOST));
  await Promise.all(Array.from({ length: hostCount }, () => runWithRenderHost(renderQueue)));

  const elapsedSeconds = Math.round((performance.now() - startTimeMs) / 1000);
  const byteCount = readdirSync(directory)
    .map((fileName) => statSync(path.join(directory, fileName)).size)
    .reduce((sum, size) => sum + size, 0);
  console.log(
    `Rendered ${staleCount} of ${files.length} files in ${elapsedSeconds} s; ${directory} holds ${formatKilobytes(byteCount)}`,
  );
}

/** Deletes the generated files that no entry of `files` accounts for. */
export function removeOrphans(directory: string, files: readonly MediaFile[]): void {
  const manifest = readManifest(directory);
  const fileNames = new Set(files.map((file) => file.fileName));
  for (const fileName of Object.keys(manifest).filter((name) => !fileNames.has(name))) {
    rmSync(path.join(directory, fileName), { force: true });
    delete manifest[fileName];
  }
  writeManifest(directory, manifest);
}

/** Metro bundles only assets that a static `require` names. Each is registered on first use. */
export function writeAssetIndex(directory: string, exportName: string, scriptName: string): void {
  const entries = Object.keys(readManifest(directory)).map(
    (fileName) => `  '${path.parse(fileName).name}': () => require('./${fileName}'),\n`,
  );
  writeFileSync(
    path.join(directory, 'index.ts'),
    `// Written by \`npm run ${scriptName}\`.\n` +
      `export const ${exportName}: Partial<Record<string, () => number>> = {\n${entries.join('')}};\n`,
  );
}

async function encodeFrames(file: MediaFile, frames: Buffer[], outputPath: string): Promise<void> {
  const { width, height } = file.shots[0];
  const inputArguments = [
    ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${height}`],
    ...['-framerate', String(file.framesPerSecond), '-i', '-'],
  ];
  const filterArguments = ['-vf', ['vflip', ...file.filters].join(',')];
  const ffmpeg = spawn(
    'ffmpeg',
    ['-v', 'error', '-y', ...inputArguments, ...filterArguments, ...file.encoderArguments, outputPath],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(Readable.from(frames), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
}

function formatKilobytes(byteCount: number): string {
  return `${(byteCount / 1000).toFixed(1)} KB`;
}
