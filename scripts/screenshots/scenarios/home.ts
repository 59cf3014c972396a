import { loadSample, press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { closeSheet, relaunchApp } from '../steps';

export const HOME_SCENARIOS: Scenario[] = [
  {
    name: 'home-plan',
    sample: 'typical',
    async run({ page, capture, captureScrolling }) {
      await captureScrolling('home');
      await press(page, /plan$/);
      await capture('plan-preview');
      await press(page, 'Restart this plan');
      await capture('switch-plan');
      await press(page, 'Cancel');
      await press(page, 'Back');
      await press(page, 'View exercises');
      await captureScrolling('day-detail');
      await press(page, /^Swap /);
      await capture('swap');
      await closeSheet(page);
      await press(page, /^Edit/);
      await press(page, /^Increase .* rounds/);
      await capture('day-editor');
      await press(page, 'Back');
      await capture('discard-edits');
      await press(page, 'Discard');
      await press(page, 'Back');
      await press(page, 'Day 17, locked');
      await capture('locked-day');
    },
  },
  {
    name: 'home-states',
    sample: 'restDay',
    async run({ page, capture }) {
      await capture('rest-day');
      await press(page, /^Day 4, /);
      await capture('rest-day-detail');
      await press(page, 'Skip rest day');
      await capture('skip-rest-day');
      await loadSample(page, 'typical');
      await relaunchApp(page, 8);
      await capture('adaptation-offer');
      await loadSample(page, 'newUser', { plans: [] });
      await capture('no-plan');
      await loadSample(page, 'freshInstall');
      await press(page, 'Skip');
      await capture('finish-profile');
    },
  },
];
