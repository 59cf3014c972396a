import type { ReactElement } from 'react';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import type { Routine } from '@/lib/domain/routine';

/** Shows the routine's first exercise. */
export function RoutineThumbnail({
  routine,
  size,
}: {
  routine: Routine;
  size: number;
}): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const { animationKey } = getExercise(routine.items[0].exerciseId);
  return <ExerciseThumbnail animationKey={animationKey} character={character} size={size} />;
}
