import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/app/app';
import { PROMOTIONS } from '@/components/ads/promotions';
import { createBundledAdSlot } from '@/lib/adapters/ad-slot';
import { appConfig } from '@/lib/adapters/app-config';
import { createStoreBilling } from '@/lib/adapters/billing/store-billing';
import { systemClock } from '@/lib/adapters/clock';
import { createCuePlayer } from '@/lib/adapters/cue-player';
import { deviceFileTransfer } from '@/lib/adapters/file-transfer';
import { createHealthSync } from '@/lib/adapters/health-sync';
import { createNotifier } from '@/lib/adapters/notifier';
import { deviceStorage } from '@/lib/adapters/storage';
import { NativeTimePicker } from '@/lib/adapters/time-picker';
import type { Services } from '@/lib/services/services';

const services: Services = {
  config: appConfig,
  storage: deviceStorage,
  clock: systemClock,
  createId: randomUUID,
  cuePlayer: createCuePlayer(),
  fileTransfer: deviceFileTransfer,
  billing: createStoreBilling(systemClock),
  notifier: createNotifier(systemClock),
  healthSync: createHealthSync(systemClock),
  adSlot: createBundledAdSlot(PROMOTIONS, systemClock),
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
