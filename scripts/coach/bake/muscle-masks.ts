import { Line3, Vector3 } from 'three';

import { MUSCLE_MASK_NAMES, type MuscleMaskName } from '@/lib/coach/character';

import { createWeightField, getLeftPosition, smoothstep, type Field } from './fields';
import type { Landmarks } from './figure';
import type { Mesh } from './mesh';

/** The hip-to-shoulder height at which the torso ellipses are specified. */
const REFERENCE_TORSO_HEIGHT = 0.455;
const LIMB_MASK_HALF_ANGLE = Math.PI * 0.55;
const FACING_DIRECTIONS = { front: new Vector3(0, 0, 1), back: new Vector3(0, 0, -1) };
const TRUNK_MASK_NAMES: MuscleMaskName[] = ['abs', 'obliques', 'back', 'lowerBack'];

type Facing = 'front' | 'back' | 'all';

const getArmWeight = createWeightField(/^(upperarm|lowerarm|wrist|finger)/);
const getHeadWeight = createWeightField(/^head/);
const getLegWeight = createWeightField(/^(upperleg|lowerleg)/);

function getFacingLevel(facing: Facing, forwardComponent: number): number {
  if (facing === 'all') return 1;
  return smoothstep(-0.3, 0.4, facing === 'front' ? forwardComponent : -forwardComponent);
}

/** A soft oval between two fractions of the bone's length, on one side of it. */
function createLimbMask(
  bone: Line3,
  limbWeight: Field,
  [start, end]: [number, number],
  facing: Facing,
): Field {
  return (vertex) => {
    const position = getLeftPosition(vertex);
    const fraction = bone.closestPointToPointParameter(position, false);
    const radial = position.sub(bone.at(fraction, new Vector3())).normalize();
    const along = (2 * fraction - start - end) / (end - start);
    const around =
      facing === 'all' ? 0 : radial.angleTo(FACING_DIRECTIONS[facing]) / LIMB_MASK_HALF_ANGLE;
    return (
      smoothstep(1.4, 0.7, Math.hypot(along, around)) * smoothstep(0.4, 0.8, limbWeight(vertex))
    );
  };
}

/** A soft ellipse [|x|, height above the hip, x radius, y radius] projected along z. */
function createTorsoMask(
  { hip, shoulder }: Landmarks,
  ellipse: [number, number, number, number],
  facing: Facing,
): Field {
  const scale = (shoulder.y - hip.y) / REFERENCE_TORSO_HEIGHT;
  const [centerX, centerY, radiusX, radiusY] = ellipse.map((value) => value * scale);
  return (vertex) => {
    const { x, y, z } = getLeftPosition(vertex);
    const distance = Math.hypot((x - centerX) / radiusX, (y - hip.y - centerY) / radiusY);
    const forwardComponent = (z - shoulder.z) / 0.08;
    return (
      smoothstep(1.2, 0.55, distance) *
      getFacingLevel(facing, forwardComponent) *
      smoothstep(0.6, 0.2, getArmWeight(vertex))
    );
  };
}

/** The slope from the neck to the shoulder, which is visible from the front too. */
function createTrapsMask({ neck, shoulder }: Landmarks): Field {
  const ridge = new Line3(
    new Vector3(shoulder.x * 0.3, neck.y - 0.005, neck.z - 0.025),
    new Vector3(shoulder.x * 0.72, shoulder.y + 0.06, shoulder.z - 0.02),
  );
  return (vertex) => {
    const position = getLeftPosition(vertex);
    const distance = position.distanceTo(ridge.closestPointToPoint(position, true, new Vector3()));
    return smoothstep(0.08, 0.04, distance) * smoothstep(0.3, 0.05, getHeadWeight(vertex));
  };
}

/** A soft ellipse on the side of the pelvis, projected along x. */
function createOuterHipsMask({ hip }: Landmarks): Field {
  return (vertex) => {
    const { x, y, z } = getLeftPosition(vertex);
    const distance = Math.hypot((y - hip.y) / 0.1, (z - hip.z + 0.01) / 0.105);
    return (
      smoothstep(1.2, 0.55, distance) *
      smoothstep(hip.x - 0.02, hip.x + 0.02, x) *
      smoothstep(0.6, 0.2, getArmWeight(vertex))
    );
  };
}

function createMaskFields(landmarks: Landmarks): Record<MuscleMaskName, Field> {
  const { shoulder, elbow, wrist, hip, knee, ankle } = landmarks;
  const upperArm = new Line3(shoulder, elbow);
  const thigh = new Line3(hip, knee);
  const deltoid = shoulder.clone().add(new Vector3(0.025, 0.015, 0));
  const deltoidRadius = upperArm.distance() * 0.45;
  return {
    shoulders: (vertex) =>
      smoothstep(deltoidRadius, deltoidRadius * 0.66, getLeftPosition(vertex).distanceTo(deltoid)),
    biceps: createLimbMask(upperArm, getArmWeight, [0.4, 0.9], 'front'),
    triceps: createLimbMask(upperArm, getArmWeight, [0.3, 0.88], 'back'),
    forearms: createLimbMask(new Line3(elbow, wrist), getArmWeight, [0.1, 0.7], 'all'),
    chest: createTorsoMask(landmarks, [0.05, 0.39, 0.125, 0.08], 'front'),
    abs: createTorsoMask(landmarks, [0, 0.19, 0.095, 0.14], 'front'),
    obliques: createTorsoMask(landmarks, [0.135, 0.19, 0.07, 0.11], 'all'),
    back: createTorsoMask(landmarks, [0.03, 0.34, 0.17, 0.16], 'back'),
    lowerBack: createTorsoMask(landmarks, [0, 0.17, 0.1, 0.1], 'back'),
    glutes: createTorsoMask(landmarks, [0.09, -0.02, 0.115, 0.1], 'back'),
    quads: createLimbMask(thigh, getLegWeight, [0.2, 0.88], 'front'),
    hamstrings: createLimbMask(thigh, getLegWeight, [0.3, 0.88], 'back'),
    calves: createLimbMask(new Line3(knee, ankle), getLegWeight, [0.12, 0.6], 'back'),
    traps: createTrapsMask(landmarks),
    outerHips: createOuterHipsMask(landmarks),
  };
}

export function paintMuscleMasks(
  body: Mesh,
  maskNames: readonly MuscleMaskName[],
  landmarks: Landmarks,
  getWaistHeight: Field,
): void {
  const fields = createMaskFields(landmarks);
  for (const vertex of body.vertices) {
    // The lower tips of the trunk masks would show as spots on the bottoms.
    const trunkLevel = smoothstep(0, 0.015, getWaistHeight(vertex));
    for (const name of maskNames) {
      vertex.masks[MUSCLE_MASK_NAMES.indexOf(name)] =
        fields[name](vertex) * (TRUNK_MASK_NAMES.includes(name) ? trunkLevel : 1);
    }
  }
}
