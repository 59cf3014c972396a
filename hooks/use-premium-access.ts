import { useCallback } from 'react';

import { hasPremium } from '@/lib/domain/entitlement';
import { getIsPremium } from '@/lib/store/actions/entitlement';

import { useSetPremiumOverlay } from './use-premium-overlay';
import { useAction, useServices, useStore } from './use-store';

interface PremiumAccess {
  isPremium: boolean;
  /** Runs `onGranted` at once for a premium user, and otherwise after a purchase on the Paywall. */
  requirePremium: (onGranted?: () => void) => void;
}

export function usePremiumAccess(): PremiumAccess {
  const { clock } = useServices();
  const isPremium = useStore((state) => hasPremium(state.entitlement, clock.getNow()));
  const checkIsPremium = useAction(getIsPremium);
  const setOverlay = useSetPremiumOverlay();

  const requirePremium = useCallback(
    (onGranted?: () => void) => {
      if (checkIsPremium()) onGranted?.();
      else setOverlay({ kind: 'paywall', onGranted });
    },
    [checkIsPremium, setOverlay],
  );

  return { isPremium, requirePremium };
}
