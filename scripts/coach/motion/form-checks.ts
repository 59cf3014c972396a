import { BONE_NAMES } from '@/lib/coach/character';
import { CHANNEL_COUNT, getLimbOffset, LIMB_CHANNEL, LIMB_NAMES } from '@/lib/coach/pose/channels';
import { TRANSFORM_STRIDE } from '@/lib/coach/pose/pose';
import { createPoseEvaluator } from '@/lib/coach/pose/pose-evaluator';
import { getLimb, getLimbRig, getTargetFrame } from '@/lib/coach/pose/solve-body';
import { sampleTimeline } from '@/lib/coach/pose/timeline';
import { getMaxReach } from '@/lib/coach/pose/two-bone-limb';
import { createVector, getDistance, readVector } from '@/lib/coach/pose/vector';

import type { Compilation } from './compile-motion';
import { toDegrees } from './geometry';
import { measureJointAngles } from './joint-angles';
import {
  findLowestPoint,
  findMinimum,
  getDumbbellIndices,
  getSupportDistance,
  measureDumbbellPenetration,
  measurePairOverlap,
} from './measurements';
import { getTravel, isHeld, type Segment } from './sequence';
import { MAX_REACH_ERROR } from './solve-keyframes';
import type { Stage } from './stage';

export type CheckName =
  'reach' | 'floor' | 'slide' | 'dumbbell' | 'support' | 'range' | 'speed' | 'framing';

export interface Failure {
  check: CheckName;
  /** Fraction of the cycle. */
  time: number;
  message: string;
}

/** Of the findings with the same check and subject, only the most severe is reported. */
interface Finding extends Omit<Failure, 'time'> {
  subject: string;
  severity: number;
}

const SAMPLES_PER_SEGMENT = 12;
const LOWEST_POINT_RANGE = [-0.012, 0.005] as const;
const MAX_SLIDE = 0.005;
const MAX_DUMBBELL_PENETRATION = 0.005;
/** Thighs and shoulder blades flatten on a seat or wall. */
const MAX_SUPPORT_PENETRATION = 0.025;
const FRAMES_PER_SECOND = 60;
const MAX_DEGREES_PER_FRAME = 15;
/** The largest [x, y, z] at which the camera still shows the coach at a legible size. */
const MAX_EXTENT = [1.5, 2.7, 1.8] as const;

export function runFormChecks(compilation: Compilation): Failure[] {
  const { motion, poses } = compilation;
  const keyframeFailures = poses.flatMap(({ problems }, index) =>
    problems.map((message): Failure => ({
      check: 'reach',
      time: motion.keyframes[index]?.time ?? 0.5,
      message,
    })),
  );
  return [
    ...keyframeFailures,
    ...checkPoses(compilation),
    ...checkSpeed(compilation),
    ...checkFraming(compilation),
  ];
}

function checkPoses({ stage, timeline, segments }: Compilation): Failure[] {
  const worstFindings = new Map<string, Finding & Failure>();
  const frame = new Float64Array(CHANNEL_COUNT);
  for (const segment of segments) {
    const sampleCount = segment.start === segment.end ? 1 : SAMPLES_PER_SEGMENT;
    for (let index = 0; index < sampleCount; index++) {
      const time =
        segment.startTime + ((segment.endTime - segment.startTime) * index) / sampleCount;
      sampleTimeline(timeline, time, frame);
      stage.applyFrame(frame);
      const isAirborne = segment.start.isAirborne || (index > 0 && segment.end.isAirborne);
      const findings = [
        ...checkContacts(stage, frame, segment),
        ...checkFloor(stage, isAirborne),
        ...checkDumbbells(stage),
        ...checkSupport(stage),
        ...checkJointRanges(stage, frame),
      ];
      for (const finding of findings) {
        const findingKey = `${finding.check} ${finding.subject}`;
        const worstSeverity = worstFindings.get(findingKey)?.severity ?? 0;
        if (finding.severity > worstSeverity) worstFindings.set(findingKey, { ...finding, time });
      }
    }
  }
  return [...worstFindings.values()].map(({ check, time, message }) => ({ check, time, message }));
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

/** Plays the loop as the app does, through its seam, which also shows that it closes. */
function checkSpeed({ stage, compiled }: Compilation): Failure[] {
  const evaluator = createPoseEvaluator(stage.bones, compiled);
  const frameCount = compiled.durationSeconds * FRAMES_PER_SECOND;
  let worst = { degrees: 0, time: 0, boneName: '' };
  let previous = evaluator.evaluatePose(0).boneTransforms.slice();
  for (let frameIndex = 1; frameIndex <= frameCount + 1; frameIndex++) {
    const current = evaluator.evaluatePose(frameIndex / frameCount).boneTransforms.slice();
    for (const [boneIndex, boneName] of BONE_NAMES.entries()) {
      const start = boneIndex * TRANSFORM_STRIDE;
      const cosine = [0, 1, 2, 3].reduce(
        (sum, i) => sum + current[start + i] * previous[start + i],
        0,
      );
      const degrees = toDegrees(2 * Math.acos(Math.min(1, Math.abs(cosine))));
      if (degrees > worst.degrees && !boneName.startsWith('finger')) {
        worst = { degrees, time: frameIndex / frameCount, boneName };
      }
    }
    previous = current;
  }
  if (worst.degrees <= MAX_DEGREES_PER_FRAME) return [];
  const message = `${worst.boneName} turns ${Math.round(worst.degrees)}° in one frame (limit ${MAX_DEGREES_PER_FRAME}); allow more time here, or add a keyframe if the limb flips`;
  return [{ check: 'speed', time: worst.time, message }];
}

function checkFraming({ compiled }: Compilation): Failure[] {
  const index = compiled.framingPoints.findIndex(
    (value, i) => !(Math.abs(value) <= MAX_EXTENT[i % 3]),
  );
  if (index < 0) return [];
  const message = `the body reaches ${'xyz'[index % 3]} = ${compiled.framingPoints[index]} m (limit ${MAX_EXTENT[index % 3]}); keep the motion near the origin`;
  return [{ check: 'framing', time: 0, message }];
}

function formatLength(meters: number): string {
  return `${Math.round(meters * 1000)} mm`;
}
