import female from '@/assets/generated/characters/female.json';
import male from '@/assets/generated/characters/male.json';

import {
  BONE_NAMES,
  decodeCharacter,
  MUSCLE_MASK_NAMES,
  VERTEX_OFFSETS,
  VERTEX_STRIDE_BYTES,
} from './character';

describe.each([
  ['male', male],
  ['female', female],
])('the baked %s character', (_, file) => {
  const { vertexCount, vertexBytes, indices } = decodeCharacter(file);
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    Buffer.from(vertexBytes.buffer, index * VERTEX_STRIDE_BYTES, VERTEX_STRIDE_BYTES),
  );
  const readBytes = (vertex: Buffer, offset: number): number[] => [
    ...vertex.subarray(offset, offset + 4),
  ];

  it('lists its bones in BONE_NAMES order', () => {
    expect(file.bones.map(({ name }) => name)).toEqual(BONE_NAMES);
  });

  it('lists every parent before its children', () => {
    expect(file.bones.filter(({ parentIndex }, index) => parentIndex >= index)).toEqual([]);
  });

  it('indexes every vertex and nothing beyond them', () => {
    expect([...new Set(indices)].sort((a, b) => a - b)).toEqual(vertices.map((_, index) => index));
  });

  it('references bones 0 to 62 only', () => {
    const boneIndices = new Set(
      vertices.flatMap((vertex) => readBytes(vertex, VERTEX_OFFSETS.boneIndices)),
    );

    expect(Math.max(...boneIndices)).toBe(62);
  });

  it('has skin weights that sum to 255 at every vertex', () => {
    const sums = vertices.map((vertex) =>
      readBytes(vertex, VERTEX_OFFSETS.boneWeights).reduce((sum, weight) => sum + weight),
    );

    expect([...new Set(sums)]).toEqual([255]);
  });

  it('has unit normals', () => {
    const lengths = vertices.map((vertex) =>
      Math.hypot(...[0, 1, 2].map((axis) => vertex.readInt8(VERTEX_OFFSETS.normal + axis) / 127)),
    );

    expect(lengths.filter((length) => Math.abs(length - 1) > 0.02)).toEqual([]);
  });

  it('has its soles at y = 0', () => {
    const heights = vertices.map((vertex) => vertex.readInt16LE(VERTEX_OFFSETS.position + 2));

    expect(Math.min(...heights)).toBe(0);
  });

  it('has a region for every muscle mask', () => {
    const emptyMaskNames = MUSCLE_MASK_NAMES.filter((name, index) => {
      const offset = name === 'calves' ? VERTEX_OFFSETS.normal + 3 : VERTEX_OFFSETS.masks + index;
      return vertices.every((vertex) => vertex[offset] < 120);
    });

    expect(emptyMaskNames).toEqual([]);
  });

  it('stays within 25,000 triangles', () => {
    expect(file.triangleCount).toBeLessThanOrEqual(25_000);
  });
});
