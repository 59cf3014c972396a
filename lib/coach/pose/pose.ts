import { BONE_NAMES } from '../character';

/** Floats per rigid transform: quaternion x, y, z, w, then translation x, y, z, then padding. */
export const TRANSFORM_STRIDE = 8;
/** Floats per capsule: start x, y, z, radius, then end x, y, z, then padding. */
export const CAPSULE_STRIDE = 8;
export const SHADOW_CAPSULE_COUNT = 17;
export const MAX_DUMBBELL_COUNT = 2;

/** One frame in world space. The evaluator overwrites the same arrays on every call. */
export interface Pose {
  /** In BONE_NAMES order: posed = rotate(quaternion, bindPosition) + translation. */
  boneTransforms: Float32Array;
  /** The first `dumbbellCount` transforms place a dumbbell of `prop-dimensions.ts`. */
  dumbbellTransforms: Float32Array;
  dumbbellCount: number;
  /** Body parts, then dumbbells. An absent dumbbell has radius 0. */
  shadowCapsules: Float32Array;
}

export function createPose(): Pose {
  return {
    boneTransforms: new Float32Array(BONE_NAMES.length * TRANSFORM_STRIDE),
    dumbbellTransforms: new Float32Array(MAX_DUMBBELL_COUNT * TRANSFORM_STRIDE),
    dumbbellCount: 0,
    shadowCapsules: new Float32Array(SHADOW_CAPSULE_COUNT * CAPSULE_STRIDE),
  };
}
