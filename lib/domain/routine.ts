import { z } from 'zod';

import { ITEM_COUNT_RANGE, planItemSchema } from './plan';

export const ROUTINE_NAME_MAX_LENGTH = 40;

const COPY_SUFFIX = ' copy';

export const routineNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your routine a name')
  .max(ROUTINE_NAME_MAX_LENGTH, `Use ${ROUTINE_NAME_MAX_LENGTH} characters or fewer`);

export const routineSchema = z.object({
  id: z.string(),
  name: routineNameSchema,
  items: z.array(planItemSchema).min(ITEM_COUNT_RANGE.min).max(ITEM_COUNT_RANGE.max),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Routine = z.infer<typeof routineSchema>;

/** Returns the first of `<name> copy`, `<name> copy 2`, … that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? COPY_SUFFIX : `${COPY_SUFFIX} ${copyNumber}`;
    const copyName = name.slice(0, ROUTINE_NAME_MAX_LENGTH - suffix.length).trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

/** The most recently saved routine comes first. */
export function sortRoutines(routines: readonly Routine[]): Routine[] {
  return [...routines]
    .reverse()
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}
