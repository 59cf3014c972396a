import { calculateStageLayout } from './stage-layout';

const STANDING = {
  framingPoints: [0, 0, 0, 0, 1.8, 0],
  floorBounds: { minX: -0.15, maxX: 0.15, minZ: -0.1, maxZ: 0.2 },
  supportObject: null,
};

test('puts a standing body on a disc', () => {
  expect(calculateStageLayout(STANDING).mat).toMatchObject({ halfWidth: 0.4, cornerRadius: 0.4 });
});

test('puts a lying body on a rectangle with a 0.1 m margin', () => {
  const floorBounds = { minX: -0.3, maxX: 0.3, minZ: -1, maxZ: 0.8 };

  const { mat } = calculateStageLayout({ ...STANDING, floorBounds });

  expect(mat).toMatchObject({ halfWidth: 0.4, halfLength: 1, cornerRadius: 0.07 });
});

test('extends the mat under a chair that is turned to face the body', () => {
  const supportObject = { type: 'chair', x: 0, z: 1, yawDegrees: 180, scale: 1 } as const;

  const { mat } = calculateStageLayout({ ...STANDING, supportObject });

  expect(mat.centerZ + mat.halfLength).toBeCloseTo(1.555);
});

test('widens the wall to 0.05 m past outstretched hands', () => {
  const framingPoints = [-0.6, 1.5, 0, 0.6, 1.5, 0];

  const { wallSize } = calculateStageLayout({ ...STANDING, framingPoints });

  expect(wallSize.width).toBeCloseTo(1.3);
});
