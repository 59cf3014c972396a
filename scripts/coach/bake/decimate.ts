import { MeshoptSimplifier } from 'meshoptimizer';

import { extractMesh, type Mesh, type Vertex } from './mesh';

/** The simplifier accepts 32 attributes, so bones share channels; neighboring bones fall in different ones. */
const WEIGHT_CHANNEL_COUNT = 7;
const ATTRIBUTE_IMPORTANCE = { normal: 0.15, color: 1, skinWeight: 0.6, mask: 0.15 };

function getAttributes({ normal, color, weights, masks }: Vertex): number[] {
  const weightChannels = new Array<number>(WEIGHT_CHANNEL_COUNT).fill(0);
  weights.forEach((weight, boneIndex) => {
    weightChannels[boneIndex % WEIGHT_CHANNEL_COUNT] += weight;
  });
  return [
    ...normal.toArray().map((value) => value * ATTRIBUTE_IMPORTANCE.normal),
    ...color.toArray().map((value) => value * ATTRIBUTE_IMPORTANCE.color),
    ...weightChannels.map((value) => value * ATTRIBUTE_IMPORTANCE.skinWeight),
    ...masks.map((value) => value * ATTRIBUTE_IMPORTANCE.mask),
  ];
}

/** Reduces the region where `isInRegion` holds to about `triangleCount` and leaves the rest intact. */
export async function decimateRegion(
  { vertices, faces }: Mesh,
  triangleCount: number,
  isInRegion: (vertex: Vertex) => boolean = () => true,
): Promise<Mesh> {
  await MeshoptSimplifier.ready;
  const locks = Uint8Array.from(vertices, (vertex) => (isInRegion(vertex) ? 0 : 1));
  const lockedFaceCount = faces.filter((face) => face.every((index) => locks[index])).length;
  const attributes = vertices.map(getAttributes);
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(faces.flat()),
    Float32Array.from(vertices.flatMap(({ position }) => position.toArray())),
    3,
    Float32Array.from(attributes.flat()),
    attributes[0].length,
    attributes[0].map(() => 1),
    locks,
    (lockedFaceCount + triangleCount) * 3,
    1,
  );
  const triangles = Array.from({ length: indices.length / 3 }, (_, index) => [
    ...indices.subarray(index * 3, index * 3 + 3),
  ]);
  return extractMesh(vertices, triangles);
}
