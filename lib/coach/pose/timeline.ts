import type { CompiledKeyframes, SideMode, Track } from '../compiled-motion';
import {
  CORRECTION_SAMPLES_PER_SEGMENT,
  getChannelScale,
  getLimbOffset,
  LIMB_CHANNEL,
  LIMB_NAMES,
  mirrorFrame,
  POSE_CHANNEL_COUNT,
  TORSO_CHANNEL,
} from './channels';
import { createSpline, sampleSpline, type Spline } from './spline';

/** One cycle. `poses` has a knot before 0 and one after 1, so that tangents span the loop's seam. */
export interface Timeline {
  poses: Spline;
  corrections: Spline;
}

const LIMB_OFFSETS = LIMB_NAMES.map((_, limbIndex) => getLimbOffset(limbIndex));
const QUATERNION_CHANNELS = [
  TORSO_CHANNEL.dumbbellRotation,
  ...LIMB_OFFSETS.map((offset) => offset + LIMB_CHANNEL.upperRotation),
  ...LIMB_OFFSETS.map((offset) => offset + LIMB_CHANNEL.targetRotation),
];

export function createTimeline(keyframes: CompiledKeyframes, sideMode: SideMode): Timeline {
  const correctionTimes = getCorrectionTimes(keyframes.times);
  const correctionValues = correctionTimes.map((_, index) =>
    decodeTracks(keyframes.correctionTracks, index, POSE_CHANNEL_COUNT),
  );
  return {
    poses: createPoseSpline(keyframes, sideMode),
    corrections: createSpline(correctionTimes, correctionValues),
  };
}

/** Divides the time between adjacent keyframes evenly, from 0 to 1 inclusive. */
function getCorrectionTimes(keyframeTimes: readonly number[]): number[] {
  const segmentTimes = keyframeTimes.flatMap((startTime, index) => {
    const step = ((keyframeTimes[index + 1] ?? 1) - startTime) / CORRECTION_SAMPLES_PER_SEGMENT;
    return Array.from({ length: CORRECTION_SAMPLES_PER_SEGMENT }, (_, i) => startTime + i * step);
  });
  return [...segmentTimes, 1];
}

/** Fills `frame` for a `phase` in 0..1. */
export function sampleTimeline(timeline: Timeline, phase: number, frame: Float64Array): void {
  const knotIndex = sampleSpline(timeline.poses, phase, frame);
  sampleSpline(timeline.corrections, phase, frame, POSE_CHANNEL_COUNT);

  // A target or pin applies only if the keyframes on both sides have it.
  const start = timeline.poses.values[knotIndex];
  const end = timeline.poses.values[knotIndex + 1];
  for (let limbIndex = 0; limbIndex < LIMB_OFFSETS.length; limbIndex++) {
    const targetFrame = LIMB_OFFSETS[limbIndex] + LIMB_CHANNEL.targetFrame;
    const isMiddlePinned = LIMB_OFFSETS[limbIndex] + LIMB_CHANNEL.isMiddlePinned;
    frame[targetFrame] = start[targetFrame] === end[targetFrame] ? start[targetFrame] : 0;
    frame[isMiddlePinned] = start[isMiddlePinned] * end[isMiddlePinned];
  }
}

function createPoseSpline(keyframes: CompiledKeyframes, sideMode: SideMode): Spline {
  const times: number[] = [];
  const knots: Float64Array[] = [];
  const keyframeCount = keyframes.times.length;
  for (let index = -1; index <= keyframeCount + 1; index++) {
    const cycle = Math.floor(index / keyframeCount);
    const keyframeIndex = index - cycle * keyframeCount;
    const knot = decodeTracks(keyframes.poseTracks, keyframes.poseIndices[keyframeIndex], 0);
    times.push(cycle + keyframes.times[keyframeIndex]);
    knots.push(sideMode === 'alternate' && cycle % 2 !== 0 ? mirrorFrame(knot) : knot);
  }
  for (let index = 1; index < knots.length; index++) {
    alignQuaternionSigns(knots[index], knots[index - 1]);
  }
  const spline = createSpline(times, knots);
  stopTargetsAtFrameChanges(spline);
  return spline;
}

function decodeTracks(tracks: Track[], valueIndex: number, firstChannel: number): Float64Array {
  const values = new Float64Array(tracks.length);
  tracks.forEach((track, index) => {
    const storedValue = typeof track === 'number' ? track : track[valueIndex];
    values[index] = storedValue / getChannelScale(firstChannel + index);
  });
  return values;
}

/** q and -q are the same rotation; the sign nearer to `previous` takes the short way round. */
function alignQuaternionSigns(knot: Float64Array, previous: Float64Array): void {
  for (const offset of QUATERNION_CHANNELS) {
    let dotProduct = 0;
    for (let i = offset; i < offset + 4; i++) dotProduct += knot[i] * previous[i];
    if (dotProduct >= 0) continue;
    for (let i = offset; i < offset + 4; i++) knot[i] = -knot[i];
  }
}

/** Targets in different frames are not comparable, so they must not shape each other's tangents. */
function stopTargetsAtFrameChanges({ values, tangents }: Spline): void {
  for (let index = 1; index < values.length - 1; index++) {
    for (const offset of LIMB_OFFSETS) {
      const channel = offset + LIMB_CHANNEL.targetFrame;
      const targetFrame = values[index][channel];
      if (
        values[index - 1][channel] !== targetFrame ||
        values[index + 1][channel] !== targetFrame
      ) {
        tangents[index].fill(0, channel, offset + LIMB_CHANNEL.toeBend);
      }
    }
  }
}
