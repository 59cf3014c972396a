import { MOTION_LOADERS } from '@/assets/generated/motions';
import { getExercise } from '@/lib/catalog/exercises';

import { findCatalogMismatches, findDuplicateKeys } from './catalog-checks';

const pushUp = MOTION_LOADERS['push-up']().male;
const widePushUp = MOTION_LOADERS['wide-push-up']().male;

describe('findDuplicateKeys', () => {
  test('finds the same poses played at another tempo', () => {
    const motions = new Map([
      ['push-up', pushUp],
      ['slow-push-up', { ...pushUp, durationSeconds: 6 }],
    ]);

    expect(findDuplicateKeys('push-up', motions)).toEqual(['slow-push-up']);
  });

  test('accepts a variation with other poses', () => {
    const motions = new Map([
      ['push-up', pushUp],
      ['wide-push-up', widePushUp],
    ]);

    expect(findDuplicateKeys('push-up', motions)).toEqual([]);
  });
});

describe('findCatalogMismatches', () => {
  test('accepts an exercise that matches its motion', () => {
    expect(findCatalogMismatches(getExercise('push-up'), pushUp)).toEqual([]);
  });

  test('reports a secondsPerRep that differs from durationSeconds', () => {
    expect(findCatalogMismatches({ ...getExercise('push-up'), secondsPerRep: 5 }, pushUp)).toEqual([
      'the exercise has secondsPerRep 5, but the motion shows 3',
    ]);
  });
});
