import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { CompiledMotion, DumbbellMode } from '@/lib/coach/compiled-motion';
import type { Exercise } from '@/lib/domain/exercise';

const EXERCISE_DIRECTORY = 'data/exercises';
const DUMBBELL_COUNTS: Record<DumbbellMode, number> = {
  none: 0,
  pair: 2,
  left: 1,
  right: 1,
  goblet: 1,
  crosswise: 1,
  hips: 1,
};

/** Unvalidated, so that one malformed exercise does not stop the checks of the others. */
export function readExercises(): Exercise[] {
  return readdirSync(EXERCISE_DIRECTORY).flatMap((fileName): Exercise[] =>
    JSON.parse(readFileSync(path.join(EXERCISE_DIRECTORY, fileName), 'utf8')),
  );
}

/** Where the exercise's fields contradict what its motion shows. */
export function findCatalogMismatches(exercise: Exercise, motion: CompiledMotion): string[] {
  const comparisons: [string, unknown, unknown][] = [
    ['secondsPerRep', exercise.secondsPerRep ?? motion.durationSeconds, motion.durationSeconds],
    ['isUnilateral', exercise.isUnilateral, motion.sideMode === 'single'],
    ['dumbbellCount', exercise.dumbbellCount, DUMBBELL_COUNTS[motion.dumbbellMode]],
    [
      'requiredEquipment',
      exercise.requiredEquipment.join() || 'none',
      motion.supportObject?.type ?? 'none',
    ],
  ];
  return comparisons
    .filter(([, listed, shown]) => listed !== shown)
    .map(
      ([field, listed, shown]) =>
        `the exercise has ${field} ${listed}, but the motion shows ${shown}`,
    );
}

/** The other keys whose poses and props equal those of `key`; timing alone does not differ enough. */
export function findDuplicateKeys(
  key: string,
  motions: ReadonlyMap<string, CompiledMotion>,
): string[] {
  const fingerprints = new Map(
    [...motions].map(([motionKey, { dumbbellMode, keyframes }]) => [
      motionKey,
      `${dumbbellMode} ${JSON.stringify(keyframes.poseTracks)}`,
    ]),
  );
  return [...motions.keys()].filter(
    (other) => other !== key && fingerprints.get(other) === fingerprints.get(key),
  );
}
