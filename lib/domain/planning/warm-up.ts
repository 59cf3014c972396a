import type { Exercise, MuscleGroup } from '../exercise';
import { createDefaultItem } from '../item-editing';
import type { PlanItem } from '../plan';
import {
  findHighestScoring,
  isConditioning,
  isPermitted,
  type Restrictions,
} from './exercise-traits';

const MOBILITY_EXERCISE_COUNT = 3;
const STRETCH_COUNT = 3;
const SECONDARY_GROUP_WEIGHT = 0.25;

interface SelectionInput extends Restrictions {
  /** The workout's main items. */
  items: readonly PlanItem[];
  exercises: readonly Exercise[];
}

/** How much of `group`'s work `exercises` hold: 1 per primary listing, less per secondary one. */
function getGroupShare(group: MuscleGroup, exercises: readonly Exercise[]): number {
  return exercises.reduce((share, { muscleGroups }) => {
    if (muscleGroups[0] === group) return share + 1;
    return muscleGroups.includes(group) ? share + SECONDARY_GROUP_WEIGHT : share;
  }, 0);
}

/** Each selection lowers the score of its groups, which spreads the result over the workout's. */
function selectMatching(
  candidates: readonly Exercise[],
  count: number,
  { items, exercises }: SelectionInput,
): Exercise[] {
  const workoutExerciseIds = new Set(items.map((item) => item.exerciseId));
  const workoutExercises = exercises.filter((exercise) => workoutExerciseIds.has(exercise.id));
  const selected: Exercise[] = [];
  const getScore = (candidate: Exercise): number =>
    candidate.muscleGroups.reduce((score, group) => {
      const demand =
        getGroupShare(group, workoutExercises) / (1 + 2 * getGroupShare(group, selected));
      return score + demand * getGroupShare(group, [candidate]);
    }, 0);

  while (selected.length < count) {
    const remaining = candidates.filter((candidate) => !selected.includes(candidate));
    const exercise = findHighestScoring(remaining, getScore);
    if (!exercise) break;
    selected.push(exercise);
  }
  return selected;
}

function getCandidates(category: Exercise['category'], input: SelectionInput): Exercise[] {
  return input.exercises.filter(
    (exercise) =>
      exercise.category === category && !exercise.premium && isPermitted(exercise, input),
  );
}

/** One exercise that raises the pulse, then mobility work for the workout's muscle groups. */
export function selectWarmUp(input: SelectionInput): PlanItem[] {
  const candidates = getCandidates('warmUp', input);
  const mobilityCandidates = candidates.filter((exercise) => !isConditioning(exercise));
  return [
    ...selectMatching(candidates.filter(isConditioning), 1, input),
    ...selectMatching(mobilityCandidates, MOBILITY_EXERCISE_COUNT, input),
  ].map((exercise) => createDefaultItem(exercise, 1));
}

export function selectCoolDown(input: SelectionInput): PlanItem[] {
  return selectMatching(getCandidates('stretch', input), STRETCH_COUNT, input).map((exercise) =>
    createDefaultItem(exercise, 1),
  );
}
