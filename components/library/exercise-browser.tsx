import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/ui/list-cell';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DATABASE_LABELS } from '@/constants/labels';
import type { Exercise } from '@/lib/domain/exercise';

import { MuscleChips } from './muscle-chips';
import { NoMatches } from './no-matches';
import { SearchBar } from './search-bar';
import type { ExerciseSearch } from './use-exercise-search';

const DATABASE_OPTIONS = [
  { value: 'dumbbell', label: DATABASE_LABELS.dumbbell, icon: 'dumbbell' },
  { value: 'bodyweight', label: DATABASE_LABELS.bodyweight, icon: 'human-handsup' },
] as const;

/** Rows within this many points of the viewport are mounted too, and render again at each keystroke. */
const DRAW_DISTANCE = 200;

interface ExerciseBrowserProps {
  search: ExerciseSearch;
  /** Visible rows render again whenever this function's identity changes. */
  renderRow: (exercise: Exercise) => ReactElement;
}

/** The search bar, the filters and the matching exercises. Fills its parent. */
export function ExerciseBrowser({ search, renderRow }: ExerciseBrowserProps): ReactElement {
  const { filters, updateFilters, exercises } = search;
  const listRef = useRef<FlashListRef<Exercise>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [exercises]);

  const renderItem = useCallback<ListRenderItem<Exercise>>(
    ({ item }) => <View className="px-4 pb-2">{renderRow(item)}</View>,
    [renderRow],
  );

  // These scroll away with the list, which leaves room for results above the keyboard.
  const header = (
    <View className="gap-1.5 pb-1.5 pt-1">
      <SegmentedControl
        aria-label="Exercise database"
        options={DATABASE_OPTIONS}
        value={filters.database}
        onChange={(database) => updateFilters({ database })}
        className="mx-4"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <MuscleChips
          value={filters.muscleGroup}
          onChange={(muscleGroup) => updateFilters({ muscleGroup })}
        />
      </ScrollView>
    </View>
  );

  return (
    <View className="flex-1">
      <SearchBar search={search} />
      <FlashList
        ref={listRef}
        data={exercises}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getExerciseId}
        CellRendererComponent={ListCell}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatches search={search} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

function getExerciseId(exercise: Exercise): string {
  return exercise.id;
}

const styles = StyleSheet.create({ content: { paddingBottom: 16 } });
