import { screen } from '@testing-library/react-native';

import type { Session } from '@/lib/domain/session';
import type { OwnedDumbbells } from '@/lib/domain/settings';

import { buildPlan, buildSession, buildSettings } from '../builders';
import type { TestServices } from '../create-test-services';
import { finishWorkout, pressPlayerControl, startFirstSet } from '../drivers/player';
import { getStoredData, press, renderApp } from '../render-app';

const CURL_ID = 'dumbbell-biceps-curl';
const ADJUSTABLE: OwnedDumbbells = {
  kind: 'adjustable',
  unit: 'kg',
  minLoad: 4,
  maxLoad: 14,
  step: 2,
};

function buildCurlSession(localDate: string, loadKg: number, reps = 10): Session {
  const set = { exerciseId: CURL_ID, reps, targetReps: 10, loadKg };
  return buildSession({ localDate, sets: [set, set] });
}

async function startCurls(
  ownedDumbbells: OwnedDumbbells | undefined,
  sessions: Session[] = [],
  rounds = 2,
): Promise<TestServices> {
  const services = await renderApp({
    plans: [buildPlan({ items: [{ exerciseId: CURL_ID, reps: 10, rounds }] })],
    settings: buildSettings({ ownedDumbbells }),
    sessions,
  });
  await startFirstSet();
  return services;
}

async function getLatestSets(services: TestServices): Promise<Session['sets'] | undefined> {
  return (await getStoredData(services)).sessions.at(-1)?.sets;
}

it('shows two 40 lb dumbbells as "40 lb each" and 10 reps as a volume of 800 lb', async () => {
  await startCurls({ kind: 'fixed', unit: 'lb', load: 40 }, [], 1);
  expect(screen.getByLabelText('Change load, 40 lb each')).toBeOnTheScreen();

  await finishWorkout();

  expect(screen.getByLabelText('Volume: 800 lb')).toBeOnTheScreen();
});

it('prefills the load of last time and shows that set', async () => {
  await startCurls(ADJUSTABLE, [buildCurlSession('2027-01-09', 8, 9)]);

  expect(screen.getByLabelText('Change load, 8 kg each')).toBeOnTheScreen();
  expect(screen.getByText('Last time: 9 × 8 kg each')).toBeOnTheScreen();
});

it('corrects the reps of one set during the following rest', async () => {
  const services = await startCurls(ADJUSTABLE);
  await pressPlayerControl('Done');

  await press('Decrease reps');
  await finishWorkout();

  expect(await getLatestSets(services)).toMatchObject([{ reps: 9, targetReps: 10 }, { reps: 10 }]);
});

it('carries a load corrected during rest over to the next round', async () => {
  const services = await startCurls(ADJUSTABLE, [buildCurlSession('2027-01-09', 8)]);
  await pressPlayerControl('Done');

  await press('Increase load');
  await finishWorkout();

  expect(await getLatestSets(services)).toMatchObject([{ loadKg: 10 }, { loadKg: 10 }]);
});

it('corrects the last set on Session Complete', async () => {
  const services = await startCurls(ADJUSTABLE, [buildCurlSession('2027-01-09', 8)]);
  await finishWorkout();

  await press('Decrease load');

  expect(await getLatestSets(services)).toMatchObject([{ loadKg: 8 }, { loadKg: 6 }]);
});

it('suggests the next owned load after all sets were met twice', async () => {
  await startCurls(ADJUSTABLE, [
    buildCurlSession('2027-01-07', 8),
    buildCurlSession('2027-01-09', 8),
  ]);

  await press('Try 10 kg');

  expect(screen.getByLabelText('Change load, 10 kg each')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Try /)).toBeNull();
});

it('suggests nothing above the heaviest owned load', async () => {
  await startCurls(ADJUSTABLE, [
    buildCurlSession('2027-01-07', 14),
    buildCurlSession('2027-01-09', 14),
  ]);

  expect(screen.queryByLabelText(/^Try /)).toBeNull();
});

it('stores no load when no dumbbells are declared and none is entered', async () => {
  const services = await startCurls(undefined, [], 1);

  await finishWorkout();

  expect(await getLatestSets(services)).toEqual([
    { exerciseId: CURL_ID, reps: 10, targetReps: 10 },
  ]);
});

it('logs a load picked during rest when no dumbbells are declared', async () => {
  const services = await startCurls(undefined);
  await pressPlayerControl('Done');

  await press('Add load');
  await press('7 kg', 'radio');
  await finishWorkout();

  expect(await getLatestSets(services)).toMatchObject([{ loadKg: 7 }, { loadKg: 7 }]);
});

it('celebrates a heavier set as a new record', async () => {
  await startCurls(ADJUSTABLE, [buildCurlSession('2027-01-09', 8)]);
  await press('Change load, 8 kg each');
  await press('12 kg', 'radio');

  await finishWorkout();

  expect(screen.getByText('1 new record')).toBeOnTheScreen();
  expect(screen.getByText('was 10 × 8 kg each')).toBeOnTheScreen();
});

it('compares the volume with the last time of the same workout', async () => {
  await startCurls(ADJUSTABLE, [buildCurlSession('2027-01-09', 8, 9)]);

  await finishWorkout();

  expect(screen.getByLabelText('Volume: 320 kg, +32 kg')).toBeOnTheScreen();
});
