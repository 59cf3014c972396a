import { buildPlan, buildSession } from '@/test/builders';

import {
  advancePastRestDay,
  applySessionToPlan,
  getRestDates,
  keepOneActivePlan,
  reconcilePlan,
  skipRestDay,
} from './plan-progress';

const buildDaySession = (dayIndex: number, overrides = {}) =>
  buildSession({ planId: 'plan-1', dayIndex, ...overrides });

describe('applySessionToPlan', () => {
  it('unlocks the next day at once', () => {
    expect(applySessionToPlan(buildPlan(), buildDaySession(1)).currentDay).toBe(2);
  });

  it('ignores an incomplete Session', () => {
    const session = buildDaySession(1, { status: 'incomplete' });
    expect(applySessionToPlan(buildPlan(), session).currentDay).toBe(1);
  });

  it('ignores a repeat of a finished day', () => {
    const plan = buildPlan({ currentDay: 3 });
    expect(applySessionToPlan(plan, buildDaySession(1))).toBe(plan);
  });

  it('ignores a Session of another plan', () => {
    const session = buildDaySession(1, { planId: 'plan-2' });
    expect(applySessionToPlan(buildPlan(), session).currentDay).toBe(1);
  });

  it('completes the plan and drops its days on day 30', () => {
    const plan = applySessionToPlan(buildPlan({ currentDay: 30 }), buildDaySession(30));
    expect(plan).toMatchObject({ status: 'completed', days: [] });
  });
});

describe('a rest day after day 3 on Sunday 10 January', () => {
  const plan = buildPlan({ currentDay: 4 });

  it.each([
    ['2027-01-10', 4],
    ['2027-01-11', 4],
    ['2027-01-12', 5],
    ['2027-03-01', 5],
  ])('on %s leaves the plan on day %i', (today, expectedDay) => {
    expect(advancePastRestDay(plan, today).currentDay).toBe(expectedDay);
  });

  it('stays passed when the clock is set backwards', () => {
    const restedPlan = advancePastRestDay(plan, '2027-01-12');
    expect(advancePastRestDay(restedPlan, '2027-01-01').currentDay).toBe(5);
  });

  it('falls on Monday', () => {
    expect(getRestDates(plan)).toEqual(['2027-01-11']);
  });

  it('has no rest date once skipped', () => {
    expect(getRestDates(skipRestDay(plan))).toEqual([]);
  });
});

it('never skips a training day', () => {
  expect(skipRestDay(buildPlan({ currentDay: 5 })).currentDay).toBe(5);
});

it('recovers progress across a rest day from stored Sessions', () => {
  const sessions = [1, 2, 3, 5].map((dayIndex) => buildDaySession(dayIndex));
  expect(reconcilePlan(buildPlan(), sessions, '2027-01-11').currentDay).toBe(6);
});

it('keeps the active plan with the most progress', () => {
  const plans = keepOneActivePlan([buildPlan({ currentDay: 2 }), buildPlan({ currentDay: 9 })]);
  expect(plans.map(({ status }) => status)).toEqual(['abandoned', 'active']);
});
