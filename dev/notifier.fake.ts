import moment from 'moment';

import type { NotificationPermission, Notifier } from '@/lib/services/notifier';

export const NOTIFIER_MODES = ['grant', 'refuse', 'fail'] as const;

interface ScheduledReminder {
  /** 0-6 with Sunday = 0. */
  day: number;
  time: string;
}

export interface FakeNotifier extends Notifier {
  /** `fail` grants the permission and rejects `schedule`. */
  mode: (typeof NOTIFIER_MODES)[number];
  scheduledReminders: ScheduledReminder[];
  settingsOpenCount: number;
  /** The reminders that the system would deliver during the minute of `now`. */
  getDueReminders(now: Date): ScheduledReminder[];
  /** A tap before any subscription is delivered to the first one, as on a cold start. */
  tapReminder(): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<() => void>();
  let hasUndeliveredTap = false;

  async function getPermission(): Promise<NotificationPermission> {
    return notifier.mode === 'refuse' ? 'denied' : 'granted';
  }

  const notifier: FakeNotifier = {
    mode: 'grant',
    scheduledReminders: [],
    settingsOpenCount: 0,
    getPermission,
    requestPermission: getPermission,
    async schedule(days, time) {
      if (notifier.mode === 'fail') throw new Error('Fake notifier mode is "fail"');
      notifier.scheduledReminders = days.map((day) => ({ day, time }));
    },
    async cancelAll() {
      notifier.scheduledReminders = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasUndeliveredTap) listener();
      hasUndeliveredTap = false;
      return () => listeners.delete(listener);
    },
    async openSystemSettings() {
      notifier.settingsOpenCount += 1;
    },
    getDueReminders(now) {
      const currentTime = moment(now).format('HH:mm');
      return notifier.scheduledReminders.filter(
        ({ day, time }) => day === now.getDay() && time === currentTime,
      );
    },
    tapReminder() {
      hasUndeliveredTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
  return notifier;
}
