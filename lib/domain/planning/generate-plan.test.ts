import fc from 'fast-check';

import { EXERCISES } from '@/lib/catalog/exercises';
import { findPlanTemplate } from '@/lib/catalog/plan-templates';
import { buildProfile } from '@/test/builders';
import { getDayExercises, getPlanExercises, isMultiJoint } from '@/test/plan-rules';

import { LEVELS, MUSCLE_GROUPS, type MuscleGroup, STRAIN_TAGS } from '../exercise';
import { type DayTemplate, dayTemplateSchema } from '../plan';
import { GENDERS, GOALS, type Profile } from '../profile';
import { generatePlanDays, type PlanGenerationInput } from './generate-plan';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };
const FOCUS_SAMPLES: [MuscleGroup[]][] = [[[]], [['arms']], [['back']], [['legs', 'abs']]];

const answersArbitrary = fc.record({
  gender: fc.constantFrom(...GENDERS),
  goal: fc.constantFrom(...GOALS),
  level: fc.constantFrom(...LEVELS),
  focusAreas: fc.subarray([...MUSCLE_GROUPS]),
  limitations: fc.subarray([...STRAIN_TAGS]),
});
const excludedIdsArbitrary = fc.subarray(
  EXERCISES.map(({ id }) => id),
  { maxLength: 120 },
);

function generateDays(
  answers: Partial<Profile>,
  overrides: Partial<PlanGenerationInput> = {},
): DayTemplate[] {
  const profile = buildProfile({
    gender: 'female',
    level: 'beginner',
    goal: 'buildMuscle',
    focusAreas: [],
    ...answers,
  });
  return generatePlanDays({
    template: findPlanTemplate(profile.gender, profile.level),
    profile,
    exercises: EXERCISES,
    defaultRounds: 3,
    excludedExerciseIds: [],
    ...overrides,
  });
}

function findReps(day: DayTemplate, exerciseId: string): number | undefined {
  return day.items.find((item) => item.exerciseId === exerciseId)?.reps;
}

describe('generatePlanDays', () => {
  it('returns equal days for equal input', () => {
    fc.assert(
      fc.property(answersArbitrary, (answers) => {
        expect(generateDays(answers)).toEqual(generateDays(answers));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never selects an excluded exercise', () => {
    fc.assert(
      fc.property(answersArbitrary, excludedIdsArbitrary, (answers, excludedExerciseIds) => {
        const exercises = getPlanExercises(generateDays(answers, { excludedExerciseIds }));

        expect(exercises.filter(({ id }) => excludedExerciseIds.includes(id))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fills every training day with valid items when many exercises are excluded', () => {
    fc.assert(
      fc.property(answersArbitrary, excludedIdsArbitrary, (answers, excludedExerciseIds) => {
        const days = dayTemplateSchema
          .array()
          .parse(generateDays(answers, { excludedExerciseIds }));

        expect(days.filter((day) => !day.rest && day.items.length < 6)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('equals a free template for a muscle goal without focus areas', () => {
    expect(generateDays({})).toEqual(findPlanTemplate('female', 'beginner').days);
  });

  it('treats a selection of every group as full body', () => {
    expect(generateDays({ focusAreas: [...MUSCLE_GROUPS] })).toEqual(generateDays({}));
  });

  it('ignores the order of focusAreas', () => {
    expect(generateDays({ focusAreas: ['abs', 'chest'] })).toEqual(
      generateDays({ focusAreas: ['chest', 'abs'] }),
    );
  });

  it('titles the days of a cycle after their groups', () => {
    const titles = generateDays({ focusAreas: ['arms'] })
      .slice(0, 4)
      .map((day) => day.title);

    expect(titles).toEqual(['Arm Strength', 'Full Body', 'Arm Builder', 'Rest Day']);
  });

  it('repeats a key lift in every cycle at a rising volume', () => {
    const firstDays = generateDays({ focusAreas: ['legs'] }).filter(
      (day) => day.dayIndex % 4 === 1,
    );

    expect(firstDays.map((day) => findReps(day, 'goblet-squat'))).toEqual([
      8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  it('uses an exercise where a focus area is secondary before a third direct one', () => {
    const [firstDay] = generateDays({ focusAreas: ['arms'] });

    const secondaryIds = getDayExercises(firstDay)
      .filter(({ muscleGroups }) => muscleGroups.indexOf('arms') > 0)
      .map(({ id }) => id);
    expect(secondaryIds).toEqual(['bent-over-row', 'overhead-press', 'floor-press']);
  });

  it.each([
    [5, [5, 5, 5, 5, 5, 4]],
    [1, [1, 1, 1, 1, 1, 1]],
  ])('derives the rounds from defaultRounds %i', (defaultRounds, expectedRounds) => {
    const [firstDay] = generateDays({ focusAreas: ['arms'] }, { defaultRounds });

    expect(firstDay.items.map((item) => item.rounds)).toEqual(expectedRounds);
  });

  it('prescribes fewer reps of a compound lift for strength than for muscle', () => {
    const reps = (['gainStrength', 'buildMuscle'] as const).map((goal) =>
      findReps(generateDays({ goal })[0], 'goblet-squat'),
    );

    expect(reps).toEqual([6, 8]);
  });

  it.each(FOCUS_SAMPLES)('selects more compound lifts for strength with focus %j', (focusAreas) => {
    const countCompoundLifts = (goal: Profile['goal']): number =>
      getPlanExercises(generateDays({ goal, focusAreas, level: 'intermediate' })).filter(
        isMultiJoint,
      ).length;

    expect(countCompoundLifts('gainStrength')).toBeGreaterThan(countCompoundLifts('buildMuscle'));
  });

  it.each(FOCUS_SAMPLES)(
    'adds conditioning to every cycle for weight loss with focus %j',
    (focusAreas) => {
      const secondDays = generateDays({ goal: 'loseWeight', focusAreas }).filter(
        (day) => day.dayIndex % 4 === 2,
      );

      const daysWithoutConditioning = secondDays.filter((day) =>
        getDayExercises(day).every((exercise) => exercise.movementPattern !== 'conditioning'),
      );
      expect(daysWithoutConditioning).toEqual([]);
    },
  );
});
