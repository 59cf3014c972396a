import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CHARACTER_IDS } from '@/lib/coach/character';

import { bakeCharacter } from './bake/bake-character';
import { readMakeHumanSource } from './bake/makehuman';

const OUTPUT_DIRECTORY = 'assets/generated/characters';

async function bakeCharacters(): Promise<void> {
  const source = readMakeHumanSource();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const characterId of CHARACTER_IDS) {
    const file = await bakeCharacter(source, characterId);
    const json = `${JSON.stringify(file)}\n`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${characterId}.json`), json);
    console.log(
      `${characterId}: ${file.triangleCount} triangles, ${file.vertexCount} vertices, ${Math.round(json.length / 1000)} KB`,
    );
  }
}

void bakeCharacters();
