import { z } from 'zod';

import { localDateSchema } from './local-date';

export const WEIGHT_KG_RANGE = { min: 25, max: 300 } as const;
export const WEIGHT_NOTE_MAX_LENGTH = 140;

export const weightEntrySchema = z.object({
  id: z.string(),
  date: localDateSchema,
  kg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max),
  note: z.string().max(WEIGHT_NOTE_MAX_LENGTH).optional(),
});

export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** Returns `entries` in ascending date order with one entry per date; the last one given wins. */
export function normalizeWeightEntries(entries: readonly WeightEntry[]): WeightEntry[] {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  return [...entriesByDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1));
}
