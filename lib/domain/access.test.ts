import { getExercise } from '@/lib/catalog/exercises';

import { getWorkoutAccess, isExerciseLocked, isPlanLocked } from './access';

const FREE_ITEM = { exerciseId: 'push-up', reps: 8, rounds: 1 };
const PREMIUM_ITEM = { exerciseId: 'archer-push-up', reps: 8, rounds: 1 };

test.each([
  [true, false, true],
  [true, true, false],
  [false, false, false],
])('exercise with premium %s and isPremium %s: locked is %s', (premium, isPremium, expected) => {
  expect(isExerciseLocked({ premium }, isPremium)).toBe(expected);
});

test.each([
  ['template', 'advanced', false, true],
  ['template', 'advanced', true, false],
  ['template', 'intermediate', false, false],
  ['generated', 'advanced', false, false],
] as const)('%s %s plan with isPremium %s: locked is %s', (source, level, isPremium, expected) => {
  expect(isPlanLocked({ source, level }, isPremium)).toBe(expected);
});

describe('getWorkoutAccess', () => {
  test('counts the locked and the free items', () => {
    const items = [FREE_ITEM, PREMIUM_ITEM, FREE_ITEM];

    expect(getWorkoutAccess({ items, getExercise, isPremium: false })).toEqual({
      status: 'itemsLocked',
      lockedItemCount: 1,
      freeItemCount: 2,
    });
  });

  test('locks an advanced stock plan even when its items are free', () => {
    const plan = { source: 'template', level: 'advanced' } as const;

    expect(getWorkoutAccess({ plan, items: [FREE_ITEM], getExercise, isPremium: false })).toEqual({
      status: 'planLocked',
    });
  });

  test('allows premium items for a premium user', () => {
    expect(getWorkoutAccess({ items: [PREMIUM_ITEM], getExercise, isPremium: true })).toEqual({
      status: 'allowed',
    });
  });
});
