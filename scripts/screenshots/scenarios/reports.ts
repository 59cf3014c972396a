import { loadSample, press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import { closeSheet } from '../steps';

export const REPORTS_SCENARIOS: Scenario[] = [
  {
    name: 'reports-history',
    sample: 'typical',
    async run({ page, capture, captureScrolling }) {
      await press(page, 'Reports', 'tab');
      await captureScrolling('reports');
      await press(page, /See all .* entries/);
      await capture('weight-log');
      await press(page, /kg, Today/);
      await capture('weight-editor');
      await press(page, /^Date, /);
      await capture('date-picker');
      await closeSheet(page);
      await press(page, 'Back');
      await press(page, 'Back');
      await press(page, 'See all');
      await capture('personal-bests');
      await press(page, 'Back');
      await press(page, 'History');
      await capture('history');
      await press(page, /kcal/);
      await capture('session');
      await press(page, /×/);
      await capture('exercise-progress');
    },
  },
  {
    name: 'reports-extremes',
    sample: 'newUser',
    overrides: { weightEntries: [] },
    async run({ page, capture, captureScrolling }) {
      await press(page, 'Reports', 'tab');
      await captureScrolling('empty');
      await press(page, 'History');
      await capture('empty-history');
      await loadSample(page, 'tenYears');
      await press(page, /^See all 100/);
      await capture('routines');
      await press(page, 'Back');
      await press(page, 'Reports', 'tab');
      await capture('ten-years');
      await press(page, 'All', 'radio');
      await capture('ten-years-weight');
    },
  },
];
