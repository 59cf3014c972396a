import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

/** AsyncStorage uses localStorage in a browser, whose 5 MB cannot hold ten years of history. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
