import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DayGrid } from '@/components/plan/day-grid';
import { Card } from '@/components/ui/card';
import { useActivePlan } from '@/hooks/use-active-plan';
import { getDayStatus } from '@/lib/domain/plan-progress';

export function PlanDaysCard(): ReactElement | null {
  const navigation = useNavigation();
  const plan = useActivePlan();
  if (!plan) return null;

  return (
    <Card title="Your 30 days">
      <DayGrid
        days={plan.days}
        getStatus={(dayIndex) => getDayStatus(plan, dayIndex)}
        onDayPress={(dayIndex) => navigation.navigate('DayDetail', { dayIndex })}
      />
    </Card>
  );
}
