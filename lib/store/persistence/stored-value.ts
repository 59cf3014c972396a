import { z } from 'zod';

import { FORMAT_VERSION, migrateCollection } from '@/lib/domain/data-format';
import type { CollectionName, UserData } from '@/lib/domain/user-data';
import type { Services } from '@/lib/services/services';

import { COLLECTION_CODECS } from './collection-codecs';
import { getQuarantineKey } from './storage-keys';

export type StorageServices = Pick<Services, 'storage' | 'createId'>;

/**
 * - `unreadable`, `newerVersion`: the key is left untouched for a later launch.
 * - `corrupt`, `partial`: all or part of the text was invalid, and a copy is in quarantine.
 */
export type StorageFault = 'unreadable' | 'newerVersion' | 'corrupt' | 'partial';

export interface ReadResult<Value> {
  value?: Value;
  fault?: StorageFault;
}

// Android accepts a larger value and then fails every read of it.
const MAX_VALUE_BYTES = 1_900_000;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function isOverwritable({ fault }: ReadResult<unknown>): boolean {
  return fault !== 'unreadable' && fault !== 'newerVersion';
}

function decodeValue<Name extends CollectionName>(
  name: Name,
  text: string,
): ReadResult<UserData[Name]> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { fault: 'newerVersion' };
    const decoded = COLLECTION_CODECS[name].decode(migrateCollection(name, data, version));
    return { value: decoded.value, fault: decoded.isPartial ? 'partial' : undefined };
  } catch {
    return { fault: 'corrupt' };
  }
}

/** Reads a key that is known to exist. Never rejects. */
export async function readValue<Name extends CollectionName>(
  { storage, createId }: StorageServices,
  name: Name,
  key: string,
): Promise<ReadResult<UserData[Name]>> {
  const text = await storage.getItem(key).catch(() => null);
  // iOS answers null for an existing key after a failed read of its file.
  if (text === null) return { fault: 'unreadable' };

  const result = decodeValue(name, text);
  if (result.fault !== 'corrupt' && result.fault !== 'partial') return result;
  try {
    await storage.setItem(getQuarantineKey(key, createId()), text);
    return result;
  } catch {
    // Without a quarantined copy the original must not be overwritten.
    return { value: result.value, fault: 'unreadable' };
  }
}

export async function writeText(
  { storage }: StorageServices,
  key: string,
  text: string,
): Promise<void> {
  const byteCount = countBytes(text);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`);
  }
  await storage.setItem(key, text);
}
