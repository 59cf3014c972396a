// Blending two correct keyframes does not give correct poses between them. These corrections are
// solved on the skinned mesh at build time, so that the app only has to add them.
import {
  CHANNEL_COUNT,
  CORRECTION_CHANNEL,
  CORRECTION_SAMPLES_PER_SEGMENT,
  getLimbCorrectionOffset,
  getLimbOffset,
  LIMB_CHANNEL,
  LIMB_CORRECTION,
  LIMB_NAMES,
} from '@/lib/coach/pose/channels';
import { getLimb, getLimbRig } from '@/lib/coach/pose/solve-body';
import { createSpline, sampleSpline, type Spline } from '@/lib/coach/pose/spline';
import { sampleTimeline, type Timeline } from '@/lib/coach/pose/timeline';
import { getReachAtFlexion } from '@/lib/coach/pose/two-bone-limb';
import { createVector, readVector, type Vector } from '@/lib/coach/pose/vector';

import { getAnchorPosition } from './build-frame';
import { liftLimbEnd, resolveCollisions, restHeadOnFloor } from './collisions';
import { measureSupportErrors } from './constraint-targets';
import { add, subtract, toRadians, writeVector } from './geometry';
import { solveLeastSquares } from './least-squares';
import { findLowestLimbPoint, findLowestPoint } from './measurements';
import type { Anchor } from './schema';
import { getTravel, isHeld, type Segment } from './sequence';
import type { Stage } from './stage';

const MAX_STEP_HEIGHT = 0.08;
const MAX_LIFT_OFF_HEIGHT = 0.05;
/** A supporting limb that is this straight at both keyframes stays straight between them. */
const STRAIGHT_FLEXION = toRadians(35);
const STRAIGHTNESS_WEIGHT = 0.4;
const OFFSET_WEIGHT = 0.04;
const LIMB_INDICES = LIMB_NAMES.map((_, limbIndex) => limbIndex);

/** One frame per correction sample; `timeline` must not have corrections yet. */
export function solveCorrections(
  stage: Stage,
  timeline: Timeline,
  segments: Segment[],
): Float64Array[] {
  const emptyFrame = new Float64Array(CHANNEL_COUNT);
  const frames = segments.flatMap((segment) =>
    segment.start === segment.end
      ? new Array<Float64Array>(CORRECTION_SAMPLES_PER_SEGMENT).fill(emptyFrame)
      : [emptyFrame, ...solveSegment(stage, timeline, segment)],
  );
  return [...frames, emptyFrame];
}

function solveSegment(stage: Stage, timeline: Timeline, segment: Segment): Float64Array[] {
  const { startTime, endTime } = segment;
  const sampleFrame = (progress: number): Float64Array => {
    const frame = new Float64Array(CHANNEL_COUNT);
    // The last instant belongs to the next segment, whose targets may differ.
    sampleTimeline(
      timeline,
      startTime + (endTime - startTime) * Math.min(progress, 1 - 1e-9),
      frame,
    );
    return frame;
  };
  const [start, end] = [0, 1].map((progress) =>
    measureBoundary(stage, segment, sampleFrame(progress)),
  );
  const anchor = getSharedAnchor(segment);
  const anchorSpline = createAnchorSpline(stage, timeline, anchor);

  const frames = Array.from({ length: CORRECTION_SAMPLES_PER_SEGMENT - 1 }, (_, index) => {
    const progress = (index + 1) / CORRECTION_SAMPLES_PER_SEGMENT;
    const easedProgress = progress * progress * (3 - 2 * progress);
    const frame = sampleFrame(progress);
    const anchorPosition = new Float64Array(3);
    sampleSpline(anchorSpline, startTime + (endTime - startTime) * progress, anchorPosition);
    stage.applyFrame(frame);
    const anchorOffset = subtract(
      readVector(createVector(), anchorPosition),
      getAnchorPosition(stage, anchor),
    );

    placeTorso(stage, frame, segment, anchorOffset, {
      torsoHeight: start.torsoHeight + (end.torsoHeight - start.torsoHeight) * easedProgress,
      straightLimbs: LIMB_INDICES.filter(
        (limbIndex) =>
          isHeld(segment, limbIndex) &&
          Math.max(start.flexions[limbIndex], end.flexions[limbIndex]) < STRAIGHT_FLEXION,
      ),
    });
    for (const limbIndex of LIMB_INDICES) {
      const heights = [start.endHeights[limbIndex], end.endHeights[limbIndex]];
      liftMovingLimb(stage, frame, segment, limbIndex, heights, Math.sin(Math.PI * easedProgress));
    }
    restHeadOnFloor(stage, frame);
    resolveCollisions(stage, frame);
    return frame;
  });
  smoothCollisionCorrections(stage, frames);
  return frames;
}

