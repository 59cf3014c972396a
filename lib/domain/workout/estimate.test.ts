import { getExercise } from '@/lib/catalog/exercises';
import { buildWeightEntry } from '@/test/builders';
import { DEFAULT_PACING } from '@/test/player-simulation';

import { getCalorieWeightKg } from './calories';
import { formatClockTime } from './duration-format';
import { estimateWorkout } from './estimate';

const OPTIONS = { getExercise, pacing: DEFAULT_PACING, weightKg: 60 };

it('estimates ready, sets and the rests between them', () => {
  const estimate = estimateWorkout([{ exerciseId: 'plank', seconds: 30, rounds: 2 }], OPTIONS);

  expect(estimate).toEqual({ durationSec: 90, kcal: expect.closeTo(2.8) });
});

it('estimates reps at the tempo of the animation', () => {
  const items = [{ exerciseId: 'push-up', reps: 10, rounds: 1 }];

  expect(estimateWorkout(items, OPTIONS).durationSec).toBe(40);
});

it('estimates nothing for no items', () => {
  expect(estimateWorkout([], OPTIONS)).toEqual({ durationSec: 0, kcal: 0 });
});

it('takes the weight for calories from the latest entry', () => {
  const entries = [buildWeightEntry({ date: '2027-01-01', kg: 90 }), buildWeightEntry({ kg: 88 })];

  expect(getCalorieWeightKg(entries)).toBe(88);
});

it.each([
  [8, '0:08'],
  [725, '12:05'],
  [3725, '1:02:05'],
])('formats %i s as %s', (seconds, expectedText) => {
  expect(formatClockTime(seconds)).toBe(expectedText);
});
