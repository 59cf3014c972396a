import type { CompiledMotion, FloorBounds } from '@/lib/coach/compiled-motion';
import { CHANNEL_COUNT } from '@/lib/coach/pose/channels';
import { sampleTimeline, type Timeline } from '@/lib/coach/pose/timeline';
import { createVector, dotVectors, X_AXIS, Y_AXIS, type Vector } from '@/lib/coach/pose/vector';

import { composeTurns, rotate } from './geometry';
import { getDumbbellCorners, getDumbbellIndices } from './measurements';
import type { Motion } from './schema';
import type { Sequence } from './sequence';
import { skinPosition } from './skinning';
import type { Stage } from './stage';

const NEAR_FLOOR_HEIGHT = 0.1;
/** Every nth vertex is enough to find the outline to about a centimeter. */
const VERTEX_STEP = 9;
const STEPS = [-1, 0, 1];
/** Toward the faces, edges and corners of a cube. */
const DIRECTIONS = STEPS.flatMap((x) =>
  STEPS.flatMap((y) => STEPS.map((z) => createVector(x, y, z))),
).filter((direction) => dotVectors(direction, direction) > 0);

/** The outline of the whole loop, which the camera and the mat are fitted to. */
export function measureFraming(
  stage: Stage,
  motion: Motion,
  timeline: Timeline,
  { times }: Sequence,
): Pick<CompiledMotion, 'framingPoints' | 'floorBounds'> {
  const phases = times.flatMap((time, index) => [time, (time + (times[index + 1] ?? 1)) / 2]);
  const points = phases.flatMap((phase) => samplePoints(stage, timeline, phase));
  const loopPoints =
    motion.sideMode === 'alternate'
      ? points.flatMap((point) => [point, { ...point, x: -point.x }])
      : points;

  const directions = [...DIRECTIONS, ...getScreenDirections(motion)];
  const extremes = new Set(directions.map((direction) => findExtreme(loopPoints, direction)));
  return {
    framingPoints: [...extremes].flatMap(({ x, y, z }) => [x, y, z].map(roundToCentimeters)),
    floorBounds: getFloorBounds(loopPoints),
  };
}

/** Where an author gives none: times that show the first pose, the farthest one and the way there. */
export function chooseReviewTimes(
  motion: Motion,
  { times, poseIndices }: Sequence,
  frames: Float64Array[],
): Pick<CompiledMotion, 'previewTimes' | 'keyPoseTimes'> {
  const poseTimes = frames.map((_, poseIndex) => times[poseIndices.indexOf(poseIndex)]);
  const differences = frames.map((frame) =>
    frame.reduce((sum, value, channel) => sum + Math.abs(value - frames[0][channel]), 0),
  );
  const peakTime = poseTimes[differences.indexOf(Math.max(...differences))];
  const isAlternating = motion.sideMode === 'alternate';

  const previewTimes = [
    ...poseTimes,
    isAlternating ? 1 + peakTime : (times[times.length - 1] + 1) / 2,
  ];
  while (previewTimes.length < 6) {
    const gaps = previewTimes.slice(1, -1).map((time, index) => time - previewTimes[index]);
    const index = gaps.indexOf(Math.max(...gaps));
    previewTimes.splice(index + 1, 0, previewTimes[index] + gaps[index] / 2);
  }
  const step = previewTimes.length / 6;
  return {
    previewTimes:
      motion.previewTimes ??
      [0, 1, 2, 3, 4, 5].map((index) => roundTime(previewTimes[Math.floor(index * step)])),
    keyPoseTimes:
      motion.keyPoseTimes ??
      (isAlternating ? [peakTime, 1, 1 + peakTime, 0] : [peakTime, 0]).map(roundTime),
  };
}

/** Toward the edges and corners of the authored camera's picture, where a miss would be cropped. */
function getScreenDirections({ camera: [azimuth, elevation] }: Motion): Vector[] {
  const cameraRotation = composeTurns([Y_AXIS, azimuth], [X_AXIS, -elevation]);
  return DIRECTIONS.filter(({ z }) => z === 0).map((direction) =>
    rotate(cameraRotation, direction),
  );
}

function samplePoints(stage: Stage, timeline: Timeline, phase: number): Vector[] {
  const frame = new Float64Array(CHANNEL_COUNT);
  sampleTimeline(timeline, phase, frame);
  const { boneTransforms } = stage.applyFrame(frame);
  const bodyPoints = stage.torsoClusters.body.flatMap(({ vertices }) =>
    vertices
      .filter((_, index) => index % VERTEX_STEP === 0)
      .map((vertex) => skinPosition(createVector(), boneTransforms, vertex)),
  );
  return [
    ...bodyPoints,
    ...getDumbbellIndices(stage).flatMap((index) => getDumbbellCorners(stage, index)),
  ];
}

function findExtreme(points: Vector[], direction: Vector): Vector {
  let extreme = points[0];
  let maxDistance = -Infinity;
  for (const point of points) {
    const distance = point.x * direction.x + point.y * direction.y + point.z * direction.z;
    if (distance <= maxDistance) continue;
    extreme = point;
    maxDistance = distance;
  }
  return extreme;
}

function getFloorBounds(points: Vector[]): FloorBounds {
  const lowestHeight = findExtreme(points, createVector(0, -1, 0)).y;
  const lowPoints = points.filter(({ y }) => y < lowestHeight + NEAR_FLOOR_HEIGHT);
  return {
    minX: roundToCentimeters(findExtreme(lowPoints, createVector(-1, 0, 0)).x),
    maxX: roundToCentimeters(findExtreme(lowPoints, createVector(1, 0, 0)).x),
    minZ: roundToCentimeters(findExtreme(lowPoints, createVector(0, 0, -1)).z),
    maxZ: roundToCentimeters(findExtreme(lowPoints, createVector(0, 0, 1)).z),
  };
}

function roundToCentimeters(meters: number): number {
  return Math.round(meters * 100) / 100;
}

function roundTime(time: number): number {
  return Math.round(time * 1000) / 1000;
}
