import { formatCount } from '@/constants/labels';
import type { CoverName } from '@/lib/catalog/cover-names';
import { getExercise } from '@/lib/catalog/exercises';
import { rankMuscleGroups } from '@/lib/domain/day-muscles';
import type { DayTemplate, PlanItem } from '@/lib/domain/plan';
import { formatAmount, getAmount } from '@/lib/domain/item-editing';

export function getDayCover(day: DayTemplate): CoverName {
  return rankMuscleGroups(day.items, getExercise).at(0) ?? 'rest';
}

/** For example, `10 reps each side · 3 rounds`. */
export function formatItem(item: PlanItem): string {
  const amount = formatAmount(getAmount(item), getExercise(item.exerciseId).isUnilateral);
  return `${amount} · ${formatCount(item.rounds, 'round')}`;
}

export function getWholeMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}
