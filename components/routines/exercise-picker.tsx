import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { ExerciseBrowser } from '@/components/library/exercise-browser';
import { ExerciseListRow } from '@/components/library/exercise-list-row';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { Button } from '@/components/ui/button';
import { useHaptics } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/constants/labels';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { isExerciseLocked } from '@/lib/domain/access';
import type { Exercise } from '@/lib/domain/exercise';
import { ITEM_COUNT_RANGE, type PlanItem } from '@/lib/domain/plan';

interface ExercisePickerProps {
  existingItems: readonly PlanItem[];
  /** Receives the exercises in the order in which they were selected. */
  onAdd: (exercises: Exercise[]) => void;
  onClose: () => void;
}

/** Makes Android Back call `onBack`, and stops the iOS swipe from leaving the screen underneath. */
function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation]);
}

export function ExercisePicker({
  existingItems,
  onAdd,
  onClose,
}: ExercisePickerProps): ReactElement {
  const search = useExerciseSearch();
  const { isPremium, requirePremium } = usePremiumAccess();
  const playHaptic = useHaptics();
  const [selection, setSelection] = useState<Exercise[]>([]);
  useBackOverride(onClose);

  function toggleExercise(exercise: Exercise): void {
    const select = (): void => setSelection([...selection, exercise]);
    playHaptic('selection');
    if (selection.includes(exercise)) {
      setSelection(selection.filter((selected) => selected !== exercise));
    } else if (existingItems.length + selection.length >= ITEM_COUNT_RANGE.max) {
      Keyboard.dismiss();
      showToast(`A workout holds up to ${ITEM_COUNT_RANGE.max} exercises`, { tone: 'warning' });
    } else if (isExerciseLocked(exercise, isPremium)) {
      requirePremium(select);
    } else {
      select();
    }
  }

  function renderRow(exercise: Exercise): ReactElement {
    const isSelected = selection.includes(exercise);
    const isAlreadyAdded = existingItems.some(({ exerciseId }) => exerciseId === exercise.id);
    return (
      <ExerciseListRow
        exercise={exercise}
        isSelected={isSelected}
        trailing={
          <View className="min-w-10 items-center gap-1">
            <SelectionMark isSelected={isSelected} shape="checkbox" />
            {isAlreadyAdded && <Text variant="caption">Added</Text>}
          </View>
        }
        onPress={() => toggleExercise(exercise)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Choose exercises" onBack={onClose} />}
      footer={
        <Button
          label={
            selection.length === 0
              ? 'Select exercises to add'
              : `Add ${formatCount(selection.length, 'exercise')}`
          }
          haptic="impact"
          isDisabled={selection.length === 0}
          onPress={() => onAdd(selection)}
        />
      }
    >
      <ExerciseBrowser search={search} renderRow={renderRow} />
    </Screen>
  );
}
