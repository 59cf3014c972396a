import { type Exercise, type ExerciseLookup, MUSCLE_GROUPS } from '../exercise';
import type { DayTemplate } from '../plan';
import type { Goal } from '../profile';
import { createConditioningSlot, type DayOutline, type Slot } from './day-outline';
import { COMPOUND_PATTERNS, getPrimaryGroup, isCompound, isConditioning } from './exercise-traits';

function createSlot(exercise: Exercise): Slot {
  return {
    muscleGroups: [getPrimaryGroup(exercise)],
    involvement: 'primary',
    patterns: [exercise.movementPattern],
    keyLiftKey: isCompound(exercise) ? exercise.id : undefined,
    preferredExerciseId: exercise.id,
  };
}

/** The last single-joint exercise whose group the day also trains with another exercise. */
function findRedundantAccessory(exercises: readonly Exercise[]): Exercise | undefined {
  const groups = exercises.map(getPrimaryGroup);
  return exercises
    .filter((exercise, index) => !isCompound(exercise) && groups.indexOf(groups[index]) < index)
    .at(-1);
}

function createGoalSlots(exercises: readonly Exercise[], goal: Goal): Slot[] {
  const replaceSlot = (replaced: Exercise | undefined, slot: Slot): Slot[] =>
    exercises.map((exercise) => (exercise === replaced ? slot : createSlot(exercise)));

  if (goal === 'loseWeight' && !exercises.some(isConditioning)) {
    const slot = createConditioningSlot(MUSCLE_GROUPS);
    const accessory = findRedundantAccessory(exercises);
    return accessory ? replaceSlot(accessory, slot) : [...exercises.map(createSlot), slot];
  }
  if (goal === 'gainStrength') {
    const accessory = findRedundantAccessory(
      exercises.filter((exercise) => getPrimaryGroup(exercise) !== 'abs'),
    );
    if (accessory) {
      const muscleGroups = [getPrimaryGroup(accessory)];
      return replaceSlot(accessory, {
        muscleGroups,
        involvement: 'primary',
        patterns: COMPOUND_PATTERNS,
      });
    }
  }
  return exercises.map(createSlot);
}

/** A full-body plan keeps the template's day and adapts at most one item to the goal. */
export function createTemplateOutline(
  day: DayTemplate,
  goal: Goal,
  getExercise: ExerciseLookup,
): DayOutline {
  const exercises = day.items.map((item) => getExercise(item.exerciseId));
  return { title: day.title, slots: createGoalSlots(exercises, goal), recoveringGroups: [] };
}
