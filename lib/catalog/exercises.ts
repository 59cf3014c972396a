import bentOverAndSeated from '@/data/exercises/bent-over-and-seated.json';
import conditioningAndMobility from '@/data/exercises/conditioning-and-mobility.json';
import lying from '@/data/exercises/lying.json';
import plankAndQuadruped from '@/data/exercises/plank-and-quadruped.json';
import standingLower from '@/data/exercises/standing-lower.json';
import standingUpper from '@/data/exercises/standing-upper.json';
import type { Exercise } from '@/lib/domain/exercise';
import { countDaysBetween, type LocalDate } from '@/lib/domain/local-date';

const NEW_BADGE_DAY_COUNT = 30;

// JSON imports widen enum values to string. exercises.test.ts checks this cast against
// exerciseSchema, which keeps schema validation out of the launch path.
export const EXERCISES = [
  ...standingUpper,
  ...standingLower,
  ...bentOverAndSeated,
  ...lying,
  ...plankAndQuadruped,
  ...conditioningAndMobility,
] as readonly Exercise[];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** For ids from outside the bundle, such as a backup written by a newer version. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return exercisesById.get(exerciseId);
}

export function getExercise(exerciseId: string): Exercise {
  const exercise = findExercise(exerciseId);
  if (!exercise) {
    throw new Error(`exerciseId must name a catalog exercise, received "${exerciseId}"`);
  }
  return exercise;
}

export function isNewExercise(exercise: Exercise, today: LocalDate): boolean {
  return countDaysBetween(exercise.addedAt, today) < NEW_BADGE_DAY_COUNT;
}
