import {
  BONE_NAMES,
  decodeCharacter,
  METERS_PER_POSITION_UNIT,
  VERTEX_OFFSETS,
  VERTEX_STRIDE_BYTES,
  type CharacterFile,
} from '@/lib/coach/character';
import {
  addScaled,
  createVector,
  getDistance,
  readVector,
  scaleVector,
  type Vector,
} from '@/lib/coach/pose/vector';

const CLUSTER_CELL_SIZE = 0.07;
/** Covers how far the other bones of a vertex pull it from where its main bone alone would. */
const CLUSTER_MARGIN = 0.045;

export interface Vertex {
  position: Vector;
  normal: Vector;
  /** By descending weight, without the zero weights. */
  influences: { boneIndex: number; weight: number }[];
}

/** Nearby vertices with the same main bone. A query skips a cluster by its bounding sphere. */
export interface Cluster {
  boneIndex: number;
  center: Vector;
  radius: number;
  vertices: Vertex[];
}

export function createClusters(file: CharacterFile): Cluster[] {
  const verticesByCell = new Map<string, Vertex[]>();
  for (const vertex of readVertices(file)) {
    const cell = Object.values(vertex.position).map((value) =>
      Math.round(value / CLUSTER_CELL_SIZE),
    );
    const cellKey = `${BONE_NAMES[vertex.influences[0].boneIndex]} ${cell.join()}`;
    const vertices = verticesByCell.get(cellKey) ?? [];
    vertices.push(vertex);
    verticesByCell.set(cellKey, vertices);
  }
  return [...verticesByCell.values()].map((vertices) => {
    const center = createVector();
    for (const { position } of vertices) addScaled(center, center, position, 1 / vertices.length);
    const extent = Math.max(...vertices.map(({ position }) => getDistance(position, center)));
    const { boneIndex } = vertices[0].influences[0];
    return { boneIndex, center, radius: extent + CLUSTER_MARGIN, vertices };
  });
}

function readVertices(file: CharacterFile): Vertex[] {
  const { vertexCount, vertexBytes } = decodeCharacter(file);
  const shorts = new Int16Array(vertexBytes.buffer);
  const signedBytes = new Int8Array(vertexBytes.buffer);
  return Array.from({ length: vertexCount }, (_, index) => {
    const start = index * VERTEX_STRIDE_BYTES;
    const position = readVector(createVector(), shorts, (start + VERTEX_OFFSETS.position) / 2);
    const normal = readVector(createVector(), signedBytes, start + VERTEX_OFFSETS.normal);
    const influences = [0, 1, 2, 3].map((slot) => ({
      boneIndex: vertexBytes[start + VERTEX_OFFSETS.boneIndices + slot],
      weight: vertexBytes[start + VERTEX_OFFSETS.boneWeights + slot] / 255,
    }));
    return {
      position: scaleVector(position, position, METERS_PER_POSITION_UNIT),
      normal: scaleVector(normal, normal, 1 / 127),
      influences: influences.filter(({ weight }) => weight > 0),
    };
  });
}
