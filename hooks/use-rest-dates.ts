import { useMemo } from 'react';

import type { LocalDate } from '@/lib/domain/local-date';
import type { Plan } from '@/lib/domain/plan';
import { getRestDates } from '@/lib/domain/plan-progress';

import { useStore } from './use-store';

// Ten years hold over a hundred plans, and several components ask for their rest dates.
const restDatesByPlan = new WeakMap<Plan, LocalDate[]>();

function getCachedRestDates(plan: Plan): LocalDate[] {
  const restDates = restDatesByPlan.get(plan) ?? getRestDates(plan);
  restDatesByPlan.set(plan, restDates);
  return restDates;
}

/** The dates on which any plan, past or active, prescribed rest. */
export function useRestDates(): LocalDate[] {
  const plans = useStore((state) => state.plans);
  return useMemo(() => plans.flatMap(getCachedRestDates), [plans]);
}
