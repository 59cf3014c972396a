import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getWholeMinutes } from '@/components/plan/day-presentation';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useWorkoutEstimate } from '@/hooks/use-workout-estimate';
import type { PlanItem } from '@/lib/domain/plan';

interface DraftTotalsProps {
  items: readonly PlanItem[];
  isPlanDay: boolean;
}

export function DraftTotals({ items, isPlanDay }: DraftTotalsProps): ReactElement {
  const { durationSec, kcal } = useWorkoutEstimate(items, { isPlanDay });
  const isEmpty = items.length === 0;
  const totals = [
    { icon: 'dumbbell', color: colors.accent, text: formatCount(items.length, 'exercise') },
    {
      icon: 'clock-outline',
      color: colors.info,
      text: `${isEmpty ? 0 : getWholeMinutes(durationSec)} min`,
    },
    { icon: 'fire', color: colors.warning, text: `${isEmpty ? 0 : Math.round(kcal)} kcal` },
  ] as const;

  return (
    <View
      accessible
      aria-label={`Total: ${totals.map(({ text }) => text).join(', ')}`}
      className="flex-row flex-wrap justify-evenly gap-x-2 border-b border-divider px-2 pb-2.5"
    >
      {totals.map(({ icon, color, text }) => (
        <View key={icon} className="flex-row items-center gap-1">
          <Icon name={icon} size={17} color={color} />
          <Text variant="label">{text}</Text>
        </View>
      ))}
    </View>
  );
}
