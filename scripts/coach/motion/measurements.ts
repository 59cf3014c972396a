// Each function measures the pose that was last applied to the stage, in world space.
import type { SupportObject } from '@/lib/coach/compiled-motion';
import { TRANSFORM_STRIDE } from '@/lib/coach/pose/pose';
import { CHAIR, DUMBBELL } from '@/lib/coach/pose/prop-dimensions';
import { createQuaternion, readQuaternion, unrotateVector } from '@/lib/coach/pose/quaternion';
import {
  addScaled,
  createVector,
  dotVectors,
  getDistance,
  normalizeVector,
  RADIANS_PER_DEGREE,
  readVector,
  subtractVectors,
  type Vector,
} from '@/lib/coach/pose/vector';
import { hasOwnDumbbell } from '@/lib/coach/pose/write-props';

import { add, subtract } from './geometry';
import type { Cluster } from './skinned-mesh';
import { skinNormal, skinPosition, transformPoint } from './skinning';
import type { Stage } from './stage';

export interface SurfacePoint {
  value: number;
  position: Vector;
  /** -1 for a point on a dumbbell. */
  boneIndex: number;
}

const DUMBBELL_HALF_LENGTH = DUMBBELL.headOffset + DUMBBELL.headLength / 2;
const HEAD_INRADIUS = (DUMBBELL.headRadius * Math.sqrt(3)) / 2;
/** The corners of both heads, and the middle of their long edges. */
const DUMBBELL_CORNERS = [0, 0.5, 1]
  .flatMap((share) => {
    const x = DUMBBELL_HALF_LENGTH - share * DUMBBELL.headLength;
    return [-x, x];
  })
  .flatMap((x) =>
    [0, 1, 2, 3, 4, 5].map((index) =>
      createVector(
        x,
        DUMBBELL.headRadius * Math.sin((index * Math.PI) / 3),
        DUMBBELL.headRadius * Math.cos((index * Math.PI) / 3),
      ),
    ),
  );

const point = createVector();

/** The skinned vertex with the least `getValue`, which must change no faster than distance does. */
export function findMinimum(
  { pose }: Stage,
  clusters: readonly Cluster[],
  getValue: (position: Vector) => number,
  maxValue = Infinity,
): SurfacePoint {
  const candidates = clusters
    .map((cluster) => {
      transformPoint(point, pose.boneTransforms, cluster.boneIndex, cluster.center);
      return { cluster, lowerBound: getValue(point) - cluster.radius };
    })
    .sort((a, b) => a.lowerBound - b.lowerBound);

  let minimum: SurfacePoint = { value: maxValue, position: createVector(), boneIndex: -1 };
  for (const { cluster, lowerBound } of candidates) {
    if (lowerBound > minimum.value) break;
    for (const vertex of cluster.vertices) {
      const value = getValue(skinPosition(point, pose.boneTransforms, vertex));
      if (value < minimum.value)
        minimum = { value, position: { ...point }, boneIndex: cluster.boneIndex };
    }
  }
  return minimum;
}

export function findLowestPoint(
  stage: Stage,
  clusters: readonly Cluster[],
  dumbbellIndices: readonly number[] = [],
): SurfacePoint {
  return dumbbellIndices
    .flatMap((index) => getDumbbellCorners(stage, index))
    .reduce(
      (lowest, corner) =>
        corner.y < lowest.value ? { value: corner.y, position: corner, boneIndex: -1 } : lowest,
      findMinimum(stage, clusters, ({ y }) => y),
    );
}

/** A hand's own dumbbell counts as part of the hand. */
export function findLowestLimbPoint(
  stage: Stage,
  limbIndex: number,
  part: 'end' | 'middle' | 'distal',
): SurfacePoint {
  const dumbbellIndices = part === 'middle' ? [] : getOwnDumbbellIndices(stage, limbIndex);
  return findLowestPoint(stage, stage.limbClusters[limbIndex][part], dumbbellIndices);
}

export function getOwnDumbbellIndices({ dumbbellMode }: Stage, limbIndex: number): number[] {
  if (limbIndex > 1 || !hasOwnDumbbell(dumbbellMode, limbIndex)) return [];
  return [dumbbellMode === 'pair' ? limbIndex : 0];
}

export function getDumbbellIndices({ pose }: Stage): number[] {
  return Array.from({ length: pose.dumbbellCount }, (_, index) => index);
}

export function getDumbbellCorners({ pose }: Stage, dumbbellIndex: number): Vector[] {
  return DUMBBELL_CORNERS.map((corner) =>
    transformPoint(createVector(), pose.dumbbellTransforms, dumbbellIndex, corner),
  );
}

export function getDumbbellCenter({ pose }: Stage, dumbbellIndex: number): Vector {
  return readVector(createVector(), pose.dumbbellTransforms, dumbbellIndex * TRANSFORM_STRIDE + 4);
}

