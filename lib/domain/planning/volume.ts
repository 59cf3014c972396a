import type { Exercise, Level } from '../exercise';
import { getDefaultAmount, replaceAmount } from '../item-editing';
import type { PlanItem } from '../plan';
import type { Goal } from '../profile';

const DAILY_INCREASE_PERCENT = 3;

/** Day-1 amounts as a percentage of an exercise's catalog default. */
const LEVEL_PERCENT: Record<Level, number> = { beginner: 80, intermediate: 90, advanced: 100 };
/** Applies to reps only, on top of LEVEL_PERCENT. */
const GOAL_PERCENT: Record<Goal, number> = { loseWeight: 110, buildMuscle: 100, gainStrength: 70 };

interface Prescription {
  level: Level;
  goal: Goal;
  dayIndex: number;
  rounds: number;
}

/** Scales day-1 reps or seconds linearly. The integer percentage keeps exact halves exact. */
export function scaleAmount(baseAmount: number, dayIndex: number): number {
  return Math.round((baseAmount * (100 + DAILY_INCREASE_PERCENT * (dayIndex - 1))) / 100);
}

export function createPlanItem(
  exercise: Exercise,
  { level, goal, dayIndex, rounds }: Prescription,
): PlanItem {
  const { unit, value } = getDefaultAmount(exercise, exercise.mode === 'reps' ? 'reps' : 'seconds');
  const goalPercent = unit === 'reps' ? GOAL_PERCENT[goal] : 100;
  const baseAmount = Math.round((value * LEVEL_PERCENT[level] * goalPercent) / 10_000);
  return replaceAmount(
    { exerciseId: exercise.id, rounds },
    { unit, value: scaleAmount(baseAmount, dayIndex) },
  );
}
