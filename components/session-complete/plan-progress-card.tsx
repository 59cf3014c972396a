import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { isRestDay, PLAN_DAY_COUNT, type Plan } from '@/lib/domain/plan';
import type { Session } from '@/lib/domain/session';

function formatNextStep({ status, currentDay }: Plan, { dayIndex }: Session): string {
  if (status === 'completed') return 'You finished the whole plan.';
  if (isRestDay(currentDay)) return `Day ${currentDay} is a rest day. Enjoy it.`;
  if (dayIndex === currentDay) return `Day ${currentDay} is still open. Try it any time.`;
  return `Day ${currentDay} is unlocked.`;
}

interface PlanProgressCardProps {
  plan: Plan;
  session: Session;
}

export function PlanProgressCard({ plan, session }: PlanProgressCardProps): ReactElement {
  const doneDayCount = plan.status === 'completed' ? PLAN_DAY_COUNT : plan.currentDay - 1;

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="rowTitle" className="flex-1">
          {plan.title}
        </Text>
        <Text variant="label" className="text-accent">
          {doneDayCount} of {PLAN_DAY_COUNT}
        </Text>
      </View>
      <ProgressBar aria-label="Plan progress" progress={doneDayCount / PLAN_DAY_COUNT} />
      <Text variant="bodySmall">{formatNextStep(plan, session)}</Text>
    </Card>
  );
}
