import { MeshoptSimplifier } from 'meshoptimizer';

import { extractMesh, type Mesh, type Vertex } from './mesh';

/** The simplifier accepts 32 attributes, so bones share channels; neighboring bones fall in different ones. */
const WEIGHT_CHANNEL_COUNT = 7;
/** As large as the mesh itself, so that only the triangle count ends the simplification. */
const MAX_RELATIVE_ERROR = 1;

interface DecimationOptions {
  triangleCount: number;
  /** `detail` follows creases and color edges; `deformation` favors even triangles that bend smoothly. */
  priority: 'detail' | 'deformation';
  /** Vertices outside the region stay as they are. Defaults to the whole mesh. */
  isInRegion?: (vertex: Vertex) => boolean;
}

type Priority = DecimationOptions['priority'];

const ATTRIBUTE_IMPORTANCE = {
  detail: { normal: 0.08, color: 0.7, skinWeight: 0.2, mask: 0 },
  deformation: { normal: 0.015, color: 0.12, skinWeight: 0.06, mask: 0.03 },
};

function getAttributes({ normal, color, weights, masks }: Vertex, priority: Priority): number[] {
  const importance = ATTRIBUTE_IMPORTANCE[priority];
  const weightChannels = new Array<number>(WEIGHT_CHANNEL_COUNT).fill(0);
  weights.forEach((weight, boneIndex) => {
    weightChannels[boneIndex % WEIGHT_CHANNEL_COUNT] += weight;
  });
  return [
    ...normal.toArray().map((value) => value * importance.normal),
    ...color.toArray().map((value) => value * importance.color),
    ...weightChannels.map((value) => value * importance.skinWeight),
    ...masks.map((value) => value * importance.mask),
  ];
}

/** Reduces the region where `isInRegion` holds to about `triangleCount` and leaves the rest intact. */
export async function decimateRegion(
  { vertices, faces }: Mesh,
  { triangleCount, priority, isInRegion = () => true }: DecimationOptions,
): Promise<Mesh> {
  await MeshoptSimplifier.ready;
  const locks = Uint8Array.from(vertices, (vertex) => (isInRegion(vertex) ? 0 : 1));
  const lockedFaceCount = faces.filter((face) => face.every((index) => locks[index])).length;
  const attributes = vertices.map((vertex) => getAttributes(vertex, priority));
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(faces.flat()),
    Float32Array.from(vertices.flatMap(({ position }) => position.toArray())),
    3,
    Float32Array.from(attributes.flat()),
    attributes[0].length,
    attributes[0].map(() => 1),
    locks,
    (lockedFaceCount + triangleCount) * 3,
    MAX_RELATIVE_ERROR,
    priority === 'deformation' ? ['Regularize'] : [],
  );
  const triangles = Array.from({ length: indices.length / 3 }, (_, index) => [
    ...indices.subarray(index * 3, index * 3 + 3),
  ]);
  return extractMesh(vertices, triangles);
}
