// The vertex shader's skinning on the CPU. It runs millions of times per motion, where calls into
// the vector module cost more than the arithmetic, so the products are written out.
import { TRANSFORM_STRIDE } from '@/lib/coach/pose/pose';
import { createQuaternion, readQuaternion, rotateVector } from '@/lib/coach/pose/quaternion';
import { createVector, type Vector } from '@/lib/coach/pose/vector';

import type { Vertex } from './skinned-mesh';

/** Must equal the vertex shader's mix of linear and dual-quaternion skinning. */
const DUAL_QUATERNION_SHARE = 0.55;

const stride = TRANSFORM_STRIDE;
const rotation = createQuaternion();
const rigidPosition = createVector();
/** The blend of the bones' dual quaternions, as one rigid transform. */
const blendedTransform = new Float32Array(TRANSFORM_STRIDE);

export function transformPoint(
  out: Vector,
  transforms: Float32Array,
  index: number,
  point: Vector,
): Vector {
  const start = index * stride;
  const x = transforms[start];
  const y = transforms[start + 1];
  const z = transforms[start + 2];
  const w = transforms[start + 3];
  const crossX = 2 * (y * point.z - z * point.y);
  const crossY = 2 * (z * point.x - x * point.z);
  const crossZ = 2 * (x * point.y - y * point.x);
  out.x = point.x + w * crossX + y * crossZ - z * crossY + transforms[start + 4];
  out.y = point.y + w * crossY + z * crossX - x * crossZ + transforms[start + 5];
  out.z = point.z + w * crossZ + x * crossY - y * crossX + transforms[start + 6];
  return out;
}

/** Approximate: only the main bone turns the normal. */
export function skinNormal(out: Vector, boneTransforms: Float32Array, vertex: Vertex): Vector {
  readQuaternion(rotation, boneTransforms, vertex.influences[0].boneIndex * stride);
  return rotateVector(out, rotation, vertex.normal);
}

export function skinPosition(
  out: Vector,
  boneTransforms: Float32Array,
  { position, influences }: Vertex,
): Vector {
  if (influences.length === 1)
    return transformPoint(out, boneTransforms, influences[0].boneIndex, position);

  blendDualQuaternions(boneTransforms, influences);
  transformPoint(out, blendedTransform, 0, position);
  out.x *= DUAL_QUATERNION_SHARE;
  out.y *= DUAL_QUATERNION_SHARE;
  out.z *= DUAL_QUATERNION_SHARE;
  for (const { boneIndex, weight } of influences) {
    const linearWeight = weight * (1 - DUAL_QUATERNION_SHARE);
    transformPoint(rigidPosition, boneTransforms, boneIndex, position);
    out.x += rigidPosition.x * linearWeight;
    out.y += rigidPosition.y * linearWeight;
    out.z += rigidPosition.z * linearWeight;
  }
  return out;
}

function blendDualQuaternions(
  boneTransforms: Float32Array,
  influences: Vertex['influences'],
): void {
  // The real part sums the rotations; the dual part sums translation × rotation.
  const real = { x: 0, y: 0, z: 0, w: 0 };
  const dual = { x: 0, y: 0, z: 0, w: 0 };
  for (const { boneIndex, weight } of influences) {
    const start = boneIndex * stride;
    const x = boneTransforms[start];
    const y = boneTransforms[start + 1];
    const z = boneTransforms[start + 2];
    const w = boneTransforms[start + 3];
    const offsetX = boneTransforms[start + 4];
    const offsetY = boneTransforms[start + 5];
    const offsetZ = boneTransforms[start + 6];
    const signedWeight = real.x * x + real.y * y + real.z * z + real.w * w < 0 ? -weight : weight;
    real.x += x * signedWeight;
    real.y += y * signedWeight;
    real.z += z * signedWeight;
    real.w += w * signedWeight;
    dual.x += (offsetX * w + offsetY * z - offsetZ * y) * signedWeight;
    dual.y += (offsetY * w + offsetZ * x - offsetX * z) * signedWeight;
    dual.z += (offsetZ * w + offsetX * y - offsetY * x) * signedWeight;
    dual.w -= (offsetX * x + offsetY * y + offsetZ * z) * signedWeight;
  }

  const { x, y, z, w } = real;
  const squaredLength = x * x + y * y + z * z + w * w;
  const length = Math.sqrt(squaredLength);
  blendedTransform[0] = x / length;
  blendedTransform[1] = y / length;
  blendedTransform[2] = z / length;
  blendedTransform[3] = w / length;
  blendedTransform[4] = (dual.x * w - x * dual.w + y * dual.z - z * dual.y) / squaredLength;
  blendedTransform[5] = (dual.y * w - y * dual.w + z * dual.x - x * dual.z) / squaredLength;
  blendedTransform[6] = (dual.z * w - z * dual.w + x * dual.y - y * dual.x) / squaredLength;
}
