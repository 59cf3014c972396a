import type { CharacterBone, CharacterId } from '@/lib/coach/character';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import { CAPSULE_STRIDE, SHADOW_CAPSULE_COUNT } from '@/lib/coach/pose/pose';
import { createPoseEvaluator } from '@/lib/coach/pose/pose-evaluator';
import type { Point } from '@/lib/coach/scene/stage-layout';

import { readCharacterFile } from '../motion/character-model';

export interface PoseOutline {
  pelvis: Point;
  head: Point;
  /** Enclose the body and its dumbbells. */
  points: Point[];
}

const BONES: Record<CharacterId, CharacterBone[]> = {
  male: readCharacterFile('male').bones,
  female: readCharacterFile('female').bones,
};
const PELVIS_CAPSULE_INDEX = 0;
const HEAD_CAPSULE_INDEX = 2;
const CAPSULE_RADIUS_OFFSET = 3;
const CAPSULE_END_OFFSETS = [0, 4];
/** Meters by which hair, fingers and heels can exceed their capsules. */
const MARGIN = 0.04;

/** Approximates one pose by its shadow capsules, which costs far less than skinning the mesh. */
export function calculatePoseOutline(
  character: CharacterId,
  motion: CompiledMotion,
  cycleCount: number,
): PoseOutline {
  const { shadowCapsules } = createPoseEvaluator(BONES[character], motion).evaluatePose(cycleCount);
  const readPoint = (offset: number): Point => [
    shadowCapsules[offset],
    shadowCapsules[offset + 1],
    shadowCapsules[offset + 2],
  ];
  const points = Array.from({ length: SHADOW_CAPSULE_COUNT }, (_, index) => index * CAPSULE_STRIDE)
    .filter((offset) => shadowCapsules[offset + CAPSULE_RADIUS_OFFSET] > 0)
    .flatMap((offset) => {
      const radius = shadowCapsules[offset + CAPSULE_RADIUS_OFFSET] + MARGIN;
      return CAPSULE_END_OFFSETS.flatMap((end) => listSpherePoints(readPoint(offset + end), radius));
    });
  return {
    pelvis: readPoint(PELVIS_CAPSULE_INDEX * CAPSULE_STRIDE),
    head: readPoint(HEAD_CAPSULE_INDEX * CAPSULE_STRIDE),
    points,
  };
}

function listSpherePoints([x, y, z]: Point, radius: number): Point[] {
  return [-radius, radius]
    .flatMap((offset) => [
      [x + offset, y, z],
      [x, Math.max(0, y + offset), z],
      [x, y, z + offset],
    ])
    .map((point): Point => [roundToCentimeters(point[0]), roundToCentimeters(point[1]), roundToCentimeters(point[2])]);
}

/** The points enter the manifest hash, which must not depend on a platform's last float digits. */
function roundToCentimeters(meters: number): number {
  return Math.round(meters * 100) / 100;
}
