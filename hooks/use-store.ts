import { createContext, useCallback, useContext } from 'react';
import { useStore as useZustandStore } from 'zustand';

import type { Services } from '@/lib/services/services';
import type { AppStore } from '@/lib/store/create-app-store';
import type { StoreContext, StoreState } from '@/lib/store/store-context';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore must be called below AppStoreContext');
  return store;
}

/** `selector` must return a stored reference or a primitive; derive new objects with `useMemo`. */
export function useStore<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useZustandStore(useAppStore().api, selector);
}

/** Binds an action from `lib/store/actions/` to the store. The result is referentially stable. */
export function useAction<Arguments extends unknown[], Result>(
  action: (context: StoreContext, ...actionArguments: Arguments) => Result,
): (...actionArguments: Arguments) => Result {
  const store = useAppStore();
  return useCallback((...actionArguments) => action(store, ...actionArguments), [action, store]);
}

export function useServices(): Services {
  return useAppStore().services;
}
