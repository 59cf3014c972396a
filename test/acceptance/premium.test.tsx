import { screen } from '@testing-library/react-native';

import { buyPremium } from '../drivers/paywall';
import { press, renderApp } from '../render-app';

test('acceptance 11: an advanced plan opens the Paywall, and a purchase unlocks it and removes ads', async () => {
  await renderApp();
  expect(screen.getByText('Ad placeholder')).toBeOnTheScreen();

  await press('Advanced', 'radio');
  await press(/Advanced plan, premium$/);
  expect(screen.getByRole('heading', { name: 'Pairlift Premium' })).toBeOnTheScreen();

  await buyPremium();
  expect(screen.getByRole('button', { name: 'Start this plan' })).toBeOnTheScreen();

  await press('Back');
  expect(screen.getByRole('button', { name: /Advanced plan$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Ad placeholder')).toBeNull();
});
