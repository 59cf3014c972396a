import { Vector3 } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import { getVertexAreas, type Mesh } from './mesh';

/** Short enough that the bind pose's arms and legs do not shade the body. */
const OCCLUSION_RADIUS = 0.05;
const MAX_OCCLUSION = 0.6;
/** Red is absorbed least, which keeps shaded skin warm. */
const SKIN_ABSORPTION = new Vector3(0.5, 0.66, 0.7);
const NEUTRAL_ABSORPTION = new Vector3(0.6, 0.6, 0.56);

/** Darkens vertex colors by treating every nearby vertex as a disc that faces along its normal. */
export function applyAmbientOcclusion(mesh: Mesh): void {
  const areas = getVertexAreas(mesh);
  const offset = new Vector3();
  for (const receiver of mesh.vertices) {
    let occlusion = 0;
    for (let index = 0; index < mesh.vertices.length; index++) {
      const occluder = mesh.vertices[index];
      const distanceSquared = occluder.position.distanceToSquared(receiver.position);
      if (distanceSquared === 0 || distanceSquared > OCCLUSION_RADIUS ** 2) continue;
      offset.subVectors(occluder.position, receiver.position).normalize();
      const facing =
        Math.max(0, receiver.normal.dot(offset)) * Math.max(0, -occluder.normal.dot(offset));
      occlusion += (areas[index] * facing) / (Math.PI * distanceSquared + areas[index]);
    }
    const isSkin = receiver.gloss === SURFACE_GLOSS.skin;
    const absorption = isSkin ? SKIN_ABSORPTION : NEUTRAL_ABSORPTION;
    receiver.color.multiply(
      new Vector3(1, 1, 1).addScaledVector(absorption, -Math.min(MAX_OCCLUSION, occlusion)),
    );
  }
}
