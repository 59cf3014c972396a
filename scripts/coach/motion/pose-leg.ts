import { getLimbOffset, LIMB_CHANNEL } from '@/lib/coach/pose/channels';
import { IDENTITY } from '@/lib/coach/pose/quaternion';
import { getSide } from '@/lib/coach/pose/solve-body';
import { clamp, createVector, X_AXIS, Y_AXIS, Z_AXIS } from '@/lib/coach/pose/vector';

import { getContactTransform, writeTarget, writeUpperRotation } from './frame-channels';
import {
  add,
  aim,
  composeTurns,
  cross,
  multiply,
  rotate,
  subtract,
  toRadians,
  toVector,
  toWorldPoint,
} from './geometry';
import { findLowestLimbPoint } from './measurements';
import type { LegSpec } from './pose-spec';
import type { Triple } from './schema';
import type { Stage } from './stage';

const MAX_TOE_BEND_DEGREES = 55;
/** From the ball of the foot to the back of the sole. */
const HEEL_OFFSET: Triple = [0, -0.04, -0.2];

export function writeLegAngles(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  leg: LegSpec,
): void {
  const offset = getLimbOffset(limbIndex);
  const { pelvis } = getSide(stage.body, limbIndex);
  const thigh = composeTurns(
    [X_AXIS, -(leg.hipFlexion ?? 0)],
    [Z_AXIS, leg.hipAbduction ?? 0],
    [Y_AXIS, leg.hipRotation ?? 0],
  );
  const parentRotation = leg.referenceFrame === 'world' ? IDENTITY : pelvis.rotation;
  writeUpperRotation(stage, frame, limbIndex, multiply(parentRotation, thigh));
  frame[offset + LIMB_CHANNEL.flexion] = toRadians(leg.kneeFlexion ?? 4);
  frame[offset + LIMB_CHANNEL.endAngles] = toRadians(leg.plantarFlexion ?? 0);
  frame[offset + LIMB_CHANNEL.toeBend] = toRadians(leg.toeBend ?? 0);
}

/** Puts the ball of the foot above `footTarget`, with the shoe's lowest point at its height. */
export function writeFootTarget(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  leg: LegSpec,
  footTarget: Triple,
): void {
  const { heelLiftAngle = 0, yaw = 0, roll = 0 } = leg;
  const heading = composeTurns([Y_AXIS, yaw]);
  const rotation = multiply(heading, composeTurns([Z_AXIS, roll], [X_AXIS, heelLiftAngle]));
  let position = toVector(footTarget, stage.scale);
  if (heelLiftAngle < 0) {
    // With the toes raised, the heel is what stays in place.
    const heelOffset = toVector(HEEL_OFFSET, stage.scale);
    position = subtract(add(position, rotate(heading, heelOffset)), rotate(rotation, heelOffset));
  }

  const hip = toWorldPoint(getSide(stage.body, limbIndex).pelvis, stage.rig.hipOffset);
  const ankle = subtract(
    add(position, createVector(0, 0.04, 0)),
    rotate(rotation, stage.rig.leg.contactOffset),
  );
  const axis = subtract(ankle, hip);
  // Without a pole the knee bends about the ankle's axis, so it tracks over the toes.
  const hingeAxis = leg.poleVector
    ? cross(toVector(leg.poleVector), axis)
    : rotate(rotation, X_AXIS);
  writeUpperRotation(stage, frame, limbIndex, aim(axis, hingeAxis));

  const flatToeBend = clamp(heelLiftAngle, 0, MAX_TOE_BEND_DEGREES) * Math.cos(toRadians(roll));
  const isToeBent = heelLiftAngle < 110;
  const toeBend = leg.toeBend ?? (isToeBent ? flatToeBend : 0);
  frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.toeBend] = toRadians(toeBend);
  writeTarget(frame, limbIndex, 'world', { position, rotation });
  restOnSurface(stage, frame, limbIndex, footTarget[1] * stage.scale);
}

/** Shifts a world target vertically until the hand or foot rests at `height`. */
export function restOnSurface(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  height: number,
): void {
  stage.applyFrame(frame);
  const depth =
    getContactTransform(stage, limbIndex).position.y -
    findLowestLimbPoint(stage, limbIndex, 'end').value;
  frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.targetPosition + 1] = height + depth;
}
