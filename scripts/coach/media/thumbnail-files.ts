import { colors } from '@/constants/theme';
import { CHARACTER_IDS, type CharacterId } from '@/lib/coach/character';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import { calculateFraming } from '@/lib/coach/scene/framing';
import { calculateStageLayout } from '@/lib/coach/scene/stage-layout';

import { readCompiledFile } from '../motion/motion-files';
import { cropMotion } from './crop-motion';
import type { MediaFile } from './media-files';
import { calculatePoseOutline } from './pose-outline';

export const THUMBNAIL_DIRECTORY = 'assets/generated/thumbnails';

/** A 72 pt tile at 3x. */
const SIZE = 216;
const SUPERSAMPLING_FACTOR = 2;
const MAX_POSE_COUNT = 3;
const MIN_FILL_RATIO = 0.9;

/** Meters above the floor. */
const UPPER_BODY_CROP_HEIGHT = 0.68;
const MIN_STANDING_HEIGHT = 1.7;
const MAX_STANCE_SIZE = 0.7;
const LEG_MUSCLES = ['glutes', 'outerHips', 'quads', 'hamstrings', 'calves'] as const;

export function listThumbnailFiles(animationKey: string): MediaFile[] {
  const motions = readCompiledFile(animationKey);
  const isCropped = isStandingUpperBodyMotion(motions.male);
  return CHARACTER_IDS.map((character) => ({
    fileName: `${animationKey}.${character}.webp`,
    shots: motions[character].keyPoseTimes.slice(0, MAX_POSE_COUNT).map((cycleCount) => ({
        character,
        motion: isCropped ? cropMotion(motions[character], UPPER_BODY_CROP_HEIGHT) : framePose(character, motions[character], cycleCount),
        cycleCounts: [cycleCount],
        width: SIZE * SUPERSAMPLING_FACTOR,
        height: SIZE * SUPERSAMPLING_FACTOR,
        options: {
          hasGlow: false,
          hasFloor: true,
          isMatFramed: false,
          backgroundColor: colors.raised,
        },
    })),
    framesPerSecond: 0.8,
    filters: [`scale=${SIZE}:${SIZE}:flags=lanczos`, 'format=bgra'],
    encoderArguments: ['-c:v', 'libwebp_anim', '-quality', '82', '-loop', '0'],
  }));
}

/**
 * Lists show only the first key pose. Where it is small in the frame of the whole loop, as the
 * bottom of a squat is, each pose gets its own frame; otherwise the camera stays still.
 */
function framePose(character: CharacterId, motion: CompiledMotion, cycleCount: number): CompiledMotion {
  const fitToPose = (time: number): CompiledMotion => ({
    ...motion,
    framingPoints: calculatePoseOutline(character, motion, time).points.flat(),
  });
  const fillRatio = calculateFrameSize(fitToPose(motion.keyPoseTimes[0])) / calculateFrameSize(motion);
  return fillRatio < MIN_FILL_RATIO ? fitToPose(cycleCount) : motion;
}

/** The side of the square frame at the subject's distance, in meters. */
function calculateFrameSize(motion: CompiledMotion): number {
  const { top, bottom, near, far } = calculateFraming({
    points: calculateStageLayout(motion).subjectPoints,
    angle: motion.camera,
    rotationDegrees: 0,
    aspectRatio: 1,
  });
  return ((top - bottom) * (near + far)) / 2;
}

/** At tile size, a whole standing body leaves too few pixels to tell one curl from another. */
function isStandingUpperBodyMotion(motion: CompiledMotion): boolean {
  const { framingPoints, floorBounds, muscles, supportObject } = motion;
  const { minX, maxX, minZ, maxZ } = floorBounds;
  const heights = framingPoints.filter((_, index) => index % 3 === 1);
  return (
    supportObject === null &&
    Math.max(...heights) >= MIN_STANDING_HEIGHT &&
    Math.max(maxX - minX, maxZ - minZ) <= MAX_STANCE_SIZE &&
    LEG_MUSCLES.every((name) => !muscles[name]) &&
    Object.keys(muscles).length > 0
  );
}
