import { screen } from '@testing-library/react-native';

import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildProfile, buildSession, buildWeightEntry } from '../builders';
import { createTestServices, type TestServices } from '../create-test-services';
import { finishWorkout, openTodaysWorkout } from '../drivers/player';
import { openExerciseDetail } from '../drivers/library';
import { getStoredData, openTab, press, relaunchApp, renderApp } from '../render-app';

async function openReports(data: Partial<UserData> = {}): Promise<TestServices> {
  const services = await renderApp(data);
  await openTab('Reports');
  return services;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('totals and streak', () => {
  it('includes an incomplete Session in the minutes but not in the count', async () => {
    await openReports({
      sessions: [buildSession(), buildSession({ status: 'incomplete', durationSec: 300 })],
    });

    expect(screen.getByLabelText('Workouts: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes: 25')).toBeOnTheScreen();
  });

  it('shows a streak of 4 after days 1-3, the rest day and day 5', async () => {
    const plan = buildPlan({ currentDay: 6 });
    const sessions = plan.completions.map(({ localDate }) => buildSession({ localDate }));

    await openReports({ plans: [plan], sessions });

    expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('names complete and incomplete dates differently', async () => {
    await openReports({
      sessions: [
        buildSession({ localDate: '2027-01-04' }),
        buildSession({ localDate: '2027-01-05', status: 'incomplete' }),
      ],
    });

    expect(getButton('Monday 4 January 2027, workout complete')).toBeOnTheScreen();
    expect(getButton('Tuesday 5 January 2027, workout incomplete')).toBeOnTheScreen();
  });

  it('lists the Sessions of a tapped date in an earlier month', async () => {
    await openReports({ sessions: [buildSession({ localDate: '2026-12-30', title: 'Legs' })] });
    await press('Previous month');

    await press(/^Wednesday 30 December 2026/);

    expect(getButton('Legs, 20 min · 100 kcal')).toBeOnTheScreen();
  });

  it('keeps 18 January marked after finishing at 00:55 in Asia/Kolkata and changing zone', async () => {
    jest.setSystemTime(new Date('2027-01-18T00:55:00+05:30'));
    const services = createTestServices();
    services.clock.timeZone = 'Asia/Kolkata';
    await renderApp({}, services);
    await openTodaysWorkout();
    await finishWorkout();

    services.clock.timeZone = 'America/Los_Angeles';
    await relaunchApp(services);
    await openTab('Reports');

    expect(getButton('Monday 18 January 2027, workout complete')).toBeOnTheScreen();
    expect(getButton('Sunday 17 January 2027, today')).toBeOnTheScreen();
  });
});

describe('weekly activity', () => {
  it('shows the kcal of the previous week', async () => {
    await openReports({ sessions: [buildSession({ localDate: '2027-01-10', kcal: 123.4 })] });

    await press('Previous week');
    await press('Calories', 'radio');

    expect(screen.getByLabelText('Sunday: 123 kcal')).toBeOnTheScreen();
  });

  it('does not page past the current week', async () => {
    await openReports();

    expect(getButton('Next week')).toBeDisabled();
  });
});

describe('BMI', () => {
  it('shows 25.0 and overweight for 80.9 kg at 180 cm', async () => {
    await openReports({ weightEntries: [buildWeightEntry({ kg: 80.9 })] });

    expect(screen.getByLabelText('BMI 25.0, Overweight')).toBeOnTheScreen();
  });

  it('asks for height and weight without a WeightEntry', async () => {
    await openReports();

    expect(screen.getByText('Add height and weight')).toBeOnTheScreen();
  });

  it('asks for height and weight without a height', async () => {
    await openReports({
      profile: buildProfile({ heightCm: null }),
      weightEntries: [buildWeightEntry()],
    });

    expect(screen.getByText('Add height and weight')).toBeOnTheScreen();
  });
});

describe('history', () => {
  const CURL_SET = { exerciseId: 'hammer-curl', reps: 10, loadKg: 8 };

  it('offers the way to a first workout when it is empty', async () => {
    await openReports();
    await press('History');

    await press('Go to today’s workout');

    expect(getButton('Start day 1')).toBeOnTheScreen();
  });

  it('opens a Session with its sets', async () => {
    await openReports({ sessions: [buildSession({ sets: [CURL_SET] })] });
    await press('History');

    await press(/^Full body, Mon 11/);

    expect(getButton('Hammer Curl, 10 × 8 kg each')).toBeOnTheScreen();
  });

  it('deletes a Session after confirmation', async () => {
    const services = await openReports({
      sessions: [buildSession({ title: 'Legs' }), buildSession({ title: 'Arms' })],
    });
    await press('History');
    await press(/^Legs, /);

    await press('Delete workout');
    await press('Delete');

    expect((await getStoredData(services)).sessions.map(({ title }) => title)).toEqual(['Arms']);
  });

  it('shows the sets of an exercise that is not in the catalog', async () => {
    await openReports({ sessions: [buildSession({ sets: [{ exerciseId: 'unknown', reps: 5 }] })] });

    expect(getButton('Other exercise, best 5 reps')).toBeOnTheScreen();
  });
});

describe('exercise progress', () => {
  const sessions = [
    buildSession({
      localDate: '2027-01-04',
      sets: [{ exerciseId: 'hammer-curl', reps: 8, loadKg: 10 }],
    }),
    buildSession({
      localDate: '2027-01-06',
      sets: [{ exerciseId: 'hammer-curl', reps: 12, loadKg: 8 }],
    }),
  ];

  it('opens the history of an exercise from its personal best', async () => {
    await openReports({ sessions });
    await press('See all');

    await press('Hammer Curl, best 8 × 10 kg each');

    expect(getButton('Wed 6 Jan, 12 × 8 kg each')).toBeOnTheScreen();
  });

  it('shows the best set in Exercise Detail', async () => {
    await renderApp({ sessions });

    await openExerciseDetail('hammer-curl');

    expect(screen.getByLabelText('Best set: 8 × 10 kg each')).toBeOnTheScreen();
  });
});
