import type { ReactElement } from 'react';

import { HealthRationaleDialog } from '@/components/health/health-rationale-dialog';
import { PremiumOverlayHost } from '@/components/premium/premium-overlay-host';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useHealthQueue } from '@/hooks/use-health-queue';
import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useReminderTaps } from '@/hooks/use-reminder-taps';
import { useStore } from '@/hooks/use-store';

/** Mounted after the navigator, so that no platform service is called before Home is shown. */
export function ServiceHost(): ReactElement {
  const needsOnboarding = useStore((state) => state.needsOnboarding);

  return (
    <>
      {!needsOnboarding && <ServiceLifecycle />}
      <PremiumOverlayHost />
      <HealthRationaleDialog />
    </>
  );
}

/** Remounts after "Delete all data", which is how a purchase returns with the new Profile. */
function ServiceLifecycle(): null {
  useEntitlementRefresh();
  useReminderSync();
  useReminderTaps();
  useHealthQueue();
  return null;
}
