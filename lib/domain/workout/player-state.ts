import { z } from 'zod';

import {
  getReadyDurationMs,
  getSideDurationMs,
  isClockPaced,
  type Pacing,
  pacingSchema,
  SIDE_SWITCH_MS,
} from './timing';
import { type WorkoutSet, workoutSetSchema } from './workout-sets';

/** The part of the Player's state that refers to no clock and can therefore be stored. */
export const playerProgressSchema = z
  .object({
    pacing: pacingSchema,
    sets: z.array(workoutSetSchema),
    /** The set being performed or, during `ready` and `rest`, the one that follows. */
    setIndex: z.int().nonnegative(),
    phase: z.enum(['ready', 'exercise', 'sideSwitch', 'rest', 'done']),
    /** True from the side switch of a clock-paced unilateral set until that set ends. */
    isSecondSide: z.boolean(),
    /** Time spent in `phase` before the latest pause. */
    phaseElapsedMs: z.number().nonnegative(),
    restExtensionMs: z.number().nonnegative(),
    /** Totals of the phases that have ended. */
    durationMs: z.number().nonnegative(),
    activeMsByExerciseId: z.record(z.string(), z.number().nonnegative()),
    hasFinishedMainSection: z.boolean(),
  })
  .refine(({ setIndex, sets }) => setIndex < sets.length, {
    error: 'setIndex must be less than sets.length',
  });

export type PlayerProgress = z.infer<typeof playerProgressSchema>;
export type PlayerPhase = PlayerProgress['phase'];

/** Timestamps come from the monotonic clock. */
export interface PlayerState extends PlayerProgress {
  /** When `phase` began or was last resumed; null while paused. */
  runningSinceMs: number | null;
  lastTransitionAtMs: number;
}

export function createPlayerProgress(sets: WorkoutSet[], pacing: Pacing): PlayerProgress {
  return {
    pacing,
    sets,
    setIndex: 0,
    phase: 'ready',
    isSecondSide: false,
    phaseElapsedMs: 0,
    restExtensionMs: 0,
    durationMs: 0,
    activeMsByExerciseId: {},
    hasFinishedMainSection: false,
  };
}

export function createPausedState(progress: PlayerProgress, atMs: number): PlayerState {
  return { ...progress, runningSinceMs: null, lastTransitionAtMs: atMs };
}

export function createRunningState(progress: PlayerProgress, atMs: number): PlayerState {
  return { ...progress, runningSinceMs: atMs, lastTransitionAtMs: atMs };
}

export function getCurrentSet(progress: PlayerProgress): WorkoutSet {
  return progress.sets[progress.setIndex];
}

export function isPaused(state: PlayerState): boolean {
  return state.runningSinceMs === null;
}

export function isLeadIn({ phase }: PlayerProgress): boolean {
  return phase === 'ready' || phase === 'rest';
}

export function getPhaseElapsedMs(state: PlayerState, atMs: number): number {
  const { phaseElapsedMs, runningSinceMs } = state;
  return runningSinceMs === null ? phaseElapsedMs : phaseElapsedMs + (atMs - runningSinceMs);
}

/** Returns null for a phase that the clock does not end. */
export function getPhaseDurationMs(progress: PlayerProgress): number | null {
  const { pacing } = progress;
  const set = getCurrentSet(progress);
  switch (progress.phase) {
    case 'ready':
      return getReadyDurationMs(set);
    case 'rest':
      return pacing.restSec * 1000 + progress.restExtensionMs;
    case 'sideSwitch':
      return SIDE_SWITCH_MS;
    case 'exercise':
      return isClockPaced(set, pacing) ? getSideDurationMs(set, pacing) : null;
    case 'done':
      return null;
  }
}

/** The progress as if the Player had been paused at `atMs`. */
export function captureProgress(state: PlayerState, atMs: number): PlayerProgress {
  const { runningSinceMs, lastTransitionAtMs, ...progress } = state;
  return { ...progress, phaseElapsedMs: getPhaseElapsedMs(state, atMs) };
}
