import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createCuePlayer } from '@/lib/adapters/cue-player';
import { deviceFileTransfer } from '@/lib/adapters/file-transfer';
import { deviceStorage } from '@/lib/adapters/storage';
import { type Entitlement, entitlementSchema } from '@/lib/domain/entitlement';
import type { Services } from '@/lib/services/services';
import { createFakeHealthSync, type FakeHealthSync } from '@/test/health.fake';

import { createFakeAdSlot, type FakeAdSlot } from './ad-slot.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { browserFileTransfer } from './browser-file-transfer';
import { browserStorage } from './browser-storage';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeNotifier, type FakeNotifier } from './notifier.fake';
import { FakeTimePicker } from './time-picker.fake';

export interface DevServices extends Services {
  clock: FakeClock;
  billing: FakeBilling;
  notifier: FakeNotifier;
  healthSync: FakeHealthSync;
  adSlot: FakeAdSlot;
}

export const DAY_OFFSET_KEY = 'dev/day-offset';

const isBrowser = Platform.OS === 'web';
const storage = isBrowser ? browserStorage : deviceStorage;

/** Lets a sandbox purchase outlive a reload, as it would in a real store account. */
async function readStoredEntitlement(): Promise<Entitlement | undefined> {
  const key = (await storage.getAllKeys()).find((candidate) => candidate.endsWith('/entitlement'));
  const text = key ? await storage.getItem(key) : null;
  return text ? entitlementSchema.safeParse(JSON.parse(text).data).data : undefined;
}

export async function createDevServices(): Promise<DevServices> {
  const clock = createFakeClock(Number(await storage.getItem(DAY_OFFSET_KEY)));
  const serverOrigin = isBrowser ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
  return {
    config: {
      version: Constants.expoConfig?.version ?? '',
      videoBaseUrl: `${serverOrigin}/videos/`,
    },
    storage,
    clock,
    createId: randomUUID,
    cuePlayer: createCuePlayer(),
    fileTransfer: isBrowser ? browserFileTransfer : deviceFileTransfer,
    billing: createFakeBilling(clock, await readStoredEntitlement()),
    notifier: createFakeNotifier(),
    healthSync: createFakeHealthSync(),
    adSlot: createFakeAdSlot(),
    TimePicker: FakeTimePicker,
  };
}
