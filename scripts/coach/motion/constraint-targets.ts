import { getLimbOffset, LIMB_CHANNEL } from '@/lib/coach/pose/channels';
import { getBoneIndex } from '@/lib/coach/pose/rig';
import { getLimb, getLimbRig, getTargetFrame } from '@/lib/coach/pose/solve-body';
import { getReachAtFlexion } from '@/lib/coach/pose/two-bone-limb';
import { createVector, getDistance, readVector, type Vector } from '@/lib/coach/pose/vector';

import type { BuiltFrame } from './build-frame';
import { add, reflectForLimb, scale, subtract, toRadians, toWorldPoint } from './geometry';
import {
  findLowestLimbPoint,
  findLowestPoint,
  findMinimum,
  getSupportDistance,
} from './measurements';
import { getLimbSpec, type Constraint, type PoseSpec } from './pose-spec';
import { FLEXION_TARGETS, LIMB_REGIONS, TORSO_REGIONS } from './schema';
import type { Stage } from './stage';

const MIN_SUPPORT_FLEXION = toRadians(3);
/** Shares of body mass, after Winter's anthropometric table. */
const MASS = { trunk: 0.497, head: 0.081, arm: [0.028, 0.022], leg: [0.1, 0.061] } as const;
const MIDFOOT_OFFSET = createVector(0, 0, 0.05);

/** The limbs that `name` selects from a [both, left, right] triple, or none if it is not in it. */
function selectLimbs(names: readonly string[], name: string, leftLimbIndex: number): number[] {
  const selections = [[leftLimbIndex, leftLimbIndex + 1], [leftLimbIndex], [leftLimbIndex + 1]];
  return selections[names.indexOf(name)] ?? [];
}

/** The limbs with an IK target that a flexion target applies to. */
export function getFlexedLimbs(frame: Float64Array, target: string): number[] {
  const limbIndices = [
    ...selectLimbs(FLEXION_TARGETS.elbow, target, 0),
    ...selectLimbs(FLEXION_TARGETS.knee, target, 2),
  ].filter((limbIndex) => getTargetFrame(frame, limbIndex) !== 'none');
  const supporting = limbIndices.filter(
    (limbIndex) => getTargetFrame(frame, limbIndex) === 'world',
  );
  return supporting.length > 0 ? supporting : limbIndices;
}

/** How far, in meters, the pose on the stage is from meeting a constraint. */
export function measureResidual(
  stage: Stage,
  spec: PoseSpec,
  { frame, targetDistances }: BuiltFrame,
  { target, value }: Constraint,
): number {
  // Flexion is measured as reach, which stays smooth when the target is too far for the limb.
  const excessReaches = getFlexedLimbs(frame, target).map(
    (limbIndex) =>
      targetDistances[limbIndex] -
      getReachAtFlexion(getLimbRig(stage.rig, limbIndex), toRadians(value)),
  );
  if (excessReaches.length > 0) return Math.max(...excessReaches);
  return measureLength(stage, spec, target) - value * stage.scale;
}

/** Per limb: how far a fixed hand or foot is out of reach, or a pinned joint from its place. */
export function measureSupportErrors(stage: Stage, frame: Float64Array): number[] {
  return [0, 1, 2, 3].map((limbIndex) => {
    const offset = getLimbOffset(limbIndex);
    const limb = getLimb(stage.body, limbIndex);
    const limbRig = getLimbRig(stage.rig, limbIndex);
    if (frame[offset + LIMB_CHANNEL.isMiddlePinned]) {
      const middle = readVector(createVector(), frame, offset + LIMB_CHANNEL.middlePosition);
      return getDistance(limb.upper.position, middle) - limbRig.upperLength;
    }
    if (getTargetFrame(frame, limbIndex) !== 'world') return 0;
    return Math.max(0, limb.targetDistance - getReachAtFlexion(limbRig, MIN_SUPPORT_FLEXION));
  });
}

function measureLength(stage: Stage, spec: PoseSpec, target: string): number {
  const { supportObject, torsoClusters } = stage;
  const torsoRegion = TORSO_REGIONS.find((region) => region === target);
  if (torsoRegion) return findLowestPoint(stage, torsoClusters[torsoRegion]).value;
  if (target === 'balanceX') return measureBalance(stage, spec).x;
  if (target === 'balanceZ') return measureBalance(stage, spec).z;
  if (target === 'supportClearance') {
    if (!supportObject) throw new Error('the target supportClearance needs a supportObject');
    return findMinimum(stage, torsoClusters.torso, (point) =>
      getSupportDistance(supportObject, point),
    ).value;
  }

  const ends = [
    ...selectLimbs(LIMB_REGIONS.hand, target, 0),
    ...selectLimbs(LIMB_REGIONS.foot, target, 2),
  ];
  const middles = [
    ...selectLimbs(LIMB_REGIONS.elbow, target, 0),
    ...selectLimbs(LIMB_REGIONS.knee, target, 2),
  ];
  const limbIndices = [...ends, ...middles];
  const pinned = limbIndices.filter((limbIndex) => getLimbSpec(spec, limbIndex).pinnedJoint);
  const heights = (pinned.length > 0 ? pinned : limbIndices).map(
    (limbIndex) => findLowestLimbPoint(stage, limbIndex, ends.length > 0 ? 'end' : 'middle').value,
  );
  return Math.min(...heights);
}

/** From the middle of the planted feet to the center of mass. */
function measureBalance({ body }: Stage, spec: PoseSpec): Vector {
  const neck = body.axial[getBoneIndex('neck01')].position;
  let centerOfMass = scale(add(body.axial[0].position, neck), MASS.trunk / 2);
  centerOfMass = add(centerOfMass, body.sides[0].head.position, MASS.head);
  for (let limbIndex = 0; limbIndex < 4; limbIndex++) {
    const { upper, lower, end } = getLimb(body, limbIndex);
    const [upperMass, lowerMass] = limbIndex < 2 ? MASS.arm : MASS.leg;
    const upperMoment = scale(add(upper.position, lower.position), upperMass / 2);
    const moment = add(upperMoment, add(lower.position, end.position), lowerMass / 2);
    centerOfMass = add(centerOfMass, reflectForLimb(limbIndex, moment));
  }

  const planted = [2, 3].filter((limbIndex) => spec.legs[limbIndex - 2].footTarget?.[1] === 0);
  if (planted.length === 0) throw new Error('a balance target needs a footTarget with y = 0');
  const midfeet = planted.map((limbIndex) =>
    reflectForLimb(limbIndex, toWorldPoint(getLimb(body, limbIndex).end, MIDFOOT_OFFSET)),
  );
  return subtract(
    centerOfMass,
    scale(
      midfeet.reduce((sum, point) => add(sum, point)),
      1 / planted.length,
    ),
  );
}
