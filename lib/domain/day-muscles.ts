import type { ExerciseLookup, MuscleGroup } from './exercise';
import type { PlanItem } from './plan';

/** The primary muscle groups of `items`, the one with the most sets first. */
export function rankMuscleGroups(
  items: readonly PlanItem[],
  getExercise: ExerciseLookup,
): MuscleGroup[] {
  const setCounts = new Map<MuscleGroup, number>();
  for (const { exerciseId, rounds } of items) {
    const [group] = getExercise(exerciseId).muscleGroups;
    setCounts.set(group, (setCounts.get(group) ?? 0) + rounds);
  }
  return [...setCounts].sort((left, right) => right[1] - left[1]).map(([group]) => group);
}
