import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import type { Exercise, Level, StrainTag } from '@/lib/domain/exercise';
import type { PlanItem } from '@/lib/domain/plan';
import { editDay, mapRemainingDays } from '@/lib/domain/plan-editing';
import { findActivePlan } from '@/lib/domain/plan-progress';
import { findAlternatives, replaceItemExercise } from '@/lib/domain/planning/alternatives';
import { DEFAULT_PROFILE_ANSWERS } from '@/lib/domain/profile';

import type { StoreContext } from '../store-context';
import { getIsPremium } from './entitlement';
import { updateActivePlan } from './plans';
import { updateSettings } from './settings';

interface ExerciseConstraints {
  exercises: readonly Exercise[];
  level: Level;
  limitations: StrainTag[];
  excludedExerciseIds: string[];
  hasPremium: boolean;
}

export interface SwapRequest {
  exerciseId: string;
  replacementId: string;
  /** The plan day on screen; absent in a routine. */
  dayIndex?: number;
  appliesToRemainingDays: boolean;
}

/** What the app may choose for this user. */
export function getExerciseConstraints(context: StoreContext): ExerciseConstraints {
  const { profile, plans, settings } = context.getState();
  const { level, limitations } = profile ?? DEFAULT_PROFILE_ANSWERS;
  return {
    exercises: EXERCISES,
    level: findActivePlan(plans)?.level ?? level,
    limitations,
    excludedExerciseIds: settings.hiddenExerciseIds,
    hasPremium: getIsPremium(context),
  };
}

export function getAlternatives(
  context: StoreContext,
  exerciseId: string,
  workoutExerciseIds: readonly string[],
): Exercise[] {
  const exercise = getExercise(exerciseId);
  return findAlternatives({ ...getExerciseConstraints(context), exercise, workoutExerciseIds });
}

/** A day that already holds `replacementId` gets another alternative, so nothing appears twice. */
function replaceInItems(
  context: StoreContext,
  items: PlanItem[],
  request: SwapRequest,
): PlanItem[] {
  const { exerciseId, replacementId } = request;
  const itemIds = items.map((item) => item.exerciseId);
  if (!itemIds.includes(exerciseId)) return items;
  const chosenExercise = getExercise(replacementId);
  const replacement = itemIds.includes(replacementId)
    ? findAlternatives({
        ...getExerciseConstraints(context),
        // A premium exercise that the user did not choose would lock the day after a lapse.
        hasPremium: chosenExercise.premium,
        exercise: getExercise(exerciseId),
        workoutExerciseIds: itemIds,
      }).at(0)
    : chosenExercise;
  return items.flatMap((item) => {
    if (item.exerciseId !== exerciseId) return item;
    return replacement ? replaceItemExercise(item, getExercise(exerciseId), replacement) : [];
  });
}

export function swapPlanExercise(context: StoreContext, request: SwapRequest): void {
  const replace = (items: PlanItem[]): PlanItem[] => replaceInItems(context, items, request);
  if (request.appliesToRemainingDays) {
    updateActivePlan(context, (plan) =>
      mapRemainingDays(plan, (day) => ({
        ...day,
        items: replace(day.items),
        originalItems: day.originalItems && replace(day.originalItems),
      })),
    );
  }
  updateActivePlan(context, (plan) => {
    const day = plan.days.find(({ dayIndex }) => dayIndex === request.dayIndex);
    const items = day && replace(day.items);
    return day && items && items !== day.items ? editDay(plan, day.dayIndex, items) : plan;
  });
}

/** Keeps the exercise out of new plans, warm-ups and suggested swaps. */
export function hideExercise(context: StoreContext, exerciseId: string): void {
  const { hiddenExerciseIds } = context.getState().settings;
  updateSettings(context, { hiddenExerciseIds: [...new Set([...hiddenExerciseIds, exerciseId])] });
}
