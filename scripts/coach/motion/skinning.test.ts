import { createVector } from '@/lib/coach/pose/vector';

import type { Vertex } from './skinned-mesh';
import { skinPosition } from './skinning';

const IDENTITY = [0, 0, 0, 1, 0, 0, 0, 0];
/** A quarter turn about y, which takes +z to +x, followed by a move of 2 along x. */
const TURN_AND_MOVE = [0, Math.SQRT1_2, 0, Math.SQRT1_2, 2, 0, 0, 0];
const TURN = [0, Math.SQRT1_2, 0, Math.SQRT1_2, 0, 0, 0, 0];

const SHARED_VERTEX: Vertex = {
  position: createVector(0, 0, 1),
  normal: createVector(0, 0, 1),
  influences: [
    { boneIndex: 0, weight: 0.5 },
    { boneIndex: 1, weight: 0.5 },
  ],
};

describe('skinPosition', () => {
  test('moves a vertex rigidly when its bones agree', () => {
    const bones = Float32Array.from([...TURN_AND_MOVE, ...TURN_AND_MOVE]);

    expect(skinPosition(createVector(), bones, SHARED_VERTEX)).toEqual({
      x: expect.closeTo(3),
      y: expect.closeTo(0),
      z: expect.closeTo(0),
    });
  });

  test('keeps 87% of the radius under a 90 degree twist, where a linear blend keeps 71%', () => {
    const { x, z } = skinPosition(
      createVector(),
      Float32Array.from([...IDENTITY, ...TURN]),
      SHARED_VERTEX,
    );

    expect(Math.hypot(x, z)).toBeCloseTo(0.868, 3);
  });
});
