import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { LitCover } from '@/components/plan/lit-cover';
import { NextPlanOptions } from '@/components/plan/next-plan-options';
import { PlanResults } from '@/components/plan/plan-results';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAction, useStore } from '@/hooks/use-store';
import type { Plan } from '@/lib/domain/plan';
import { findNextLevel, summarizePlan } from '@/lib/domain/plan-summary';
import { startGeneratedPlanAtLevel } from '@/lib/store/actions/plan-start';

import type { ScreenProps } from '../navigation/routes';

export function PlanSummaryScreen({
  navigation,
  route,
}: ScreenProps<'PlanSummary'>): ReactElement | null {
  const plan = useStore((state) => state.plans.find(({ id }) => id === route.params.planId));
  return plan ? <PlanSummaryContent plan={plan} onClose={() => navigation.popToTop()} /> : null;
}

function PlanSummaryContent({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const weightEntries = useStore((state) => state.weightEntries);
  const startPlan = useAction(startGeneratedPlanAtLevel);
  const summary = useMemo(
    () => summarizePlan(plan, sessions, weightEntries),
    [plan, sessions, weightEntries],
  );
  const [level, setLevel] = useState(findNextLevel(plan.level) ?? plan.level);

  function startNextPlan(): void {
    startPlan(level);
    onClose();
  }

  return (
    <Screen
      header={<ScreenHeader title="Your results" subtitle={plan.title} onBack={onClose} />}
      footer={<Button label="Start next plan" haptic="impact" onPress={startNextPlan} />}
    >
      <LitCover cover="celebrate" color={colors.success} className="h-48" />
      <View className="gap-1 pb-2">
        <Text role="heading" variant="screenTitle" className="text-center">
          Thirty days, done
        </Text>
        <Text className="text-center">You showed up and finished the whole plan.</Text>
      </View>
      <PlanResults summary={summary} />
      <NextPlanOptions finishedLevel={plan.level} selectedLevel={level} onSelect={setLevel} />
    </Screen>
  );
}
