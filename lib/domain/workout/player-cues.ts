import type { PlayerReadout } from './player-readout';
import { isLeadIn, isPaused, type PlayerState } from './player-state';

const COUNTDOWN_FROM_SEC = 3;

export type PlayerCue = 'countdown' | 'start' | 'switchSide' | 'repetition' | 'setEnd' | 'finish';

export interface PlayerSnapshot {
  state: PlayerState;
  readout: PlayerReadout;
}

function findTransitionCue(previous: PlayerState, next: PlayerState): PlayerCue | undefined {
  if (next.phase === 'done') return next.hasFinishedMainSection ? 'finish' : undefined;
  if (isPaused(next)) return undefined;
  if (next.phase === 'exercise') return 'start';
  if (next.phase === 'sideSwitch') return 'switchSide';
  return isLeadIn(previous) ? undefined : 'setEnd';
}

/** The cue that announces the change between two consecutive snapshots. */
export function findPlayerCue(
  previous: PlayerSnapshot,
  next: PlayerSnapshot,
): PlayerCue | undefined {
  const hasTransitioned =
    next.state.phase !== previous.state.phase || next.state.setIndex !== previous.state.setIndex;
  if (hasTransitioned) return findTransitionCue(previous.state, next.state);

  const { remainingSec, repNumber } = next.readout;
  if (repNumber !== previous.readout.repNumber) return 'repetition';
  const isCountingDown = remainingSec !== null && remainingSec <= COUNTDOWN_FROM_SEC;
  return isCountingDown && remainingSec !== previous.readout.remainingSec ? 'countdown' : undefined;
}
