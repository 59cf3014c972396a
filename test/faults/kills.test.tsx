import type { Checkpoint } from '@/lib/domain/checkpoint';
import { DEFAULT_PROFILE_ANSWERS } from '@/lib/domain/profile';
import { restoreBackup } from '@/lib/store/actions/backup';
import { deleteAllData } from '@/lib/store/actions/lifecycle';
import { completeOnboarding } from '@/lib/store/actions/profile';
import {
  createInitialCheckpoint,
  finishWorkout,
  saveCheckpoint,
} from '@/lib/store/actions/workout';
import type { StoreState } from '@/lib/store/store-context';
import {
  buildPlan,
  buildProfile,
  buildRoutine,
  buildSession,
  buildSettings,
} from '@/test/builders';
import { collectStatesAfterKills, createSeededStorage, launchStore } from '@/test/launch-store';
import { FakeStorage } from '@/test/storage.fake';

import { buildLargeSessions } from './large-sessions';

const ONBOARDED = { profile: buildProfile(), plans: [buildPlan()], settings: buildSettings() };

beforeEach(() => jest.useRealTimers());

function markAllSetsFinished(checkpoint: Checkpoint): Checkpoint {
  const sets = checkpoint.progress.sets.map((set) => ({ ...set, isFinished: true }));
  return {
    ...checkpoint,
    progress: { ...checkpoint.progress, sets, hasFinishedMainSection: true },
  };
}

/** The distinct outcomes, in the order in which later kills produce them. */
function listOutcomes(states: StoreState[], describeState: (state: StoreState) => string) {
  return [...new Set(states.map(describeState))];
}

it('a kill during Onboarding leaves either Onboarding or a complete setup', async () => {
  const states = await collectStatesAfterKills(new FakeStorage(), (store) =>
    completeOnboarding(store, { answers: DEFAULT_PROFILE_ANSWERS, weightKg: 80 }),
  );

  const outcomes = listOutcomes(states, ({ needsOnboarding, plans, weightEntries }) =>
    needsOnboarding ? 'onboarding' : `${plans.length} plan, ${weightEntries.length} weight`,
  );
  expect(outcomes).toEqual(['onboarding', '1 plan, 1 weight']);
});

it('a kill while finishing a workout leaves either its checkpoint or its Session', async () => {
  const storage = await createSeededStorage(ONBOARDED);
  const firstLaunch = await launchStore(storage);
  const source = { kind: 'planDay', planId: 'plan-1', dayIndex: 1 } as const;
  const checkpoint = markAllSetsFinished(createInitialCheckpoint(firstLaunch, source)!);
  saveCheckpoint(firstLaunch, checkpoint);
  await firstLaunch.repository.save();

  const states = await collectStatesAfterKills(storage, (store) =>
    finishWorkout(store, checkpoint),
  );

  const outcomes = listOutcomes(
    states,
    (state) =>
      `${state.sessions.length} Sessions, day ${state.plans[0].currentDay}, checkpoint ${state.checkpoint !== null}`,
  );
  expect(outcomes).toEqual([
    '0 Sessions, day 1, checkpoint true',
    '1 Sessions, day 2, checkpoint false',
  ]);
});

describe('a kill while archiving', () => {
  const sessions = buildLargeSessions(70);

  async function collectStates() {
    const storage = await createSeededStorage({ ...ONBOARDED, sessions: sessions.slice(0, 50) });
    return collectStatesAfterKills(storage, (store) => store.update({ sessions }));
  }

  it('loses no stored Session and duplicates none', async () => {
    const states = await collectStates();
    expect(listOutcomes(states, (state) => String(state.sessions.length))).toEqual(['50', '70']);
  });

  it('is tried after each of several writes', async () => {
    expect((await collectStates()).length).toBeGreaterThan(2);
  });
});

it('a kill during an import leaves either all old or all new data', async () => {
  const storage = await createSeededStorage({ ...ONBOARDED, sessions: [buildSession()] });
  const backup = {
    ...ONBOARDED,
    routines: [buildRoutine()],
    weightEntries: [],
    sessions: buildLargeSessions(150),
  };

  const states = await collectStatesAfterKills(storage, (store) => restoreBackup(store, backup));

  const outcomes = listOutcomes(
    states,
    (state) => `${state.sessions.length} Sessions, ${state.routines.length} routines`,
  );
  expect(outcomes).toEqual(['1 Sessions, 0 routines', '150 Sessions, 1 routines']);
});

it('a kill during deletion leaves either all data or none', async () => {
  const storage = await createSeededStorage({ ...ONBOARDED, sessions: buildLargeSessions(150) });

  const states = await collectStatesAfterKills(storage, deleteAllData);

  const outcomes = listOutcomes(
    states,
    (state) => `${state.sessions.length} Sessions, ${state.plans.length} plans`,
  );
  expect(outcomes).toEqual(['150 Sessions, 1 plans', '0 Sessions, 0 plans']);
});

it('the launch after an interrupted deletion removes the remaining keys', async () => {
  const storage = await createSeededStorage(ONBOARDED);
  storage.values.delete('pairlift/1/committed');

  await launchStore(storage);

  expect([...storage.values.keys()]).toEqual([]);
});
