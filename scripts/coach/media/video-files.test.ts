import { chooseReclinedAngle, chooseSecondAngle } from './video-files';

const STANDING = {
  camera: { azimuthDegrees: 90, elevationDegrees: 10 },
  framingPoints: [0, 0, 0, 0, 1.8, 0],
  floorBounds: { minX: -0.15, maxX: 0.15, minZ: -0.1, maxZ: 0.2 },
  supportObject: null,
};

test.each([
  [30, 90],
  [-30, -90],
  [80, 32],
  [-120, -32],
])('follows azimuth %d with azimuth %d', (azimuthDegrees, expectedAzimuth) => {
  const camera = { azimuthDegrees, elevationDegrees: 10 };

  expect(chooseSecondAngle({ ...STANDING, camera }).azimuthDegrees).toBe(expectedAzimuth);
});

test('stays on the open side of a wall that the body faces', () => {
  const supportObject = { type: 'wall', x: 0, z: 0.6, yawDegrees: 180, scale: 1 } as const;

  expect(chooseSecondAngle({ ...STANDING, supportObject }).azimuthDegrees).toBe(148);
});

test.each([
  [50, 90],
  [80, 128],
  [140, 90],
])('follows azimuth %d of a reclined body with azimuth %d', (azimuthDegrees, expectedAzimuth) => {
  const angle = chooseReclinedAngle({ azimuthDegrees, elevationDegrees: 10 });

  expect(angle.azimuthDegrees).toBe(expectedAzimuth);
});

test('stays near the side of a body that faces a chair', () => {
  const supportObject = { type: 'chair', x: 0, z: 0.6, yawDegrees: 180, scale: 1 } as const;

  expect(chooseSecondAngle({ ...STANDING, supportObject }).azimuthDegrees).toBe(112);
});

test('looks down on floor work', () => {
  const framingPoints = [0, 0, -0.9, 0, 0.4, 0.9];

  expect(chooseSecondAngle({ ...STANDING, framingPoints }).elevationDegrees).toBe(30);
});
