import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CHARACTER_IDS, type CharacterId } from '@/lib/coach/character';
import type { CompiledMotionFile } from '@/lib/coach/compiled-motion';

import { readCharacterFile } from './character-model';
import { compileMotion, type Compilation } from './compile-motion';
import { collectUsedPresets } from './presets';
import { motionSchema, type Motion } from './schema';

const SOURCE_DIRECTORY = 'data/motions';
const OUTPUT_DIRECTORY = 'assets/generated/motions';
const SKELETONS = CHARACTER_IDS.map((characterId) => readCharacterFile(characterId).bones);

export function listMotionKeys(): string[] {
  return listJsonNames(SOURCE_DIRECTORY);
}

export function listCompiledKeys(): string[] {
  return listJsonNames(OUTPUT_DIRECTORY);
}

export function readMotion(key: string): Motion {
  const result = motionSchema.safeParse(JSON.parse(readFileSync(getSourcePath(key), 'utf8')));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function readCompiledFile(key: string): CompiledMotionFile {
  return JSON.parse(readFileSync(getOutputPath(key), 'utf8'));
}

/** Whether the compiled file is missing, or was made from another motion, preset or skeleton. */
export function isStale(key: string): boolean {
  return (
    !existsSync(getOutputPath(key)) ||
    readCompiledFile(key).inputHash !== hashInputs(readMotion(key))
  );
}

export function compileForBothCharacters(motion: Motion): Record<CharacterId, Compilation> {
  return { male: compileMotion(motion, 'male'), female: compileMotion(motion, 'female') };
}

export function writeCompiledFile(
  key: string,
  { male, female }: Record<CharacterId, Compilation>,
): void {
  const file: CompiledMotionFile = {
    inputHash: hashInputs(male.motion),
    male: male.compiled,
    female: female.compiled,
  };
  writeAtomically(getOutputPath(key), `${JSON.stringify(file)}\n`);
}

/** Deletes compiled files whose motion is gone, and lists the others in the module the app imports. */
export function updateIndex(): void {
  for (const key of listCompiledKeys().filter(
    (compiledKey) => !existsSync(getSourcePath(compiledKey)),
  )) {
    rmSync(getOutputPath(key), { force: true });
  }
  const lines = [
    '// Written by `npm run coach:compile`.',
    "import type { CompiledMotionFile } from '@/lib/coach/compiled-motion';",
    '',
    'export const MOTION_LOADERS: Record<string, () => CompiledMotionFile> = {',
    ...listCompiledKeys().map((key) => `  '${key}': () => require('./${key}.json'),`),
    '};',
    '',
  ];
  writeAtomically(path.join(OUTPUT_DIRECTORY, 'index.ts'), lines.join('\n'));
}

function hashInputs(motion: Motion): string {
  const inputs = JSON.stringify([motion, collectUsedPresets(motion), SKELETONS]);
  return createHash('sha256').update(inputs).digest('hex').slice(0, 16);
}

function getSourcePath(key: string): string {
  return path.join(SOURCE_DIRECTORY, `${key}.json`);
}

function getOutputPath(key: string): string {
  return path.join(OUTPUT_DIRECTORY, `${key}.json`);
}

function listJsonNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

/** A bundler or a second compiler never reads half a file, and an unchanged one triggers no reload. */
function writeAtomically(filePath: string, content: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
