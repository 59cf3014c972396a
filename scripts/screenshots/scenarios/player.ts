import { advanceClock, press } from '@/e2e/support/app-page';

import type { Scenario } from '../scenario';
import {
  closeSheet,
  getPlansWithItems,
  getSample,
  openPlayer,
  pressPlayerControl,
  relaunchApp,
  setFakeMode,
} from '../steps';

const { settings } = getSample('typical');

export const PLAYER_SCENARIOS: Scenario[] = [
  {
    name: 'player-sets',
    sample: 'typical',
    overrides: {
      plans: getPlansWithItems('typical', [
        { exerciseId: 'goblet-squat', reps: 12, rounds: 1 },
        { exerciseId: 'side-plank', seconds: 30, rounds: 1 },
        { exerciseId: 'overhead-triceps-extension', reps: 10, rounds: 1 },
      ]),
      settings: { ...settings, restSec: 60 },
    },
    async run({ page, capture, captureScrolling }) {
      await openPlayer(page, 'Start day 14');
      await capture('warm-up');
      await pressPlayerControl(page, 'Skip warm-up');
      await pressPlayerControl(page, 'Start now');
      await advanceClock(page, 1500);
      await capture('reps');
      await page.route('**/*.mp4', (route) => route.fulfill({ body: '' }));
      await press(page, 'Show video');
      await capture('video-offline');
      await press(page, 'Show animation');
      await pressPlayerControl(page, /^(Change|Set) load/);
      await capture('load');
      await closeSheet(page);
      await pressPlayerControl(page, 'Swap exercise');
      await capture('swap');
      await closeSheet(page);
      await pressPlayerControl(page, 'Done');
      await capture('rest');
      await pressPlayerControl(page, 'Skip rest');
      await capture('timed');
      await pressPlayerControl(page, 'Pause');
      await capture('paused');
      await pressPlayerControl(page, 'Resume');
      await advanceClock(page, 600_000);
      await pressPlayerControl(page, 'Done');
      await capture('cool-down');
      await pressPlayerControl(page, 'Skip cool-down');
      await page.getByRole('button', { name: 'Back to Home' }).waitFor();
      await captureScrolling('complete');
      await setFakeMode(page, 'adSlot', 'promotion');
      await press(page, 'Back to Home');
      await capture('after-workout');
    },
  },
  {
    name: 'player-interrupted',
    sample: 'newUser',
    overrides: {
      settings: {
        ...settings,
        coachCharacter: 'male',
        warmUpEnabled: false,
        handsFreeEnabled: true,
      },
    },
    async run({ page, capture }) {
      await openPlayer(page, 'Start day 1');
      await advanceClock(page, 14_000);
      await capture('hands-free');
      await relaunchApp(page);
      await capture('resume-offer');
      await openPlayer(page, 'Resume');
      await pressPlayerControl(page, 'Quit workout');
      await capture('quit');
      await pressPlayerControl(page, 'Quit and save');
      await page.getByRole('button', { name: 'Back to Home' }).waitFor();
      await capture('incomplete');
    },
  },
  {
    name: 'player-last-day',
    sample: 'lastDay',
    overrides: {
      plans: getPlansWithItems('lastDay', [{ exerciseId: 'goblet-squat', reps: 20, rounds: 1 }]),
      settings: { ...settings, warmUpEnabled: false, coolDownEnabled: false },
    },
    async run({ page, capture, captureScrolling }) {
      await openPlayer(page, 'Start day 30');
      await pressPlayerControl(page, 'Start now');
      await advanceClock(page, 60_000);
      await pressPlayerControl(page, 'Done');
      await page.getByRole('button', { name: 'See your results' }).waitFor();
      await capture('complete');
      await press(page, 'See your results');
      await captureScrolling('plan-summary');
      await press(page, 'Back');
      await capture('finished-plan');
    },
  },
];
