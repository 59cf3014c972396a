import { addDays, type LocalDate } from './local-date';
import { isRestDay, PLAN_DAY_COUNT, type Plan } from './plan';
import type { Session } from './session';

export type DayStatus = 'done' | 'current' | 'locked';

export function findActivePlan(plans: readonly Plan[]): Plan | undefined {
  return plans.find((plan) => plan.status === 'active');
}

export function getDayStatus(plan: Plan, dayIndex: number): DayStatus {
  if (dayIndex < plan.currentDay) return 'done';
  return dayIndex === plan.currentDay ? 'current' : 'locked';
}

/** A rest day falls on the date after the first completion of the preceding day. */
export function findRestDate(plan: Plan, restDayIndex: number): LocalDate | undefined {
  const completion = plan.completions.find(({ dayIndex }) => dayIndex === restDayIndex - 1);
  return completion && addDays(completion.localDate, 1);
}

/** The dates on which `plan` prescribed rest. */
export function getRestDates(plan: Plan): LocalDate[] {
  return plan.completions
    .filter(({ dayIndex }) => isRestDay(dayIndex + 1))
    .filter(({ dayIndex }) => !plan.skippedRestDays.includes(dayIndex + 1))
    .map(({ localDate }) => addDays(localDate, 1));
}

/** Records a first completion; any `dayIndex` but the current one leaves `plan` unchanged. */
export function completePlanDay(plan: Plan, dayIndex: number, localDate: LocalDate): Plan {
  if (plan.status !== 'active' || dayIndex !== plan.currentDay) return plan;
  const completions = [...plan.completions, { dayIndex, localDate }];
  if (dayIndex === PLAN_DAY_COUNT) return { ...plan, completions, status: 'completed', days: [] };
  return { ...plan, completions, currentDay: dayIndex + 1 };
}

export function advancePastRestDay(plan: Plan, today: LocalDate): Plan {
  if (plan.status !== 'active' || !isRestDay(plan.currentDay)) return plan;
  const restDate = findRestDate(plan, plan.currentDay);
  const hasPassed = restDate === undefined || today > restDate;
  return hasPassed ? { ...plan, currentDay: plan.currentDay + 1 } : plan;
}

export function skipRestDay(plan: Plan): Plan {
  if (!isRestDay(plan.currentDay)) return plan;
  return {
    ...plan,
    currentDay: plan.currentDay + 1,
    skippedRestDays: [...plan.skippedRestDays, plan.currentDay],
  };
}

export function abandonPlan(plan: Plan): Plan {
  return plan.status === 'active' ? { ...plan, status: 'abandoned', days: [] } : plan;
}

/** Credits `session` to `plan` when it completes the next training day. */
export function applySessionToPlan(plan: Plan, session: Session): Plan {
  const { planId, dayIndex, status, localDate } = session;
  if (planId !== plan.id || dayIndex === undefined || status !== 'complete') return plan;
  // A Session for the day after a pending rest day proves that the rest day was over.
  const followsRestDay = isRestDay(plan.currentDay) && dayIndex === plan.currentDay + 1;
  const restedPlan = followsRestDay ? { ...plan, currentDay: dayIndex } : plan;
  return completePlanDay(restedPlan, dayIndex, localDate);
}

/** Recovers progress whose Session was stored although the write of the Plan was interrupted. */
export function reconcilePlan(plan: Plan, sessions: readonly Session[], today: LocalDate): Plan {
  if (plan.status !== 'active') return plan;
  return advancePastRestDay(sessions.reduce(applySessionToPlan, plan), today);
}

/** Abandons every active plan but the one with the most progress, or else the earliest. */
export function keepOneActivePlan(plans: readonly Plan[]): Plan[] {
  const [keptPlan] = plans
    .filter((plan) => plan.status === 'active')
    .sort((left, right) => right.currentDay - left.currentDay);
  return plans.map((plan) => (plan === keptPlan ? plan : abandonPlan(plan)));
}
