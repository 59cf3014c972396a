import { EXERCISES, getExercise } from '@/lib/catalog/exercises';

import type { Exercise } from './exercise';
import { createSearchIndex, searchExercises, type ExerciseFilters } from './exercise-search';

const NO_FILTERS: ExerciseFilters = {
  query: '',
  database: 'bodyweight',
  muscleGroup: null,
  levels: [],
  categories: [],
};

function buildExercise(name: string, overrides: Partial<Exercise> = {}): Exercise {
  return { ...getExercise('push-up'), name, aliases: [], muscleGroups: ['chest'], ...overrides };
}

function searchNames(exercises: readonly Exercise[], filters: Partial<ExerciseFilters>): string[] {
  return searchExercises(createSearchIndex(exercises), { ...NO_FILTERS, ...filters }).map(
    ({ name }) => name,
  );
}

describe('query', () => {
  test.each([
    ['case', 'PLANK', 'Plank'],
    ['accents in the query', 'plié squat', 'Plie Squat'],
    ['accents in the name', 'plie', 'Plié Squat'],
    ['a missing hyphen', 'pushup', 'Knee Push-Up'],
    ['a space for a hyphen', 'push up', 'Push-Up'],
    ['an extra space', 'dead lift', 'Deadlift'],
    ['an apostrophe', 'childs pose', "Child's Pose"],
    ['a typographic apostrophe', 'child’s', "Child's Pose"],
    ['word order', 'curl hammer', 'Hammer Curl'],
    ['surrounding whitespace', '  plank ', 'Plank'],
    ['an unfinished word', 'roman dead', 'Romanian Deadlift'],
    ['a plural in -s', 'lunges', 'Reverse Lunge'],
    ['a plural in -es', 'crunches', 'Crunch'],
    ['a plural in -sses', 'presses', 'Floor Press'],
    ['a plural in -ies', 'flies', 'Floor Fly'],
    ['a plural in -yes', 'flyes', 'Floor Fly'],
    ['a plural in -ves', 'calves', 'Calf Raise'],
    ['a plural in the name', 'bicep curl', 'Biceps Curl'],
  ])('ignores %s', (_, query, name) => {
    expect(searchNames([buildExercise(name), buildExercise('Other')], { query })).toEqual([name]);
  });

  test('requires every word', () => {
    expect(searchNames([buildExercise('Hammer Curl')], { query: 'hammer press' })).toEqual([]);
  });

  test('does not match inside a word', () => {
    expect(searchNames([buildExercise('Narrow Squat')], { query: 'row' })).toEqual([]);
  });

  test('matches nothing for text in another script', () => {
    expect(searchNames([buildExercise('Plank')], { query: 'планка' })).toEqual([]);
  });

  test('combines a name with a muscle group', () => {
    expect(searchNames([buildExercise('Floor Fly')], { query: 'chest fly' })).toEqual([
      'Floor Fly',
    ]);
  });

  test('ranks the whole phrase, then names, then aliases, then muscle groups', () => {
    const exercises = [
      buildExercise('A Fly'),
      buildExercise('B Squeeze', { aliases: ['chest squeeze'] }),
      buildExercise('C Chest Press'),
      buildExercise('D Opener', { aliases: ['chest'] }),
    ];

    expect(searchNames(exercises, { query: 'chest' })).toEqual([
      'D Opener',
      'C Chest Press',
      'B Squeeze',
      'A Fly',
    ]);
  });

  test.each([
    ['pushups', 'bodyweight', 'Push-Up'],
    ['sit ups', 'bodyweight', 'Sit-Up'],
    ['RDL', 'dumbbell', 'Romanian Deadlift'],
    ['bicep curl', 'dumbbell', 'Dumbbell Biceps Curl'],
    ['db hammer curls', 'dumbbell', 'Hammer Curl'],
    ['skullcrushers', 'dumbbell', 'Skull Crusher'],
  ] as const)('lists the expected catalog exercise first for "%s"', (query, database, name) => {
    expect(searchNames(EXERCISES, { query, database })[0]).toBe(name);
  });
});

describe('filters', () => {
  test('excludes the other database', () => {
    const exercises = [buildExercise('A', { database: 'dumbbell' }), buildExercise('B')];

    expect(searchNames(exercises, { database: 'bodyweight' })).toEqual(['B']);
  });

  test('lists primary before secondary matches of the muscle group', () => {
    const exercises = [
      buildExercise('A', { muscleGroups: ['back', 'legs'] }),
      buildExercise('B', { muscleGroups: ['legs'] }),
      buildExercise('C', { muscleGroups: ['back'] }),
    ];

    expect(searchNames(exercises, { muscleGroup: 'legs' })).toEqual(['B', 'A']);
  });

  test('keeps any of the chosen levels', () => {
    const exercises = [
      buildExercise('A', { level: 'beginner' }),
      buildExercise('B', { level: 'intermediate' }),
      buildExercise('C', { level: 'advanced' }),
    ];

    expect(searchNames(exercises, { levels: ['beginner', 'advanced'] })).toEqual(['A', 'C']);
  });

  test('keeps the chosen category', () => {
    const exercises = [buildExercise('A', { category: 'stretch' }), buildExercise('B')];

    expect(searchNames(exercises, { categories: ['stretch'] })).toEqual(['A']);
  });

  test('sorts by name without filters', () => {
    expect(searchNames([buildExercise('B'), buildExercise('A')], {})).toEqual(['A', 'B']);
  });
});
