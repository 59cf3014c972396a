import { randomUUID } from 'node:crypto';

import { createFakeAdSlot } from '@/dev/ad-slot.fake';
import { createFakeBilling } from '@/dev/billing.fake';
import { createFakeCuePlayer } from '@/dev/cue-player.fake';
import { createFakeNotifier } from '@/dev/notifier.fake';
import { FakeTimePicker } from '@/dev/time-picker.fake';
import type { Entitlement } from '@/lib/domain/entitlement';
import type { Services } from '@/lib/services/services';

import { createTestClock } from './clock.fake';
import { createFakeFileTransfer } from './file-transfer.fake';
import { createFakeHealthSync } from './health.fake';
import { FakeStorage } from './storage.fake';

/** `ownedEntitlement` is what the store account already owns. */
export function createTestServices(ownedEntitlement?: Entitlement) {
  const clock = createTestClock();
  return {
    config: {
      version: '1.0.0',
      videoBaseUrl: 'https://videos.test/',
      privacyPolicyUrl: 'https://policies.test/privacy',
      termsUrl: 'https://policies.test/terms',
    } as Services['config'],
    storage: new FakeStorage(),
    clock,
    createId: randomUUID,
    cuePlayer: createFakeCuePlayer(),
    fileTransfer: createFakeFileTransfer(),
    billing: createFakeBilling(clock, ownedEntitlement),
    notifier: createFakeNotifier(),
    healthSync: createFakeHealthSync(),
    adSlot: createFakeAdSlot(),
    TimePicker: FakeTimePicker,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
