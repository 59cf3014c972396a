import { type Exercise, type Level, MUSCLE_GROUPS, type MuscleGroup } from '../exercise';
import { type DayTemplate, type PlanTemplate, ROUNDS_RANGE } from '../plan';
import type { Profile } from '../profile';
import { createExerciseSelector } from './exercise-selector';
import {
  compareWorkoutOrder,
  countLevelsBelow,
  createExerciseLookup,
  getPrimaryGroup,
  isPermitted,
} from './exercise-traits';
import { createFocusOutline } from './focus-outline';
import { FULL_ROUNDS_ITEM_LIMIT } from './group-slots';
import { createTemplateOutline } from './template-outline';
import { createPlanItem } from './volume';

const ITEM_COUNTS: Record<Level, number> = { beginner: 6, intermediate: 7, advanced: 8 };

export interface PlanGenerationInput {
  template: PlanTemplate;
  profile: Pick<Profile, 'goal' | 'level' | 'focusAreas' | 'limitations'>;
  exercises: readonly Exercise[];
  defaultRounds: number;
  excludedExerciseIds: readonly string[];
}

function createExercisePool(input: PlanGenerationInput): Exercise[] {
  const { exercises, profile, excludedExerciseIds } = input;
  const restrictions = { limitations: profile.limitations, excludedExerciseIds };
  return exercises.filter(
    (exercise) =>
      exercise.category === 'strength' &&
      !exercise.premium &&
      exercise.requiredEquipment.length === 0 &&
      countLevelsBelow(exercise, profile.level) >= 0 &&
      isPermitted(exercise, restrictions),
  );
}

function countExerciseUses(template: PlanTemplate): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const { exerciseId } of template.days.flatMap((day) => day.items)) {
    useCounts.set(exerciseId, (useCounts.get(exerciseId) ?? 0) + 1);
  }
  return useCounts;
}

/** True when `exercise` is a focus area's third or later direct item in `dayExercises`. */
function exceedsDirectLimit(
  exercise: Exercise,
  dayExercises: readonly Exercise[],
  focusAreas: readonly MuscleGroup[],
): boolean {
  const group = getPrimaryGroup(exercise);
  const directExercises = dayExercises.filter((other) => getPrimaryGroup(other) === group);
  return focusAreas.includes(group) && directExercises.indexOf(exercise) >= FULL_ROUNDS_ITEM_LIMIT;
}

/** Deterministic: equal inputs give equal days. docs/plans.md lists the rules. */
export function generatePlanDays(input: PlanGenerationInput): DayTemplate[] {
  const { template, profile, exercises, defaultRounds } = input;
  const { goal, level } = profile;
  // Selecting every group emphasises none, like selecting no group.
  const selectsEveryGroup = MUSCLE_GROUPS.every((group) => profile.focusAreas.includes(group));
  const focusAreas = selectsEveryGroup ? [] : profile.focusAreas;
  const reducedRounds = Math.max(ROUNDS_RANGE.min, defaultRounds - 1);
  const getExercise = createExerciseLookup(exercises);
  const selectExercises = createExerciseSelector(createExercisePool(input), {
    level,
    goal,
    templateUseCounts: countExerciseUses(template),
  });

  return template.days.map((day) => {
    if (day.rest) return { ...day, items: [] };
    const { dayIndex } = day;
    const outline =
      focusAreas.length === 0
        ? createTemplateOutline(day, goal, getExercise)
        : createFocusOutline({ dayIndex, focusAreas, goal, itemCount: ITEM_COUNTS[level] });
    const dayExercises = selectExercises(outline, dayIndex).sort(compareWorkoutOrder);
    const items = dayExercises.map((exercise) => {
      const isReduced = exceedsDirectLimit(exercise, dayExercises, focusAreas);
      const rounds = isReduced ? reducedRounds : defaultRounds;
      return createPlanItem(exercise, { level, goal, dayIndex, rounds });
    });
    return { dayIndex, title: outline.title, rest: false, items };
  });
}
