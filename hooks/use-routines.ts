import { useMemo } from 'react';

import { type Routine, sortRoutines } from '@/lib/domain/routine';

import { useStore } from './use-store';

/** The most recently saved routine comes first. */
export function useRoutines(): Routine[] {
  const routines = useStore((state) => state.routines);
  return useMemo(() => sortRoutines(routines), [routines]);
}
