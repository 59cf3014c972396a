import { useMemo } from 'react';

import { type ExercisePerformance, getExerciseHistory } from '@/lib/domain/loads/exercise-history';

import { useStore } from '../use-store';

export function useExerciseHistory(exerciseId: string): ExercisePerformance[] {
  const sessions = useStore((state) => state.sessions);
  return useMemo(() => getExerciseHistory(sessions, exerciseId), [sessions, exerciseId]);
}
