import { BONE_NAMES } from '@/lib/coach/character';
import { CHANNEL_COUNT } from '@/lib/coach/pose/channels';
import { TRANSFORM_STRIDE } from '@/lib/coach/pose/pose';
import { createPoseEvaluator } from '@/lib/coach/pose/pose-evaluator';
import { sampleTimeline } from '@/lib/coach/pose/timeline';

import type { Compilation } from './compile-motion';
import { toDegrees } from './geometry';
import { checkPose, type Finding } from './pose-checks';

export type CheckName = Finding['check'] | 'speed' | 'framing';

export interface Failure {
  check: CheckName;
  /** Fraction of the cycle. */
  time: number;
  message: string;
}

const SAMPLES_PER_SEGMENT = 12;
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

/** Of the findings with the same check and subject, reports the most severe. */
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
      for (const finding of checkPose(stage, frame, segment, isAirborne)) {
        const findingKey = `${finding.check} ${finding.subject}`;
        const worstSeverity = worstFindings.get(findingKey)?.severity ?? 0;
        if (finding.severity > worstSeverity) worstFindings.set(findingKey, { ...finding, time });
      }
    }
  }
  return [...worstFindings.values()].map(({ check, time, message }) => ({ check, time, message }));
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
