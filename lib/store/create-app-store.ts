import { createStore, type StoreApi } from 'zustand';

import { EMPTY_USER_DATA } from '@/lib/domain/user-data';
import type { Services } from '@/lib/services/services';

import { COLLECTION_CODECS } from './persistence/collection-codecs';
import { COLLECTION_NAMES } from './persistence/generation';
import { Repository } from './persistence/repository';
import type { StoreContext, StoreState } from './store-context';

export interface AppStore extends StoreContext {
  api: StoreApi<StoreState>;
}

export function createAppStore(services: Services): AppStore {
  const api = createStore<StoreState>(() => ({
    ...EMPTY_USER_DATA,
    loadStatus: 'loading',
    isHistoryLoaded: false,
    storageIssues: [],
    needsOnboarding: true,
    hasWriteError: false,
    today: services.clock.getLocalDate(),
  }));

  const repository = new Repository(services, {
    getData: api.getState,
    onLoad: ({ data, issues }) =>
      api.setState({
        ...data,
        storageIssues: issues,
        needsOnboarding: !data.profile || issues.some(({ fault }) => fault !== 'partial'),
      }),
    onArchivesLoad: (archivedSessions, issues) =>
      api.setState(({ sessions, storageIssues }) => ({
        sessions:
          archivedSessions.length > 0
            ? COLLECTION_CODECS.sessions.merge(archivedSessions, sessions)
            : sessions,
        storageIssues: issues.length > 0 ? [...storageIssues, ...issues] : storageIssues,
        isHistoryLoaded: true,
      })),
    onReplace: (data) =>
      api.setState({
        ...data,
        isHistoryLoaded: true,
        storageIssues: [],
        needsOnboarding: !data.profile,
        hasWriteError: false,
      }),
    onWriteSettled: (hasWriteError) => api.setState({ hasWriteError }),
  });

  function update(changes: Partial<StoreState>): void {
    const previous = api.getState();
    const changedNames = COLLECTION_NAMES.filter(
      (name) => name in changes && changes[name] !== previous[name],
    );
    api.setState(changes);
    if (changedNames.length > 0) void repository.save(changedNames);
  }

  return { api, services, repository, getState: api.getState, update };
}
