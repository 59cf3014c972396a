import type { Exercise, Level } from '../exercise';
import type { Goal } from '../profile';
import type { Slot } from './day-outline';
import {
  areRelatedPatterns,
  countLevelsBelow,
  getPrimaryGroup,
  isCompound,
} from './exercise-traits';

/** Each of the first four outweighs the sum of everything below it. */
const WEIGHTS = {
  preferredExercise: 100_000,
  primaryInvolvement: 10_000,
  pattern: 2_000,
  relatedPattern: 1_000,
  secondaryInvolvement: 20,
  templateExercise: 4,
  dumbbell: 4,
  keyLiftDumbbell: 6,
  keyLiftTemplateUse: 2,
  timedOrHighMet: 5,
  repsMode: 5,
  compoundLift: 12,
  bodyweightLevelBelow: -5,
  dumbbellLevelBelow: -1,
  priorUse: -2,
  recentUse: -12,
  sameMovementToday: -8,
  sameMovementAndDatabaseToday: -14,
  sameSecondaryGroupToday: -14,
  unilateralToday: -6,
} as const;

const HIGH_MET = 5;

export interface Preferences {
  level: Level;
  goal: Goal;
  /** Days per exercise id in the user's template, which carry its emphasis into the plan. */
  templateUseCounts: ReadonlyMap<string, number>;
}

export interface ExerciseUsage {
  useCount: number;
  lastDayIndex: number;
}

function scoreGoal(exercise: Exercise, goal: Goal): number {
  switch (goal) {
    case 'loseWeight':
      return exercise.mode === 'timed' || exercise.met >= HIGH_MET ? WEIGHTS.timedOrHighMet : 0;
    case 'buildMuscle':
      return exercise.mode === 'reps' ? WEIGHTS.repsMode : 0;
    case 'gainStrength':
      return isCompound(exercise) ? WEIGHTS.compoundLift : 0;
  }
}

/** The part of the score that is constant throughout a plan. */
export function scorePreference(exercise: Exercise, preferences: Preferences): number {
  const isDumbbell = exercise.database === 'dumbbell';
  // A heavier dumbbell makes a basic lift hard again; an easy bodyweight exercise stays easy.
  const levelWeight = isDumbbell ? WEIGHTS.dumbbellLevelBelow : WEIGHTS.bodyweightLevelBelow;
  let score = levelWeight * countLevelsBelow(exercise, preferences.level);
  if (isDumbbell) score += WEIGHTS.dumbbell;
  if (preferences.templateUseCounts.has(exercise.id)) score += WEIGHTS.templateExercise;
  return score + scoreGoal(exercise, preferences.goal);
}

function isDirect(exercise: Exercise, slot: Slot): boolean {
  return slot.muscleGroups.includes(getPrimaryGroup(exercise));
}

function fillsAsSecondary(exercise: Exercise, slot: Slot): boolean {
  return slot.involvement === 'secondary' && !isDirect(exercise, slot);
}

/** A related pattern substitutes once a day, or every squat and lunge could become a bridge. */
function scorePattern(
  { movementPattern }: Exercise,
  { patterns }: Slot,
  selected: readonly Exercise[],
): number {
  if (patterns.includes(movementPattern)) return WEIGHTS.pattern;
  const isRelated = patterns.length === 1 && areRelatedPatterns(patterns[0], movementPattern);
  if (!isRelated) return 0;
  return selected.some((other) => other.movementPattern === movementPattern)
    ? 0
    : WEIGHTS.relatedPattern;
}

export function scoreSlotMatch(
  exercise: Exercise,
  slot: Slot,
  selected: readonly Exercise[],
): number {
  let score = 0;
  if (exercise.id === slot.preferredExerciseId) score += WEIGHTS.preferredExercise;
  if (slot.involvement === 'primary' && isDirect(exercise, slot))
    score += WEIGHTS.primaryInvolvement;
  if (fillsAsSecondary(exercise, slot)) score += WEIGHTS.secondaryInvolvement;
  return score + scorePattern(exercise, slot, selected);
}

/** A key lift should be one that the template repeats, and one whose load can increase. */
export function scoreKeyLift(exercise: Exercise, preferences: Preferences): number {
  const templateUseCount = preferences.templateUseCounts.get(exercise.id) ?? 0;
  const isLoadable = exercise.database === 'dumbbell' && exercise.mode === 'reps';
  return WEIGHTS.keyLiftTemplateUse * templateUseCount + (isLoadable ? WEIGHTS.keyLiftDumbbell : 0);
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
    if (other.movementPattern === exercise.movementPattern) {
      score +=
        other.database === exercise.database
          ? WEIGHTS.sameMovementAndDatabaseToday
          : WEIGHTS.sameMovementToday;
    }
    if (fillsAsSecondary(exercise, slot) && getPrimaryGroup(other) === getPrimaryGroup(exercise)) {
      score += WEIGHTS.sameSecondaryGroupToday;
    }
  }
  return score;
}
