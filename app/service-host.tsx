import type { ReactElement } from 'react';

import { HealthRationaleDialog } from '@/components/health/health-rationale-dialog';
import { PremiumOverlayHost } from '@/components/premium/premium-overlay-host';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useHealthQueue } from '@/hooks/use-health-queue';
import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useReminderTaps } from '@/hooks/use-reminder-taps';
import { useStore } from '@/hooks/use-store';

/** Mounted after the navigator, so that no platform service is called before the first screen. */
export function ServiceHost(): ReactElement {
  const needsOnboarding = useStore((state) => state.needsOnboarding);
  // Also runs during Onboarding, which is how "Delete all data" cancels the reminders.
  useReminderSync();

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
  useReminderTaps();
  useHealthQueue();
  return null;
}
