import {
  getCurrentSet,
  getPhaseDurationMs,
  getPhaseElapsedMs,
  isPaused,
  type PlayerPhase,
  type PlayerState,
} from './player-state';
import { estimateActiveMs, getLeadInPhase, hasSideSwitch } from './timing';

/** A reps set that was left running earns at most this multiple of its estimate. */
const ACTIVE_TIME_CAP_FACTOR = 3;

function creditPhaseTime(state: PlayerState, atMs: number): PlayerState {
  const elapsedMs = getPhaseElapsedMs(state, atMs);
  if (state.phase !== 'exercise') return { ...state, durationMs: state.durationMs + elapsedMs };

  const set = getCurrentSet(state);
  const maxActiveMs = estimateActiveMs(set, state.pacing) * ACTIVE_TIME_CAP_FACTOR;
  const activeMs = Math.min(elapsedMs, maxActiveMs);
  return {
    ...state,
    durationMs: state.durationMs + activeMs,
    activeMsByExerciseId: {
      ...state.activeMsByExerciseId,
      [set.exerciseId]: (state.activeMsByExerciseId[set.exerciseId] ?? 0) + activeMs,
    },
  };
}

/** Credits the time of the current phase and starts `phase`. A paused Player stays paused. */
export function enterPhase(
  state: PlayerState,
  phase: PlayerPhase,
  setIndex: number,
  atMs: number,
): PlayerState {
  return {
    ...creditPhaseTime(state, atMs),
    phase,
    setIndex,
    isSecondSide: false,
    phaseElapsedMs: 0,
    restExtensionMs: 0,
    runningSinceMs: isPaused(state) || phase === 'done' ? null : atMs,
    lastTransitionAtMs: atMs,
  };
}

/** Enters the lead-in of `setIndex`, or `done` when `setIndex` is past the last set. */
export function advanceToSet(state: PlayerState, setIndex: number, atMs: number): PlayerState {
  const { sets } = state;
  if (setIndex === sets.length) {
    return { ...enterPhase(state, 'done', state.setIndex, atMs), hasFinishedMainSection: true };
  }
  return {
    ...enterPhase(state, getLeadInPhase(sets, setIndex), setIndex, atMs),
    hasFinishedMainSection: state.hasFinishedMainSection || sets[setIndex].section === 'coolDown',
  };
}

function finishSet(state: PlayerState, atMs: number): PlayerState {
  const sets = state.sets.map((set, index) =>
    index === state.setIndex ? { ...set, isFinished: true } : set,
  );
  return advanceToSet({ ...state, sets }, state.setIndex + 1, atMs);
}

/** The transition at the regular end of the current phase. */
export function completePhase(state: PlayerState, atMs: number): PlayerState {
  switch (state.phase) {
    case 'ready':
    case 'rest':
      return enterPhase(state, 'exercise', state.setIndex, atMs);
    case 'sideSwitch':
      return { ...enterPhase(state, 'exercise', state.setIndex, atMs), isSecondSide: true };
    case 'exercise':
      return hasSideSwitch(getCurrentSet(state), state.pacing) && !state.isSecondSide
        ? { ...enterPhase(state, 'sideSwitch', state.setIndex, atMs), isSecondSide: true }
        : finishSet(state, atMs);
    case 'done':
      return state;
  }
}

/** Completes each phase that expired by `atMs` at its own deadline, so a late tick adds no drift. */
export function completeExpiredPhases(state: PlayerState, atMs: number): PlayerState {
  const durationMs = getPhaseDurationMs(state);
  if (state.runningSinceMs === null || durationMs === null) return state;
  const deadlineMs = state.runningSinceMs + durationMs - state.phaseElapsedMs;
  return atMs < deadlineMs ? state : completeExpiredPhases(completePhase(state, deadlineMs), atMs);
}
