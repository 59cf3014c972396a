import type { LocalDate } from '@/lib/domain/local-date';
import type { CollectionName, UserData } from '@/lib/domain/user-data';
import type { Services } from '@/lib/services/services';

import type { StorageIssue } from './persistence/generation';
import type { Repository } from './persistence/repository';

/** State that lasts for one launch and is never stored. */
export interface RuntimeState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** False until archived Sessions, which load after Home is shown, are in `sessions`. */
  isHistoryLoaded: boolean;
  /** What could not be loaded at launch. */
  storageIssues: StorageIssue[];
  /** Collections with stored data that this launch could not read. Outlives `storageIssues`. */
  unreadCollections: CollectionName[];
  /** True while Onboarding is shown: there is no Profile, or a collection was lost at launch. */
  needsOnboarding: boolean;
  /** True while changes exist only in memory because a write failed. */
  hasWriteError: boolean;
  today: LocalDate;
}

export type StoreState = UserData & RuntimeState;

/** The first parameter of every action in `lib/store/actions/`. */
export interface StoreContext {
  services: Services;
  repository: Repository;
  getState(): StoreState;
  /** Applies `changes` at once and queues a write of each collection among them. */
  update(changes: Partial<StoreState>): void;
}
