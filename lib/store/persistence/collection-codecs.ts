import { z } from 'zod';

import { checkpointSchema } from '@/lib/domain/checkpoint';
import { entitlementSchema } from '@/lib/domain/entitlement';
import { planSchema } from '@/lib/domain/plan';
import { keepOneActivePlan } from '@/lib/domain/plan-progress';
import { profileSchema } from '@/lib/domain/profile';
import { routineSchema } from '@/lib/domain/routine';
import { sessionSchema, sortSessions } from '@/lib/domain/session';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/domain/settings';
import type { CollectionName, UserData } from '@/lib/domain/user-data';
import { normalizeWeightEntries, weightEntrySchema } from '@/lib/domain/weight-entry';

export interface DecodedValue<Value> {
  value: Value;
  /** True when invalid records or fields were left out of `value`. */
  isPartial: boolean;
}

export interface CollectionCodec<Value> {
  /** Throws when nothing in `data` is usable. */
  decode(data: unknown): DecodedValue<Value>;
  /** Combines a value with one that was stored separately while the first was unreadable. */
  merge(earlier: Value, later: Value): Value;
}

function createListCodec<Entity extends { id: string }>(
  schema: z.ZodType<Entity>,
  normalize: (records: Entity[]) => Entity[],
): CollectionCodec<Entity[]> {
  return {
    decode(data) {
      const candidates = z.array(z.unknown()).parse(data);
      const records = candidates.flatMap((candidate) => schema.safeParse(candidate).data ?? []);
      return { value: records, isPartial: records.length < candidates.length };
    },
    merge(earlier, later) {
      const recordsById = new Map([...earlier, ...later].map((record) => [record.id, record]));
      return normalize([...recordsById.values()]);
    },
  };
}

function createSingletonCodec<Value>(
  schema: z.ZodType<Value>,
  merge: (earlier: Value, later: Value) => Value,
): CollectionCodec<Value> {
  return { decode: (data) => ({ value: schema.parse(data), isPartial: false }), merge };
}

const settingsCodec: CollectionCodec<Settings> = {
  decode(data) {
    const fields = z.record(z.string(), z.unknown()).parse(data);
    const issues = settingsSchema.safeParse(fields).error?.issues ?? [];
    const invalidNames = new Set(issues.map((issue) => issue.path[0]));
    const validFields = Object.entries(fields).filter(([name]) => !invalidNames.has(name));
    return {
      value: settingsSchema.parse({ ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) }),
      isPartial: issues.length > 0,
    };
  },
  merge(earlier, later) {
    // `later` began as the defaults, so only its other values are choices of the user.
    const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
    const chosenFields = Object.entries(later).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
    );
    return { ...earlier, ...Object.fromEntries(chosenFields) };
  },
};

export const COLLECTION_CODECS: { [Name in CollectionName]: CollectionCodec<UserData[Name]> } = {
  sessions: createListCodec(sessionSchema, sortSessions),
  plans: createListCodec(planSchema, keepOneActivePlan),
  routines: createListCodec(routineSchema, (routines) => routines),
  weightEntries: createListCodec(weightEntrySchema, normalizeWeightEntries),
  settings: settingsCodec,
  entitlement: createSingletonCodec(entitlementSchema, (earlier, later) =>
    later.lastCheckedAt >= earlier.lastCheckedAt ? later : earlier,
  ),
  checkpoint: createSingletonCodec(
    checkpointSchema.nullable(),
    (earlier, later) => later ?? earlier,
  ),
  // Skipping Onboarding stores an incomplete default, which must not replace the user's answers.
  profile: createSingletonCodec(profileSchema.nullable(), (earlier, later) =>
    later?.complete ? later : (earlier ?? later),
  ),
};
