import {
  getCurrentSet,
  getPhaseDurationMs,
  getPhaseElapsedMs,
  type PlayerState,
} from './player-state';
import { getSideDurationMs, isClockPaced } from './timing';

const TIP_INTERVAL_MS = 8_000;

/** The displayed values that change with time inside one phase. */
export interface PlayerReadout {
  /** Rounded up; null unless the phase shows a countdown. */
  remainingSec: number | null;
  /** The repetition in progress, from 1; null unless the coach is counting. */
  repNumber: number | null;
  /** Grows without bound; the caller wraps it around the exercise's tips. */
  tipIndex: number;
  isMirrored: boolean;
}

export function getPlayerReadout(state: PlayerState, atMs: number): PlayerReadout {
  const set = getCurrentSet(state);
  const elapsedMs = getPhaseElapsedMs(state, atMs);
  const durationMs = getPhaseDurationMs(state);
  const readout: PlayerReadout = {
    remainingSec: durationMs === null ? null : Math.ceil((durationMs - elapsedMs) / 1000),
    repNumber: null,
    // Each round starts one tip later, so that short sets still show every tip.
    tipIndex: set.round - 1 + Math.floor(elapsedMs / TIP_INTERVAL_MS),
    isMirrored: state.isSecondSide,
  };
  if (state.phase !== 'exercise' || set.target.mode === 'timed') return readout;

  const elapsedSideCount = elapsedMs / getSideDurationMs(set, state.pacing);
  if (isClockPaced(set, state.pacing)) {
    const repNumber = Math.floor(elapsedSideCount * set.target.reps) + 1;
    return { ...readout, remainingSec: null, repNumber };
  }
  // A self-paced set has no side switch, so the coach changes sides after each full count.
  return { ...readout, isMirrored: set.isUnilateral && Math.floor(elapsedSideCount) % 2 === 1 };
}

/** The coach's position in its motion, which restarts with each phase. */
export function getMotionSeconds(state: PlayerState, atMs: number): number {
  return (getPhaseElapsedMs(state, atMs) / 1000) * state.pacing.speed;
}
