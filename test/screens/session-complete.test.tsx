import { fireEvent, screen } from '@testing-library/react-native';

import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildWeightEntry } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  finishWorkout,
  leaveSessionComplete,
  openTodaysWorkout,
  pressPlayerControl,
  quitWorkout,
  startFirstSet,
} from '../drivers/player';
import { getStoredData, press, pressAndroidBack, renderApp } from '../render-app';

async function completeDay(data: Partial<UserData> = {}): Promise<TestServices> {
  const services = await renderApp(data);
  await openTodaysWorkout();
  await finishWorkout();
  return services;
}

async function submitWeight(text: string): Promise<void> {
  await press(/your weight/);
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  await press('Save');
}

describe('summary', () => {
  it('shows the duration, the exercises done and the unlocked day', async () => {
    await completeDay();

    expect(screen.getByLabelText('Duration: 0:32')).toBeOnTheScreen();
    expect(screen.getByLabelText('Exercises: 3/3')).toBeOnTheScreen();
    expect(screen.getByText('Day 2 is unlocked.')).toBeOnTheScreen();
  });

  it('announces the rest day after day 3', async () => {
    await completeDay({ plans: [buildPlan({ currentDay: 3 })] });

    expect(screen.getByText('Day 4 is a rest day. Enjoy it.')).toBeOnTheScreen();
  });

  it('says that the user stopped early after a quit', async () => {
    await renderApp();
    await startFirstSet();
    await pressPlayerControl('Done');

    await quitWorkout();

    expect(screen.getByText(/^You stopped early, after 1 of 3 sets/)).toBeOnTheScreen();
  });

  it('says that half of the sets are needed when most were skipped', async () => {
    await renderApp();
    await openTodaysWorkout();
    await pressPlayerControl('Skip exercise');
    await pressPlayerControl('Skip rest');
    await pressPlayerControl('Skip exercise');

    await finishWorkout();

    expect(screen.getByText(/^You finished 1 of 3 sets.*at least half/)).toBeOnTheScreen();
  });
});

describe('feeling', () => {
  it.each([
    ['Very hard', 1],
    ['Very easy', 5],
  ])('stores "%s" as %i', async (label, expectedFeeling) => {
    const services = await completeDay();

    await press(label, 'radio');

    expect((await getStoredData(services)).sessions[0].feeling).toBe(expectedFeeling);
  });
});

describe('weight', () => {
  it('stores a weight for today and shows it', async () => {
    const services = await completeDay();

    await submitWeight('93,5');

    const { weightEntries } = await getStoredData(services);
    expect(weightEntries).toMatchObject([{ date: '2027-01-11', kg: 93.5 }]);
    expect(screen.getByText('93.5 kg logged today')).toBeOnTheScreen();
  });

  it('asks before replacing the entry of today', async () => {
    const services = await completeDay({ weightEntries: [buildWeightEntry({ kg: 80 })] });

    await submitWeight('79');

    expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
    expect((await getStoredData(services)).weightEntries).toMatchObject([{ kg: 80 }]);
  });

  it('does not change the calories of the saved Session', async () => {
    const services = await completeDay();
    const [{ kcal: expectedKcal }] = (await getStoredData(services)).sessions;

    await submitWeight('120');

    expect((await getStoredData(services)).sessions[0].kcal).toBe(expectedKcal);
  });
});

describe('leaving', () => {
  it('goes to Home on Android Back, past the day that was started', async () => {
    await renderApp();
    await press('View exercises');
    await press('Start workout');
    await finishWorkout();

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Start day 2' })).toBeOnTheScreen();
  });

  it('shows the after-session ad to a free user', async () => {
    await completeDay();

    await leaveSessionComplete();

    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  it('leads to the plan summary after day 30', async () => {
    await completeDay({ plans: [buildPlan({ currentDay: 30 })] });

    await press('See your results');

    expect(screen.getByText('Thirty days, done')).toBeOnTheScreen();
  });
});
