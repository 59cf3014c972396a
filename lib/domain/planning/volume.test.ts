import { getExercise } from '@/lib/catalog/exercises';

import { createPlanItem, scaleAmount } from './volume';

describe('scaleAmount', () => {
  it.each([
    [8, 1, 8],
    [100, 2, 103],
    [8, 30, 15],
    [30, 30, 56],
  ])('scales %i on day %i to %i', (baseAmount, dayIndex, expectedAmount) => {
    expect(scaleAmount(baseAmount, dayIndex)).toBe(expectedAmount);
  });

  it('rounds an exact half up', () => {
    expect(scaleAmount(50, 6)).toBe(58);
  });
});

describe('createPlanItem', () => {
  it('scales the reps of the level by the day and leaves the rounds', () => {
    const item = createPlanItem(getExercise('goblet-squat'), {
      level: 'beginner',
      goal: 'buildMuscle',
      dayIndex: 30,
      rounds: 3,
    });

    expect(item).toEqual({ exerciseId: 'goblet-squat', reps: 15, rounds: 3 });
  });

  it('prescribes seconds for a timed exercise regardless of the goal', () => {
    const item = createPlanItem(getExercise('plank'), {
      level: 'advanced',
      goal: 'gainStrength',
      dayIndex: 1,
      rounds: 2,
    });

    expect(item).toEqual({ exerciseId: 'plank', seconds: 30, rounds: 2 });
  });

  it('keeps moderate reps on a single-joint exercise for a strength goal', () => {
    const item = createPlanItem(getExercise('lateral-raise'), {
      level: 'advanced',
      goal: 'gainStrength',
      dayIndex: 1,
      rounds: 3,
    });

    expect(item.reps).toBe(10);
  });

  it('rounds 11 reps of an alternating exercise to 12', () => {
    const item = createPlanItem(getExercise('reverse-lunge'), {
      level: 'advanced',
      goal: 'buildMuscle',
      dayIndex: 3,
      rounds: 3,
    });

    expect(item.reps).toBe(12);
  });
});
