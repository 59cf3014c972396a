import {
  CHANNEL_COUNT,
  getLimbOffset,
  LIMB_CHANNEL,
  TORSO_CHANNEL,
} from '@/lib/coach/pose/channels';
import { getBoneIndex } from '@/lib/coach/pose/rig';
import { getLimb, isArm, isHeldInBothHands } from '@/lib/coach/pose/solve-body';
import { solveTorso } from '@/lib/coach/pose/solve-torso';
import { createVector, type Vector } from '@/lib/coach/pose/vector';

import { bakeFrame, writeTarget, writeUpperRotation } from './frame-channels';
import { aim, cross, subtract, toRadians, toVector, toWorldPoint, writeVector } from './geometry';
import { writeArmAngles, writeArmBasics, writeHandTarget } from './pose-arm';
import { writeFootTarget, writeLegAngles } from './pose-leg';
import { reachForSharedDumbbell } from './pose-shared-dumbbell';
import type { ArmSpec, LegSpec, Pin, PoseSpec } from './pose-spec';
import type { Anchor } from './schema';
import type { Stage } from './stage';

export interface BuiltFrame {
  frame: Float64Array;
  /** Per limb, from the shoulder or hip to the authored place of the wrist or ankle. */
  targetDistances: number[];
}

/** Of the pose that was last applied to the stage. */
export function getAnchorPosition({ rig, body }: Stage, anchor: Anchor): Vector {
  if (anchor === 'neck') return { ...body.axial[getBoneIndex('neck01')].position };
  const { upperLength, lowerLength } = rig.leg;
  const distance = { pelvis: 0, knees: upperLength, ankles: upperLength + lowerLength }[anchor];
  return toWorldPoint(body.axial[0], createVector(0, -distance, 0));
}

/** Converts an authored pose to channels, and leaves it applied to the stage. */
export function buildFrame(stage: Stage, spec: PoseSpec): BuiltFrame {
  const frame = new Float64Array(CHANNEL_COUNT);
  writeTorso(stage, frame, spec);

  // Angles come first, because placing any one target solves the whole body.
  frame[TORSO_CHANNEL.dumbbellRotation + 3] = 1;
  spec.legs.forEach((leg, sideIndex) => writeLegAngles(stage, frame, sideIndex + 2, leg));
  spec.arms.forEach((arm, limbIndex) => {
    writeArmBasics(stage, frame, limbIndex, arm);
    writeArmAngles(stage, frame, limbIndex, arm);
  });
  for (let limbIndex = 0; limbIndex < 4; limbIndex++) {
    frame[getLimbOffset(limbIndex) + LIMB_CHANNEL.targetRotation + 3] = 1;
  }
  stage.applyFrame(frame);

  spec.legs.forEach((leg, sideIndex) => {
    if (leg.pin) writePin(stage, frame, sideIndex + 2, leg, leg.pin);
    else if (leg.footTarget) writeFootTarget(stage, frame, sideIndex + 2, leg, leg.footTarget);
  });
  const attachHands = isHeldInBothHands(stage.dumbbellMode)
    ? reachForSharedDumbbell(stage, frame, spec)
    : writeHandTargets(stage, frame, spec);

  bakeFrame(stage, frame);
  bakeFrame(stage, frame);
  const targetDistances = [0, 1, 2, 3].map(
    (limbIndex) => getLimb(stage.body, limbIndex).targetDistance,
  );
  attachHands?.();
  stage.applyFrame(frame);
  return { frame, targetDistances };
}

function writeTorso(stage: Stage, frame: Float64Array, spec: PoseSpec): void {
  frame.set(spec.pelvis.map(toRadians), TORSO_CHANNEL.pelvis);
  frame.set(spec.spine.map(toRadians), TORSO_CHANNEL.spine);
  frame.set(spec.head.map(toRadians), TORSO_CHANNEL.head);
  solveTorso(stage.rig, frame, stage.body);
  const position = subtract(
    toVector(spec.position, stage.scale),
    getAnchorPosition(stage, spec.anchor),
  );
  writeVector(frame, TORSO_CHANNEL.position, position);
  solveTorso(stage.rig, frame, stage.body);
}

function writeHandTargets(stage: Stage, frame: Float64Array, { arms }: PoseSpec): undefined {
  const isLeftDependent = /^opposite(UpperArm|Forearm)$/.test(arms[0].referenceFrame ?? '');
  for (const limbIndex of isLeftDependent ? [1, 0] : [0, 1]) {
    const arm = arms[limbIndex];
    if (arm.pin) writePin(stage, frame, limbIndex, arm, arm.pin);
    else if (arm.handTarget) writeHandTarget(stage, frame, limbIndex, arm, arm.handTarget);
  }
}

function writePin(
  stage: Stage,
  frame: Float64Array,
  limbIndex: number,
  { pinnedJoint, poleVector }: ArmSpec | LegSpec,
  pin: Pin,
): void {
  const offset = getLimbOffset(limbIndex);
  const axis = subtract(pin.contact.position, getLimb(stage.body, limbIndex).upper.position);
  const pole = poleVector && toVector(poleVector, isArm(limbIndex) ? -1 : 1);
  writeUpperRotation(stage, frame, limbIndex, aim(axis, pole ? cross(pole, axis) : pin.hingeAxis));
  writeTarget(frame, limbIndex, 'world', pin.contact);
  if (pinnedJoint === 'middle') {
    frame[offset + LIMB_CHANNEL.isMiddlePinned] = 1;
    writeVector(frame, offset + LIMB_CHANNEL.middlePosition, pin.middlePosition);
  }
}
