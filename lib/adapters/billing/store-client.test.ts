import { z } from 'zod';

import { createFakeStoreBillingModule, STORE_PRODUCTS } from '@/test/store-billing-module.fake';

import { StoreClient } from './store-client';

function createClient() {
  const nativeModule = createFakeStoreBillingModule();
  return { nativeModule, client: new StoreClient(nativeModule, {}) };
}

beforeEach(() => jest.useFakeTimers());

test('returns the products in display order with the store prices', async () => {
  const { client } = createClient();

  expect(await client.getProducts()).toEqual([
    { id: 'monthly', displayPrice: '5,99 €', price: 5.99 },
    { id: 'yearly', displayPrice: '34,99 €', price: 34.99 },
    { id: 'lifetime', displayPrice: '79,99 €', price: 79.99 },
  ]);
});

test('omits a product that the store does not list', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.getProducts.mockResolvedValue({ products: [STORE_PRODUCTS[0]] });

  expect((await client.getProducts()).map(({ id }) => id)).toEqual(['lifetime']);
});

test('maps an empty product list to unavailable', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.getProducts.mockResolvedValue({ products: [] });

  await expect(client.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
});

test('maps a missing native module to unavailable', async () => {
  const client = new StoreClient(null, {});

  await expect(client.getPurchases(z.unknown())).rejects.toMatchObject({ code: 'unavailable' });
});

test('maps a malformed reply to failed', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.getProducts.mockResolvedValue({ products: [{ id: 7 }] });

  await expect(client.getProducts()).rejects.toMatchObject({ code: 'failed' });
});

test('maps a native exception to failed', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.purchase.mockRejectedValue(new Error('ERR_MISSING_ACTIVITY'));

  await expect(client.purchase('yearly', z.unknown())).rejects.toMatchObject({ code: 'failed' });
});

test('maps a query without a reply for 15 s to unavailable', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.getProducts.mockReturnValue(new Promise(() => undefined));

  const result = client.getProducts().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'unavailable' });
});

test('waits for the purchase sheet without a timeout', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.purchase.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ status: 'pending' }), 600_000)),
  );

  const result = client.purchase('yearly', z.unknown());
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await result).toEqual({ status: 'pending' });
});

test('rejects a second purchase while one is in progress', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.purchase.mockReturnValue(new Promise(() => undefined));
  void client.purchase('yearly', z.unknown());

  await expect(client.purchase('monthly', z.unknown())).rejects.toMatchObject({ code: 'failed' });
});

test('allows a purchase after a failed one', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.purchase.mockResolvedValueOnce({ errorCode: 6 }).mockResolvedValue({});
  await client.purchase('yearly', z.unknown()).catch(() => undefined);

  expect(await client.purchase('yearly', z.unknown())).toEqual({});
});

test('passes the lifetime product as a one-time purchase', async () => {
  const { client, nativeModule } = createClient();
  nativeModule.purchase.mockResolvedValue({});

  await client.purchase('lifetime', z.unknown());

  expect(nativeModule.purchase).toHaveBeenCalledWith('pairlift.premium.lifetime', false);
});

test('forwards native update events', () => {
  const { client, nativeModule } = createClient();
  const listener = jest.fn();
  client.subscribeToUpdates(listener);

  nativeModule.addListener.mock.calls[0][1]();

  expect(listener).toHaveBeenCalledTimes(1);
});
