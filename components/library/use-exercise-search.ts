import { useMemo, useState } from 'react';

import { EXERCISES } from '@/lib/catalog/exercises';
import type { Exercise, ExerciseDatabase } from '@/lib/domain/exercise';
import {
  createSearchIndex,
  searchExercises,
  type ExerciseFilters,
} from '@/lib/domain/exercise-search';

export interface ExerciseSearch {
  filters: ExerciseFilters;
  updateFilters: (changes: Partial<ExerciseFilters>) => void;
  /** Counts the choices of the filter sheet, so neither the query nor the database. */
  activeFilterCount: number;
  exercises: Exercise[];
  otherDatabase: ExerciseDatabase;
  /** Matches of the same query and filters in `otherDatabase`. */
  otherDatabaseCount: number;
}

export const CLEARED_FILTERS: Omit<ExerciseFilters, 'query' | 'database'> = {
  muscleGroup: null,
  levels: [],
  categories: [],
};

export function useExerciseSearch(): ExerciseSearch {
  const [index] = useState(() => createSearchIndex(EXERCISES));
  const [filters, setFilters] = useState<ExerciseFilters>({
    query: '',
    database: 'dumbbell',
    ...CLEARED_FILTERS,
  });

  // Not deferred: FlashList drops layouts while rendering, and throws if a row reports its size
  // before an interruptible render commits.
  const results = useMemo(() => {
    const otherDatabase: ExerciseDatabase =
      filters.database === 'dumbbell' ? 'bodyweight' : 'dumbbell';
    const otherFilters = { ...filters, database: otherDatabase };
    return {
      exercises: searchExercises(index, filters),
      otherDatabase,
      otherDatabaseCount: searchExercises(index, otherFilters).length,
    };
  }, [index, filters]);

  return {
    filters,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
    activeFilterCount:
      (filters.muscleGroup ? 1 : 0) + filters.levels.length + filters.categories.length,
    ...results,
  };
}
