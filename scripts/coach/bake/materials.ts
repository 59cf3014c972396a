import { Vector3 } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import type { Mesh } from './mesh';

export interface Material {
  /** Absent when the vertices are already colored. */
  color?: string;
  gloss: number;
  /** False where the muscle tint must not show, such as on trims. */
  hasMuscleMasks?: boolean;
  /** True for a narrow step between two surfaces, whose normals it must not influence. */
  isRim?: boolean;
}

export const SKIN_MATERIAL: Material = { gloss: SURFACE_GLOSS.skin, hasMuscleMasks: true };

/** Converts `#RRGGBB` to sRGB in 0..1. */
export function parseColor(hexColor: string): Vector3 {
  return new Vector3().fromArray(Buffer.from(hexColor.slice(1), 'hex')).divideScalar(255);
}

export function applyMaterial({ vertices }: Mesh, material: Material): void {
  for (const vertex of vertices) {
    vertex.gloss = material.gloss;
    if (material.color) vertex.color = parseColor(material.color);
    if (!material.hasMuscleMasks) vertex.masks.fill(0);
  }
}
