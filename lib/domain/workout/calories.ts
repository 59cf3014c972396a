import type { WeightEntry } from '../weight-entry';

export const FALLBACK_WEIGHT_KG = 70;

export function calculateKcal(met: number, weightKg: number, activeSeconds: number): number {
  return (met * weightKg * activeSeconds) / 3600;
}

/** `weightEntries` must be in ascending date order. */
export function getCalorieWeightKg(weightEntries: readonly WeightEntry[]): number {
  return weightEntries.at(-1)?.kg ?? FALLBACK_WEIGHT_KG;
}
