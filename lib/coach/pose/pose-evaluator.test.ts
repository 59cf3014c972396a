import { MOTION_LOADERS } from '@/assets/generated/motions';
import maleCharacter from '@/assets/generated/characters/male.json';

import type { BoneName } from '../character';
import { TRANSFORM_STRIDE } from './pose';
import { createPoseEvaluator, type PoseEvaluator } from './pose-evaluator';
import { addRotated, createQuaternion, readQuaternion } from './quaternion';
import { getBoneIndex } from './rig';
import { createVector, getDistance, readVector, type Vector } from './vector';

function createEvaluator(animationKey: string): PoseEvaluator {
  return createPoseEvaluator(maleCharacter.bones, MOTION_LOADERS[animationKey]().male);
}

function getJointPosition(animationKey: string, cycleCount: number, boneName: BoneName): Vector {
  const { boneTransforms } = createEvaluator(animationKey).evaluatePose(cycleCount);
  const boneIndex = getBoneIndex(boneName);
  return addRotated(
    createVector(),
    readVector(createVector(), boneTransforms, boneIndex * TRANSFORM_STRIDE + 4),
    readQuaternion(createQuaternion(), boneTransforms, boneIndex * TRANSFORM_STRIDE),
    readVector(createVector(), maleCharacter.bones[boneIndex].position),
  );
}

describe('evaluatePose', () => {
  test('reuses one Pose for every frame', () => {
    const evaluator = createEvaluator('push-up');

    expect(evaluator.evaluatePose(0.3)).toBe(evaluator.evaluatePose(0));
  });

  test('repeats a symmetric motion every cycle', () => {
    const first = getJointPosition('push-up', 0.3, 'head');

    expect(getDistance(first, getJointPosition('push-up', 7.3, 'head'))).toBeCloseTo(0, 5);
  });

  test('holds a supporting hand in place between keyframes', () => {
    const start = getJointPosition('push-up', 0, 'wrist.L');

    expect(getDistance(start, getJointPosition('push-up', 0.3, 'wrist.L'))).toBeCloseTo(0, 3);
  });

  test('mirrors the second cycle of an alternating motion', () => {
    const left = getJointPosition('bird-dog', 0.5, 'wrist.L');
    const right = getJointPosition('bird-dog', 1.5, 'wrist.R');

    expect(getDistance({ ...left, x: -left.x }, right)).toBeCloseTo(0, 3);
  });

  test('moves a static hold with the breath', () => {
    const start = getJointPosition('plank', 0, 'head');

    expect(getDistance(start, getJointPosition('plank', 0.5, 'head'))).toBeGreaterThan(0.002);
  });

  test.each([
    ['push-up', 0],
    ['quadruped-row', 1],
    ['goblet-squat', 1],
    ['renegade-row', 2],
  ])('gives %s a dumbbellCount of %d', (animationKey, expectedCount) => {
    expect(createEvaluator(animationKey).evaluatePose(0).dumbbellCount).toBe(expectedCount);
  });

  test('keeps a dumbbell in the palm while the arm moves', () => {
    const { dumbbellTransforms } = createEvaluator('quadruped-row').evaluatePose(0.3);
    const center = readVector(createVector(), dumbbellTransforms, 4);

    expect(getDistance(center, getJointPosition('quadruped-row', 0.3, 'finger3-1.L'))).toBeLessThan(
      0.04,
    );
  });
});
