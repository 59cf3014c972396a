import type { DumbbellMode } from '../compiled-motion';
import {
  createTransform,
  reflectTransform,
  type Body,
  type LimbState,
  type SideState,
  type Transform,
} from './body';
import {
  CORRECTION_CHANNEL,
  getLimbCorrectionOffset,
  getLimbOffset,
  LIMB_CHANNEL,
  LIMB_CORRECTION,
  TARGET_FRAMES,
  TORSO_CHANNEL,
  type TargetFrame,
} from './channels';
import {
  addRotated,
  createQuaternion,
  multiplyQuaternions,
  readQuaternion,
  rotateAboutAxis,
  rotateVector,
  setFromRotationVector,
} from './quaternion';
import type { LimbRig, Rig } from './rig';
import { placeShoulderGirdle } from './shoulder-girdle';
import { solveTorso } from './solve-torso';
import { getReachAtFlexion, placeSegments, reachTarget } from './two-bone-limb';
import {
  addScaled,
  copyVector,
  createVector,
  readVector,
  setVector,
  subtractVectors,
  Y_AXIS,
} from './vector';

/** The shoulder follows the arm and the arm starts at the shoulder, so the two are iterated. */
const GIRDLE_ITERATION_COUNT = 3;

const WORLD = createTransform();
const reflected = createTransform();
const rotation = createQuaternion();
const vector = createVector();
const target = createVector();
const middleTarget = createVector();

export function isArm(limbIndex: number): boolean {
  return limbIndex < 2;
}

export function getSide(body: Body, limbIndex: number): SideState {
  return body.sides[limbIndex % 2];
}

export function getLimb(body: Body, limbIndex: number): LimbState {
  return isArm(limbIndex) ? body.sides[limbIndex].arm : body.sides[limbIndex - 2].leg;
}

export function getLimbRig(rig: Rig, limbIndex: number): LimbRig {
  return isArm(limbIndex) ? rig.arm : rig.leg;
}

export function getTargetFrame(frame: Float64Array, limbIndex: number): TargetFrame {
  return TARGET_FRAMES[frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.targetFrame]];
}

export function isHeldInBothHands(dumbbellMode: DumbbellMode): boolean {
  return dumbbellMode === 'goblet' || dumbbellMode === 'crosswise' || dumbbellMode === 'hips';
}

/** The transform of `targetFrame` in the space of the limb's side; valid until the next call. */
export function getFrameTransform(
  body: Body,
  limbIndex: number,
  targetFrame: TargetFrame,
): Transform {
  const side = getSide(body, limbIndex);
  const oppositeSide = getSide(body, limbIndex ^ 1);
  switch (targetFrame) {
    case 'none':
    case 'world':
      return WORLD;
    case 'thigh':
      return side.leg.upper;
    case 'shin':
      return side.leg.lower;
    case 'oppositeThigh':
      return reflectTransform(reflected, oppositeSide.leg.upper);
    case 'oppositeShin':
      return reflectTransform(reflected, oppositeSide.leg.lower);
    case 'oppositeUpperArm':
      return reflectTransform(reflected, oppositeSide.arm.upper);
    case 'oppositeForearm':
      return reflectTransform(reflected, oppositeSide.arm.lower);
    default:
      return side[targetFrame];
  }
}

/** Poses every joint from the channels of `frame`: joint angles first, then IK on top of them. */
export function solveBody(
  rig: Rig,
  dumbbellMode: DumbbellMode,
  frame: Float64Array,
  body: Body,
): void {
  solveTorso(rig, frame, body);
  for (let limbIndex = 0; limbIndex < 4; limbIndex++) applyAngles(rig, frame, body, limbIndex);
  if (isHeldInBothHands(dumbbellMode)) placeSharedDumbbell(rig, dumbbellMode, frame, body);

  // A hand can hold a leg or the other arm, which must then be posed before it.
  const leftFrame = getTargetFrame(frame, 0);
  const firstArmIndex = leftFrame === 'oppositeUpperArm' || leftFrame === 'oppositeForearm' ? 1 : 0;
  applyTarget(rig, frame, body, 2);
  applyTarget(rig, frame, body, 3);
  applyTarget(rig, frame, body, firstArmIndex);
  applyTarget(rig, frame, body, firstArmIndex ^ 1);
}

