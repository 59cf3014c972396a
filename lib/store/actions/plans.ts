import { type AdaptationReason, adaptPlan } from '@/lib/domain/adaptation';
import type { Plan, PlanItem } from '@/lib/domain/plan';
import { editDay, resetDay, setRemainingRounds } from '@/lib/domain/plan-editing';
import { findActivePlan, skipRestDay } from '@/lib/domain/plan-progress';

import type { StoreContext } from '../store-context';
import { getExercise } from '@/lib/catalog/exercises';

/** Does nothing when no plan is active or `transform` returns its argument. */
export function updateActivePlan(context: StoreContext, transform: (plan: Plan) => Plan): void {
  const { plans } = context.getState();
  const activePlan = findActivePlan(plans);
  const updatedPlan = activePlan && transform(activePlan);
  if (!updatedPlan || updatedPlan === activePlan) return;
  context.update({ plans: plans.map((plan) => (plan === activePlan ? updatedPlan : plan)) });
}

export function skipCurrentRestDay(context: StoreContext): void {
  updateActivePlan(context, skipRestDay);
}

export function editPlanDay(context: StoreContext, dayIndex: number, items: PlanItem[]): void {
  updateActivePlan(context, (plan) => editDay(plan, dayIndex, items));
}

export function resetPlanDay(context: StoreContext, dayIndex: number): void {
  updateActivePlan(context, (plan) => resetDay(plan, dayIndex));
}

/** Applies `settings.defaultRounds` to the remaining days that the user has not edited. */
export function applyDefaultRounds(context: StoreContext): void {
  const { defaultRounds } = context.getState().settings;
  updateActivePlan(context, (plan) => setRemainingRounds(plan, defaultRounds));
}

export function answerAdaptationOffer(
  context: StoreContext,
  reason: AdaptationReason,
  isAccepted: boolean,
): void {
  const adaptationAnsweredAt = context.services.clock.getNow().toISOString();
  updateActivePlan(context, (plan) => ({
    ...(isAccepted ? adaptPlan(plan, reason, getExercise) : plan),
    adaptationAnsweredAt,
  }));
}
