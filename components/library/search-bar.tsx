import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { FilterSheet } from './filter-sheet';
import type { ExerciseSearch } from './use-exercise-search';

const MAX_QUERY_LENGTH = 60;

export function SearchBar({ search }: { search: ExerciseSearch }): ReactElement {
  const { filters, updateFilters, activeFilterCount } = search;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltered = activeFilterCount > 0;

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <TextField
        label="Search exercises"
        isLabelHidden
        icon="magnify"
        placeholder="Search exercises"
        value={filters.query}
        onChangeText={(query) => updateFilters({ query })}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        className="flex-1"
        trailing={
          filters.query !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              aria-label="Clear search"
              onPress={() => updateFilters({ query: '' })}
            />
          )
        }
      />
      <View>
        <IconButton
          icon="tune-variant"
          variant={isFiltered ? 'tinted' : 'raised'}
          aria-label={isFiltered ? `Filters, ${activeFilterCount} active` : 'Filters'}
          onPress={() => setIsSheetOpen(true)}
          className="h-12 w-12 rounded-input"
        />
        {isFiltered && (
          <View
            aria-hidden
            className="pointer-events-none absolute -right-1 -top-1 h-5 w-5 items-center justify-center rounded-full bg-accent"
          >
            <Text variant="caption" allowFontScaling={false} className="font-bold text-inverse">
              {activeFilterCount}
            </Text>
          </View>
        )}
      </View>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} search={search} />
    </View>
  );
}
