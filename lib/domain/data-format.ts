import type { CollectionName } from './user-data';

type Migration = (name: CollectionName, data: unknown) => unknown;

/** `MIGRATIONS[n]` converts one collection from format version n + 1 to version n + 2. */
const MIGRATIONS: readonly Migration[] = [];

/** The version of stored collections and of backup files. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateCollection(name: CollectionName, data: unknown, version: number): unknown {
  return MIGRATIONS.slice(version - 1).reduce((result, migrate) => migrate(name, result), data);
}
