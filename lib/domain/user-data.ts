import type { Checkpoint } from './checkpoint';
import { type Entitlement, NO_ENTITLEMENT } from './entitlement';
import type { Plan } from './plan';
import type { Profile } from './profile';
import type { Routine } from './routine';
import type { Session } from './session';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { WeightEntry } from './weight-entry';

/** Everything that is stored; each member is one collection. Values are never mutated. */
export interface UserData {
  /** In ascending `endedAt` order. */
  sessions: Session[];
  /** In creation order; at most one is active. */
  plans: Plan[];
  routines: Routine[];
  /** In ascending date order, one per date. */
  weightEntries: WeightEntry[];
  settings: Settings;
  entitlement: Entitlement;
  checkpoint: Checkpoint | null;
  profile: Profile | null;
}

export type CollectionName = keyof UserData;

export const EMPTY_USER_DATA: UserData = {
  sessions: [],
  plans: [],
  routines: [],
  weightEntries: [],
  settings: DEFAULT_SETTINGS,
  entitlement: NO_ENTITLEMENT,
  checkpoint: null,
  profile: null,
};
