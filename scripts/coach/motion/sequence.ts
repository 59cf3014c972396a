import { getLimbOffset, LIMB_CHANNEL, LIMB_NAMES } from '@/lib/coach/pose/channels';
import { getDistance } from '@/lib/coach/pose/vector';

import type { Motion } from './schema';
import type { Contact, SolvedPose } from './solve-keyframes';

const TIME_TOLERANCE = 1e-6;
/** A hand or foot this near to the floor is on it. */
const GROUNDED_HEIGHT = 0.02;
/** Contacts nearer to each other than this are the same one; farther apart, they are a step. */
const MIN_STEP_LENGTH = 0.04;

export interface Sequence {
  times: number[];
  poseIndices: number[];
}

/** The time between two adjacent keyframes. */
export interface Segment {
  startTime: number;
  endTime: number;
  start: SolvedPose;
  /** At the end of an `alternate` cycle, its `contacts` are mirrored but its `frame` is not. */
  end: SolvedPose;
}

/** Expands holds and the way back of a `reverse` loop into the keyframes of one cycle. */
export function createSequence({ keyframes, loopMode }: Motion): Sequence {
  if (keyframes.length === 1) return { times: [0, 0.5], poseIndices: [0, 1] };

  const entries = keyframes.flatMap(({ time, holdDuration }, poseIndex) =>
    (holdDuration > 0 ? [time, time + holdDuration] : [time]).map((entryTime) => ({
      time: entryTime,
      poseIndex,
    })),
  );
  if (loopMode === 'reverse') {
    const lastIndex = keyframes.length - 1;
    const last = keyframes[lastIndex];
    const turnTime = last.time + last.holdDuration;
    // The way out is replayed backward in the time that remains after the last keyframe's hold.
    const outwardStart = keyframes[0].holdDuration;
    const timeScale = (1 - turnTime) / (last.time - outwardStart);
    const wayBack = entries
      .filter(({ poseIndex }) => poseIndex > 0 && poseIndex < lastIndex)
      .map(({ time, poseIndex }) => ({
        time: turnTime + (last.time - time) * timeScale,
        poseIndex,
      }));
    entries.push(...wayBack.reverse());
  }

  const times = entries.map(({ time }) => Math.round(time * 10_000) / 10_000);
  times.forEach((time, index) => {
    if ((times[index + 1] ?? 1) - time > TIME_TOLERANCE) return;
    throw new Error(
      `keyframe ${entries[index].poseIndex} ends at time ${time}, which must be before ${times[index + 1] ?? 1}; check time and holdDuration`,
    );
  });
  return { times, poseIndices: entries.map(({ poseIndex }) => poseIndex) };
}

export function createSegments(
  motion: Motion,
  { times, poseIndices }: Sequence,
  poses: SolvedPose[],
): Segment[] {
  const mirroredContacts = LIMB_NAMES.map((_, limbIndex) => poses[0].contacts[limbIndex ^ 1]);
  const closingPose =
    motion.sideMode === 'alternate' ? { ...poses[0], contacts: mirroredContacts } : poses[0];
  return times.map((startTime, index) => ({
    startTime,
    endTime: times[index + 1] ?? 1,
    start: poses[poseIndices[index]],
    end: index + 1 < times.length ? poses[poseIndices[index + 1]] : closingPose,
  }));
}

export function isHeld({ start, end }: Segment, limbIndex: number): boolean {
  return getTravel(start.contacts[limbIndex], end.contacts[limbIndex]) < MIN_STEP_LENGTH;
}

export function getTravel(from: Contact | null, to: Contact | null): number {
  return from && to ? getDistance(from.position, to.position) : Infinity;
}

/**
 * A target in the air only serves to pose its keyframe: the limb travels to and from it by joint
 * angles, which cannot overreach. A raised target that a neighbor shares, as on a chair, stays.
 */
export function releaseAirborneTargets(
  motion: Motion,
  sequence: Sequence,
  poses: SolvedPose[],
): void {
  const segments = createSegments(motion, sequence, poses);
  LIMB_NAMES.forEach((_, limbIndex) => {
    const heldFrames = segments
      .filter((segment) => isHeld(segment, limbIndex))
      .flatMap(({ start, end }) => [start.frame, end.frame]);
    for (const { frame, contacts } of poses) {
      const contact = contacts[limbIndex];
      if (
        !contact ||
        contact.isSliding ||
        contact.height < GROUNDED_HEIGHT ||
        heldFrames.includes(frame)
      )
        continue;
      contacts[limbIndex] = null;
      frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.targetFrame] = 0;
    }
  });
}
