import type { DumbbellMode } from '../compiled-motion';
import { createBody, type Body } from './body';
import { createPose, type Pose } from './pose';
import type { Rig } from './rig';
import { solveBody } from './solve-body';
import { createBoneWriter, writeBones } from './write-bones';
import { writeDumbbells, writeShadowCapsules } from './write-props';

/** Turns frames of channels into poses. `body` and `pose` hold the latest result. */
export interface Poser {
  body: Body;
  pose: Pose;
  applyFrame(frame: Float64Array, isMirrored?: boolean): Pose;
}

export function createPoser(rig: Rig, dumbbellMode: DumbbellMode): Poser {
  const body = createBody();
  const pose = createPose();
  const boneWriter = createBoneWriter(rig, pose.boneTransforms);
  return {
    body,
    pose,
    applyFrame(frame, isMirrored = false) {
      solveBody(rig, dumbbellMode, frame, body);
      writeBones(boneWriter, frame, body, isMirrored);
      writeDumbbells(rig, dumbbellMode, body, isMirrored, pose);
      writeShadowCapsules(body, isMirrored, pose);
      return pose;
    },
  };
}
