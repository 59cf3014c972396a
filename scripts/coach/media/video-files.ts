import { colors } from '@/constants/theme';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import { calculateAspectRatio, type CameraAngle } from '@/lib/coach/scene/framing';
import { calculateStageLayout } from '@/lib/coach/scene/stage-layout';

import { readCompiledFile } from '../motion/motion-files';
import type { MediaFile } from './media-files';
import { calculatePoseOutline } from './pose-outline';

export const VIDEO_DIRECTORY = 'media/videos';

const FRAMES_PER_SECOND = 20;
/** A fast motion repeats until each angle lasts about this long. */
const TARGET_SHOT_SECONDS = 3;
const LONG_SIDE = 608;
const MAX_PIXEL_COUNT = 230_000;
const SIDE_AZIMUTH = 90;
const THREE_QUARTER_AZIMUTH = 32;
const FACED_CHAIR_OFFSET = 68;
const HEAD_END_AZIMUTH = 128;
const NEAR_SIDE_TOLERANCE = 24;
const RECLINED_ELEVATION = 22;
const FLOOR_WORK_ELEVATION = 30;
/** Meters by which the head is behind the pelvis, along -z, in a reclined or face-up pose. */
const MIN_RECLINE_DISTANCE = 0.3;

const ENCODER_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'slow', '-crf', '26', '-threads', '1'],
  // The sRGB transfer tag keeps the background equal to the card that surrounds the video.
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ...['-color_range', 'tv', '-movflags', '+faststart'],
];

/** The male coach from the motion's own camera, then the female coach from a second angle. */
export function createVideoFile(animationKey: string): MediaFile {
  const { male, female } = readCompiledFile(animationKey);
  const secondAngle = isReclined(female) ? chooseReclinedAngle(female.camera) : chooseSecondAngle(female);
  const takes = [
    { character: 'male', motion: male },
    { character: 'female', motion: { ...female, camera: secondAngle } },
  ] as const;
  const size = chooseFrameSize(takes.map(({ motion }) => motion));
  const repetitionCount = Math.max(1, Math.round(TARGET_SHOT_SECONDS / male.durationSeconds));
  const framesPerRepetition = Math.round(male.durationSeconds * FRAMES_PER_SECOND);

  return {
    fileName: `${animationKey}.mp4`,
    shots: takes.map((take, takeIndex) => ({
      ...take,
      ...size,
      // The second take continues the count, so an alternating motion shows both sides.
      cycleCounts: Array.from(
        { length: repetitionCount * framesPerRepetition },
        (_, frameIndex) => takeIndex * repetitionCount + frameIndex / framesPerRepetition,
      ),
      // A flat background cannot band.
      options: { hasGlow: false, hasFloor: true, isMatFramed: true, backgroundColor: colors.card },
    })),
    framesPerSecond: FRAMES_PER_SECOND,
    filters: ['scale=out_color_matrix=bt709:flags=bilinear+accurate_rnd', 'format=yuv420p'],
    encoderArguments: ENCODER_ARGUMENTS,
  };
}

/** The side or the three-quarter view, whichever is farther from the motion's own camera. */
export function chooseSecondAngle(
  motion: Pick<CompiledMotion, 'camera' | 'supportObject' | 'framingPoints' | 'floorBounds'>,
): CameraAngle {
  const { azimuthDegrees, elevationDegrees } = motion.camera;
  // Measuring from a support's open side keeps a wall or a backrest out of the way.
  const frontAzimuth = motion.supportObject?.yawDegrees ?? 0;
  const offset = ((azimuthDegrees - frontAzimuth + 540) % 360) - 180;
  const isFrontal = Math.abs(offset) < (SIDE_AZIMUTH + THREE_QUARTER_AZIMUTH) / 2;
  // A body bent over a chair has its back to the open side, so that view stays nearer to the side.
  const isFacingChair = motion.supportObject?.type === 'chair' && frontAzimuth === 180;
  const threeQuarterOffset = isFacingChair ? FACED_CHAIR_OFFSET : THREE_QUARTER_AZIMUTH;
  const secondOffset = isFrontal ? SIDE_AZIMUTH : threeQuarterOffset;
  const { isFloorWork } = calculateStageLayout(motion);
  return {
    azimuthDegrees: frontAzimuth + (offset < 0 ? -secondOffset : secondOffset),
    elevationDegrees: isFloorWork ? FLOOR_WORK_ELEVATION : elevationDegrees,
  };
}

function isReclined(motion: CompiledMotion): boolean {
  return motion.keyPoseTimes.some((cycleCount) => {
    const { pelvis, head } = calculatePoseOutline('female', motion, cycleCount);
    return pelvis[2] - head[2] > MIN_RECLINE_DISTANCE;
  });
}

/** The side, or the three-quarter view from the head: from the feet, the legs hide the torso. */
export function chooseReclinedAngle({ azimuthDegrees }: CameraAngle): CameraAngle {
  const isNearSide = Math.abs(Math.abs(azimuthDegrees) - SIDE_AZIMUTH) < NEAR_SIDE_TOLERANCE;
  return {
    azimuthDegrees: Math.sign(azimuthDegrees) * (isNearSide ? HEAD_END_AZIMUTH : SIDE_AZIMUTH),
    elevationDegrees: RECLINED_ELEVATION,
  };
}

/** The frame takes the subject's shape, so that no time or bytes go to empty background. */
function chooseFrameSize(motions: CompiledMotion[]): { width: number; height: number } {
  const aspectRatio = Math.max(
    ...motions.map((motion) => {
      const { subjectPoints, matPoints } = calculateStageLayout(motion);
      return calculateAspectRatio([...subjectPoints, ...matPoints], motion.camera);
    }),
  );
  // A wide subject is usually taller from its other angle.
  const frameAspectRatio = Math.min(aspectRatio, 1.6);
  const height = Math.min(
    LONG_SIDE,
    LONG_SIDE / frameAspectRatio,
    Math.sqrt(MAX_PIXEL_COUNT / frameAspectRatio),
  );
  return { width: roundToMacroblock(height * frameAspectRatio), height: roundToMacroblock(height) };
}

function roundToMacroblock(pixelCount: number): number {
  return Math.round(pixelCount / 16) * 16;
}
