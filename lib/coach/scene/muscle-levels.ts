import { MUSCLE_MASK_NAMES } from '../character';
import { BODY_SIDES, type CompiledMotion } from '../compiled-motion';

/** `MUSCLE_MASK_NAMES` padded to whole vec4 values. */
const LEVELS_PER_SIDE = 16;
export const MUSCLE_LEVEL_COUNT = LEVELS_PER_SIDE * BODY_SIDES.length;

/** Returns the tint levels of the left side, then of the right, in `MUSCLE_MASK_NAMES` order. */
export function calculateMuscleLevels({
  muscles,
  muscleSides,
}: Pick<CompiledMotion, 'muscles' | 'muscleSides'>): Float32Array {
  const levels = new Float32Array(MUSCLE_LEVEL_COUNT);
  BODY_SIDES.forEach((side, sideIndex) => {
    const sideLevels = MUSCLE_MASK_NAMES.map((name) => {
      const isTinted = (muscleSides?.[name] ?? side) === side;
      return isTinted ? (muscles[name] ?? 0) : 0;
    });
    levels.set(sideLevels, sideIndex * LEVELS_PER_SIDE);
  });
  return levels;
}
