import { useState } from 'react';

import type { WorkoutSource } from '@/lib/domain/workout-source';
import { createInitialCheckpoint } from '@/lib/store/actions/workout';

import { useAppStore } from '../use-store';
import { createPlayerController, type PlayerController } from './player-controller';

/**
 * Starts `source`, or without it reopens the stored checkpoint, paused. Returns null when there is
 * nothing to run. Later changes to the plan, routine or settings do not affect the workout.
 */
export function usePlayerController(source: WorkoutSource | undefined): PlayerController | null {
  const store = useAppStore();
  const [controller] = useState(() => {
    const checkpoint = source
      ? createInitialCheckpoint(store, source)
      : store.getState().checkpoint;
    return checkpoint && createPlayerController(store, checkpoint, { startsPaused: !source });
  });
  return controller;
}
