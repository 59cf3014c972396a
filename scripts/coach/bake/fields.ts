import { Line3, Vector3 } from 'three';

import { BONE_NAMES } from '@/lib/coach/character';

import { getBorderEdges, type Mesh, type Vertex } from './mesh';

/** A scalar over the surface. Fields that bound a region are positive inside it, roughly in meters. */
export type Field = (vertex: Vertex) => number;

/** Eases from 0 at `start` to 1 at `end`; unlike GLSL, `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Linear interpolation in [input, output] pairs sorted by input, clamped at both ends. */
export function interpolateTable(table: [number, number][], input: number): number {
  const upperIndex = table.findIndex(([tableInput]) => tableInput >= input);
  if (upperIndex < 0) return table[table.length - 1][1];
  if (upperIndex === 0) return table[0][1];
  const [[lowerInput, lowerOutput], [upperInput, upperOutput]] = table.slice(upperIndex - 1);
  return (
    lowerOutput + ((upperOutput - lowerOutput) * (input - lowerInput)) / (upperInput - lowerInput)
  );
}

/** Returns the position reflected to the character's left side. */
export function getLeftPosition({ position }: Vertex): Vector3 {
  return position.clone().setX(Math.abs(position.x));
}

export function findBoneIndices(namePattern: RegExp): number[] {
  return BONE_NAMES.flatMap((name, index) => (namePattern.test(name) ? [index] : []));
}

/** The summed skin weight of the bones whose name matches. */
export function createWeightField(namePattern: RegExp): Field {
  const boneIndices = findBoneIndices(namePattern);
  return ({ weights }) => boneIndices.reduce((sum, index) => sum + weights[index], 0);
}

export function getSegmentDistance(point: Vector3, start: Vector3, end: Vector3): number {
  return new Line3(start, end).closestPointToPoint(point, true, new Vector3()).distanceTo(point);
}

/** The distance to the border of `mesh` as it lies now; later edits of the mesh do not affect it. */
export function createBorderDistanceField(mesh: Mesh): Field {
  const segments = getBorderEdges(mesh).map(([from, to]) =>
    new Line3(mesh.vertices[from].position, mesh.vertices[to].position).clone(),
  );
  const closestPoint = new Vector3();
  return ({ position }) => {
    let minimum = Infinity;
    for (const segment of segments) {
      segment.closestPointToPoint(position, true, closestPoint);
      minimum = Math.min(minimum, closestPoint.distanceToSquared(position));
    }
    return Math.sqrt(minimum);
  };
}
