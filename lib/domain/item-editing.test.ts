import { parseAmount, replaceAmount, stepAmount } from './item-editing';

describe('parseAmount', () => {
  it.each([
    ['1', 'reps', 1],
    [' 200 ', 'reps', 200],
    ['5', 'seconds', 5],
    ['600', 'seconds', 600],
  ] as const)('accepts "%s" %s', (text, unit, value) => {
    expect(parseAmount(text, unit)).toEqual({ unit, value });
  });

  it.each([
    ['', 'reps'],
    ['0', 'reps'],
    ['201', 'reps'],
    ['1.5', 'reps'],
    ['1e2', 'reps'],
    ['4', 'seconds'],
    ['601', 'seconds'],
  ] as const)('rejects "%s" %s', (text, unit) => {
    expect(parseAmount(text, unit)).toBeUndefined();
  });
});

describe('stepAmount', () => {
  it.each([
    [1, 35],
    [-1, 30],
  ] as const)('steps 32 seconds in direction %d to %d', (direction, expectedValue) => {
    expect(stepAmount({ unit: 'seconds', value: 32 }, direction)?.value).toBe(expectedValue);
  });

  it('returns undefined below 1 rep', () => {
    expect(stepAmount({ unit: 'reps', value: 1 }, -1)).toBeUndefined();
  });
});

describe('replaceAmount', () => {
  it('drops the reps when the unit becomes seconds', () => {
    const item = { exerciseId: 'push-up', reps: 10, rounds: 2 };

    expect(replaceAmount(item, { unit: 'seconds', value: 40 })).toStrictEqual({
      exerciseId: 'push-up',
      seconds: 40,
      rounds: 2,
    });
  });
});
