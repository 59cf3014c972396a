import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Checkpoint } from '@/lib/domain/checkpoint';
import {
  findPlayerCue,
  type PlayerCue,
  type PlayerSnapshot,
} from '@/lib/domain/workout/player-cues';
import { getMotionSeconds, getPlayerReadout } from '@/lib/domain/workout/player-readout';
import { type PlayerCommand, reducePlayerState } from '@/lib/domain/workout/player-reducer';
import {
  captureProgress,
  createPausedState,
  createRunningState,
} from '@/lib/domain/workout/player-state';
import type { Haptic } from '@/lib/services/cue-player';
import { finishWorkout, saveCheckpoint } from '@/lib/store/actions/workout';
import type { StoreContext } from '@/lib/store/store-context';

const CUE_HAPTICS: Record<PlayerCue, Haptic> = {
  countdown: 'selection',
  repetition: 'selection',
  start: 'impact',
  switchSide: 'impact',
  setEnd: 'impact',
  finish: 'success',
};

/** Connects the Player's reducer to the clock, the cues and storage for one workout. */
export interface PlayerController {
  /** The checkpoint that the workout was opened with. */
  initialCheckpoint: Checkpoint;
  /** Changes only when something visible does, however often `tick` is dispatched. */
  snapshots: StoreApi<PlayerSnapshot>;
  dispatch(command: PlayerCommand): void;
  /** Safe to call on every animation frame. */
  getMotionSeconds(): number;
}

export function createPlayerController(
  context: StoreContext,
  initialCheckpoint: Checkpoint,
  { startsPaused }: { startsPaused: boolean },
): PlayerController {
  const { clock, cuePlayer } = context.services;
  const snapshots = createStore<PlayerSnapshot>(() => {
    const atMs = clock.getMonotonicMs();
    const createState = startsPaused ? createPausedState : createRunningState;
    const state = createState(initialCheckpoint.progress, atMs);
    return { state, readout: getPlayerReadout(state, atMs) };
  });

  function playCue(cue: PlayerCue): void {
    const { soundEnabled, hapticsEnabled } = context.getState().settings;
    if (soundEnabled) cuePlayer.playTone(cue);
    if (hapticsEnabled) cuePlayer.playHaptic(CUE_HAPTICS[cue]);
  }

  function storeProgress({ state }: PlayerSnapshot, atMs: number): void {
    const checkpoint: Checkpoint = {
      ...initialCheckpoint,
      savedAt: clock.getNow().toISOString(),
      localDate: clock.getLocalDate(),
      progress: captureProgress(state, atMs),
    };
    if (state.phase === 'done') finishWorkout(context, checkpoint);
    else saveCheckpoint(context, checkpoint);
  }

  function dispatch(command: PlayerCommand): void {
    const atMs = clock.getMonotonicMs();
    const previous = snapshots.getState();
    const state = reducePlayerState(previous.state, { ...command, atMs });
    const next = { state, readout: getPlayerReadout(state, atMs) };
    if (state === previous.state && shallow(next.readout, previous.readout)) return;

    snapshots.setState(next);
    const cue = findPlayerCue(previous, next);
    if (cue) playCue(cue);
    if (state !== previous.state) storeProgress(next, atMs);
  }

  return {
    initialCheckpoint,
    snapshots,
    dispatch,
    getMotionSeconds: () => getMotionSeconds(snapshots.getState().state, clock.getMonotonicMs()),
  };
}
