// Like vector.ts, every operation writes to its first argument, which may alias an input.
import {
  createVector,
  crossVectors,
  dotVectors,
  getLength,
  normalizeVector,
  scaleVector,
  setVector,
  type Vector,
} from './vector';

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export function createQuaternion(x = 0, y = 0, z = 0, w = 1): Quaternion {
  return { x, y, z, w };
}

export const IDENTITY: Readonly<Quaternion> = createQuaternion();

const step = createQuaternion();
const basisX = createVector();
const basisY = createVector();
const basisZ = createVector();

export function setQuaternion(
  out: Quaternion,
  x: number,
  y: number,
  z: number,
  w: number,
): Quaternion {
  out.x = x;
  out.y = y;
  out.z = z;
  out.w = w;
  return out;
}

export function copyQuaternion(out: Quaternion, source: Quaternion): Quaternion {
  return setQuaternion(out, source.x, source.y, source.z, source.w);
}

export function setNormalized(
  out: Quaternion,
  x: number,
  y: number,
  z: number,
  w: number,
): Quaternion {
  const scale = 1 / Math.sqrt(x * x + y * y + z * z + w * w);
  return setQuaternion(out, x * scale, y * scale, z * scale, w * scale);
}

/** Normalizes, because interpolated and rounded components are not of unit length. */
export function readQuaternion(out: Quaternion, values: ArrayLike<number>, offset = 0): Quaternion {
  return setNormalized(
    out,
    values[offset],
    values[offset + 1],
    values[offset + 2],
    values[offset + 3],
  );
}

export function invertQuaternion(out: Quaternion, source: Quaternion): Quaternion {
  return setQuaternion(out, -source.x, -source.y, -source.z, source.w);
}

export function multiplyQuaternions(out: Quaternion, a: Quaternion, b: Quaternion): Quaternion {
  const { x, y, z, w } = a;
  const { x: bx, y: by, z: bz, w: bw } = b;
  out.x = w * bx + x * bw + y * bz - z * by;
  out.y = w * by - x * bz + y * bw + z * bx;
  out.z = w * bz + x * by - y * bx + z * bw;
  out.w = w * bw - x * bx - y * by - z * bz;
  return out;
}

/** The rotation `child` expressed in the space of `parent`. */
export function getRelativeRotation(
  out: Quaternion,
  parent: Quaternion,
  child: Quaternion,
): Quaternion {
  return multiplyQuaternions(out, invertQuaternion(step, parent), child);
}

/** Turns `base` about one of its own unit axes. */
export function rotateAboutAxis(
  out: Quaternion,
  base: Quaternion,
  axis: Vector,
  radians: number,
): Quaternion {
  const sine = Math.sin(radians / 2);
  setQuaternion(step, axis.x * sine, axis.y * sine, axis.z * sine, Math.cos(radians / 2));
  return multiplyQuaternions(out, base, step);
}

/** The direction of `rotationVector` is the axis and its length the angle in radians. */
export function setFromRotationVector(out: Quaternion, rotationVector: Vector): Quaternion {
  const angle = getLength(rotationVector);
  const scale = angle === 0 ? 0 : Math.sin(angle / 2) / angle;
  const { x, y, z } = rotationVector;
  return setQuaternion(out, x * scale, y * scale, z * scale, Math.cos(angle / 2));
}

/** The shortest rotation between two unit vectors that are not opposite. */
export function setFromUnitVectors(out: Quaternion, from: Vector, to: Vector): Quaternion {
  crossVectors(basisX, from, to);
  return setNormalized(out, basisX.x, basisX.y, basisX.z, 1 + dotVectors(from, to));
}

/** Points local -y along `direction` and local +x as close to `hingeAxis` as that allows. */
export function setFromDirection(
  out: Quaternion,
  direction: Vector,
  hingeAxis: Vector,
): Quaternion {
  const y = scaleVector(basisY, normalizeVector(basisY, direction), -1);
  const z = normalizeVector(basisZ, crossVectors(basisZ, hingeAxis, y));
  const x = crossVectors(basisX, y, z);
  // Each branch divides by the largest component, which keeps the conversion stable.
  const trace = x.x + y.y + z.z;
  if (trace > 0) return setNormalized(out, y.z - z.y, z.x - x.z, x.y - y.x, 1 + trace);
  if (x.x > y.y && x.x > z.z) {
    return setNormalized(out, 1 + x.x - y.y - z.z, y.x + x.y, z.x + x.z, y.z - z.y);
  }
  if (y.y > z.z) return setNormalized(out, y.x + x.y, 1 + y.y - x.x - z.z, z.y + y.z, z.x - x.z);
  return setNormalized(out, z.x + x.z, z.y + y.z, 1 + z.z - x.x - y.y, x.y - y.x);
}

/** The part of `rotation` about a unit axis, in -π..π. */
export function getTwistAngle(rotation: Quaternion, axis: Vector): number {
  const sign = rotation.w < 0 ? -1 : 1;
  return 2 * Math.atan2(sign * dotVectors(rotation, axis), sign * rotation.w);
}

export function rotateVector(out: Vector, rotation: Quaternion, source: Vector): Vector {
  const { x, y, z, w } = rotation;
  const { x: vx, y: vy, z: vz } = source;
  const tx = 2 * (y * vz - z * vy);
  const ty = 2 * (z * vx - x * vz);
  const tz = 2 * (x * vy - y * vx);
  out.x = vx + w * tx + y * tz - z * ty;
  out.y = vy + w * ty + z * tx - x * tz;
  out.z = vz + w * tz + x * ty - y * tx;
  return out;
}

export function unrotateVector(out: Vector, rotation: Quaternion, source: Vector): Vector {
  return rotateVector(out, invertQuaternion(step, rotation), source);
}

/** out = origin + rotation × offset */
export function addRotated(
  out: Vector,
  origin: Vector,
  rotation: Quaternion,
  offset: Vector,
): Vector {
  const { x, y, z } = origin;
  rotateVector(out, rotation, offset);
  return setVector(out, out.x + x, out.y + y, out.z + z);
}
