import { z } from 'zod';

import { ITEM_COUNT_RANGE, planItemSchema } from './plan';

export const ROUTINE_NAME_MAX_LENGTH = 40;

export const routineSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(ROUTINE_NAME_MAX_LENGTH),
  items: z.array(planItemSchema).min(ITEM_COUNT_RANGE.min).max(ITEM_COUNT_RANGE.max),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Routine = z.infer<typeof routineSchema>;
