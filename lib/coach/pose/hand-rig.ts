// The neutral left hand has its wrist at the origin, fingers along -y, thumb toward +z and palm
// facing -x.
import { HAND_SHAPES, type HandShape } from './channels';
import { DUMBBELL } from './prop-dimensions';
import {
  createQuaternion,
  IDENTITY,
  invertQuaternion,
  multiplyQuaternions,
  rotateAboutAxis,
  rotateVector,
  setFromDirection,
  setFromUnitVectors,
  type Quaternion,
} from './quaternion';
import {
  addScaled,
  clamp,
  createVector,
  crossVectors,
  getDistance,
  normalizeVector,
  RADIANS_PER_DEGREE,
  readVector,
  subtractVectors,
  Z_AXIS,
  type Vector,
} from './vector';

export const BONES_PER_FINGER = 3;
export const FINGER_BONE_COUNT = 5 * BONES_PER_FINGER;

export interface HandRig {
  fromBind: Quaternion;
  handleCenter: Vector;
  /** Per entry of HAND_SHAPES and per finger bone: its bind pose turned into the neutral hand. */
  shapes: Quaternion[][];
}

interface Cylinder {
  center: Vector;
  radius: number;
}

interface ShapeDefinition {
  /** Degrees at each finger joint. With `wraps`, the upper limit. */
  flexions: number[];
  /** The share of the bind pose's finger spread that remains; negative draws the fingers together. */
  spread: number;
  /** Of the thumb's three segments. */
  thumbDirections: number[][];
  wraps?: 'handle' | 'head';
}

const SHAPES: Record<HandShape, ShapeDefinition> = {
  relaxed: {
    flexions: [16, 26, 14],
    spread: 0.4,
    thumbDirections: [
      [-0.5, -0.7, 0.5],
      [-0.35, -0.9, 0.25],
      [-0.3, -0.95, 0.1],
    ],
  },
  flat: {
    flexions: [5, 2, 0],
    spread: 0.7,
    thumbDirections: [
      [-0.05, -0.65, 0.75],
      [0, -0.75, 0.65],
      [0.05, -0.7, 0.7],
    ],
  },
  grip: {
    flexions: [80, 100, 70],
    spread: -0.35,
    thumbDirections: [
      [-0.7, -0.6, 0.35],
      [-0.6, -0.8, -0.1],
      [-0.05, -0.85, -0.5],
    ],
    wraps: 'handle',
  },
  fist: {
    flexions: [82, 100, 60],
    spread: 0,
    thumbDirections: [
      [-0.6, -0.7, 0.35],
      [-0.45, -0.85, -0.2],
      [-0.05, -0.5, -0.85],
    ],
  },
  cup: {
    flexions: [45, 60, 40],
    spread: 0.4,
    thumbDirections: [
      [-0.45, -0.55, 0.7],
      [-0.45, -0.65, 0.6],
      [-0.6, -0.7, 0.35],
    ],
    wraps: 'head',
  },
  edge: {
    flexions: [55, 40, 15],
    spread: 0.3,
    thumbDirections: [
      [-0.1, -0.7, 0.7],
      [-0.05, -0.9, 0.45],
      [-0.1, -0.95, 0.3],
    ],
  },
  clasp: {
    flexions: [62, 48, 20],
    spread: 0.2,
    thumbDirections: [
      [-0.4, -0.65, 0.65],
      [-0.65, -0.7, 0.25],
      [-0.8, -0.6, 0],
    ],
  },
};

const FINGER_RADIUS = 0.0075;
const PALM_THICKNESS = 0.015;
/** The skeleton has no fingertip joints, so the last phalanx is estimated from the one before. */
const TIP_LENGTH_RATIO = 0.9;

