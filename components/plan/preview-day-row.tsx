import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import type { DayTemplate } from '@/lib/domain/plan';

export function PreviewDayRow({
  day,
  onPress,
}: {
  day: DayTemplate;
  onPress: () => void;
}): ReactElement {
  if (day.rest) {
    return (
      <View className="flex-row items-center justify-center gap-2 py-1.5">
        <Icon name="moon-waning-crescent" size={16} color={colors.warning} />
        <Text variant="meta">Day {day.dayIndex} · Rest</Text>
      </View>
    );
  }
  const setCount = day.items.reduce((total, item) => total + item.rounds, 0);

  return (
    <ListRow
      title={day.title}
      subtitle={`${formatCount(day.items.length, 'exercise')} · ${formatCount(setCount, 'set')}`}
      aria-label={`Day ${day.dayIndex}, ${day.title}`}
      leading={
        <View className="min-h-12 min-w-12 items-center justify-center rounded-input bg-raised">
          <Text variant="overline">Day</Text>
          <Text variant="rowTitle">{day.dayIndex}</Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
