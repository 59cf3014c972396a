import type { DumbbellMode } from '../compiled-motion';
import type { Body, LimbState } from './body';
import { CAPSULE_STRIDE, TRANSFORM_STRIDE, type Pose } from './pose';
import { DUMBBELL } from './prop-dimensions';
import { addRotated, createQuaternion, readQuaternion, rotateAboutAxis } from './quaternion';
import { getBoneIndex, type Rig } from './rig';
import { isHeldInBothHands } from './solve-body';
import { createVector, readVector, setVector, Y_AXIS, Z_AXIS, type Vector } from './vector';
import { writeTransform } from './write-bones';

const WAIST_INDEX = getBoneIndex('spine03');
const NECK_INDEX = getBoneIndex('neck01');
const HEAD_INDEX = getBoneIndex('head');
const CAPSULE_RADII = {
  torso: 0.13,
  head: 0.09,
  arm: [0.048, 0.038, 0.035],
  leg: [0.078, 0.052, 0.045],
} as const;
const HEAD_TOP_OFFSET = createVector(0, 0.08, 0.02);
const FINGERTIP_OFFSET = createVector(0, -0.14, 0);
const TOE_TIP_OFFSET = createVector(0, -0.05, 0.17);
/** A goblet hold is on the upper head. */
const GOBLET_CENTER_OFFSET = createVector(0, -DUMBBELL.headOffset, 0);

const rotation = createQuaternion();
const center = createVector();
const start = createVector();
const end = createVector();

/** Whether the hand of a side (0 is left) holds a dumbbell of its own. */
export function hasOwnDumbbell(dumbbellMode: DumbbellMode, sideIndex: number): boolean {
  return dumbbellMode === 'pair' || dumbbellMode === (sideIndex === 0 ? 'left' : 'right');
}

export function writeDumbbells(
  rig: Rig,
  dumbbellMode: DumbbellMode,
  { sides }: Body,
  isMirrored: boolean,
  pose: Pose,
): void {
  const out = pose.dumbbellTransforms;
  pose.dumbbellCount = 0;
  const grip = sides[0].dumbbell;
  if (dumbbellMode === 'goblet') {
    addRotated(start, grip.position, grip.rotation, GOBLET_CENTER_OFFSET);
    rotateAboutAxis(rotation, grip.rotation, Z_AXIS, Math.PI / 2);
    writeTransform(out, pose.dumbbellCount++, rotation, start, isMirrored);
  } else if (isHeldInBothHands(dumbbellMode)) {
    writeTransform(out, pose.dumbbellCount++, grip.rotation, grip.position, isMirrored);
  }
  for (let sideIndex = 0; sideIndex < 2; sideIndex++) {
    if (!hasOwnDumbbell(dumbbellMode, sideIndex)) continue;
    const hand = sides[sideIndex].arm.end;
    addRotated(start, hand.position, hand.rotation, rig.hand.handleCenter);
    rotateAboutAxis(rotation, hand.rotation, Y_AXIS, Math.PI / 2);
    writeTransform(out, pose.dumbbellCount++, rotation, start, (sideIndex === 1) !== isMirrored);
  }
}

/** Reads the dumbbells from `pose`, so it follows `writeDumbbells`. */
export function writeShadowCapsules({ axial, sides }: Body, isMirrored: boolean, pose: Pose): void {
  const out = pose.shadowCapsules;
  const waist = axial[WAIST_INDEX].position;
  const head = axial[HEAD_INDEX];
  writeCapsule(out, 0, axial[0].position, waist, CAPSULE_RADII.torso, isMirrored);
  writeCapsule(out, 1, waist, axial[NECK_INDEX].position, CAPSULE_RADII.torso, isMirrored);
  addRotated(end, head.position, head.rotation, HEAD_TOP_OFFSET);
  writeCapsule(out, 2, head.position, end, CAPSULE_RADII.head, isMirrored);

  let index = 3;
  for (let sideIndex = 0; sideIndex < 2; sideIndex++, index += 6) {
    const { arm, leg } = sides[sideIndex];
    const isReflected = (sideIndex === 1) !== isMirrored;
    writeLimbCapsules(out, index, arm, FINGERTIP_OFFSET, CAPSULE_RADII.arm, isReflected);
    writeLimbCapsules(out, index + 3, leg, TOE_TIP_OFFSET, CAPSULE_RADII.leg, isReflected);
  }

  for (let dumbbellIndex = 0; dumbbellIndex < pose.dumbbellCount; dumbbellIndex++) {
    readQuaternion(rotation, pose.dumbbellTransforms, dumbbellIndex * TRANSFORM_STRIDE);
    readVector(center, pose.dumbbellTransforms, dumbbellIndex * TRANSFORM_STRIDE + 4);
    addRotated(start, center, rotation, setVector(start, -DUMBBELL.headOffset, 0, 0));
    addRotated(end, center, rotation, setVector(end, DUMBBELL.headOffset, 0, 0));
    writeCapsule(out, index + dumbbellIndex, start, end, DUMBBELL.headRadius, false);
  }
}

function writeLimbCapsules(
  out: Float32Array,
  index: number,
  limb: LimbState,
  tipOffset: Vector,
  radii: readonly number[],
  isReflected: boolean,
): void {
  addRotated(end, limb.end.position, limb.end.rotation, tipOffset);
  writeCapsule(out, index, limb.upper.position, limb.lower.position, radii[0], isReflected);
  writeCapsule(out, index + 1, limb.lower.position, limb.end.position, radii[1], isReflected);
  writeCapsule(out, index + 2, limb.end.position, end, radii[2], isReflected);
}

function writeCapsule(
  out: Float32Array,
  index: number,
  from: Vector,
  to: Vector,
  radius: number,
  isReflected: boolean,
): void {
  const offset = index * CAPSULE_STRIDE;
  const sign = isReflected ? -1 : 1;
  out[offset] = from.x * sign;
  out[offset + 1] = from.y;
  out[offset + 2] = from.z;
  out[offset + 3] = radius;
  out[offset + 4] = to.x * sign;
  out[offset + 5] = to.y;
  out[offset + 6] = to.z;
}
