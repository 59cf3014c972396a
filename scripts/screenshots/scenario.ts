import type { Page } from '@playwright/test';

import type { SampleName } from '@/dev/sample-data';
import type { UserData } from '@/lib/domain/user-data';

export interface ScenarioContext {
  page: Page;
  /** Records what is on screen. */
  capture(stateName: string): Promise<void>;
  /** Records the frontmost scroll view from top to bottom. */
  captureScrolling(stateName: string): Promise<void>;
}

/** A path through the app that starts on a new page with its own storage. */
export interface Scenario {
  name: string;
  /** Absent for a fresh install. */
  sample?: SampleName;
  overrides?: Partial<UserData>;
  run(context: ScenarioContext): Promise<void>;
}
