import type { ExerciseLookup } from '../exercise';
import type { PlanItem } from '../plan';
import { calculateKcal } from './calories';
import {
  estimateActiveMs,
  getLeadInPhase,
  getReadyDurationMs,
  hasSideSwitch,
  type Pacing,
  SIDE_SWITCH_MS,
} from './timing';
import { createWorkoutSets } from './workout-sets';

export interface EstimateOptions {
  getExercise: ExerciseLookup;
  pacing: Pacing;
  weightKg: number;
  warmUpItems?: readonly PlanItem[];
  coolDownItems?: readonly PlanItem[];
}

export interface WorkoutEstimate {
  durationSec: number;
  /** Unrounded. */
  kcal: number;
}

/** Equals the Session of a user who keeps the coach's tempo and skips nothing. */
export function estimateWorkout(
  items: readonly PlanItem[],
  { getExercise, pacing, weightKg, warmUpItems = [], coolDownItems = [] }: EstimateOptions,
): WorkoutEstimate {
  const sets = createWorkoutSets({ warmUpItems, items, coolDownItems }, getExercise);
  let durationMs = 0;
  let kcal = 0;
  for (const [setIndex, set] of sets.entries()) {
    const followsRest = getLeadInPhase(sets, setIndex) === 'rest';
    const leadInMs = followsRest ? pacing.restSec * 1000 : getReadyDurationMs(set);
    const activeMs = estimateActiveMs(set, pacing);
    durationMs += leadInMs + activeMs + (hasSideSwitch(set, pacing) ? SIDE_SWITCH_MS : 0);
    kcal += calculateKcal(getExercise(set.exerciseId).met, weightKg, activeMs / 1000);
  }
  return { durationSec: Math.round(durationMs / 1000), kcal };
}
