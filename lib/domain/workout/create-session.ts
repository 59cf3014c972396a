import type { Checkpoint } from '../checkpoint';
import type { ExerciseLookup } from '../exercise';
import type { LoggedSet, Session } from '../session';
import { calculateKcal } from './calories';
import { reducePlayerState } from './player-reducer';
import { createPausedState, type PlayerProgress } from './player-state';
import { getSideDurationMs, type Pacing } from './timing';
import { countItems, getMainSets, type WorkoutSet } from './workout-sets';

export function createLoggedSet(set: WorkoutSet, pacing: Pacing): LoggedSet {
  const { exerciseId, target, loadKg, correctedReps } = set;
  const amount =
    target.mode === 'reps'
      ? { reps: correctedReps ?? target.reps, targetReps: target.reps }
      : { seconds: Math.round(getSideDurationMs(set, pacing) / 1000) };
  return loadKg === undefined ? { exerciseId, ...amount } : { exerciseId, ...amount, loadKg };
}

/** Why a workout that ended at `progress` is incomplete; undefined when it is complete. */
export function findIncompleteReason(progress: PlayerProgress): Session['incompleteReason'] {
  if (!progress.hasFinishedMainSection) return 'quit';
  const mainSets = getMainSets(progress.sets);
  const finishedCount = mainSets.filter((set) => set.isFinished).length;
  return finishedCount * 2 < mainSets.length ? 'tooFewSets' : undefined;
}

/** A checkpoint that has not reached `done` is treated as quit at the moment it was saved. */
export function createSession(
  checkpoint: Checkpoint,
  weightKg: number,
  getExercise: ExerciseLookup,
): Session {
  const { source } = checkpoint;
  const pausedState = createPausedState(checkpoint.progress, 0);
  const progress = reducePlayerState(pausedState, { type: 'quit', atMs: 0 });
  const mainSets = getMainSets(progress.sets);
  const finishedSets = mainSets.filter((set) => set.isFinished);
  const incompleteReason = findIncompleteReason(progress);
  const kcal = Object.entries(progress.activeMsByExerciseId).reduce(
    (total, [exerciseId, activeMs]) =>
      total + calculateKcal(getExercise(exerciseId).met, weightKg, activeMs / 1000),
    0,
  );

  return {
    id: checkpoint.sessionId,
    title: checkpoint.title,
    ...(source.kind === 'planDay'
      ? { planId: source.planId, dayIndex: source.dayIndex }
      : { routineId: source.routineId }),
    startedAt: checkpoint.startedAt,
    endedAt: checkpoint.savedAt,
    localDate: checkpoint.localDate,
    durationSec: Math.round(progress.durationMs / 1000),
    kcal,
    completedItems: countItems(finishedSets),
    totalItems: countItems(mainSets),
    totalSets: mainSets.length,
    ...(incompleteReason ? { status: 'incomplete', incompleteReason } : { status: 'complete' }),
    syncedToHealth: false,
    sets: finishedSets.map((set) => createLoggedSet(set, progress.pacing)),
  };
}
