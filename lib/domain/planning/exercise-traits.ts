import {
  type Exercise,
  type ExerciseLookup,
  type Level,
  LEVELS,
  type MovementPattern,
  type MuscleGroup,
  type StrainTag,
} from '../exercise';

const PRESS_PATTERNS: readonly MovementPattern[] = ['horizontalPush', 'verticalPush'];
export const PULL_PATTERNS: readonly MovementPattern[] = ['horizontalPull', 'verticalPull'];

export const COMPOUND_PATTERNS: readonly MovementPattern[] = [
  'squat',
  'hinge',
  'lunge',
  ...PRESS_PATTERNS,
  ...PULL_PATTERNS,
];

/** Patterns that train similar muscles, for when a pattern itself has no usable exercise. */
const PATTERN_FAMILIES: readonly (readonly MovementPattern[])[] = [
  ['squat', 'lunge', 'hipExtension'],
  ['hinge', 'hipExtension', 'spinalExtension'],
  ['horizontalPush', 'chestFly', 'elbowExtension'],
  ['verticalPush', 'shoulderRaise'],
  ['horizontalPull', 'verticalPull'],
];

export interface Restrictions {
  limitations: readonly StrainTag[];
  excludedExerciseIds: readonly string[];
}

export function getPrimaryGroup(exercise: Exercise): MuscleGroup {
  return exercise.muscleGroups[0];
}

export function isPress(exercise: Exercise): boolean {
  return PRESS_PATTERNS.includes(exercise.movementPattern);
}

export function isPull(exercise: Exercise): boolean {
  return PULL_PATTERNS.includes(exercise.movementPattern);
}

export function isCompound(exercise: Exercise): boolean {
  return COMPOUND_PATTERNS.includes(exercise.movementPattern);
}

export function isConditioning(exercise: Exercise): boolean {
  return exercise.movementPattern === 'conditioning';
}

export function areRelatedPatterns(left: MovementPattern, right: MovementPattern): boolean {
  return PATTERN_FAMILIES.some((family) => family.includes(left) && family.includes(right));
}

/** Positive when `exercise` is easier than `level`, negative when it is harder. */
export function countLevelsBelow(exercise: Exercise, level: Level): number {
  return LEVELS.indexOf(level) - LEVELS.indexOf(exercise.level);
}

export function isPermitted(exercise: Exercise, restrictions: Restrictions): boolean {
  return (
    !restrictions.excludedExerciseIds.includes(exercise.id) &&
    !exercise.tags.some((tag) => restrictions.limitations.includes(tag))
  );
}

/** Core comes last because a fatigued trunk cannot brace for the other lifts. */
function getOrderRank(exercise: Exercise): number {
  if (getPrimaryGroup(exercise) === 'abs') return 3;
  if (isConditioning(exercise)) return 2;
  return isCompound(exercise) ? 0 : 1;
}

/** Sort comparator: multi-joint, single-joint, conditioning, core. */
export function compareWorkoutOrder(left: Exercise, right: Exercise): number {
  return getOrderRank(left) - getOrderRank(right);
}

export function createExerciseLookup(exercises: readonly Exercise[]): ExerciseLookup {
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return (exerciseId) => {
    const exercise = exercisesById.get(exerciseId);
    if (!exercise) throw new Error(`exercises has no entry for exerciseId "${exerciseId}"`);
    return exercise;
  };
}

/** The first of equally scored exercises wins, which keeps every selection deterministic. */
export function findHighestScoring(
  exercises: readonly Exercise[],
  getScore: (exercise: Exercise) => number,
): Exercise | undefined {
  let bestExercise: Exercise | undefined;
  let bestScore = -Infinity;
  for (const exercise of exercises) {
    const score = getScore(exercise);
    if (score > bestScore) {
      bestExercise = exercise;
      bestScore = score;
    }
  }
  return bestExercise;
}
