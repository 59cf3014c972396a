const DAILY_INCREASE_PERCENT = 3;

/** Scales day-1 reps or seconds linearly. The integer percentage keeps exact halves exact. */
export function scaleAmount(baseAmount: number, dayIndex: number): number {
  return Math.round((baseAmount * (100 + DAILY_INCREASE_PERCENT * (dayIndex - 1))) / 100);
}
