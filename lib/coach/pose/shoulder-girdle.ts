import type { SideState } from './body';
import { LIMB_CHANNEL } from './channels';
import {
  addRotated,
  rotateAboutAxis,
  rotateVector,
  unrotateVector,
  type Quaternion,
} from './quaternion';
import { getBoneIndex, type Rig } from './rig';
import { clamp, createVector, DOWN, RADIANS_PER_DEGREE, Y_AXIS, Z_AXIS } from './vector';

const CLAVICLE_INDEX = getBoneIndex('clavicle.L');
const SHOULDER_INDEX = getBoneIndex('shoulder01.L');
const UPPER_ARM_INDEX = getBoneIndex('upperarm01.L');

/** The arm elevation of the bind pose, at which the girdle is neutral. */
const NEUTRAL_ELEVATION = 50 * RADIANS_PER_DEGREE;
const MAX_PROTRACTION = 14 * RADIANS_PER_DEGREE;

const direction = createVector();

/** Lifts and protracts the shoulder to follow the upper arm, and moves the arm's root with it. */
export function placeShoulderGirdle(
  rig: Rig,
  frame: Float64Array,
  limbOffset: number,
  { chest, clavicle, shoulder, arm }: SideState,
): void {
  unrotateVector(direction, chest.rotation, rotateVector(direction, arm.upper.rotation, DOWN));
  const elevation = Math.acos(clamp(-direction.y, -1, 1)) - NEUTRAL_ELEVATION;
  // An arm that swings behind the body, as in a dip or a row, hardly lifts the shoulder.
  const liftRatio = elevation > 0 ? 0.24 * (1 - 0.8 * Math.max(0, -direction.z)) : 0.1;
  const lift = elevation * liftRatio + frame[limbOffset + LIMB_CHANNEL.scapularElevation];
  const protraction =
    MAX_PROTRACTION * direction.z + frame[limbOffset + LIMB_CHANNEL.scapularProtraction];

  turnGirdleBone(clavicle.rotation, chest.rotation, 0.6 * lift, 0.6 * protraction);
  turnGirdleBone(shoulder.rotation, chest.rotation, 1.15 * lift, protraction);
  const offsets = rig.bindOffsets;
  addRotated(clavicle.position, chest.position, chest.rotation, offsets[CLAVICLE_INDEX]);
  addRotated(shoulder.position, clavicle.position, clavicle.rotation, offsets[SHOULDER_INDEX]);
  addRotated(arm.upper.position, shoulder.position, shoulder.rotation, offsets[UPPER_ARM_INDEX]);
}

function turnGirdleBone(
  out: Quaternion,
  chestRotation: Quaternion,
  lift: number,
  protraction: number,
): void {
  rotateAboutAxis(out, rotateAboutAxis(out, chestRotation, Y_AXIS, -protraction), Z_AXIS, lift);
}
