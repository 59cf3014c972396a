import type { CharacterId, MuscleMaskName } from './character';

export const SIDE_MODES = ['symmetric', 'alternate', 'single'] as const;
export type SideMode = (typeof SIDE_MODES)[number];

export const BODY_SIDES = ['left', 'right'] as const;
type BodySide = (typeof BODY_SIDES)[number];

export const DUMBBELL_MODES = [
  'none',
  'pair',
  'left',
  'right',
  'goblet',
  'crosswise',
  'hips',
] as const;
export type DumbbellMode = (typeof DUMBBELL_MODES)[number];

/**
 * A chair or wall in the local space of `prop-dimensions.ts`, scaled uniformly by `scale`, turned by
 * `yawDegrees` about +y and moved to (`x`, 0, `z`). A mirrored pose negates `x` and `yawDegrees`.
 */
export interface SupportObject {
  type: 'chair' | 'wall';
  x: number;
  z: number;
  yawDegrees: number;
  scale: number;
}

/** A rectangle on the floor, in meters. */
export interface FloorBounds {
  minX: number;
  maxX: number;
  minZ: number;
  maxZ: number;
}

/** A channel that never changes, or its successive values. */
export type Track = number | number[];

/** The solved keyframes of one cycle. Only the pose evaluator reads them. */
export interface CompiledKeyframes {
  /** Ascending fractions of the cycle, starting at 0. */
  times: number[];
  /** Per time, an index into the values of `poseTracks`; holds and reversals repeat an index. */
  poseIndices: number[];
  /** In the order of `channels.ts`, as integers in the scale that it gives each channel. */
  poseTracks: Track[];
  /** The correction channels, sampled CORRECTION_SAMPLES_PER_SEGMENT times per interval. */
  correctionTracks: Track[];
}

/** One motion solved for one character. Lengths are meters: +x is left, +y up, +z forward. */
export interface CompiledMotion {
  /** One repetition. An `alternate` motion repeats after two of them. */
  durationSeconds: number;
  sideMode: SideMode;
  dumbbellMode: DumbbellMode;
  supportObject: SupportObject | null;
  /** Tint levels in 0..1; an absent muscle has level 0. */
  muscles: Partial<Record<MuscleMaskName, number>>;
  /** Limits a muscle's tint to one side of the unmirrored body. */
  muscleSides?: Partial<Record<MuscleMaskName, BodySide>>;
  /** Azimuth 0 faces the character's front (+z), 90 its left (+x). A mirrored pose negates it. */
  camera: { azimuthDegrees: number; elevationDegrees: number };
  /** Six `cycleCount` values for the review strip. */
  previewTimes: number[];
  /** Two to four `cycleCount` values of the key poses; the first is the most recognizable. */
  keyPoseTimes: number[];
  /** Flat [x, y, z, …] extreme points of the body and dumbbells over the unmirrored loop. */
  framingPoints: number[];
  /** Encloses the parts of the body that come near the floor over the unmirrored loop. */
  floorBounds: FloorBounds;
  keyframes: CompiledKeyframes;
}

/** The JSON written by `npm run coach:compile`. */
export type CompiledMotionFile = Record<CharacterId, CompiledMotion> & {
  /** Digest of the resolved motion and both skeletons, which reveals a stale file. */
  inputHash: string;
};
