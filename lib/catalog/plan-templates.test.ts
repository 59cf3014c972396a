import { type Level, LEVELS } from '@/lib/domain/exercise';
import { type PlanTemplate, planTemplateSchema } from '@/lib/domain/plan';
import { estimateWorkout } from '@/lib/domain/workout/estimate';
import {
  DAY_RULES,
  getPlanExercises,
  hasSquatOnLegDay,
  holdsOnEveryTrainingDay,
  trainsEveryGroupInEightDays,
} from '@/test/plan-rules';

import { getExercise } from './exercises';
import { findPlanTemplate, getPlanTemplate, PLAN_TEMPLATES } from './plan-templates';

const ITEM_COUNTS: Record<Level, number> = { beginner: 6, intermediate: 7, advanced: 8 };
const MINUTE_RANGES: Record<Level, [number, number]> = {
  beginner: [11, 25],
  intermediate: [15, 31],
  advanced: [18, 39],
};

function countLegItems({ days }: PlanTemplate): number {
  return getPlanExercises(days).filter(({ muscleGroups }) => muscleGroups[0] === 'legs').length;
}

describe.each(PLAN_TEMPLATES)('the $id template', (template) => {
  const { days, level } = template;
  const trainingDays = days.filter((day) => !day.rest);

  it('matches planTemplateSchema', () => {
    expect(planTemplateSchema.safeParse(template).error).toBeUndefined();
  });

  it('rests on every fourth day', () => {
    expect(days.filter((day) => day.rest).map((day) => day.dayIndex)).toEqual([
      4, 8, 12, 16, 20, 24, 28,
    ]);
  });

  it('has the item count of its level on every training day', () => {
    expect(trainingDays.filter((day) => day.items.length !== ITEM_COUNTS[level])).toEqual([]);
  });

  it.each(DAY_RULES)('%s', (_title, rule) => {
    expect(holdsOnEveryTrainingDay(days, level, rule)).toBe(true);
  });

  it('has a squat on every leg day', () => {
    expect(holdsOnEveryTrainingDay(days, level, hasSquatOnLegDay)).toBe(true);
  });

  it('trains every muscle group in every eight days', () => {
    expect(trainsEveryGroupInEightDays(days)).toBe(true);
  });

  it('uses at least 40 different exercises', () => {
    expect(new Set(getPlanExercises(days)).size).toBeGreaterThanOrEqual(40);
  });

  it('keeps every workout within the duration range of its level', () => {
    const [minMinutes, maxMinutes] = MINUTE_RANGES[level];
    const pacing = { speed: 1, restSec: 20, handsFreeEnabled: false } as const;

    const durationsMin = trainingDays.map(
      ({ items }) => estimateWorkout(items, { getExercise, pacing, weightKg: 70 }).durationSec / 60,
    );

    expect(durationsMin.filter((minutes) => minutes < minMinutes || minutes > maxMinutes)).toEqual(
      [],
    );
  });
});

describe('the stock templates', () => {
  const freeTemplates = PLAN_TEMPLATES.filter(({ level }) => level !== 'advanced');
  const freeExercises = freeTemplates.flatMap(({ days }) => getPlanExercises(days));

  it('use no premium exercise below the advanced level', () => {
    expect(freeExercises.filter((exercise) => exercise.premium)).toEqual([]);
  });

  it('need only dumbbells and the floor below the advanced level', () => {
    expect(freeExercises.filter((exercise) => exercise.requiredEquipment.length > 0)).toEqual([]);
  });

  it.each(['male-advanced', 'female-advanced'])('use at least 25 premium exercises in %s', (id) => {
    const premiumExercises = getPlanExercises(getPlanTemplate(id).days).filter(
      (exercise) => exercise.premium,
    );

    expect(new Set(premiumExercises).size).toBeGreaterThanOrEqual(25);
  });

  it.each(LEVELS)('give women more leg work than men at the %s level', (level) => {
    expect(countLegItems(findPlanTemplate('female', level))).toBeGreaterThan(
      countLegItems(findPlanTemplate('male', level)),
    );
  });

  it('have one id per gender and level', () => {
    expect(PLAN_TEMPLATES.map(({ id }) => id)).toEqual([
      'male-beginner',
      'male-intermediate',
      'male-advanced',
      'female-beginner',
      'female-intermediate',
      'female-advanced',
    ]);
  });
});

describe('getPlanTemplate', () => {
  it('throws for an unknown id', () => {
    expect(() => getPlanTemplate('male-elite')).toThrow('received "male-elite"');
  });
});
