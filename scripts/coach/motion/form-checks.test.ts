import { compileMotion } from './compile-motion';
import { runFormChecks, type CheckName } from './form-checks';
import { motionSchema, type MotionInput } from './schema';

function listFailedChecks(overrides: Partial<MotionInput>): CheckName[] {
  const motion = motionSchema.parse({
    durationSeconds: 2,
    stance: 'standing',
    muscles: {},
    camera: [30, 8],
    keyframes: [{ time: 0 }],
    ...overrides,
  });
  const failures = runFormChecks(compileMotion(motion, 'male'));
  return [...new Set(failures.map(({ check }) => check))];
}

describe('runFormChecks', () => {
  test('passes a lateral raise', () => {
    const keyframes = [{ time: 0 }, { time: 0.5, arms: 'lateral' }];

    expect(listFailedChecks({ keyframes, dumbbellMode: 'pair' })).toEqual([]);
  });

  test('fails a handTarget beyond the length of the arm', () => {
    const keyframes = [{ time: 0, arms: { preset: 'side', handTarget: [0.2, 0, 1] } }];

    expect(listFailedChecks({ keyframes })).toEqual(['reach']);
  });

  test('fails feet below the floor', () => {
    const keyframes = [{ time: 0, legs: { footTarget: [0.14, -0.03, 0.14] } }];

    expect(listFailedChecks({ keyframes })).toEqual(['floor']);
  });

  test('fails a body above the floor', () => {
    const keyframes = [{ time: 0 }, { time: 0.5, legs: { footTarget: [0.14, 0.1, 0.14] } }];

    expect(listFailedChecks({ keyframes })).toEqual(['floor']);
  });

  test('passes a body above the floor when the keyframe isAirborne', () => {
    const legs = { footTarget: [0.14, 0.1, 0.14] };

    expect(
      listFailedChecks({ keyframes: [{ time: 0 }, { time: 0.5, legs, isAirborne: true }] }),
    ).toEqual([]);
  });

  test('fails a planted foot that moves 2 cm', () => {
    const keyframes = [{ time: 0 }, { time: 0.5, leftLeg: { footTarget: [0.16, 0, 0.14] } }];

    expect(listFailedChecks({ keyframes })).toEqual(['slide']);
  });

  test('fails a dumbbell inside the abdomen', () => {
    const leftArm = { preset: 'side', handTarget: [0.05, -0.3, 0.1], poleVector: [1, 0, 0] };

    expect(listFailedChecks({ keyframes: [{ time: 0, leftArm }], dumbbellMode: 'left' })).toEqual([
      'dumbbell',
    ]);
  });

  test('fails a body inside the wall', () => {
    expect(listFailedChecks({ supportObject: { type: 'wall', z: 0 } })).toEqual(['support']);
  });

  test('fails a forearm that passes through the abdomen', () => {
    const leftArm = { preset: 'side', forearmDirection: [-1, 0, 0] };

    expect(listFailedChecks({ keyframes: [{ time: 0, leftArm }] })).toEqual(['overlap']);
  });

  test('fails a head twisted by 120 degrees', () => {
    expect(listFailedChecks({ keyframes: [{ time: 0, head: [0, 120, 0] }] })).toEqual(['range']);
  });

  test('fails an arm raised within three frames', () => {
    expect(
      listFailedChecks({ keyframes: [{ time: 0 }, { time: 0.025, arms: 'lateral' }] }),
    ).toEqual(['speed']);
  });

  test('fails a loop that jumps at its seam', () => {
    expect(
      listFailedChecks({ keyframes: [{ time: 0 }, { time: 0.995, arms: 'lateral' }] }),
    ).toEqual(['speed']);
  });

  test('fails a body 2 m from the origin', () => {
    const keyframes: MotionInput['keyframes'] = [
      { time: 0, position: [0, 0.95, 2], legs: { footTarget: [0.14, 0, 2.14] } },
    ];

    expect(listFailedChecks({ keyframes })).toEqual(['framing']);
  });
});
