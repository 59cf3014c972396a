import type { UserData } from '@/lib/domain/user-data';

import { DAY_OFFSET_KEY, type DevServices } from './create-dev-services';
import type { SampleName } from './sample-data';
import { seedStorage } from './seed-storage';

/** Used by the developer panel and, through `globalThis.pairliftDev`, by browser automation. */
export interface DevControls {
  services: DevServices;
  /** Replaces all data and relaunches the app; `overrides` replaces whole collections. */
  loadSample(name: SampleName, overrides?: Partial<UserData>): Promise<void>;
  /** Moves the date and relaunches the app. */
  advanceDays(dayCount: number): Promise<void>;
}

declare global {
  var pairliftDev: DevControls;
  /** Set by browser automation to keep the panel's handle out of screenshots. */
  var isDevPanelHidden: boolean | undefined;
}

export function createDevControls(
  services: DevServices,
  relaunch: () => Promise<void>,
): DevControls {
  return {
    services,
    async loadSample(name, overrides) {
      const { createSampleData } = await import('./sample-data');
      const sample = createSampleData(name, services.clock.getLocalDate());
      await seedStorage(services, { ...sample, ...overrides });
      await relaunch();
    },
    async advanceDays(dayCount) {
      await services.storage.setItem(DAY_OFFSET_KEY, String(services.clock.dayOffset + dayCount));
      await relaunch();
    },
  };
}
