import { useMemo } from 'react';

import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import type { PlanItem } from '@/lib/domain/plan';
import { getCalorieWeightKg } from '@/lib/domain/workout/calories';
import { createWorkout } from '@/lib/domain/workout/create-workout';
import { estimateWorkout, type WorkoutEstimate } from '@/lib/domain/workout/estimate';

import { useStore } from './use-store';

/** For a plan day the estimate includes the warm-up and cool-down that the settings enable. */
export function useWorkoutEstimate(
  items: readonly PlanItem[],
  { isPlanDay = false }: { isPlanDay?: boolean } = {},
): WorkoutEstimate {
  const settings = useStore((state) => state.settings);
  const profile = useStore((state) => state.profile);
  const weightKg = useStore((state) => getCalorieWeightKg(state.weightEntries));

  return useMemo(() => {
    const { warmUpItems, coolDownItems } = createWorkout(items, {
      isPlanDay,
      exercises: EXERCISES,
      settings,
      profile,
    });
    return estimateWorkout(items, {
      getExercise,
      pacing: settings,
      weightKg,
      warmUpItems,
      coolDownItems,
    });
  }, [items, isPlanDay, settings, profile, weightKg]);
}
