import type { Exercise, ExerciseLookup } from './exercise';
import type { Plan, PlanItem, PlanTemplate } from './plan';

export type WorkoutAccess =
  | { status: 'allowed' }
  /** An advanced stock plan after a lapse. Its progress is kept. */
  | { status: 'planLocked' }
  | { status: 'itemsLocked'; lockedItemCount: number; freeItemCount: number };

export function isExerciseLocked(exercise: Pick<Exercise, 'premium'>, isPremium: boolean): boolean {
  return exercise.premium && !isPremium;
}

export function isTemplateLocked(
  template: Pick<PlanTemplate, 'level'>,
  isPremium: boolean,
): boolean {
  return template.level === 'advanced' && !isPremium;
}

/** The generated plan is free at every level. */
export function isPlanLocked(plan: Pick<Plan, 'source' | 'level'>, isPremium: boolean): boolean {
  return plan.source === 'template' && isTemplateLocked(plan, isPremium);
}

interface WorkoutAccessInput {
  /** Absent for a routine. */
  plan?: Pick<Plan, 'source' | 'level'>;
  items: readonly PlanItem[];
  getExercise: ExerciseLookup;
  isPremium: boolean;
}

export function getWorkoutAccess(input: WorkoutAccessInput): WorkoutAccess {
  const { plan, items, getExercise, isPremium } = input;
  if (plan && isPlanLocked(plan, isPremium)) return { status: 'planLocked' };
  const lockedItemCount = items.filter(({ exerciseId }) =>
    isExerciseLocked(getExercise(exerciseId), isPremium),
  ).length;
  if (lockedItemCount === 0) return { status: 'allowed' };
  return { status: 'itemsLocked', lockedItemCount, freeItemCount: items.length - lockedItemCount };
}
