import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SkipRestButton } from '@/components/plan/skip-rest-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useAction, useStore } from '@/hooks/use-store';
import { addDays, formatLocalDate } from '@/lib/domain/local-date';
import { isRestDay, PLAN_DAY_COUNT, type Plan } from '@/lib/domain/plan';
import { findRestDate } from '@/lib/domain/plan-progress';
import { startGeneratedPlan } from '@/lib/store/actions/plan-start';

import { PlanCardLayout } from './plan-card-layout';
import { TrainingDayCard } from './training-day-card';

/** Home's main card: what the plan asks of the user today. */
export function PlanCard(): ReactElement {
  const activePlan = useActivePlan();
  const latestPlan = useStore((state) => state.plans.at(-1));

  if (activePlan && isRestDay(activePlan.currentDay)) return <RestDayCard plan={activePlan} />;
  if (activePlan) return <TrainingDayCard plan={activePlan} />;
  return latestPlan?.status === 'completed' ? (
    <FinishedPlanCard plan={latestPlan} />
  ) : (
    <NoPlanCard />
  );
}

function RestDayCard({ plan }: { plan: Plan }): ReactElement {
  const today = useStore((state) => state.today);
  const restDate = findRestDate(plan, plan.currentDay) ?? today;
  const nextDay = plan.days[plan.currentDay];
  const unlockWeekday = formatLocalDate(addDays(restDate, 1), 'dddd');

  return (
    <PlanCardLayout
      overline={`Day ${plan.currentDay} of ${PLAN_DAY_COUNT}`}
      title={restDate > today ? 'Rest day tomorrow' : 'Rest day'}
      cover="rest"
      color={colors.warning}
      plan={plan}
      details={
        <Text variant="bodySmall">
          Recover and keep your streak. {nextDay.title} unlocks on {unlockWeekday}.
        </Text>
      }
    >
      <SkipRestButton restDayIndex={plan.currentDay} />
    </PlanCardLayout>
  );
}

function FinishedPlanCard({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();

  return (
    <PlanCardLayout
      overline={`All ${PLAN_DAY_COUNT} days`}
      title="Plan complete"
      cover="celebrate"
      color={colors.success}
      plan={plan}
      details={<Text variant="bodySmall">See how far you’ve come, and pick what’s next.</Text>}
    >
      <Button
        label="Results and next plan"
        onPress={() => navigation.navigate('PlanSummary', { planId: plan.id })}
      />
    </PlanCardLayout>
  );
}

function NoPlanCard(): ReactElement {
  const startPlan = useAction(startGeneratedPlan);

  return (
    <PlanCardLayout
      overline="No active plan"
      title="Ready for day 1?"
      cover="standing"
      details={<Text variant="bodySmall">Get a plan built around your goal and focus.</Text>}
    >
      <Button label="Create my plan" onPress={() => startPlan()} />
    </PlanCardLayout>
  );
}
