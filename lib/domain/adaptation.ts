import { getAmount, getAmountIncrement, normalizeAmount, replaceAmount } from './item-editing';
import { countDaysBetween, type LocalDate } from './local-date';
import type { Plan, PlanItem } from './plan';
import { mapRemainingDays } from './plan-editing';
import type { Session } from './session';
import type { Exercise, ExerciseLookup } from './exercise';

export const ADAPTATION_PERCENT = 15;

const VERY_HARD_FEELING = 1;
const VERY_EASY_FEELING = 5;
const ABSENCE_DAY_COUNT = 7;

export type AdaptationReason = 'veryHard' | 'veryEasy' | 'absence';

/** Only Sessions that ended after the user's last answer count, so an offer is never repeated. */
export function findAdaptationReason(
  plan: Plan,
  sessions: readonly Session[],
  today: LocalDate,
): AdaptationReason | undefined {
  const answeredAt = plan.adaptationAnsweredAt ?? '';
  const latestSession = sessions.at(-1);
  if (!latestSession || latestSession.endedAt <= answeredAt) return undefined;

  const isAbsent = countDaysBetween(latestSession.localDate, today) >= ABSENCE_DAY_COUNT;
  if (isAbsent && plan.completions.length > 0) return 'absence';

  const [previous, latest] = sessions
    .filter(({ planId, endedAt }) => planId === plan.id && endedAt > answeredAt)
    .flatMap(({ feeling }) => feeling ?? [])
    .slice(-2);
  if (previous !== latest) return undefined;
  if (latest === VERY_HARD_FEELING) return 'veryHard';
  return latest === VERY_EASY_FEELING ? 'veryEasy' : undefined;
}

function adaptItem(item: PlanItem, exercise: Exercise, direction: 1 | -1): PlanItem {
  const { unit, value } = getAmount(item);
  const minChange = getAmountIncrement(exercise, unit);
  const change = direction * Math.max(minChange, Math.round((value * ADAPTATION_PERCENT) / 100));
  return replaceAmount(item, normalizeAmount(exercise, { unit, value: value + change }));
}

/** Raises or lowers the reps and seconds of the remaining days. */
export function adaptPlan(plan: Plan, reason: AdaptationReason, getExercise: ExerciseLookup): Plan {
  const direction = reason === 'veryEasy' ? 1 : -1;
  const adapt = (item: PlanItem): PlanItem =>
    adaptItem(item, getExercise(item.exerciseId), direction);
  return mapRemainingDays(plan, (day) => ({
    ...day,
    items: day.items.map(adapt),
    originalItems: day.originalItems?.map(adapt),
  }));
}
