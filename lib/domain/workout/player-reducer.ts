import {
  getCurrentSet,
  getPhaseElapsedMs,
  isLeadIn,
  isPaused,
  type PlayerState,
} from './player-state';
import {
  advanceToSet,
  completeExpiredPhases,
  completePhase,
  enterPhase,
} from './player-transitions';
import type { SetExercise } from './workout-sets';

/** A tap this soon after a transition was aimed at the control that was there before it. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
export const REST_EXTENSION_SEC = 15;

export type PlayerCommand =
  | { type: 'tick' }
  | { type: 'pause' }
  /** A pause that is never mistaken for a double tap: the app or the screen lost the user. */
  | { type: 'interrupt' }
  | { type: 'resume' }
  /** Done on a reps set. */
  | { type: 'finishReps' }
  /** Ends a ready, rest or side-switch countdown early. */
  | { type: 'skipCountdown' }
  /** Leaves the current set unfinished. */
  | { type: 'skipSet' }
  /** Leaves the warm-up or the cool-down. */
  | { type: 'skipSection' }
  | { type: 'previous' }
  | { type: 'extendRest' }
  | { type: 'correctReps'; setIndex: number; reps: number }
  | { type: 'changeLoad'; setIndex: number; loadKg: number }
  | { type: 'swapExercise'; replacement: SetExercise }
  | { type: 'quit' };

export type PlayerEvent = PlayerCommand & { atMs: number };

const DEBOUNCED_EVENT_TYPES: readonly PlayerEvent['type'][] = [
  'pause',
  'finishReps',
  'extendRest',
  'skipCountdown',
  'skipSet',
  'skipSection',
  'previous',
];

function isDoubleTap(state: PlayerState, { type, atMs }: PlayerEvent): boolean {
  return (
    DEBOUNCED_EVENT_TYPES.includes(type) && atMs - state.lastTransitionAtMs < DOUBLE_TAP_INTERVAL_MS
  );
}

function skipSection(state: PlayerState, atMs: number): PlayerState {
  const { section } = getCurrentSet(state);
  if (section === 'main') return state;
  const firstMainIndex = state.sets.findIndex((set) => set.section === 'main');
  return advanceToSet(state, section === 'warmUp' ? firstMainIndex : state.sets.length, atMs);
}

function correctReps(state: PlayerState, setIndex: number, reps: number): PlayerState {
  const sets = state.sets.map((set, index) =>
    index === setIndex ? { ...set, correctedReps: reps } : set,
  );
  return { ...state, sets };
}

/** The load carries over to the exercise's remaining sets. */
function changeLoad(state: PlayerState, setIndex: number, loadKg: number): PlayerState {
  const { exerciseId } = state.sets[setIndex];
  const sets = state.sets.map((set, index) => {
    const isRemaining = index > setIndex && set.exerciseId === exerciseId && !set.isFinished;
    return index === setIndex || isRemaining ? { ...set, loadKg } : set;
  });
  return { ...state, sets };
}

/** Replaces the remaining sets of the current item. A set in progress starts over after a countdown. */
function swapExercise(state: PlayerState, replacement: SetExercise, atMs: number): PlayerState {
  const currentSet = getCurrentSet(state);
  const sets = state.sets.map((set, index) => {
    const { section, itemIndex, round } = set;
    const isSameItem = section === currentSet.section && itemIndex === currentSet.itemIndex;
    const isRemaining = index > state.setIndex && isSameItem && !set.isFinished;
    return index === state.setIndex || isRemaining
      ? { ...replacement, section, itemIndex, round, isFinished: false }
      : set;
  });
  return { ...(isLeadIn(state) ? state : enterPhase(state, 'ready', state.setIndex, atMs)), sets };
}

function applyEvent(state: PlayerState, event: PlayerEvent): PlayerState {
  const { atMs } = event;
  switch (event.type) {
    case 'tick':
      return state;
    case 'pause':
    case 'interrupt':
      return isPaused(state)
        ? state
        : { ...state, phaseElapsedMs: getPhaseElapsedMs(state, atMs), runningSinceMs: null };
    case 'resume':
      return isPaused(state) ? { ...state, runningSinceMs: atMs, lastTransitionAtMs: atMs } : state;
    case 'finishReps':
      return state.phase === 'exercise' && getCurrentSet(state).target.mode === 'reps'
        ? completePhase(state, atMs)
        : state;
    case 'skipCountdown':
      return state.phase === 'exercise' ? state : completePhase(state, atMs);
    case 'skipSet':
      return advanceToSet(state, state.setIndex + 1, atMs);
    case 'skipSection':
      return skipSection(state, atMs);
    case 'previous':
      return state.setIndex > 0 ? enterPhase(state, 'exercise', state.setIndex - 1, atMs) : state;
    case 'extendRest':
      return state.phase === 'rest'
        ? { ...state, restExtensionMs: state.restExtensionMs + REST_EXTENSION_SEC * 1000 }
        : state;
    case 'correctReps':
      return correctReps(state, event.setIndex, event.reps);
    case 'changeLoad':
      return changeLoad(state, event.setIndex, event.loadKg);
    case 'swapExercise':
      return swapExercise(state, event.replacement, atMs);
    case 'quit':
      return enterPhase(state, 'done', state.setIndex, atMs);
  }
}

/** Returns `state` itself when `event` changes nothing. `event.atMs` must never decrease. */
export function reducePlayerState(state: PlayerState, event: PlayerEvent): PlayerState {
  const currentState = completeExpiredPhases(state, event.atMs);
  if (currentState.phase === 'done' || isDoubleTap(currentState, event)) return currentState;
  return applyEvent(currentState, event);
}
