import { Vector3 } from 'three';

import { createVertex, getBorderEdges, type Mesh } from './mesh';
import { subdivideMesh } from './subdivide';

function createCube(): Mesh {
  const signs = [1, -1];
  return {
    vertices: signs.flatMap((x) =>
      signs.flatMap((y) => signs.map((z) => createVertex(new Vector3(x, y, z)))),
    ),
    faces: [
      [0, 2, 3, 1],
      [4, 5, 7, 6],
      [0, 1, 5, 4],
      [2, 6, 7, 3],
      [0, 4, 6, 2],
      [1, 3, 7, 5],
    ],
  };
}

describe('subdivideMesh', () => {
  it('splits each quad into four', () => {
    expect(subdivideMesh(createCube()).faces).toHaveLength(24);
  });

  it('keeps a closed mesh closed', () => {
    expect(getBorderEdges(subdivideMesh(createCube()))).toEqual([]);
  });

  it('moves a cube corner to the Catmull-Clark position', () => {
    expect(subdivideMesh(createCube()).vertices[0].position.x).toBeCloseTo(5 / 9);
  });

  it('keeps a border vertex fixed', () => {
    const { vertices, faces } = createCube();

    const openCube = subdivideMesh({ vertices, faces: faces.slice(1) });

    expect(openCube.vertices[0].position.toArray()).toEqual([1, 1, 1]);
  });
});
