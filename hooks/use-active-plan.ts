import type { Plan } from '@/lib/domain/plan';
import { findActivePlan } from '@/lib/domain/plan-progress';

import { useStore } from './use-store';

export function useActivePlan(): Plan | undefined {
  return useStore((state) => findActivePlan(state.plans));
}
