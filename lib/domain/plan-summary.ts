import { type Level, LEVELS } from './exercise';
import type { Plan } from './plan';
import { type SessionTotals, sumSessions } from './reports/session-totals';
import type { Session } from './session';
import type { WeightEntry } from './weight-entry';

export interface KilogramChange {
  fromKg: number;
  toKg: number;
}

export interface LoadChange extends KilogramChange {
  exerciseId: string;
}

export interface PlanSummary extends SessionTotals {
  /** Absent unless a weight was logged after the starting one. */
  weightChange?: KilogramChange;
  /** The largest increase comes first. */
  loadChanges: LoadChange[];
}

function findWeightChange(plan: Plan, entries: readonly WeightEntry[]): KilogramChange | undefined {
  const endDate = plan.completions.at(-1)?.localDate ?? plan.startedOn;
  const entriesUntilEnd = entries.filter(({ date }) => date <= endDate);
  const first =
    entriesUntilEnd.filter(({ date }) => date <= plan.startedOn).at(-1) ?? entriesUntilEnd.at(0);
  const last = entriesUntilEnd.at(-1);
  return first && last && first !== last ? { fromKg: first.kg, toKg: last.kg } : undefined;
}

function getLoadChanges(sessions: readonly Session[]): LoadChange[] {
  const changes = new Map<string, LoadChange>();
  for (const { exerciseId, loadKg } of sessions.flatMap((session) => session.sets)) {
    if (loadKg === undefined) continue;
    const fromKg = changes.get(exerciseId)?.fromKg ?? loadKg;
    changes.set(exerciseId, { exerciseId, fromKg, toKg: loadKg });
  }
  return [...changes.values()]
    .filter(({ fromKg, toKg }) => fromKg !== toKg)
    .sort((left, right) => right.toKg - right.fromKg - (left.toKg - left.fromKg));
}

export function summarizePlan(
  plan: Plan,
  sessions: readonly Session[],
  weightEntries: readonly WeightEntry[],
): PlanSummary {
  const planSessions = sessions.filter(({ planId }) => planId === plan.id);
  return {
    ...sumSessions(planSessions),
    weightChange: findWeightChange(plan, weightEntries),
    loadChanges: getLoadChanges(planSessions),
  };
}

export function findNextLevel(level: Level): Level | undefined {
  return LEVELS.at(LEVELS.indexOf(level) + 1);
}
