import { buildSession } from '@/test/builders';

import { summarizeWeek } from './weekly-activity';

describe('summarizeWeek', () => {
  it('runs from Monday to Sunday across a new year', () => {
    const sessions = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].map((localDate) =>
      buildSession({ localDate }),
    );

    const { days } = summarizeWeek(sessions, '2026-12-28');

    expect(days.map(({ totals }) => totals.sessionCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('adds an incomplete Session to the minutes and kcal but not to the count', () => {
    const sessions = [buildSession({ status: 'incomplete', durationSec: 300, kcal: 20 })];

    expect(summarizeWeek(sessions, '2027-01-11').totals).toEqual({
      sessionCount: 0,
      minutes: 5,
      kcal: 20,
    });
  });

  it('rounds after summing', () => {
    const sessions = [1, 2, 3].map(() => buildSession({ durationSec: 20, kcal: 0.4 }));

    expect(summarizeWeek(sessions, '2027-01-11').totals).toMatchObject({ minutes: 1, kcal: 1 });
  });
});
