import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { CharacterFile, CharacterId } from '@/lib/coach/character';
import type { CompiledMotionFile } from '@/lib/coach/compiled-motion';

const CHARACTER_DIRECTORY = 'assets/generated/characters';
const MOTION_DIRECTORY = 'assets/generated/motions';

export function readCharacter(character: CharacterId): CharacterFile {
  return JSON.parse(readFileSync(path.join(CHARACTER_DIRECTORY, `${character}.json`), 'utf8'));
}

export function readCompiledMotion(animationKey: string): CompiledMotionFile {
  return JSON.parse(readFileSync(path.join(MOTION_DIRECTORY, `${animationKey}.json`), 'utf8'));
}

export function listCompiledKeys(): string[] {
  return readdirSync(MOTION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}