/** `bindPositions` starts at the wrist, followed by the finger bones from thumb to little finger. */
export function createHandRig(bindPositions: readonly Vector[]): HandRig {
  const [wrist, ...fingerJoints] = bindPositions.slice(0, 1 + FINGER_BONE_COUNT);
  const getKnuckle = (fingerIndex: number): Vector => fingerJoints[fingerIndex * BONES_PER_FINGER];
  const fingerDirection = subtractVectors(createVector(), getKnuckle(2), wrist);
  const knuckleLine = subtractVectors(createVector(), getKnuckle(1), getKnuckle(4));
  const backNormal = crossVectors(createVector(), knuckleLine, fingerDirection);
  const toBind = setFromDirection(createQuaternion(), fingerDirection, backNormal);
  const fromBind = invertQuaternion(createQuaternion(), toBind);

  const joints = fingerJoints.map((joint) =>
    rotateVector(createVector(), fromBind, subtractVectors(createVector(), joint, wrist)),
  );
  const palmLength = getDistance(getKnuckle(2), wrist);
  const fitCylinder = (radius: number): Cylinder => ({
    center: createVector(
      -PALM_THICKNESS - radius,
      -0.92 * palmLength,
      (joints[3].z + joints[12].z) / 2,
    ),
    radius,
  });
  const cylinders = {
    handle: fitCylinder(DUMBBELL.handleRadius),
    head: fitCylinder(DUMBBELL.headRadius * 0.9),
  };

  const shapes = HAND_SHAPES.map((name) => {
    const shape = SHAPES[name];
    const cylinder = shape.wraps && cylinders[shape.wraps];
    const fingerRotations = [3, 6, 9, 12].flatMap((start) =>
      curlFinger(joints.slice(start, start + BONES_PER_FINGER), shape, cylinder),
    );
    return [...aimThumb(joints, shape), ...fingerRotations].map((rotation) =>
      multiplyQuaternions(createQuaternion(), rotation, fromBind),
    );
  });
  return { fromBind, handleCenter: cylinders.handle.center, shapes };
}

function getDirection(from: Vector, to: Vector): Vector {
  return normalizeVector(createVector(), subtractVectors(createVector(), to, from));
}

function aimThumb(joints: readonly Vector[], shape: ShapeDefinition): Quaternion[] {
  let parentRotation = IDENTITY;
  return shape.thumbDirections.map((values, index) => {
    const segment = Math.min(index, 1);
    const current = getDirection(joints[segment], joints[segment + 1]);
    rotateVector(current, parentRotation, current);
    const direction = normalizeVector(createVector(), readVector(createVector(), values));
    const turn = setFromUnitVectors(createQuaternion(), current, direction);
    parentRotation = multiplyQuaternions(turn, turn, parentRotation);
    return parentRotation;
  });
}

/** Straightens a finger, then flexes each joint until its phalanx touches `cylinder`. */
function curlFinger(
  joints: readonly Vector[],
  shape: ShapeDefinition,
  cylinder: Cylinder | undefined,
): Quaternion[] {
  const straight = createVector(0, -1, getDirection(joints[0], joints[1]).z * shape.spread);
  normalizeVector(straight, straight);
  let joint = joints[0];
  let totalFlexion = 0;
  return shape.flexions.map((maxFlexion, index) => {
    const segment = Math.min(index, 1);
    const length =
      getDistance(joints[segment], joints[segment + 1]) * (index === 2 ? TIP_LENGTH_RATIO : 1);
    const getTip = (degrees: number): Vector =>
      addScaled(
        createVector(),
        joint,
        rotateVector(createVector(), getCurl(degrees), straight),
        length,
      );

    const limit = totalFlexion + maxFlexion;
    while (
      totalFlexion < limit &&
      !(cylinder && isTouching(joint, getTip(totalFlexion), cylinder))
    ) {
      totalFlexion++;
    }
    joint = getTip(totalFlexion);

    const bindDirection = getDirection(joints[segment], joints[segment + 1]);
    const straighten = setFromUnitVectors(createQuaternion(), bindDirection, straight);
    return multiplyQuaternions(straighten, getCurl(totalFlexion), straighten);
  });
}

function getCurl(degrees: number): Quaternion {
  return rotateAboutAxis(createQuaternion(), IDENTITY, Z_AXIS, -degrees * RADIANS_PER_DEGREE);
}

/** Tests the outer half of a phalanx, because its base already touches after the previous one. */
function isTouching(base: Vector, tip: Vector, { center, radius }: Cylinder): boolean {
  const deltaX = tip.x - base.x;
  const deltaY = tip.y - base.y;
  const projection =
    ((center.x - base.x) * deltaX + (center.y - base.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const share = clamp(projection, 0.5, 1);
  const distance = Math.hypot(
    base.x + deltaX * share - center.x,
    base.y + deltaY * share - center.y,
  );
  return distance <= radius + FINGER_RADIUS;
}
