import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';
import type { DayTemplate } from '@/lib/domain/plan';
import { scaleAmount } from '@/lib/domain/planning/volume';

const CHART_HEIGHT = 84;
const REST_BAR_HEIGHT = 4;

interface VolumeChartProps {
  days: readonly DayTemplate[];
  firstDayMinutes: number;
  lastDayMinutes: number;
}

/** Bars show the growth of each amount over day 1; day totals would also vary by exercise. */
export function VolumeChart({
  days,
  firstDayMinutes,
  lastDayMinutes,
}: VolumeChartProps): ReactElement {
  const finalPercent = scaleAmount(100, days.length);
  const growthLabel = `+${finalPercent - 100}% reps and holds`;
  const firstLabel = `Day 1 · ${firstDayMinutes} min`;
  const lastLabel = `Day ${days.length} · ${lastDayMinutes} min`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${growthLabel} from ${firstLabel} to ${lastLabel}`}
      className="gap-2"
    >
      <Text variant="label" className="-mb-4 text-accent">
        {growthLabel}
      </Text>
      <View className="flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
        {days.map(({ dayIndex, rest }) => {
          const fraction = scaleAmount(100, dayIndex) / finalPercent;
          return (
            <View
              key={dayIndex}
              className="flex-1 rounded-[3px]"
              style={{
                height: rest ? REST_BAR_HEIGHT : fraction * CHART_HEIGHT,
                backgroundColor: rest ? colors.warning : applyOpacity(colors.accent, fraction),
              }}
            />
          );
        })}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{firstLabel}</Text>
        <Text variant="caption">{lastLabel}</Text>
      </View>
    </View>
  );
}
