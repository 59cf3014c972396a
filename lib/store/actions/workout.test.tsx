import type { Checkpoint } from '@/lib/domain/checkpoint';
import type { UserData } from '@/lib/domain/user-data';
import type { WorkoutSource } from '@/lib/domain/workout-source';
import { buildProfile, buildRoutine, buildSession, buildSettings } from '@/test/builders';
import { createSeededStorage, launchStore } from '@/test/launch-store';

import type { AppStore } from '../create-app-store';
import { createInitialCheckpoint, finishWorkout } from './workout';

const ROUTINE_SOURCE: WorkoutSource = { kind: 'routine', routineId: 'routine-1' };
const FREE_ITEM = { exerciseId: 'push-up', reps: 8, rounds: 1 };
const PREMIUM_ITEM = { exerciseId: 'archer-push-up', reps: 8, rounds: 1 };

async function createStore(data: Partial<UserData> = {}): Promise<AppStore> {
  const routines = [buildRoutine({ id: 'routine-1', items: [FREE_ITEM, PREMIUM_ITEM] })];
  return launchStore(await createSeededStorage({ profile: buildProfile(), routines, ...data }));
}

function getExerciseIds(store: AppStore, source: WorkoutSource): string[] | undefined {
  return createInitialCheckpoint(store, source)?.progress.sets.map((set) => set.exerciseId);
}

function createRoutineCheckpoint(store: AppStore): Checkpoint {
  const checkpoint = createInitialCheckpoint(store, ROUTINE_SOURCE);
  if (!checkpoint) throw new Error('The store must hold the routine routine-1');
  return checkpoint;
}

describe('createInitialCheckpoint', () => {
  it('leaves out premium items when the source omits them', async () => {
    const store = await createStore();

    expect(getExerciseIds(store, { ...ROUTINE_SOURCE, omitsPremiumItems: true })).toEqual([
      'push-up',
    ]);
  });

  it('gives a routine no warm-up or cool-down', async () => {
    const settings = buildSettings({ warmUpEnabled: true, coolDownEnabled: true });
    const store = await createStore({ settings });

    expect(getExerciseIds(store, ROUTINE_SOURCE)).toEqual(['push-up', 'archer-push-up']);
  });

  it('returns null for a deleted routine', async () => {
    const store = await createStore({ routines: [] });

    expect(createInitialCheckpoint(store, ROUTINE_SOURCE)).toBeNull();
  });
});

describe('finishWorkout', () => {
  it('stores one Session when it is called twice', async () => {
    const store = await createStore();
    const checkpoint = createRoutineCheckpoint(store);

    finishWorkout(store, checkpoint);
    finishWorkout(store, checkpoint);

    expect(store.getState().sessions).toHaveLength(1);
  });

  it('keeps the Sessions in order when an old checkpoint is saved', async () => {
    const store = await createStore({ sessions: [buildSession({ id: 'later' })] });
    const checkpoint = createRoutineCheckpoint(store);

    finishWorkout(store, {
      ...checkpoint,
      sessionId: 'earlier',
      savedAt: '2027-01-02T09:00:00.000Z',
    });

    expect(store.getState().sessions.map(({ id }) => id)).toEqual(['earlier', 'later']);
  });
});
