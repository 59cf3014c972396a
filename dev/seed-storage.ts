import { EMPTY_USER_DATA, type UserData } from '@/lib/domain/user-data';
import type { Services } from '@/lib/services/services';
import { createAppStore } from '@/lib/store/create-app-store';

/** Replaces what is stored through the app's own repository, as an earlier launch would have. */
export async function seedStorage(services: Services, data: Partial<UserData>): Promise<void> {
  await createAppStore(services).repository.replaceAll({ ...EMPTY_USER_DATA, ...data });
}

/** Returns what the next launch would load, archives included. */
export async function readStoredData(services: Services): Promise<UserData> {
  const store = createAppStore(services);
  await store.repository.load();
  await store.repository.loadArchives();
  return store.getState();
}
