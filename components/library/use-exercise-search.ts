import { useDeferredValue, useMemo, useState } from 'react';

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

  // The controls respond first; the list follows in an interruptible render.
  const deferredFilters = useDeferredValue(filters);
  const results = useMemo(() => {
    const otherDatabase: ExerciseDatabase =
      deferredFilters.database === 'dumbbell' ? 'bodyweight' : 'dumbbell';
    const otherFilters = { ...deferredFilters, database: otherDatabase };
    return {
      exercises: searchExercises(index, deferredFilters),
      otherDatabase,
      otherDatabaseCount: searchExercises(index, otherFilters).length,
    };
  }, [index, deferredFilters]);

  return {
    filters,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
    activeFilterCount:
      (filters.muscleGroup ? 1 : 0) + filters.levels.length + filters.categories.length,
    ...results,
  };
}
