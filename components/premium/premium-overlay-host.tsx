import { type ReactElement, useCallback, useContext } from 'react';

import { AdSheet } from '@/components/ads/ad-sheet';
import { PremiumOverlayContext, useSetPremiumOverlay } from '@/hooks/use-premium-overlay';

import { LockedItemsDialog } from './locked-items-dialog';
import { LockedPlanDialog } from './locked-plan-dialog';
import { Paywall } from './paywall';

export function PremiumOverlayHost(): ReactElement | null {
  const overlay = useContext(PremiumOverlayContext);
  const setOverlay = useSetPremiumOverlay();
  const closeOverlay = useCallback(() => setOverlay(null), [setOverlay]);

  switch (overlay?.kind) {
    case undefined:
      return null;
    case 'paywall':
      return <Paywall onClose={closeOverlay} onGranted={overlay.onGranted} />;
    case 'lockedPlan':
      return (
        <LockedPlanDialog
          onRenew={() => setOverlay({ kind: 'paywall', onGranted: overlay.onGranted })}
          onClose={closeOverlay}
        />
      );
    case 'lockedItems':
      return (
        <LockedItemsDialog
          lockedItemCount={overlay.lockedItemCount}
          onUnlock={() => setOverlay({ kind: 'paywall', onGranted: overlay.onGranted })}
          onStartWithout={overlay.onStartWithout}
          onClose={closeOverlay}
        />
      );
    case 'ad':
      return <AdSheet ad={overlay.ad} onClose={closeOverlay} />;
  }
}
