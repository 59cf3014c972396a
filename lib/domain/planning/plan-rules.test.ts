import { EXERCISES } from '@/lib/catalog/exercises';
import { findPlanTemplate } from '@/lib/catalog/plan-templates';
import {
  createSubsets,
  DAY_RULES,
  getDayExercises,
  getPlanExercises,
  hasSquatOnLegDay,
  holdsOnEveryTrainingDay,
  trainsEveryGroupInEightDays,
} from '@/test/plan-rules';

import { LEVELS, MUSCLE_GROUPS, type MuscleGroup, STRAIN_TAGS } from '../exercise';
import type { DayTemplate } from '../plan';
import { GENDERS, GOALS, type Profile } from '../profile';
import { generatePlanDays } from './generate-plan';

type Answers = Pick<Profile, 'gender' | 'goal' | 'level' | 'focusAreas' | 'limitations'>;
type GeneratedPlan = Answers & { days: DayTemplate[] };

const FOCUS_SELECTIONS = createSubsets(MUSCLE_GROUPS);
const GENDER_GOAL_PAIRS = GENDERS.flatMap((gender) => GOALS.map((goal) => ({ gender, goal })));
const CYCLE_START_INDEXES = [0, 4, 8, 12, 16, 20, 24];

const UNLIMITED_ANSWERS: Answers[] = GENDER_GOAL_PAIRS.flatMap((pair) =>
  LEVELS.flatMap((level) =>
    FOCUS_SELECTIONS.map((focusAreas) => ({ ...pair, level, focusAreas, limitations: [] })),
  ),
);

// Every combination of limitations, level and focus. Gender and goal rotate to bound the run time.
const LIMITED_ANSWERS: Answers[] = createSubsets(STRAIN_TAGS)
  .slice(1)
  .flatMap((limitations, limitationIndex) =>
    LEVELS.flatMap((level) =>
      FOCUS_SELECTIONS.map((focusAreas, focusIndex) => ({
        ...GENDER_GOAL_PAIRS[(limitationIndex + focusIndex) % GENDER_GOAL_PAIRS.length],
        level,
        focusAreas,
        limitations,
      })),
    ),
  );

const PLANS: GeneratedPlan[] = [...UNLIMITED_ANSWERS, ...LIMITED_ANSWERS].map((profile) => ({
  ...profile,
  days: generatePlanDays({
    template: findPlanTemplate(profile.gender, profile.level),
    profile,
    exercises: EXERCISES,
    defaultRounds: 3,
    excludedExerciseIds: [],
  }),
}));

const FOCUSED_PLANS = PLANS.filter(
  ({ focusAreas }) => focusAreas.length > 0 && focusAreas.length < 6,
);

/** Describes the first few plans for which `rule` is false. */
function findViolations(plans: GeneratedPlan[], rule: (plan: GeneratedPlan) => boolean): string[] {
  return plans
    .filter((plan) => !rule(plan))
    .slice(0, 10)
    .map((plan) =>
      [plan.gender, plan.level, plan.goal, plan.focusAreas, plan.limitations].join(':'),
    );
}

function getFocusShare(days: DayTemplate[], focusAreas: MuscleGroup[]): number {
  const exercises = getPlanExercises(days);
  const focusExercises = exercises.filter((exercise) =>
    exercise.muscleGroups.some((group) => focusAreas.includes(group)),
  );
  return focusExercises.length / exercises.length;
}

function getPrimaryGroups(day: DayTemplate): MuscleGroup[] {
  return getDayExercises(day).map((exercise) => exercise.muscleGroups[0]);
}

