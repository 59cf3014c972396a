import { screen } from '@testing-library/react-native';

import { buildSettings } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  completeCurrentPhase,
  finishWorkout,
  openTodaysWorkout,
  pressPlayerControl,
  waitForSessionComplete,
} from '../drivers/player';
import { getStoredData, press, renderApp } from '../render-app';
import { getExercise } from '@/lib/catalog/exercises';
import { setSwitch } from '../drivers/switches';

async function openWarmUp(): Promise<TestServices> {
  const services = await renderApp({ settings: buildSettings({ warmUpEnabled: true }) });
  await openTodaysWorkout();
  return services;
}

async function reachCoolDown(): Promise<TestServices> {
  const services = await renderApp({ settings: buildSettings({ coolDownEnabled: true }) });
  await openTodaysWorkout();
  // Each of the three items has a lead-in and a set.
  for (let phaseCount = 0; phaseCount < 6; phaseCount += 1) await completeCurrentPhase();
  return services;
}

it('starts a plan day with the warm-up', async () => {
  await openWarmUp();

  expect(screen.getByText('Warm-up 1 of 4')).toBeOnTheScreen();
});

it('skips the whole warm-up in one tap', async () => {
  await openWarmUp();

  await pressPlayerControl('Skip warm-up');

  expect(screen.getByText('Exercise 1 of 3')).toBeOnTheScreen();
});

it('counts the warm-up toward time but not toward items', async () => {
  const services = await openWarmUp();

  await finishWorkout();

  const [session] = (await getStoredData(services)).sessions;
  expect(session).toMatchObject({ completedItems: 3, totalItems: 3, totalSets: 3 });
  expect(session.durationSec).toBeGreaterThan(90);
});

it('completes the day when the cool-down is skipped', async () => {
  await reachCoolDown();

  await pressPlayerControl('Skip cool-down');
  await waitForSessionComplete();

  expect(screen.getByText('Day 1 complete!')).toBeOnTheScreen();
});

it('completes the day when the user quits during the cool-down', async () => {
  const services = await reachCoolDown();

  await press('Quit workout');
  await press('Finish workout');

  const { sessions, plans } = await getStoredData(services);
  expect(sessions[0].status).toBe('complete');
  expect(plans[0].currentDay).toBe(2);
});

it('remembers "Never show this" for a warm-up exercise', async () => {
  const services = await openWarmUp();

  await press('Swap exercise');
  await setSwitch('Never show this', true);
  await press('Swap');

  const { hiddenExerciseIds } = (await getStoredData(services)).settings;
  expect(hiddenExerciseIds.map((id) => getExercise(id).category)).toEqual(['warmUp']);
});
