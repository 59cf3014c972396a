import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { FakeBilling } from '@/dev/billing.fake';
import { NO_ENTITLEMENT } from '@/lib/domain/entitlement';

import { buildPremiumEntitlement } from '../builders';
import { createTestServices } from '../create-test-services';
import { buyPremium, SUBSCRIBE_LABEL } from '../drivers/paywall';
import { advanceTime, getStoredData, openTab, press, renderApp } from '../render-app';

async function openPaywall(mode: FakeBilling['mode'] = 'success') {
  const services = await renderApp();
  await openTab('Settings');
  services.billing.mode = mode;
  await press('See Premium options');
  return services;
}

describe('the offer', () => {
  test.each(['Monthly, $4.99 per month', 'Yearly, $29.99 per year', 'Lifetime, $69.99 one time'])(
    'lists %s',
    async (name) => {
      await openPaywall();

      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    },
  );

  test('discloses the renewal terms of the selected product', async () => {
    await openPaywall();

    await press(/^Monthly/, 'radio');

    expect(screen.getByText(/^Renews automatically at \$4\.99 per month/)).toBeOnTheScreen();
  });

  test('links to the configured terms', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPaywall();

    await press('Terms of Use', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://policies.test/terms');
  });

  test('shows no price while the store is slow', async () => {
    await openPaywall('slow');

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('loads the prices on Retry after the store was unreachable', async () => {
    const { billing } = await openPaywall('unreachable');
    expect(screen.getByText('Can’t reach the App Store')).toBeOnTheScreen();

    billing.mode = 'success';
    await press('Retry');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('stores the Entitlement of the selected product', async () => {
    const services = await openPaywall();

    await press(/^Lifetime/, 'radio');
    await press('Unlock for $69.99');

    expect((await getStoredData(services)).entitlement).toMatchObject({
      premium: true,
      productId: 'lifetime',
    });
  });

  test('disables the button while it is in progress', async () => {
    const { billing } = await openPaywall();
    billing.mode = 'slow';

    await press(SUBSCRIBE_LABEL);

    expect(screen.getByRole('button', { name: 'Confirming…' })).toBeDisabled();
  });

  test('completes after the Paywall was closed', async () => {
    const { billing } = await openPaywall();
    billing.mode = 'slow';
    await press(SUBSCRIBE_LABEL);
    await press('Close');

    await advanceTime(3000);

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['fail', /^The purchase didn’t go through/],
    ['unreachable', /^Can’t reach the App Store/],
    ['pending', /^Your purchase is waiting for approval/],
  ] as const)('in mode %s is explained and grants nothing', async (mode, message) => {
    const services = await openPaywall();
    services.billing.mode = mode;

    await press(SUBSCRIBE_LABEL);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await getStoredData(services)).entitlement.premium).toBe(false);
  });

  test('unlocks when a pending one is approved', async () => {
    const { billing } = await openPaywall('pending');
    await press(SUBSCRIBE_LABEL);

    await act(async () => billing.grantProduct('yearly'));

    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('is not overwritten by an older entitlement check', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 3000, NO_ENTITLEMENT)));
    await renderApp({}, services);
    await openTab('Settings');
    await press('See Premium options');
    await buyPremium();

    await advanceTime(3000);

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('restores a purchase that the launch check could not reach', async () => {
    const services = createTestServices(buildPremiumEntitlement());
    services.billing.mode = 'unreachable';
    await renderApp({}, services);
    await openTab('Settings');

    services.billing.mode = 'success';
    await press('Restore purchases');

    expect(screen.getByText('Lifetime unlock')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderApp();
    await openTab('Settings');

    await press('Restore purchases');

    expect(screen.getByText(/^No active purchase was found/)).toBeOnTheScreen();
  });

  test('opens the store page of a subscription', async () => {
    const entitlement = buildPremiumEntitlement({ productId: 'yearly' });
    const { billing } = await renderApp({ entitlement });
    await openTab('Settings');

    await press('Manage subscription');

    expect(billing.settingsOpenCount).toBe(1);
  });

  test('offers a subscriber no second product', async () => {
    await renderApp({ entitlement: buildPremiumEntitlement({ productId: 'monthly' }) });
    await openTab('Settings');

    await press('Premium is active');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Premium options')).toBeNull();
  });
});
