import moment from 'moment';

import { type Entitlement, hasPremium, type ProductId } from '@/lib/domain/entitlement';
import { type Billing, BillingError, type Product } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/clock';

export const BILLING_MODES = [
  'success',
  'cancel',
  'slow',
  'unreachable',
  'pending',
  'fail',
] as const;

const SLOW_DELAY_MS = 3000;

const PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '$4.99', price: 4.99 },
  { id: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { id: 'lifetime', displayPrice: '$69.99', price: 69.99 },
];

export interface FakeBilling extends Billing {
  mode: (typeof BILLING_MODES)[number];
  settingsOpenCount: number;
  /** Completes a purchase outside the app, as the approval of a pending one does. */
  grantProduct(productId: ProductId): void;
  /** Ends the purchase, as a lapse or a refund does. */
  revokeProduct(): void;
}

/** `initialEntitlement` is what the sandbox account already owns. */
export function createFakeBilling(clock: Clock, initialEntitlement?: Entitlement): FakeBilling {
  const listeners = new Set<() => void>();
  let ownedEntitlement = initialEntitlement;

  function createEntitlement(productId: ProductId): Entitlement {
    const now = clock.getNow();
    const entitlement = { premium: true, productId, lastCheckedAt: now.toISOString() };
    if (productId === 'lifetime') return entitlement;
    const period = productId === 'monthly' ? 'month' : 'year';
    return { ...entitlement, expiresAt: moment.utc(now).add(1, period).toISOString() };
  }

  function readEntitlement(): Entitlement {
    const now = clock.getNow();
    const lastCheckedAt = now.toISOString();
    return ownedEntitlement && hasPremium(ownedEntitlement, now)
      ? { ...ownedEntitlement, lastCheckedAt }
      : { premium: false, lastCheckedAt };
  }

  async function connectToStore(): Promise<void> {
    if (billing.mode === 'unreachable') {
      throw new BillingError('unavailable', 'Fake billing mode is "unreachable"');
    }
    if (billing.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return readEntitlement();
  }

  const billing: FakeBilling = {
    storeName: 'the App Store',
    mode: 'success',
    settingsOpenCount: 0,
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await connectToStore();
      const { mode } = billing;
      if (mode === 'cancel') throw new BillingError('cancelled', 'Fake billing mode is "cancel"');
      if (mode === 'fail') throw new BillingError('failed', 'Fake billing mode is "fail"');
      if (mode !== 'pending') ownedEntitlement = createEntitlement(productId);
      return readEntitlement();
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionSettings() {
      billing.settingsOpenCount += 1;
    },
    grantProduct(productId) {
      ownedEntitlement = createEntitlement(productId);
      listeners.forEach((listener) => listener());
    },
    revokeProduct() {
      ownedEntitlement = undefined;
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}
