import { BONE_NAMES } from '@/lib/coach/character';
import { getLimbOffset, LIMB_CHANNEL, LIMB_NAMES } from '@/lib/coach/pose/channels';
import { getLimb, getLimbRig, getTargetFrame } from '@/lib/coach/pose/solve-body';
import { getMaxReach } from '@/lib/coach/pose/two-bone-limb';
import { createVector, getDistance, readVector } from '@/lib/coach/pose/vector';

import { measureJointAngles } from './joint-angles';
import {
  findLowestPoint,
  findMinimum,
  getDumbbellIndices,
  getSupportDistance,
  measureDumbbellPenetration,
  measurePairOverlap,
} from './measurements';
import { measureSelfPenetration } from './self-collision';
import { getTravel, isHeld, type Segment } from './sequence';
import { MAX_REACH_ERROR } from './solve-keyframes';
import type { Stage } from './stage';

export interface Finding {
  check: 'reach' | 'floor' | 'slide' | 'dumbbell' | 'support' | 'overlap' | 'range';
  /** Tells apart the findings of one check. */
  subject: string;
  /** How far the measured value is beyond its limit; the rule holds at 0 or less. */
  severity: number;
  message: string;
}

const LOWEST_POINT_RANGE = [-0.012, 0.005] as const;
const MAX_SLIDE = 0.005;
const MAX_DUMBBELL_PENETRATION = 0.005;
/** Thighs and shoulder blades flatten on a seat or wall. */
const MAX_SUPPORT_PENETRATION = 0.025;
const MAX_SELF_PENETRATION = 0.035;

/** Measures every rule that concerns a single frame, which must be applied to the stage. */
export function checkPose(
  stage: Stage,
  frame: Float64Array,
  segment: Segment,
  isAirborne: boolean,
): Finding[] {
  return [
    ...checkContacts(stage, frame, segment),
    ...checkFloor(stage, isAirborne),
    ...checkDumbbells(stage),
    ...checkSupport(stage),
    ...checkOverlap(stage),
    ...checkJointRanges(stage, frame),
  ];
}

function checkContacts(stage: Stage, frame: Float64Array, segment: Segment): Finding[] {
  return LIMB_NAMES.flatMap((subject, limbIndex): Finding[] => {
    const limb = getLimb(stage.body, limbIndex);
    const excess = limb.targetDistance - getMaxReach(getLimbRig(stage.rig, limbIndex));
    const isFixed = isHeld(segment, limbIndex);
    const reach: Finding = {
      check: 'reach',
      subject,
      severity: excess - MAX_REACH_ERROR,
      message: `${subject} is ${formatLength(excess)} short of its target; add a keyframe at this time`,
    };
    if (!isFixed) return getTargetFrame(frame, limbIndex) === 'dumbbell' ? [reach] : [];

    const [from, to] = [segment.start.contacts[limbIndex], segment.end.contacts[limbIndex]];
    const offset = getLimbOffset(limbIndex);
    const middle = readVector(createVector(), frame, offset + LIMB_CHANNEL.middlePosition);
    const middleSlide =
      frame[offset + LIMB_CHANNEL.isMiddlePinned] * getDistance(middle, limb.lower.position);
    const endSlide = from?.isSliding || to?.isSliding ? 0 : getTravel(from, to);
    const slide = Math.max(middleSlide, endSlide);
    const advice =
      endSlide > middleSlide
        ? 'give both keyframes the same target, or set isSliding'
        : 'the torso cannot keep every pinned joint in place; move it less, or add a keyframe at this time';
    return [
      reach,
      {
        check: 'slide',
        subject,
        severity: slide - MAX_SLIDE,
        message: `${subject} slides ${formatLength(slide)}; ${advice}`,
      },
    ];
  });
}

function checkFloor(stage: Stage, isAirborne: boolean): Finding[] {
  const { value, boneIndex } = findLowestPoint(
    stage,
    stage.torsoClusters.body,
    getDumbbellIndices(stage),
  );
  const part = BONE_NAMES[boneIndex] ?? 'a dumbbell';
  const [minimum, maximum] = LOWEST_POINT_RANGE;
  return [
    {
      check: 'floor',
      subject: 'below',
      severity: minimum - value,
      message: `${part} is ${formatLength(-value)} below the floor; raise it, or hold its height with a constraint`,
    },
    {
      check: 'floor',
      subject: 'above',
      severity: isAirborne ? 0 : value - maximum,
      message: `the body floats: its lowest part, ${part}, is ${formatLength(value)} above the floor; plant a foot, set floorContactRegion, or mark a jump with isAirborne`,
    },
  ];
}

function checkDumbbells(stage: Stage): Finding[] {
  const findings = getDumbbellIndices(stage).map((dumbbellIndex): Finding => {
    const { depth, boneIndex } = measureDumbbellPenetration(stage, dumbbellIndex);
    return {
      check: 'dumbbell',
      subject: 'body',
      severity: depth - MAX_DUMBBELL_PENETRATION,
      message: `a dumbbell is ${formatLength(depth)} inside ${BONE_NAMES[boneIndex]}; move or turn the hand, or add a keyframe that leads around the body`,
    };
  });
  if (stage.dumbbellMode !== 'pair') return findings;

  const overlap = measurePairOverlap(stage);
  const message = `the dumbbells overlap by ${formatLength(overlap)}; move the hands apart`;
  return [
    ...findings,
    {
      check: 'dumbbell',
      subject: 'pair',
      severity: overlap - 2 * MAX_DUMBBELL_PENETRATION,
      message,
    },
  ];
}

function checkSupport(stage: Stage): Finding[] {
  const { supportObject } = stage;
  if (!supportObject) return [];
  const { value, boneIndex } = findMinimum(
    stage,
    stage.torsoClusters.body,
    (point) => getSupportDistance(supportObject, point),
    0,
  );
  const message = `${BONE_NAMES[boneIndex]} is ${formatLength(-value)} inside the ${supportObject.type}; move the body or the supportObject`;
  return [
    { check: 'support', subject: 'body', severity: -value - MAX_SUPPORT_PENETRATION, message },
  ];
}

function checkOverlap(stage: Stage): Finding[] {
  return LIMB_NAMES.map((subject, limbIndex) => {
    const { depth, boneIndex } = measureSelfPenetration(stage, limbIndex);
    return {
      check: 'overlap',
      subject,
      severity: depth - MAX_SELF_PENETRATION,
      message: `the axis of ${subject} is ${formatLength(depth)} inside ${BONE_NAMES[boneIndex]}; move the limb, or add a keyframe that leads around`,
    };
  });
}

function checkJointRanges(stage: Stage, frame: Float64Array): Finding[] {
  return measureJointAngles(stage, frame).map(
    ({ name, degrees, range: [minimum, maximum], advice }) => ({
      check: 'range',
      subject: name.replace(/^(left|right) /, ''),
      severity: Math.max(minimum - degrees, degrees - maximum) - 0.5,
      message: `${name} is ${Math.round(degrees)}°, outside ${minimum}..${maximum}; ${advice}`,
    }),
  );
}

function formatLength(meters: number): string {
  return `${Math.round(meters * 1000)} mm`;
}
