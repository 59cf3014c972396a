import type { StoreContext } from '../store-context';
import { updateSettings } from './settings';

/** Asks for permission. `syncReminders` then follows the settings. */
export async function enableReminders(context: StoreContext): Promise<void> {
  try {
    const isGranted = (await context.services.notifier.requestPermission()) === 'granted';
    updateSettings(context, {
      remindersEnabled: isGranted,
      reminderIssue: isGranted ? undefined : 'denied',
    });
  } catch {
    updateSettings(context, { remindersEnabled: false, reminderIssue: 'failed' });
  }
}

/** Makes the system's schedule match the settings and the current permission. Never prompts. */
export async function syncReminders(context: StoreContext): Promise<void> {
  const { notifier } = context.services;
  try {
    await applyPermission(context);
    const { remindersEnabled, reminderDays, reminderTime } = context.getState().settings;
    if (remindersEnabled) await notifier.schedule(reminderDays, reminderTime);
    else await notifier.cancelAll();
  } catch {
    if (context.getState().settings.remindersEnabled) {
      updateSettings(context, { remindersEnabled: false, reminderIssue: 'failed' });
    }
  }
}

/** The permission can change in the system settings at any time, in either direction. */
async function applyPermission(context: StoreContext): Promise<void> {
  const isGranted = (await context.services.notifier.getPermission()) === 'granted';
  const { remindersEnabled, reminderIssue } = context.getState().settings;
  if (remindersEnabled && !isGranted) {
    updateSettings(context, { remindersEnabled: false, reminderIssue: 'denied' });
  } else if (reminderIssue === 'denied' && isGranted) {
    updateSettings(context, { remindersEnabled: true, reminderIssue: undefined });
  }
}
