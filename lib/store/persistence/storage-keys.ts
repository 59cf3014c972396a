import type { CollectionName } from '@/lib/domain/user-data';

// Every key belongs to a generation, and the app reads only the newest generation that has a
// commit marker. Writing or removing that one key replaces or deletes all data atomically.

const KEY_PATTERN = /^pairlift\/(\d+)\//;
const COMMIT_MARKER_SUFFIX = '/committed';

/** `archive` holds old Sessions; `overflow` takes the writes of a collection that was unreadable. */
export type SegmentKind = 'archive' | 'overflow';

export function getCollectionKey(generation: number, name: CollectionName): string {
  return `pairlift/${generation}/${name}`;
}

export function getCommitMarkerKey(generation: number): string {
  return `pairlift/${generation}${COMMIT_MARKER_SUFFIX}`;
}

export function getQuarantineKey(key: string, quarantineId: string): string {
  return `${key}#quarantine-${quarantineId}`;
}

export function getSegmentKey(collectionKey: string, kind: SegmentKind, index: number): string {
  return `${collectionKey}/${kind}/${index}`;
}

/** Returns the indices of the stored segments in ascending order. */
export function findSegmentIndices(
  keys: readonly string[],
  collectionKey: string,
  kind: SegmentKind,
): number[] {
  const prefix = `${collectionKey}/${kind}/`;
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isInteger)
    .sort((left, right) => left - right);
}

export function getNextIndex(indices: readonly number[]): number {
  return Math.max(0, ...indices) + 1;
}

/** Returns undefined for a key that does not belong to this app's store. */
export function parseGeneration(key: string): number | undefined {
  const match = KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

/** Returns a generation that no stored key uses, committed or not. */
export function findUnusedGeneration(keys: readonly string[]): number {
  return getNextIndex(keys.flatMap((key) => parseGeneration(key) ?? []));
}

/** Returns the committed generations in ascending order. */
export function findCommittedGenerations(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.endsWith(COMMIT_MARKER_SUFFIX))
    .flatMap((key) => parseGeneration(key) ?? [])
    .sort((left, right) => left - right);
}
