import { z } from 'zod';

export const MUSCLE_GROUPS = ['shoulders', 'arms', 'chest', 'back', 'abs', 'legs'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const EXERCISE_CATEGORIES = ['strength', 'warmUp', 'stretch'] as const;
export const EXERCISE_DATABASES = ['dumbbell', 'bodyweight'] as const;

/** An exercise lists the tags that apply to it; a Profile lists the tags to avoid. */
export const STRAIN_TAGS = ['jumping', 'kneeLoad', 'wristLoad', 'overhead'] as const;

const MOVEMENT_PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'hipExtension',
  'hipAbduction',
  'calfRaise',
  'horizontalPush',
  'verticalPush',
  'chestFly',
  'horizontalPull',
  'verticalPull',
  'shoulderRaise',
  'scapularControl',
  'elbowFlexion',
  'elbowExtension',
  'spinalExtension',
  'trunkFlexion',
  'trunkRotation',
  'trunkStability',
  'conditioning',
  'mobility',
] as const;

export const muscleGroupSchema = z.enum(MUSCLE_GROUPS);
export const levelSchema = z.enum(LEVELS);
export const strainTagSchema = z.enum(STRAIN_TAGS);

export const exerciseSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  name: z.string().min(1),
  aliases: z.array(z.string()),
  database: z.enum(EXERCISE_DATABASES),
  category: z.enum(EXERCISE_CATEGORIES),
  /** The primary group comes first. */
  muscleGroups: z.array(muscleGroupSchema).min(1),
  movementPattern: z.enum(MOVEMENT_PATTERNS),
  level: levelSchema,
  mode: z.enum(['reps', 'timed']),
  defaultReps: z.int().positive().optional(),
  defaultSeconds: z.int().positive().optional(),
  /** Duration of one repetition at speed 1; equals the motion's `durationSeconds`. Reps mode only. */
  secondsPerRep: z.number().positive().optional(),
  met: z.number().positive(),
  /** True when the full amount is performed on one side and then on the other. */
  isUnilateral: z.boolean(),
  /** True when the sides take turns and each side is one repetition. Reps mode only. */
  isAlternating: z.boolean().optional(),
  dumbbellCount: z.literal([0, 1, 2]),
  requiredEquipment: z.array(z.enum(['chair', 'wall'])),
  tags: z.array(strainTagSchema),
  animationKey: z.string(),
  /** Relative to the configured video base URL. */
  videoUrl: z.string().optional(),
  steps: z.array(z.string()).min(3).max(5),
  tips: z.array(z.string()).min(3),
  premium: z.boolean(),
  addedAt: z.iso.date(),
});

export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseDatabase = Exercise['database'];
export type Level = Exercise['level'];
export type MovementPattern = Exercise['movementPattern'];
export type MuscleGroup = z.infer<typeof muscleGroupSchema>;
export type StrainTag = z.infer<typeof strainTagSchema>;

/** Resolves an exercise id; domain functions receive it instead of importing the catalog. */
export type ExerciseLookup = (exerciseId: string) => Exercise;
