import type { Exercise } from './exercise';
import { type PlanItem, REPS_RANGE, SECONDS_RANGE } from './plan';

export type AmountUnit = 'reps' | 'seconds';

export interface Amount {
  unit: AmountUnit;
  value: number;
}

export const AMOUNT_RANGES = { reps: REPS_RANGE, seconds: SECONDS_RANGE } as const;

const AMOUNT_STEPS = { reps: 1, seconds: 5 } as const;
const FALLBACK_AMOUNTS = { reps: 10, seconds: 30 } as const;

export function getAmount(item: PlanItem): Amount {
  return item.reps === undefined
    ? { unit: 'seconds', value: item.seconds ?? FALLBACK_AMOUNTS.seconds }
    : { unit: 'reps', value: item.reps };
}

export function getDefaultAmount(
  exercise: Exercise,
  unit: AmountUnit = exercise.mode === 'reps' ? 'reps' : 'seconds',
): Amount {
  const catalogValue = unit === 'reps' ? exercise.defaultReps : exercise.defaultSeconds;
  return { unit, value: catalogValue ?? FALLBACK_AMOUNTS[unit] };
}

export function replaceAmount(
  { exerciseId, rounds }: Pick<PlanItem, 'exerciseId' | 'rounds'>,
  { unit, value }: Amount,
): PlanItem {
  return { exerciseId, [unit]: value, rounds };
}

export function createDefaultItem(exercise: Exercise, rounds: number): PlanItem {
  return replaceAmount({ exerciseId: exercise.id, rounds }, getDefaultAmount(exercise));
}

/** The reps of an alternating exercise come in pairs, so that both sides do the same work. */
export function getAmountIncrement(exercise: Exercise, unit: AmountUnit): number {
  return exercise.isAlternating && unit === 'reps' ? 2 : 1;
}

/** The nearest amount that the app may prescribe for `exercise`. */
export function normalizeAmount(exercise: Exercise, { unit, value }: Amount): Amount {
  const increment = getAmountIncrement(exercise, unit);
  const { min, max } = AMOUNT_RANGES[unit];
  const limitedValue = Math.min(max, Math.max(min, increment, value));
  return { unit, value: Math.round(limitedValue / increment) * increment };
}

/** For example, `1 rep`, `10 reps each side` or `30 s`. */
export function formatAmount({ unit, value }: Amount, isUnilateral = false): string {
  const repsNoun = value === 1 ? 'rep' : 'reps';
  return `${value} ${unit === 'reps' ? repsNoun : 's'}${isUnilateral ? ' each side' : ''}`;
}

/** Returns undefined unless `text` is a whole number within the range of `unit`. */
export function parseAmount(text: string, unit: AmountUnit): Amount | undefined {
  if (!/^\d+$/.test(text.trim())) return undefined;
  const value = Number(text);
  const { min, max } = AMOUNT_RANGES[unit];
  return value >= min && value <= max ? { unit, value } : undefined;
}

export function areItemListsEqual(left: readonly PlanItem[], right: readonly PlanItem[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      (item, index) =>
        item.exerciseId === right[index].exerciseId &&
        item.reps === right[index].reps &&
        item.seconds === right[index].seconds &&
        item.rounds === right[index].rounds,
    )
  );
}

/** Moves to the next multiple of the unit's step; returns undefined at the end of the range. */
export function stepAmount({ unit, value }: Amount, direction: -1 | 1): Amount | undefined {
  const step = AMOUNT_STEPS[unit];
  const stepCount = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  const nextValue = (stepCount + direction) * step;
  const { min, max } = AMOUNT_RANGES[unit];
  return nextValue >= min && nextValue <= max ? { unit, value: nextValue } : undefined;
}
