import { BONE_NAMES } from '../character';
import { AXIAL_BONE_COUNT, type Body, type LimbState, type SideState } from './body';
import { getLimbOffset, HAND_SHAPES, LIMB_CHANNEL } from './channels';
import { BONES_PER_FINGER, FINGER_BONE_COUNT } from './hand-rig';
import { TRANSFORM_STRIDE } from './pose';
import {
  addRotated,
  copyQuaternion,
  createQuaternion,
  getRelativeRotation,
  getTwistAngle,
  multiplyQuaternions,
  rotateAboutAxis,
  rotateVector,
  setNormalized,
  type Quaternion,
} from './quaternion';
import { getBoneIndex, type LimbRig, type Rig } from './rig';
import { createVector, subtractVectors, X_AXIS, Y_AXIS, type Vector } from './vector';

const SIDE_BONE_COUNT = (BONE_NAMES.length - AXIAL_BONE_COUNT) / 2;
const CLAVICLE = getBoneIndex('clavicle.L');
const SHOULDER = getBoneIndex('shoulder01.L');
const UPPER_ARM = getBoneIndex('upperarm01.L');
const FOREARM = getBoneIndex('lowerarm01.L');
const WRIST = getBoneIndex('wrist.L');
const THIGH = getBoneIndex('upperleg01.L');
const SHIN = getBoneIndex('lowerleg01.L');
const FOOT = getBoneIndex('foot.L');
const TOES = getBoneIndex('toe3-1.L');

/** Where the bones of one side, or the axial ones, go. Bone indices are those of the left side. */
interface BoneWriter {
  rig: Rig;
  out: Float32Array;
  indexOffset: number;
  isReflected: boolean;
}

const rotation = createQuaternion();
const parentRotation = createQuaternion();
const handRotation = createQuaternion();
const position = createVector();
const translation = createVector();

export function createBoneWriter(rig: Rig, out: Float32Array): BoneWriter {
  return { rig, out, indexOffset: 0, isReflected: false };
}

export function writeBones(
  writer: BoneWriter,
  frame: Float64Array,
  body: Body,
  isMirrored: boolean,
): void {
  writer.indexOffset = 0;
  writer.isReflected = isMirrored;
  for (let index = 0; index < AXIAL_BONE_COUNT; index++) {
    writeBone(writer, index, body.axial[index].rotation, body.axial[index].position, index);
  }
  for (let sideIndex = 0; sideIndex < 2; sideIndex++) {
    writer.isReflected = (sideIndex === 1) !== isMirrored;
    writer.indexOffset = writer.isReflected ? SIDE_BONE_COUNT : 0;
    writeArm(writer, body.sides[sideIndex]);
    writeFingers(writer, frame, getLimbOffset(sideIndex), body.sides[sideIndex].arm);
    writeLeg(
      writer,
      frame[getLimbOffset(sideIndex + 2) + LIMB_CHANNEL.toeBend],
      body.sides[sideIndex],
    );
  }
}

/** Writes a rigid transform, reflected across x = 0 on request. */
export function writeTransform(
  out: Float32Array,
  index: number,
  { x, y, z, w }: Quaternion,
  offset: Vector,
  isReflected: boolean,
): void {
  const start = index * TRANSFORM_STRIDE;
  const sign = isReflected ? -1 : 1;
  out[start] = x;
  out[start + 1] = y * sign;
  out[start + 2] = z * sign;
  out[start + 3] = w;
  out[start + 4] = offset.x * sign;
  out[start + 5] = offset.y;
  out[start + 6] = offset.z;
}

/** How far the upper arm or thigh has turned about its own axis since the bind pose. */
export function getUpperTwist(limbRig: LimbRig, limb: LimbState, parent: Quaternion): number {
  getRelativeRotation(rotation, parent, limb.upper.rotation);
  return getTwistAngle(multiplyQuaternions(rotation, limbRig.upperFromBind, rotation), Y_AXIS);
}

/** The bone turns about the joint of bone `pivotIndex`, which is now at `pivot`. */
function writeBone(
  writer: BoneWriter,
  index: number,
  boneRotation: Quaternion,
  pivot: Vector,
  pivotIndex: number,
): void {
  rotateVector(translation, boneRotation, writer.rig.bindPositions[pivotIndex]);
  subtractVectors(translation, pivot, translation);
  writeTransform(
    writer.out,
    index + writer.indexOffset,
    boneRotation,
    translation,
    writer.isReflected,
  );
}

function getBoneRotation(segment: Quaternion, twist: number, fromBind: Quaternion): Quaternion {
  return multiplyQuaternions(rotation, rotateAboutAxis(rotation, segment, Y_AXIS, twist), fromBind);
}

