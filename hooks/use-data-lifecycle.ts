import { useEffect } from 'react';

import { loadArchivedSessions, refreshToday } from '@/lib/store/actions/lifecycle';

import { useForegroundListener } from './use-foreground-listener';
import { useAction } from './use-store';

// Polling notices midnight, a time-zone change and a manual clock change alike.
const DATE_CHECK_INTERVAL_MS = 30_000;

/** Mounted with the first screen: loads the archived Sessions and keeps `today` current. */
export function useDataLifecycle(): void {
  const loadArchives = useAction(loadArchivedSessions);
  const refreshDate = useAction(refreshToday);

  useEffect(() => {
    void loadArchives();
  }, [loadArchives]);

  useForegroundListener(refreshDate);
  useEffect(() => {
    const intervalId = setInterval(refreshDate, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshDate]);
}
