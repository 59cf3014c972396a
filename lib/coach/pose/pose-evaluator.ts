import type { CharacterBone } from '../character';
import type { CompiledMotion } from '../compiled-motion';
import { CHANNEL_COUNT } from './channels';
import type { Pose } from './pose';
import { createPoser } from './poser';
import { createRig, type Rig } from './rig';
import { createTimeline, sampleTimeline } from './timeline';

export interface PoseEvaluator {
  /** `cycleCount` is the number of repetitions elapsed, fractions included. */
  evaluatePose(cycleCount: number): Pose;
}

// Fitting the fingers to the dumbbell takes several frames' time without a JIT.
const rigCache = new WeakMap<readonly CharacterBone[], Rig>();

export function createPoseEvaluator(
  bones: readonly CharacterBone[],
  motion: CompiledMotion,
): PoseEvaluator {
  const rig = rigCache.get(bones) ?? createRig(bones);
  rigCache.set(bones, rig);
  const poser = createPoser(rig, motion.dumbbellMode);
  const timeline = createTimeline(motion.keyframes, motion.sideMode);
  const frame = new Float64Array(CHANNEL_COUNT);

  return {
    evaluatePose(cycleCount) {
      const cycleIndex = Math.floor(cycleCount);
      const isOtherSide = motion.sideMode === 'alternate' && cycleIndex % 2 !== 0;
      sampleTimeline(timeline, cycleCount - cycleIndex, frame);
      return poser.applyFrame(frame, isOtherSide);
    },
  };
}
