import { copyQuaternion, createQuaternion, setQuaternion, type Quaternion } from './quaternion';
import { copyVector, createVector, setVector, type Vector } from './vector';

export const AXIAL_BONE_COUNT = 9;

export interface Transform {
  position: Vector;
  rotation: Quaternion;
}

export interface LimbState {
  /** At the shoulder or hip. */
  upper: Transform;
  /** At the elbow or knee. */
  lower: Transform;
  /** At the wrist or ankle. */
  end: Transform;
  flexion: number;
  /** From the shoulder or hip to where the end should be, even if that is out of reach. */
  targetDistance: number;
}

/** One half of the body. The right half is reflected across x = 0, so it is posed as a left one. */
export interface SideState {
  pelvis: Transform;
  chest: Transform;
  head: Transform;
  /** The grip of a dumbbell held in both hands: its x axis runs from palm to palm. */
  dumbbell: Transform;
  clavicle: Transform;
  shoulder: Transform;
  arm: LimbState;
  leg: LimbState;
}

/** The joints of one frame, before they are written out as bone transforms. */
export interface Body {
  /** The first AXIAL_BONE_COUNT bones, in world space. */
  axial: Transform[];
  /** Left, then right. */
  sides: SideState[];
}

export function createTransform(): Transform {
  return { position: createVector(), rotation: createQuaternion() };
}

export function createBody(): Body {
  return {
    axial: Array.from({ length: AXIAL_BONE_COUNT }, createTransform),
    sides: [createSideState(), createSideState()],
  };
}

export function copyTransform(out: Transform, source: Transform): Transform {
  copyVector(out.position, source.position);
  copyQuaternion(out.rotation, source.rotation);
  return out;
}

/** Reflects across x = 0. */
export function reflectTransform(out: Transform, { position, rotation }: Transform): Transform {
  setVector(out.position, -position.x, position.y, position.z);
  setQuaternion(out.rotation, rotation.x, -rotation.y, -rotation.z, rotation.w);
  return out;
}

function createSideState(): SideState {
  return {
    pelvis: createTransform(),
    chest: createTransform(),
    head: createTransform(),
    dumbbell: createTransform(),
    clavicle: createTransform(),
    shoulder: createTransform(),
    arm: createLimbState(),
    leg: createLimbState(),
  };
}

function createLimbState(): LimbState {
  return {
    upper: createTransform(),
    lower: createTransform(),
    end: createTransform(),
    flexion: 0,
    targetDistance: 0,
  };
}
