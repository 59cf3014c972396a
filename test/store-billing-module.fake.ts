import type { StoreBillingModule } from '@/modules/store-billing';

export const STORE_PRODUCTS = [
  { id: 'pairlift.premium.lifetime', displayPrice: '79,99 €', price: 79.99 },
  { id: 'pairlift.premium.monthly', displayPrice: '5,99 €', price: 5.99 },
  { id: 'pairlift.premium.yearly', displayPrice: '34,99 €', price: 34.99 },
];

/** Tests set the replies that modules/store-billing/README.md documents. */
export function createFakeStoreBillingModule(): jest.Mocked<StoreBillingModule> {
  return {
    getProducts: jest.fn().mockResolvedValue({ products: STORE_PRODUCTS }),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
    finishPurchase: jest.fn().mockResolvedValue({}),
    syncPurchases: jest.fn().mockResolvedValue({}),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
}
