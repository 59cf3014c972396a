import { type ReactElement, type ReactNode, useState } from 'react';

import {
  type PremiumOverlay,
  PremiumOverlayContext,
  SetPremiumOverlayContext,
} from '@/hooks/use-premium-overlay';

/**
 * Belongs above `SheetProvider`, which renders every sheet's content, so that a sheet
 * can open the Paywall. `PremiumOverlayHost` belongs below it.
 */
export function PremiumProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlay, setOverlay] = useState<PremiumOverlay | null>(null);

  return (
    <SetPremiumOverlayContext value={setOverlay}>
      <PremiumOverlayContext value={overlay}>{children}</PremiumOverlayContext>
    </SetPremiumOverlayContext>
  );
}
