import { z } from 'zod';

import { FORMAT_VERSION, migrateCollection } from './data-format';
import { isRestDay, type Plan, planSchema } from './plan';
import { keepOneActivePlan } from './plan-progress';
import { profileSchema } from './profile';
import { routineSchema } from './routine';
import { sessionSchema, sortSessions } from './session';
import { settingsSchema } from './settings';
import type { UserData } from './user-data';
import { normalizeWeightEntries, weightEntrySchema } from './weight-entry';

export const MAX_BACKUP_MEGABYTES = 64;

const FORMAT_NAME = 'pairlift-backup';

function createUniqueListSchema<Entity extends { id: string }>(
  schema: z.ZodType<Entity>,
): z.ZodType<Entity[]> {
  return z
    .array(schema)
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length);
}

function hasConsistentDays({ days }: Plan): boolean {
  return days.every(
    ({ dayIndex, rest, items }, index) =>
      dayIndex === index + 1 && rest === isRestDay(dayIndex) && rest === (items.length === 0),
  );
}

// The Entitlement is not a member, so a file can neither grant nor revoke premium.
const backupDataSchema = z.object({
  profile: profileSchema,
  settings: settingsSchema,
  plans: createUniqueListSchema(planSchema.refine(hasConsistentDays)).transform(keepOneActivePlan),
  routines: createUniqueListSchema(routineSchema),
  weightEntries: createUniqueListSchema(weightEntrySchema).transform(normalizeWeightEntries),
  sessions: createUniqueListSchema(sessionSchema).transform(sortSessions),
});

export const BACKUP_COLLECTION_NAMES = backupDataSchema.keyof().options;

const envelopeSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
  data: z.unknown(),
});

export type BackupData = z.infer<typeof backupDataSchema>;
type BackupCollectionName = keyof BackupData;

export type BackupFault =
  | { kind: 'tooLarge' | 'empty' | 'truncated' | 'notBackup' | 'newerVersion' | 'unknownContent' }
  | { kind: 'invalidData'; collection?: BackupCollectionName; recordIndex?: number };

export type BackupParseResult = { data: BackupData; fault?: never } | { fault: BackupFault };

/** Tells which ids this version of the app can display. */
export interface CatalogIndex {
  hasExercise(exerciseId: string): boolean;
  hasTemplate(templateId: string): boolean;
}

export function serializeBackup(userData: UserData, exportedAt: Date): string {
  const data = Object.fromEntries(BACKUP_COLLECTION_NAMES.map((name) => [name, userData[name]]));
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, data });
}

function isKnownToCatalog(data: BackupData, catalog: CatalogIndex): boolean {
  const days = data.plans.flatMap((plan) => plan.days);
  const references = [
    days.flatMap((day) => [...day.items, ...(day.originalItems ?? [])]),
    data.routines.flatMap((routine) => routine.items),
    data.sessions.flatMap((session) => session.sets),
  ].flat();
  return (
    references.every(({ exerciseId }) => catalog.hasExercise(exerciseId)) &&
    data.settings.hiddenExerciseIds.every((exerciseId) => catalog.hasExercise(exerciseId)) &&
    data.plans.every(({ templateId }) => !templateId || catalog.hasTemplate(templateId))
  );
}

function describeIssue({ path: [name, recordIndex] }: z.core.$ZodIssue): BackupFault {
  return {
    kind: 'invalidData',
    collection: BACKUP_COLLECTION_NAMES.find((candidate) => candidate === name),
    recordIndex: typeof recordIndex === 'number' ? recordIndex : undefined,
  };
}

export function parseBackup(fileText: string, catalog: CatalogIndex): BackupParseResult {
  // `trim` also removes a byte-order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return { fault: { kind: 'empty' } };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { fault: { kind: text.includes(FORMAT_NAME) ? 'truncated' : 'notBackup' } };
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { fault: { kind: 'notBackup' } };
  if (envelope.version > FORMAT_VERSION) return { fault: { kind: 'newerVersion' } };

  const collections = z.record(z.string(), z.unknown()).safeParse(envelope.data).data ?? {};
  const migratedEntries = BACKUP_COLLECTION_NAMES.map((name) => [
    name,
    migrateCollection(name, collections[name], envelope.version),
  ]);
  const result = backupDataSchema.safeParse(Object.fromEntries(migratedEntries));
  if (!result.success) return { fault: describeIssue(result.error.issues[0]) };
  if (!isKnownToCatalog(result.data, catalog)) return { fault: { kind: 'unknownContent' } };
  return { data: result.data };
}
