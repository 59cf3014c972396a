import { press } from '../render-app';

export const SUBSCRIBE_LABEL = 'Subscribe for $29.99/year';

/** Buys the preselected product on the open Paywall and leaves the Paywall. */
export async function buyPremium(): Promise<void> {
  await press(SUBSCRIBE_LABEL);
  await press('Continue');
}
