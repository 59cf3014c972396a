import { screen } from '@testing-library/react-native';

import { buildPlan } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  completeCurrentPhase,
  finishWorkout,
  getCounterLabel,
  openTodaysWorkout,
  startFirstSet,
} from '../drivers/player';
import {
  advanceTime,
  getStoredData,
  press,
  relaunchApp,
  renderApp,
  setAppState,
} from '../render-app';

const SIX_ITEMS = [
  'bodyweight-squat',
  'goblet-squat',
  'push-up',
  'bent-over-row',
  'floor-press',
  'dumbbell-biceps-curl',
].map((exerciseId) => ({ exerciseId, reps: 8, rounds: 1 }));

async function killDuringThirdItem(): Promise<TestServices> {
  const services = await renderApp({ plans: [buildPlan({ items: SIX_ITEMS })] });
  await startFirstSet();
  for (let phaseCount = 0; phaseCount < 4; phaseCount += 1) await completeCurrentPhase();
  return relaunchApp(services);
}

it('offers to resume at item 3 of 6 after a kill, without advancing the day', async () => {
  await killDuringThirdItem();

  expect(screen.getByText(/You stopped at Push-Up.\s+Exercise 3 of 6/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeOnTheScreen();
});

it('stores one complete Session for a workout that was resumed', async () => {
  const services = await killDuringThirdItem();

  await press('Resume');
  await finishWorkout();

  const { sessions, checkpoint } = await getStoredData(services);
  expect(sessions).toMatchObject([{ status: 'complete', completedItems: 6 }]);
  expect(checkpoint).toBeNull();
});

it('resumes paused, with the time that was left on backgrounding', async () => {
  const items = [{ exerciseId: 'plank', seconds: 30, rounds: 1 }];
  const services = await renderApp({ plans: [buildPlan({ items })] });
  await startFirstSet();
  await advanceTime(12_000);
  await setAppState('background');
  await relaunchApp(services);

  await press('Resume');
  await advanceTime(3_000);

  expect(getCounterLabel()).toBe('18 seconds left');
});

it('saves the checkpoint as incomplete on the date that the work was done', async () => {
  const services = await killDuringThirdItem();
  jest.setSystemTime(new Date('2027-01-14T09:00:00Z'));

  await press('Save as incomplete');

  const { sessions } = await getStoredData(services);
  expect(sessions).toMatchObject([
    { status: 'incomplete', completedItems: 2, localDate: '2027-01-11' },
  ]);
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

it('saves the checkpoint as incomplete, and says so, when another workout starts', async () => {
  const services = await killDuringThirdItem();

  await openTodaysWorkout();

  const { sessions } = await getStoredData(services);
  expect(sessions).toMatchObject([{ status: 'incomplete', completedItems: 2 }]);
  expect(
    screen.getByText('Your unfinished “Full body” was saved to your history'),
  ).toBeOnTheScreen();
});
