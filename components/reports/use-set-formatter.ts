import { useLoadUnit } from '@/hooks/use-load-unit';
import { findExercise } from '@/lib/catalog/exercises';
import { formatLoggedSet } from '@/lib/domain/loads/exercise-history';
import type { LoggedSet } from '@/lib/domain/session';

/** Returns a function that formats a set in the user's load unit. */
export function useSetFormatter(): (set: LoggedSet) => string {
  const unit = useLoadUnit();
  return (set) => formatLoggedSet(set, unit, findExercise(set.exerciseId)?.dumbbellCount ?? 1);
}
