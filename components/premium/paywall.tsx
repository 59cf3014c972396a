import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { usePremiumAccess } from '@/hooks/use-premium-access';

import { PaywallOffer } from './paywall-offer';
import { PaywallStatus } from './paywall-status';

interface PaywallProps {
  onClose: () => void;
  /** Runs after `onClose` when the user leaves the Paywall with premium. */
  onGranted?: () => void;
}

export function Paywall({ onClose, onGranted }: PaywallProps): ReactElement {
  const { isPremium } = usePremiumAccess();
  const [wasPremiumOnOpen] = useState(isPremium);

  function handleClose(): void {
    onClose();
    if (isPremium) onGranted?.();
  }

  return (
    <Sheet isOpen title="Pairlift Premium" onClose={handleClose}>
      {isPremium ? (
        <PaywallStatus isNewPurchase={!wasPremiumOnOpen} onContinue={handleClose} />
      ) : (
        <PaywallOffer />
      )}
    </Sheet>
  );
}
