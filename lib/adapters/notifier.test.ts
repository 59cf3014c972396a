import * as Notifications from 'expo-notifications';

import { createTestClock } from '@/test/clock.fake';

import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const triggersById = new Map<string, unknown>();

beforeEach(() => {
  jest.resetAllMocks();
  triggersById.clear();
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    triggersById.set(identifier, trigger);
  });
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => triggersById.clear());
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true }, 'granted'],
    [{ status: 'undetermined', granted: false, ios: { status: 3 } }, 'granted'],
    [{ status: 'undetermined', granted: false }, 'denied'],
    [{ status: 'denied', granted: true }, 'denied'],
  ])('maps %j to %s', async (reply, expected) => {
    library.getPermissionsAsync.mockResolvedValue(reply);

    expect(await createNotifier(createTestClock()).getPermission()).toBe(expected);
  });

  test('creates the Android channel before prompting', async () => {
    library.requestPermissionsAsync.mockImplementation(async () => ({
      status: library.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
    }));

    expect(await createNotifier(createTestClock()).requestPermission()).toBe('granted');
  });
});

describe('schedule', () => {
  test('converts days 0-6 to weekly triggers with weekdays 1-7', async () => {
    await createNotifier(createTestClock()).schedule([0, 6], '07:05');

    const trigger = { type: 'weekly', channelId: 'workout-reminders', hour: 7, minute: 5 };
    expect([...triggersById.values()]).toEqual([
      { ...trigger, weekday: 1 },
      { ...trigger, weekday: 7 },
    ]);
  });

  test('keeps only the last of two overlapping schedules', async () => {
    const notifier = createNotifier(createTestClock());

    await Promise.all([notifier.schedule([1, 2, 3], '18:00'), notifier.schedule([5], '18:00')]);

    expect([...triggersById.keys()]).toEqual(['reminder-5']);
  });

  test('leaves an unchanged schedule alone', async () => {
    const notifier = createNotifier(createTestClock());
    await notifier.schedule([1], '18:00');

    await notifier.schedule([1], '18:00');

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('schedules again after a time-zone change', async () => {
    const now = new Date();
    const notifier = createNotifier({ ...createTestClock(), getNow: () => now });
    await notifier.schedule([1], '18:00');
    jest.spyOn(now, 'getTimezoneOffset').mockReturnValue(now.getTimezoneOffset() - 330);

    await notifier.schedule([1], '18:00');

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  test('rejects when the library does', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(createNotifier(createTestClock()).schedule([1], '18:00')).rejects.toThrow(
      'Failed to schedule',
    );
  });

  test('restores the previous schedule after a failed replacement', async () => {
    const notifier = createNotifier(createTestClock());
    await notifier.schedule([1], '18:00');
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await notifier.schedule([2], '18:00').catch(() => undefined);

    await notifier.schedule([1], '18:00');

    expect([...triggersById.keys()]).toEqual(['reminder-1']);
  });

  test('cancelAll removes the reminders of an earlier launch', async () => {
    await createNotifier(createTestClock()).schedule([1], '18:00');

    await createNotifier(createTestClock()).cancelAll();

    expect(triggersById.size).toBe(0);
  });
});

test('shows a reminder while the app is in the foreground', async () => {
  createNotifier(createTestClock());

  const [handler] = library.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('subscribeToTaps', () => {
  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createNotifier(createTestClock()).subscribeToTaps(listener);

    library.addNotificationResponseReceivedListener.mock.calls[0][0]({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the tap that launched the app to the first subscription only', () => {
    library.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
    library.clearLastNotificationResponse.mockImplementation(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });
    const notifier = createNotifier(createTestClock());
    const listener = jest.fn();

    notifier.subscribeToTaps(listener);
    notifier.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
