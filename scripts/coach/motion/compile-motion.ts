import type { CharacterId } from '@/lib/coach/character';
import type { CompiledMotion, SupportObject } from '@/lib/coach/compiled-motion';
import { CHANNEL_COUNT } from '@/lib/coach/pose/channels';
import { createTimeline, type Timeline } from '@/lib/coach/pose/timeline';

import { loadCharacterModel } from './character-model';
import { encodeCorrectionTracks, encodePoseTracks } from './encode-tracks';
import { chooseReviewTimes, measureFraming } from './framing';
import { getStanceChain } from './presets';
import type { Motion } from './schema';
import { createSegments, createSequence, releaseAirborneTargets, type Segment } from './sequence';
import { solveCorrections } from './solve-corrections';
import { solveKeyframes, type SolvedPose } from './solve-keyframes';
import { createStage, type Stage } from './stage';

/** A compiled motion, with the intermediate results that the form checks read. */
export interface Compilation {
  motion: Motion;
  compiled: CompiledMotion;
  stage: Stage;
  timeline: Timeline;
  poses: SolvedPose[];
  segments: Segment[];
}

export function compileMotion(motion: Motion, characterId: CharacterId): Compilation {
  const model = loadCharacterModel(characterId);
  const stage = createStage(model, motion.dumbbellMode, resolveSupportObject(motion, model.scale));
  const sequence = createSequence(motion);
  const poses = solveKeyframes(stage, motion);
  releaseAirborneTargets(motion, sequence, poses);
  const segments = createSegments(motion, sequence, poses);

  const frames = poses.map(({ frame }) => frame);
  const uncorrected = {
    ...sequence,
    poseTracks: encodePoseTracks(frames),
    correctionTracks: encodeCorrectionTracks([new Float64Array(CHANNEL_COUNT)]),
  };
  const corrections = solveCorrections(
    stage,
    createTimeline(uncorrected, motion.sideMode),
    segments,
  );
  const keyframes = { ...uncorrected, correctionTracks: encodeCorrectionTracks(corrections) };
  const timeline = createTimeline(keyframes, motion.sideMode);

  const compiled: CompiledMotion = {
    durationSeconds: motion.durationSeconds,
    sideMode: motion.sideMode,
    dumbbellMode: motion.dumbbellMode,
    supportObject: stage.supportObject,
    muscles: motion.muscles,
    muscleSides: motion.muscleSides,
    camera: { azimuthDegrees: motion.camera[0], elevationDegrees: motion.camera[1] },
    ...chooseReviewTimes(motion, sequence, frames),
    ...measureFraming(stage, motion, timeline, sequence),
    keyframes,
  };
  return { motion, compiled, stage, timeline, poses, segments };
}

function resolveSupportObject(motion: Motion, scale: number): SupportObject | null {
  const support =
    motion.supportObject ??
    getStanceChain(motion.stance).findLast((stance) => stance.supportObject)?.supportObject;
  if (!support) return null;
  const scaleLength = (length: number): number => Math.round(length * scale * 1000) / 1000;
  return {
    type: support.type,
    x: scaleLength(support.x),
    z: scaleLength(support.z),
    yawDegrees: support.yaw,
    scale: scaleLength(1),
  };
}
