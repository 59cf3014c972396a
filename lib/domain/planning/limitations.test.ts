import { EXERCISES } from '@/lib/catalog/exercises';
import { PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';
import {
  createSubsets,
  DAY_RULES,
  getPlanExercises,
  holdsOnEveryTrainingDay,
} from '@/test/plan-rules';

import { STRAIN_TAGS } from '../exercise';
import type { DayTemplate } from '../plan';
import type { AlternativeOptions } from './alternatives';
import { applyLimitations } from './limitations';

const OPTIONS: AlternativeOptions = {
  exercises: EXERCISES,
  level: 'beginner',
  limitations: [],
  excludedExerciseIds: [],
  hasPremium: false,
};

const SQUAT_DAY: DayTemplate = {
  dayIndex: 1,
  title: 'Legs',
  rest: false,
  items: [{ exerciseId: 'goblet-squat', reps: 15, rounds: 2 }],
};

describe('applyLimitations', () => {
  it('returns an unaffected day unchanged', () => {
    expect(applyLimitations([SQUAT_DAY], { ...OPTIONS, limitations: ['overhead'] })[0]).toBe(
      SQUAT_DAY,
    );
  });

  it('replaces an excluded exercise and keeps its effort', () => {
    const [day] = applyLimitations([SQUAT_DAY], {
      ...OPTIONS,
      excludedExerciseIds: ['goblet-squat'],
    });

    expect(day.items).toEqual([{ exerciseId: 'dumbbell-squat', reps: 15, rounds: 2 }]);
  });

  it('does not introduce a chair', () => {
    const [day] = applyLimitations([SQUAT_DAY], { ...OPTIONS, limitations: ['kneeLoad'] });

    expect(day.items[0].exerciseId).toBe('dumbbell-glute-bridge');
  });

  it('replaces an exercise that trains a focus area with one that does too', () => {
    const day = {
      ...SQUAT_DAY,
      items: [{ exerciseId: 'mountain-climber', seconds: 30, rounds: 2 }],
    };

    const days = applyLimitations([day], {
      ...OPTIONS,
      limitations: [...STRAIN_TAGS],
      focusAreas: ['legs'],
    });

    expect(getPlanExercises(days)[0].muscleGroups).toContain('legs');
  });

  it('removes an item that has no alternative', () => {
    const excludedExerciseIds = EXERCISES.map(({ id }) => id);

    expect(applyLimitations([SQUAT_DAY], { ...OPTIONS, excludedExerciseIds })[0].items).toEqual([]);
  });
});

describe('every stock template under every combination of limitations', () => {
  const plans = PLAN_TEMPLATES.flatMap((template) =>
    createSubsets(STRAIN_TAGS).map((limitations) => ({
      name: `${template.id}:${limitations.join()}`,
      template,
      limitations,
      days: applyLimitations(template.days, { ...OPTIONS, level: template.level, limitations }),
    })),
  );

  function findViolations(rule: (plan: (typeof plans)[number]) => boolean): string[] {
    return plans.filter((plan) => !rule(plan)).map(({ name }) => name);
  }

  it.each(DAY_RULES)('%s', (_title, rule) => {
    expect(
      findViolations(({ days, template }) => holdsOnEveryTrainingDay(days, template.level, rule)),
    ).toEqual([]);
  });

  it('contains no exercise that a limitation excludes', () => {
    const violations = findViolations(({ days, limitations }) =>
      getPlanExercises(days).every(({ tags }) => tags.every((tag) => !limitations.includes(tag))),
    );

    expect(violations).toEqual([]);
  });

  it('keeps its number of items', () => {
    const violations = findViolations(
      ({ days, template }) =>
        getPlanExercises(days).length === getPlanExercises(template.days).length,
    );

    expect(violations).toEqual([]);
  });
});
