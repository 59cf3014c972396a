import type { Transform } from '@/lib/coach/pose/body';
import {
  getLimbOffset,
  HAND_SHAPES,
  LIMB_CHANNEL,
  type HandShape,
  type TargetFrame,
} from '@/lib/coach/pose/channels';
import { DUMBBELL } from '@/lib/coach/pose/prop-dimensions';
import {
  createQuaternion,
  setFromRotationVector,
  type Quaternion,
} from '@/lib/coach/pose/quaternion';
import { getBoneIndex } from '@/lib/coach/pose/rig';
import { getFrameTransform, getLimb } from '@/lib/coach/pose/solve-body';
import {
  clamp,
  createVector,
  dotVectors,
  DOWN,
  getLength,
  X_AXIS,
  Y_AXIS,
  type Vector,
} from '@/lib/coach/pose/vector';
import { hasOwnDumbbell } from '@/lib/coach/pose/write-props';

import { bakeFrame, getEndAngles, writeTarget, writeUpperRotation } from './frame-channels';
import {
  add,
  aim,
  composeTurns,
  cross,
  multiply,
  normalize,
  reflectForLimb,
  rotate,
  scale,
  subtract,
  toDegrees,
  toLocalTransform,
  toRadians,
  toVector,
  toWorldPoint,
  unrotate,
  writeVector,
} from './geometry';
import { measureDistanceToBody } from './measurements';
import { restOnSurface } from './pose-leg';
import type { ArmSpec } from './pose-spec';
import type { Triple } from './schema';
import type { Stage } from './stage';

const DEFAULT_POLE: Triple = [0.6, -1, -0.4];
const COMFORTABLE_SUPINATION_DEGREES = 88;
const ALMOST_STRAIGHT_DEGREES = 30;
/** The hand's direction depends on the forearm, and the forearm on where the wrist then is. */
const HAND_ITERATION_COUNT = 6;

/** From the chest joint to the point midway between the shoulders. */
export function getShoulderCenterOffset({ rig }: Stage): Vector {
  const shoulder = rig.bindPositions[getBoneIndex('upperarm01.L')];
  return subtract({ ...shoulder, x: 0 }, rig.bindPositions[getBoneIndex('spine01')]);
}

export function writeArmBasics(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  arm: ArmSpec,
): void {
  const offset = getLimbOffset(limbIndex);
  frame[offset + LIMB_CHANNEL.scapularElevation] = toRadians(arm.scapularElevation ?? 0);
  frame[offset + LIMB_CHANNEL.scapularProtraction] = toRadians(arm.scapularProtraction ?? 0);
  writeHandShape(
    frame,
    limbIndex,
    hasOwnDumbbell(stage.dumbbellMode, limbIndex) ? 'grip' : arm.grip,
  );
}

export function writeHandShape(
  frame: Float64Array,
  limbIndex: number,
  shape: HandShape = 'relaxed',
): void {
  const weights = HAND_SHAPES.map((name) => Number(name === shape));
  frame.set(weights, getLimbOffset(limbIndex) + LIMB_CHANNEL.handShapeWeights);
}

export function writeArmAngles(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  arm: ArmSpec,
): void {
  const space = getFrameTransform(stage.body, limbIndex, arm.referenceFrame ?? 'chest').rotation;
  const direction = normalize(toVector(arm.direction ?? [0.2, -1, 0]));
  const bend = normalize(toVector(arm.forearmDirection ?? arm.bendDirection ?? [0, 0, 1]));
  const hingeAxis = cross(bend, direction);
  if (getLength(hingeAxis) < 0.03) {
    throw new Error(
      `arm direction [${arm.direction?.join(', ')}] is parallel to its bendDirection or forearmDirection; give a bendDirection across the upper arm`,
    );
  }
  const angleToForearm = toDegrees(Math.acos(dotVectors(direction, bend)));
  const flexion = arm.flexion ?? (arm.forearmDirection ? angleToForearm : 8);

  let upper = multiply(space, aim(direction, hingeAxis));
  const getAngles = (): Vector => {
    const lower = multiply(upper, composeTurns([X_AXIS, -flexion]));
    return getEndAngles(lower, getHandRotation(arm, space, lower));
  };
  if (flexion < ALMOST_STRAIGHT_DEGREES && arm.palmNormal) {
    // A straight arm turns the palm from the shoulder once the forearm has turned all it can.
    const supination = toDegrees(getAngles().y);
    const limit = COMFORTABLE_SUPINATION_DEGREES;
    upper = multiply(upper, composeTurns([Y_AXIS, supination - clamp(supination, -limit, limit)]));
  }

  const offset = getLimbOffset(limbIndex);
  writeUpperRotation(stage, frame, limbIndex, upper);
  frame[offset + LIMB_CHANNEL.flexion] = toRadians(flexion);
  writeVector(frame, offset + LIMB_CHANNEL.endAngles, getAngles());
}

