import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';

const CHART_HEIGHT = 84;

interface VolumeChartProps {
  /** One value per plan day; 0 is a rest day. */
  minutesByDay: readonly number[];
}

export function VolumeChart({ minutesByDay }: VolumeChartProps): ReactElement {
  const maxMinutes = Math.max(...minutesByDay);
  const firstLabel = `Day 1 · ${Math.round(minutesByDay[0])} min`;
  const lastLabel = `Day ${minutesByDay.length} · ${Math.round(minutesByDay[minutesByDay.length - 1])} min`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Workout length from ${firstLabel} to ${lastLabel}`}
      className="gap-2"
    >
      <View className="flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
        {minutesByDay.map((minutes, index) => (
          <View
            key={index}
            className="flex-1 rounded-[3px]"
            style={{
              height: Math.max(4, (minutes / maxMinutes) * CHART_HEIGHT),
              backgroundColor:
                minutes === 0
                  ? colors.warning
                  : applyOpacity(colors.accent, 0.55 + (0.45 * index) / minutesByDay.length),
            }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{firstLabel}</Text>
        <Text variant="caption">{lastLabel}</Text>
      </View>
    </View>
  );
}
