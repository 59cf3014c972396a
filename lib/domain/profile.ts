import { z } from 'zod';

import { levelSchema, muscleGroupSchema, strainTagSchema } from './exercise';

export const GENDERS = ['male', 'female'] as const;
export const GOALS = ['loseWeight', 'buildMuscle', 'gainStrength'] as const;
export const HEIGHT_CM_RANGE = { min: 100, max: 250 } as const;

export const genderSchema = z.enum(GENDERS);
const unitsSchema = z.enum(['metric', 'imperial']);

export const profileSchema = z.object({
  id: z.string(),
  gender: genderSchema,
  goal: z.enum(GOALS),
  level: levelSchema,
  /** Empty means full body. */
  focusAreas: z.array(muscleGroupSchema),
  /** Exercises that carry any of these tags are never chosen for the user. */
  limitations: z.array(strainTagSchema),
  heightCm: z.number().min(HEIGHT_CM_RANGE.min).max(HEIGHT_CM_RANGE.max).nullable(),
  units: unitsSchema,
  birthYear: z.int().optional(),
  complete: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Gender = Profile['gender'];
export type Goal = Profile['goal'];
export type Units = Profile['units'];

/** The fields of a Profile that the user chooses. */
export type ProfileAnswers = Omit<Profile, 'id' | 'complete' | 'createdAt'>;

export const DEFAULT_PROFILE_ANSWERS: ProfileAnswers = {
  gender: 'male',
  goal: 'buildMuscle',
  level: 'beginner',
  focusAreas: [],
  limitations: [],
  heightCm: null,
  units: 'metric',
};
