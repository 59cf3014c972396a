import type { OwnedDumbbells } from '../settings';
import type { ExercisePerformance } from './exercise-history';
import { findStartingLoadKg, suggestNextLoadKg } from './progression';

const ADJUSTABLE: OwnedDumbbells = {
  kind: 'adjustable',
  unit: 'kg',
  minLoad: 4,
  maxLoad: 12,
  step: 2,
};
const FIXED: OwnedDumbbells = { kind: 'fixed', unit: 'kg', load: 8 };
const TWO_SETS_AT_8_KG = { loadKg: 8, setCount: 2 };

function buildPerformance(loadKg: number | undefined, repCounts = [10, 10]): ExercisePerformance {
  const sets = repCounts.map((reps) => ({ exerciseId: 'curl', reps, targetReps: 10, loadKg }));
  return { sessionId: 'session-1', localDate: '2027-01-01', sets };
}

describe('findStartingLoadKg', () => {
  it('returns the latest logged load', () => {
    const history = [buildPerformance(6), buildPerformance(8), buildPerformance(undefined)];

    expect(findStartingLoadKg(history, undefined)).toBe(8);
  });

  it('lowers a load that the user does not own', () => {
    expect(findStartingLoadKg([buildPerformance(9)], ADJUSTABLE)).toBe(8);
  });

  it('returns the load of a fixed pair without any history', () => {
    expect(findStartingLoadKg([], FIXED)).toBe(8);
  });

  it('does not guess the setting of an adjustable pair', () => {
    expect(findStartingLoadKg([], ADJUSTABLE)).toBeUndefined();
  });
});

describe('suggestNextLoadKg', () => {
  const metPerformance = buildPerformance(8);

  it('returns the next owned load after all sets were met twice', () => {
    expect(suggestNextLoadKg([metPerformance, metPerformance], TWO_SETS_AT_8_KG, ADJUSTABLE)).toBe(
      10,
    );
  });

  it.each([
    ['one performance', [metPerformance]],
    ['a missed rep', [metPerformance, buildPerformance(8, [10, 9])]],
    ['a skipped set', [metPerformance, buildPerformance(8, [10])]],
    ['one performance at a lighter load', [buildPerformance(6), metPerformance]],
  ])('returns nothing after %s', (_description, history) => {
    expect(suggestNextLoadKg(history, TWO_SETS_AT_8_KG, ADJUSTABLE)).toBeUndefined();
  });

  it.each([
    ['a fixed pair', FIXED],
    ['undeclared dumbbells', undefined],
  ])('returns nothing for %s', (_description, dumbbells) => {
    expect(
      suggestNextLoadKg([metPerformance, metPerformance], TWO_SETS_AT_8_KG, dumbbells),
    ).toBeUndefined();
  });
});
