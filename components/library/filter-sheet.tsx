import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatCount, LEVEL_LABELS } from '@/constants/labels';
import { levelColors } from '@/constants/theme';
import { EXERCISE_CATEGORIES, LEVELS } from '@/lib/domain/exercise';

import { CATEGORY_LABELS } from './library-labels';
import { MuscleChips } from './muscle-chips';
import { CLEARED_FILTERS, type ExerciseSearch } from './use-exercise-search';
import { toggleMember } from '@/lib/domain/toggle-member';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  search: ExerciseSearch;
}

export function FilterSheet({ isOpen, onClose, search }: FilterSheetProps): ReactElement {
  const { filters, updateFilters, exercises, activeFilterCount } = search;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Filters">
      <FilterGroup title="Muscle">
        <MuscleChips
          value={filters.muscleGroup}
          onChange={(muscleGroup) => updateFilters({ muscleGroup })}
        />
      </FilterGroup>
      <FilterGroup title="Level">
        {LEVELS.map((level) => (
          <Chip
            key={level}
            label={LEVEL_LABELS[level]}
            color={levelColors[level]}
            isSelected={filters.levels.includes(level)}
            onPress={() => updateFilters({ levels: toggleMember(LEVELS, filters.levels, level) })}
          />
        ))}
      </FilterGroup>
      <FilterGroup title="Type">
        {EXERCISE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category]}
            isSelected={filters.categories.includes(category)}
            onPress={() =>
              updateFilters({
                categories: toggleMember(EXERCISE_CATEGORIES, filters.categories, category),
              })
            }
          />
        ))}
      </FilterGroup>
      <View className="mt-1 flex-row gap-2">
        <Button
          label="Reset"
          variant="outlined"
          isDisabled={activeFilterCount === 0}
          onPress={() => updateFilters(CLEARED_FILTERS)}
        />
        <Button
          label={`Show ${exercises.length}`}
          aria-label={`Show ${formatCount(exercises.length, 'exercise')}`}
          className="flex-1"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

function FilterGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="overline">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
