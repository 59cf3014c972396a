import { z } from 'zod';

import { levelSchema } from './exercise';
import { localDateSchema } from './local-date';
import { genderSchema } from './profile';

export const PLAN_DAY_COUNT = 30;
export const REPS_RANGE = { min: 1, max: 200 } as const;
export const SECONDS_RANGE = { min: 5, max: 600 } as const;
export const ROUNDS_RANGE = { min: 1, max: 5 } as const;
export const ITEM_COUNT_RANGE = { min: 1, max: 40 } as const;

export const dayIndexSchema = z.int().min(1).max(PLAN_DAY_COUNT);
export const roundsSchema = z.int().min(ROUNDS_RANGE.min).max(ROUNDS_RANGE.max);

export const planItemSchema = z
  .object({
    exerciseId: z.string(),
    reps: z.int().min(REPS_RANGE.min).max(REPS_RANGE.max).optional(),
    seconds: z.int().min(SECONDS_RANGE.min).max(SECONDS_RANGE.max).optional(),
    rounds: roundsSchema,
  })
  .refine((item) => (item.reps === undefined) !== (item.seconds === undefined), {
    error: 'PlanItem must define exactly one of reps and seconds',
  });

export const dayTemplateSchema = z.object({
  dayIndex: dayIndexSchema,
  title: z.string(),
  rest: z.boolean(),
  items: z.array(planItemSchema).max(ITEM_COUNT_RANGE.max),
  /** The items before the user's first edit; absent on an unedited day. */
  originalItems: z.array(planItemSchema).optional(),
});

export const planTemplateSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  gender: genderSchema,
  level: levelSchema,
  days: z.array(dayTemplateSchema).length(PLAN_DAY_COUNT),
});

export const planSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    source: z.enum(['generated', 'template']),
    templateId: z.string().optional(),
    level: levelSchema,
    startedOn: localDateSchema,
    /** Never decreases. It points at a rest day until that day has passed or is skipped. */
    currentDay: dayIndexSchema,
    /** Empty once the plan is no longer active. */
    days: z.array(dayTemplateSchema),
    /** The first completion of each training day, in day order. */
    completions: z.array(z.object({ dayIndex: dayIndexSchema, localDate: localDateSchema })),
    skippedRestDays: z.array(dayIndexSchema),
    /** When the user last accepted or declined an easier or harder remainder. */
    adaptationAnsweredAt: z.iso.datetime().optional(),
    status: z.enum(['active', 'completed', 'abandoned']),
  })
  .refine((plan) => plan.status !== 'active' || plan.days.length === PLAN_DAY_COUNT, {
    error: `An active Plan must have ${PLAN_DAY_COUNT} days`,
  });

export type PlanItem = z.infer<typeof planItemSchema>;
export type DayTemplate = z.infer<typeof dayTemplateSchema>;
export type PlanTemplate = z.infer<typeof planTemplateSchema>;
export type Plan = z.infer<typeof planSchema>;

export function isRestDay(dayIndex: number): boolean {
  return dayIndex % 4 === 0;
}
