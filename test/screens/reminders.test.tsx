import { act, screen } from '@testing-library/react-native';

import { buildPlan, buildSettings } from '../builders';
import { createTestServices } from '../create-test-services';
import { getSwitchValue, setSwitch } from '../drivers/switches';
import { launchApp, openTab, press, relaunchApp, renderApp, setAppState } from '../render-app';

const SWITCH_LABEL = 'Workout reminders';
const REFUSAL_MESSAGE = /isn’t allowed to send notifications/;
const settings = buildSettings({ remindersEnabled: true, reminderDays: [1, 3] });

async function openSettingsWithReminders() {
  const services = await renderApp({ settings });
  await openTab('Settings');
  return services;
}

async function refusePermission() {
  const { notifier } = await renderApp();
  await openTab('Settings');
  notifier.mode = 'refuse';
  await setSwitch(SWITCH_LABEL, true);
  return notifier;
}

describe('the schedule', () => {
  test('is set at launch', async () => {
    const { notifier } = await renderApp({ settings });

    expect(notifier.scheduledReminders).toEqual([
      { day: 1, time: '18:00' },
      { day: 3, time: '18:00' },
    ]);
  });

  test('follows the weekday toggles', async () => {
    const { notifier } = await openSettingsWithReminders();

    await press('Monday', 'checkbox');
    await press('Sunday', 'checkbox');

    expect(notifier.scheduledReminders.map(({ day }) => day)).toEqual([0, 3]);
  });

  test('asks for a day when none is selected', async () => {
    await openSettingsWithReminders();

    await press('Monday', 'checkbox');
    await press('Wednesday', 'checkbox');

    expect(screen.getByText('Pick at least one day to get a reminder.')).toBeOnTheScreen();
  });

  test('is cancelled when reminders are turned off', async () => {
    const { notifier } = await openSettingsWithReminders();

    await setSwitch(SWITCH_LABEL, false);

    expect(notifier.scheduledReminders).toEqual([]);
  });

  test('turns reminders off with an explanation when it cannot be set', async () => {
    const { notifier } = await openSettingsWithReminders();
    notifier.mode = 'fail';

    await press('Sunday', 'checkbox');

    expect(getSwitchValue(SWITCH_LABEL)).toBe(false);
    expect(screen.getByText(/couldn’t be scheduled/)).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    const services = createTestServices();
    const requestPermission = jest.spyOn(services.notifier, 'requestPermission');

    await renderApp({ settings }, services);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('links to the system settings after a refusal', async () => {
    const notifier = await refusePermission();

    await press('Open phone settings');

    expect(notifier.settingsOpenCount).toBe(1);
  });

  test('turns reminders on when it is then granted in the system settings', async () => {
    const notifier = await refusePermission();

    notifier.mode = 'grant';
    await setAppState('active');

    expect(getSwitchValue(SWITCH_LABEL)).toBe(true);
  });

  test('turns reminders off on foreground when it was withdrawn', async () => {
    const { notifier } = await openSettingsWithReminders();

    notifier.mode = 'refuse';
    await setAppState('active');

    expect(getSwitchValue(SWITCH_LABEL)).toBe(false);
  });

  test('is still explained at a later launch when it was withdrawn', async () => {
    const services = await renderApp({ settings });
    services.notifier.mode = 'refuse';
    await setAppState('active');

    await relaunchApp(services);
    await openTab('Settings');

    expect(screen.getByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a tap on a reminder', () => {
  test('opens today’s workout', async () => {
    const { notifier } = await renderApp({ settings });
    await openTab('Settings');

    await act(async () => notifier.tapReminder());

    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  test('opens today’s workout from a cold start', async () => {
    const services = createTestServices();
    services.notifier.tapReminder();

    await renderApp({ settings }, services);

    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  test('opens Home on a rest day', async () => {
    const { notifier } = await renderApp({ settings, plans: [buildPlan({ currentDay: 4 })] });
    await openTab('Settings');

    await act(async () => notifier.tapReminder());

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('does not interrupt a running workout', async () => {
    const { notifier } = await renderApp({ settings });
    await press('Start day 1');

    await act(async () => notifier.tapReminder());

    expect(screen.getByRole('button', { name: 'Quit workout' })).toBeOnTheScreen();
  });

  test('does not interrupt a workout whose instructions are open', async () => {
    const { notifier } = await renderApp({ settings });
    await press('Start day 1');
    await press('Bodyweight Squat, instructions');

    await act(async () => notifier.tapReminder());
    await press('Back');

    expect(screen.queryByText('Quit this workout?')).toBeNull();
  });
});

describe('after "Delete all data"', () => {
  test('no reminder is scheduled', async () => {
    const { notifier } = await renderApp({ settings });
    await openTab('Settings');

    await press('Delete all data');
    await press('Delete everything');

    expect(notifier.scheduledReminders).toEqual([]);
  });

  test('a launch into Onboarding cancels reminders that a kill left scheduled', async () => {
    const services = createTestServices();
    await services.notifier.schedule([1], '18:00');

    await launchApp(services);

    expect(services.notifier.scheduledReminders).toEqual([]);
  });
});
