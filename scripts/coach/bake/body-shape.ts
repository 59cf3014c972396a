import { MathUtils, Vector3 } from 'three';

import { createWeightField, getLeftPosition, smoothstep, type Field } from './fields';
import type { Landmarks } from './figure';
import { readTarget, type MakeHumanSource } from './makehuman';
import { cloneVertex, getNeighbors, updateNormals, type Mesh } from './mesh';
import { castRay } from './raycast';
import { fillHollows, smoothPositions, smoothWeights } from './smoothing';
import type { Style } from './styles';

const getExtremityWeight = createWeightField(/^(head|wrist|finger|foot|toe)/);

/** Replaces each nipple with a shallow dome, so that nothing shows through the top. */
export function smoothChest(body: Mesh, source: MakeHumanSource, style: Style): void {
  const { chestDomeRadius, chestDomeHeight } = style.body;
  const displacements = readTarget(source, 'breast/nipple-size-min');
  const points = body.vertices
    .filter((_, index) => displacements[index].length() > 0)
    .map(getLeftPosition);
  const center = points
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(points.length);
  const radialFractions = new Map(
    body.vertices.map((vertex) => [
      vertex,
      getLeftPosition(vertex).distanceTo(center) / chestDomeRadius,
    ]),
  );

  smoothPositions(body, 150, (vertex) => ((radialFractions.get(vertex) ?? 1) < 1 ? 0.8 : 0));
  updateNormals(body);
  for (const [vertex, fraction] of radialFractions) {
    vertex.position.addScaledVector(
      vertex.normal,
      chestDomeHeight * Math.max(0, 1 - fraction ** 2),
    );
  }
  updateNormals(body);
}

/** Deepens and darkens the grooves between muscles, which would vanish at phone size. */
export function enhanceMuscleRelief(body: Mesh, style: Style): void {
  const smoothed = { vertices: body.vertices.map(cloneVertex), faces: body.faces };
  smoothPositions(smoothed, 4, () => 0.5);
  const heights = body.vertices.map(({ position, normal }, index) =>
    position.clone().sub(smoothed.vertices[index].position).dot(normal),
  );

  // Subtracting the local mean removes the curvature of the limb itself.
  const neighbors = getNeighbors(body);
  let meanHeights = heights;
  for (let iteration = 0; iteration < 10; iteration++) {
    const previous = meanHeights;
    meanHeights = neighbors.map(
      (indices) => indices.reduce((sum, index) => sum + previous[index], 0) / indices.length,
    );
  }

  body.vertices.forEach((vertex, index) => {
    const relief =
      (heights[index] - meanHeights[index]) * smoothstep(0.5, 0, getExtremityWeight(vertex));
    vertex.position.addScaledVector(vertex.normal, relief * style.body.reliefGain);
    vertex.color.multiplyScalar(
      1 + MathUtils.clamp(relief * style.body.reliefShading, -0.14, 0.05),
    );
  });
  updateNormals(body);
}

/** Levels the hollow above each collarbone, where the neckline would otherwise dip into a notch. */
export function smoothStrapArea(body: Mesh, { neck, shoulder }: Landmarks): void {
  const center = new Vector3(shoulder.x * 0.5, neck.y - 0.04, neck.z + 0.025);
  const getFactor: Field = (vertex) =>
    smoothstep(0.085, 0.045, getLeftPosition(vertex).distanceTo(center));
  fillHollows(body, 30, getFactor);
  smoothPositions(body, 3, (vertex) => 0.5 * getFactor(vertex));
  smoothWeights(body, 5, (vertex) => 0.6 * getFactor(vertex));
  updateNormals(body);
}

/** Spans the gluteal cleft, which is too narrow and deep for the cloth drape to fill. */
export function bridgeSeat(body: Mesh, { hip }: Landmarks): void {
  const halfWidth = 0.05;
  const forward = new Vector3(0, 0, 1);
  const seat = body.vertices.filter(
    ({ position: { x, y, z } }) =>
      Math.abs(x) < halfWidth && Math.abs(y - hip.y) < 0.13 && z < hip.z,
  );
  const depths = seat.map(
    ({ position }) => castRay(body, new Vector3(halfWidth, position.y, -1), forward).z,
  );
  seat.forEach(({ position }, index) => {
    const amount =
      smoothstep(hip.y - 0.12, hip.y - 0.05, position.y) *
      smoothstep(hip.y + 0.13, hip.y + 0.08, position.y) *
      smoothstep(hip.z, hip.z - 0.04, position.z);
    position.z += 0.9 * amount * Math.min(0, depths[index] - position.z);
  });
  const seatVertices = new Set(seat);
  smoothPositions(body, 12, (vertex) => (seatVertices.has(vertex) ? 0.5 : 0));
  updateNormals(body);
}
