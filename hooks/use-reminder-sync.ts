import { useEffect } from 'react';

import { syncReminders } from '@/lib/store/actions/reminders';

import { useForegroundListener } from './use-foreground-listener';
import { useAction, useStore } from './use-store';

/** Keeps the system's schedule equal to the settings, whoever changes them: the user or an import. */
export function useReminderSync(): void {
  const remindersEnabled = useStore((state) => state.settings.remindersEnabled);
  const reminderDays = useStore((state) => state.settings.reminderDays);
  const reminderTime = useStore((state) => state.settings.reminderTime);
  const sync = useAction(syncReminders);

  useEffect(() => {
    void sync();
  }, [remindersEnabled, reminderDays, reminderTime, sync]);

  useForegroundListener(sync);
}
