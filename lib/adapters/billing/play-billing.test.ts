import { Linking } from 'react-native';

import { NOW } from '@/test/builders';
import { createTestClock } from '@/test/clock.fake';
import { createFakeStoreBillingModule } from '@/test/store-billing-module.fake';

import { createPlayBilling } from './play-billing';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));

const PENDING_STATE = 2;

function buildPurchase({ purchasedAt = '2026-10-25T12:00:00.000Z', ...overrides } = {}) {
  return {
    token: 'token-1',
    productIds: ['pairlift.premium.monthly'],
    state: 1,
    isAcknowledged: true,
    purchasedAtMs: Date.parse(purchasedAt),
    ...overrides,
  };
}

function createBilling(purchaseOverrides: Record<string, unknown>[] = []) {
  const nativeModule = createFakeStoreBillingModule();
  nativeModule.getPurchases.mockResolvedValue({ purchases: purchaseOverrides.map(buildPurchase) });
  const billing = createPlayBilling(nativeModule, createTestClock(), 'com.pairlift.app');
  return { nativeModule, billing };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe('getEntitlement', () => {
  test('grants a monthly subscription until its next billing date', async () => {
    const { billing } = createBilling([{}]);

    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      productId: 'monthly',
      expiresAt: '2027-01-25T12:00:00.000Z',
      lastCheckedAt: NOW,
    });
  });

  test('grants a yearly subscription until its next anniversary', async () => {
    const { billing } = createBilling([
      { productIds: ['pairlift.premium.yearly'], purchasedAt: '2024-06-01T00:00:00.000Z' },
    ]);

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-06-01T00:00:00.000Z');
  });

  test('grants at least seven days when the billing date is closer', async () => {
    const { billing } = createBilling([{ purchasedAt: '2026-12-12T00:00:00.000Z' }]);

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-18T09:00:00.000Z');
  });

  test('gives the lifetime product no expiresAt', async () => {
    const { billing } = createBilling([{ productIds: ['pairlift.premium.lifetime'] }]);

    expect(await billing.getEntitlement()).toStrictEqual({
      premium: true,
      productId: 'lifetime',
      lastCheckedAt: NOW,
    });
  });

  test('revokes when a successful query is empty', async () => {
    const { billing } = createBilling();

    expect(await billing.getEntitlement()).toEqual({ premium: false, lastCheckedAt: NOW });
  });

  test('rejects instead of revoking when the query fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getPurchases.mockResolvedValue({ errorCode: 2, message: '' });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('acknowledges only the paid purchases that are unacknowledged', async () => {
    const { billing, nativeModule } = createBilling([
      { token: 'acknowledged' },
      { token: 'paid', isAcknowledged: false },
      { token: 'pending', isAcknowledged: false, state: PENDING_STATE },
    ]);

    await billing.getEntitlement();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['paid']]);
  });

  test('grants a purchase whose acknowledgement fails', async () => {
    const { billing, nativeModule } = createBilling([{ isAcknowledged: false }]);
    nativeModule.finishPurchase.mockResolvedValue({ errorCode: 12 });

    expect((await billing.getEntitlement()).premium).toBe(true);
  });
});

describe('purchase', () => {
  test('grants a paid purchase', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ purchases: [buildPurchase({ purchasedAt: NOW })] });

    expect((await billing.purchase('monthly')).expiresAt).toBe('2027-02-11T09:00:00.000Z');
  });

  test('resolves a pending purchase without premium', async () => {
    const { billing, nativeModule } = createBilling();
    const purchase = { ...buildPurchase(), state: PENDING_STATE };
    nativeModule.purchase.mockResolvedValue({ purchases: [purchase] });

    expect((await billing.purchase('monthly')).premium).toBe(false);
  });

  test('queries again after ITEM_ALREADY_OWNED', async () => {
    const { billing, nativeModule } = createBilling([{}]);
    nativeModule.purchase.mockResolvedValue({ errorCode: 7 });

    expect((await billing.purchase('monthly')).premium).toBe(true);
  });

  test.each([
    [1, 'cancelled'],
    [-2, 'unavailable'],
    [-1, 'unavailable'],
    [2, 'unavailable'],
    [3, 'unavailable'],
    [4, 'unavailable'],
    [12, 'unavailable'],
    [5, 'failed'],
    [6, 'failed'],
    [8, 'failed'],
  ])('maps response code %d to %s', async (errorCode, code) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue({ errorCode, message: null });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
  });
});

test('opens the Play page of the subscription', async () => {
  const { billing } = createBilling();

  await billing.openSubscriptionSettings('yearly');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=pairlift.premium.yearly&package=com.pairlift.app',
  );
});
