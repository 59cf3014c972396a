import { copyTransform, reflectTransform, type Body } from './body';
import { CORRECTION_CHANNEL, TORSO_CHANNEL } from './channels';
import { addRotated, IDENTITY, rotateAboutAxis, type Quaternion } from './quaternion';
import { getBoneIndex, type Rig } from './rig';
import { addScaled, createVector, readVector, X_AXIS, Y_AXIS, Z_AXIS } from './vector';

const CHEST_INDEX = getBoneIndex('spine01');
const HEAD_INDEX = getBoneIndex('head');
/** Per axial bone: how much of the spine's rotation, or above the chest the head's, it has reached. */
const CUMULATIVE_SHARES = [0, 0.12, 0.32, 0.54, 0.78, 1, 0.35, 0.68, 1];

const offset = createVector();

/** Turns `base` by a share of the [pitch, twist, roll] at `channel`, in Euler order XZY. */
export function rotateByEuler(
  out: Quaternion,
  base: Quaternion,
  angles: ArrayLike<number>,
  channel: number,
  share: number,
): Quaternion {
  rotateAboutAxis(out, base, X_AXIS, angles[channel] * share);
  rotateAboutAxis(out, out, Z_AXIS, angles[channel + 2] * share);
  return rotateAboutAxis(out, out, Y_AXIS, angles[channel + 1] * share);
}

export function solveTorso(rig: Rig, frame: Float64Array, { axial, sides }: Body): void {
  const pelvis = axial[0];
  const chest = axial[CHEST_INDEX];
  readVector(pelvis.position, frame, TORSO_CHANNEL.position);
  readVector(offset, frame, CORRECTION_CHANNEL.torsoOffset);
  addScaled(pelvis.position, pelvis.position, offset, 1);
  rotateByEuler(pelvis.rotation, IDENTITY, frame, TORSO_CHANNEL.pelvis, 1);

  for (let index = 1; index < axial.length; index++) {
    const { position, rotation } = axial[index];
    const parent = axial[index - 1];
    const isSpine = index <= CHEST_INDEX;
    const base = isSpine ? pelvis : chest;
    const channel = isSpine ? TORSO_CHANNEL.spine : TORSO_CHANNEL.head;
    addRotated(position, parent.position, parent.rotation, rig.bindOffsets[index]);
    const share = CUMULATIVE_SHARES[index];
    const extraPitch = isSpine ? 0 : frame[CORRECTION_CHANNEL.headPitch];
    rotateAboutAxis(rotation, base.rotation, X_AXIS, extraPitch * share);
    rotateByEuler(rotation, rotation, frame, channel, share);
  }

  copyTransform(sides[0].pelvis, pelvis);
  copyTransform(sides[0].chest, chest);
  copyTransform(sides[0].head, axial[HEAD_INDEX]);
  reflectTransform(sides[1].pelvis, pelvis);
  reflectTransform(sides[1].chest, chest);
  reflectTransform(sides[1].head, axial[HEAD_INDEX]);
}
