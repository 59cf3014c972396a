import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { type FakeHealthSync, HEALTH_MODES } from '@/test/health.fake';

import { AD_MODES, type FakeAdSlot } from './ad-slot.fake';
import { BILLING_MODES, type FakeBilling } from './billing.fake';
import { type FakeNotifier, NOTIFIER_MODES } from './notifier.fake';

const STORAGE_KEY = 'dev/fake-modes';

const modesSchema = z.object({
  billing: z.enum(BILLING_MODES),
  notifier: z.enum(NOTIFIER_MODES),
  healthSync: z.enum(HEALTH_MODES),
  adSlot: z.enum(AD_MODES),
});

export interface SwitchableServices {
  storage: KeyValueStorage;
  billing: FakeBilling;
  notifier: FakeNotifier;
  healthSync: FakeHealthSync;
  adSlot: FakeAdSlot;
}

/** The modes outlive a relaunch, so that launch behaviour can be tried in each of them. */
export function saveFakeModes(services: SwitchableServices): Promise<void> {
  const modes = {
    billing: services.billing.mode,
    notifier: services.notifier.mode,
    healthSync: services.healthSync.mode,
    adSlot: services.adSlot.mode,
  };
  return services.storage.setItem(STORAGE_KEY, JSON.stringify(modes));
}

export async function restoreFakeModes(services: SwitchableServices): Promise<void> {
  const text = await services.storage.getItem(STORAGE_KEY);
  const modes = modesSchema.safeParse(JSON.parse(text ?? 'null')).data;
  if (!modes) return;
  services.billing.mode = modes.billing;
  services.notifier.mode = modes.notifier;
  services.healthSync.mode = modes.healthSync;
  services.adSlot.mode = modes.adSlot;
}