/** A function that gives the signed distance from a point to the dumbbell, negative inside. */
function createDumbbellDistance(stage: Stage, dumbbellIndex: number): (position: Vector) => number {
  const center = getDumbbellCenter(stage, dumbbellIndex);
  const offset = dumbbellIndex * TRANSFORM_STRIDE;
  const rotation = readQuaternion(createQuaternion(), stage.pose.dumbbellTransforms, offset);
  const local = createVector();
  return (position) => {
    unrotateVector(local, rotation, subtractVectors(local, position, center));
    const [x, y, z] = [Math.abs(local.x), Math.abs(local.y), Math.abs(local.z)];
    const hexagon = Math.max(y, y / 2 + (z * Math.sqrt(3)) / 2) - HEAD_INRADIUS;
    const head = Math.max(hexagon, Math.abs(x - DUMBBELL.headOffset) - DUMBBELL.headLength / 2);
    const handle = Math.max(Math.hypot(y, z) - DUMBBELL.handleRadius, x - DUMBBELL.headOffset);
    return Math.min(head, handle);
  };
}

/** How deep the body reaches into a dumbbell, and the direction that takes the dumbbell out. */
export function measureDumbbellPenetration(
  stage: Stage,
  dumbbellIndex: number,
): { depth: number; boneIndex: number; exitDirection: Vector } {
  const { boneTransforms } = stage.pose;
  const getSignedDistance = createDumbbellDistance(stage, dumbbellIndex);
  const penetration = { depth: 0, boneIndex: -1, exitDirection: createVector() };
  const { exitDirection } = penetration;
  for (const { boneIndex, center, radius, vertices } of stage.dumbbellObstacles) {
    if (getSignedDistance(transformPoint(point, boneTransforms, boneIndex, center)) > radius)
      continue;
    for (const vertex of vertices) {
      const depth = -getSignedDistance(skinPosition(point, boneTransforms, vertex));
      if (depth <= 0) continue;
      addScaled(exitDirection, exitDirection, skinNormal(point, boneTransforms, vertex), depth);
      if (depth > penetration.depth) Object.assign(penetration, { depth, boneIndex });
    }
  }
  normalizeVector(exitDirection, exitDirection);
  return penetration;
}

/** How deep the two dumbbells of a pair are in each other; negative when they are apart. */
export function measurePairOverlap(stage: Stage): number {
  const distances = [0, 1].flatMap((index) => {
    const corners = getDumbbellCorners(stage, index);
    const center = getDumbbellCenter(stage, index);
    // Heads that meet end to end have their corners on each other's surface, not inside it.
    const innerPoints = corners.map((corner) => add(corner, subtract(center, corner), 0.1));
    return [...corners, ...innerPoints].map(createDumbbellDistance(stage, 1 - index));
  });
  return -Math.min(...distances);
}

/** Signed distance from a point to the wall, or to the chair's seat and backrest. */
export function getSupportDistance(support: SupportObject, position: Vector): number {
  const yaw = support.yawDegrees * RADIANS_PER_DEGREE;
  const offsetX = (position.x - support.x) / support.scale;
  const offsetZ = (position.z - support.z) / support.scale;
  const x = offsetX * Math.cos(yaw) - offsetZ * Math.sin(yaw);
  const y = position.y / support.scale;
  const z = offsetX * Math.sin(yaw) + offsetZ * Math.cos(yaw);
  if (support.type === 'wall') return z * support.scale;

  const { seatHeight, seatWidth, seatDepth, backrestHeight, backrestThickness } = CHAIR;
  const sideGap = Math.abs(x) - seatWidth / 2;
  // The seat counts as thicker than it is drawn, so that a body cannot sink through it unnoticed.
  const seat = getBoxDistance(
    sideGap,
    getGap(y, seatHeight - 0.1, seatHeight),
    getGap(z, -seatDepth, 0),
  );
  const backrest = getBoxDistance(
    sideGap,
    getGap(y, seatHeight, backrestHeight),
    getGap(z, -seatDepth - backrestThickness, -seatDepth),
  );
  return Math.min(seat, backrest) * support.scale;
}

/** How far a palm at `origin` must move along `normal` to lie on the body; 0 if it is not near. */
export function measureDistanceToBody(
  stage: Stage,
  limbIndex: number,
  origin: Vector,
  normal: Vector,
): number {
  const palmRadius = 0.035;
  const searchRange = 0.1;
  const { boneTransforms } = stage.pose;
  const offset = createVector();
  let nearest = Infinity;
  for (const { boneIndex, center, radius, vertices } of stage.limbClusters[limbIndex].others) {
    transformPoint(point, boneTransforms, boneIndex, center);
    if (getDistance(point, origin) > radius + searchRange) continue;
    for (const vertex of vertices) {
      subtractVectors(offset, skinPosition(point, boneTransforms, vertex), origin);
      const along = dotVectors(offset, normal);
      const isUnderPalm = dotVectors(offset, offset) - along ** 2 < palmRadius ** 2;
      if (!isUnderPalm || Math.abs(along) > searchRange) continue;
      if (dotVectors(skinNormal(point, boneTransforms, vertex), normal) >= 0) continue;
      // Of several surfaces along the line, the one nearest to the authored target is meant.
      const isSameSurface = Math.abs(along - nearest) < palmRadius;
      if (isSameSurface ? along < nearest : Math.abs(along) < Math.abs(nearest)) nearest = along;
    }
  }
  return Number.isFinite(nearest) ? nearest : 0;
}

function getGap(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum - value, value - maximum);
}

function getBoxDistance(...gaps: number[]): number {
  return Math.hypot(...gaps.map((gap) => Math.max(gap, 0))) + Math.min(Math.max(...gaps), 0);
}
