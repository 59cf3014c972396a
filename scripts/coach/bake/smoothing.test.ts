import { Vector3 } from 'three';

import { createGridMesh, createVertex, type Mesh } from './mesh';
import { fillHollows } from './smoothing';

const CENTER_INDEX = 4;

function createPatch(centerHeight: number): Mesh {
  const coordinates = [-1, 0, 1];
  const rows = coordinates.map((y) => coordinates.map((x) => createVertex(new Vector3(x, y, 0))));
  const patch = createGridMesh(rows, 'open');
  patch.vertices[CENTER_INDEX].position.z = centerHeight;
  return patch;
}

function fillCenter(patch: Mesh): number {
  const center = patch.vertices[CENTER_INDEX];
  fillHollows(patch, 1, (vertex) => (vertex === center ? 1 : 0));
  return center.position.z;
}

describe('fillHollows', () => {
  it('removes 80% of a hollow per iteration', () => {
    expect(fillCenter(createPatch(-1))).toBeCloseTo(-0.2);
  });

  it('removes 4% of a bulge per iteration', () => {
    expect(fillCenter(createPatch(1))).toBeCloseTo(0.96);
  });
});
