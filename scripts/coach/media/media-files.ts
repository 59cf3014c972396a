import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CharacterId } from '@/lib/coach/character';

import { readCharacterFile } from '../motion/character-model';
import type { Shot } from './render-protocol';

/** Increment after a change to lib/coach/ that alters pixels; it marks every media file stale. */
const SCENE_REVISION = 2;

const MANIFEST_FILE_NAME = 'manifest.json';

/** Everything that determines one generated file. All of its shots have the same size. */
export interface MediaFile {
  fileName: string;
  shots: Shot[];
  framesPerSecond: number;
  /** An ffmpeg filter chain, applied to the upright RGBA frames. */
  filters: string[];
  encoderArguments: string[];
}

/** The input hash that each file of a directory was rendered from, by file name. */
type Manifest = Record<string, string>;

const characterHashes: Partial<Record<CharacterId, string>> = {};

export function calculateInputHash(file: MediaFile): string {
  const characters = file.shots.map(
    ({ character }) => (characterHashes[character] ??= hashJson(readCharacterFile(character))),
  );
  return hashJson([SCENE_REVISION, characters, file]);
}

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

export function readManifest(directory: string): Manifest {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  return existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : {};
}

export function writeManifest(directory: string, manifest: Manifest): void {
  const json = JSON.stringify(manifest, Object.keys(manifest).sort(), 2);
  writeFileSync(path.join(directory, MANIFEST_FILE_NAME), `${json}\n`);
}

/** Returns the files that are missing from `directory` or were rendered from other inputs. */
export function listStaleFiles(directory: string, files: readonly MediaFile[]): MediaFile[] {
  const manifest = readManifest(directory);
  return files.filter(
    (file) =>
      manifest[file.fileName] !== calculateInputHash(file) ||
      !existsSync(path.join(directory, file.fileName)),
  );
}
