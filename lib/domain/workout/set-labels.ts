import { getCurrentSet, type PlayerProgress } from './player-state';
import { getSideDurationMs, type Pacing } from './timing';
import type { WorkoutSection, WorkoutSet } from './workout-sets';
import { type Amount, formatAmount } from '../item-editing';

export const SECTION_TITLES: Record<WorkoutSection, string> = {
  warmUp: 'Warm-up',
  main: 'Exercise',
  coolDown: 'Cool-down',
};

/** The sets of the current round, in order. */
export function getRoundSets(progress: PlayerProgress): WorkoutSet[] {
  const { section, round } = getCurrentSet(progress);
  return progress.sets.filter((set) => set.section === section && set.round === round);
}

/** For example, `Exercise 3 of 6` or `Warm-up 1 of 4`. */
export function formatItemPosition(progress: PlayerProgress): string {
  const set = getCurrentSet(progress);
  const roundSets = getRoundSets(progress);
  return `${SECTION_TITLES[set.section]} ${roundSets.indexOf(set) + 1} of ${roundSets.length}`;
}

/** For example, `Round 2 of 3`; undefined in a section of one round. */
export function formatRoundPosition(progress: PlayerProgress): string | undefined {
  const { section, round } = getCurrentSet(progress);
  const sectionSets = progress.sets.filter((set) => set.section === section);
  const roundCount = Math.max(...sectionSets.map((set) => set.round));
  return roundCount > 1 ? `Round ${round} of ${roundCount}` : undefined;
}

/** For example, `10 reps` or `32 s each side`. Seconds are real time at the chosen speed. */
export function formatSetTarget(set: WorkoutSet, pacing: Pacing): string {
  const { target } = set;
  const amount: Amount =
    target.mode === 'reps'
      ? { unit: 'reps', value: target.reps }
      : { unit: 'seconds', value: Math.ceil(getSideDurationMs(set, pacing) / 1000) };
  return formatAmount(amount, set.isUnilateral);
}
