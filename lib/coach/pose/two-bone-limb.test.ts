import { createBody, type LimbState } from './body';
import { createQuaternion } from './quaternion';
import type { LimbRig } from './rig';
import { reachTarget } from './two-bone-limb';
import { createVector, type Vector } from './vector';

const KNEE = 1;
const ELBOW = -1;

/** Two segments of 0.5 m from the origin, with the hinge along +x. */
function solveLimb(
  flexionSign: number,
  target: Vector,
  middleTarget: Vector | null = null,
): LimbState {
  const rig: LimbRig = {
    upperLength: 0.5,
    lowerLength: 0.5,
    flexionSign,
    upperFromBind: createQuaternion(),
    lowerFromBind: createQuaternion(),
    endFromBind: createQuaternion(),
    contactOffset: createVector(),
  };
  const limb = createBody().sides[0].leg;
  reachTarget(rig, limb, target, middleTarget);
  return limb;
}

function closeToVector(x: number, y: number, z: number): Vector {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3), z: expect.closeTo(z, 3) };
}

describe('reachTarget', () => {
  test('puts the end joint on a target within reach', () => {
    expect(solveLimb(KNEE, createVector(0.2, -0.6, 0.3)).end.position).toEqual(
      closeToVector(0.2, -0.6, 0.3),
    );
  });

  test('bends a knee forward', () => {
    expect(solveLimb(KNEE, createVector(0, -0.8, 0)).lower.position).toEqual(
      closeToVector(0, -0.4, 0.3),
    );
  });

  test('bends an elbow backward', () => {
    expect(solveLimb(ELBOW, createVector(0, -0.8, 0)).lower.position).toEqual(
      closeToVector(0, -0.4, -0.3),
    );
  });

  test.each([KNEE, ELBOW])(
    'turns the middle joint toward middleTarget with flexionSign %d',
    (flexionSign) => {
      const limb = solveLimb(flexionSign, createVector(0, -0.8, 0), createVector(1, 0, 0));

      expect(limb.lower.position).toEqual(closeToVector(0.3, -0.4, 0));
    },
  );

  test('straightens toward a target out of reach', () => {
    expect(solveLimb(KNEE, createVector(0, -2, 0)).end.position).toEqual(closeToVector(0, -1, 0));
  });

  test('reports the full distance to a target out of reach', () => {
    expect(solveLimb(KNEE, createVector(0, -2, 0)).targetDistance).toBe(2);
  });
});
