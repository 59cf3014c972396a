import { seedStorage } from '@/dev/seed-storage';
import type { UserData } from '@/lib/domain/user-data';
import { loadArchivedSessions, loadUserData } from '@/lib/store/actions/lifecycle';
import { type AppStore, createAppStore } from '@/lib/store/create-app-store';

import { createTestServices } from './create-test-services';
import { FakeStorage } from './storage.fake';

/** Runs the store's launch sequence without any screen. */
export async function launchStore(storage: FakeStorage): Promise<AppStore> {
  const store = createAppStore({ ...createTestServices(), storage });
  await loadUserData(store);
  await loadArchivedSessions(store);
  await store.repository.save();
  return store;
}

export async function createSeededStorage(data: Partial<UserData>): Promise<FakeStorage> {
  const storage = new FakeStorage();
  await seedStorage({ ...createTestServices(), storage }, data);
  return storage.clone();
}

/** Runs `operation` once per storage mutation that it makes, killing the app at that point. */
export async function collectStatesAfterKills(
  initialStorage: FakeStorage,
  operation: (store: AppStore) => unknown,
) {
  const states = [];
  for (let mutationCount = 0; ; mutationCount += 1) {
    const storage = initialStorage.clone();
    const store = await launchStore(storage);
    storage.mutationLimit = storage.mutatedKeys.length + mutationCount;
    void operation(store);
    // FakeStorage settles within microtasks, so one macrotask runs everything up to the kill.
    await new Promise((resolve) => setImmediate(resolve));
    states.push((await launchStore(storage.clone())).getState());
    if (storage.mutatedKeys.length < storage.mutationLimit) return states;
  }
}
