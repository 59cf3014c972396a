import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDayCover, getWholeMinutes } from '@/components/plan/day-presentation';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { useStore } from '@/hooks/use-store';
import { useWorkoutEstimate } from '@/hooks/use-workout-estimate';
import { isPlanLocked } from '@/lib/domain/access';
import { PLAN_DAY_COUNT, type Plan } from '@/lib/domain/plan';

import { PlanCardLayout } from './plan-card-layout';

export function TrainingDayCard({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const today = useStore((state) => state.today);
  const isLocked = isPlanLocked(plan, usePremiumAccess().isPremium);
  const dayIndex = plan.currentDay;
  const day = plan.days[dayIndex - 1];
  const { durationSec, kcal } = useWorkoutEstimate(day.items, { isPlanDay: true });
  const lastCompletion = plan.completions.at(-1);

  const details = (
    <View className="items-start gap-1">
      <Fact icon="dumbbell" text={formatCount(day.items.length, 'exercise')} />
      <Fact icon="clock-outline" text={`${getWholeMinutes(durationSec)} min`} />
      <Fact icon="fire" text={`${Math.round(kcal)} kcal`} />
      {lastCompletion?.localDate === today && (
        <View className="pt-1">
          <Tag
            label={`Day ${lastCompletion.dayIndex} done today`}
            icon="check-bold"
            color={colors.success}
          />
        </View>
      )}
    </View>
  );

  return (
    <PlanCardLayout
      overline={`Day ${dayIndex} of ${PLAN_DAY_COUNT}`}
      title={day.title}
      cover={getDayCover(day)}
      details={details}
      plan={plan}
    >
      <Button
        label={`Start day ${dayIndex}`}
        icon={isLocked ? 'lock' : 'play'}
        haptic="impact"
        onPress={() => startWorkout({ kind: 'planDay', planId: plan.id, dayIndex })}
      />
      <Button
        label="View exercises"
        variant="text"
        size="small"
        className="-mb-3 -mt-1.5"
        onPress={() => navigation.navigate('DayDetail', { dayIndex })}
      />
    </PlanCardLayout>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color={colors.secondary} />
      <Text variant="bodySmall">{text}</Text>
    </View>
  );
}
