import { type CollectionName, EMPTY_USER_DATA, type UserData } from '@/lib/domain/user-data';

import { COLLECTION_CODECS } from './collection-codecs';
import { findSegmentIndices, getNextIndex, getSegmentKey } from './storage-keys';
import { isOverwritable, readValue, type StorageFault, type StorageServices } from './stored-value';

export interface CollectionLocation {
  /** The collection's own key, or a new overflow key when that one must not be overwritten. */
  writeKey: string;
  /** Overflow keys that were merged at launch; the next write makes them obsolete. */
  mergedKeys: string[];
}

export interface LoadedCollection<Value> extends CollectionLocation {
  value: Value;
  faults: StorageFault[];
  /** True when the stored text differs from `value` and may be replaced. */
  needsRewrite: boolean;
}

/** Reads one collection and merges in its overflow segments, oldest first. */
export async function readCollection<Name extends CollectionName>(
  services: StorageServices,
  name: Name,
  collectionKey: string,
  storedKeys: readonly string[],
): Promise<LoadedCollection<UserData[Name]>> {
  const main = storedKeys.includes(collectionKey)
    ? await readValue(services, name, collectionKey)
    : {};
  let value = main.value ?? EMPTY_USER_DATA[name];
  const faults = main.fault ? [main.fault] : [];
  const mergedKeys: string[] = [];

  const overflowIndices = findSegmentIndices(storedKeys, collectionKey, 'overflow');
  for (const index of overflowIndices) {
    const key = getSegmentKey(collectionKey, 'overflow', index);
    const overflow = await readValue(services, name, key);
    if (overflow.value !== undefined) value = COLLECTION_CODECS[name].merge(value, overflow.value);
    if (overflow.fault) faults.push(overflow.fault);
    if (isOverwritable(overflow)) mergedKeys.push(key);
  }

  if (isOverwritable(main)) {
    const needsRewrite = main.fault !== undefined || mergedKeys.length > 0;
    return { value, faults, mergedKeys, writeKey: collectionKey, needsRewrite };
  }
  const writeKey = getSegmentKey(collectionKey, 'overflow', getNextIndex(overflowIndices));
  return { value, faults, mergedKeys, writeKey, needsRewrite: false };
}
