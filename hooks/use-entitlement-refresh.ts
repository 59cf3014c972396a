import { useEffect } from 'react';

import { refreshEntitlement } from '@/lib/store/actions/entitlement';

import { useForegroundListener } from './use-foreground-listener';
import { useAction, useServices, useStore } from './use-store';

// `setTimeout` overflows above about 24 days. Each check sets the next timer.
const MAX_TIMER_MS = 24 * 60 * 60 * 1000;

/** Checks the Entitlement on mount, on foreground, on a store update and at `expiresAt`. */
export function useEntitlementRefresh(): void {
  const { billing, clock } = useServices();
  const entitlement = useStore((state) => state.entitlement);
  const refresh = useAction(refreshEntitlement);

  useEffect(() => {
    void refresh();
    return billing.subscribeToUpdates(refresh);
  }, [billing, refresh]);

  useForegroundListener(refresh);

  useEffect(() => {
    if (!entitlement.premium || entitlement.expiresAt === undefined) return;
    const remainingMs = Date.parse(entitlement.expiresAt) - clock.getNow().getTime();
    if (remainingMs <= 0) return;
    const timeoutId = setTimeout(refresh, Math.min(remainingMs, MAX_TIMER_MS));
    return () => clearTimeout(timeoutId);
  }, [clock, entitlement, refresh]);
}
