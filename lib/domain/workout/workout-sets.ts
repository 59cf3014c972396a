import { z } from 'zod';

import type { ExerciseLookup } from '../exercise';
import type { PlanItem } from '../plan';

/** One performance of one item. It copies the catalog fields that its timing depends on. */
export const workoutSetSchema = z.object({
  section: z.enum(['warmUp', 'main', 'coolDown']),
  /** Index among the items of `section`. */
  itemIndex: z.int().nonnegative(),
  round: z.int().positive(),
  exerciseId: z.string(),
  isUnilateral: z.boolean(),
  /** Per side, before the speed setting applies. */
  target: z.discriminatedUnion('mode', [
    z.object({
      mode: z.literal('reps'),
      reps: z.int().positive(),
      secondsPerRep: z.number().positive(),
    }),
    z.object({ mode: z.literal('timed'), seconds: z.int().positive() }),
  ]),
  loadKg: z.number().positive().optional(),
  isFinished: z.boolean(),
  /** The user's correction; absent when the target was performed. */
  correctedReps: z.int().nonnegative().optional(),
});

export type WorkoutSet = z.infer<typeof workoutSetSchema>;
export type WorkoutSection = WorkoutSet['section'];

/** The fields of a set that a swap replaces. */
export type SetExercise = Pick<WorkoutSet, 'exerciseId' | 'isUnilateral' | 'target' | 'loadKg'>;

export interface Workout {
  warmUpItems: readonly PlanItem[];
  items: readonly PlanItem[];
  coolDownItems: readonly PlanItem[];
}

/** Applies when an item prescribes reps for an exercise that the catalog times. */
const DEFAULT_SECONDS_PER_REP = 3;

export function createSetExercise(item: PlanItem, getExercise: ExerciseLookup): SetExercise {
  const { exerciseId, reps, seconds } = item;
  const { isUnilateral, secondsPerRep = DEFAULT_SECONDS_PER_REP } = getExercise(exerciseId);
  if (reps !== undefined) {
    return { exerciseId, isUnilateral, target: { mode: 'reps', reps, secondsPerRep } };
  }
  if (seconds !== undefined)
    return { exerciseId, isUnilateral, target: { mode: 'timed', seconds } };
  throw new Error(`PlanItem for exerciseId ${exerciseId} defines neither reps nor seconds`);
}

/** Round N holds the items whose `rounds` is at least N. */
function createCircuit(
  section: WorkoutSection,
  items: readonly PlanItem[],
  getExercise: ExerciseLookup,
): WorkoutSet[] {
  const roundCount = Math.max(0, ...items.map((item) => item.rounds));
  const sets: WorkoutSet[] = [];
  for (let round = 1; round <= roundCount; round += 1) {
    for (const [itemIndex, item] of items.entries()) {
      if (item.rounds < round) continue;
      const exercise = createSetExercise(item, getExercise);
      sets.push({ ...exercise, section, itemIndex, round, isFinished: false });
    }
  }
  return sets;
}

export function createWorkoutSets(workout: Workout, getExercise: ExerciseLookup): WorkoutSet[] {
  return [
    ...createCircuit('warmUp', workout.warmUpItems, getExercise),
    ...createCircuit('main', workout.items, getExercise),
    ...createCircuit('coolDown', workout.coolDownItems, getExercise),
  ];
}

/** The sets that count toward completion: warm-up and cool-down do not. */
export function getMainSets(sets: readonly WorkoutSet[]): WorkoutSet[] {
  return sets.filter((set) => set.section === 'main');
}

export function countItems(sets: readonly WorkoutSet[]): number {
  return new Set(sets.map((set) => set.itemIndex)).size;
}
