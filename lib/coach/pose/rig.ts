import { BONE_NAMES, type BoneName, type CharacterBone } from '../character';
import { createHandRig, type HandRig } from './hand-rig';
import {
  createQuaternion,
  IDENTITY,
  invertQuaternion,
  rotateAboutAxis,
  rotateVector,
  setFromDirection,
  type Quaternion,
} from './quaternion';
import {
  createVector,
  crossVectors,
  getLength,
  readVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  type Vector,
} from './vector';

/**
 * A left arm or leg. Segment rotations are relative to the neutral limb, which hangs straight down
 * with the thumb or toes forward; the `…FromBind` rotations turn bind-pose bones into that limb.
 */
export interface LimbRig {
  upperLength: number;
  lowerLength: number;
  /** Sign of the rotation about +x that flexes the middle joint: -1 for an elbow, 1 for a knee. */
  flexionSign: number;
  upperFromBind: Quaternion;
  lowerFromBind: Quaternion;
  endFromBind: Quaternion;
  /** From the wrist to the center of a held handle, or from the ankle to the ball of the foot. */
  contactOffset: Vector;
}

/** Measurements of a symmetric skeleton. */
export interface Rig {
  /** In BONE_NAMES order. */
  bindPositions: Vector[];
  /** From each bone's parent to the bone. */
  bindOffsets: Vector[];
  /** From the pelvis to the left hip. */
  hipOffset: Vector;
  /** Unit vector from the left wrist to the elbow. */
  forearmBindAxis: Vector;
  arm: LimbRig;
  leg: LimbRig;
  hand: HandRig;
}

export function getBoneIndex(name: BoneName): number {
  return BONE_NAMES.indexOf(name);
}

export function createRig(bones: readonly CharacterBone[]): Rig {
  const bindPositions = bones.map((bone) => readVector(createVector(), bone.position));
  const getOffset = (from: BoneName, to: BoneName): Vector =>
    subtractVectors(
      createVector(),
      bindPositions[getBoneIndex(to)],
      bindPositions[getBoneIndex(from)],
    );

  const hand = createHandRig(bindPositions.slice(getBoneIndex('wrist.L')));
  const upperArm = getOffset('upperarm01.L', 'lowerarm01.L');
  const forearm = getOffset('lowerarm01.L', 'wrist.L');
  const foot = getOffset('foot.L', 'toe3-1.L');
  const footYaw = Math.atan2(foot.x, foot.z);
  const footFromBind = rotateAboutAxis(createQuaternion(), IDENTITY, Y_AXIS, -footYaw);

  return {
    bindPositions,
    bindOffsets: bones.map((bone, index) =>
      getOffset(BONE_NAMES[Math.max(bone.parentIndex, 0)], BONE_NAMES[index]),
    ),
    hipOffset: getOffset('root', 'upperleg01.L'),
    forearmBindAxis: scaleVector(createVector(), forearm, -1 / getLength(forearm)),
    arm: {
      ...measureSegments(upperArm, forearm, crossVectors(createVector(), forearm, upperArm)),
      flexionSign: -1,
      endFromBind: hand.fromBind,
      contactOffset: hand.handleCenter,
    },
    leg: {
      ...measureSegments(
        getOffset('upperleg01.L', 'lowerleg01.L'),
        getOffset('lowerleg01.L', 'foot.L'),
        X_AXIS,
      ),
      flexionSign: 1,
      endFromBind: footFromBind,
      contactOffset: rotateVector(createVector(), footFromBind, foot),
    },
    hand,
  };
}

function measureSegments(
  upper: Vector,
  lower: Vector,
  hingeAxis: Vector,
): Pick<LimbRig, 'upperLength' | 'lowerLength' | 'upperFromBind' | 'lowerFromBind'> {
  const getFromBind = (segment: Vector): Quaternion =>
    invertQuaternion(createQuaternion(), setFromDirection(createQuaternion(), segment, hingeAxis));
  return {
    upperLength: getLength(upper),
    lowerLength: getLength(lower),
    upperFromBind: getFromBind(upper),
    lowerFromBind: getFromBind(lower),
  };
}
