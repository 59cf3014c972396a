import { screen } from '@testing-library/react-native';

import { buildPlan, buildSettings } from '../builders';
import {
  finishWorkout,
  getCounterLabel,
  leaveSessionComplete,
  openTodaysWorkout,
  quitWorkout,
  startFirstSet,
} from '../drivers/player';
import { advanceTime, getStoredData, openTab, press, renderApp } from '../render-app';

it('acceptance 2: finishing day 1 saves a complete Session, marks today and unlocks day 2', async () => {
  const services = await renderApp();

  await openTodaysWorkout();
  await finishWorkout();
  await leaveSessionComplete();
  await press('Not now');

  const { sessions } = await getStoredData(services);
  expect(sessions).toMatchObject([{ status: 'complete', dayIndex: 1, completedItems: 3 }]);
  expect(screen.getByRole('button', { name: 'Start day 2' })).toBeOnTheScreen();
  await openTab('Reports');
  expect(screen.getByRole('button', { name: /11 January.*, workout complete/i })).toBeOnTheScreen();
});

it('acceptance 3: quitting mid-exercise stores an incomplete Session and keeps the day', async () => {
  const services = await renderApp();
  await startFirstSet();
  await advanceTime(5_000);

  await quitWorkout();
  await leaveSessionComplete();

  const { sessions, plans } = await getStoredData(services);
  expect(sessions).toMatchObject([{ status: 'incomplete', dayIndex: 1, durationSec: 15 }]);
  expect(plans[0].currentDay).toBe(1);
  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeOnTheScreen();
});

it('acceptance 5: kcal uses 70 kg when there is no WeightEntry', async () => {
  const items = [{ exerciseId: 'plank', seconds: 180, rounds: 1 }];
  const services = await renderApp({ plans: [buildPlan({ items })], weightEntries: [] });

  await openTodaysWorkout();
  await finishWorkout();

  // 2.8 MET × 70 kg × 180 s / 3600
  const { sessions } = await getStoredData(services);
  expect(sessions[0].kcal).toBeCloseTo(9.8);
  expect(screen.getByLabelText('Calories: 10')).toBeOnTheScreen();
});

it('acceptance 8: at speed 1.25 a 40 s timed exercise ends in 32 s', async () => {
  const items = [{ exerciseId: 'plank', seconds: 40, rounds: 2 }];
  await renderApp({ plans: [buildPlan({ items })], settings: buildSettings({ speed: 1 }) });
  await openTab('Settings');
  await press(/1\.25/, 'radio');
  await openTab('Home');
  await startFirstSet();
  expect(getCounterLabel()).toBe('32 seconds left');

  await advanceTime(31_900);
  expect(getCounterLabel()).toBe('1 second left');
  await advanceTime(100);

  expect(screen.getByText('Rest')).toBeOnTheScreen();
});
