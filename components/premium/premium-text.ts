import type { StatusTone } from '@/components/ui/status-tones';
import type { BillingOutcome } from '@/hooks/use-billing-operations';
import type { ProductId } from '@/lib/domain/entitlement';
import type { Product } from '@/lib/services/billing';

export const PRODUCT_TEXT = {
  monthly: { title: 'Monthly', period: 'per month', status: 'Monthly subscription' },
  yearly: { title: 'Yearly', period: 'per year', status: 'Yearly subscription' },
  lifetime: { title: 'Lifetime', period: 'one time', status: 'Lifetime unlock' },
} as const satisfies Record<ProductId, object>;

export function formatPurchaseLabel({ id, displayPrice }: Product): string {
  return id === 'lifetime'
    ? `Unlock for ${displayPrice}`
    : `Subscribe for ${displayPrice}/${id === 'monthly' ? 'month' : 'year'}`;
}

/** Both stores require the price, the period and the renewal terms beside the purchase button. */
export function formatDisclosure({ id, displayPrice }: Product, storeName: string): string {
  const terms =
    id === 'lifetime'
      ? `One payment of ${displayPrice} through ${storeName}. It doesn’t renew, and it doesn’t cancel an existing subscription.`
      : `Renews automatically at ${displayPrice} ${PRODUCT_TEXT[id].period} until you cancel in ${storeName}, at least 24 hours before it renews.`;
  return `${terms} Pairlift also works without Premium.`;
}

export function describeOutcome(
  outcome: BillingOutcome,
  storeName: string,
): { tone: StatusTone; message: string } {
  switch (outcome) {
    case 'pending':
      return {
        tone: 'info',
        message:
          'Your purchase is waiting for approval. Premium unlocks as soon as it’s confirmed.',
      };
    case 'cancelled':
      return { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' };
    case 'unavailable':
      return {
        tone: 'warning',
        message: `Can’t reach ${storeName}. Check your connection and try again.`,
      };
    case 'failed':
      return {
        tone: 'error',
        message: 'The purchase didn’t go through. Try again, or restore it if you were charged.',
      };
    case 'nothingToRestore':
      return { tone: 'info', message: 'No active purchase was found for this store account.' };
    case 'restoreFailed':
      return { tone: 'error', message: 'Your purchases couldn’t be restored. Please try again.' };
  }
}
