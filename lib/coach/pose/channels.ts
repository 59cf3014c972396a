// A frame is a flat array of channels, in meters and radians. The channels of a right limb are
// reflected across x = 0, so that +x is outward for both sides and one solver serves both.

export const HAND_SHAPES = ['relaxed', 'flat', 'grip', 'fist', 'cup', 'edge', 'clasp'] as const;
export type HandShape = (typeof HAND_SHAPES)[number];

/** The space that a limb's IK target is fixed in. With `none`, joint angles alone pose the limb. */
export const TARGET_FRAMES = [
  'none',
  'world',
  'pelvis',
  'chest',
  'head',
  'dumbbell',
  'thigh',
  'shin',
  'oppositeThigh',
  'oppositeShin',
  'oppositeUpperArm',
  'oppositeForearm',
] as const;
export type TargetFrame = (typeof TARGET_FRAMES)[number];

/** The three Euler channels each hold pitch, twist and roll. */
export const TORSO_CHANNEL = {
  position: 0,
  pelvis: 3,
  spine: 6,
  head: 9,
  /** A dumbbell held in both hands, relative to the chest; one on the hips, to the pelvis. */
  dumbbellRotation: 12,
  /** Only for a dumbbell on the hips; otherwise the hands carry it. */
  dumbbellPosition: 16,
} as const;
const TORSO_CHANNEL_COUNT = 19;

/** Offsets from `getLimbOffset`. */
export const LIMB_CHANNEL = {
  /** Upper arm relative to the chest, or thigh relative to the pelvis. */
  upperRotation: 0,
  flexion: 4,
  /** Hand or foot relative to the lower segment: swing about x, twist about y, swing about z. */
  endAngles: 5,
  /** Index into TARGET_FRAMES. */
  targetFrame: 8,
  /** Of the palm or the ball of the foot. */
  targetPosition: 9,
  targetRotation: 12,
  isMiddlePinned: 16,
  /** World position of a pinned elbow or knee. */
  middlePosition: 17,
  toeBend: 20,
  scapularElevation: 21,
  scapularProtraction: 22,
  /** One weight per entry of HAND_SHAPES. */
  handShapeWeights: 23,
} as const;
const LIMB_CHANNEL_COUNT = LIMB_CHANNEL.handShapeWeights + HAND_SHAPES.length;

/** Even indices are left; flipping the lowest bit gives the opposite limb. */
export const LIMB_NAMES = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;

export const POSE_CHANNEL_COUNT = TORSO_CHANNEL_COUNT + LIMB_NAMES.length * LIMB_CHANNEL_COUNT;

/** Corrections follow the pose channels. They keep contacts and clearances between keyframes. */
export const CORRECTION_CHANNEL = {
  torsoOffset: POSE_CHANNEL_COUNT,
  dumbbellOffset: POSE_CHANNEL_COUNT + 3,
  headPitch: POSE_CHANNEL_COUNT + 6,
} as const;
const TORSO_CORRECTION_COUNT = 7;

/** Offsets from `getLimbCorrectionOffset`: a world rotation vector, and a rise of the limb's end. */
export const LIMB_CORRECTION = { swing: 0, lift: 3 } as const;
const LIMB_CORRECTION_COUNT = 4;

export const CHANNEL_COUNT = getLimbCorrectionOffset(LIMB_NAMES.length);
export const CORRECTION_SAMPLES_PER_SEGMENT = 8;

export function getLimbOffset(limbIndex: number): number {
  return TORSO_CHANNEL_COUNT + limbIndex * LIMB_CHANNEL_COUNT;
}

export function getLimbCorrectionOffset(limbIndex: number): number {
  return POSE_CHANNEL_COUNT + TORSO_CORRECTION_COUNT + limbIndex * LIMB_CORRECTION_COUNT;
}

/**
 * Stored integer = channel value × this scale. The torso and the IK targets need 0.1 mm, since one
 * millimeter of reach bends an almost straight knee by two degrees.
 */
export function getChannelScale(channel: number): number {
  if (channel < TORSO_CHANNEL_COUNT) return 10_000;
  if (channel >= POSE_CHANNEL_COUNT) {
    return channel < CORRECTION_CHANNEL.dumbbellOffset ? 10_000 : 1000;
  }
  const limbChannel = (channel - TORSO_CHANNEL_COUNT) % LIMB_CHANNEL_COUNT;
  if (limbChannel === LIMB_CHANNEL.targetFrame || limbChannel === LIMB_CHANNEL.isMiddlePinned) {
    return 1;
  }
  if (limbChannel >= LIMB_CHANNEL.handShapeWeights) return 1;
  return limbChannel > LIMB_CHANNEL.targetFrame && limbChannel < LIMB_CHANNEL.toeBend
    ? 10_000
    : 1000;
}

const NEGATED_WHEN_MIRRORED = [
  TORSO_CHANNEL.position,
  TORSO_CHANNEL.dumbbellPosition,
  ...[
    TORSO_CHANNEL.pelvis,
    TORSO_CHANNEL.spine,
    TORSO_CHANNEL.head,
    TORSO_CHANNEL.dumbbellRotation,
  ].flatMap((offset) => [offset + 1, offset + 2]),
];

/** The same pose performed on the other side. */
export function mirrorFrame(frame: Float64Array): Float64Array {
  const mirrored = frame.slice();
  for (const channel of NEGATED_WHEN_MIRRORED) mirrored[channel] = -frame[channel];
  LIMB_NAMES.forEach((_, limbIndex) => {
    const source = getLimbOffset(limbIndex ^ 1);
    mirrored.set(frame.subarray(source, source + LIMB_CHANNEL_COUNT), getLimbOffset(limbIndex));
  });
  return mirrored;
}
