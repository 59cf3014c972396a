import { createContext, useContext } from 'react';

import type { Ad } from '@/lib/services/ad-slot';

/** What is shown over the current screen; opening one overlay replaces the previous one. */
export type PremiumOverlay =
  | { kind: 'paywall'; onGranted?: () => void }
  | { kind: 'lockedPlan'; onGranted: () => void }
  | {
      kind: 'lockedItems';
      lockedItemCount: number;
      onGranted: () => void;
      /** Absent when every item is locked. */
      onStartWithout?: () => void;
    }
  | { kind: 'ad'; ad: Ad };

type SetPremiumOverlay = (overlay: PremiumOverlay | null) => void;

// Two contexts, so that opening an overlay does not render the screens that can open one.
export const PremiumOverlayContext = createContext<PremiumOverlay | null>(null);
export const SetPremiumOverlayContext = createContext<SetPremiumOverlay | null>(null);

export function useSetPremiumOverlay(): SetPremiumOverlay {
  const setOverlay = useContext(SetPremiumOverlayContext);
  if (!setOverlay) throw new Error('useSetPremiumOverlay must be called below PremiumProvider');
  return setOverlay;
}
