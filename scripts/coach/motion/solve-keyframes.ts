import { getLimbOffset, LIMB_CHANNEL, LIMB_NAMES } from '@/lib/coach/pose/channels';
import {
  getLimb,
  getLimbRig,
  getTargetFrame,
  isArm,
  isHeldInBothHands,
} from '@/lib/coach/pose/solve-body';
import { getMaxReach } from '@/lib/coach/pose/two-bone-limb';
import { getDistance, X_AXIS, type Vector } from '@/lib/coach/pose/vector';

import { buildFrame, getAnchorPosition } from './build-frame';
import { resolveCollisions, restHeadOnFloor } from './collisions';
import { bakeFrame, getContactTransform } from './frame-channels';
import { rotate, scale, toVector } from './geometry';
import { findLowestLimbPoint } from './measurements';
import {
  applyChange,
  createStanceSpec,
  getLimbSpec,
  isFlexionConstraint,
  type Pin,
  type PoseSpec,
} from './pose-spec';
import { PRESETS } from './presets';
import type { Keyframe, Motion } from './schema';
import { solveConstraints } from './solve-constraints';
import type { Stage } from './stage';

/** A limb that lands this near to where it was pinned before takes that place again. */
const PIN_SNAP_DISTANCE = 0.08;
export const MAX_REACH_ERROR = 0.005;

/** A hand or foot with a world target, in the space of its side. */
export interface Contact {
  /** Unlike the IK target, this stays the same while a foot rolls from heel to toes. */
  position: Vector;
  /** Of the lowest point of the hand or foot. */
  height: number;
  isSliding: boolean;
}

export interface SolvedPose {
  spec: PoseSpec;
  frame: Float64Array;
  /** In LIMB_NAMES order. */
  contacts: (Contact | null)[];
  isAirborne: boolean;
  problems: string[];
}

/** One pose per keyframe of `motion`. */
export function solveKeyframes(stage: Stage, motion: Motion): SolvedPose[] {
  const defaultDumbbell = PRESETS.dumbbellPresets[motion.dumbbellMode] ?? {};
  const earlierPins: Pin[][] = LIMB_NAMES.map(() => []);
  const poses: SolvedPose[] = [];
  for (const keyframe of motion.keyframes) {
    const previous = poses.at(-1);
    const base =
      previous && !keyframe.stance
        ? inheritSpec(stage, previous, keyframe)
        : createStanceSpec(
            keyframe.stance ?? motion.stance,
            previous?.spec.dumbbell ?? defaultDumbbell,
          );
    poses.push(solvePose(stage, applyChange(base, keyframe), keyframe.isAirborne, earlierPins));
  }
  if (poses.length === 1)
    poses.push(solvePose(stage, createInhaledSpec(poses[0].spec), false, earlierPins));
  return poses;
}

function inheritSpec(stage: Stage, { spec, frame }: SolvedPose, keyframe: Keyframe): PoseSpec {
  const constraints = spec.constraints.filter(isFlexionConstraint);
  if (!keyframe.anchor) return { ...spec, constraints };
  stage.applyFrame(frame);
  const { x, y, z } = scale(getAnchorPosition(stage, keyframe.anchor), 1 / stage.scale);
  return { ...spec, constraints, position: [x, y, z] };
}

/** The second pose of a static hold: the chest lifts a little, as on breathing in. */
function createInhaledSpec(spec: PoseSpec): PoseSpec {
  const inhaled = structuredClone(spec);
  inhaled.constraints = spec.constraints.filter(isFlexionConstraint);
  inhaled.spine[0] -= 1.8;
  inhaled.pelvis[0] += 0.6;
  for (const arm of inhaled.arms) arm.scapularElevation = (arm.scapularElevation ?? 0) + 2;
  return inhaled;
}

function solvePose(
  stage: Stage,
  authoredSpec: PoseSpec,
  isAirborne: boolean,
  earlierPins: Pin[][],
): SolvedPose {
  let { spec, problems } = solveConstraints(stage, authoredSpec);
  buildClearFrame(stage, spec);
  if (landPins(stage, spec, earlierPins)) {
    // Clearance constraints have placed the limbs; now the pins hold them.
    const pinned = solveConstraints(stage, {
      ...spec,
      constraints: spec.constraints.filter(isFlexionConstraint),
    });
    spec = pinned.spec;
    problems = [...new Set([...problems, ...pinned.problems])];
  }

  const { targetDistances } = buildFrame(stage, spec);
  targetDistances.forEach((distance, limbIndex) => {
    const excess = distance - getMaxReach(getLimbRig(stage.rig, limbIndex));
    if (excess <= MAX_REACH_ERROR) return;
    problems.push(
      `${LIMB_NAMES[limbIndex]} is ${Math.round(excess * 1000)} mm short of its target; bring the target nearer, or set ${isArm(limbIndex) ? 'elbowFlexion' : 'kneeFlexion'} with a constraint`,
    );
  });
  const frame = buildClearFrame(stage, spec);
  const contacts = LIMB_NAMES.map((_, limbIndex) => readContact(stage, spec, frame, limbIndex));
  return { spec, frame, contacts, isAirborne, problems };
}

function buildClearFrame(stage: Stage, spec: PoseSpec): Float64Array {
  const { frame } = buildFrame(stage, spec);
  restHeadOnFloor(stage, frame);
  resolveCollisions(stage, frame);
  bakeFrame(stage, frame);
  stage.applyFrame(frame);
  return frame;
}

/** Pins each limb with a `pinnedJoint` that has not landed yet; returns whether there was one. */
function landPins(stage: Stage, spec: PoseSpec, earlierPins: Pin[][]): boolean {
  const landing = [0, 1, 2, 3].filter((limbIndex) => {
    const { pinnedJoint, pin } = getLimbSpec(spec, limbIndex);
    return pinnedJoint && !pin && !(isArm(limbIndex) && isHeldInBothHands(stage.dumbbellMode));
  });
  for (const limbIndex of landing) {
    const { upper, lower } = getLimb(stage.body, limbIndex);
    const landed: Pin = {
      contact: getContactTransform(stage, limbIndex),
      middlePosition: { ...lower.position },
      hingeAxis: rotate(upper.rotation, X_AXIS),
    };
    const limbSpec = getLimbSpec(spec, limbIndex);
    const earlier = earlierPins[limbIndex].find(
      (pin) =>
        getDistance(pin.contact.position, landed.contact.position) < PIN_SNAP_DISTANCE &&
        (limbSpec.pinnedJoint === 'end' ||
          getDistance(pin.middlePosition, landed.middlePosition) < PIN_SNAP_DISTANCE),
    );
    limbSpec.pin = earlier ?? landed;
    earlierPins[limbIndex].push(limbSpec.pin);
  }
  return landing.length > 0;
}

function readContact(
  stage: Stage,
  spec: PoseSpec,
  frame: Float64Array,
  limbIndex: number,
): Contact | null {
  if (getTargetFrame(frame, limbIndex) !== 'world') return null;
  const limbSpec = getLimbSpec(spec, limbIndex);
  const authoredTarget = isArm(limbIndex)
    ? spec.arms[limbIndex].handTarget
    : spec.legs[limbIndex - 2].footTarget;
  const offset = getLimbOffset(limbIndex) + LIMB_CHANNEL.targetPosition;
  return {
    position: authoredTarget
      ? toVector(authoredTarget, stage.scale)
      : toVector([frame[offset], frame[offset + 1], frame[offset + 2]]),
    height: findLowestLimbPoint(stage, limbIndex, 'end').value,
    isSliding: limbSpec.isSliding ?? false,
  };
}
