import { screen } from '@testing-library/react-native';

import type { FakeAdSlot } from '@/dev/ad-slot.fake';

import { buildPremiumEntitlement } from '../builders';
import { createTestServices } from '../create-test-services';
import { buildOneSetPlan, completeOneSetWorkout } from '../drivers/one-set-workout';
import { advanceTime, press, renderApp } from '../render-app';

const AD_SHEET_HEADING = { name: 'Workout saved' };

function renderWithAdMode(mode: FakeAdSlot['mode']) {
  const services = createTestServices();
  services.adSlot.mode = mode;
  return renderApp({ plans: [buildOneSetPlan()] }, services);
}

test.each(['slow', 'fail'] as const)('Home skips an ad in mode %s', async (mode) => {
  await renderWithAdMode(mode);

  await advanceTime(3000);

  expect(screen.queryByText('Ad placeholder')).toBeNull();
});

test('no ad is requested during a workout', async () => {
  const { adSlot } = await renderWithAdMode('placeholder');

  await completeOneSetWorkout();

  expect(adSlot.requestedPlacements).toEqual(['home']);
});

test('one ad follows Session Complete', async () => {
  const { adSlot } = await renderWithAdMode('placeholder');
  await completeOneSetWorkout();

  await press('Back to Home');

  expect(screen.getByRole('heading', AD_SHEET_HEADING)).toBeOnTheScreen();
  expect(adSlot.requestedPlacements).toEqual(['home', 'sessionComplete']);
});

test('a slow ad after Session Complete is skipped', async () => {
  await renderWithAdMode('slow');
  await completeOneSetWorkout();

  await press('Back to Home');
  await advanceTime(3000);

  expect(screen.queryByRole('heading', AD_SHEET_HEADING)).toBeNull();
});

test('no ad is requested for a premium user', async () => {
  const entitlement = buildPremiumEntitlement();
  const { adSlot } = await renderApp({ entitlement, plans: [buildOneSetPlan()] });

  await completeOneSetWorkout();
  await press('Back to Home');

  expect(adSlot.requestedPlacements).toEqual([]);
});

test('a bundled promotion opens the Paywall', async () => {
  await renderWithAdMode('promotion');

  await press('See Premium');

  expect(screen.getByRole('heading', { name: 'Pairlift Premium' })).toBeOnTheScreen();
});
