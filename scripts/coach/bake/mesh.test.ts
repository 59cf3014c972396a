import { Vector3 } from 'three';

import {
  blendVertices,
  createGridMesh,
  createVertex,
  extractMesh,
  getBorderEdges,
  getVertexAreas,
  mergeMeshes,
  mirrorMesh,
  type Mesh,
} from './mesh';

function createUnitSquare(): Mesh {
  const rows = [0, 1].map((y) => [0, 1].map((x) => createVertex(new Vector3(x, y, 0))));
  return createGridMesh(rows, 'open');
}

describe('blendVertices', () => {
  const sources = [
    createVertex(new Vector3(0, 0, 0), 'root'),
    createVertex(new Vector3(4, 0, 0), 'spine05'),
  ];

  it('interpolates the position', () => {
    expect(blendVertices(sources, [0.75, 0.25]).position.toArray()).toEqual([1, 0, 0]);
  });

  it('interpolates the skin weights', () => {
    expect([...blendVertices(sources, [0.75, 0.25]).weights.subarray(0, 2)]).toEqual([0.75, 0.25]);
  });
});

describe('createGridMesh', () => {
  it('faces +z when columns run along +x and rows along +y', () => {
    expect(createUnitSquare().vertices[0].normal.z).toBe(1);
  });
});

describe('extractMesh', () => {
  it('renumbers the faces to the vertices that they use', () => {
    expect(extractMesh(createUnitSquare().vertices, [[1, 3, 2]]).faces).toEqual([[0, 1, 2]]);
  });
});

describe('mergeMeshes', () => {
  it('offsets the indices of later meshes', () => {
    expect(mergeMeshes([createUnitSquare(), createUnitSquare()]).faces[2]).toEqual([4, 5, 7]);
  });
});

describe('getBorderEdges', () => {
  it('omits an edge that two faces share', () => {
    expect(getBorderEdges(createUnitSquare())).toEqual([
      [0, 1],
      [1, 3],
      [3, 2],
      [2, 0],
    ]);
  });
});

describe('getVertexAreas', () => {
  it('gives each corner a third of its triangles', () => {
    expect(getVertexAreas(createUnitSquare())).toEqual([1 / 3, 1 / 6, 1 / 6, 1 / 3]);
  });
});

describe('mirrorMesh', () => {
  it('reverses the winding along with x', () => {
    const { vertices, faces } = mirrorMesh(createUnitSquare());
    const [a, b, c] = faces[0].map((index) => vertices[index].position);

    expect(b.clone().sub(a).cross(c.clone().sub(a)).z).toBe(1);
  });
});
