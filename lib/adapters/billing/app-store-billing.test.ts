import { NOW } from '@/test/builders';
import { createTestClock } from '@/test/clock.fake';
import { createFakeStoreBillingModule } from '@/test/store-billing-module.fake';

import { createAppStoreBilling } from './app-store-billing';

jest.mock('react-native', () => ({ Linking: {} }));

const PAST_MS = Date.parse('2027-01-10T00:00:00.000Z');

function buildTransaction(overrides = {}) {
  return {
    token: '2000000123',
    productId: 'pairlift.premium.monthly',
    isVerified: true,
    isRevoked: false,
    isUpgraded: false,
    expiresAtMs: Date.parse('2027-02-01T00:00:00.000Z'),
    ...overrides,
  };
}

function createBilling(transactions = {}) {
  const nativeModule = createFakeStoreBillingModule();
  const reply = { current: [], unfinished: [], latest: [], ...transactions };
  nativeModule.getPurchases.mockResolvedValue(reply);
  return { nativeModule, billing: createAppStoreBilling(nativeModule, createTestClock()) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe('getEntitlement', () => {
  test('grants a current subscription until its expiration', async () => {
    const { billing } = createBilling({ current: [buildTransaction()] });

    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      productId: 'monthly',
      expiresAt: '2027-02-01T00:00:00.000Z',
      lastCheckedAt: NOW,
    });
  });

  test('prefers the lifetime product, which has no expiresAt', async () => {
    const lifetime = { productId: 'pairlift.premium.lifetime', expiresAtMs: undefined };
    const { billing } = createBilling({
      current: [buildTransaction(), buildTransaction(lifetime)],
    });

    expect(await billing.getEntitlement()).toStrictEqual({
      premium: true,
      productId: 'lifetime',
      lastCheckedAt: NOW,
    });
  });

  test('grants a subscription until the end of its grace period', async () => {
    const graceEndsAtMs = Date.parse('2027-01-26T00:00:00.000Z');
    const { billing } = createBilling({
      current: [buildTransaction({ expiresAtMs: PAST_MS, graceEndsAtMs })],
    });

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-26T00:00:00.000Z');
  });

  test('grants three days to a listed subscription whose grace end is unreadable', async () => {
    const { billing } = createBilling({ current: [buildTransaction({ expiresAtMs: PAST_MS })] });

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-14T09:00:00.000Z');
  });

  test.each([
    { isVerified: false },
    { isRevoked: true },
    { isUpgraded: true },
    { productId: 'other.product' },
  ])('ignores a transaction with %j', async (overrides) => {
    const { billing } = createBilling({ current: [buildTransaction(overrides)] });

    expect((await billing.getEntitlement()).premium).toBe(false);
  });

  test('grants an unexpired latest transaction when the cache is empty', async () => {
    const { billing } = createBilling({ latest: [buildTransaction()] });

    expect((await billing.getEntitlement()).premium).toBe(true);
  });

  test('revokes offline when the latest transaction has expired', async () => {
    const { billing, nativeModule } = createBilling({
      latest: [buildTransaction({ expiresAtMs: PAST_MS })],
    });
    nativeModule.getProducts.mockResolvedValue({ errorCode: 'networkError' });

    expect((await billing.getEntitlement()).premium).toBe(false);
  });

  test('rejects as unavailable when the cache is empty and the store is unreachable', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getProducts.mockResolvedValue({ errorCode: 'networkError' });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('finishes only the verified unfinished transactions', async () => {
    const { billing, nativeModule } = createBilling({
      unfinished: [
        buildTransaction({ token: '1' }),
        buildTransaction({ token: '2', isVerified: false }),
      ],
    });

    await billing.getEntitlement();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['1']]);
  });
});

describe('purchase', () => {
  test('grants a verified transaction', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ status: 'success', transaction: buildTransaction() });

    expect(await billing.purchase('monthly')).toMatchObject({
      premium: true,
      productId: 'monthly',
    });
  });

  test('finishes a verified transaction', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ status: 'success', transaction: buildTransaction() });

    await billing.purchase('monthly');

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['2000000123']]);
  });

  test('rejects an unverified transaction as failed', async () => {
    const { billing, nativeModule } = createBilling();
    const transaction = buildTransaction({ isVerified: false });
    nativeModule.purchase.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'failed' });
  });

  test('resolves a pending purchase without premium', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ status: 'pending' });

    expect((await billing.purchase('monthly')).premium).toBe(false);
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'unavailable'],
    ['notAvailableInStorefront', 'unavailable'],
    ['productUnavailable', 'unavailable'],
    ['purchaseNotAllowed', 'unavailable'],
    ['other', 'failed'],
  ])('maps errorCode %s to %s', async (errorCode, code) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ errorCode, message: 'StoreKit error' });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
  });
});

describe('restore', () => {
  test('reads the transactions that the sync delivered', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.syncPurchases.mockImplementation(async () => {
      const current = [buildTransaction()];
      nativeModule.getPurchases.mockResolvedValue({ current, unfinished: [], latest: [] });
      return {};
    });

    expect((await billing.restore()).premium).toBe(true);
  });

  test('maps a dismissed password prompt to cancelled', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.syncPurchases.mockResolvedValue({ errorCode: 'userCancelled' });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});
