import moment from 'moment';

import { getExercise } from '@/lib/catalog/exercises';
import { findPlanTemplate } from '@/lib/catalog/plan-templates';
import { addDays, type LocalDate } from '@/lib/domain/local-date';
import { createPlan } from '@/lib/domain/new-plan';
import type { Plan, PlanItem } from '@/lib/domain/plan';
import { applySessionToPlan } from '@/lib/domain/plan-progress';
import { DEFAULT_PROFILE_ANSWERS, type Profile } from '@/lib/domain/profile';
import type { Routine } from '@/lib/domain/routine';
import type { LoggedSet, Session } from '@/lib/domain/session';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings';
import type { UserData } from '@/lib/domain/user-data';
import type { WeightEntry } from '@/lib/domain/weight-entry';

interface SampleShape {
  /** Plan days that lie before today. */
  elapsedPlanDayCount: number;
  /** Daily routine Sessions before the plan began. */
  earlierSessionCount: number;
  weightEntryCount: number;
  weightIntervalDays: number;
  routineCount: number;
}

const NO_HISTORY: SampleShape = {
  elapsedPlanDayCount: 0,
  earlierSessionCount: 0,
  weightEntryCount: 1,
  weightIntervalDays: 3,
  routineCount: 0,
};

const SAMPLE_SHAPES = {
  freshInstall: null,
  newUser: NO_HISTORY,
  restDay: { ...NO_HISTORY, elapsedPlanDayCount: 3, weightEntryCount: 2 },
  typical: { ...NO_HISTORY, elapsedPlanDayCount: 13, weightEntryCount: 9, routineCount: 2 },
  lastDay: { ...NO_HISTORY, elapsedPlanDayCount: 29, weightEntryCount: 10, routineCount: 2 },
  tenYears: {
    elapsedPlanDayCount: 13,
    earlierSessionCount: 3640,
    weightEntryCount: 3650,
    weightIntervalDays: 1,
    routineCount: 100,
  },
} satisfies Record<string, SampleShape | null>;

export type SampleName = keyof typeof SAMPLE_SHAPES;

const TEMPLATE = findPlanTemplate('female', 'intermediate');
const TRAINING_DAYS = TEMPLATE.days.filter((day) => !day.rest);
const ROUTINE_NAMES = ['Lunch break', 'Hotel room', 'Sunday pump', 'Before work'];

/** Has the length of a real id, so that stored sizes are realistic. */
function createSampleId(kind: string, index: number): string {
  return `${kind}-${index}`.padEnd(36, '-');
}

function createSets(items: PlanItem[], loadKg: number): LoggedSet[] {
  return items.flatMap(({ exerciseId, reps, seconds, rounds }) => {
    const hasLoad = getExercise(exerciseId).dumbbellCount > 0;
    const set = {
      exerciseId,
      reps,
      targetReps: reps,
      seconds,
      loadKg: hasLoad ? loadKg : undefined,
    };
    return Array.from({ length: rounds }, () => set);
  });
}

function createSession(index: number, localDate: LocalDate, items: PlanItem[]): Session {
  const durationSec = 1080 + ((index * 137) % 720);
  const start = moment(`${localDate}T07:30`);
  return {
    id: createSampleId('session', index),
    title: '',
    startedAt: start.toISOString(),
    endedAt: start.add(durationSec, 'seconds').toISOString(),
    localDate,
    durationSec,
    kcal: durationSec / 13,
    completedItems: items.length,
    totalItems: items.length,
    status: 'complete',
    feeling: 3,
    syncedToHealth: false,
    sets: createSets(items, 6 + 2 * (Math.floor(index / 8) % 4)),
  };
}

function createRoutine(index: number, createdAt: string): Routine {
  const suffix = index < ROUTINE_NAMES.length ? '' : ` ${index + 1}`;
  return {
    id: createSampleId('routine', index),
    name: ROUTINE_NAMES[index % ROUTINE_NAMES.length] + suffix,
    items: TRAINING_DAYS[index % TRAINING_DAYS.length].items,
    createdAt,
    updatedAt: createdAt,
  };
}

function createSessions(shape: SampleShape, plan: Plan, routines: Routine[]): Session[] {
  const { earlierSessionCount, elapsedPlanDayCount } = shape;
  const routineSessions = Array.from({ length: earlierSessionCount }, (_, index): Session => {
    const { id, name, items } = routines[index % routines.length];
    const localDate = addDays(plan.startedOn, index - earlierSessionCount);
    const status = index % 41 === 0 ? 'incomplete' : 'complete';
    return { ...createSession(index, localDate, items), title: name, routineId: id, status };
  });
  const planSessions = TRAINING_DAYS.filter((day) => day.dayIndex <= elapsedPlanDayCount).map(
    ({ dayIndex, title, items }) => {
      const localDate = addDays(plan.startedOn, dayIndex - 1);
      const session = createSession(earlierSessionCount + dayIndex, localDate, items);
      return { ...session, title, planId: plan.id, dayIndex };
    },
  );
  return [...routineSessions, ...planSessions];
}

function createWeightEntries(shape: SampleShape, today: LocalDate): WeightEntry[] {
  return Array.from({ length: shape.weightEntryCount }, (_, index) => {
    const ageDays = (shape.weightEntryCount - 1 - index) * shape.weightIntervalDays;
    const trendKg = 9 * (1 - Math.exp(-ageDays / 140)) + 1.5 * Math.sin(ageDays / 58);
    const kg = Number((64 + trendKg + 0.3 * Math.sin(index * 2.4)).toFixed(1));
    return { id: createSampleId('weight', index), date: addDays(today, -ageDays), kg };
  });
}

export function createSampleData(name: SampleName, today: LocalDate): Partial<UserData> {
  const shape: SampleShape | null = SAMPLE_SHAPES[name];
  if (!shape) return {};

  const startedOn = addDays(today, -shape.elapsedPlanDayCount);
  const createdAt = moment(startedOn).toISOString();
  const { id: templateId, title, gender, level, days } = TEMPLATE;
  const plan = createPlan(
    'plan-1',
    { source: 'template', templateId, title, level, days },
    startedOn,
  );
  const profile: Profile = {
    ...DEFAULT_PROFILE_ANSWERS,
    id: 'profile-1',
    gender,
    level,
    heightCm: 168,
    complete: true,
    createdAt,
  };
  const routines = Array.from({ length: shape.routineCount }, (_, index) =>
    createRoutine(index, createdAt),
  );
  const sessions = createSessions(shape, plan, routines);
  return {
    profile,
    routines,
    sessions,
    plans: [sessions.reduce(applySessionToPlan, plan)],
    weightEntries: createWeightEntries(shape, today),
    settings: {
      ...DEFAULT_SETTINGS,
      coachCharacter: gender,
      ownedDumbbells: { kind: 'adjustable', unit: 'kg', minLoad: 2, maxLoad: 24, step: 2 },
    },
  };
}
