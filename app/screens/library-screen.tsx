import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { ExerciseBrowser } from '@/components/library/exercise-browser';
import { ExerciseListRow } from '@/components/library/exercise-list-row';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { EXERCISES } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/domain/exercise';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useExerciseSearch();

  const renderRow = useCallback(
    (exercise: Exercise) => (
      <ExerciseListRow
        exercise={exercise}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      />
    ),
    [navigation],
  );

  const count = (
    <Text aria-live="polite" variant="meta" isTabular>
      {search.exercises.length} of {EXERCISES.length}
    </Text>
  );

  return (
    <Screen
      isScrollable={false}
      hasTabBar
      header={<ScreenHeader title="Library" trailing={count} />}
    >
      <ExerciseBrowser search={search} renderRow={renderRow} />
    </Screen>
  );
}
