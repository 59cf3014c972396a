import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectionMark } from '@/components/ui/selection-mark';
import { SettingsGroup } from '@/components/ui/settings-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { DATABASE_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { useAction, useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/domain/exercise';
import {
  getAlternatives,
  hideExercise,
  swapPlanExercise,
} from '@/lib/store/actions/exercise-swaps';

type SwapScope = 'day' | 'plan';

const SCOPE_OPTIONS: { value: SwapScope; label: string }[] = [
  { value: 'day', label: 'This day' },
  { value: 'plan', label: 'Rest of plan' },
];

interface SwapSheetProps {
  /** Null while the sheet is closed. */
  exerciseId: string | null;
  workoutExerciseIds: readonly string[];
  /** The day of the active plan that the sheet updates; absent in a routine. */
  planDayIndex?: number;
  onSwap?: (replacement: Exercise) => void;
  onClose: () => void;
}

export function SwapSheet({ exerciseId, ...props }: SwapSheetProps): ReactElement | null {
  return exerciseId === null ? null : (
    <OpenSwapSheet exercise={getExercise(exerciseId)} {...props} />
  );
}

function OpenSwapSheet({
  exercise,
  workoutExerciseIds,
  planDayIndex,
  onSwap,
  onClose,
}: Omit<SwapSheetProps, 'exerciseId'> & { exercise: Exercise }): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const listAlternatives = useAction(getAlternatives);
  const swapInPlan = useAction(swapPlanExercise);
  const hide = useAction(hideExercise);
  const alternatives = useMemo(
    () => listAlternatives(exercise.id, workoutExerciseIds),
    [exercise.id, listAlternatives, workoutExerciseIds],
  );
  const [replacement, setReplacement] = useState(alternatives.at(0));
  const [scope, setScope] = useState<SwapScope>('day');
  const [isHidden, setIsHidden] = useState(false);
  const sheetProps = { title: 'Swap exercise', subtitle: `Instead of ${exercise.name}`, onClose };

  if (!replacement) {
    return (
      <Sheet isOpen {...sheetProps}>
        <EmptyState
          icon="swap-horizontal"
          title="No close match"
          message="Nothing else trains this the same way within your limits. You can skip it during the workout."
        />
      </Sheet>
    );
  }

  const confirmSwap = (): void => {
    if (isHidden) hide(exercise.id);
    swapInPlan({
      exerciseId: exercise.id,
      replacementId: replacement.id,
      dayIndex: planDayIndex,
      appliesToRemainingDays: isHidden || scope === 'plan',
    });
    onSwap?.(replacement);
    onClose();
  };

  return (
    <Sheet
      isOpen
      {...sheetProps}
      footer={<Button label="Swap" icon="swap-horizontal" haptic="impact" onPress={confirmSwap} />}
    >
      <View className="gap-2">
        {alternatives.map((alternative) => (
          <ListRow
            key={alternative.id}
            title={alternative.name}
            subtitle={`${DATABASE_LABELS[alternative.database]} · ${LEVEL_LABELS[alternative.level]}`}
            leading={
              <ExerciseThumbnail
                animationKey={alternative.animationKey}
                character={character}
                size={48}
              />
            }
            trailing={<SelectionMark isSelected={alternative === replacement} />}
            isSelected={alternative === replacement}
            onPress={() => setReplacement(alternative)}
          />
        ))}
      </View>
      {planDayIndex !== undefined && !isHidden && (
        <SegmentedControl
          aria-label="Swap for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <SettingsGroup>
        <SwitchRow
          title="Never show this"
          description={`Keeps ${exercise.name} out of your plans. Undo in Settings.`}
          value={isHidden}
          onChange={setIsHidden}
        />
      </SettingsGroup>
    </Sheet>
  );
}
