import { Vector3 } from 'three';

import type { Field } from './fields';
import { addScaledValues, getNeighbors, getVertexAreas, updateNormals, type Mesh } from './mesh';

const NORMAL_UPDATE_INTERVAL = 4;
/** Some sliding along the surface keeps the walls of a narrow crease from crossing as it fills. */
const TANGENTIAL_FACTOR = 0.1;

interface ActiveVertex {
  index: number;
  neighbors: number[];
  factor: number;
}

function findActiveVertices(mesh: Mesh, factorField: Field): ActiveVertex[] {
  return getNeighbors(mesh)
    .map((neighbors, index) => ({
      index,
      neighbors,
      factor: neighbors.length > 0 ? factorField(mesh.vertices[index]) : 0,
    }))
    .filter(({ factor }) => factor > 0);
}

/** Returns the vector from the vertex to the mean of its neighbors. */
function getLaplacian({ vertices }: Mesh, { index, neighbors }: ActiveVertex): Vector3 {
  const sum = new Vector3();
  for (const neighbor of neighbors) sum.add(vertices[neighbor].position);
  return sum.divideScalar(neighbors.length).sub(vertices[index].position);
}

export function smoothPositions(mesh: Mesh, iterationCount: number, factorField: Field): void {
  const activeVertices = findActiveVertices(mesh, factorField);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const steps = activeVertices.map((active) => getLaplacian(mesh, active));
    activeVertices.forEach(({ index, factor }, activeIndex) =>
      mesh.vertices[index].position.addScaledVector(steps[activeIndex], factor),
    );
  }
}

/** Fills hollows and leaves bulges nearly intact, as stretched cloth does. */
export function fillHollows(mesh: Mesh, iterationCount: number, factorField: Field): void {
  const activeVertices = findActiveVertices(mesh, factorField);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    if (iteration % NORMAL_UPDATE_INTERVAL === 0) updateNormals(mesh);
    const steps = activeVertices.map((active) => getLaplacian(mesh, active));
    activeVertices.forEach(({ index, factor }, activeIndex) => {
      const { position, normal } = mesh.vertices[index];
      const depth = steps[activeIndex].dot(normal);
      const tangentialStep = steps[activeIndex].addScaledVector(normal, -depth);
      position.addScaledVector(normal, depth * factor * (depth > 0 ? 0.8 : 0.04));
      position.addScaledVector(tangentialStep, factor * TANGENTIAL_FACTOR);
    });
  }
}

export function smoothWeights(mesh: Mesh, iterationCount: number, factorField: Field): void {
  const activeVertices = findActiveVertices(mesh, factorField);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const results = activeVertices.map(({ index, neighbors, factor }) => {
      const weights = mesh.vertices[index].weights.map((weight) => weight * (1 - factor));
      for (const neighbor of neighbors) {
        addScaledValues(weights, mesh.vertices[neighbor].weights, factor / neighbors.length);
      }
      return weights;
    });
    activeVertices.forEach(({ index }, activeIndex) => {
      mesh.vertices[index].weights = results[activeIndex];
    });
  }
}

/** An area-weighted Gaussian blur of z. Unlike neighbor averaging, it ignores the mesh density. */
export function blurDepth(mesh: Mesh, sigma: number, factorField: Field): void {
  const areas = getVertexAreas(mesh);
  const samples = mesh.vertices
    .map(({ position }, index) => ({ position: position.clone(), area: areas[index] }))
    .filter(({ area }) => area > 0);
  for (const { index, factor } of findActiveVertices(mesh, factorField)) {
    const { position } = mesh.vertices[index];
    let weightedDepth = 0;
    let totalWeight = 0;
    for (const sample of samples) {
      const distanceSquared = sample.position.distanceToSquared(position);
      if (distanceSquared > (3 * sigma) ** 2) continue;
      const weight = sample.area * Math.exp(-distanceSquared / (2 * sigma ** 2));
      weightedDepth += weight * sample.position.z;
      totalWeight += weight;
    }
    position.z += factor * (weightedDepth / totalWeight - position.z);
  }
}
