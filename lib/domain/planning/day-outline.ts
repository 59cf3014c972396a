import type { MovementPattern, MuscleGroup } from '../exercise';

/** The requirements for one item of a day, before an exercise is selected for it. */
export interface Slot {
  /** The exercise lists at least one of these groups. */
  muscleGroups: readonly MuscleGroup[];
  /** The position that the group should have in the exercise's `muscleGroups`. */
  involvement: 'primary' | 'secondary' | 'any';
  /** Empty accepts every pattern except conditioning. */
  patterns: readonly MovementPattern[];
  /** Slots with the same key receive the same exercise throughout the plan. */
  keyLiftKey?: string;
  preferredExerciseId?: string;
}

export interface DayOutline {
  title: string;
  slots: Slot[];
  /** Groups that are trained on an adjacent day, and so are no item's primary group today. */
  recoveringGroups: readonly MuscleGroup[];
}

export function createConditioningSlot(muscleGroups: readonly MuscleGroup[]): Slot {
  return { muscleGroups, involvement: 'any', patterns: ['conditioning'] };
}
