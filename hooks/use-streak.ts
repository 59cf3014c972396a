import { useMemo } from 'react';

import { calculateStreak, type Streak } from '@/lib/domain/reports/streak';

import { useRestDates } from './use-rest-dates';
import { useStore } from './use-store';

export function useStreak(): Streak {
  const sessions = useStore((state) => state.sessions);
  const today = useStore((state) => state.today);
  const restDates = useRestDates();
  return useMemo(() => calculateStreak(sessions, restDates, today), [sessions, restDates, today]);
}
