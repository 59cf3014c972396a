import { createStore, type StoreApi } from 'zustand';

import { type CollectionName, EMPTY_USER_DATA } from '@/lib/domain/user-data';
import type { Services } from '@/lib/services/services';

import { COLLECTION_CODECS } from './persistence/collection-codecs';
import { COLLECTION_NAMES, type StorageIssue } from './persistence/generation';
import { Repository } from './persistence/repository';
import type { StoreContext, StoreState } from './store-context';
import { isOverwritable } from './persistence/stored-value';

export interface AppStore extends StoreContext {
  api: StoreApi<StoreState>;
}

function findUnreadCollections(issues: readonly StorageIssue[]): CollectionName[] {
  return issues.filter((issue) => !isOverwritable(issue)).map(({ collection }) => collection);
}

export function createAppStore(services: Services): AppStore {
  const api = createStore<StoreState>(() => ({
    ...EMPTY_USER_DATA,
    loadStatus: 'loading',
    isHistoryLoaded: false,
    storageIssues: [],
    unreadCollections: [],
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
        unreadCollections: findUnreadCollections(issues),
        needsOnboarding: !data.profile || issues.some(({ fault }) => fault !== 'partial'),
      }),
    onArchivesLoad: (archivedSessions, issues) =>
      api.setState(({ sessions, storageIssues, unreadCollections }) => ({
        sessions:
          archivedSessions.length > 0
            ? COLLECTION_CODECS.sessions.merge(archivedSessions, sessions)
            : sessions,
        storageIssues: issues.length > 0 ? [...storageIssues, ...issues] : storageIssues,
        unreadCollections: [...unreadCollections, ...findUnreadCollections(issues)],
        isHistoryLoaded: true,
      })),
    onReplace: (data) =>
      api.setState({
        ...data,
        isHistoryLoaded: true,
        storageIssues: [],
        unreadCollections: [],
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
