import { screen } from '@testing-library/react-native';

import { buildSession } from '@/test/builders';
import { createTestServices } from '@/test/create-test-services';
import { finishWorkout, openTodaysWorkout } from '@/test/drivers/player';
import { getStoredData, launchApp, press, relaunchApp, renderApp } from '@/test/render-app';

describe('a full disk', () => {
  async function finishWorkoutOnFullDisk() {
    const services = await renderApp();
    services.storage.capacityBytes = services.storage.getSizeBytes();
    await openTodaysWorkout();
    await finishWorkout();
    return services;
  }

  it('is reported on every screen', async () => {
    await finishWorkoutOnFullDisk();

    expect(screen.getByText('Changes aren’t saved yet')).toBeOnTheScreen();
  });

  it('stores the Session once on Retry after space is freed', async () => {
    const services = await finishWorkoutOnFullDisk();

    services.storage.capacityBytes = Infinity;
    await press('Retry');

    expect(await getStoredData(services)).toMatchObject({
      sessions: [{ status: 'complete' }],
      plans: [{ currentDay: 2 }],
      checkpoint: null,
    });
  });

  it('stops being reported after a successful Retry', async () => {
    const services = await finishWorkoutOnFullDisk();

    services.storage.capacityBytes = Infinity;
    await press('Retry');

    expect(screen.queryByText('Changes aren’t saved yet')).toBeNull();
  });
});

it('opens on Try again after storage was unavailable', async () => {
  const services = createTestServices();
  services.storage.isUnavailable = true;
  await launchApp(services);

  services.storage.isUnavailable = false;
  await press('Try again');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('has every Session at the launch after one failed read and a workout', async () => {
  const services = await renderApp({ sessions: [buildSession(), buildSession()] });
  screen.unmount();
  services.storage.unreadableKeys.add('pairlift/1/sessions');
  await launchApp(services);
  await press('Skip');
  await openTodaysWorkout();
  await finishWorkout();

  await relaunchApp(services);

  expect((await getStoredData(services)).sessions).toHaveLength(3);
});
