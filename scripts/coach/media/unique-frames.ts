import { createPoseEvaluator } from '@/lib/coach/pose/pose-evaluator';

import { readCharacterFile } from '../motion/character-model';
import type { RenderHost } from './render-host';
import type { Shot } from './render-protocol';

/** Per quaternion or translation component; moves no vertex by more than about half a pixel. */
const POSE_TOLERANCE = 0.0005;

/** Renders each distinct pose once: holds, repetitions and reversed loops repeat most of theirs. */
export async function renderUniqueFrames(host: RenderHost, shot: Shot): Promise<Buffer[]> {
  const evaluator = createPoseEvaluator(readCharacterFile(shot.character).bones, shot.motion);
  const uniquePoses: { cycleCount: number; transforms: Float32Array }[] = [];

  const frameIndices = shot.cycleCounts.map((cycleCount) => {
    const transforms = evaluator.evaluatePose(cycleCount).boneTransforms.slice();
    const index = uniquePoses.findIndex((pose) => areSimilar(pose.transforms, transforms));
    return index >= 0 ? index : uniquePoses.push({ cycleCount, transforms }) - 1;
  });

  const cycleCounts = uniquePoses.map((pose) => pose.cycleCount);
  const frames = await host.renderFrames({ ...shot, cycleCounts });
  return frameIndices.map((index) => frames[index]);
}

function areSimilar(a: Float32Array, b: Float32Array): boolean {
  return a.every((value, index) => Math.abs(value - b[index]) <= POSE_TOLERANCE);
}
