import { formatCount } from '@/constants/labels';
import type { CoverName } from '@/lib/catalog/cover-names';
import { getExercise } from '@/lib/catalog/exercises';
import { rankMuscleGroups } from '@/lib/domain/day-muscles';
import type { DayTemplate, PlanItem } from '@/lib/domain/plan';

export function getDayCover(day: DayTemplate): CoverName {
  return rankMuscleGroups(day.items, getExercise).at(0) ?? 'rest';
}

/** For example, `10 reps each side · 3 rounds`. */
export function formatItem({ exerciseId, reps, seconds, rounds }: PlanItem): string {
  const amount = reps === undefined ? `${seconds} s` : formatCount(reps, 'rep');
  const sides = getExercise(exerciseId).isUnilateral ? ' each side' : '';
  return `${amount}${sides} · ${formatCount(rounds, 'round')}`;
}

export function getWholeMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}