describe('every generated plan', () => {
  it.each(DAY_RULES)('%s', (_title, rule) => {
    expect(
      findViolations(PLANS, ({ days, level }) => holdsOnEveryTrainingDay(days, level, rule)),
    ).toEqual([]);
  });

  it('has a squat on every leg day unless knee load is excluded', () => {
    const plans = PLANS.filter(({ limitations }) => !limitations.includes('kneeLoad'));

    expect(
      findViolations(plans, ({ days, level }) =>
        holdsOnEveryTrainingDay(days, level, hasSquatOnLegDay),
      ),
    ).toEqual([]);
  });

  it('rests on every fourth day and on no other', () => {
    const restsOnSchedule = ({ days }: GeneratedPlan): boolean =>
      days
        .filter((day) => day.rest)
        .map((day) => day.dayIndex)
        .join() === '4,8,12,16,20,24,28';

    expect(findViolations(PLANS, restsOnSchedule)).toEqual([]);
  });

  it('has 6, 7 or 8 items a day by level, plus at most one for conditioning', () => {
    const itemCounts = { beginner: [6, 7], intermediate: [7, 8], advanced: [8, 9] };
    const hasExpectedItemCounts = ({ days, level }: GeneratedPlan): boolean =>
      days.every((day) => day.rest || itemCounts[level].includes(day.items.length));

    expect(findViolations(PLANS, hasExpectedItemCounts)).toEqual([]);
  });

  it('titles each day in at most 20 characters', () => {
    const hasShortTitles = ({ days }: GeneratedPlan): boolean =>
      days.every(({ title }) => title.length > 0 && title.length <= 20);

    expect(findViolations(PLANS, hasShortTitles)).toEqual([]);
  });

  it('trains every muscle group in every eight days', () => {
    expect(findViolations(PLANS, ({ days }) => trainsEveryGroupInEightDays(days))).toEqual([]);
  });

  it('contains no premium exercise', () => {
    const isFree = ({ days }: GeneratedPlan): boolean =>
      getPlanExercises(days).every((exercise) => !exercise.premium);

    expect(findViolations(PLANS, isFree)).toEqual([]);
  });

  it('needs no bench, bar, band or other equipment besides dumbbells', () => {
    const needsOnlyDumbbells = ({ days }: GeneratedPlan): boolean =>
      getPlanExercises(days).every((exercise) => exercise.requiredEquipment.length === 0);

    expect(findViolations(PLANS, needsOnlyDumbbells)).toEqual([]);
  });

  it('contains no exercise that a limitation excludes', () => {
    const honoursLimitations = ({ days, limitations }: GeneratedPlan): boolean =>
      getPlanExercises(days).every(({ tags }) => tags.every((tag) => !limitations.includes(tag)));

    expect(findViolations(PLANS, honoursLimitations)).toEqual([]);
  });

  it('uses at least 20 different exercises', () => {
    expect(findViolations(PLANS, ({ days }) => new Set(getPlanExercises(days)).size >= 20)).toEqual(
      [],
    );
  });
});

describe('every generated plan with focus areas', () => {
  it('lists a focus area in at least 50% of its items', () => {
    expect(
      findViolations(
        FOCUSED_PLANS,
        ({ days, focusAreas }) => getFocusShare(days, focusAreas) >= 0.5,
      ),
    ).toEqual([]);
  });

  it('lists a focus area in at least 50% of the items of each full cycle', () => {
    const meetsShareInEachCycle = ({ days, focusAreas }: GeneratedPlan): boolean =>
      CYCLE_START_INDEXES.every(
        (index) => getFocusShare(days.slice(index, index + 4), focusAreas) >= 0.5,
      );

    expect(findViolations(FOCUSED_PLANS, meetsShareInEachCycle)).toEqual([]);
  });

  it('never trains a focus area directly on two consecutive days', () => {
    const givesRecoveryTime = ({ days, focusAreas }: GeneratedPlan): boolean =>
      days
        .map(getPrimaryGroups)
        .every((groups, index, groupsByDay) =>
          focusAreas.every(
            (area) => !groups.includes(area) || !groupsByDay[index + 1]?.includes(area),
          ),
        );

    expect(findViolations(FOCUSED_PLANS, givesRecoveryTime)).toEqual([]);
  });

  it('gives full rounds to at most two direct items of a focus area a day', () => {
    const limitsFullRounds = ({ days, focusAreas }: GeneratedPlan): boolean =>
      days.every((day) => {
        const groups = getPrimaryGroups(day).filter((_, index) => day.items[index].rounds === 3);
        return focusAreas.every((area) => groups.filter((group) => group === area).length <= 2);
      });

    expect(findViolations(FOCUSED_PLANS, limitsFullRounds)).toEqual([]);
  });
});
