import { z } from 'zod';

import { dayIndexSchema } from './plan';

/** Identifies the plan day or routine that a workout runs. */
export const workoutSourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('planDay'),
    planId: z.string(),
    dayIndex: dayIndexSchema,
    /** Runs one round and still completes the day. */
    isShort: z.boolean().optional(),
    omitsPremiumItems: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('routine'),
    routineId: z.string(),
    omitsPremiumItems: z.boolean().optional(),
  }),
]);

export type WorkoutSource = z.infer<typeof workoutSourceSchema>;
