import type { Units } from './profile';

const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function getWeightUnit(units: Units): 'kg' | 'lb' {
  return units === 'metric' ? 'kg' : 'lb';
}

/** Returns kilograms or pounds, unrounded. */
export function convertWeightFromKg(weightKg: number, units: Units): number {
  return units === 'metric' ? weightKg : weightKg / KG_PER_POUND;
}

/** `weight` is in kilograms or pounds, according to `units`. */
export function convertWeightToKg(weight: number, units: Units): number {
  return units === 'metric' ? weight : weight * KG_PER_POUND;
}

/** Rounds half up. The epsilon corrects ties that binary floating point stores just below .5. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10 + 1e-9) / 10;
}

/** Formats the number alone, with at most one decimal, as a weight field shows it. */
export function formatWeightValue(weightKg: number, units: Units): string {
  return String(roundToTenth(convertWeightFromKg(weightKg, units)));
}

export function formatWeight(weightKg: number, units: Units): string {
  return `${formatWeightValue(weightKg, units)} ${getWeightUnit(units)}`;
}

/** Rounds to a whole inch first, so that `inches` is never 12. */
export function convertCmToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function formatHeight(heightCm: number, units: Units): string {
  if (units === 'metric') return `${roundToTenth(heightCm)} cm`;
  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}
