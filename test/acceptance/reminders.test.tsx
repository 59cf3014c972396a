import { screen } from '@testing-library/react-native';

import { buildSettings } from '../builders';
import { getSwitchValue, setSwitch } from '../drivers/switches';
import { advanceTime, openTab, press, renderApp } from '../render-app';

test('acceptance 9: a reminder set for one minute ahead is due a minute later', async () => {
  const mondayAtSix = new Date(2027, 0, 11, 18, 0);
  jest.setSystemTime(mondayAtSix);
  const { notifier } = await renderApp({ settings: buildSettings({ reminderDays: [] }) });
  await openTab('Settings');

  await setSwitch('Workout reminders', true);
  await press('Monday', 'checkbox');
  await press(/^Time/);
  await press('Increase minute');
  expect(notifier.getDueReminders(new Date())).toEqual([]);
  await advanceTime(60_000);

  expect(notifier.getDueReminders(new Date())).toEqual([{ day: 1, time: '18:01' }]);
});

test('acceptance 9: a denied permission leaves the toggle off with an explanation', async () => {
  const { notifier } = await renderApp();
  notifier.mode = 'refuse';
  await openTab('Settings');

  await setSwitch('Workout reminders', true);

  expect(getSwitchValue('Workout reminders')).toBe(false);
  expect(screen.getByText(/isn’t allowed to send notifications/)).toBeOnTheScreen();
  expect(notifier.scheduledReminders).toEqual([]);
});
