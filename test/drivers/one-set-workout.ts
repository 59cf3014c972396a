import type { Plan } from '@/lib/domain/plan';

import { buildPlan } from '../builders';
import { advanceTime, press } from '../render-app';

export const ONE_SET_ITEMS = [{ exerciseId: 'push-up', reps: 8, rounds: 1 }];

export function buildOneSetPlan(overrides: Partial<Plan> = {}): Plan {
  return buildPlan({ items: ONE_SET_ITEMS, ...overrides });
}

/** Takes an open Player whose workout is one reps set to Session Complete. */
export async function finishOnlySet(): Promise<void> {
  await advanceTime(1000);
  await press('Start now');
  await advanceTime(1000);
  await press('Done');
  await advanceTime(1000);
}

export async function completeOneSetWorkout(dayIndex = 1): Promise<void> {
  await press(`Start day ${dayIndex}`);
  await finishOnlySet();
}
