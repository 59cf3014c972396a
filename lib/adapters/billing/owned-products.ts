import { type Entitlement, PRODUCT_IDS, type ProductId } from '@/lib/domain/entitlement';

import { STORE_PRODUCT_IDS } from './store-client';

export interface OwnedProduct {
  productId: ProductId;
  /** `Infinity` for the lifetime product. */
  expiresAtMs: number;
}

export function findProductId(storeProductId: string): ProductId | undefined {
  return PRODUCT_IDS.find((id) => STORE_PRODUCT_IDS[id] === storeProductId);
}

/** The product that lasts longest decides the Entitlement. */
export function createEntitlement(ownedProducts: readonly OwnedProduct[], now: Date): Entitlement {
  const lastCheckedAt = now.toISOString();
  if (ownedProducts.length === 0) return { premium: false, lastCheckedAt };
  const { productId, expiresAtMs } = ownedProducts.reduce((longest, product) =>
    product.expiresAtMs > longest.expiresAtMs ? product : longest,
  );
  if (expiresAtMs === Infinity) return { premium: true, productId, lastCheckedAt };
  const expiresAt = new Date(expiresAtMs).toISOString();
  return { premium: true, productId, expiresAt, lastCheckedAt };
}
