import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { formatItem, getWholeMinutes } from '@/components/plan/day-presentation';
import { LitCover } from '@/components/plan/lit-cover';
import { ProfileTags } from '@/components/profile/profile-tags';
import { ListRow } from '@/components/ui/list-row';
import { MainCard } from '@/components/ui/main-card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { GOAL_LABELS } from '@/constants/labels';
import { useAppStore, useStore } from '@/hooks/use-store';
import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import { type DayTemplate, PLAN_DAY_COUNT } from '@/lib/domain/plan';
import type { ProfileDraft } from '@/lib/domain/profile-draft';
import { FALLBACK_WEIGHT_KG } from '@/lib/domain/workout/calories';
import { createWorkout } from '@/lib/domain/workout/create-workout';
import { estimateWorkout } from '@/lib/domain/workout/estimate';
import { buildGeneratedPlan } from '@/lib/store/actions/plan-start';
import { findPlanToKeep } from '@/lib/store/actions/profile';

import { StepLayout } from './step-layout';
import { VolumeChart } from './volume-chart';

export function PlanStep({ draft }: { draft: ProfileDraft }): ReactElement {
  const store = useAppStore();
  const settings = useStore((state) => state.settings);
  const keptPlan = useStore(findPlanToKeep);
  // The generator is deterministic, so this preview equals the plan that finishing stores.
  const plan = useMemo(
    () => keptPlan ?? buildGeneratedPlan(store, draft),
    [keptPlan, store, draft],
  );

  function estimateMinutes({ items }: DayTemplate): number {
    const workout = createWorkout(items, {
      isPlanDay: true,
      exercises: EXERCISES,
      settings,
      profile: draft,
    });
    const options = { ...workout, getExercise, pacing: settings, weightKg: FALLBACK_WEIGHT_KG };
    return getWholeMinutes(estimateWorkout(items, options).durationSec);
  }

  const workoutCount = plan.days.filter(({ rest }) => !rest).length;
  const [firstDay] = plan.days;

  return (
    <StepLayout
      title={keptPlan ? 'Your plan is safe' : 'Your plan is ready'}
      subtitle={
        keptPlan
          ? `You carry on from day ${keptPlan.currentDay} of ${PLAN_DAY_COUNT}.`
          : 'A little more each day. Rest every fourth.'
      }
    >
      <MainCard contentClassName="gap-4 p-4">
        <View className="flex-row gap-2">
          <View className="flex-1 gap-1.5">
            <Text variant="overline" className="text-accent">
              {keptPlan ? 'In progress' : GOAL_LABELS[draft.goal]}
            </Text>
            <Text variant="mainTitle">{plan.title}</Text>
            <Text variant="meta">
              {workoutCount} workouts · {PLAN_DAY_COUNT - workoutCount} rest days
            </Text>
            {!keptPlan && <ProfileTags level={draft.level} focusAreas={draft.focusAreas} />}
          </View>
          <LitCover character={draft.gender} cover="celebrate" className="h-28 w-20" />
        </View>
        <VolumeChart
          days={plan.days}
          firstDayMinutes={estimateMinutes(firstDay)}
          lastDayMinutes={estimateMinutes(plan.days[PLAN_DAY_COUNT - 1])}
        />
      </MainCard>
      {!keptPlan && (
        <View className="gap-2">
          <SectionHeader title={`Day 1 · ${firstDay.title}`} className="py-1" />
          {firstDay.items.map((item) => {
            const { name, animationKey } = getExercise(item.exerciseId);
            return (
              <ListRow
                key={item.exerciseId}
                title={name}
                subtitle={formatItem(item)}
                leading={
                  <ExerciseThumbnail
                    animationKey={animationKey}
                    character={draft.gender}
                    size={52}
                  />
                }
              />
            );
          })}
        </View>
      )}
    </StepLayout>
  );
}
