import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { formatInteger } from '@/constants/labels';
import { colors } from '@/constants/theme';
import type { SessionTotals } from '@/lib/domain/reports/session-totals';

/** `totals` is null while they are still loading. */
export function TotalsTiles({ totals }: { totals: SessionTotals | null }): ReactElement {
  const formatTotal = (name: keyof SessionTotals): string =>
    totals ? formatInteger(totals[name]) : '…';

  return (
    <View className="flex-row gap-2">
      <StatTile icon="dumbbell" value={formatTotal('sessionCount')} label="Workouts" />
      <StatTile
        icon="clock-outline"
        color={colors.info}
        value={formatTotal('minutes')}
        label="Minutes"
      />
      <StatTile icon="fire" color={colors.warning} value={formatTotal('kcal')} label="Calories" />
    </View>
  );
}
