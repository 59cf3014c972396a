import { getExercise } from '@/lib/catalog/exercises';
import type { PlanItem } from '@/lib/domain/plan';
import type { Session } from '@/lib/domain/session';
import { createSession } from '@/lib/domain/workout/create-session';
import { type PlayerCommand, reducePlayerState } from '@/lib/domain/workout/player-reducer';
import {
  captureProgress,
  createPlayerProgress,
  createRunningState,
  type PlayerState,
} from '@/lib/domain/workout/player-state';
import type { Pacing } from '@/lib/domain/workout/timing';
import { createWorkoutSets, type Workout } from '@/lib/domain/workout/workout-sets';

import { NOW, TODAY } from './builders';

export const DEFAULT_PACING: Pacing = { speed: 1, restSec: 20, handsFreeEnabled: false };

type SimulationOptions = Partial<Pacing & Omit<Workout, 'items'>>;

/** Drives the Player's reducer on a simulated clock that starts at 0. */
export class PlayerSimulation {
  state: PlayerState;
  nowMs = 0;

  constructor(
    items: readonly PlanItem[],
    { warmUpItems = [], coolDownItems = [], ...pacing }: SimulationOptions = {},
  ) {
    const sets = createWorkoutSets({ warmUpItems, items, coolDownItems }, getExercise);
    const progress = createPlayerProgress(sets, { ...DEFAULT_PACING, ...pacing });
    this.state = createRunningState(progress, 0);
  }

  send(command: PlayerCommand): this {
    this.state = reducePlayerState(this.state, { ...command, atMs: this.nowMs });
    return this;
  }

  /** Moves the clock and ticks once. */
  advance(seconds: number): this {
    this.nowMs += Math.round(seconds * 1000);
    return this.send({ type: 'tick' });
  }

  createSession(weightKg = 70): Session {
    const checkpoint = {
      sessionId: 'session-1',
      source: { kind: 'routine' as const, routineId: 'routine-1' },
      title: 'Morning',
      startedAt: NOW,
      savedAt: NOW,
      localDate: TODAY,
      progress: captureProgress(this.state, this.nowMs),
    };
    return createSession(checkpoint, weightKg, getExercise);
  }
}
