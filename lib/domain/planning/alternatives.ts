import type { Exercise, Level } from '../exercise';
import { getAmount, getDefaultAmount, normalizeAmount, replaceAmount } from '../item-editing';
import type { PlanItem } from '../plan';
import {
  areRelatedPatterns,
  countLevelsBelow,
  getPrimaryGroup,
  isConditioning,
  isPermitted,
  type Restrictions,
} from './exercise-traits';

const MAX_ALTERNATIVE_COUNT = 5;

export interface AlternativeOptions extends Restrictions {
  exercises: readonly Exercise[];
  level: Level;
  hasPremium: boolean;
}

interface AlternativeQuery extends AlternativeOptions {
  exercise: Exercise;
  /** The exercises already in the workout, which are not offered again. */
  workoutExerciseIds: readonly string[];
}

/** Lower is more similar. Needing furniture that `exercise` does not need outweighs the rest. */
function getDistance(candidate: Exercise, exercise: Exercise): number {
  const needsOtherEquipment = candidate.requiredEquipment.some(
    (equipment) => !exercise.requiredEquipment.includes(equipment),
  );
  return (
    (needsOtherEquipment ? 10 : 0) +
    (candidate.database === exercise.database ? 0 : 2) +
    (candidate.isUnilateral === exercise.isUnilateral ? 0 : 1) +
    Math.abs(countLevelsBelow(candidate, exercise.level))
  );
}

/**
 * Returns the closest exercises with the same primary group and movement pattern. When there are
 * none, it falls back to a related pattern, and then to any exercise of that group.
 */
export function findAlternatives(query: AlternativeQuery): Exercise[] {
  const { exercise, exercises, level, hasPremium, workoutExerciseIds } = query;
  const usableExercises = exercises.filter(
    (candidate) =>
      candidate.id !== exercise.id &&
      candidate.category === exercise.category &&
      !workoutExerciseIds.includes(candidate.id) &&
      (hasPremium || !candidate.premium) &&
      countLevelsBelow(candidate, level) >= 0 &&
      isPermitted(candidate, query),
  );
  const sameGroup = usableExercises.filter(
    (candidate) => getPrimaryGroup(candidate) === getPrimaryGroup(exercise),
  );
  const tiers = [
    sameGroup.filter((candidate) => candidate.movementPattern === exercise.movementPattern),
    // Conditioning raises the heart rate, so any other conditioning exercise serves its purpose.
    isConditioning(exercise) ? usableExercises.filter(isConditioning) : [],
    sameGroup.filter((candidate) =>
      areRelatedPatterns(candidate.movementPattern, exercise.movementPattern),
    ),
    sameGroup,
  ];
  return (tiers.find((tier) => tier.length > 0) ?? [])
    .sort((left, right) => getDistance(left, exercise) - getDistance(right, exercise))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Keeps the item's effort relative to the catalog default: 15 of 10 reps becomes 45 of 30 s. */
export function replaceItemExercise(item: PlanItem, from: Exercise, to: Exercise): PlanItem {
  const amount = getAmount(item);
  const { unit, value: defaultValue } = getDefaultAmount(to);
  const value = (amount.value * defaultValue) / getDefaultAmount(from, amount.unit).value;
  return replaceAmount(
    { exerciseId: to.id, rounds: item.rounds },
    normalizeAmount(to, { unit, value }),
  );
}
