import { z } from 'zod';

import { localDateSchema } from './local-date';
import { dayIndexSchema } from './plan';

/** One finished set. For a unilateral exercise the amounts are per side. */
export const loggedSetSchema = z.object({
  exerciseId: z.string(),
  reps: z.int().nonnegative().optional(),
  targetReps: z.int().positive().optional(),
  seconds: z.int().nonnegative().optional(),
  /** The weight of one dumbbell. */
  loadKg: z.number().positive().optional(),
});

export const sessionSchema = z.object({
  id: z.string(),
  title: z.string(),
  planId: z.string().optional(),
  dayIndex: dayIndexSchema.optional(),
  routineId: z.string().optional(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  /** The end date in the time zone of the workout, so that travelling alters no history. */
  localDate: localDateSchema,
  durationSec: z.int().nonnegative(),
  kcal: z.number().nonnegative(),
  completedItems: z.int().nonnegative(),
  totalItems: z.int().nonnegative(),
  status: z.enum(['complete', 'incomplete']),
  incompleteReason: z.enum(['quit', 'tooFewSets']).optional(),
  /** The number of sets planned, without warm-up and cool-down. */
  totalSets: z.int().nonnegative().optional(),
  /** 1 is very hard and 5 is very easy. */
  feeling: z.int().min(1).max(5).optional(),
  syncedToHealth: z.boolean(),
  sets: z.array(loggedSetSchema),
});

export type LoggedSet = z.infer<typeof loggedSetSchema>;
export type Session = z.infer<typeof sessionSchema>;

export function sortSessions(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((left, right) => Date.parse(left.endedAt) - Date.parse(right.endedAt));
}
