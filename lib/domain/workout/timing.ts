import { z } from 'zod';

import { settingsSchema } from '../settings';
import type { WorkoutSet } from './workout-sets';

export const pacingSchema = settingsSchema.pick({
  speed: true,
  restSec: true,
  handsFreeEnabled: true,
});

/** The settings that decide how long a workout lasts. */
export type Pacing = z.infer<typeof pacingSchema>;

export const SIDE_SWITCH_MS = 5_000;
const READY_MS = 10_000;
/** Between two moves of a warm-up or cool-down, which need neither recovery nor equipment. */
const SHORT_READY_MS = 5_000;

/** True when the clock ends the set; false when only Done does. */
export function isClockPaced(set: WorkoutSet, pacing: Pacing): boolean {
  return set.target.mode === 'timed' || pacing.handsFreeEnabled;
}

export function hasSideSwitch(set: WorkoutSet, pacing: Pacing): boolean {
  return set.isUnilateral && isClockPaced(set, pacing);
}

/** Real time for one side of `set` at the coach's tempo. */
export function getSideDurationMs({ target }: WorkoutSet, pacing: Pacing): number {
  const seconds = target.mode === 'timed' ? target.seconds : target.reps * target.secondsPerRep;
  return Math.round((seconds * 1000) / pacing.speed);
}

export function estimateActiveMs(set: WorkoutSet, pacing: Pacing): number {
  return getSideDurationMs(set, pacing) * (set.isUnilateral ? 2 : 1);
}

/** Rest separates two main sets; every other set is preceded by a ready countdown. */
export function getLeadInPhase(sets: readonly WorkoutSet[], setIndex: number): 'ready' | 'rest' {
  const followsMainSet = setIndex > 0 && sets[setIndex - 1].section === 'main';
  return followsMainSet && sets[setIndex].section === 'main' ? 'rest' : 'ready';
}

export function getReadyDurationMs({ section, itemIndex }: WorkoutSet): number {
  return section !== 'main' && itemIndex > 0 ? SHORT_READY_MS : READY_MS;
}
