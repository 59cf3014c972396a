import { roundToTenth } from './units';

export type BmiCategory = 'underweight' | 'normal' | 'overweight' | 'obese';

/** The lowest BMI of each category above underweight. */
export const BMI_THRESHOLDS = { normal: 18.5, overweight: 25, obese: 30 } as const;

/** Rounded to one decimal, so that the category always agrees with the number on screen. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundToTenth(weightKg / (heightCm / 100) ** 2);
}

export function classifyBmi(bmi: number): BmiCategory {
  if (bmi >= BMI_THRESHOLDS.obese) return 'obese';
  if (bmi >= BMI_THRESHOLDS.overweight) return 'overweight';
  if (bmi >= BMI_THRESHOLDS.normal) return 'normal';
  return 'underweight';
}
