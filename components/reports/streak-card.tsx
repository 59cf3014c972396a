import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useStreak } from '@/hooks/use-streak';

export function StreakCard(): ReactElement {
  const { currentDayCount, bestDayCount } = useStreak();

  return (
    <Card className="px-3">
      <View className="flex-row gap-2">
        <StreakFigure icon="fire" label="Current streak" dayCount={currentDayCount} />
        <StreakFigure icon="trophy" label="Best streak" dayCount={bestDayCount} />
      </View>
      {currentDayCount === 0 && (
        <Text variant="meta" className="px-1">
          Finish a workout today to start a streak. Your plan’s rest days keep it going.
        </Text>
      )}
    </Card>
  );
}

interface StreakFigureProps {
  icon: IconName;
  label: string;
  dayCount: number;
}

function StreakFigure({ icon, label, dayCount }: StreakFigureProps): ReactElement {
  const value = formatCount(dayCount, 'day');

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="flex-1 flex-row items-center gap-2"
    >
      <IconBadge icon={icon} size={36} color={dayCount > 0 ? colors.warning : colors.secondary} />
      <View className="flex-1">
        <Text variant="rowTitle">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </View>
  );
}
