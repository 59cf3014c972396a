// Allocating counterparts of the run-time vector functions, for code that runs at build time.
import type { Transform } from '@/lib/coach/pose/body';
import {
  addRotated,
  createQuaternion,
  getRelativeRotation,
  IDENTITY,
  multiplyQuaternions,
  rotateAboutAxis,
  rotateVector,
  setFromDirection,
  unrotateVector,
  type Quaternion,
} from '@/lib/coach/pose/quaternion';
import {
  addScaled,
  createVector,
  crossVectors,
  normalizeVector,
  RADIANS_PER_DEGREE,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/lib/coach/pose/vector';

import type { Triple } from './schema';

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

export function toVector([x, y, z]: Triple, factor = 1): Vector {
  return createVector(x * factor, y * factor, z * factor);
}

export function add(base: Vector, offset: Vector, factor = 1): Vector {
  return addScaled(createVector(), base, offset, factor);
}

export function subtract(a: Vector, b: Vector): Vector {
  return subtractVectors(createVector(), a, b);
}

export function scale(source: Vector, factor: number): Vector {
  return scaleVector(createVector(), source, factor);
}

export function cross(a: Vector, b: Vector): Vector {
  return crossVectors(createVector(), a, b);
}

export function normalize(source: Vector): Vector {
  return normalizeVector(createVector(), source);
}

export function rotate(rotation: Quaternion, source: Vector): Vector {
  return rotateVector(createVector(), rotation, source);
}

export function unrotate(rotation: Quaternion, source: Vector): Vector {
  return unrotateVector(createVector(), rotation, source);
}

export function multiply(a: Quaternion, b: Quaternion): Quaternion {
  return multiplyQuaternions(createQuaternion(), a, b);
}

export function relate(parent: Quaternion, child: Quaternion): Quaternion {
  return getRelativeRotation(createQuaternion(), parent, child);
}

export function aim(direction: Vector, hingeAxis: Vector): Quaternion {
  return setFromDirection(createQuaternion(), direction, hingeAxis);
}

/** Successive turns, each about an axis of the result so far, in degrees. */
export function composeTurns(...turns: [Vector, number][]): Quaternion {
  return turns.reduce(
    (rotation, [axis, degrees]) =>
      rotateAboutAxis(createQuaternion(), rotation, axis, toRadians(degrees)),
    IDENTITY,
  );
}

export function toWorldPoint({ position, rotation }: Transform, point: Vector): Vector {
  return addRotated(createVector(), position, rotation, point);
}

export function toLocalTransform(parent: Transform, child: Transform): Transform {
  return {
    position: unrotate(parent.rotation, subtract(child.position, parent.position)),
    rotation: relate(parent.rotation, child.rotation),
  };
}

/** Converts between world space and the space of a limb's side, in either direction. */
export function reflectForLimb(limbIndex: number, { x, y, z }: Vector): Vector {
  return createVector(limbIndex % 2 === 0 ? x : -x, y, z);
}

export function writeVector(frame: Float64Array, channel: number, { x, y, z }: Vector): void {
  frame.set([x, y, z], channel);
}

/** Stores the sign with w ≥ 0, so that equal rotations have equal channels. */
export function writeQuaternion(
  frame: Float64Array,
  channel: number,
  { x, y, z, w }: Quaternion,
): void {
  frame.set(w < 0 ? [-x, -y, -z, -w] : [x, y, z, w], channel);
}