function applyAngles(rig: Rig, frame: Float64Array, body: Body, limbIndex: number): void {
  const offset = getLimbOffset(limbIndex);
  const side = getSide(body, limbIndex);
  const limb = getLimb(body, limbIndex);
  const limbRig = getLimbRig(rig, limbIndex);
  const { upper, lower, end } = limb;

  const parent = isArm(limbIndex) ? side.chest : side.pelvis;
  readQuaternion(rotation, frame, offset + LIMB_CHANNEL.upperRotation);
  multiplyQuaternions(upper.rotation, parent.rotation, rotation);
  readVector(vector, frame, getLimbCorrectionOffset(limbIndex) + LIMB_CORRECTION.swing);
  multiplyQuaternions(upper.rotation, setFromRotationVector(rotation, vector), upper.rotation);

  if (isArm(limbIndex)) placeShoulderGirdle(rig, frame, offset, side);
  else addRotated(upper.position, parent.position, parent.rotation, rig.hipOffset);
  limb.flexion = frame[offset + LIMB_CHANNEL.flexion];
  limb.targetDistance = getReachAtFlexion(limbRig, limb.flexion);
  placeSegments(limbRig, limb);

  readVector(vector, frame, offset + LIMB_CHANNEL.endAngles);
  rotateAboutAxis(end.rotation, lower.rotation, Y_AXIS, vector.y);
  vector.y = 0;
  multiplyQuaternions(end.rotation, end.rotation, setFromRotationVector(rotation, vector));
}

function applyTarget(rig: Rig, frame: Float64Array, body: Body, limbIndex: number): void {
  const targetFrame = getTargetFrame(frame, limbIndex);
  const lift = frame[getLimbCorrectionOffset(limbIndex) + LIMB_CORRECTION.lift];
  if (targetFrame === 'none' && lift === 0) return;

  const offset = getLimbOffset(limbIndex);
  const limb = getLimb(body, limbIndex);
  const limbRig = getLimbRig(rig, limbIndex);
  if (targetFrame === 'none') {
    copyVector(target, limb.end.position);
  } else {
    const space = getFrameTransform(body, limbIndex, targetFrame);
    readQuaternion(rotation, frame, offset + LIMB_CHANNEL.targetRotation);
    multiplyQuaternions(limb.end.rotation, space.rotation, rotation);
    readVector(vector, frame, offset + LIMB_CHANNEL.targetPosition);
    addRotated(target, space.position, space.rotation, vector);
    subtractVectors(target, target, rotateVector(vector, limb.end.rotation, limbRig.contactOffset));
  }
  target.y += lift;

  const pinnedMiddle = frame[offset + LIMB_CHANNEL.isMiddlePinned]
    ? readVector(middleTarget, frame, offset + LIMB_CHANNEL.middlePosition)
    : null;
  reachTarget(limbRig, limb, target, pinnedMiddle);
  if (!isArm(limbIndex) || targetFrame === 'none') return;
  for (let iteration = 1; iteration < GIRDLE_ITERATION_COUNT; iteration++) {
    placeShoulderGirdle(rig, frame, offset, getSide(body, limbIndex));
    reachTarget(limbRig, limb, target, pinnedMiddle);
  }
}

/** The dumbbell goes where the blended joint angles carry the hands, so it travels on their arc. */
function placeSharedDumbbell(
  rig: Rig,
  dumbbellMode: DumbbellMode,
  frame: Float64Array,
  { sides }: Body,
): void {
  const { dumbbell, pelvis, chest } = sides[0];
  const parent = dumbbellMode === 'hips' ? pelvis : chest;
  readQuaternion(rotation, frame, TORSO_CHANNEL.dumbbellRotation);
  multiplyQuaternions(dumbbell.rotation, parent.rotation, rotation);

  if (dumbbellMode === 'hips') {
    readVector(vector, frame, TORSO_CHANNEL.dumbbellPosition);
    addRotated(dumbbell.position, pelvis.position, pelvis.rotation, vector);
  } else {
    setVector(dumbbell.position, 0, 0, 0);
    for (let sideIndex = 0; sideIndex < 2; sideIndex++) {
      const { end } = sides[sideIndex].arm;
      addRotated(target, end.position, end.rotation, rig.arm.contactOffset);
      readVector(vector, frame, getLimbOffset(sideIndex) + LIMB_CHANNEL.targetPosition);
      if (sideIndex === 1) {
        target.x = -target.x;
        vector.x = -vector.x;
      }
      subtractVectors(target, target, rotateVector(vector, dumbbell.rotation, vector));
      addScaled(dumbbell.position, dumbbell.position, target, 0.5);
    }
  }
  readVector(vector, frame, CORRECTION_CHANNEL.dumbbellOffset);
  addScaled(dumbbell.position, dumbbell.position, vector, 1);
  reflectTransform(sides[1].dumbbell, dumbbell);
}
