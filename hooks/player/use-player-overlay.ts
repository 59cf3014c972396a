import { useState } from 'react';

import { isPaused } from '@/lib/domain/workout/player-state';

import type { PlayerController } from './player-controller';

export type PlayerOverlay =
  { kind: 'quit' } | { kind: 'swap' } | { kind: 'load'; setIndex: number };

interface PlayerOverlayControls {
  overlay: PlayerOverlay | undefined;
  openOverlay: (overlay: PlayerOverlay) => void;
  closeOverlay: () => void;
}

/** A dialog or sheet pauses the workout; closing it resumes only a workout that was running. */
export function usePlayerOverlay(controller: PlayerController): PlayerOverlayControls {
  const [opened, setOpened] = useState<{ overlay: PlayerOverlay; wasRunning: boolean }>();

  return {
    overlay: opened?.overlay,
    openOverlay: (overlay) => {
      const wasRunning = !isPaused(controller.snapshots.getState().state);
      controller.dispatch({ type: 'interrupt' });
      setOpened({ overlay, wasRunning });
    },
    closeOverlay: () => {
      if (opened?.wasRunning) controller.dispatch({ type: 'resume' });
      setOpened(undefined);
    },
  };
}
