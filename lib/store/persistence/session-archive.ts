import type { Session } from '@/lib/domain/session';

import { findSegmentIndices, getNextIndex, getSegmentKey } from './storage-keys';
import {
  countBytes,
  encodeValue,
  isOverwritable,
  readValue,
  type StorageFault,
  type StorageServices,
  writeText,
} from './stored-value';

// The recent Sessions are validated before Home is shown, and rewritten by every save.
const MAX_RECENT_BYTES = 400_000;
// Small enough that validating one archive does not delay a tap.
const SEGMENT_BYTES = 200_000;

/** Groups `sessions` in order; the last group is full, and the first holds the remainder. */
function splitBySize(sessions: readonly Session[]): Session[][] {
  const groups: Session[][] = [[]];
  let byteCount = 0;
  for (const session of [...sessions].reverse()) {
    if (byteCount >= SEGMENT_BYTES) {
      groups.unshift([]);
      byteCount = 0;
    }
    groups[0].unshift(session);
    byteCount += JSON.stringify(session).length;
  }
  return groups;
}

/** Keeps old Sessions under archive keys, because Android cannot read a value above about 2 MB. */
export class SessionArchive {
  /** The stored content of each archive that this launch has read or written. */
  private readonly sessionsByKey = new Map<string, Session[]>();
  private readonly unloadedIndices: number[];
  private nextIndex: number;

  constructor(
    private readonly services: StorageServices,
    private readonly collectionKey: string,
    storedKeys: readonly string[],
  ) {
    this.unloadedIndices = findSegmentIndices(storedKeys, collectionKey, 'archive');
    this.nextIndex = getNextIndex(this.unloadedIndices);
  }

  /** The caller must include the result in the next `write`, or it counts as deleted. */
  async load(): Promise<{ sessions: Session[]; faults: StorageFault[] }> {
    const sessions: Session[] = [];
    const faults: StorageFault[] = [];
    for (const index of this.unloadedIndices.splice(0)) {
      const key = getSegmentKey(this.collectionKey, 'archive', index);
      const result = await readValue(this.services, 'sessions', key);
      const archivedSessions = result.value ?? [];
      sessions.push(...archivedSessions);
      if (result.fault) faults.push(result.fault);
      if (!isOverwritable(result)) continue;
      this.sessionsByKey.set(key, archivedSessions);
      // A failed repair only repeats the quarantine at the next launch.
      if (result.fault) await this.writeArchive(key, archivedSessions).catch(() => undefined);
    }
    return { sessions, faults };
  }

  /** Stores `sessions`: edits to archived ones in their archives, and the rest under `recentKey`. */
  async write(recentKey: string, sessions: readonly Session[]): Promise<void> {
    const recentSessions = await this.updateArchives(sessions);
    let text = encodeValue(recentSessions);
    if (countBytes(text) > MAX_RECENT_BYTES) {
      // Archives are written first: an interruption leaves duplicates, which loading merges by id.
      const groups = splitBySize(recentSessions);
      text = encodeValue(groups.pop());
      for (const group of groups) {
        const key = getSegmentKey(this.collectionKey, 'archive', this.nextIndex);
        await this.writeArchive(key, group);
        this.nextIndex += 1;
      }
    }
    await writeText(this.services, recentKey, text);
  }

  /** Rewrites each archive whose Sessions changed, and returns the Sessions in no archive. */
  private async updateArchives(sessions: readonly Session[]): Promise<Session[]> {
    const sessionsById = new Map(sessions.map((session) => [session.id, session]));
    for (const [key, stored] of this.sessionsByKey) {
      if (stored.some((session) => sessionsById.get(session.id) !== session)) {
        const current = stored.flatMap((session) => sessionsById.get(session.id) ?? []);
        await this.writeArchive(key, current);
      }
      stored.forEach((session) => sessionsById.delete(session.id));
    }
    return [...sessionsById.values()];
  }

  private async writeArchive(key: string, sessions: Session[]): Promise<void> {
    await writeText(this.services, key, encodeValue(sessions));
    this.sessionsByKey.set(key, sessions);
  }
}
