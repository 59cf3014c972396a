import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DayHeader } from '@/components/plan/day-header';
import { DayItemRow } from '@/components/plan/day-item-row';
import { DayStartControls } from '@/components/plan/day-start-controls';
import { PlanSwitchButton } from '@/components/plan/plan-switch-button';
import { RestDayAdvice } from '@/components/plan/rest-day-advice';
import { SkipRestButton } from '@/components/plan/skip-rest-button';
import { SwapSheet } from '@/components/plan/swap-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useTemplateDays } from '@/hooks/use-template-days';
import { getPlanTemplate } from '@/lib/catalog/plan-templates';
import type { DayTemplate, Plan } from '@/lib/domain/plan';

import type { ScreenProps } from '../navigation/routes';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>): ReactElement {
  const { dayIndex, templateId } = route.params;
  const plan = useActivePlan();
  const onBack = (): void => navigation.goBack();

  if (templateId)
    return <TemplateDay templateId={templateId} dayIndex={dayIndex} onBack={onBack} />;
  if (plan) {
    const onEdit = (): void => navigation.navigate('DayEditor', { dayIndex });
    return <PlanDay plan={plan} dayIndex={dayIndex} onBack={onBack} onEdit={onEdit} />;
  }
  return (
    <Screen header={<ScreenHeader title={`Day ${dayIndex}`} onBack={onBack} />}>
      <EmptyState
        icon="flag-checkered"
        title="This plan has ended"
        message="Choose your next one on Home."
        action={{ label: 'Go to Home', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}

interface DayProps {
  dayIndex: number;
  onBack: () => void;
}

function PlanDay({
  plan,
  dayIndex,
  onBack,
  onEdit,
}: DayProps & { plan: Plan; onEdit: () => void }): ReactElement {
  const day = plan.days[dayIndex - 1];
  const [swappedExerciseId, setSwappedExerciseId] = useState<string | null>(null);
  const exerciseIds = useMemo(() => day.items.map((item) => item.exerciseId), [day]);
  const editButton = (
    <Button label="Edit" icon="pencil" variant="tinted" size="small" onPress={onEdit} />
  );
  const restFooter = dayIndex === plan.currentDay && <SkipRestButton restDayIndex={dayIndex} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Day ${dayIndex}`}
          subtitle={plan.title}
          onBack={onBack}
          trailing={!day.rest && editButton}
        />
      }
      footer={day.rest ? restFooter : <DayStartControls plan={plan} day={day} />}
    >
      <DayContent day={day} onSwap={setSwappedExerciseId} />
      <SwapSheet
        exerciseId={swappedExerciseId}
        workoutExerciseIds={exerciseIds}
        planDayIndex={dayIndex}
        onClose={() => setSwappedExerciseId(null)}
      />
    </Screen>
  );
}

function TemplateDay({
  templateId,
  dayIndex,
  onBack,
}: DayProps & { templateId: string }): ReactElement {
  const template = getPlanTemplate(templateId);
  const days = useTemplateDays(templateId);

  return (
    <Screen
      header={<ScreenHeader title={`Day ${dayIndex}`} subtitle={template.title} onBack={onBack} />}
      footer={<PlanSwitchButton template={template} />}
    >
      <DayContent day={days[dayIndex - 1]} />
    </Screen>
  );
}

function DayContent({
  day,
  onSwap,
}: {
  day: DayTemplate;
  onSwap?: (exerciseId: string) => void;
}): ReactElement {
  if (day.rest) return <RestDayAdvice />;
  return (
    <>
      <DayHeader day={day} />
      <View className="gap-2">
        {day.items.map((item, index) => (
          <DayItemRow key={`${index}-${item.exerciseId}`} item={item} onSwap={onSwap} />
        ))}
      </View>
    </>
  );
}
