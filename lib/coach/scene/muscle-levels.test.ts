import { calculateMuscleLevels } from './muscle-levels';

const LEFT_BICEPS_INDEX = 1;
const RIGHT_BICEPS_INDEX = 17;

describe('calculateMuscleLevels', () => {
  test('tints both sides of a muscle without a side', () => {
    const levels = calculateMuscleLevels({ muscles: { biceps: 1 } });

    expect([levels[LEFT_BICEPS_INDEX], levels[RIGHT_BICEPS_INDEX]]).toEqual([1, 1]);
  });

  test('tints only the side that muscleSides names', () => {
    const levels = calculateMuscleLevels({
      muscles: { biceps: 1 },
      muscleSides: { biceps: 'right' },
    });

    expect([levels[LEFT_BICEPS_INDEX], levels[RIGHT_BICEPS_INDEX]]).toEqual([0, 1]);
  });
});
