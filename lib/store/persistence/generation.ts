import type { CollectionName, UserData } from '@/lib/domain/user-data';

import { type CollectionLocation, readCollection } from './collection-reader';
import { SessionArchive } from './session-archive';
import { getCollectionKey, getCommitMarkerKey, parseGeneration } from './storage-keys';
import { encodeValue, type StorageFault, type StorageServices, writeText } from './stored-value';

/**
 * The write order, which makes an interruption recoverable: a Session precedes the Plan that it
 * advances and the checkpoint that it replaces, and the Profile ends Onboarding.
 */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'sessions',
  'plans',
  'routines',
  'weightEntries',
  'settings',
  'entitlement',
  'checkpoint',
  'profile',
];

export interface StorageIssue {
  collection: CollectionName;
  fault: StorageFault;
}

export interface LoadResult {
  data: UserData;
  issues: StorageIssue[];
  namesToRewrite: CollectionName[];
}

/** One complete copy of the user's data in storage. */
export class Generation {
  readonly sessionArchive: SessionArchive;
  private readonly locations = new Map<CollectionName, CollectionLocation>();
  private isCommitted: boolean;

  constructor(
    private readonly services: StorageServices,
    private readonly index: number,
    private readonly storedKeys: readonly string[],
  ) {
    const sessionsKey = getCollectionKey(index, 'sessions');
    this.sessionArchive = new SessionArchive(services, sessionsKey, storedKeys);
    this.isCommitted = storedKeys.includes(getCommitMarkerKey(index));
  }

  async load(): Promise<LoadResult> {
    const issues: StorageIssue[] = [];
    const namesToRewrite: CollectionName[] = [];
    const read = async <Name extends CollectionName>(name: Name): Promise<UserData[Name]> => {
      const key = getCollectionKey(this.index, name);
      const loaded = await readCollection(this.services, name, key, this.storedKeys);
      this.locations.set(name, { writeKey: loaded.writeKey, mergedKeys: loaded.mergedKeys });
      issues.push(...loaded.faults.map((fault) => ({ collection: name, fault })));
      if (loaded.needsRewrite) namesToRewrite.push(name);
      return loaded.value;
    };
    const data = {
      sessions: await read('sessions'),
      plans: await read('plans'),
      routines: await read('routines'),
      weightEntries: await read('weightEntries'),
      settings: await read('settings'),
      entitlement: await read('entitlement'),
      checkpoint: await read('checkpoint'),
      profile: await read('profile'),
    };
    return { data, issues, namesToRewrite };
  }

  /** Writes the named collections in order, and rejects at the first that fails. */
  async write(names: readonly CollectionName[], data: UserData): Promise<void> {
    for (const name of COLLECTION_NAMES.filter((candidate) => names.includes(candidate))) {
      const location = this.locations.get(name);
      const key = location?.writeKey ?? getCollectionKey(this.index, name);
      if (name === 'sessions') await this.sessionArchive.write(key, data.sessions);
      else await writeText(this.services, key, encodeValue(data[name]));

      for (const mergedKey of location?.mergedKeys ?? []) {
        await this.services.storage.removeItem(mergedKey);
      }
      this.locations.set(name, { writeKey: key, mergedKeys: [] });
    }
  }

  /** Makes this the generation that the next launch reads. */
  async commit(): Promise<void> {
    if (this.isCommitted) return;
    await this.services.storage.setItem(getCommitMarkerKey(this.index), 'true');
    this.isCommitted = true;
  }

  async removeOtherGenerations(): Promise<void> {
    for (const key of await this.services.storage.getAllKeys()) {
      const generation = parseGeneration(key);
      if (generation !== undefined && generation !== this.index) {
        await this.services.storage.removeItem(key);
      }
    }
  }
}
