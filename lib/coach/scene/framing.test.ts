import { PerspectiveCamera, Vector3 } from 'three';

import { calculateFraming, type Framing } from './framing';
import type { Point } from './stage-layout';

const LYING_BODY: Point[] = [-0.3, 0.3].flatMap((x) =>
  [0, 0.5].flatMap((y) => [-1, 0.8].map((z): Point => [x, y, z])),
);

function frameBody(azimuthDegrees: number, rotationDegrees: number, aspectRatio: number): Framing {
  const angle = { azimuthDegrees, elevationDegrees: 15 };
  return calculateFraming({ points: LYING_BODY, angle, rotationDegrees, aspectRatio });
}

/** The largest normalized device coordinate of the body: 1 is the edge of the frustum. */
function measureFill({ eye, target, left, right, top, bottom, near, far }: Framing): number {
  const camera = new PerspectiveCamera();
  camera.position.set(...eye);
  camera.lookAt(...target);
  camera.updateMatrixWorld();
  camera.projectionMatrix.makePerspective(
    left * near,
    right * near,
    top * near,
    bottom * near,
    near,
    far,
  );
  return Math.max(
    ...LYING_BODY.flatMap((point) => new Vector3(...point).project(camera).toArray().map(Math.abs)),
  );
}

test.each([0.5, 1, 2.5])('fills 93%% of a view with aspect ratio %d', (aspectRatio) => {
  expect(measureFill(frameBody(70, 0, aspectRatio))).toBeCloseTo(0.93, 2);
});

test.each([-135, -45, 90, 180])('clips nothing when rotated by %d degrees', (rotationDegrees) => {
  expect(measureFill(frameBody(10, rotationDegrees, 1))).toBeLessThan(1);
});

test('does not zoom in when rotation narrows the body', () => {
  const sideView = frameBody(90, 0, 1);
  const frontView = frameBody(90, -90, 1);

  expect(frontView.right - frontView.left).toBeCloseTo(sideView.right - sideView.left);
});
