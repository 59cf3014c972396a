import type { ReactElement } from 'react';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAction, useStore } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';
import { unhideExercise } from '@/lib/store/actions/settings';

interface HiddenExercisesSheetProps {
  isOpen: boolean;
  exercises: readonly Exercise[];
  onClose: () => void;
}

export function HiddenExercisesSheet({
  isOpen,
  exercises,
  onClose,
}: HiddenExercisesSheetProps): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const unhide = useAction(unhideExercise);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Hidden exercises"
      subtitle="Left out of new plans, swaps and warm-ups"
    >
      {exercises.length === 0 && (
        <EmptyState
          icon="eye-off-outline"
          title="Nothing is hidden"
          message="When you swap an exercise, choose “Never show this” and it will be listed here."
        />
      )}
      {exercises.map(({ id, name, animationKey }) => (
        <ListRow
          key={id}
          title={name}
          leading={
            <ExerciseThumbnail animationKey={animationKey} character={character} size={48} />
          }
          accessory={
            <Button
              label="Unhide"
              aria-label={`Unhide ${name}`}
              variant="text"
              size="small"
              onPress={() => unhide(id)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