export function writeHandTarget(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  arm: ArmSpec,
  handTarget: Triple,
): void {
  const targetFrame = arm.referenceFrame ?? 'chest';
  stage.applyFrame(frame);
  const space = structuredClone(getFrameTransform(stage.body, limbIndex, targetFrame));
  const isArmScaled = ['chest', 'oppositeUpperArm', 'oppositeForearm'].includes(targetFrame);
  const origin = targetFrame === 'chest' ? getShoulderCenterOffset(stage) : createVector();
  const palm = toWorldPoint(
    space,
    add(origin, toVector(handTarget), isArmScaled ? stage.armScale : stage.scale),
  );
  const pole = rotate(space.rotation, toVector(arm.poleVector ?? DEFAULT_POLE));
  const orientHand = (lower: Quaternion): Quaternion => getHandRotation(arm, space.rotation, lower);

  const { rotation } = reachWithPalm(stage, frame, limbIndex, {
    targetFrame,
    palm,
    pole,
    orientHand,
  });
  if (arm.restsOn === 'floor') restOnSurface(stage, frame, limbIndex, palm.y);
  if (arm.restsOn === 'body') {
    const normal = scale(rotate(rotation, X_AXIS), -1);
    const distance = measureDistanceToBody(
      stage,
      limbIndex,
      reflectForLimb(limbIndex, palm),
      reflectForLimb(limbIndex, normal),
    );
    reachWithPalm(stage, frame, limbIndex, {
      targetFrame,
      palm: add(palm, normal, distance),
      pole,
      orientHand,
    });
  }
}

interface PalmGoal {
  targetFrame: TargetFrame;
  /** The middle of the palm's skin. Like `pole`, it is in the space of the limb's side. */
  palm: Vector;
  pole: Vector;
  orientHand: (forearmRotation: Quaternion) => Quaternion;
}

/** Returns the target that it wrote, in the space of the limb's side. */
export function reachWithPalm(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  { targetFrame, palm, pole, orientHand }: PalmGoal,
): Transform {
  const limb = getLimb(stage.body, limbIndex);
  const space = structuredClone(getFrameTransform(stage.body, limbIndex, targetFrame));
  const aimAt = (point: Vector): Quaternion => {
    const axis = subtract(point, limb.upper.position);
    return aim(axis, cross(axis, pole));
  };

  let target = { position: palm, rotation: orientHand(aimAt(palm)) };
  for (let iteration = 0; iteration < HAND_ITERATION_COUNT; iteration++) {
    const rotation = iteration === 0 ? target.rotation : orientHand(limb.lower.rotation);
    target = { position: add(palm, rotate(rotation, X_AXIS), -DUMBBELL.handleRadius), rotation };
    const wrist = subtract(target.position, rotate(rotation, stage.rig.arm.contactOffset));
    writeUpperRotation(stage, frame, limbIndex, aimAt(wrist));
    writeTarget(frame, limbIndex, targetFrame, toLocalTransform(space, target));
    bakeFrame(stage, frame);
  }
  return target;
}

/** With the palm toward `palmNormal` exactly and the fingers as near to `fingerDirection` as it allows. */
export function aimPalm(palmNormal: Vector, fingerDirection: Vector): Quaternion {
  const normal = normalize(palmNormal);
  return aim(add(fingerDirection, normal, -dotVectors(fingerDirection, normal)), scale(normal, -1));
}

function getHandRotation(arm: ArmSpec, space: Quaternion, forearm: Quaternion): Quaternion {
  const palmNormal = arm.palmNormal && rotate(space, toVector(arm.palmNormal));
  if (palmNormal && arm.fingerDirection) {
    return aim(rotate(space, toVector(arm.fingerDirection)), scale(palmNormal, -1));
  }
  if (palmNormal && arm.restsOn === 'body') return aimPalm(palmNormal, rotate(forearm, DOWN));

  const localNormal = palmNormal && unrotate(forearm, palmNormal);
  const supination = localNormal
    ? toDegrees(Math.atan2(localNormal.z, -localNormal.x))
    : (arm.supination ?? 0);
  const swing = toVector([arm.wristDeviation ?? 0, 0, arm.wristFlexion ?? 0], -toRadians(1));
  const twisted = multiply(forearm, composeTurns([Y_AXIS, supination]));
  return multiply(twisted, setFromRotationVector(createQuaternion(), swing));
}
