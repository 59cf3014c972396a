import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/stepper';
import type { TimePickerProps } from '@/lib/services/time-picker';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Stands in for the native picker, which renders nothing in a browser or under Jest. */
export function FakeTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const [hour, minute] = time.split(':').map(Number);

  return (
    <View className="flex-row gap-2">
      <Stepper
        label="hour"
        value={hour}
        min={0}
        max={23}
        formatValue={padNumber}
        onChange={(nextHour) => onChange(`${padNumber(nextHour)}:${padNumber(minute)}`)}
        className="flex-1"
      />
      <Stepper
        label="minute"
        value={minute}
        min={0}
        max={59}
        formatValue={padNumber}
        onChange={(nextMinute) => onChange(`${padNumber(hour)}:${padNumber(nextMinute)}`)}
        className="flex-1"
      />
    </View>
  );
}
