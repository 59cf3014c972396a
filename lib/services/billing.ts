import type { Entitlement, ProductId } from '@/lib/domain/entitlement';

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

export interface Product {
  id: ProductId;
  /** Formatted by the store in the user's currency; the only price that may be displayed. */
  displayPrice: string;
  /** The same price as a number, for comparing products. */
  price: number;
}

/** Every asynchronous method rejects with a `BillingError`. */
export interface Billing {
  /** As it reads inside a sentence: "the App Store" or "Google Play". */
  storeName: string;
  /** Resolves to at least one product. */
  getProducts(): Promise<Product[]>;
  /** A purchase that awaits approval or payment resolves to an Entitlement that is not premium. */
  purchase(productId: ProductId): Promise<Entitlement>;
  /** May ask for the store password, so it is called only from a button. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** `listener` runs when a purchase changes outside `purchase`. Returns the unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
  openSubscriptionSettings(productId: ProductId): Promise<void>;
}
