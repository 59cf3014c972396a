import type { LimbState } from './body';
import { addRotated, rotateAboutAxis, rotateVector, setFromDirection } from './quaternion';
import type { LimbRig } from './rig';
import {
  clamp,
  createVector,
  crossVectors,
  getLength,
  scaleVector,
  setVector,
  subtractVectors,
  X_AXIS,
  type Vector,
} from './vector';

/** A fully straight limb has no defined bend plane. */
const MAX_REACH_RATIO = 0.9998;
const MIN_REACH_RATIO = 0.1;

const axis = createVector();
const hingeAxis = createVector();
const segment = createVector();

export function getMaxReach(rig: LimbRig): number {
  return (rig.upperLength + rig.lowerLength) * MAX_REACH_RATIO;
}

/** The distance from the shoulder or hip to the wrist or ankle at a flexion in radians. */
export function getReachAtFlexion({ upperLength, lowerLength }: LimbRig, flexion: number): number {
  return Math.sqrt(
    upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * Math.cos(flexion),
  );
}

/** Forward kinematics: places the middle and end joints from `limb.upper` and `limb.flexion`. */
export function placeSegments(rig: LimbRig, { upper, lower, end, flexion }: LimbState): void {
  setVector(segment, 0, -rig.upperLength, 0);
  addRotated(lower.position, upper.position, upper.rotation, segment);
  rotateAboutAxis(lower.rotation, upper.rotation, X_AXIS, rig.flexionSign * flexion);
  setVector(segment, 0, -rig.lowerLength, 0);
  addRotated(end.position, lower.position, lower.rotation, segment);
}

/**
 * Inverse kinematics: brings the end joint as near to `target` as the limb reaches. The middle joint
 * turns toward `middleTarget`; without one the limb keeps its hinge axis, which cannot flip the
 * joint the way that an interpolated pole does.
 */
export function reachTarget(
  rig: LimbRig,
  limb: LimbState,
  target: Vector,
  middleTarget: Vector | null,
): void {
  const { upperLength, lowerLength, flexionSign } = rig;
  const { upper } = limb;
  subtractVectors(axis, target, upper.position);
  limb.targetDistance = getLength(axis);

  if (middleTarget) {
    crossVectors(hingeAxis, subtractVectors(hingeAxis, middleTarget, upper.position), axis);
    scaleVector(hingeAxis, hingeAxis, flexionSign);
  } else {
    rotateVector(hingeAxis, upper.rotation, X_AXIS);
  }

  const maxReach = getMaxReach(rig);
  const reach = clamp(limb.targetDistance, maxReach * MIN_REACH_RATIO, maxReach);
  const rootCosine = (upperLength ** 2 + reach ** 2 - lowerLength ** 2) / (2 * upperLength * reach);
  const flexionCosine =
    (reach ** 2 - upperLength ** 2 - lowerLength ** 2) / (2 * upperLength * lowerLength);

  setFromDirection(upper.rotation, axis, hingeAxis);
  const rootAngle = Math.acos(clamp(rootCosine, -1, 1));
  rotateAboutAxis(upper.rotation, upper.rotation, X_AXIS, -flexionSign * rootAngle);
  limb.flexion = Math.acos(clamp(flexionCosine, -1, 1));
  placeSegments(rig, limb);
}
