import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Clock } from '@/lib/services/clock';
import type { NotificationPermission, Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'workout-reminders';

const REMINDER_CONTENT = {
  title: 'Time to train',
  body: 'Grab your dumbbells and see what today’s plan has for you.',
  sound: true,
};

/** On Android 13+ `granted` can be true while notifications are disabled, so `status` decides. */
function parsePermission({
  status,
  ios,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return status === 'granted' || isProvisional ? 'granted' : 'denied';
}

/** Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workout reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceReminders(days: readonly number[], time: string): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (days.length === 0) return;
  await createChannel();
  const [hour, minute] = time.split(':').map(Number);
  for (const day of days) {
    await Notifications.scheduleNotificationAsync({
      identifier: `reminder-${day}`,
      content: REMINDER_CONTENT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // expo-notifications numbers weekdays 1-7 with Sunday = 1.
        weekday: day + 1,
        hour,
        minute,
      },
    });
  }
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap(): void {
    // Otherwise the next subscription would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

export function createNotifier(clock: Clock): Notifier {
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let appliedScheduleKey: string | undefined;

  // Without a handler nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function schedule(days: readonly number[], time: string): Promise<void> {
    const update = lastUpdate.then(async () => {
      // Android keeps an alarm's absolute time after a time-zone change, so the offset is part of
      // the key. An equal schedule is left alone: replacing it would drop an alarm that is late.
      const scheduleKey = JSON.stringify([days, time, clock.getNow().getTimezoneOffset()]);
      if (scheduleKey === appliedScheduleKey) return;
      appliedScheduleKey = undefined;
      await replaceReminders(days, time);
      appliedScheduleKey = scheduleKey;
    });
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  return {
    async requestPermission() {
      // Android 13+ shows its prompt only once a channel exists.
      await createChannel();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    schedule,
    cancelAll: () => schedule([], ''),
    subscribeToTaps,
    openSystemSettings: () => Linking.openSettings(),
  };
}