// Each long segment has two bones that share its twist, which keeps the skin from pinching.
function writeArm(writer: BoneWriter, { clavicle, shoulder, arm }: SideState): void {
  const limbRig = writer.rig.arm;
  const { upper, lower, end } = arm;
  writeBone(writer, CLAVICLE, clavicle.rotation, clavicle.position, CLAVICLE);
  writeBone(writer, SHOULDER, shoulder.rotation, shoulder.position, SHOULDER);

  const upperTwist = getUpperTwist(limbRig, arm, shoulder.rotation);
  getBoneRotation(upper.rotation, -0.55 * upperTwist, limbRig.upperFromBind);
  writeBone(writer, UPPER_ARM, rotation, upper.position, UPPER_ARM);
  getBoneRotation(upper.rotation, 0, limbRig.upperFromBind);
  writeBone(writer, UPPER_ARM + 1, rotation, upper.position, UPPER_ARM);

  getBoneRotation(end.rotation, 0, limbRig.endFromBind);
  writeBone(writer, WRIST, rotation, end.position, WRIST);
  copyQuaternion(handRotation, rotation);

  getBoneRotation(lower.rotation, 0, limbRig.lowerFromBind);
  getRelativeRotation(rotation, rotation, handRotation);
  const handTwist = getTwistAngle(rotation, writer.rig.forearmBindAxis);
  getBoneRotation(lower.rotation, 0.15 * handTwist, limbRig.lowerFromBind);
  writeBone(writer, FOREARM, rotation, lower.position, FOREARM);
  getBoneRotation(lower.rotation, 0.7 * handTwist, limbRig.lowerFromBind);
  writeBone(writer, FOREARM + 1, rotation, lower.position, FOREARM);
}

function writeFingers(
  writer: BoneWriter,
  frame: Float64Array,
  limbOffset: number,
  { end }: LimbState,
): void {
  const { hand, bindOffsets } = writer.rig;
  multiplyQuaternions(handRotation, end.rotation, hand.fromBind);
  for (let fingerBone = 0; fingerBone < FINGER_BONE_COUNT; fingerBone++) {
    const index = WRIST + 1 + fingerBone;
    if (fingerBone % BONES_PER_FINGER === 0) {
      addRotated(position, end.position, handRotation, bindOffsets[index]);
    } else {
      addRotated(position, position, parentRotation, bindOffsets[index]);
    }
    blendHandShapes(hand.shapes, fingerBone, frame, limbOffset + LIMB_CHANNEL.handShapeWeights);
    multiplyQuaternions(parentRotation, end.rotation, rotation);
    writeBone(writer, index, parentRotation, position, index);
  }
}

function blendHandShapes(
  shapes: Quaternion[][],
  fingerBone: number,
  frame: Float64Array,
  weightOffset: number,
): void {
  let x = 0;
  let y = 0;
  let z = 0;
  let w = 0;
  for (let shapeIndex = 0; shapeIndex < HAND_SHAPES.length; shapeIndex++) {
    const weight = frame[weightOffset + shapeIndex];
    if (weight === 0) continue;
    const shape = shapes[shapeIndex][fingerBone];
    x += shape.x * weight;
    y += shape.y * weight;
    z += shape.z * weight;
    w += shape.w * weight;
  }
  setNormalized(rotation, x, y, z, w);
}

function writeLeg(writer: BoneWriter, toeBend: number, { pelvis, leg }: SideState): void {
  const limbRig = writer.rig.leg;
  const { upper, lower, end } = leg;
  const upperTwist = getUpperTwist(limbRig, leg, pelvis.rotation);
  getBoneRotation(upper.rotation, -0.4 * upperTwist, limbRig.upperFromBind);
  writeBone(writer, THIGH, rotation, upper.position, THIGH);
  getBoneRotation(upper.rotation, 0, limbRig.upperFromBind);
  writeBone(writer, THIGH + 1, rotation, upper.position, THIGH);
  getBoneRotation(lower.rotation, 0, limbRig.lowerFromBind);
  writeBone(writer, SHIN, rotation, lower.position, SHIN);
  getBoneRotation(end.rotation, 0, limbRig.endFromBind);
  writeBone(writer, FOOT, rotation, end.position, FOOT);

  addRotated(position, end.position, end.rotation, limbRig.contactOffset);
  rotateAboutAxis(rotation, end.rotation, X_AXIS, -toeBend);
  multiplyQuaternions(rotation, rotation, limbRig.endFromBind);
  writeBone(writer, TOES, rotation, position, TOES);
}
