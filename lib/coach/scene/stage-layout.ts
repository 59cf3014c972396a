import type { CompiledMotion, FloorBounds, SupportObject } from '../compiled-motion';
import { CHAIR } from '../pose/prop-dimensions';

export type Point = readonly [x: number, y: number, z: number];

/** A rounded rectangle on the floor; a disc when `cornerRadius` equals both half sizes. */
export interface MatLayout {
  centerX: number;
  centerZ: number;
  halfWidth: number;
  halfLength: number;
  cornerRadius: number;
}

/** World meters; `SupportObject.scale` does not apply. */
interface WallSize {
  width: number;
  height: number;
}

export interface StageLayout {
  isFloorWork: boolean;
  mat: MatLayout;
  wallSize: WallSize;
  /** Extreme points of the body, dumbbells and support object over the whole loop. */
  subjectPoints: Point[];
  matPoints: Point[];
}

export const WALL_THICKNESS = 0.05;

const MIN_WALL_WIDTH = 0.9;
const MIN_WALL_HEIGHT = 1.1;
const WALL_MARGIN = 0.05;
const MAX_FLOOR_WORK_HEIGHT = 1.15;
const MAT_MARGIN = 0.1;
const MIN_MAT_HALF_SIZE = 0.33;
const MAT_CORNER_RADIUS = 0.07;
const MIN_DISC_RADIUS = 0.4;
const MAX_DISC_RADIUS = 0.66;
/** A stride or a lying body gets a rectangle, even where a disc would enclose it. */
const MAX_DISC_HALF_LENGTH = 0.36;
const DISC_POINT_COUNT = 16;

type StagedMotion = Pick<CompiledMotion, 'framingPoints' | 'floorBounds' | 'supportObject'>;

export function calculateStageLayout(motion: StagedMotion): StageLayout {
  const bodyPoints = groupPoints(motion.framingPoints);
  const bodyHeight = Math.max(...bodyPoints.map(([, y]) => y));
  const bodyHalfWidth = Math.max(...bodyPoints.map(([x]) => Math.abs(x)));
  const wallSize = {
    width: Math.max(MIN_WALL_WIDTH, 2 * (bodyHalfWidth + WALL_MARGIN)),
    height: Math.max(MIN_WALL_HEIGHT, bodyHeight + WALL_MARGIN),
  };
  const support = motion.supportObject;
  const supportPoints = support ? listSupportPoints(support, wallSize) : [];
  // Floor work gets a mat as long as the body, including the limbs that stay in the air.
  const isFloorWork = bodyHeight <= MAX_FLOOR_WORK_HEIGHT;
  const centerLinePoints = isFloorWork ? bodyPoints.map(([, , z]): Point => [0, 0, z]) : [];
  const mat = calculateMatLayout(
    expandBounds(motion.floorBounds, [...supportPoints, ...centerLinePoints]),
  );
  return {
    isFloorWork,
    mat,
    wallSize,
    subjectPoints: [...bodyPoints, ...supportPoints],
    matPoints: listMatPoints(mat),
  };
}

function groupPoints(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 3 }, (_, index) => [
    coordinates[index * 3],
    coordinates[index * 3 + 1],
    coordinates[index * 3 + 2],
  ]);
}

function listSupportPoints(support: SupportObject, wallSize: WallSize): Point[] {
  const { seatWidth, seatHeight, seatDepth, backrestHeight, backrestThickness } = CHAIR;
  const backZ = -seatDepth - backrestThickness;
  const localPoints = [-0.5, 0.5].flatMap((side): Point[] =>
    support.type === 'wall'
      ? [
          [(side * wallSize.width) / support.scale, 0, -WALL_THICKNESS],
          [
            (side * wallSize.width) / support.scale,
            wallSize.height / support.scale,
            -WALL_THICKNESS,
          ],
        ]
      : [
          [side * seatWidth, 0, 0],
          [side * seatWidth, seatHeight, 0],
          [side * seatWidth, 0, backZ],
          [side * seatWidth, backrestHeight, backZ],
        ],
  );
  const yaw = (support.yawDegrees * Math.PI) / 180;
  return localPoints.map(([x, y, z]) => [
    support.x + support.scale * (x * Math.cos(yaw) + z * Math.sin(yaw)),
    support.scale * y,
    support.z + support.scale * (z * Math.cos(yaw) - x * Math.sin(yaw)),
  ]);
}

function expandBounds(bounds: FloorBounds, points: readonly Point[]): FloorBounds {
  const xValues = points.map(([x]) => x);
  const zValues = points.map(([, , z]) => z);
  return {
    minX: Math.min(bounds.minX, ...xValues),
    maxX: Math.max(bounds.maxX, ...xValues),
    minZ: Math.min(bounds.minZ, ...zValues),
    maxZ: Math.max(bounds.maxZ, ...zValues),
  };
}

function calculateMatLayout({ minX, maxX, minZ, maxZ }: FloorBounds): MatLayout {
  const center = { centerX: (minX + maxX) / 2, centerZ: (minZ + maxZ) / 2 };
  const halfWidth = (maxX - minX) / 2;
  const halfLength = (maxZ - minZ) / 2;
  const radius = Math.max(MIN_DISC_RADIUS, Math.hypot(halfWidth, halfLength) + MAT_MARGIN);
  if (radius <= MAX_DISC_RADIUS && halfLength <= MAX_DISC_HALF_LENGTH) {
    return { ...center, halfWidth: radius, halfLength: radius, cornerRadius: radius };
  }
  return {
    ...center,
    halfWidth: Math.max(MIN_MAT_HALF_SIZE, halfWidth + MAT_MARGIN),
    halfLength: Math.max(MIN_MAT_HALF_SIZE, halfLength + MAT_MARGIN),
    cornerRadius: MAT_CORNER_RADIUS,
  };
}

/** Samples the outline: each direction touches the corner arc of its own quadrant. */
function listMatPoints(mat: MatLayout): Point[] {
  return Array.from({ length: DISC_POINT_COUNT }, (_, index) => {
    const angle = ((index + 0.5) / DISC_POINT_COUNT) * 2 * Math.PI;
    const [x, z] = [Math.cos(angle), Math.sin(angle)];
    return [
      mat.centerX + Math.sign(x) * (mat.halfWidth - mat.cornerRadius) + x * mat.cornerRadius,
      0,
      mat.centerZ + Math.sign(z) * (mat.halfLength - mat.cornerRadius) + z * mat.cornerRadius,
    ];
  });
}
