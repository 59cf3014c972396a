import { loadSample, press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { getPlansWithItems, getSample, setFakeMode } from '../steps';

export const PREMIUM_SCENARIOS: Scenario[] = [
  {
    name: 'premium-paywall',
    sample: 'typical',
    async run({ page, capture }) {
      await page.evaluate(() => {
        const urls = { termsUrl: location.origin, privacyPolicyUrl: location.origin };
        Object.assign(globalThis.pairliftDev.services.config, urls);
      });
      await press(page, 'Settings', 'tab');
      await setFakeMode(page, 'billing', 'unreachable');
      await press(page, 'See Premium options');
      await capture('unreachable');
      await setFakeMode(page, 'billing', 'slow');
      await press(page, 'Retry');
      await capture('loading');
      await page.getByRole('button', { name: /^Subscribe/ }).waitFor();
      await capture('offer');
      await setFakeMode(page, 'billing', 'fail');
      await press(page, /^Subscribe/);
      await capture('failed');
      await setFakeMode(page, 'billing', 'success');
      await press(page, /^Subscribe/);
      await capture('purchased');
    },
  },
  {
    name: 'premium-locks',
    sample: 'newUser',
    overrides: {
      plans: getPlansWithItems('newUser', [
        { exerciseId: 'archer-push-up', reps: 8, rounds: 1 },
        { exerciseId: 'push-up', reps: 8, rounds: 1 },
      ]),
    },
    async run({ page, capture }) {
      await press(page, 'Start day 1');
      await capture('locked-exercise');
      await loadSample(page, 'newUser', {
        plans: getSample('newUser').plans.map((plan) => ({ ...plan, level: 'advanced' })),
      });
      await press(page, 'Start day 1');
      await capture('locked-plan');
      await loadSample(page, 'newUser');
      await setFakeMode(page, 'billing', 'pending');
      await press(page, 'Advanced', 'radio');
      await capture('locked-template');
      await press(page, /, premium$/);
      await press(page, /^Subscribe/);
      await capture('pending');
    },
  },
];
