import { Box3 } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import { decimateRegion } from './decimate';
import { getLeftPosition, interpolateTable, type Field } from './fields';
import type { Landmarks } from './figure';
import type { Material } from './materials';
import { extractMesh, getNeighbors, triangulateMesh, type Mesh } from './mesh';
import { bindHeelsToFeet } from './skin-weights';
import { ACCENT_COLOR } from './styles';
import { subdivideMesh } from './subdivide';
import { createSurface, paintRegion, separateMaterials } from './surface';

const UPPER: Material = { color: '#DCE2EC', gloss: SURFACE_GLOSS.shoe };
const MIDSOLE: Material = { color: '#FFFFFF', gloss: SURFACE_GLOSS.shoe };
const ACCENT: Material = { color: ACCENT_COLOR, gloss: SURFACE_GLOSS.shoe };
const TONGUE: Material = { color: '#55679C', gloss: SURFACE_GLOSS.shoe };
/** Fractions of the shoe's length from the heel. */
const LACE_FRACTIONS = [0.5, 0.565, 0.63, 0.695];

/** Drops the source's socks, which are the pieces that do not connect to a sole. */
function removeSocks(source: Mesh): Mesh {
  const neighbors = getNeighbors(source);
  const shoeIndices = new Set(
    source.vertices.flatMap(({ position }, index) => (position.y < 0.003 ? [index] : [])),
  );
  for (const index of shoeIndices)
    neighbors[index].forEach((neighbor) => shoeIndices.add(neighbor));
  return extractMesh(
    source.vertices,
    source.faces.filter(([index]) => shoeIndices.has(index)),
  );
}

/** Smooths the source shoes and paints a sole, a heel panel and laces on them. */
export async function createShoes(
  source: Mesh,
  landmarks: Landmarks,
  triangleCount: number,
): Promise<Mesh> {
  const { ankle, toe } = landmarks;
  const surface = createSurface(triangulateMesh(subdivideMesh(removeSocks(source))), UPPER);
  const { min, max } = new Box3().setFromPoints(surface.vertices.map(({ position }) => position));

  bindHeelsToFeet(surface, landmarks);

  const length = max.z - min.z;
  const getLengthFraction: Field = ({ position }) => (position.z - min.z) / length;
  const getLateralOffset: Field = (vertex) => {
    const { x, z } = getLeftPosition(vertex);
    return (
      x -
      interpolateTable(
        [
          [ankle.z, ankle.x - 0.004],
          [toe.z, toe.x - 0.004],
        ],
        z,
      )
    );
  };
  const createBelowField =
    (profile: [number, number][]): Field =>
    (vertex) =>
      interpolateTable(profile, getLengthFraction(vertex)) * length - vertex.position.y;
  const createSpanFields = (start: number, end: number): Field[] => [
    (vertex) => getLengthFraction(vertex) - start,
    (vertex) => end - getLengthFraction(vertex),
  ];

  paintRegion(surface, UPPER, ACCENT, [
    createBelowField([
      [0, 0.075],
      [0.7, 0.045],
      [1, 0.085],
    ]),
  ]);
  paintRegion(surface, UPPER, MIDSOLE, [
    createBelowField([
      [0, 0.145],
      [0.7, 0.1],
      [1, 0.12],
    ]),
  ]);
  paintRegion(surface, UPPER, ACCENT, [
    (vertex) => 0.3 - getLengthFraction(vertex) - (0.6 * vertex.position.y) / length,
  ]);
  paintRegion(surface, UPPER, TONGUE, [
    ...createSpanFields(0.36, 0.74),
    (vertex) => 0.016 - getLateralOffset(vertex),
    (vertex) => 0.016 + getLateralOffset(vertex),
  ]);
  for (const fraction of LACE_FRACTIONS) {
    paintRegion(surface, TONGUE, MIDSOLE, createSpanFields(fraction - 0.014, fraction + 0.014));
  }

  const shoes = await decimateRegion(separateMaterials(surface), {
    triangleCount,
    priority: 'detail',
  });
  // Subdivision and decimation both shrink the sole away from the floor.
  const soleY = Math.min(...shoes.vertices.map(({ position }) => position.y));
  for (const { position } of shoes.vertices) position.y -= soleY;
  return shoes;
}
