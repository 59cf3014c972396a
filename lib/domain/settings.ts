import { z } from 'zod';

import { roundsSchema } from './plan';
import { genderSchema } from './profile';

export const SPEEDS = [0.75, 1, 1.25] as const;
export const REST_SEC_RANGE = { min: 5, max: 180 } as const;

export const MIN_LOAD = 0.5;
export const MAX_LOADS = { kg: 100, lb: 220 } as const;
export const MIN_LOAD_STEP = 0.25;

const loadUnitSchema = z.enum(['kg', 'lb']);
const loadSchema = z.number().min(MIN_LOAD).max(MAX_LOADS.lb);

/** Loads are kept in the unit printed on the dumbbells, so that every step is exact. */
const ownedDumbbellsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixed'), unit: loadUnitSchema, load: loadSchema }),
  z.object({
    kind: z.literal('adjustable'),
    unit: loadUnitSchema,
    minLoad: loadSchema,
    maxLoad: loadSchema,
    step: z.number().min(MIN_LOAD_STEP),
  }),
]);

export const settingsSchema = z.object({
  speed: z.literal(SPEEDS),
  defaultRounds: roundsSchema,
  coachCharacter: genderSchema,
  restSec: z.int().min(REST_SEC_RANGE.min).max(REST_SEC_RANGE.max),
  soundEnabled: z.boolean(),
  hapticsEnabled: z.boolean(),
  warmUpEnabled: z.boolean(),
  coolDownEnabled: z.boolean(),
  handsFreeEnabled: z.boolean(),
  ownedDumbbells: ownedDumbbellsSchema.optional(),
  hiddenExerciseIds: z.array(z.string()),
  remindersEnabled: z.boolean(),
  /** 0-6 with Sunday = 0. */
  reminderDays: z.array(z.int().min(0).max(6)),
  reminderTime: z.iso.time({ precision: -1 }),
  /** Why the app turned reminders off; stored so that the explanation outlives the launch. */
  reminderIssue: z.enum(['denied', 'failed']).optional(),
  healthSync: z.boolean(),
  /** Why health sync was turned off or could not be turned on. */
  healthSyncIssue: z.enum(['refused', 'notInstalled', 'unsupported', 'unreachable']).optional(),
  /** Only Sessions that ended after this instant are sent to the health platform. */
  healthSyncEnabledAt: z.iso.datetime().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type OwnedDumbbells = z.infer<typeof ownedDumbbellsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  speed: 1,
  defaultRounds: 3,
  coachCharacter: 'male',
  restSec: 20,
  soundEnabled: true,
  hapticsEnabled: true,
  warmUpEnabled: true,
  coolDownEnabled: true,
  handsFreeEnabled: false,
  hiddenExerciseIds: [],
  remindersEnabled: false,
  reminderDays: [1, 2, 3, 4, 5],
  reminderTime: '18:00',
  healthSync: false,
};
