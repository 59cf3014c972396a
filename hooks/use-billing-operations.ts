import { useState } from 'react';

import type { ProductId } from '@/lib/domain/entitlement';
import { BillingError, type BillingErrorCode } from '@/lib/services/billing';
import { purchaseProduct, restorePurchases } from '@/lib/store/actions/entitlement';

import { useAction } from './use-store';

export type BillingOutcome = BillingErrorCode | 'pending' | 'nothingToRestore' | 'restoreFailed';

interface BillingOperations {
  activeOperation: 'purchase' | 'restore' | null;
  /** How the last operation ended, unless it granted premium. */
  outcome: BillingOutcome | null;
  purchase: (productId: ProductId) => Promise<void>;
  restore: () => Promise<void>;
}

function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

export function useBillingOperations(): BillingOperations {
  const purchaseInStore = useAction(purchaseProduct);
  const restoreFromStore = useAction(restorePurchases);
  const [activeOperation, setActiveOperation] = useState<'purchase' | 'restore' | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function purchase(productId: ProductId): Promise<void> {
    setActiveOperation('purchase');
    setOutcome(null);
    try {
      if (!(await purchaseInStore(productId))) setOutcome('pending');
    } catch (error) {
      setOutcome(getErrorCode(error));
    }
    setActiveOperation(null);
  }

  async function restore(): Promise<void> {
    setActiveOperation('restore');
    setOutcome(null);
    try {
      if (!(await restoreFromStore())) setOutcome('nothingToRestore');
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'cancelled') setOutcome(code === 'failed' ? 'restoreFailed' : code);
    }
    setActiveOperation(null);
  }

  return { activeOperation, outcome, purchase, restore };
}
