import {
  type Exercise,
  EXERCISE_DATABASES,
  exerciseSchema,
  MUSCLE_GROUPS,
} from '@/lib/domain/exercise';

import { EXERCISES, findExercise, getExercise, isNewExercise } from './exercises';

function findIds(predicate: (exercise: Exercise) => boolean): string[] {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

function getShare(predicate: (exercise: Exercise) => boolean): number {
  return findIds(predicate).length / EXERCISES.length;
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the exercise catalog', () => {
  it('matches exerciseSchema', () => {
    expect(exerciseSchema.array().safeParse(EXERCISES).error).toBeUndefined();
  });

  it('has at least 240 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(240);
  });

  it.each(['id', 'name'] as const)('has no duplicate %s', (field) => {
    expect(findDuplicates(EXERCISES.map((exercise) => exercise[field]))).toEqual([]);
  });

  it.each(['steps', 'tips'] as const)('has no two exercises with the same %s', (field) => {
    expect(findDuplicates(EXERCISES.map((exercise) => exercise[field].join()))).toEqual([]);
  });

  it('needs only dumbbells and the floor for at least 85% of exercises', () => {
    expect(getShare((exercise) => exercise.requiredEquipment.length === 0)).toBeGreaterThanOrEqual(
      0.85,
    );
  });

  it('marks about a fifth of the exercises as premium', () => {
    expect(getShare((exercise) => exercise.premium)).toBeCloseTo(0.2, 1);
  });

  it('has at least 20 warm-ups and stretches', () => {
    expect(findIds(({ category }) => category !== 'strength').length).toBeGreaterThanOrEqual(20);
  });

  it('marks only a few exercises as new at launch', () => {
    expect(getShare((exercise) => isNewExercise(exercise, '2027-01-11'))).toBeLessThan(0.05);
  });
});

describe.each(EXERCISE_DATABASES)('the %s database', (database) => {
  const exercises = EXERCISES.filter((exercise) => exercise.database === database);

  it('has at least 110 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(110);
  });

  describe.each(MUSCLE_GROUPS)('for the primary group %s', (group) => {
    const groupExercises = exercises.filter(({ muscleGroups }) => muscleGroups[0] === group);

    it('has at least 10 exercises', () => {
      expect(groupExercises.length).toBeGreaterThanOrEqual(10);
    });

    it('has more than one level', () => {
      expect(new Set(groupExercises.map(({ level }) => level)).size).toBeGreaterThan(1);
    });
  });
});

describe('every exercise', () => {
  const rules: [title: string, rule: (exercise: Exercise) => boolean][] = [
    ['uses its id as animationKey', ({ id, animationKey }) => animationKey === id],
    ['names its video after its id', ({ id, videoUrl }) => videoUrl === `${id}.mp4`],
    [
      'holds dumbbells exactly when it is in the dumbbell database',
      ({ database, dumbbellCount }) => (database === 'dumbbell') === dumbbellCount > 0,
    ],
    [
      'defines the default amount of its mode',
      ({ mode, defaultReps, defaultSeconds }) =>
        (mode === 'reps' ? defaultReps : defaultSeconds) !== undefined,
    ],
    [
      'defines secondsPerRep exactly in reps mode',
      ({ mode, secondsPerRep }) => (mode === 'reps') === (secondsPerRep !== undefined),
    ],
    [
      'lists no muscle group twice',
      ({ muscleGroups }) => findDuplicates(muscleGroups).length === 0,
    ],
    ['has a breathing tip', ({ tips }) => tips.some((tip) => /breath/i.test(tip))],
    ['has a tip on the common mistake', ({ tips }) => tips.some((tip) => tip.startsWith('Don’t'))],
    ['keeps each tip within 72 characters', ({ tips }) => tips.every((tip) => tip.length <= 72)],
    [
      'declares the chair that its steps mention',
      ({ steps, requiredEquipment }) =>
        /\bchair\b/.test(steps.join()) === requiredEquipment.includes('chair'),
    ],
    [
      'declares the wall that its steps mention',
      ({ steps, requiredEquipment }) =>
        /\bwall\b/.test(steps.join()) === requiredEquipment.includes('wall'),
    ],
    [
      'has the overhead tag when its steps go overhead',
      ({ steps, tags }) => !steps.join().includes('overhead') || tags.includes('overhead'),
    ],
    [
      'is free, timed and for beginners when it is a warm-up or stretch',
      ({ category, premium, mode, level }) =>
        category === 'strength' || (!premium && mode === 'timed' && level === 'beginner'),
    ],
  ];

  it.each(rules)('%s', (_title, rule) => {
    expect(findIds((exercise) => !rule(exercise))).toEqual([]);
  });
});

describe('getExercise', () => {
  it('returns the exercise with the id', () => {
    expect(getExercise('push-up').name).toBe('Push-Up');
  });

  it('throws for an unknown id', () => {
    expect(() => getExercise('barbell-squat')).toThrow('received "barbell-squat"');
  });
});

describe('findExercise', () => {
  it('returns undefined for an unknown id', () => {
    expect(findExercise('barbell-squat')).toBeUndefined();
  });
});

describe('isNewExercise', () => {
  const exercise = { ...getExercise('push-up'), addedAt: '2027-01-05' };

  it('is true 29 days after addedAt', () => {
    expect(isNewExercise(exercise, '2027-02-03')).toBe(true);
  });

  it('is false 30 days after addedAt', () => {
    expect(isNewExercise(exercise, '2027-02-04')).toBe(false);
  });
});
