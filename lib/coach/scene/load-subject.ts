import femaleFile from '@/assets/generated/characters/female.json';
import maleFile from '@/assets/generated/characters/male.json';
import { MOTION_LOADERS } from '@/assets/generated/motions';

import {
  decodeCharacter,
  type CharacterFile,
  type CharacterId,
  type CharacterMesh,
} from '../character';
import type { PlaybackState } from '../playback';
import type { CoachSubject } from './coach-scene';

const CHARACTER_FILES: Record<CharacterId, CharacterFile> = { male: maleFile, female: femaleFile };

const decodedMeshes: Partial<Record<CharacterId, CharacterMesh>> = {};

export function loadSubject({ animationKey, character, isMirrored }: PlaybackState): CoachSubject {
  if (!(animationKey in MOTION_LOADERS)) {
    throw new Error(`animationKey must name a compiled motion, received "${animationKey}"`);
  }
  const file = CHARACTER_FILES[character];
  const mesh = (decodedMeshes[character] ??= decodeCharacter(file));
  return { mesh, bones: file.bones, motion: MOTION_LOADERS[animationKey]()[character], isMirrored };
}
