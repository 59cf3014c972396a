import type { LocalDate } from '../local-date';
import type { WeightEntry } from '../weight-entry';
import { addMonths } from './calendar-month';

export type WeightRange = 'month' | 'quarter' | 'year' | 'all';

const RANGE_MONTH_COUNTS = { month: 1, quarter: 3, year: 12 } as const;

export function filterWeightEntries(
  entries: readonly WeightEntry[],
  range: WeightRange,
  today: LocalDate,
): readonly WeightEntry[] {
  if (range === 'all') return entries;
  const startDate = addMonths(today, -RANGE_MONTH_COUNTS[range]);
  return entries.filter(({ date }) => date >= startDate);
}

/** The last three months when they hold enough entries to draw a line, otherwise everything. */
export function selectDefaultWeightRange(
  entries: readonly WeightEntry[],
  today: LocalDate,
): WeightRange {
  return filterWeightEntries(entries, 'quarter', today).length >= 2 ? 'quarter' : 'all';
}
