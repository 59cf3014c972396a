import { buildSession } from '@/test/builders';

import { getExerciseHistory } from '../loads/exercise-history';
import type { LoggedSet } from '../session';
import { createProgressSeries, findPersonalBest, listPersonalBests } from './exercise-progress';

function buildHistory(...performances: [localDate: string, set: Omit<LoggedSet, 'exerciseId'>][]) {
  const sessions = performances.map(([localDate, set]) =>
    buildSession({ localDate, sets: [{ exerciseId: 'curl', ...set }] }),
  );
  return getExerciseHistory(sessions, 'curl');
}

describe('findPersonalBest', () => {
  it('dates the best by its first occurrence', () => {
    const history = buildHistory(
      ['2027-01-01', { reps: 12, loadKg: 8 }],
      ['2027-01-03', { reps: 8, loadKg: 10 }],
      ['2027-01-05', { reps: 8, loadKg: 10 }],
    );

    expect(findPersonalBest(history)?.localDate).toBe('2027-01-03');
  });
});

describe('listPersonalBests', () => {
  it('takes the all-time best of the most recently performed exercises', () => {
    const sessions = [
      buildSession({ sets: [{ exerciseId: 'push-up', reps: 20 }] }),
      buildSession({ sets: [{ exerciseId: 'plank', seconds: 30 }] }),
      buildSession({ sets: [{ exerciseId: 'push-up', reps: 5 }] }),
    ];

    expect(listPersonalBests(sessions, 1).map(({ set }) => set)).toEqual([
      { exerciseId: 'push-up', reps: 20 },
    ]);
  });
});

describe('createProgressSeries', () => {
  it('follows the load and omits dates without one', () => {
    const history = buildHistory(
      ['2027-01-01', { reps: 10 }],
      ['2027-01-03', { reps: 10, loadKg: 8 }],
    );

    expect(createProgressSeries(history)).toEqual({
      metric: 'loadKg',
      values: [{ date: '2027-01-03', value: 8 }],
    });
  });

  it('follows the seconds of an unloaded timed exercise', () => {
    expect(createProgressSeries(buildHistory(['2027-01-01', { seconds: 30 }])).metric).toBe(
      'seconds',
    );
  });

  it('keeps the higher value of two Sessions on one date', () => {
    const history = buildHistory(['2027-01-01', { reps: 12 }], ['2027-01-01', { reps: 9 }]);

    expect(createProgressSeries(history).values).toEqual([{ date: '2027-01-01', value: 12 }]);
  });
});
