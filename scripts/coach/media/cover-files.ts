import { z } from 'zod';

import coverPoses from '@/data/cover-poses.json';
import { COVER_NAMES, type CoverName } from '@/lib/catalog/cover-names';
import { CHARACTER_IDS, type CharacterId } from '@/lib/coach/character';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import { calculateAspectRatio } from '@/lib/coach/scene/framing';
import { calculateStageLayout } from '@/lib/coach/scene/stage-layout';

import { compileMotion } from '../motion/compile-motion';
import { motionSchema } from '../motion/schema';
import { cropMotion } from './crop-motion';
import type { MediaFile } from './media-files';

export const COVER_DIRECTORY = 'assets/generated/covers';

const LONG_SIDE = 720;
const MAX_PIXEL_COUNT = 330_000;
const SUPERSAMPLING_FACTOR = 2;
/** Meters above the floor. */
const PORTRAIT_CROP_HEIGHT = 0.86;

export function listCoverFiles(): MediaFile[] {
  const motions = z.record(z.enum(COVER_NAMES), motionSchema).parse(coverPoses);
  return COVER_NAMES.flatMap((cover) =>
    CHARACTER_IDS.map((character) => {
      const { compiled } = compileMotion(motions[cover], character);
      const motion = cover === 'portrait' ? cropMotion(compiled, PORTRAIT_CROP_HEIGHT) : compiled;
      return createCoverFile(cover, character, motion);
    }),
  );
}

function createCoverFile(
  cover: CoverName,
  character: CharacterId,
  motion: CompiledMotion,
): MediaFile {
  const { subjectPoints } = calculateStageLayout(motion);
  const aspectRatio = calculateAspectRatio(subjectPoints, motion.camera);
  const height = Math.round(Math.min(LONG_SIDE, Math.sqrt(MAX_PIXEL_COUNT / aspectRatio)));
  const width = Math.round(height * aspectRatio);
  return {
    fileName: `${cover}.${character}.webp`,
    shots: [
      {
        character,
        motion,
        cycleCounts: [0],
        width: width * SUPERSAMPLING_FACTOR,
        height: height * SUPERSAMPLING_FACTOR,
        options: { hasGlow: false, hasFloor: false, isMatFramed: false, backgroundColor: null },
      },
    ],
    framesPerSecond: 1,
    // Scaling before removing the premultiplication avoids a dark fringe.
    filters: [
      'format=gbrap',
      `scale=${width}:${height}:flags=area`,
      'unpremultiply=inplace=1',
      'format=bgra',
    ],
    encoderArguments: ['-c:v', 'libwebp', '-quality', '88'],
  };
}
