import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { useWorkoutEstimate } from '@/hooks/use-workout-estimate';
import { isPlanLocked } from '@/lib/domain/access';
import { type DayTemplate, isRestDay, type Plan } from '@/lib/domain/plan';
import { setItemRounds } from '@/lib/domain/plan-editing';
import { getDayStatus } from '@/lib/domain/plan-progress';

import { getWholeMinutes } from './day-presentation';

function describeUnlocking(plan: Plan, dayIndex: number): string {
  if (!isRestDay(dayIndex - 1)) return `Unlocks when you finish day ${dayIndex - 1}`;
  return plan.currentDay === dayIndex - 1
    ? 'Unlocks after your rest day'
    : `Unlocks after day ${dayIndex - 2} and a rest day`;
}

export function DayStartControls({ plan, day }: { plan: Plan; day: DayTemplate }): ReactElement {
  const startWorkout = useStartWorkout();
  const { isPremium } = usePremiumAccess();
  const shortItems = useMemo(() => setItemRounds(day.items, 1), [day]);
  const shortEstimate = useWorkoutEstimate(shortItems, { isPlanDay: true });
  const status = getDayStatus(plan, day.dayIndex);
  const source = { kind: 'planDay', planId: plan.id, dayIndex: day.dayIndex } as const;

  if (status === 'locked') {
    return (
      <View className="min-h-14 flex-row items-center justify-center gap-2">
        <Icon name="lock-outline" size={18} color={colors.secondary} />
        <Text variant="label" className="shrink text-subdued">
          {describeUnlocking(plan, day.dayIndex)}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label={status === 'done' ? 'Repeat workout' : 'Start workout'}
        icon={isPlanLocked(plan, isPremium) ? 'lock' : 'play'}
        haptic="impact"
        onPress={() => startWorkout(source)}
      />
      {day.items.some((item) => item.rounds > 1) && (
        <Button
          label={`Short on time? 1 round, ${getWholeMinutes(shortEstimate.durationSec)} min`}
          variant="text"
          size="small"
          className="-mb-2 -mt-1"
          onPress={() => startWorkout({ ...source, isShort: true })}
        />
      )}
    </>
  );
}
