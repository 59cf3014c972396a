import type { Exercise, Level } from '../exercise';
import type { Goal } from '../profile';
import type { Slot } from './day-outline';
import { countLevelsBelow, getPrimaryGroup, isCompound } from './exercise-traits';

/** Each of the first three outweighs the sum of everything below it. */
const WEIGHTS = {
  preferredExercise: 100_000,
  involvement: 10_000,
  pattern: 1_000,
  templateExercise: 4,
  dumbbell: 3,
  keyLiftDumbbell: 6,
  goal: 3,
  bodyweightLevelBelow: -5,
  dumbbellLevelBelow: -1,
  priorUse: -3,
  recentUse: -12,
  sameMovementToday: -10,
  sameSecondaryGroupToday: -14,
  unilateralToday: -6,
} as const;

const HIGH_MET = 5;

export interface Preferences {
  level: Level;
  goal: Goal;
  /** The exercises of the user's template, which carry its emphasis into the plan. */
  templateExerciseIds: ReadonlySet<string>;
}

export interface ExerciseUsage {
  useCount: number;
  lastDayIndex: number;
}

function suitsGoal(exercise: Exercise, goal: Goal): boolean {
  if (goal === 'loseWeight') return exercise.mode === 'timed' || exercise.met >= HIGH_MET;
  if (goal === 'gainStrength') return isCompound(exercise);
  return exercise.mode === 'reps';
}

/** The part of the score that is constant throughout a plan. */
export function scorePreference(exercise: Exercise, preferences: Preferences): number {
  const isDumbbell = exercise.database === 'dumbbell';
  // A heavier dumbbell makes a basic lift hard again; an easy bodyweight exercise stays easy.
  const levelWeight = isDumbbell ? WEIGHTS.dumbbellLevelBelow : WEIGHTS.bodyweightLevelBelow;
  let score = levelWeight * countLevelsBelow(exercise, preferences.level);
  if (isDumbbell) score += WEIGHTS.dumbbell;
  if (preferences.templateExerciseIds.has(exercise.id)) score += WEIGHTS.templateExercise;
  if (suitsGoal(exercise, preferences.goal)) score += WEIGHTS.goal;
  return score;
}

export function scoreSlotMatch(exercise: Exercise, slot: Slot): number {
  const involvement = slot.muscleGroups.includes(getPrimaryGroup(exercise))
    ? 'primary'
    : 'secondary';
  let score = 0;
  if (exercise.id === slot.preferredExerciseId) score += WEIGHTS.preferredExercise;
  if (involvement === slot.involvement) score += WEIGHTS.involvement;
  if (slot.patterns.includes(exercise.movementPattern)) score += WEIGHTS.pattern;
  if (slot.keyLiftKey && exercise.database === 'dumbbell') score += WEIGHTS.keyLiftDumbbell;
  return score;
}

/** Favours exercises that the plan has used least, and not in the last two days. */
export function scoreHistory(usage: ExerciseUsage | undefined, dayIndex: number): number {
  if (!usage) return 0;
  const isRecent = dayIndex - usage.lastDayIndex <= 2;
  return WEIGHTS.priorUse * usage.useCount + (isRecent ? WEIGHTS.recentUse : 0);
}

/** Favours exercises that differ from those already selected for the day. */
export function scoreVariety(
  exercise: Exercise,
  slot: Slot,
  selected: readonly Exercise[],
): number {
  let score = 0;
  for (const other of selected) {
    if (exercise.isUnilateral && other.isUnilateral) score += WEIGHTS.unilateralToday;
    if (getPrimaryGroup(other) !== getPrimaryGroup(exercise)) continue;
    if (other.movementPattern === exercise.movementPattern) score += WEIGHTS.sameMovementToday;
    if (slot.involvement === 'secondary') score += WEIGHTS.sameSecondaryGroupToday;
  }
  return score;
}
