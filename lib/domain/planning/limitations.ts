import type { Exercise, ExerciseLookup, MuscleGroup } from '../exercise';
import type { DayTemplate, PlanItem } from '../plan';
import { type AlternativeOptions, findAlternatives, replaceItemExercise } from './alternatives';
import {
  compareWorkoutOrder,
  createExerciseLookup,
  isPermitted,
  isPress,
  isPull,
} from './exercise-traits';

interface LimitationOptions extends AlternativeOptions {
  /** The focus areas of a generated plan, which its replacements keep training. */
  focusAreas?: readonly MuscleGroup[];
}

/** An exercise that lists a focus area gives way to one that does too, where there is one. */
function findReplacement(
  exercise: Exercise,
  workoutExerciseIds: readonly string[],
  options: LimitationOptions,
): Exercise | undefined {
  const { exercises, focusAreas = [] } = options;
  const listsFocusArea = ({ muscleGroups }: Exercise): boolean =>
    muscleGroups.some((group) => focusAreas.includes(group));
  const findClosest = (candidates: readonly Exercise[]): Exercise | undefined =>
    findAlternatives({ ...options, exercise, exercises: candidates, workoutExerciseIds }).at(0);
  if (!listsFocusArea(exercise)) return findClosest(exercises);
  return findClosest(exercises.filter(listsFocusArea)) ?? findClosest(exercises);
}

function replaceRestrictedItems(
  items: readonly PlanItem[],
  options: LimitationOptions,
  getExercise: ExerciseLookup,
): PlanItem[] {
  const workoutExerciseIds = items.map((item) => item.exerciseId);
  const hasPull = workoutExerciseIds.map(getExercise).some(isPull);
  const exercises = options.exercises.filter(
    (exercise) => exercise.requiredEquipment.length === 0 && (hasPull || !isPress(exercise)),
  );
  const replacedItems: PlanItem[] = [];
  for (const item of items) {
    const exercise = getExercise(item.exerciseId);
    if (isPermitted(exercise, options)) {
      replacedItems.push(item);
      continue;
    }
    const alternative = findReplacement(exercise, workoutExerciseIds, { ...options, exercises });
    if (!alternative) continue;
    workoutExerciseIds.push(alternative.id);
    replacedItems.push(replaceItemExercise(item, exercise, alternative));
  }
  return replacedItems;
}

/**
 * Replaces each item that the user's limitations or exclusions rule out with its closest
 * floor-only alternative, and removes it when there is none. Other days are returned unchanged.
 * An edited day keeps the user's order, and its `originalItems` are adapted too.
 */
export function applyLimitations(
  days: readonly DayTemplate[],
  options: LimitationOptions,
): DayTemplate[] {
  const getExercise = createExerciseLookup(options.exercises);
  const arePermitted = (items: readonly PlanItem[]): boolean =>
    items.every((item) => isPermitted(getExercise(item.exerciseId), options));
  const replace = (items: readonly PlanItem[]): PlanItem[] =>
    replaceRestrictedItems(items, options, getExercise);
  const replaceAndSort = (items: readonly PlanItem[]): PlanItem[] =>
    replace(items).sort((left, right) =>
      compareWorkoutOrder(getExercise(left.exerciseId), getExercise(right.exerciseId)),
    );

  return days.map((day) => {
    const { items, originalItems } = day;
    if (arePermitted(items) && arePermitted(originalItems ?? [])) return day;
    return originalItems
      ? { ...day, items: replace(items), originalItems: replaceAndSort(originalItems) }
      : { ...day, items: replaceAndSort(items) };
  });
}
