import { useMemo } from 'react';

import { getRestDates } from '@/lib/domain/plan-progress';
import { calculateStreak, type Streak } from '@/lib/domain/reports/streak';

import { useStore } from './use-store';

export function useStreak(): Streak {
  const sessions = useStore((state) => state.sessions);
  const plans = useStore((state) => state.plans);
  const today = useStore((state) => state.today);
  const restDates = useMemo(() => plans.flatMap(getRestDates), [plans]);
  return useMemo(() => calculateStreak(sessions, restDates, today), [sessions, restDates, today]);
}
