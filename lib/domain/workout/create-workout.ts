import type { Exercise } from '../exercise';
import type { PlanItem } from '../plan';
import { selectCoolDown, selectWarmUp } from '../planning/warm-up';
import type { Profile } from '../profile';
import type { Settings } from '../settings';
import type { Workout } from './workout-sets';

interface WorkoutOptions {
  /** Only plan days get a warm-up and a cool-down. */
  isPlanDay: boolean;
  exercises: readonly Exercise[];
  settings: Settings;
  profile: Pick<Profile, 'limitations'> | null;
}

export function createWorkout(
  items: readonly PlanItem[],
  { isPlanDay, exercises, settings, profile }: WorkoutOptions,
): Workout {
  if (!isPlanDay || items.length === 0) return { warmUpItems: [], items, coolDownItems: [] };
  const criteria = {
    items,
    exercises,
    limitations: profile?.limitations ?? [],
    excludedExerciseIds: settings.hiddenExerciseIds,
  };
  return {
    warmUpItems: settings.warmUpEnabled ? selectWarmUp(criteria) : [],
    items,
    coolDownItems: settings.coolDownEnabled ? selectCoolDown(criteria) : [],
  };
}
