import { fireEvent, screen } from '@testing-library/react-native';

import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildWeightEntry } from '../builders';
import { createTestServices, type TestServices } from '../create-test-services';
import {
  finishWorkout,
  leaveSessionComplete,
  openTodaysWorkout,
  pressPlayerControl,
  quitWorkout,
  startFirstSet,
} from '../drivers/player';
import { getStoredData, press, pressAndroidBack, relaunchApp, renderApp } from '../render-app';

async function completeDay(data: Partial<UserData> = {}): Promise<TestServices> {
  const services = await renderApp(data);
  await openTodaysWorkout();
  await finishWorkout();
  return services;
}

function typeWeight(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Today’s weight (optional)'), text);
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

  it('keeps the local date of a workout that ended at 00:55 after a change of time zone', async () => {
    jest.setSystemTime(new Date('2027-01-18T00:54:30+05:30'));
    const services = createTestServices();
    services.clock.timeZone = 'Asia/Kolkata';
    await renderApp({}, services);
    await openTodaysWorkout();
    await finishWorkout();

    services.clock.timeZone = 'America/Los_Angeles';
    await relaunchApp(services);

    expect((await getStoredData(services)).sessions[0].localDate).toBe('2027-01-18');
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
  it('is saved on leaving', async () => {
    const services = await completeDay();

    typeWeight('93,5');
    await leaveSessionComplete();

    const { weightEntries } = await getStoredData(services);
    expect(weightEntries).toMatchObject([{ date: '2027-01-11', kg: 93.5 }]);
  });

  it('is saved on Android Back', async () => {
    const services = await completeDay();

    typeWeight('80');
    await pressAndroidBack();

    expect((await getStoredData(services)).weightEntries).toMatchObject([{ kg: 80 }]);
  });

  it('keeps the screen open with a message when it is out of range', async () => {
    await completeDay();

    typeWeight('12');
    await leaveSessionComplete();

    expect(screen.getByText('Enter a weight between 25 and 300 kg')).toBeOnTheScreen();
  });

  it('replaces the entry of today after a confirmation', async () => {
    const services = await completeDay({ weightEntries: [buildWeightEntry({ kg: 80 })] });
    typeWeight('79');
    await leaveSessionComplete();

    await press('Replace');

    expect((await getStoredData(services)).weightEntries).toMatchObject([{ kg: 79 }]);
  });

  it('keeps the entry of today when the confirmation is cancelled', async () => {
    const services = await completeDay({ weightEntries: [buildWeightEntry({ kg: 80 })] });
    typeWeight('79');
    await leaveSessionComplete();

    await press('Cancel');

    expect((await getStoredData(services)).weightEntries).toMatchObject([{ kg: 80 }]);
  });
});

describe('leaving', () => {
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
