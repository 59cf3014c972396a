import { getExercise } from '@/lib/catalog/exercises';
import { type Exercise, type Level, LEVELS, MUSCLE_GROUPS } from '@/lib/domain/exercise';
import type { DayTemplate } from '@/lib/domain/plan';

// The rules restate their movement patterns so that they do not depend on the code under test.
const PRESS_PATTERNS = ['horizontalPush', 'verticalPush'];
const PULL_PATTERNS = ['horizontalPull', 'verticalPull'];
const COMPOUND_PATTERNS = ['squat', 'hinge', 'lunge', ...PRESS_PATTERNS, ...PULL_PATTERNS];

export function getDayExercises(day: DayTemplate): Exercise[] {
  return day.items.map((item) => getExercise(item.exerciseId));
}

export function getPlanExercises(days: readonly DayTemplate[]): Exercise[] {
  return days.flatMap(getDayExercises);
}

export function isMultiJoint(exercise: Exercise): boolean {
  return COMPOUND_PATTERNS.includes(exercise.movementPattern);
}

function hasPattern(exercises: readonly Exercise[], patterns: readonly string[]): boolean {
  return exercises.some((exercise) => patterns.includes(exercise.movementPattern));
}

/** A leg day has two or more leg exercises besides conditioning. */
function isLegDay(exercises: readonly Exercise[]): boolean {
  const legExercises = exercises.filter(
    (exercise) =>
      exercise.muscleGroups[0] === 'legs' && exercise.movementPattern !== 'conditioning',
  );
  return legExercises.length >= 2;
}

function getOrderRank(exercise: Exercise): number {
  if (exercise.muscleGroups[0] === 'abs') return 2;
  return isMultiJoint(exercise) ? 0 : 1;
}

type DayRule = (exercises: readonly Exercise[], level: Level) => boolean;

export const hasSquatOnLegDay: DayRule = (exercises) =>
  !isLegDay(exercises) || hasPattern(exercises, ['squat']);

/** The rules that every training day of a stock or generated plan meets, under any limitations. */
export const DAY_RULES: [title: string, rule: DayRule][] = [
  ['repeats no exercise within a day', (exercises) => new Set(exercises).size === exercises.length],
  [
    'uses no exercise above the level',
    (exercises, level) =>
      exercises.every((exercise) => LEVELS.indexOf(exercise.level) <= LEVELS.indexOf(level)),
  ],
  [
    'uses no warm-up or stretch as an item',
    (exercises) => exercises.every((exercise) => exercise.category === 'strength'),
  ],
  [
    'orders multi-joint exercises first and core last',
    (exercises) =>
      exercises
        .map(getOrderRank)
        .every((rank, index, ranks) => index === 0 || ranks[index - 1] <= rank),
  ],
  [
    'has a pull on every day with a press',
    (exercises) => !hasPattern(exercises, PRESS_PATTERNS) || hasPattern(exercises, PULL_PATTERNS),
  ],
  [
    'has a hinge on every leg day',
    (exercises) => !isLegDay(exercises) || hasPattern(exercises, ['hinge']),
  ],
];

export function holdsOnEveryTrainingDay(
  days: readonly DayTemplate[],
  level: Level,
  rule: DayRule,
): boolean {
  return days.every((day) => day.rest || rule(getDayExercises(day), level));
}

/** True when every run of eight consecutive days has a direct item for each muscle group. */
export function trainsEveryGroupInEightDays(days: readonly DayTemplate[]): boolean {
  const groupsByDay = days.map((day) =>
    getDayExercises(day).map((exercise) => exercise.muscleGroups[0]),
  );
  return groupsByDay
    .slice(0, -7)
    .every(
      (_, index) =>
        new Set(groupsByDay.slice(index, index + 8).flat()).size === MUSCLE_GROUPS.length,
    );
}

/** Returns every subset of `values`, starting with the empty one. */
export function createSubsets<Value>(values: readonly Value[]): Value[][] {
  return values.reduce<Value[][]>(
    (subsets, value) => [...subsets, ...subsets.map((subset) => [...subset, value])],
    [[]],
  );
}
