import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { LEVEL_LABELS, MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { colors, muscleColors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStore } from '@/hooks/use-store';
import { isNewExercise } from '@/lib/catalog/exercises';
import { isExerciseLocked } from '@/lib/domain/access';
import type { Exercise } from '@/lib/domain/exercise';

interface ExerciseListRowProps {
  exercise: Exercise;
  onPress: () => void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Replaces the chevron. A locked exercise shows its lock instead. */
  trailing?: ReactNode;
}

export function ExerciseListRow({
  exercise,
  onPress,
  isSelected,
  trailing,
}: ExerciseListRowProps): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const today = useStore((state) => state.today);
  const isLocked = isExerciseLocked(exercise, usePremiumAccess().isPremium);
  const isNew = isNewExercise(exercise, today);
  const accessibilityLabel = [
    exercise.name,
    ...exercise.muscleGroups.map((group) => MUSCLE_GROUP_LABELS[group]),
    LEVEL_LABELS[exercise.level],
    ...(isNew ? ['New'] : []),
    ...(isLocked ? ['Premium'] : []),
  ].join(', ');

  return (
    <ListRow
      title={exercise.name}
      aria-label={accessibilityLabel}
      leading={
        <ExerciseThumbnail animationKey={exercise.animationKey} character={character} size={72} />
      }
      trailing={isLocked ? <Icon name="lock" size={20} color={colors.warning} /> : trailing}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Text variant="meta">
        {exercise.muscleGroups.map((group, index) => (
          <Fragment key={group}>
            {index > 0 && ' · '}
            <Text variant="meta" className="font-semibold" style={{ color: muscleColors[group] }}>
              {MUSCLE_GROUP_LABELS[group]}
            </Text>
          </Fragment>
        ))}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="meta">{LEVEL_LABELS[exercise.level]}</Text>
        {isNew && <Tag label="New" />}
        {isLocked && <Tag label="Premium" color={colors.warning} />}
      </View>
    </ListRow>
  );
}
