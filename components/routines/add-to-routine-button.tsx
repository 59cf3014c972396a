import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useRoutines } from '@/hooks/use-routines';
import { useAction } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { ITEM_COUNT_RANGE } from '@/lib/domain/plan';
import type { Routine } from '@/lib/domain/routine';
import { addExerciseToRoutine } from '@/lib/store/actions/routines';

import { RoutineThumbnail } from './routine-thumbnail';

/** The sheet is not virtualised, so it lists routines a page at a time. */
const PAGE_SIZE = 12;
const THUMBNAIL_SIZE = 44;

export function AddToRoutineButton({ exerciseId }: { exerciseId: string }): ReactElement {
  const navigation = useNavigation();
  const routines = useRoutines();
  const addExercise = useAction(addExerciseToRoutine);
  const { requirePremium } = usePremiumAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const exercise = getExercise(exerciseId);

  function createRoutine(): void {
    setIsSheetOpen(false);
    navigation.navigate('RoutineEditor', { exerciseId });
  }

  function chooseRoutine(): void {
    if (routines.length === 0) createRoutine();
    else setIsSheetOpen(true);
  }

  function addTo(routine: Routine): void {
    addExercise(routine, exerciseId);
    setIsSheetOpen(false);
    showToast(`Added to ${routine.name}`);
  }

  return (
    <>
      <Button
        label="Add to routine"
        icon="playlist-plus"
        onPress={exercise.premium ? () => requirePremium(chooseRoutine) : chooseRoutine}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Add to routine"
        subtitle={exercise.name}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="gap-2">
          <ListRow
            title="New routine"
            leading={<IconBadge icon="plus" size={THUMBNAIL_SIZE} />}
            onPress={createRoutine}
          />
          {routines.slice(0, visibleCount).map((routine) => (
            <RoutineOption
              key={routine.id}
              routine={routine}
              exerciseId={exerciseId}
              onPress={() => addTo(routine)}
            />
          ))}
          {routines.length > visibleCount && (
            <Button
              label="Show more"
              variant="text"
              size="small"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

interface RoutineOptionProps {
  routine: Routine;
  exerciseId: string;
  onPress: () => void;
}

function RoutineOption({ routine, exerciseId, onPress }: RoutineOptionProps): ReactElement {
  const isFull = routine.items.length >= ITEM_COUNT_RANGE.max;
  const details = [
    formatCount(routine.items.length, 'exercise'),
    routine.items.some((item) => item.exerciseId === exerciseId) && 'Already added',
    isFull && 'Full',
  ];

  return (
    <ListRow
      title={routine.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<RoutineThumbnail routine={routine} size={THUMBNAIL_SIZE} />}
      trailing={isFull ? null : <Icon name="plus-circle-outline" color={colors.accent} />}
      onPress={isFull ? undefined : onPress}
    />
  );
}
