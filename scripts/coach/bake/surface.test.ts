import { Vector3 } from 'three';

import type { Material } from './materials';
import { createGridMesh, createVertex, getBorderEdges, getVertexAreas } from './mesh';
import {
  createSurface,
  paintRegion,
  selectFaces,
  separateMaterials,
  type Surface,
} from './surface';

const RED: Material = { color: '#FF0000', gloss: 0 };
const BLUE: Material = { color: '#0000FF', gloss: 0 };

function createRedUnitSquare(): Surface {
  const rows = [0, 1].map((y) => [0, 1].map((x) => createVertex(new Vector3(x, y, 0))));
  return createSurface(createGridMesh(rows, 'open'), RED);
}

function measureArea(surface: Surface, material: Material): number {
  return getVertexAreas(selectFaces(surface, material)).reduce((sum, area) => sum + area, 0);
}

describe('paintRegion', () => {
  it('cuts triangles along the zero contour', () => {
    const surface = createRedUnitSquare();

    paintRegion(surface, RED, BLUE, [({ position }) => position.x - 0.25]);

    expect(measureArea(surface, BLUE)).toBeCloseTo(0.75);
  });

  it('keeps the corner where two fields meet', () => {
    const surface = createRedUnitSquare();

    paintRegion(surface, RED, BLUE, [
      ({ position }) => position.x - 0.25,
      ({ position }) => position.y - 0.5,
    ]);

    expect(measureArea(surface, BLUE)).toBeCloseTo(0.375);
  });

  it('leaves no T-junction at the faces that an earlier field rejected', () => {
    const surface = createRedUnitSquare();

    paintRegion(surface, RED, BLUE, [
      ({ position }) => position.x - 0.25,
      ({ position }) => position.y - 0.5,
    ]);

    const borderLength = getBorderEdges(surface).reduce(
      (sum, [from, to]) =>
        sum + surface.vertices[from].position.distanceTo(surface.vertices[to].position),
      0,
    );
    expect(borderLength).toBeCloseTo(4);
  });

  it('adds no vertex when the contour follows an existing edge', () => {
    const surface = createRedUnitSquare();

    paintRegion(surface, RED, BLUE, [({ position }) => position.x - position.y]);

    expect(surface.vertices).toHaveLength(4);
  });
});

describe('separateMaterials', () => {
  it('duplicates the vertices on a material boundary', () => {
    const surface = createRedUnitSquare();
    paintRegion(surface, RED, BLUE, [({ position }) => position.x - position.y]);

    const { vertices } = separateMaterials(surface);

    const colorsAtOrigin = vertices
      .filter(({ position }) => position.length() === 0)
      .map(({ color }) => color.toArray());
    expect(colorsAtOrigin).toEqual([
      [0, 0, 1],
      [1, 0, 0],
    ]);
  });
});
