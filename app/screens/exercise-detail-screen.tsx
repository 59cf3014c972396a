import type { ReactElement } from 'react';

import { ExerciseInstructions } from '@/components/exercise/exercise-instructions';
import { ExerciseTags } from '@/components/exercise/exercise-tags';
import { ExerciseViewer } from '@/components/exercise/exercise-viewer';
import { LockedExerciseCard } from '@/components/exercise/locked-exercise-card';
import { MusclesCard } from '@/components/exercise/muscles-card';
import { ExerciseHistoryCard } from '@/components/reports/exercise-history-card';
import { AddToRoutineButton } from '@/components/routines/add-to-routine-button';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { DATABASE_LABELS, MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { getExercise } from '@/lib/catalog/exercises';
import { isExerciseLocked } from '@/lib/domain/access';

import type { ScreenProps } from '../navigation/routes';

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = getExercise(route.params.exerciseId);
  const { isPremium, requirePremium } = usePremiumAccess();
  const isLocked = isExerciseLocked(exercise, isPremium);
  const isAbovePlayer = navigation.getState().routes.some(({ name }) => name === 'Player');

  function renderFooter(): ReactElement {
    // The routine editor can start a workout, which must not open above the paused one.
    if (isAbovePlayer)
      return <Button label="Return to workout" onPress={() => navigation.goBack()} />;
    if (!isLocked) return <AddToRoutineButton exerciseId={exercise.id} />;
    return <Button label="Unlock with Premium" icon="crown" onPress={() => requirePremium()} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={exercise.name}
          subtitle={`${DATABASE_LABELS[exercise.database]} · ${MUSCLE_GROUP_LABELS[exercise.muscleGroups[0]]}`}
          onBack={() => navigation.goBack()}
        />
      }
      footer={renderFooter()}
    >
      {isLocked ? (
        <LockedExerciseCard exercise={exercise} />
      ) : (
        <ExerciseViewer exercise={exercise} />
      )}
      <ExerciseTags exercise={exercise} />
      {!isLocked && <ExerciseInstructions exercise={exercise} />}
      <MusclesCard exercise={exercise} />
      <ExerciseHistoryCard exerciseId={exercise.id} />
    </Screen>
  );
}
