import { Linking } from 'react-native';
import { z } from 'zod';

import type { Entitlement, ProductId } from '@/lib/domain/entitlement';
import { type Billing, BillingError } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/clock';
import type { StoreBillingModule } from '@/modules/store-billing';

import { createEntitlement, findProductId, type OwnedProduct } from './owned-products';
import { StoreClient } from './store-client';

const ERROR_CODES = {
  userCancelled: 'cancelled',
  networkError: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'unavailable',
} as const;

/** Granted to a subscription that StoreKit lists although no known date of it is in the future. */
const FALLBACK_VALIDITY_MS = 3 * 24 * 60 * 60 * 1000;

const transactionSchema = z.object({
  token: z.string(),
  productId: z.string(),
  isVerified: z.boolean(),
  isRevoked: z.boolean(),
  isUpgraded: z.boolean(),
  expiresAtMs: z.number().optional(),
  graceEndsAtMs: z.number().optional(),
});

const transactionsReplySchema = z.object({
  current: z.array(transactionSchema),
  unfinished: z.array(transactionSchema),
  latest: z.array(transactionSchema),
});

const purchaseReplySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('success'), transaction: transactionSchema }),
  z.object({ status: z.literal('pending') }),
]);

type Transaction = z.infer<typeof transactionSchema>;

/** The result includes expired subscriptions. */
function getOwnedProducts(transactions: readonly Transaction[]): OwnedProduct[] {
  return transactions.flatMap((transaction) => {
    const { isVerified, isRevoked, isUpgraded, expiresAtMs = 0, graceEndsAtMs = 0 } = transaction;
    const productId = findProductId(transaction.productId);
    if (!productId || !isVerified || isRevoked || isUpgraded) return [];
    const endMs = productId === 'lifetime' ? Infinity : Math.max(expiresAtMs, graceEndsAtMs);
    return [{ productId, expiresAtMs: endMs }];
  });
}

function getUnexpiredProducts(transactions: readonly Transaction[], now: Date): OwnedProduct[] {
  return getOwnedProducts(transactions).filter(({ expiresAtMs }) => expiresAtMs > now.getTime());
}

export function createAppStoreBilling(
  nativeModule: StoreBillingModule | null,
  clock: Clock,
): Billing {
  const client = new StoreClient(nativeModule, ERROR_CODES);

  async function getEntitlement(): Promise<Entitlement> {
    const { current, unfinished, latest } = await client.getPurchases(transactionsReplySchema);
    unfinished
      .filter(({ isVerified }) => isVerified)
      .forEach(({ token }) => client.finishPurchase(token));

    const now = clock.getNow();
    const listedProducts = getOwnedProducts(current).map((product) =>
      product.expiresAtMs > now.getTime()
        ? product
        : { ...product, expiresAtMs: now.getTime() + FALLBACK_VALIDITY_MS },
    );
    if (listedProducts.length > 0) return createEntitlement(listedProducts, now);
    // StoreKit's cache is also empty on a restored device that has been offline since. An empty
    // answer therefore counts only if a query that needs the network succeeds.
    if (latest.length === 0) await client.getProducts();
    return createEntitlement(getUnexpiredProducts(latest, now), now);
  }

  async function purchase(productId: ProductId): Promise<Entitlement> {
    const reply = await client.purchase(productId, purchaseReplySchema);
    const now = clock.getNow();
    if (reply.status === 'pending') return createEntitlement([], now);

    const { transaction } = reply;
    if (transaction.isVerified) client.finishPurchase(transaction.token);
    const entitlement = createEntitlement(getUnexpiredProducts([transaction], now), now);
    if (!entitlement.premium) {
      throw new BillingError('failed', `Transaction ${transaction.token} is unverified or expired`);
    }
    return entitlement;
  }

  return {
    storeName: 'the App Store',
    getProducts: () => client.getProducts(),
    getEntitlement,
    purchase,
    async restore() {
      await client.call((store) => store.syncPurchases(), z.unknown());
      return getEntitlement();
    },
    subscribeToUpdates: (listener) => client.subscribeToUpdates(listener),
    openSubscriptionSettings: () => Linking.openURL('https://apps.apple.com/account/subscriptions'),
  };
}
