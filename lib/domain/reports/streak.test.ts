import { buildPlan, buildSession, TODAY } from '@/test/builders';

import { addDays } from '../local-date';
import { getRestDates } from '../plan-progress';
import { calculateStreak } from './streak';

function buildSessions(...localDates: string[]) {
  return localDates.map((localDate) => buildSession({ localDate }));
}

describe('calculateStreak', () => {
  it('is zero without Sessions', () => {
    expect(calculateStreak([], [], TODAY)).toEqual({ currentDayCount: 0, bestDayCount: 0 });
  });

  it('counts 4 after training on days 1-3, resting on day 4 and training on day 5', () => {
    const plan = buildPlan({ currentDay: 6 });
    const sessions = buildSessions(...plan.completions.map(({ localDate }) => localDate));

    expect(calculateStreak(sessions, getRestDates(plan), TODAY).currentDayCount).toBe(4);
  });

  it('continues while today has no Session yet', () => {
    const sessions = buildSessions('2027-01-09', '2027-01-10');

    expect(calculateStreak(sessions, [], '2027-01-11').currentDayCount).toBe(2);
  });

  it('continues on the date after a rest date', () => {
    const sessions = buildSessions('2027-01-09');

    expect(calculateStreak(sessions, ['2027-01-10'], '2027-01-11').currentDayCount).toBe(1);
  });

  it('ends after a missed date and keeps the best', () => {
    const sessions = buildSessions('2027-01-08', '2027-01-09');

    expect(calculateStreak(sessions, [], '2027-01-11')).toEqual({
      currentDayCount: 0,
      bestDayCount: 2,
    });
  });

  it('counts a date with two Sessions once', () => {
    expect(calculateStreak(buildSessions(TODAY, TODAY), [], TODAY).currentDayCount).toBe(1);
  });

  it('counts a Session on a rest date', () => {
    expect(calculateStreak(buildSessions(TODAY), [TODAY], TODAY).currentDayCount).toBe(1);
  });

  it('ignores incomplete Sessions', () => {
    const sessions = [buildSession({ status: 'incomplete' })];

    expect(calculateStreak(sessions, [], TODAY).currentDayCount).toBe(0);
  });

  it('includes a Session dated tomorrow after travelling west', () => {
    const sessions = buildSessions('2027-01-11', '2027-01-12');

    expect(calculateStreak(sessions, [], '2027-01-11').currentDayCount).toBe(2);
  });

  it('spans ten years of DST changes and leap days', () => {
    const dates = Array.from({ length: 3650 }, (_, index) => addDays(TODAY, index - 3649));

    expect(calculateStreak(buildSessions(...dates), [], TODAY).currentDayCount).toBe(3650);
  });
});
