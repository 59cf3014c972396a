import { Vector3 } from 'three';

import { BONE_NAMES, MUSCLE_MASK_NAMES, type BoneName } from '@/lib/coach/character';

export interface Vertex {
  position: Vector3;
  normal: Vector3;
  /** sRGB in 0..1. */
  color: Vector3;
  gloss: number;
  /** One weight per entry of BONE_NAMES. */
  weights: Float32Array;
  /** One level per entry of MUSCLE_MASK_NAMES. */
  masks: Float32Array;
}

/** Faces are counter-clockwise vertex indices: quads until `triangulateMesh`, triangles after it. */
export interface Mesh {
  vertices: Vertex[];
  faces: number[][];
}

export function createVertex(position: Vector3, boneName?: BoneName): Vertex {
  const weights = new Float32Array(BONE_NAMES.length);
  if (boneName) weights[BONE_NAMES.indexOf(boneName)] = 1;
  return {
    position,
    normal: new Vector3(),
    color: new Vector3(),
    gloss: 0,
    weights,
    masks: new Float32Array(MUSCLE_MASK_NAMES.length),
  };
}

/** Returns the linear combination of every attribute; `factors` defaults to the mean. */
export function blendVertices(
  sources: Vertex[],
  factors: number[] = sources.map(() => 1 / sources.length),
): Vertex {
  const result = createVertex(new Vector3());
  sources.forEach((source, sourceIndex) => {
    const factor = factors[sourceIndex];
    result.position.addScaledVector(source.position, factor);
    result.normal.addScaledVector(source.normal, factor);
    result.color.addScaledVector(source.color, factor);
    result.gloss += source.gloss * factor;
    addScaledValues(result.weights, source.weights, factor);
    addScaledValues(result.masks, source.masks, factor);
  });
  result.normal.normalize();
  return result;
}

export function addScaledValues(target: Float32Array, source: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) target[index] += source[index] * factor;
}

export function cloneVertex(vertex: Vertex): Vertex {
  return blendVertices([vertex]);
}

/** Copies `faces` and only the vertices that they use into an independent mesh. */
export function extractMesh(vertices: Vertex[], faces: number[][]): Mesh {
  const usedIndices = [...new Set(faces.flat())];
  const newIndices = new Map(usedIndices.map((oldIndex, newIndex) => [oldIndex, newIndex]));
  return {
    vertices: usedIndices.map((index) => cloneVertex(vertices[index])),
    faces: faces.map((face) => face.map((index) => newIndices.get(index) ?? index)),
  };
}

export function mergeMeshes(meshes: Mesh[]): Mesh {
  let vertexCount = 0;
  const faces = meshes.flatMap((mesh) => {
    const offset = vertexCount;
    vertexCount += mesh.vertices.length;
    return mesh.faces.map((face) => face.map((index) => index + offset));
  });
  return { vertices: meshes.flatMap((mesh) => mesh.vertices), faces };
}

/** Splits quads along their shorter diagonal, which keeps a symmetric mesh symmetric. */
export function triangulateMesh({ vertices, faces }: Mesh): Mesh {
  const getDistance = (from: number, to: number): number =>
    vertices[from].position.distanceTo(vertices[to].position);
  const triangles = faces.flatMap((face) => {
    if (face.length === 3) return [face];
    const [a, b, c, d] =
      getDistance(face[0], face[2]) <= getDistance(face[1], face[3])
        ? face
        : [...face.slice(1), face[0]];
    return [
      [a, b, c],
      [a, c, d],
    ];
  });
  return { vertices, faces: triangles };
}

/** Returns the face normal scaled by the face area. */
function getAreaVector(vertices: Vertex[], face: number[]): Vector3 {
  const [a, b, c, d = a] = face.map((index) => vertices[index].position);
  return c.clone().sub(a).cross(d.clone().sub(b)).multiplyScalar(0.5);
}

export function getUsedVertices({ vertices, faces }: Mesh): Vertex[] {
  return [...new Set(faces.flat())].map((index) => vertices[index]);
}

/** Vertices that no face uses keep their normal. */
export function updateNormals({ vertices, faces }: Mesh): void {
  for (const face of faces) {
    for (const index of face) vertices[index].normal.set(0, 0, 0);
  }
  for (const face of faces) {
    const areaVector = getAreaVector(vertices, face);
    for (const index of face) vertices[index].normal.add(areaVector);
  }
  for (const vertex of vertices) vertex.normal.normalize();
}

export function getVertexAreas({ vertices, faces }: Mesh): number[] {
  const areas = vertices.map(() => 0);
  for (const face of faces) {
    const area = getAreaVector(vertices, face).length();
    for (const index of face) areas[index] += area / face.length;
  }
  return areas;
}

export function getFaceEdges(face: number[]): [number, number][] {
  return face.map((from, corner) => [from, face[(corner + 1) % face.length]]);
}

const MAX_VERTEX_COUNT = 2 ** 20;

/** The key is the same for both directions of an edge. */
export function getEdgeKey(from: number, to: number): number {
  return Math.min(from, to) * MAX_VERTEX_COUNT + Math.max(from, to);
}

export function getNeighbors({ vertices, faces }: Mesh): number[][] {
  const neighbors = vertices.map(() => new Set<number>());
  for (const [from, to] of faces.flatMap(getFaceEdges)) {
    neighbors[from].add(to);
    neighbors[to].add(from);
  }
  return neighbors.map((indices) => [...indices]);
}

/** Returns the edges that belong to one face only, in that face's winding order. */
export function getBorderEdges({ faces }: Mesh): [number, number][] {
  const edges = new Map<number, [number, number]>();
  for (const edge of faces.flatMap(getFaceEdges)) {
    const key = getEdgeKey(...edge);
    if (!edges.delete(key)) edges.set(key, edge);
  }
  return [...edges.values()];
}

/** Builds quads between consecutive rows. Normals face the viewer when columns run right and rows up. */
export function createGridMesh(rows: Vertex[][], topology: 'open' | 'tube'): Mesh {
  const columnCount = rows[0].length;
  const quadsPerRow = topology === 'tube' ? columnCount : columnCount - 1;
  const faces: number[][] = [];
  for (let row = 0; row < rows.length - 1; row++) {
    for (let column = 0; column < quadsPerRow; column++) {
      const left = row * columnCount + column;
      const right = row * columnCount + ((column + 1) % columnCount);
      faces.push([left, right, right + columnCount, left + columnCount]);
    }
  }
  const mesh = triangulateMesh({ vertices: rows.flat(), faces });
  updateNormals(mesh);
  return mesh;
}

/** Reflects a left-side mesh in x = 0. Weights are kept, so it must be bound to axial bones. */
export function mirrorMesh(mesh: Mesh): Mesh {
  const mirrored = extractMesh(
    mesh.vertices,
    mesh.faces.map((face) => [...face].reverse()),
  );
  for (const { position, normal } of mirrored.vertices) {
    position.x *= -1;
    normal.x *= -1;
  }
  return mirrored;
}
