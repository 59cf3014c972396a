/** User-facing names, keyed by the enum values of lib/domain. */

export const MUSCLE_GROUP_LABELS = {
  shoulders: 'Shoulders',
  arms: 'Arms',
  chest: 'Chest',
  back: 'Back',
  abs: 'Abs',
  legs: 'Legs',
} as const;

export const LEVEL_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
} as const;

export const GOAL_LABELS = {
  loseWeight: 'Lose weight',
  buildMuscle: 'Build muscle',
  gainStrength: 'Gain strength',
} as const;

export const GENDER_LABELS = { male: 'Male', female: 'Female' } as const;

export const DATABASE_LABELS = { dumbbell: 'Dumbbell', bodyweight: 'Bodyweight' } as const;

export const LIMITATION_LABELS = {
  jumping: 'No jumping',
  kneeLoad: 'Easy on knees',
  wristLoad: 'Easy on wrists',
  overhead: 'Nothing overhead',
} as const;

export const BMI_CATEGORY_LABELS = {
  underweight: 'Underweight',
  normal: 'Normal',
  overweight: 'Overweight',
  obese: 'Obese',
} as const;

/** Rounds and groups thousands: `12,345`. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `1 day` and `3,650 days`; pass `plural` for an irregular noun. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
