import type { Units } from '@/lib/domain/profile';
import type { Settings } from '@/lib/domain/settings';

import type { StoreContext } from '../store-context';

export function updateSettings(context: StoreContext, changes: Partial<Settings>): void {
  context.update({ settings: { ...context.getState().settings, ...changes } });
}

/** Changes only how values are shown; every stored measurement stays metric. */
export function setUnits(context: StoreContext, units: Units): void {
  const { profile } = context.getState();
  if (profile) context.update({ profile: { ...profile, units } });
}

export function unhideExercise(context: StoreContext, exerciseId: string): void {
  const { hiddenExerciseIds } = context.getState().settings;
  updateSettings(context, {
    hiddenExerciseIds: hiddenExerciseIds.filter((id) => id !== exerciseId),
  });
}
