import {
  BONE_NAMES,
  decodeCharacter,
  METERS_PER_POSITION_UNIT,
  VERTEX_OFFSETS,
  VERTEX_STRIDE_BYTES,
  type CharacterFile,
} from '@/lib/coach/character';
import { TRANSFORM_STRIDE } from '@/lib/coach/pose/pose';
import {
  addRotated,
  createQuaternion,
  readQuaternion,
  rotateVector,
  setQuaternion,
} from '@/lib/coach/pose/quaternion';
import {
  addScaled,
  createVector,
  crossVectors,
  getDistance,
  readVector,
  scaleVector,
  setVector,
  type Vector,
} from '@/lib/coach/pose/vector';

/** Must equal the vertex shader's mix of linear and dual-quaternion skinning. */
const DUAL_QUATERNION_SHARE = 0.55;
const CLUSTER_CELL_SIZE = 0.07;
/** Covers how far the other bones of a vertex pull it from where its main bone alone would. */
const CLUSTER_MARGIN = 0.045;

export interface Vertex {
  position: Vector;
  normal: Vector;
  /** By descending weight, without the zero weights. */
  influences: { boneIndex: number; weight: number }[];
}

/** Nearby vertices with the same main bone. A query skips a cluster by its bounding sphere. */
export interface Cluster {
  boneIndex: number;
  center: Vector;
  radius: number;
  vertices: Vertex[];
}

const rotation = createQuaternion();
const translation = createVector();
const linear = createVector();
const dual = createVector();
const term = createVector();

export function createClusters(file: CharacterFile): Cluster[] {
  const verticesByCell = new Map<string, Vertex[]>();
  for (const vertex of readVertices(file)) {
    const cell = Object.values(vertex.position).map((value) =>
      Math.round(value / CLUSTER_CELL_SIZE),
    );
    const cellKey = `${BONE_NAMES[vertex.influences[0].boneIndex]} ${cell.join()}`;
    const vertices = verticesByCell.get(cellKey) ?? [];
    vertices.push(vertex);
    verticesByCell.set(cellKey, vertices);
  }
  return [...verticesByCell.values()].map((vertices) => {
    const center = createVector();
    for (const { position } of vertices) addScaled(center, center, position, 1 / vertices.length);
    const extent = Math.max(...vertices.map(({ position }) => getDistance(position, center)));
    const { boneIndex } = vertices[0].influences[0];
    return { boneIndex, center, radius: extent + CLUSTER_MARGIN, vertices };
  });
}

export function transformPoint(
  out: Vector,
  transforms: Float32Array,
  index: number,
  point: Vector,
): Vector {
  readQuaternion(rotation, transforms, index * TRANSFORM_STRIDE);
  readVector(translation, transforms, index * TRANSFORM_STRIDE + 4);
  return addRotated(out, translation, rotation, point);
}

/** Approximate: only the main bone turns the normal. */
export function skinNormal(out: Vector, boneTransforms: Float32Array, vertex: Vertex): Vector {
  readQuaternion(rotation, boneTransforms, vertex.influences[0].boneIndex * TRANSFORM_STRIDE);
  return rotateVector(out, rotation, vertex.normal);
}

export function skinPosition(out: Vector, boneTransforms: Float32Array, vertex: Vertex): Vector {
  const { position, influences } = vertex;
  if (influences.length === 1) {
    return transformPoint(out, boneTransforms, influences[0].boneIndex, position);
  }

  // The blended dual quaternion is (real, realW) + ε (dual, dualW).
  const real = createVector();
  let realW = 0;
  let dualW = 0;
  setVector(linear, 0, 0, 0);
  setVector(dual, 0, 0, 0);
  for (const { boneIndex, weight } of influences) {
    // This also loads the bone into `rotation` and `translation`.
    addScaled(linear, linear, transformPoint(term, boneTransforms, boneIndex, position), weight);
    const { x, y, z, w } = rotation;
    const signedWeight = real.x * x + real.y * y + real.z * z + realW * w < 0 ? -weight : weight;
    addScaled(real, real, rotation, signedWeight);
    realW += w * signedWeight;
    addScaled(term, crossVectors(term, translation, rotation), translation, w);
    addScaled(dual, dual, term, signedWeight / 2);
    dualW -= ((translation.x * x + translation.y * y + translation.z * z) * signedWeight) / 2;
  }

  const squaredLength = real.x ** 2 + real.y ** 2 + real.z ** 2 + realW ** 2;
  addScaled(term, addScaled(term, crossVectors(term, real, dual), dual, realW), real, -dualW);
  scaleVector(translation, term, 2 / squaredLength);
  const scale = 1 / Math.sqrt(squaredLength);
  setQuaternion(rotation, real.x * scale, real.y * scale, real.z * scale, realW * scale);
  addRotated(out, translation, rotation, position);
  return addScaled(
    out,
    scaleVector(out, out, DUAL_QUATERNION_SHARE),
    linear,
    1 - DUAL_QUATERNION_SHARE,
  );
}

function readVertices(file: CharacterFile): Vertex[] {
  const { vertexCount, vertexBytes } = decodeCharacter(file);
  const shorts = new Int16Array(vertexBytes.buffer);
  const signedBytes = new Int8Array(vertexBytes.buffer);
  return Array.from({ length: vertexCount }, (_, index) => {
    const start = index * VERTEX_STRIDE_BYTES;
    const position = readVector(createVector(), shorts, (start + VERTEX_OFFSETS.position) / 2);
    const normal = readVector(createVector(), signedBytes, start + VERTEX_OFFSETS.normal);
    const influences = [0, 1, 2, 3].map((slot) => ({
      boneIndex: vertexBytes[start + VERTEX_OFFSETS.boneIndices + slot],
      weight: vertexBytes[start + VERTEX_OFFSETS.boneWeights + slot] / 255,
    }));
    return {
      position: scaleVector(position, position, METERS_PER_POSITION_UNIT),
      normal: scaleVector(normal, normal, 1 / 127),
      influences: influences.filter(({ weight }) => weight > 0),
    };
  });
}
