import type { Transform } from '@/lib/coach/pose/body';
import type { Vector } from '@/lib/coach/pose/vector';

import { getPreset, getStanceChain, PRESETS } from './presets';
import {
  FLEXION_TARGETS,
  type Anchor,
  type ArmFields,
  type DumbbellFields,
  type LegFields,
  type PoseChange,
  type TorsoRegion,
  type Triple,
} from './schema';

/** Where a limb with `pinnedJoint` landed, in the space of its side. */
export interface Pin {
  contact: Transform;
  middlePosition: Vector;
  hingeAxis: Vector;
}

export type ArmSpec = ArmFields & { pin?: Pin };
export type LegSpec = LegFields & { pin?: Pin };

export interface Constraint {
  variable: string;
  target: string;
  value: number;
}

/** A complete authored pose, in the units of the motion format. */
export interface PoseSpec {
  anchor: Anchor;
  position: Triple;
  pelvis: Triple;
  spine: Triple;
  head: Triple;
  floorContactRegion: TorsoRegion | null;
  /** Left, then right. */
  arms: ArmSpec[];
  legs: LegSpec[];
  /** `distanceOffset` is solved so that `elbowFlexion` holds. */
  dumbbell: DumbbellFields & { distanceOffset?: number };
  constraints: Constraint[];
}

type LimbField = keyof ArmSpec | keyof LegSpec;

const ARM_ANGLE_FIELDS = ['direction', 'bendDirection', 'forearmDirection', 'flexion'] as const;
const LEG_ANGLE_FIELDS = [
  'hipFlexion',
  'hipAbduction',
  'hipRotation',
  'kneeFlexion',
  'plantarFlexion',
] as const;
const HAND_TARGET_FIELDS = ['handTarget', 'restsOn', 'poleVector'] as const;
const FOOT_TARGET_FIELDS = ['footTarget', 'heelLiftAngle', 'yaw', 'roll', 'poleVector'] as const;
const PIN_FIELDS = ['pin', 'pinnedJoint'] as const;

/** Setting any field on the left discards the inherited fields on the right. */
const EXCLUSIONS: [readonly LimbField[], readonly LimbField[]][] = [
  [ARM_ANGLE_FIELDS, [...HAND_TARGET_FIELDS, ...PIN_FIELDS]],
  [LEG_ANGLE_FIELDS, [...FOOT_TARGET_FIELDS, ...PIN_FIELDS]],
  [['handTarget'], [...ARM_ANGLE_FIELDS, ...PIN_FIELDS]],
  [['footTarget'], [...LEG_ANGLE_FIELDS, ...PIN_FIELDS, 'toeBend', 'referenceFrame']],
  [['supination'], ['palmNormal', 'fingerDirection']],
  [['wristFlexion', 'wristDeviation'], ['fingerDirection']],
  [['palmNormal'], ['supination']],
  [['forearmDirection'], ['flexion', 'bendDirection']],
  [['bendDirection'], ['forearmDirection']],
];

export function getLimbSpec(spec: PoseSpec, limbIndex: number): ArmSpec | LegSpec {
  return [...spec.arms, ...spec.legs][limbIndex];
}

export function createStanceSpec(stanceName: string, dumbbell: DumbbellFields): PoseSpec {
  const emptySpec: PoseSpec = {
    anchor: 'pelvis',
    position: [0, 0, 0],
    pelvis: [0, 0, 0],
    spine: [0, 0, 0],
    head: [0, 0, 0],
    floorContactRegion: null,
    arms: [{}, {}],
    legs: [{}, {}],
    dumbbell,
    constraints: [],
  };
  return getStanceChain(stanceName).reduce(applyChange, emptySpec);
}

/** Returns a deep copy of `spec` with the fields of a stance or keyframe applied. */
export function applyChange(spec: PoseSpec, change: PoseChange): PoseSpec {
  const { armPresets, legPresets, dumbbellPresets } = PRESETS;
  return structuredClone({
    anchor: change.anchor ?? spec.anchor,
    position: change.position ?? spec.position,
    pelvis: change.pelvis ?? spec.pelvis,
    spine: change.spine ?? spec.spine,
    head: change.head ?? spec.head,
    floorContactRegion:
      change.floorContactRegion === undefined ? spec.floorContactRegion : change.floorContactRegion,
    // Cloned one by one, or both sides would share the arrays of one preset.
    arms: [change.leftArm, change.rightArm].map((sideChange, index) =>
      structuredClone(
        mergeLimb(mergeLimb(spec.arms[index], change.arms, armPresets), sideChange, armPresets),
      ),
    ),
    legs: [change.leftLeg, change.rightLeg].map((sideChange, index) =>
      structuredClone(
        mergeLimb(mergeLimb(spec.legs[index], change.legs, legPresets), sideChange, legPresets),
      ),
    ),
    dumbbell: mergeDumbbell(spec.dumbbell, change.dumbbell, dumbbellPresets),
    constraints: mergeConstraints(spec.constraints, change),
  });
}

/** `elbow` or `knee` for a flexion target, and the name itself for any other. */
function getTargetFamily(target: string): string {
  const entry = Object.entries(FLEXION_TARGETS).find(([, names]) =>
    names.some((name) => name === target),
  );
  return entry?.[0] ?? target;
}

export function isFlexionConstraint({ target }: Constraint): boolean {
  return getTargetFamily(target) !== target;
}

function mergeLimb<Limb extends ArmSpec | LegSpec>(
  inherited: Limb,
  change: (NoInfer<Limb> & { preset?: string }) | undefined,
  presets: Record<string, NoInfer<Limb>>,
): Limb {
  if (!change) return inherited;
  const base = { ...(change.preset ? getPreset(presets, change.preset) : inherited) };
  for (const [triggers, discarded] of EXCLUSIONS) {
    if (!triggers.some((field) => field in change)) continue;
    // A preset's `pinnedJoint` is still to land, so adjusting its angles keeps it.
    const fields = discarded.filter((field) => !(change.preset && field === 'pinnedJoint'));
    for (const field of fields) Reflect.deleteProperty(base, field);
  }
  return { ...base, ...change };
}

function mergeDumbbell(
  inherited: PoseSpec['dumbbell'],
  change: PoseChange['dumbbell'],
  presets: Record<string, DumbbellFields>,
): PoseSpec['dumbbell'] {
  if (!change) return inherited;
  const base = change.preset ? getPreset(presets, change.preset) : inherited;
  return { ...base, distanceOffset: 0, ...change };
}

/** A constraint lapses when its variable is set by hand, or its target gets another variable. */
function mergeConstraints(inherited: Constraint[], change: PoseChange): Constraint[] {
  const changes = change.constraints ?? {};
  const added = Object.entries(changes).flatMap(([variable, goal]) =>
    Object.entries(goal ?? {}).map(([target, value]) => ({ variable, target, value })),
  );
  const kept = inherited.filter(
    ({ variable, target }) =>
      !(variable in changes) &&
      !isVariableSet(variable, change) &&
      !added.some((other) => getTargetFamily(other.target) === getTargetFamily(target)),
  );
  return [...kept, ...added];
}

function isVariableSet(variable: string, change: PoseChange): boolean {
  const [part, field] = variable.split('.');
  const partChange: unknown = Reflect.get(change, part);
  if (typeof partChange !== 'object' || partChange === null) return false;
  return Array.isArray(partChange) || 'preset' in partChange || field in partChange;
}
