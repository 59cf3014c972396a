import { colors } from '@/constants/theme';
import { CHARACTER_IDS } from '@/lib/coach/character';
import type { CompiledMotionFile } from '@/lib/coach/compiled-motion';
import type { CoachSceneOptions } from '@/lib/coach/scene/coach-scene';
import { calculateAspectRatio, type CameraAngle } from '@/lib/coach/scene/framing';
import { calculateStageLayout } from '@/lib/coach/scene/stage-layout';

import { SHEET_WIDTH, STRIP_LABEL_HEIGHT, type Strip } from './render-protocol';

export interface StripOptions {
  camera?: CameraAngle;
  cycleCounts?: number[];
  isLarge: boolean;
}

const MAX_SHEET_HEIGHT = 800;
/** A subject narrower than this fits both characters in one row. */
const NARROW_ASPECT_RATIO = 0.66;
const MAX_CELL_HEIGHT = { oneRow: 248, twoRows: 190, large: 390 };

const SCENE_OPTIONS: CoachSceneOptions = {
  hasGlow: false,
  hasFloor: true,
  isMatFramed: false,
  backgroundColor: colors.card,
};

export function createStrip(
  animationKey: string,
  file: CompiledMotionFile,
  options: StripOptions,
): Strip {
  const camera = options.camera ?? file.male.camera;
  const cycleCounts = options.cycleCounts ?? file.male.previewTimes;
  const aspectRatio = calculateAspectRatio(calculateStageLayout(file.male).subjectPoints, camera);
  const { columnCount, maxHeight } = chooseGrid(aspectRatio, options.isLarge);
  const width = SHEET_WIDTH / columnCount;
  const height = Math.round(Math.min(maxHeight, width / aspectRatio + 12));
  const rowCount = Math.ceil((cycleCounts.length * CHARACTER_IDS.length) / columnCount);

  const { durationSeconds, sideMode } = file.male;
  return {
    label: `${animationKey}   ${durationSeconds} s, ${sideMode}, camera ${camera.azimuthDegrees},${camera.elevationDegrees}`,
    height: STRIP_LABEL_HEIGHT + rowCount * height,
    shots: CHARACTER_IDS.map((character) => ({
      character,
      motion: { ...file[character], camera },
      cycleCounts,
      width,
      height,
      options: SCENE_OPTIONS,
    })),
  };
}

function chooseGrid(
  aspectRatio: number,
  isLarge: boolean,
): { columnCount: number; maxHeight: number } {
  const isNarrow = aspectRatio < NARROW_ASPECT_RATIO;
  if (isLarge) {
    return isNarrow
      ? { columnCount: 6, maxHeight: MAX_CELL_HEIGHT.large }
      : { columnCount: 4, maxHeight: (MAX_CELL_HEIGHT.large * 2) / 3 };
  }
  return isNarrow
    ? { columnCount: 12, maxHeight: MAX_CELL_HEIGHT.oneRow }
    : { columnCount: 6, maxHeight: MAX_CELL_HEIGHT.twoRows };
}

/** Splits `strips`, in order, into sheets that fit one screen without scaling. */
export function groupIntoSheets<T extends Pick<Strip, 'height'>>(strips: readonly T[]): T[][] {
  const sheets: T[][] = [];
  let remainingHeight = 0;
  for (const strip of strips) {
    if (strip.height > remainingHeight) {
      sheets.push([]);
      remainingHeight = MAX_SHEET_HEIGHT;
    }
    sheets[sheets.length - 1].push(strip);
    remainingHeight -= strip.height;
  }
  return sheets;
}
