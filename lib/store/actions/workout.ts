import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import type { Checkpoint } from '@/lib/domain/checkpoint';
import type { Exercise } from '@/lib/domain/exercise';
import { getExerciseHistory, indexExerciseHistories } from '@/lib/domain/loads/exercise-history';
import { findStartingLoadKg } from '@/lib/domain/loads/progression';
import type { PlanItem } from '@/lib/domain/plan';
import { applySessionToPlan } from '@/lib/domain/plan-progress';
import { replaceItemExercise } from '@/lib/domain/planning/alternatives';
import { sortSessions } from '@/lib/domain/session';
import type { WorkoutSource } from '@/lib/domain/workout-source';
import { getCalorieWeightKg } from '@/lib/domain/workout/calories';
import { createSession } from '@/lib/domain/workout/create-session';
import { createWorkout } from '@/lib/domain/workout/create-workout';
import { createPlayerProgress } from '@/lib/domain/workout/player-state';
import {
  createSetExercise,
  createWorkoutSets,
  type SetExercise,
  type WorkoutSet,
} from '@/lib/domain/workout/workout-sets';

import type { StoreContext, StoreState } from '../store-context';
import { setItemRounds } from '@/lib/domain/plan-editing';

function findSourceContent(
  { plans, routines }: StoreState,
  source: WorkoutSource,
): { title: string; items: PlanItem[] } | undefined {
  if (source.kind === 'routine') {
    const routine = routines.find(({ id }) => id === source.routineId);
    return routine && { title: routine.name, items: routine.items };
  }
  const plan = plans.find(({ id }) => id === source.planId);
  const day = plan?.days.find(({ dayIndex }) => dayIndex === source.dayIndex);
  return (
    day && { title: day.title, items: source.isShort ? setItemRounds(day.items, 1) : day.items }
  );
}

function prefillLoads({ sessions, settings }: StoreState, sets: WorkoutSet[]): WorkoutSet[] {
  const dumbbellExerciseIds = sets
    .map((set) => set.exerciseId)
    .filter((exerciseId) => getExercise(exerciseId).dumbbellCount > 0);
  const histories = indexExerciseHistories(sessions, dumbbellExerciseIds);
  const loadsKg = new Map(
    [...histories].map(([id, history]) => [
      id,
      findStartingLoadKg(history, settings.ownedDumbbells),
    ]),
  );
  return sets.map((set) => ({ ...set, loadKg: loadsKg.get(set.exerciseId) }));
}

/** Stores nothing. Returns null when `source` no longer exists or has no item to perform. */
export function createInitialCheckpoint(
  context: StoreContext,
  source: WorkoutSource,
): Checkpoint | null {
  const state = context.getState();
  const content = findSourceContent(state, source);
  const items = content?.items.filter(
    (item) => !(source.omitsPremiumItems && getExercise(item.exerciseId).premium),
  );
  if (!content || !items?.length) return null;

  const { settings, profile } = state;
  const { speed, restSec, handsFreeEnabled } = settings;
  const isPlanDay = source.kind === 'planDay';
  const workout = createWorkout(items, { isPlanDay, exercises: EXERCISES, settings, profile });
  const sets = prefillLoads(state, createWorkoutSets(workout, getExercise));
  const { clock, createId } = context.services;
  const now = clock.getNow().toISOString();
  return {
    sessionId: createId(),
    source,
    title: content.title,
    startedAt: now,
    savedAt: now,
    localDate: clock.getLocalDate(),
    progress: createPlayerProgress(sets, { speed, restSec, handsFreeEnabled }),
  };
}

/** Converts the amount of `set` to `exercise` and prefills the load, for a mid-workout swap. */
export function createReplacement(
  context: StoreContext,
  { exerciseId, target }: WorkoutSet,
  exercise: Exercise,
): SetExercise {
  const { sessions, settings } = context.getState();
  const amount = target.mode === 'reps' ? { reps: target.reps } : { seconds: target.seconds };
  const item = replaceItemExercise(
    { exerciseId, ...amount, rounds: 1 },
    getExercise(exerciseId),
    exercise,
  );
  const replacement = createSetExercise(item, getExercise);
  if (exercise.dumbbellCount === 0) return replacement;
  const history = getExerciseHistory(sessions, exercise.id);
  return { ...replacement, loadKg: findStartingLoadKg(history, settings.ownedDumbbells) };
}

/** Turns `checkpoint` into a Session and credits the plan. A second call changes nothing. */
export function finishWorkout(context: StoreContext, checkpoint: Checkpoint): void {
  const { sessions, plans, weightEntries } = context.getState();
  if (sessions.some(({ id }) => id === checkpoint.sessionId)) return;

  const session = createSession(checkpoint, getCalorieWeightKg(weightEntries), getExercise);
  // A checkpoint saved late, or a clock set backwards, can end before the latest Session.
  const isLatest = session.endedAt >= (sessions.at(-1)?.endedAt ?? '');
  context.update({
    sessions: isLatest ? [...sessions, session] : sortSessions([...sessions, session]),
    plans: plans.map((plan) => applySessionToPlan(plan, session)),
    checkpoint: null,
  });
}

export function saveCheckpoint(context: StoreContext, checkpoint: Checkpoint): void {
  context.update({ checkpoint });
}

/** The checkpoint of another workout first becomes a Session and is returned, so it is never lost. */
export function beginWorkout(context: StoreContext, checkpoint: Checkpoint): Checkpoint | null {
  const storedCheckpoint = context.getState().checkpoint;
  if (storedCheckpoint?.sessionId === checkpoint.sessionId) return null;
  if (storedCheckpoint) finishWorkout(context, storedCheckpoint);
  saveCheckpoint(context, checkpoint);
  return storedCheckpoint;
}
