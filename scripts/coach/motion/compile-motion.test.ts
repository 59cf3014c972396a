import { CHARACTER_IDS, type CharacterId } from '@/lib/coach/character';

import { compileMotion, type Compilation } from './compile-motion';
import { toDegrees } from './geometry';
import {
  findLowestLimbPoint,
  measureDumbbellPenetration,
  measurePairOverlap,
} from './measurements';
import { motionSchema, type MotionInput } from './schema';
import type { Stage } from './stage';

function compile(overrides: Partial<MotionInput>, characterId: CharacterId = 'male'): Compilation {
  const defaults = {
    durationSeconds: 2,
    stance: 'standing',
    muscles: {},
    camera: [30, 8],
    keyframes: [{ time: 0 }],
  };
  return compileMotion(motionSchema.parse({ ...defaults, ...overrides }), characterId);
}

function applyKeyframe({ stage, poses }: Compilation, keyframeIndex: number): Stage {
  stage.applyFrame(poses[keyframeIndex].frame);
  return stage;
}

describe('compileMotion', () => {
  test.each(CHARACTER_IDS)(
    'meets an elbowFlexion constraint for the %s character',
    (characterId) => {
      const keyframes = [{ time: 0, constraints: { 'pelvis.pitch': { elbowFlexion: 90 } } }];
      const { body } = applyKeyframe(compile({ stance: 'highPlank', keyframes }, characterId), 0);

      expect(toDegrees(body.sides[0].arm.flexion)).toBeCloseTo(90, 0);
    },
  );

  test('carries a flexion constraint over to the next keyframe', () => {
    const keyframes = [{ time: 0 }, { time: 0.5, legs: { heelLiftAngle: 35 } }];
    const { body } = applyKeyframe(compile({ keyframes }), 1);
    const straighterFlexion = Math.min(...body.sides.map(({ leg }) => leg.flexion));

    expect(toDegrees(straighterFlexion)).toBeCloseTo(7, 0);
  });

  test('drops a constraint whose variable a keyframe sets', () => {
    const compilation = compile({ keyframes: [{ time: 0 }, { time: 0.5, position: [0, 0.8, 0] }] });

    expect(applyKeyframe(compilation, 1).body.axial[0].position.y).toBeCloseTo(0.8, 2);
  });

  test('rests a limb that is aimed into the floor on it', () => {
    const stage = applyKeyframe(
      compile({ stance: 'supine', keyframes: [{ time: 0, legs: { hipFlexion: -15 } }] }),
      0,
    );

    expect(findLowestLimbPoint(stage, 2, 'distal').value).toBeCloseTo(0, 2);
  });

  test('swings a dumbbell out of the thigh', () => {
    const keyframes = [{ time: 0, arms: { direction: [0, -1, 0] } }];
    const stage = applyKeyframe(compile({ dumbbellMode: 'pair', keyframes }, 'female'), 0);

    expect(measureDumbbellPenetration(stage, 0).depth).toBeCloseTo(0, 2);
  });

  test('swings the dumbbells of a pair out of each other', () => {
    const keyframes = [{ time: 0, arms: { preset: 'frontRaise', direction: [-0.2, 0, 1] } }];
    const stage = applyKeyframe(compile({ dumbbellMode: 'pair', keyframes }), 0);

    expect(measurePairOverlap(stage)).toBeLessThanOrEqual(0);
  });

  test('retraces the keyframes of a reverse loop after the last hold', () => {
    const keyframes = [
      { time: 0 },
      { time: 0.1, arms: 'front' },
      { time: 0.4, holdDuration: 0.2, arms: 'overhead' },
    ];

    expect(compile({ loopMode: 'reverse', keyframes }).compiled.keyframes).toMatchObject({
      times: [0, 0.1, 0.4, 0.6, 0.9],
      poseIndices: [0, 1, 2, 2, 1],
    });
  });

  test('rejects a holdDuration that reaches the next keyframe', () => {
    const keyframes = [{ time: 0, holdDuration: 0.6 }, { time: 0.5 }];

    expect(() => compile({ keyframes })).toThrow(
      'keyframe 0 ends at time 0.6, which must be before 0.5',
    );
  });

  test('rejects an unknown preset', () => {
    expect(() => compile({ keyframes: [{ time: 0, arms: 'wave' }] })).toThrow(
      'unknown name "wave"',
    );
  });
});
