import { type ReactElement, useCallback, useState } from 'react';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { reportOpenFailure } from '@/components/ui/external-page';
import { FieldError } from '@/components/ui/field-error';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction, useServices, useStore } from '@/hooks/use-store';
import { parseTimeOfDay } from '@/lib/domain/time-of-day';
import { enableReminders } from '@/lib/store/actions/reminders';
import { updateSettings } from '@/lib/store/actions/settings';

import { WeekdayPicker } from './weekday-picker';

const DELIVERY_FOOTNOTE = Platform.select({
  android:
    'One reminder a day at most. Android may deliver it late unless you allow “Alarms & reminders” for Pairlift in the system settings.',
  default: 'You’ll get one reminder a day at most.',
});

export function ReminderSettings(): ReactElement {
  const { remindersEnabled, reminderDays, reminderIssue } = useStore((state) => state.settings);
  const saveSettings = useAction(updateSettings);
  const enable = useAction(enableReminders);
  const [isRequesting, setIsRequesting] = useState(false);

  async function handleToggle(isEnabled: boolean): Promise<void> {
    if (!isEnabled) return saveSettings({ remindersEnabled: false });
    setIsRequesting(true);
    await enable();
    setIsRequesting(false);
  }

  return (
    <SettingsGroup title="Reminders" footnote={remindersEnabled ? DELIVERY_FOOTNOTE : undefined}>
      <View>
        <SwitchRow
          icon="bell-outline"
          title="Workout reminders"
          description="On the days you choose"
          value={remindersEnabled || isRequesting}
          isDisabled={isRequesting}
          onChange={handleToggle}
        />
        {reminderIssue && <ReminderIssueBanner issue={reminderIssue} />}
      </View>
      {remindersEnabled && (
        <SettingsRow icon="calendar-week" title="Days">
          <WeekdayPicker
            days={reminderDays}
            onChange={(days) => saveSettings({ reminderDays: days })}
          />
          {reminderDays.length === 0 && (
            <FieldError message="Pick at least one day to get a reminder." />
          )}
        </SettingsRow>
      )}
      {remindersEnabled && <ReminderTimeRow />}
    </SettingsGroup>
  );
}

function ReminderTimeRow(): ReactElement {
  const { TimePicker } = useServices();
  const reminderTime = useStore((state) => state.settings.reminderTime);
  const saveSettings = useAction(updateSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // Android reopens its dialog, discarding the selection, whenever a callback's identity changes.
  const saveTime = useCallback(
    (time: string) => saveSettings({ reminderTime: time }),
    [saveSettings],
  );
  const closePicker = useCallback(() => setIsPickerOpen(false), []);

  return (
    <SettingsRow
      icon="clock-outline"
      title="Time"
      value={parseTimeOfDay(reminderTime).toLocaleTimeString([], {
        hour: 'numeric',
        minute: '2-digit',
      })}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
    >
      {isPickerOpen && <TimePicker time={reminderTime} onChange={saveTime} onClose={closePicker} />}
    </SettingsRow>
  );
}

function ReminderIssueBanner({ issue }: { issue: 'denied' | 'failed' }): ReactElement {
  const { notifier } = useServices();
  const saveSettings = useAction(updateSettings);
  const isDenied = issue === 'denied';

  return (
    <Banner
      tone="warning"
      message={
        isDenied
          ? 'Reminders are off because Pairlift isn’t allowed to send notifications. Allow them in your phone’s settings.'
          : 'Reminders are off because they couldn’t be scheduled. Turn them on to try again.'
      }
      action={
        isDenied
          ? {
              label: 'Open phone settings',
              onPress: () => reportOpenFailure(notifier.openSystemSettings()),
            }
          : undefined
      }
      onDismiss={() => saveSettings({ reminderIssue: undefined })}
      className="mx-4 mb-4"
    />
  );
}
