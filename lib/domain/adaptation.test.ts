import { buildPlan, buildSession, NOW, TODAY } from '@/test/builders';

import { adaptPlan, findAdaptationReason } from './adaptation';
import { getExercise } from '@/lib/catalog/exercises';

const PLAN = buildPlan({ currentDay: 3 });

const buildRatedSessions = (feelings: (number | undefined)[]) =>
  feelings.map((feeling) => buildSession({ planId: PLAN.id, feeling }));

describe('findAdaptationReason', () => {
  it.each([
    [[1, 1], 'veryHard'],
    [[5, 5], 'veryEasy'],
    [[1, undefined, 1], 'veryHard'],
    [[1], undefined],
    [[1, 3, 1], undefined],
    [[2, 2], undefined],
  ])('maps the ratings %j to %s', (feelings, expectedReason) => {
    expect(findAdaptationReason(PLAN, buildRatedSessions(feelings), TODAY)).toBe(expectedReason);
  });

  it.each([
    ['2027-01-04', 'absence'],
    ['2027-01-05', undefined],
  ])('maps a last Session on %s to %s', (localDate, expectedReason) => {
    expect(findAdaptationReason(PLAN, [buildSession({ localDate })], TODAY)).toBe(expectedReason);
  });

  it('does not repeat an answered offer', () => {
    const plan = { ...PLAN, adaptationAnsweredAt: NOW };
    expect(findAdaptationReason(plan, buildRatedSessions([1, 1]), TODAY)).toBeUndefined();
  });
});

describe('adaptPlan', () => {
  const buildRepsPlan = (reps: number) =>
    buildPlan({ currentDay: 2, items: [{ exerciseId: 'push-up', reps, rounds: 3 }] });

  it.each([
    [20, 'veryHard', 17],
    [20, 'veryEasy', 23],
    [2, 'veryEasy', 3],
    [1, 'absence', 1],
    [200, 'veryEasy', 200],
  ] as const)('changes %i reps after %s to %i', (reps, reason, expectedReps) => {
    expect(adaptPlan(buildRepsPlan(reps), reason, getExercise).days[1].items[0].reps).toBe(
      expectedReps,
    );
  });

  it('leaves finished days unchanged', () => {
    expect(adaptPlan(buildRepsPlan(20), 'veryHard', getExercise).days[0].items[0].reps).toBe(20);
  });
});

it('lowers the reps of an alternating exercise by a whole pair', () => {
  const plan = buildPlan({ items: [{ exerciseId: 'reverse-lunge', reps: 8, rounds: 1 }] });
  expect(adaptPlan(plan, 'veryHard', getExercise).days[0].items[0].reps).toBe(6);
});
