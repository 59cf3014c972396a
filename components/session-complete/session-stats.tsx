import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { colors } from '@/constants/theme';
import type { Session } from '@/lib/domain/session';
import { formatClockTime } from '@/lib/domain/workout/duration-format';

export function SessionStats({ session }: { session: Session }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <StatTile
        icon="clock-outline"
        label="Duration"
        color={colors.info}
        value={formatClockTime(session.durationSec)}
      />
      <StatTile
        icon="fire"
        label="Calories"
        color={colors.warning}
        value={String(Math.round(session.kcal))}
      />
      <StatTile
        icon="dumbbell"
        label="Exercises"
        value={`${session.completedItems}/${session.totalItems}`}
      />
    </View>
  );
}
