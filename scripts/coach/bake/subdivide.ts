import {
  blendVertices,
  getBorderEdges,
  getEdgeKey,
  getFaceEdges,
  getNeighbors,
  updateNormals,
  type Mesh,
  type Vertex,
} from './mesh';

interface Edge {
  endpoints: Vertex[];
  facePoints: Vertex[];
  /** Index of the edge point in the subdivided mesh. */
  index: number;
}

/** One Catmull-Clark step on all attributes. Border vertices stay fixed. */
export function subdivideMesh(mesh: Mesh): Mesh {
  const { vertices, faces } = mesh;
  const facePoints = faces.map((face) => blendVertices(face.map((index) => vertices[index])));
  const adjacentFacePoints = vertices.map((): Vertex[] => []);
  const edges = new Map<number, Edge>();

  const quads = faces.flatMap((face, faceIndex) => {
    const edgeIndices = getFaceEdges(face).map(([from, to]) => {
      const key = getEdgeKey(from, to);
      const edge = edges.get(key) ?? {
        endpoints: [vertices[from], vertices[to]],
        facePoints: [],
        index: vertices.length + faces.length + edges.size,
      };
      edges.set(key, edge);
      edge.facePoints.push(facePoints[faceIndex]);
      adjacentFacePoints[from].push(facePoints[faceIndex]);
      return edge.index;
    });
    return face.map((index, corner) => [
      index,
      edgeIndices[corner],
      vertices.length + faceIndex,
      edgeIndices[(corner + face.length - 1) % face.length],
    ]);
  });

  const edgePoints = [...edges.values()].map((edge) =>
    blendVertices(
      edge.facePoints.length === 2 ? [...edge.endpoints, ...edge.facePoints] : edge.endpoints,
    ),
  );
  const borderIndices = new Set(getBorderEdges(mesh).flat());
  const cornerPoints = getNeighbors(mesh).map((neighbors, index) => {
    if (borderIndices.has(index)) return blendVertices([vertices[index]]);
    const valence = neighbors.length;
    const ring = [...neighbors.map((neighbor) => vertices[neighbor]), ...adjacentFacePoints[index]];
    return blendVertices(
      [vertices[index], ...ring],
      [(valence - 2) / valence, ...ring.map(() => 1 / valence ** 2)],
    );
  });

  const result = { vertices: [...cornerPoints, ...facePoints, ...edgePoints], faces: quads };
  updateNormals(result);
  return result;
}
