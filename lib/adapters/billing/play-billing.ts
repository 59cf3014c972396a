import moment from 'moment';
import { Linking } from 'react-native';
import { z } from 'zod';

import type { Entitlement, ProductId } from '@/lib/domain/entitlement';
import type { Billing } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/clock';
import type { StoreBillingModule } from '@/modules/store-billing';

import { createEntitlement, findProductId } from './owned-products';
import { STORE_PRODUCT_IDS, StoreClient, StoreError } from './store-client';

const RESPONSE_CODES = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const ERROR_CODES = {
  [RESPONSE_CODES.USER_CANCELED]: 'cancelled',
  [RESPONSE_CODES.FEATURE_NOT_SUPPORTED]: 'unavailable',
  [RESPONSE_CODES.SERVICE_DISCONNECTED]: 'unavailable',
  [RESPONSE_CODES.SERVICE_UNAVAILABLE]: 'unavailable',
  [RESPONSE_CODES.BILLING_UNAVAILABLE]: 'unavailable',
  [RESPONSE_CODES.ITEM_UNAVAILABLE]: 'unavailable',
  [RESPONSE_CODES.NETWORK_ERROR]: 'unavailable',
} as const;

const PURCHASED_STATE = 1;
const MIN_VALIDITY_DAYS = 7;

const purchasesReplySchema = z.object({
  purchases: z.array(
    z.object({
      token: z.string(),
      productIds: z.array(z.string()),
      state: z.int(),
      isAcknowledged: z.boolean(),
      purchasedAtMs: z.number(),
    }),
  ),
});

type PurchasesReply = z.infer<typeof purchasesReplySchema>;

/**
 * Play tells only a server when a subscription ends. The estimate bounds how long premium lasts
 * offline, and is not a renewal date to display.
 */
function estimateExpiryMs(productId: ProductId, purchasedAtMs: number, now: Date): number {
  if (productId === 'lifetime') return Infinity;
  const period = productId === 'monthly' ? 'months' : 'years';
  const elapsedPeriodCount = moment.utc(now).diff(moment.utc(purchasedAtMs), period);
  const nextRenewal = moment.utc(purchasedAtMs).add(elapsedPeriodCount + 1, period);
  return moment.max(nextRenewal, moment.utc(now).add(MIN_VALIDITY_DAYS, 'days')).valueOf();
}

export function createPlayBilling(
  nativeModule: StoreBillingModule | null,
  clock: Clock,
  packageName: string,
): Billing {
  const client = new StoreClient(nativeModule, ERROR_CODES);

  function acceptPurchases({ purchases }: PurchasesReply): Entitlement {
    const now = clock.getNow();
    const paidPurchases = purchases.filter(({ state }) => state === PURCHASED_STATE);
    // Play refunds a purchase that is not acknowledged within three days.
    paidPurchases
      .filter(({ isAcknowledged }) => !isAcknowledged)
      .forEach(({ token }) => client.finishPurchase(token));

    const ownedProducts = paidPurchases.flatMap(({ productIds, purchasedAtMs }) =>
      productIds
        .flatMap((storeProductId) => findProductId(storeProductId) ?? [])
        .map((productId) => ({
          productId,
          expiresAtMs: estimateExpiryMs(productId, purchasedAtMs, now),
        })),
    );
    return createEntitlement(ownedProducts, now);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return acceptPurchases(await client.getPurchases(purchasesReplySchema));
  }

  async function purchase(productId: ProductId): Promise<Entitlement> {
    try {
      return acceptPurchases(await client.purchase(productId, purchasesReplySchema));
    } catch (error) {
      const isAlreadyOwned =
        error instanceof StoreError && error.storeErrorCode === RESPONSE_CODES.ITEM_ALREADY_OWNED;
      if (isAlreadyOwned) return getEntitlement();
      throw error;
    }
  }

  return {
    storeName: 'Google Play',
    getProducts: () => client.getProducts(),
    getEntitlement,
    purchase,
    restore: getEntitlement,
    subscribeToUpdates: (listener) => client.subscribeToUpdates(listener),
    openSubscriptionSettings: (productId) =>
      Linking.openURL(
        `https://play.google.com/store/account/subscriptions?sku=${STORE_PRODUCT_IDS[productId]}&package=${packageName}`,
      ),
  };
}
