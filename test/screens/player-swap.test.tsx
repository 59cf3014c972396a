import { screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';

import { buildPlan } from '../builders';
import type { TestServices } from '../create-test-services';
import { finishWorkout, startFirstSet } from '../drivers/player';
import { getStoredData, press, renderApp } from '../render-app';

async function openSwapSheet(): Promise<TestServices> {
  const items = [{ exerciseId: 'push-up', reps: 8, rounds: 2 }];
  const services = await renderApp({ plans: [buildPlan({ items })] });
  await startFirstSet();
  await press('Swap exercise');
  return services;
}

it('counts down to the replacement after a swap in the middle of a set', async () => {
  await openSwapSheet();

  await press('Swap');

  expect(screen.getByText('Get ready')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Push-Up, instructions' })).toBeNull();
});

it('logs every remaining round under an exercise of the same movement pattern', async () => {
  const services = await openSwapSheet();

  await press('Swap');
  await finishWorkout();

  const [{ sets }] = (await getStoredData(services)).sessions;
  const exercises = sets.map((set) => getExercise(set.exerciseId));
  expect(exercises.map(({ id }) => id)).not.toContain('push-up');
  expect(exercises.map(({ movementPattern }) => movementPattern)).toEqual([
    'horizontalPush',
    'horizontalPush',
  ]);
});

it('leaves later days alone after a swap for this day', async () => {
  const services = await openSwapSheet();

  await press('Swap');

  const [plan] = (await getStoredData(services)).plans;
  expect(plan.days[1].items[0].exerciseId).toBe('push-up');
});

it('changes later days after a swap for the rest of the plan', async () => {
  const services = await openSwapSheet();

  await press('Rest of plan', 'radio');
  await press('Swap');

  const [plan] = (await getStoredData(services)).plans;
  expect(plan.days[1].items[0].exerciseId).not.toBe('push-up');
});
