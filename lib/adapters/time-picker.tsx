import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback } from 'react';
import { Platform } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '@/lib/domain/time-of-day';
import type { TimePickerProps } from '@/lib/services/time-picker';

/** An inline wheel on iOS and the system dialog on Android. */
export function NativeTimePicker({ time, onChange, onClose }: TimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';

  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      // First, because a dialog that is still mounted opens again when `value` changes.
      if (isDialog) onClose();
      onChange(formatTimeOfDay(date));
    },
    [isDialog, onChange, onClose],
  );

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      themeVariant="dark"
      value={parseTimeOfDay(time)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
