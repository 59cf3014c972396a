import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { useStore } from '@/hooks/use-store';
import { findExercise } from '@/lib/catalog/exercises';

const THUMBNAIL_SIZE = 48;

type LoggedExerciseRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'children' | 'className'
> & {
  /** May be absent from the catalog, when the history comes from a later version. */
  exerciseId: string;
  /** Read after the name, since `children` are not part of the label. */
  description: string;
};

/** Opens the exercise's progress. */
export function LoggedExerciseRow({
  exerciseId,
  description,
  ...rowProps
}: LoggedExerciseRowProps): ReactElement {
  const navigation = useNavigation();
  const character = useStore((state) => state.settings.coachCharacter);
  const exercise = findExercise(exerciseId);
  const name = exercise?.name ?? 'Other exercise';

  return (
    <ListRow
      {...rowProps}
      title={name}
      aria-label={`${name}, ${description}`}
      leading={
        exercise ? (
          <ExerciseThumbnail
            animationKey={exercise.animationKey}
            character={character}
            size={THUMBNAIL_SIZE}
          />
        ) : (
          <IconBadge icon="dumbbell" size={THUMBNAIL_SIZE} />
        )
      }
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId })}
    />
  );
}
