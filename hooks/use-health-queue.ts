import { useCallback, useEffect, useRef } from 'react';

import { pushHealthQueue } from '@/lib/store/actions/health-sync';

import { useForegroundListener } from './use-foreground-listener';
import { useAction, useStore } from './use-store';

/** Pushes unsynced Sessions after launch, on foreground and whenever a Session is saved. */
export function useHealthQueue(): void {
  const isHistoryLoaded = useStore((state) => state.isHistoryLoaded);
  const sessionCount = useStore((state) => state.sessions.length);
  const push = useAction(pushHealthQueue);
  const lastRunRef = useRef(Promise.resolve());

  // Runs are chained, so that two triggers never push the same Session at once.
  const enqueueRun = useCallback(() => {
    lastRunRef.current = lastRunRef.current.then(() => push());
  }, [push]);

  useEffect(() => {
    if (isHistoryLoaded) enqueueRun();
  }, [enqueueRun, isHistoryLoaded, sessionCount]);

  useForegroundListener(enqueueRun);
}
