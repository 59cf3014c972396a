import type { Field } from './fields';
import { applyMaterial, type Material } from './materials';
import {
  blendVertices,
  extractMesh,
  getEdgeKey,
  getFaceEdges,
  mergeMeshes,
  updateNormals,
  type Mesh,
} from './mesh';

/** Field values this close to 0 count as 0, so that a cut reuses a vertex instead of leaving a sliver. */
const SNAP_TOLERANCE = 0.0001;

/** A connected triangle mesh with one material per face. */
export interface Surface extends Mesh {
  materials: Material[];
}

export function createSurface(mesh: Mesh, material: Material): Surface {
  return { ...mesh, materials: mesh.faces.map(() => material) };
}

/** Returns the faces of the given materials. The vertices are shared with `surface`. */
export function selectFaces(surface: Surface, ...materials: Material[]): Mesh {
  return {
    vertices: surface.vertices,
    faces: surface.faces.filter((_, index) => materials.includes(surface.materials[index])),
  };
}

function splitTriangle(face: number[], cutIndices: Map<number, number>): number[][] {
  for (const [corner, [from, to]] of getFaceEdges(face).entries()) {
    const cutIndex = cutIndices.get(getEdgeKey(from, to));
    if (cutIndex === undefined) continue;
    const opposite = face[(corner + 2) % 3];
    return [
      [from, cutIndex, opposite],
      [cutIndex, to, opposite],
    ].flatMap((half) => splitTriangle(half, cutIndices));
  }
  return [face];
}

/**
 * Cuts the faces of `material` along the zero contour and gives the negative side `outsideMaterial`.
 * Adjacent faces of other materials are split too, which keeps the surface free of T-junctions.
 */
function clipRegion(
  surface: Surface,
  material: Material,
  outsideMaterial: Material,
  field: Field,
): void {
  const { vertices } = surface;
  const { faces } = selectFaces(surface, material);
  const values: number[] = [];
  for (const index of new Set(faces.flat())) {
    const value = field(vertices[index]);
    values[index] = Math.abs(value) < SNAP_TOLERANCE ? 0 : value;
  }

  const cutIndices = new Map<number, number>();
  for (const [from, to] of faces.flatMap(getFaceEdges)) {
    if (values[from] * values[to] >= 0 || cutIndices.has(getEdgeKey(from, to))) continue;
    const fraction = values[from] / (values[from] - values[to]);
    cutIndices.set(getEdgeKey(from, to), vertices.length);
    values[vertices.length] = 0;
    vertices.push(blendVertices([vertices[from], vertices[to]], [1 - fraction, fraction]));
  }

  const pieces = surface.faces.map((face) => splitTriangle(face, cutIndices));
  surface.faces = pieces.flat();
  surface.materials = surface.materials.flatMap((faceMaterial, faceIndex) =>
    pieces[faceIndex].map((piece) =>
      faceMaterial === material && !piece.some((index) => values[index] > 0)
        ? outsideMaterial
        : faceMaterial,
    ),
  );
}

function replaceMaterial(surface: Surface, from: Material, to: Material): void {
  surface.materials = surface.materials.map((material) => (material === from ? to : material));
}

/**
 * Changes material `from` to `to` where every field is positive. The fields cut one at a time,
 * because the contour of their minimum is ragged wherever two of them meet inside a triangle.
 */
export function paintRegion(surface: Surface, from: Material, to: Material, fields: Field[]): void {
  const selection = { ...to };
  replaceMaterial(surface, from, selection);
  for (const field of fields) clipRegion(surface, selection, from, field);
  replaceMaterial(surface, selection, to);
}

/** Duplicates the vertices between materials, so colors change sharply while shading stays smooth. */
export function separateMaterials(surface: Surface): Mesh {
  const materials = [...new Set(surface.materials)];
  updateNormals(selectFaces(surface, ...materials.filter(({ isRim }) => !isRim)));
  return mergeMeshes(
    materials.map((material) => {
      const part = extractMesh(surface.vertices, selectFaces(surface, material).faces);
      if (material.isRim) updateNormals(part);
      applyMaterial(part, material);
      return part;
    }),
  );
}
