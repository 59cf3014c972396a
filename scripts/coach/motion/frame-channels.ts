// Writes limb poses into frames, and reads a solved body back into joint angles.
import type { LimbState, Transform } from '@/lib/coach/pose/body';
import {
  CORRECTION_CHANNEL,
  getLimbOffset,
  LIMB_CHANNEL,
  LIMB_NAMES,
  POSE_CHANNEL_COUNT,
  TARGET_FRAMES,
  TORSO_CHANNEL,
  type TargetFrame,
} from '@/lib/coach/pose/channels';
import { getTwistAngle, type Quaternion } from '@/lib/coach/pose/quaternion';
import { getLimb, getLimbRig, getSide, isArm } from '@/lib/coach/pose/solve-body';
import { createVector, Y_AXIS, type Vector } from '@/lib/coach/pose/vector';

import {
  composeTurns,
  relate,
  toDegrees,
  toLocalTransform,
  toWorldPoint,
  writeQuaternion,
  writeVector,
} from './geometry';
import type { Stage } from './stage';

/** The palm or the ball of the foot, in the space of the limb's side. */
export function getContactTransform(stage: Stage, limbIndex: number): Transform {
  const { end } = getLimb(stage.body, limbIndex);
  return {
    position: toWorldPoint(end, getLimbRig(stage.rig, limbIndex).contactOffset),
    rotation: { ...end.rotation },
  };
}

/** The `endAngles` channel that turns a lower segment into `endRotation`. */
export function getEndAngles(lowerRotation: Quaternion, endRotation: Quaternion): Vector {
  const relative = relate(lowerRotation, endRotation);
  const twist = getTwistAngle(relative, Y_AXIS);
  const { x, z, w } = relate(composeTurns([Y_AXIS, toDegrees(twist)]), relative);
  const sine = Math.hypot(x, z);
  const factor = sine === 0 ? 0 : (2 * Math.sign(w) * Math.atan2(sine, Math.abs(w))) / sine;
  return createVector(x * factor, twist, z * factor);
}

export function getLimbEndAngles({ lower, end }: LimbState): Vector {
  return getEndAngles(lower.rotation, end.rotation);
}

/** `rotation` is in the space of the limb's side; the torso must already be solved. */
export function writeUpperRotation(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  rotation: Quaternion,
): void {
  const side = getSide(stage.body, limbIndex);
  const parent = isArm(limbIndex) ? side.chest : side.pelvis;
  const channel = getLimbOffset(limbIndex) + LIMB_CHANNEL.upperRotation;
  writeQuaternion(frame, channel, relate(parent.rotation, rotation));
}

export function writeTarget(
  frame: Float64Array,
  limbIndex: number,
  targetFrame: TargetFrame,
  target: Transform,
): void {
  const offset = getLimbOffset(limbIndex);
  frame[offset + LIMB_CHANNEL.targetFrame] = TARGET_FRAMES.indexOf(targetFrame);
  writeVector(frame, offset + LIMB_CHANNEL.targetPosition, target.position);
  writeQuaternion(frame, offset + LIMB_CHANNEL.targetRotation, target.rotation);
}

/** Makes the joint angles of `frame` alone reproduce what its targets and corrections give. */
export function bakeFrame(stage: Stage, frame: Float64Array): void {
  stage.applyFrame(frame);
  LIMB_NAMES.forEach((_, limbIndex) => {
    const offset = getLimbOffset(limbIndex);
    const limb = getLimb(stage.body, limbIndex);
    writeUpperRotation(stage, frame, limbIndex, limb.upper.rotation);
    frame[offset + LIMB_CHANNEL.flexion] = limb.flexion;
    writeVector(frame, offset + LIMB_CHANNEL.endAngles, getLimbEndAngles(limb));
  });
  if (stage.dumbbellMode === 'hips') {
    const { pelvis, dumbbell } = stage.body.sides[0];
    writeVector(frame, TORSO_CHANNEL.dumbbellPosition, toLocalTransform(pelvis, dumbbell).position);
  }
  frame[TORSO_CHANNEL.head] += frame[CORRECTION_CHANNEL.headPitch];
  frame.fill(0, POSE_CHANNEL_COUNT);
}
