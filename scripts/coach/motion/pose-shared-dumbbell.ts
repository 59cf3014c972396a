import { createTransform, reflectTransform, type Transform } from '@/lib/coach/pose/body';
import { TORSO_CHANNEL } from '@/lib/coach/pose/channels';
import { DUMBBELL } from '@/lib/coach/pose/prop-dimensions';
import { createQuaternion, IDENTITY, type Quaternion } from '@/lib/coach/pose/quaternion';
import { getLimb } from '@/lib/coach/pose/solve-body';
import { rotateByEuler } from '@/lib/coach/pose/solve-torso';
import { DOWN, X_AXIS } from '@/lib/coach/pose/vector';

import { writeTarget } from './frame-channels';
import {
  add,
  normalize,
  rotate,
  scale,
  toLocalTransform,
  toRadians,
  toVector,
  toWorldPoint,
  writeQuaternion,
  writeVector,
} from './geometry';
import { aimPalm, getShoulderCenterOffset, reachWithPalm, writeHandShape } from './pose-arm';
import type { PoseSpec } from './pose-spec';
import type { Stage } from './stage';

/** `halfWidth` is from the middle of the grip to each palm; `advance` moves the hand fingers-first. */
const GRIPS = {
  /** The palms clasp the flat sides of the upper head. */
  goblet: { halfWidth: (DUMBBELL.headRadius * Math.sqrt(3)) / 2 + 0.006, advance: 0, shape: 'cup' },
  /** The palms press on the ends, with the knuckles at the rim so that the fingers fold over it. */
  ends: {
    halfWidth: DUMBBELL.headOffset + DUMBBELL.headLength / 2 + 0.002,
    advance: 0.03,
    shape: 'clasp',
  },
} as const;

/**
 * Reaches for the dumbbell with world targets, which constraints can measure. The returned function
 * then attaches the hands to the dumbbell.
 */
export function reachForSharedDumbbell(
  stage: Stage,
  frame: Float64Array,
  spec: PoseSpec,
): () => void {
  const grip = stage.dumbbellMode === 'goblet' ? GRIPS.goblet : GRIPS.ends;
  const leftDumbbell = getDumbbellTransform(stage, spec);
  const { pelvis, chest } = stage.body.sides[0];
  const local = toLocalTransform(stage.dumbbellMode === 'hips' ? pelvis : chest, leftDumbbell);
  writeQuaternion(frame, TORSO_CHANNEL.dumbbellRotation, local.rotation);
  if (stage.dumbbellMode === 'hips')
    writeVector(frame, TORSO_CHANNEL.dumbbellPosition, local.position);

  const dumbbells = [leftDumbbell, reflectTransform(createTransform(), leftDumbbell)];
  const targets = dumbbells.map((dumbbell, limbIndex) => {
    const outward = rotate(dumbbell.rotation, X_AXIS);
    const orientHand = (forearm: Quaternion): Quaternion =>
      aimPalm(scale(outward, -1), rotate(forearm, DOWN));
    const palm = add(dumbbell.position, outward, grip.halfWidth);
    const poleVector = toVector(spec.dumbbell.poleVector ?? [0.5, -1, 0]);
    const pole = rotate(stage.body.sides[limbIndex].chest.rotation, poleVector);
    const goal = { targetFrame: 'world', palm, pole, orientHand } as const;

    writeHandShape(frame, limbIndex, grip.shape);
    reachWithPalm(stage, frame, limbIndex, goal);
    const fingerDirection = rotate(getLimb(stage.body, limbIndex).end.rotation, DOWN);
    const target = reachWithPalm(stage, frame, limbIndex, {
      ...goal,
      palm: add(palm, fingerDirection, grip.advance),
    });
    return toLocalTransform(dumbbell, target);
  });
  return () =>
    targets.forEach((target, limbIndex) => writeTarget(frame, limbIndex, 'dumbbell', target));
}

function getDumbbellTransform(stage: Stage, { dumbbell }: PoseSpec): Transform {
  const { pelvis, chest } = stage.body.sides[0];
  const isOnHips = stage.dumbbellMode === 'hips';
  const origin = isOnHips ? pelvis.position : toWorldPoint(chest, getShoulderCenterOffset(stage));
  const chestAxes = dumbbell.referenceFrame === 'world' ? IDENTITY : chest.rotation;
  const axes = isOnHips ? pelvis.rotation : chestAxes;

  const offset = toVector(
    dumbbell.position ?? [0, 0, 0.3],
    isOnHips ? stage.scale : stage.armScale,
  );
  const extendedOffset = add(offset, normalize(offset), dumbbell.distanceOffset ?? 0);
  const angles = (dumbbell.rotation ?? [0, 0, 0]).map(toRadians);
  return {
    position: add(origin, rotate(axes, extendedOffset)),
    rotation: rotateByEuler(createQuaternion(), axes, angles, 0, 1),
  };
}
