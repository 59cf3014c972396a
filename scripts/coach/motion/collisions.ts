// Each function adds to the correction channels of a frame until something is clear, up to a limit
// beyond which the pose would no longer be the authored one. The form checks report what remains.
import {
  CORRECTION_CHANNEL,
  getLimbCorrectionOffset,
  LIMB_CORRECTION,
} from '@/lib/coach/pose/channels';
import { getLimb, getTargetFrame, isHeldInBothHands } from '@/lib/coach/pose/solve-body';
import { createVector, getLength, readVector, Y_AXIS, type Vector } from '@/lib/coach/pose/vector';

import {
  add,
  cross,
  normalize,
  reflectForLimb,
  subtract,
  toRadians,
  writeVector,
} from './geometry';
import {
  findLowestLimbPoint,
  findLowestPoint,
  getDumbbellCenter,
  getOwnDumbbellIndices,
  measureDumbbellPenetration,
  measurePairOverlap,
} from './measurements';
import type { Stage } from './stage';

const MAX_ITERATION_COUNT = 30;
const MAX_FLOOR_SWING = toRadians(30);
const MAX_DUMBBELL_SWING = toRadians(20);
const MAX_DUMBBELL_OFFSET = 0.1;
const MAX_LIFT = 0.2;
/** Nearer than this to the vertical below its root, a point hardly rises when the limb swings. */
const MIN_LEVER = 0.1;
const FLOOR_TOLERANCE = 0.002;
/** Constraints press knees and elbows into the floor by less than this, on purpose. */
const MAX_SOFT_CONTACT_DEPTH = 0.0055;

/** Raises the hand or foot to at least `height`, bending the elbow or knee. */
export function liftLimbEnd(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  height: number,
): void {
  const channel = getLimbCorrectionOffset(limbIndex) + LIMB_CORRECTION.lift;
  for (let iteration = 0; iteration < 4; iteration++) {
    stage.applyFrame(frame);
    const deficit = height - findLowestLimbPoint(stage, limbIndex, 'end').value;
    if (deficit < 0.001) return;
    frame[channel] = Math.min(frame[channel] + deficit, MAX_LIFT);
  }
}

/** Moves free limbs out of the floor, and dumbbells out of the body. */
export function resolveCollisions(stage: Stage, frame: Float64Array): void {
  if (stage.dumbbellMode === 'pair') swingPairApart(stage, frame);
  for (let limbIndex = 0; limbIndex < 4; limbIndex++) {
    if (getTargetFrame(frame, limbIndex) !== 'none') continue;
    for (const dumbbellIndex of getOwnDumbbellIndices(stage, limbIndex)) {
      swingDumbbellClear(stage, frame, limbIndex, dumbbellIndex);
    }
    swingAboveFloor(stage, frame, limbIndex);
  }
  if (isHeldInBothHands(stage.dumbbellMode)) pushSharedDumbbellClear(stage, frame);
}

/** Nods the head, forward or back, until it lies on the floor instead of in it. */
export function restHeadOnFloor(stage: Stage, frame: Float64Array): void {
  const measureHeight = (pitch: number): number => {
    frame[CORRECTION_CHANNEL.headPitch] = pitch;
    stage.applyFrame(frame);
    return findLowestPoint(stage, stage.torsoClusters.head).value;
  };
  if (measureHeight(0) > -FLOOR_TOLERANCE) return;
  for (let degrees = 0.5; degrees <= 45; degrees += 0.5) {
    for (const sign of [1, -1]) {
      if (measureHeight(sign * toRadians(degrees)) > -FLOOR_TOLERANCE) return;
    }
  }
  frame[CORRECTION_CHANNEL.headPitch] = 0;
}

function swingAboveFloor(stage: Stage, frame: Float64Array, limbIndex: number): void {
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    stage.applyFrame(frame);
    const { value, position } = findLowestLimbPoint(stage, limbIndex, 'distal');
    if (value > -(iteration === 0 ? MAX_SOFT_CONTACT_DEPTH : FLOOR_TOLERANCE)) return;
    if (
      !swingLimb(
        stage,
        frame,
        limbIndex,
        { position, direction: Y_AXIS, distance: -value },
        MAX_FLOOR_SWING,
      )
    )
      break;
  }
  liftLimbEnd(stage, frame, limbIndex, -FLOOR_TOLERANCE);
}

function swingDumbbellClear(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  dumbbellIndex: number,
): void {
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    stage.applyFrame(frame);
    const { depth, exitDirection } = measureDumbbellPenetration(stage, dumbbellIndex);
    if (depth < 0.0005) return;
    const push = {
      position: getDumbbellCenter(stage, dumbbellIndex),
      direction: exitDirection,
      distance: Math.min(depth + 0.001, 0.008),
    };
    if (!swingLimb(stage, frame, limbIndex, push, MAX_DUMBBELL_SWING)) return;
  }
}

function swingPairApart(stage: Stage, frame: Float64Array): void {
  const freeArms = [0, 1].filter((limbIndex) => getTargetFrame(frame, limbIndex) === 'none');
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    stage.applyFrame(frame);
    if (measurePairOverlap(stage) <= 0) return;
    for (const limbIndex of freeArms) {
      const position = getDumbbellCenter(stage, limbIndex);
      const direction = normalize(subtract(position, getDumbbellCenter(stage, 1 - limbIndex)));
      swingLimb(
        stage,
        frame,
        limbIndex,
        { position, direction, distance: 0.004 },
        MAX_DUMBBELL_SWING,
      );
    }
  }
}

function pushSharedDumbbellClear(stage: Stage, frame: Float64Array): void {
  let offset = readVector(createVector(), frame, CORRECTION_CHANNEL.dumbbellOffset);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    stage.applyFrame(frame);
    const { depth, exitDirection } = measureDumbbellPenetration(stage, 0);
    offset = add(offset, exitDirection, Math.min(depth + 0.001, 0.008));
    if (depth < 0.0005 || getLength(offset) > MAX_DUMBBELL_OFFSET) return;
    writeVector(frame, CORRECTION_CHANNEL.dumbbellOffset, offset);
  }
}

/** Turns a limb about its root so that a world point on it moves; returns false if it cannot. */
function swingLimb(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  push: { position: Vector; direction: Vector; distance: number },
  maxSwing: number,
): boolean {
  const root = getLimb(stage.body, limbIndex).upper.position;
  const radius = subtract(reflectForLimb(limbIndex, push.position), root);
  const torque = cross(radius, reflectForLimb(limbIndex, push.direction));
  const lever = getLength(torque);
  if (lever < MIN_LEVER) return false;

  const channel = getLimbCorrectionOffset(limbIndex) + LIMB_CORRECTION.swing;
  const swing = add(
    readVector(createVector(), frame, channel),
    normalize(torque),
    Math.min(push.distance / lever, 0.1),
  );
  if (getLength(swing) > maxSwing) return false;
  writeVector(frame, channel, swing);
  return true;
}
