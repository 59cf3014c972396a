import { TORSO_CHANNEL } from '@/lib/coach/pose/channels';
import { getUpperTwist } from '@/lib/coach/pose/write-bones';
import { DOWN } from '@/lib/coach/pose/vector';

import { getLimbEndAngles } from './frame-channels';
import { rotate, toDegrees, unrotate } from './geometry';
import type { Stage } from './stage';

export interface JointAngle {
  name: string;
  degrees: number;
  range: readonly [number, number];
  /** What an author changes when the angle is out of range. */
  advice: string;
}

const HAND_ADVICE =
  'change palmNormal or fingerDirection, or turn the elbow with bendDirection or poleVector';
const FOOT_ADVICE = 'change heelLiftAngle, yaw or roll, or move the hips relative to the foot';
const DISTANCE_ADVICE = 'reduce the flexion, or move the target away from the body';

/** The angles of the pose on the stage, with the range that a flexible person reaches. */
export function measureJointAngles({ rig, body }: Stage, frame: Float64Array): JointAngle[] {
  const angles: JointAngle[] = [];
  const addAngle = (
    name: string,
    radians: number,
    range: JointAngle['range'],
    advice: string,
  ): void => {
    angles.push({ name, degrees: toDegrees(radians), range, advice });
  };

  const torsoAdvice = 'give part of the angle to the pelvis';
  addAngle('spine pitch', frame[TORSO_CHANNEL.spine], [-60, 85], torsoAdvice);
  addAngle('spine twist', frame[TORSO_CHANNEL.spine + 1], [-65, 65], torsoAdvice);
  addAngle('spine roll', frame[TORSO_CHANNEL.spine + 2], [-45, 45], torsoAdvice);
  addAngle('head pitch', frame[TORSO_CHANNEL.head], [-60, 62], 'reduce it');
  addAngle('head twist', frame[TORSO_CHANNEL.head + 1], [-80, 80], 'reduce it');
  addAngle('head roll', frame[TORSO_CHANNEL.head + 2], [-45, 45], 'reduce it');

  body.sides.forEach(({ pelvis, shoulder, arm, leg }, sideIndex) => {
    const side = sideIndex === 0 ? 'left' : 'right';
    const wrist = getLimbEndAngles(arm);
    const shoulderRotation = getUpperTwist(rig.arm, arm, shoulder.rotation);
    addAngle(
      `${side} shoulder rotation`,
      shoulderRotation,
      [-125, 165],
      'change bendDirection or poleVector: the elbow points the wrong way',
    );
    addAngle(`${side} elbow flexion`, arm.flexion, [0, 158], DISTANCE_ADVICE);
    addAngle(`${side} supination`, wrist.y, [-125, 115], HAND_ADVICE);
    addAngle(`${side} wrist flexion`, -wrist.z, [-110, 85], HAND_ADVICE);
    addAngle(`${side} wrist deviation`, -wrist.x, [-55, 50], HAND_ADVICE);

    const thigh = unrotate(pelvis.rotation, rotate(leg.upper.rotation, DOWN));
    const ankle = getLimbEndAngles(leg);
    addAngle(
      `${side} hip flexion`,
      Math.atan2(thigh.z, -thigh.y),
      [-50, 155],
      'change the pelvis pitch or the leg',
    );
    addAngle(
      `${side} hip abduction`,
      Math.asin(thigh.x),
      [-45, 75],
      'bring the leg nearer to the midline',
    );
    addAngle(`${side} knee flexion`, leg.flexion, [0, 160], DISTANCE_ADVICE);
    addAngle(`${side} plantar flexion`, ankle.x, [-50, 80], FOOT_ADVICE);
    addAngle(`${side} ankle twist`, ankle.y, [-50, 50], FOOT_ADVICE);
    addAngle(`${side} ankle roll`, ankle.z, [-48, 48], FOOT_ADVICE);
  });
  return angles;
}
