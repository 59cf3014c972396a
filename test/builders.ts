import type { Entitlement } from '@/lib/domain/entitlement';
import { addDays } from '@/lib/domain/local-date';
import { isRestDay, PLAN_DAY_COUNT, type Plan, type PlanItem } from '@/lib/domain/plan';
import { DEFAULT_PROFILE_ANSWERS, type Profile } from '@/lib/domain/profile';
import type { Routine } from '@/lib/domain/routine';
import type { Session } from '@/lib/domain/session';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings';
import type { WeightEntry } from '@/lib/domain/weight-entry';

/** A Monday. Tests start at 09:00 UTC on this date. */
export const TODAY = '2027-01-11';
export const NOW = `${TODAY}T09:00:00.000Z`;

let builtCount = 0;

function createId(prefix: string): string {
  builtCount += 1;
  return `${prefix}-built-${builtCount}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const answers = { ...DEFAULT_PROFILE_ANSWERS, heightCm: 180 };
  return { ...answers, id: 'profile-1', complete: true, createdAt: NOW, ...overrides };
}

/** Warm-up and cool-down are off, so that a workout holds only its items. */
export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, warmUpEnabled: false, coolDownEnabled: false, ...overrides };
}

const DEFAULT_ITEMS: PlanItem[] = [
  { exerciseId: 'bodyweight-squat', reps: 10, rounds: 1 },
  { exerciseId: 'push-up', reps: 8, rounds: 1 },
  { exerciseId: 'plank', seconds: 30, rounds: 1 },
];

/** Every training day holds `items`; the days before `currentDay` end yesterday, one a date. */
export function buildPlan({
  items = DEFAULT_ITEMS,
  currentDay = 1,
  ...overrides
}: Partial<Plan> & { items?: PlanItem[] } = {}): Plan {
  const startedOn = addDays(TODAY, 1 - currentDay);
  const days = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => {
    const rest = isRestDay(index + 1);
    return {
      dayIndex: index + 1,
      title: rest ? 'Rest' : 'Full body',
      rest,
      items: rest ? [] : items,
    };
  });
  const completions = days
    .filter((day) => day.dayIndex < currentDay && !day.rest)
    .map(({ dayIndex }) => ({ dayIndex, localDate: addDays(startedOn, dayIndex - 1) }));
  return {
    id: 'plan-1',
    title: 'Your plan',
    source: 'generated',
    level: 'beginner',
    status: 'active',
    skippedRestDays: [],
    startedOn,
    currentDay,
    days,
    completions,
    ...overrides,
  };
}

export function buildSession({ localDate = TODAY, ...overrides }: Partial<Session> = {}): Session {
  return {
    id: createId('session'),
    title: 'Full body',
    startedAt: `${localDate}T07:00:00.000Z`,
    endedAt: `${localDate}T07:20:00.000Z`,
    localDate,
    durationSec: 1200,
    kcal: 100,
    completedItems: 3,
    totalItems: 3,
    status: 'complete',
    syncedToHealth: false,
    sets: [],
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  const id = createId('routine');
  return {
    id,
    name: 'Morning',
    items: DEFAULT_ITEMS,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildWeightEntry(overrides: Partial<WeightEntry> = {}): WeightEntry {
  return { id: createId('weight'), date: TODAY, kg: 80, ...overrides };
}

export function buildPremiumEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return { premium: true, productId: 'lifetime', lastCheckedAt: NOW, ...overrides };
}
