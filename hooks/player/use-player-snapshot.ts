import { useStore } from 'zustand';

import type { PlayerSnapshot } from '@/lib/domain/workout/player-cues';

import type { PlayerController } from './player-controller';

/** Select a `readout` field only in the component that shows it: they change every second. */
export function usePlayerSnapshot<Selection>(
  controller: PlayerController,
  selector: (snapshot: PlayerSnapshot) => Selection,
): Selection {
  return useStore(controller.snapshots, selector);
}
