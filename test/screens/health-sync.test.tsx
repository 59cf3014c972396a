import { act, screen } from '@testing-library/react-native';

import type { Session } from '@/lib/domain/session';
import { HealthSyncError } from '@/lib/services/health-sync';

import { buildSession, buildSettings } from '../builders';
import { createTestServices, type TestServices } from '../create-test-services';
import type { FakeHealthSync } from '../health.fake';
import { buildOneSetPlan, completeOneSetWorkout } from '../drivers/one-set-workout';
import { getSwitchValue, setSwitch } from '../drivers/switches';
import { advanceTime, getStoredData, openTab, press, relaunchApp, renderApp } from '../render-app';

const SWITCH_LABEL = 'Sync to Apple Health';
const settings = buildSettings({
  healthSync: true,
  healthSyncEnabledAt: '2027-01-01T00:00:00.000Z',
});

function renderWithQueue(mode: FakeHealthSync['mode'], sessions: Session[] = [buildSession()]) {
  const services = createTestServices();
  services.healthSync.mode = mode;
  return renderApp({ settings, sessions }, services);
}

async function getSyncedFlags(services: TestServices): Promise<boolean[]> {
  return (await getStoredData(services)).sessions.map(({ syncedToHealth }) => syncedToHealth);
}

describe('turning sync on', () => {
  test.each([
    ['refuse', /isn’t allowed to add workouts/],
    ['notInstalled', /needs to be installed or updated/],
    ['fail', /didn’t respond/],
  ] as const)('in mode %s leaves it off with its own message', async (mode, message) => {
    const { healthSync } = await renderApp();
    await openTab('Settings');
    healthSync.mode = mode;

    await setSwitch(SWITCH_LABEL, true);

    expect(getSwitchValue(SWITCH_LABEL)).toBe(false);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('sends no earlier Session', async () => {
    const services = await renderApp({ sessions: [buildSession()] });
    await openTab('Settings');

    await setSwitch(SWITCH_LABEL, true);
    await relaunchApp(services);

    expect(services.healthSync.pushCount).toBe(0);
  });
});

describe('the queue', () => {
  test('sends a Session as soon as it is saved', async () => {
    const services = await renderApp({ settings, plans: [buildOneSetPlan()] });

    await completeOneSetWorkout();

    expect(await getSyncedFlags(services)).toEqual([true]);
  });

  test('sends a Session that ends before the latest one after the clock was set back', async () => {
    const sessions = [buildSession({ localDate: '2027-01-12', syncedToHealth: true })];
    const services = await renderApp({ settings, sessions, plans: [buildOneSetPlan()] });

    await completeOneSetWorkout();

    expect(await getSyncedFlags(services)).toEqual([true, true]);
  });

  test('leaves one record when a write succeeds, its reply times out and the app relaunches', async () => {
    const services = await renderWithQueue('timeout');
    await advanceTime(5000);
    expect(await getSyncedFlags(services)).toEqual([false]);

    services.healthSync.mode = 'accept';
    await relaunchApp(services);

    expect(await getSyncedFlags(services)).toEqual([true]);
    expect(services.healthSync.pushCount).toBe(2);
    expect(services.healthSync.records.size).toBe(1);
  });

  test('does not send a synced Session again', async () => {
    const services = await renderWithQueue('accept');

    await relaunchApp(services);

    expect(services.healthSync.pushCount).toBe(1);
  });

  test('stops at the first Session while the platform is unreachable', async () => {
    const { healthSync } = await renderWithQueue('fail', [buildSession(), buildSession()]);

    expect(healthSync.pushCount).toBe(1);
  });

  test('continues past a Session that the platform rejects as invalid', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.healthSync, 'pushSession')
      .mockRejectedValueOnce(new HealthSyncError('invalidSession', 'endTime is in the future'));
    const sessions = [buildSession({ localDate: '2027-01-10' }), buildSession()];

    await renderApp({ settings, sessions }, services);

    expect(await getSyncedFlags(services)).toEqual([false, true]);
  });

  test('turns sync off when access was withdrawn', async () => {
    const services = await renderWithQueue('refuse');

    expect((await getStoredData(services)).settings.healthSync).toBe(false);
  });

  test('can be retried from Settings', async () => {
    const services = await renderWithQueue('fail');
    await openTab('Settings');
    services.healthSync.mode = 'accept';

    await press('1 workout waiting to sync');

    expect(await getSyncedFlags(services)).toEqual([true]);
  });
});

test('explains the use of health data when the platform asks', async () => {
  const { healthSync } = await renderApp();

  await act(async () => healthSync.requestRationale());

  expect(screen.getByRole('heading', { name: 'Your health data' })).toBeOnTheScreen();
});
