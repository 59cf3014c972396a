import { useCallback, useRef } from 'react';

import { loadAd } from '@/lib/store/actions/ads';

import { useSetPremiumOverlay } from './use-premium-overlay';
import { useAction } from './use-store';

/** The result is called on leaving Session Complete, and shows at most one ad per Session. */
export function useSessionCompleteAd(): (sessionId: string) => void {
  const requestAd = useAction(loadAd);
  const setOverlay = useSetPremiumOverlay();
  const lastSessionIdRef = useRef<string>(undefined);

  return useCallback(
    (sessionId) => {
      if (lastSessionIdRef.current === sessionId) return;
      lastSessionIdRef.current = sessionId;
      void requestAd('sessionComplete').then((ad) => {
        if (ad) setOverlay({ kind: 'ad', ad });
      });
    },
    [requestAd, setOverlay],
  );
}