function measureBoundary(
  stage: Stage,
  segment: Segment,
  frame: Float64Array,
): { torsoHeight: number; endHeights: number[]; flexions: number[] } {
  stage.applyFrame(frame);
  return {
    torsoHeight: measureContactHeight(stage, segment),
    endHeights: LIMB_INDICES.map((limbIndex) => findLowestLimbPoint(stage, limbIndex, 'end').value),
    flexions: LIMB_INDICES.map((limbIndex) => getLimb(stage.body, limbIndex).flexion),
  };
}

/** The height of the torso region that lies on the floor at both keyframes, or 0 without one. */
function measureContactHeight(stage: Stage, { start, end }: Segment): number {
  const regions = [start.spec.floorContactRegion, end.spec.floorContactRegion];
  if (!regions[0] || !regions[1]) return 0;
  return findLowestPoint(
    stage,
    stage.torsoClusters[regions[0] === regions[1] ? regions[0] : 'torso'],
  ).value;
}

function getSharedAnchor({ start, end }: Segment): Anchor {
  const anchors = [start.spec.anchor, end.spec.anchor];
  if (anchors[0] === anchors[1]) return anchors[0];
  return anchors.includes('neck') ? 'neck' : 'pelvis';
}

function createAnchorSpline(stage: Stage, { poses }: Timeline, anchor: Anchor): Spline {
  const positions = poses.values.map((knot) => {
    const frame = new Float64Array(CHANNEL_COUNT);
    frame.set(knot);
    stage.applyFrame(frame);
    const { x, y, z } = getAnchorPosition(stage, anchor);
    return Float64Array.of(x, y, z);
  });
  return createSpline(poses.times, positions);
}

/** Follows the anchor's path as closely as the floor contact and the supporting limbs allow. */
function placeTorso(
  stage: Stage,
  frame: Float64Array,
  segment: Segment,
  anchorOffset: Vector,
  { torsoHeight, straightLimbs }: { torsoHeight: number; straightLimbs: number[] },
): void {
  const writeOffset = (values: number[]): void =>
    writeVector(
      frame,
      CORRECTION_CHANNEL.torsoOffset,
      add(anchorOffset, readVector(createVector(), values)),
    );
  const getExcessReach = (limbIndex: number): number => {
    const flexion = frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.flexion];
    const reach = getReachAtFlexion(getLimbRig(stage.rig, limbIndex), flexion);
    return getLimb(stage.body, limbIndex).targetDistance - reach;
  };
  const solution = solveLeastSquares(3, (values) => {
    writeOffset(values);
    stage.applyFrame(frame);
    return [
      measureContactHeight(stage, segment) - torsoHeight,
      ...measureSupportErrors(stage, frame).filter((_, limbIndex) => isHeld(segment, limbIndex)),
      ...straightLimbs.map((limbIndex) => getExcessReach(limbIndex) * STRAIGHTNESS_WEIGHT),
      ...values.map((value) => value * OFFSET_WEIGHT),
    ];
  });
  writeOffset(solution);
}

/** A hand or foot that steps, leaves a contact or reaches one travels on an arc instead of dragging. */
function liftMovingLimb(
  stage: Stage,
  frame: Float64Array,
  segment: Segment,
  limbIndex: number,
  [startHeight, endHeight]: number[],
  arcShare: number,
): void {
  const [from, to] = [segment.start.contacts[limbIndex], segment.end.contacts[limbIndex]];
  if (!from && !to) return;
  const isSliding = from?.isSliding || to?.isSliding;
  const arcHeight =
    from && to
      ? Math.min(MAX_STEP_HEIGHT, getTravel(from, to) / 4)
      : Math.min(MAX_LIFT_OFF_HEIGHT, Math.abs(endHeight - startHeight) / 3);
  const lowestHeight = Math.min(startHeight, endHeight);
  const isStill = isSliding || isHeld(segment, limbIndex);
  liftLimbEnd(
    stage,
    frame,
    limbIndex,
    isStill ? lowestHeight - 0.002 : lowestHeight + arcHeight * arcShare,
  );
}

/** Starts each avoidance a sample earlier and ends it a sample later, so that it does not jerk. */
function smoothCollisionCorrections(stage: Stage, frames: Float64Array[]): void {
  const vectorChannels = [
    CORRECTION_CHANNEL.dumbbellOffset,
    ...LIMB_INDICES.map((limbIndex) => getLimbCorrectionOffset(limbIndex) + LIMB_CORRECTION.swing),
  ];
  const channels = vectorChannels.flatMap((channel) => [channel, channel + 1, channel + 2]);
  if (frames.every((frame) => channels.every((channel) => frame[channel] === 0))) return;

  const originals = frames.map((frame) => frame.slice());
  frames.forEach((frame, index) => {
    for (const channel of channels) {
      const neighborSum =
        (originals[index - 1]?.[channel] ?? 0) + (originals[index + 1]?.[channel] ?? 0);
      frame[channel] = frame[channel] / 2 + neighborSum * 0.3;
    }
    resolveCollisions(stage, frame);
  });
}
