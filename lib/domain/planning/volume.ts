import type { Exercise, Level } from '../exercise';
import { getDefaultAmount, normalizeAmount, replaceAmount } from '../item-editing';
import type { PlanItem } from '../plan';
import type { Goal } from '../profile';
import { isCompound } from './exercise-traits';

const DAILY_INCREASE_PERCENT = 3;

/** Day-1 amounts as a percentage of an exercise's catalog default. */
const LEVEL_PERCENT: Record<Level, number> = { beginner: 80, intermediate: 90, advanced: 100 };
const WEIGHT_LOSS_REPS_PERCENT = 110;
const STRENGTH_REPS_PERCENT = 70;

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

function getGoalPercent(exercise: Exercise, goal: Goal): number {
  if (exercise.mode === 'timed') return 100;
  if (goal === 'loseWeight') return WEIGHT_LOSS_REPS_PERCENT;
  return goal === 'gainStrength' && isCompound(exercise) ? STRENGTH_REPS_PERCENT : 100;
}

export function createPlanItem(
  exercise: Exercise,
  { level, goal, dayIndex, rounds }: Prescription,
): PlanItem {
  const { unit, value } = getDefaultAmount(exercise);
  const goalPercent = getGoalPercent(exercise, goal);
  const baseAmount = Math.round((value * LEVEL_PERCENT[level] * goalPercent) / 10_000);
  return replaceAmount(
    { exerciseId: exercise.id, rounds },
    normalizeAmount(exercise, { unit, value: scaleAmount(baseAmount, dayIndex) }),
  );
}
