import { buildSession } from '@/test/builders';

import type { LoggedSet } from '../session';
import { findNewRecords } from './records';

type Amounts = Omit<LoggedSet, 'exerciseId'>;

function countRecords(previousSet: Amounts, set: Amounts): number {
  const [earlier, session] = [previousSet, set].map((amounts) =>
    buildSession({ sets: [{ exerciseId: 'curl', ...amounts }] }),
  );
  return findNewRecords(session, [earlier]).length;
}

it.each([
  ['a heavier load for fewer reps', { loadKg: 8, reps: 12 }, { loadKg: 10, reps: 6 }],
  ['more reps at the same load', { loadKg: 8, reps: 10 }, { loadKg: 8, reps: 11 }],
  ['a longer hold', { seconds: 30 }, { seconds: 32 }],
])('reports %s', (_description, previousSet, set) => {
  expect(countRecords(previousSet, set)).toBe(1);
});

it.each([
  ['an equal set', { loadKg: 8, reps: 10 }, { loadKg: 8, reps: 10 }],
  ['more reps at a lighter load', { loadKg: 8, reps: 10 }, { loadKg: 6, reps: 20 }],
  ['a heavier load for zero reps', { loadKg: 8, reps: 10 }, { loadKg: 10, reps: 0 }],
  ['the first logged load', { reps: 10 }, { loadKg: 8, reps: 10 }],
])('does not report %s', (_description, previousSet, set) => {
  expect(countRecords(previousSet, set)).toBe(0);
});

it('does not report the first performance of an exercise', () => {
  const session = buildSession({ sets: [{ exerciseId: 'curl', reps: 10, loadKg: 8 }] });

  expect(findNewRecords(session, [])).toEqual([]);
});
