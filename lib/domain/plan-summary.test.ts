import { buildPlan, buildSession, buildWeightEntry } from '@/test/builders';

import { summarizePlan } from './plan-summary';

// Runs from 13 December to 10 January.
const PLAN = buildPlan({ currentDay: 30 });

it('counts only the Sessions of the plan', () => {
  const sessions = [buildSession({ planId: PLAN.id }), buildSession()];
  expect(summarizePlan(PLAN, sessions, [])).toMatchObject({ sessionCount: 1, minutes: 20 });
});

it('compares the weight at the start with the weight at the end', () => {
  const entries = [
    buildWeightEntry({ date: '2026-10-01', kg: 90 }),
    buildWeightEntry({ date: '2026-12-10', kg: 82 }),
    buildWeightEntry({ date: '2027-01-09', kg: 79 }),
    buildWeightEntry({ date: '2027-02-01', kg: 70 }),
  ];
  expect(summarizePlan(PLAN, [], entries).weightChange).toEqual({ fromKg: 82, toKg: 79 });
});

it('reports no weight change from one entry', () => {
  const entries = [buildWeightEntry({ date: '2026-12-20' })];
  expect(summarizePlan(PLAN, [], entries).weightChange).toBeUndefined();
});

it('compares the first and last load of an exercise', () => {
  const sessions = [8, 10, 12].map((loadKg) =>
    buildSession({ planId: PLAN.id, sets: [{ exerciseId: 'goblet-squat', reps: 10, loadKg }] }),
  );
  expect(summarizePlan(PLAN, sessions, []).loadChanges).toEqual([
    { exerciseId: 'goblet-squat', fromKg: 8, toKg: 12 },
  ]);
});
