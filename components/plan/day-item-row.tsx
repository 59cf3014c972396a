import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { colors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { isExerciseLocked } from '@/lib/domain/access';
import type { PlanItem } from '@/lib/domain/plan';

import { formatItem } from './day-presentation';

interface DayItemRowProps {
  item: PlanItem;
  /** Absent in a preview. */
  onSwap?: (exerciseId: string) => void;
}

export function DayItemRow({ item, onSwap }: DayItemRowProps): ReactElement {
  const navigation = useNavigation();
  const character = useStore((state) => state.settings.coachCharacter);
  const { isPremium } = usePremiumAccess();
  const exercise = getExercise(item.exerciseId);

  return (
    <ListRow
      title={exercise.name}
      subtitle={formatItem(item)}
      leading={<ExerciseThumbnail animationKey={exercise.animationKey} character={character} />}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      accessory={
        onSwap && (
          <IconButton
            icon="swap-horizontal"
            variant="plain"
            aria-label={`Swap ${exercise.name}`}
            onPress={() => onSwap(exercise.id)}
          />
        )
      }
    >
      {isExerciseLocked(exercise, isPremium) && (
        <View className="flex-row">
          <Tag label="Premium" icon="lock" color={colors.warning} />
        </View>
      )}
    </ListRow>
  );
}
