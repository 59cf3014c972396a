import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { sumSessions } from '@/lib/domain/reports/session-totals';

import { formatInteger } from './report-labels';

export function TotalsRow(): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const isHistoryLoaded = useStore((state) => state.isHistoryLoaded);
  const { sessionCount, minutes, kcal } = useMemo(() => sumSessions(sessions), [sessions]);
  // A total without the archived Sessions would look like lost data.
  const formatTotal = (total: number): string => (isHistoryLoaded ? formatInteger(total) : '…');

  return (
    <View className="flex-row gap-2">
      <StatTile icon="dumbbell" value={formatTotal(sessionCount)} label="Workouts" />
      <StatTile
        icon="clock-outline"
        color={colors.info}
        value={formatTotal(minutes)}
        label="Minutes"
      />
      <StatTile icon="fire" color={colors.warning} value={formatTotal(kcal)} label="Calories" />
    </View>
  );
}
