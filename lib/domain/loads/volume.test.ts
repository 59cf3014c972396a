import { findExercise } from '@/lib/catalog/exercises';

import { calculateVolumeKg } from './volume';

it.each([
  ['two dumbbells', 'dumbbell-biceps-curl', 200],
  ['one dumbbell', 'goblet-squat', 100],
  ['one dumbbell on each side in turn', 'single-arm-row', 200],
  ['an exercise missing from the catalog', 'unknown-exercise', 0],
])('counts 10 reps at 10 kg with %s', (_description, exerciseId, expectedKg) => {
  expect(calculateVolumeKg([{ exerciseId, reps: 10, loadKg: 10 }], findExercise)).toBe(expectedKg);
});
