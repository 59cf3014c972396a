import { fireEvent, screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';
import { buildPlan } from '@/test/builders';
import type { TestServices } from '@/test/create-test-services';
import { getStoredData, press, renderApp } from '@/test/render-app';

it('previews a later day without offering to start it', async () => {
  await renderApp();

  await press('Day 3, locked');

  expect(screen.getByText('Unlocks when you finish day 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start workout' })).toBeNull();
});

it('offers to repeat a finished day', async () => {
  await renderApp({ plans: [buildPlan({ currentDay: 2 })] });

  await press('Day 1, done');

  expect(screen.getByRole('button', { name: 'Repeat workout' })).toBeOnTheScreen();
});

it('shows the amount per side of a unilateral exercise', async () => {
  await renderApp({
    plans: [buildPlan({ items: [{ exerciseId: 'side-plank', seconds: 30, rounds: 2 }] })],
  });

  await press('View exercises');

  expect(screen.getByText('30 s each side · 2 rounds')).toBeOnTheScreen();
});

describe('swapping', () => {
  async function openSwapSheet() {
    const services = await renderApp({ plans: [buildPlan({ currentDay: 2 })] });
    await press('View exercises');
    await press('Swap Push-Up');
    return services;
  }

  async function countPushUpDays(services: TestServices) {
    const [{ days }] = (await getStoredData(services)).plans;
    return days.filter((day) => day.items.some((item) => item.exerciseId === 'push-up')).length;
  }

  it('changes one of the 23 training days by default', async () => {
    const services = await openSwapSheet();

    await press('Swap');

    expect(await countPushUpDays(services)).toBe(22);
  });

  it('picks a free exercise of the same muscle group and pattern', async () => {
    const services = await openSwapSheet();

    await press('Swap');

    const [{ days }] = (await getStoredData(services)).plans;
    const { muscleGroups, movementPattern, premium } = getExercise(days[1].items[1].exerciseId);
    expect([muscleGroups[0], movementPattern, premium]).toEqual(['chest', 'horizontalPush', false]);
  });

  it('for the rest of the plan leaves only the finished day unchanged', async () => {
    const services = await openSwapSheet();

    await press('Rest of plan', 'radio');
    await press('Swap');

    expect(await countPushUpDays(services)).toBe(1);
  });

  it('remembers "Never show this"', async () => {
    const services = await openSwapSheet();

    fireEvent(screen.getByRole('switch', { name: 'Never show this' }), 'valueChange', true);
    await press('Swap');

    expect((await getStoredData(services)).settings.hiddenExerciseIds).toEqual(['push-up']);
  });
});
