import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { DATABASE_LABELS, formatCount } from '@/constants/labels';

import { CLEARED_FILTERS, type ExerciseSearch } from './use-exercise-search';

export function NoMatches({ search }: { search: ExerciseSearch }): ReactElement {
  const { filters, updateFilters, activeFilterCount, otherDatabase, otherDatabaseCount } = search;

  if (otherDatabaseCount > 0) {
    const otherLabel = DATABASE_LABELS[otherDatabase];
    return (
      <EmptyState
        icon="swap-horizontal"
        title={`Nothing in ${DATABASE_LABELS[filters.database]}`}
        message={`${otherLabel} has ${formatCount(otherDatabaseCount, 'match', 'matches')}.`}
        action={{
          label: `Show in ${otherLabel}`,
          onPress: () => updateFilters({ database: otherDatabase }),
        }}
      />
    );
  }

  const isFiltered = activeFilterCount > 0;
  return (
    <EmptyState
      icon="magnify"
      title="No exercises found"
      message={isFiltered ? 'Try fewer filters.' : 'Check the spelling or try a muscle.'}
      action={
        isFiltered
          ? { label: 'Clear filters', onPress: () => updateFilters(CLEARED_FILTERS) }
          : { label: 'Show all exercises', onPress: () => updateFilters({ query: '' }) }
      }
    />
  );
}
