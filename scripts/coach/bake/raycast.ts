import { Ray, Vector3 } from 'three';

import type { Mesh } from './mesh';

/** Longer than any edge of the subdivided body; rejects most triangles before the exact test. */
const MAX_EDGE_LENGTH = 0.04;

/** Returns the nearest intersection of a ray with either side of a triangle. */
export function castRay({ vertices, faces }: Mesh, origin: Vector3, direction: Vector3): Vector3 {
  const ray = new Ray(origin, direction.clone().normalize());
  const hit = new Vector3();
  let minDistance = Infinity;
  for (const [a, b, c] of faces) {
    if (ray.distanceSqToPoint(vertices[a].position) > MAX_EDGE_LENGTH ** 2) continue;
    if (
      ray.intersectTriangle(
        vertices[a].position,
        vertices[b].position,
        vertices[c].position,
        false,
        hit,
      )
    ) {
      minDistance = Math.min(minDistance, hit.distanceTo(origin));
    }
  }
  if (minDistance === Infinity) {
    throw new Error(
      `ray from origin ${origin.toArray()} in direction ${direction.toArray()} hits no face`,
    );
  }
  return ray.at(minDistance, hit);
}
