import { colors } from '@/constants/theme';
import { CHARACTER_IDS } from '@/lib/coach/character';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';

import { readCompiledFile } from '../motion/motion-files';
import { cropMotion } from './crop-motion';
import type { MediaFile } from './media-files';

export const THUMBNAIL_DIRECTORY = 'assets/generated/thumbnails';

/** A 72 pt tile at 3x. */
const SIZE = 216;
const SUPERSAMPLING_FACTOR = 2;
const MAX_POSE_COUNT = 3;

/** Meters above the floor. */
const UPPER_BODY_CROP_HEIGHT = 0.68;
const MIN_STANDING_HEIGHT = 1.7;
const MAX_STANCE_SIZE = 0.7;
const LEG_MUSCLES = ['glutes', 'quads', 'hamstrings', 'calves'] as const;

export function listThumbnailFiles(animationKey: string): MediaFile[] {
  const motions = readCompiledFile(animationKey);
  const isCropped = isStandingUpperBodyMotion(motions.male);
  return CHARACTER_IDS.map((character) => ({
    fileName: `${animationKey}.${character}.webp`,
    shots: [
      {
        character,
        motion: isCropped ? cropMotion(motions[character], UPPER_BODY_CROP_HEIGHT) : motions[character],
        cycleCounts: motions[character].keyPoseTimes.slice(0, MAX_POSE_COUNT),
        width: SIZE * SUPERSAMPLING_FACTOR,
        height: SIZE * SUPERSAMPLING_FACTOR,
        options: {
          hasGlow: false,
          hasFloor: true,
          isMatFramed: false,
          backgroundColor: colors.raised,
        },
      },
    ],
    framesPerSecond: 0.8,
    filters: [`scale=${SIZE}:${SIZE}:flags=lanczos`, 'format=bgra'],
    encoderArguments: ['-c:v', 'libwebp_anim', '-quality', '82', '-loop', '0'],
  }));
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
