import type { Point } from './stage-layout';

export interface CameraAngle {
  azimuthDegrees: number;
  elevationDegrees: number;
}

/** An off-axis frustum. Its sides are tangents, that is, extents at distance 1. */
export interface Framing {
  eye: Point;
  target: Point;
  left: number;
  right: number;
  bottom: number;
  top: number;
  near: number;
  far: number;
}

interface FramingInput {
  points: readonly Point[];
  angle: CameraAngle;
  /** Added to the azimuth of `angle`. */
  rotationDegrees: number;
  aspectRatio: number;
}

interface Orbit {
  target: Point;
  /** The points relative to `target`. */
  offsets: Point[];
  radius: number;
  distance: number;
}

type Extent = Pick<Framing, 'left' | 'right' | 'bottom' | 'top'>;

/** Eye distance in bounding radii; about a 22 degree field of view. */
const DISTANCE_IN_RADII = 5;
/** Leaves room for a mat that `points` omits, yet keeps the range tight for 16-bit depth. */
const DEPTH_RANGE_IN_RADII = 2.5;
const PADDING_FACTOR = 1.08;

/**
 * Fits the frustum to `points`. A rotated view keeps the extent of the unrotated one and only
 * widens it, so the coach is never clipped and never zooms in while the user drags.
 */
export function calculateFraming({
  points,
  angle,
  rotationDegrees,
  aspectRatio,
}: FramingInput): Framing {
  const { target, offsets, radius, distance } = calculateOrbit(points);
  const rotatedAngle = { ...angle, azimuthDegrees: angle.azimuthDegrees + rotationDegrees };
  const projections = [angle, rotatedAngle].flatMap((viewAngle) =>
    projectOffsets(offsets, viewAngle, distance),
  );
  const { backward } = calculateViewAxes(rotatedAngle);
  return {
    eye: [
      target[0] + backward[0] * distance,
      target[1] + backward[1] * distance,
      target[2] + backward[2] * distance,
    ],
    target,
    ...fitExtent(calculateExtent(projections), aspectRatio),
    near: distance - radius * DEPTH_RANGE_IN_RADII,
    far: distance + radius * DEPTH_RANGE_IN_RADII,
  };
}

/** Width divided by height of `points` as seen from `angle`. */
export function calculateAspectRatio(points: readonly Point[], angle: CameraAngle): number {
  const { offsets, distance } = calculateOrbit(points);
  const { left, right, bottom, top } = calculateExtent(projectOffsets(offsets, angle, distance));
  return (right - left) / (top - bottom);
}

function calculateOrbit(points: readonly Point[]): Orbit {
  const target = calculateCenter(points);
  const offsets = points.map(([x, y, z]): Point => [x - target[0], y - target[1], z - target[2]]);
  const radius = Math.max(...offsets.map((offset) => Math.hypot(...offset)));
  return { target, offsets, radius, distance: radius * DISTANCE_IN_RADII };
}

function calculateCenter(points: readonly Point[]): Point {
  const [x, y, z] = [0, 1, 2].map((axis) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return [x, y, z];
}

function calculateViewAxes(angle: CameraAngle): Record<'right' | 'up' | 'backward', Point> {
  const azimuth = (angle.azimuthDegrees * Math.PI) / 180;
  const elevation = (angle.elevationDegrees * Math.PI) / 180;
  const [sinAzimuth, cosAzimuth] = [Math.sin(azimuth), Math.cos(azimuth)];
  const [sinElevation, cosElevation] = [Math.sin(elevation), Math.cos(elevation)];
  return {
    right: [cosAzimuth, 0, -sinAzimuth],
    up: [-sinAzimuth * sinElevation, cosElevation, -cosAzimuth * sinElevation],
    backward: [sinAzimuth * cosElevation, sinElevation, cosAzimuth * cosElevation],
  };
}

function projectOffsets(
  offsets: readonly Point[],
  angle: CameraAngle,
  distance: number,
): { x: number; y: number }[] {
  const { right, up, backward } = calculateViewAxes(angle);
  return offsets.map((offset) => {
    const depth = distance - calculateDotProduct(offset, backward);
    return {
      x: calculateDotProduct(offset, right) / depth,
      y: calculateDotProduct(offset, up) / depth,
    };
  });
}

function calculateDotProduct(a: Point, b: Point): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function calculateExtent(projections: readonly { x: number; y: number }[]): Extent {
  const xValues = projections.map(({ x }) => x);
  const yValues = projections.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    bottom: Math.min(...yValues),
    top: Math.max(...yValues),
  };
}

function fitExtent({ left, right, bottom, top }: Extent, aspectRatio: number): Extent {
  const height = Math.max(top - bottom, (right - left) / aspectRatio) * PADDING_FACTOR;
  const width = height * aspectRatio;
  return {
    left: (left + right - width) / 2,
    right: (left + right + width) / 2,
    bottom: (bottom + top - height) / 2,
    top: (bottom + top + height) / 2,
  };
}
