import {
  METERS_PER_POSITION_UNIT,
  MUSCLE_MASK_NAMES,
  VERTEX_OFFSETS,
  VERTEX_STRIDE_BYTES,
  type CharacterBone,
  type CharacterFile,
} from '@/lib/coach/character';

import type { Mesh, Vertex } from './mesh';

const CALVES_MASK_INDEX = MUSCLE_MASK_NAMES.indexOf('calves');

interface Influence {
  boneIndex: number;
  weight: number;
}

/** Keeps the four largest weights as bytes that sum to exactly 255. */
export function quantizeWeights(weights: Float32Array): Influence[] {
  const largest = Array.from(weights, (weight, boneIndex) => ({ boneIndex, weight }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, 4);
  const total = largest.reduce((sum, { weight }) => sum + weight, 0);
  const influences = largest.map(({ boneIndex, weight }) => ({
    boneIndex,
    weight: Math.floor((weight / total) * 255),
  }));
  influences[0].weight += 255 - influences.reduce((sum, { weight }) => sum + weight, 0);
  return influences;
}

function toUnsignedByte(value: number): number {
  return Math.round(Math.min(1, Math.max(0, value)) * 255);
}

function encodeVertex({ position, normal, color, gloss, weights, masks }: Vertex): Buffer {
  const bytes = Buffer.alloc(VERTEX_STRIDE_BYTES);
  position.toArray().forEach((value, axis) => {
    bytes.writeInt16LE(
      Math.round(value / METERS_PER_POSITION_UNIT),
      VERTEX_OFFSETS.position + axis * 2,
    );
  });
  [...normal, masks[CALVES_MASK_INDEX]].forEach((value, component) => {
    bytes.writeInt8(Math.round(value * 127), VERTEX_OFFSETS.normal + component);
  });
  const influences = quantizeWeights(weights);
  bytes.set([...color, gloss].map(toUnsignedByte), VERTEX_OFFSETS.color);
  bytes.set(
    influences.map(({ boneIndex }) => boneIndex),
    VERTEX_OFFSETS.boneIndices,
  );
  bytes.set(
    influences.map(({ weight }) => weight),
    VERTEX_OFFSETS.boneWeights,
  );
  bytes.set(masks.subarray(0, CALVES_MASK_INDEX).map(toUnsignedByte), VERTEX_OFFSETS.masks);
  bytes.set(masks.subarray(CALVES_MASK_INDEX + 1).map(toUnsignedByte), VERTEX_OFFSETS.extraMasks);
  return bytes;
}

export function encodeCharacter({ vertices, faces }: Mesh, bones: CharacterBone[]): CharacterFile {
  const indexBytes = Buffer.alloc(faces.length * 3 * Uint16Array.BYTES_PER_ELEMENT);
  faces.flat().forEach((vertexIndex, index) => indexBytes.writeUInt16LE(vertexIndex, index * 2));
  return {
    vertexCount: vertices.length,
    triangleCount: faces.length,
    bones,
    data: Buffer.concat([...vertices.map(encodeVertex), indexBytes]).toString('base64'),
  };
}
