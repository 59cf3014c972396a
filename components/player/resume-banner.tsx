import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { showToast } from '@/components/ui/toast';
import { useAction, useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { findIncompleteReason } from '@/lib/domain/workout/create-session';
import { getCurrentSet } from '@/lib/domain/workout/player-state';
import { formatItemPosition, formatRoundPosition } from '@/lib/domain/workout/set-labels';
import { finishWorkout } from '@/lib/store/actions/workout';

/** Renders nothing unless a workout was interrupted. */
export function ResumeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const checkpoint = useStore((state) => state.checkpoint);
  const finish = useAction(finishWorkout);
  if (!checkpoint) return null;

  const { progress, title } = checkpoint;
  const { name } = getExercise(getCurrentSet(progress).exerciseId);
  const position = [formatItemPosition(progress), formatRoundPosition(progress)].filter(Boolean);
  const isComplete = findIncompleteReason(progress) === undefined;

  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      title={`Unfinished: ${title}`}
      message={`You stopped at ${name}.\n${position.join(' · ')}`}
      action={{ label: 'Resume', onPress: () => navigation.navigate('Player', {}) }}
      isActionPrimary
      secondaryAction={{
        label: isComplete ? 'Finish workout' : 'Save as incomplete',
        onPress: () => {
          finish(checkpoint);
          showToast(isComplete ? 'Workout saved' : 'Saved as incomplete');
        },
      }}
    />
  );
}
