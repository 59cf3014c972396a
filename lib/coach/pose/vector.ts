// Every operation writes to its first argument and returns it, so that a frame allocates nothing.

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function createVector(x = 0, y = 0, z = 0): Vector {
  return { x, y, z };
}

export const X_AXIS: Readonly<Vector> = createVector(1, 0, 0);
export const Y_AXIS: Readonly<Vector> = createVector(0, 1, 0);
export const Z_AXIS: Readonly<Vector> = createVector(0, 0, 1);
export const DOWN: Readonly<Vector> = createVector(0, -1, 0);

export function setVector(out: Vector, x: number, y: number, z: number): Vector {
  out.x = x;
  out.y = y;
  out.z = z;
  return out;
}

export function copyVector(out: Vector, source: Vector): Vector {
  return setVector(out, source.x, source.y, source.z);
}

export function readVector(out: Vector, values: ArrayLike<number>, offset = 0): Vector {
  return setVector(out, values[offset], values[offset + 1], values[offset + 2]);
}

/** out = base + offset × scale */
export function addScaled(out: Vector, base: Vector, offset: Vector, scale: number): Vector {
  out.x = base.x + offset.x * scale;
  out.y = base.y + offset.y * scale;
  out.z = base.z + offset.z * scale;
  return out;
}

export function subtractVectors(out: Vector, a: Vector, b: Vector): Vector {
  return setVector(out, a.x - b.x, a.y - b.y, a.z - b.z);
}

export function scaleVector(out: Vector, source: Vector, scale: number): Vector {
  return setVector(out, source.x * scale, source.y * scale, source.z * scale);
}

export function crossVectors(out: Vector, a: Vector, b: Vector): Vector {
  return setVector(out, a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
}

export function dotVectors(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getLength(source: Vector): number {
  return Math.sqrt(source.x * source.x + source.y * source.y + source.z * source.z);
}

export function getDistance(a: Vector, b: Vector): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

/** A zero vector stays zero. */
export function normalizeVector(out: Vector, source: Vector): Vector {
  return scaleVector(out, source, 1 / (getLength(source) || 1));
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
