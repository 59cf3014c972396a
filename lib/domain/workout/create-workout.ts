import type { Exercise } from '../exercise';
import type { PlanItem } from '../plan';
import type { UserData } from '../user-data';
import type { Workout } from './workout-sets';

interface WorkoutOptions extends Pick<UserData, 'settings' | 'profile'> {
  /** Only plan days get a warm-up and a cool-down. */
  isPlanDay: boolean;
  exercises: readonly Exercise[];
}

export function createWorkout(items: readonly PlanItem[], options: WorkoutOptions): Workout {
  return { warmUpItems: [], items, coolDownItems: [] };
}
