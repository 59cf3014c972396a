import { EXERCISES, getExercise } from '@/lib/catalog/exercises';

import { type Exercise, STRAIN_TAGS } from '../exercise';
import { findAlternatives, replaceItemExercise } from './alternatives';

type Query = Parameters<typeof findAlternatives>[0];

function findFor(exerciseId: string, overrides: Partial<Query> = {}): Exercise[] {
  return findAlternatives({
    exercise: getExercise(exerciseId),
    exercises: EXERCISES,
    level: 'beginner',
    limitations: [],
    excludedExerciseIds: [],
    workoutExerciseIds: [],
    hasPremium: false,
    ...overrides,
  });
}

function findIdsFor(exerciseId: string, overrides: Partial<Query> = {}): string[] {
  return findFor(exerciseId, overrides).map(({ id }) => id);
}

describe('findAlternatives', () => {
  it('lists exercises of the same group and pattern, the most similar first', () => {
    expect(findIdsFor('goblet-squat')).toEqual([
      'dumbbell-squat',
      'dumbbell-sumo-squat',
      'bodyweight-squat',
      'sumo-squat',
      'wall-sit',
    ]);
  });

  it('omits exercises that are already in the workout', () => {
    expect(findIdsFor('goblet-squat', { workoutExerciseIds: ['dumbbell-squat'] })).not.toContain(
      'dumbbell-squat',
    );
  });

  it('omits excluded exercises', () => {
    expect(findIdsFor('goblet-squat', { excludedExerciseIds: ['sumo-squat'] })).not.toContain(
      'sumo-squat',
    );
  });

  it('omits exercises that a limitation excludes', () => {
    expect(findIdsFor('goblet-squat', { limitations: ['kneeLoad'] })).toEqual(['chair-squat']);
  });

  it('omits exercises above the level', () => {
    expect(findIdsFor('romanian-deadlift')).toEqual(['sumo-deadlift', 'good-morning']);
  });

  it.each([
    [false, false],
    [true, true],
  ])('with hasPremium %s, offering a premium exercise is %s', (hasPremium, isOffered) => {
    const alternatives = findFor('spiderman-push-up', { level: 'advanced', hasPremium });

    expect(alternatives.some((exercise) => exercise.premium)).toBe(isOffered);
  });

  it('falls back to a related pattern when the same pattern has no usable exercise', () => {
    const alternatives = findFor('overhead-press', { limitations: ['overhead'] });

    expect(new Set(alternatives.map((exercise) => exercise.movementPattern))).toEqual(
      new Set(['shoulderRaise']),
    );
  });

  it('falls back to conditioning for another group', () => {
    expect(findIdsFor('jumping-jack', { limitations: ['jumping', 'wristLoad'] })).toEqual([
      'shadow-boxing',
    ]);
  });

  it('falls back to the same group when no pattern is related', () => {
    const alternatives = findFor('calf-raise', { excludedExerciseIds: ['dumbbell-calf-raise'] });

    expect(new Set(alternatives.map((exercise) => exercise.muscleGroups[0]))).toEqual(
      new Set(['legs']),
    );
  });

  it('offers only stretches for a stretch', () => {
    expect(findIdsFor('hip-flexor-stretch')).toEqual([
      'standing-quad-stretch',
      'standing-hamstring-stretch',
    ]);
  });

  it('finds one for every strength exercise, for a free beginner with every limitation', () => {
    const exercisesWithoutAlternative = EXERCISES.filter(
      ({ id, category }) =>
        category === 'strength' && findFor(id, { limitations: STRAIN_TAGS }).length === 0,
    );

    expect(exercisesWithoutAlternative).toEqual([]);
  });
});

describe('replaceItemExercise', () => {
  const gobletSquat = getExercise('goblet-squat');
  const wallSit = getExercise('wall-sit');

  it('converts reps to seconds in proportion to the catalog defaults', () => {
    const item = { exerciseId: 'goblet-squat', reps: 15, rounds: 2 };

    expect(replaceItemExercise(item, gobletSquat, wallSit)).toEqual({
      exerciseId: 'wall-sit',
      seconds: 45,
      rounds: 2,
    });
  });

  it('gives an alternating exercise an even number of reps', () => {
    const item = { exerciseId: 'goblet-squat', reps: 11, rounds: 3 };

    expect(
      replaceItemExercise(item, getExercise('goblet-squat'), getExercise('reverse-lunge')).reps,
    ).toBe(12);
  });

  it('converts seconds to reps', () => {
    const item = { exerciseId: 'wall-sit', seconds: 60, rounds: 3 };

    expect(replaceItemExercise(item, wallSit, gobletSquat).reps).toBe(20);
  });

  it('raises the result to the minimum of 5 seconds', () => {
    const item = { exerciseId: 'goblet-squat', reps: 1, rounds: 3 };

    expect(replaceItemExercise(item, gobletSquat, wallSit).seconds).toBe(5);
  });

  it('caps the result at 200 reps', () => {
    const item = { exerciseId: 'goblet-squat', reps: 200, rounds: 3 };

    expect(replaceItemExercise(item, gobletSquat, getExercise('bodyweight-squat')).reps).toBe(200);
  });
});
