import type { Exercise } from '../exercise';
import type { Units } from '../profile';
import type { OwnedDumbbells } from '../settings';
import { convertWeightFromKg, convertWeightToKg, getWeightUnit } from '../units';

export type LoadUnit = OwnedDumbbells['unit'];

const UNITS_BY_LOAD_UNIT: Record<LoadUnit, Units> = { kg: 'metric', lb: 'imperial' };

/** Loads are shown in the unit printed on the user's dumbbells, when that is known. */
export function getLoadUnit(ownedDumbbells: OwnedDumbbells | undefined, units: Units): LoadUnit {
  return ownedDumbbells?.unit ?? getWeightUnit(units);
}

export function convertLoadToKg(load: number, unit: LoadUnit): number {
  return convertWeightToKg(load, UNITS_BY_LOAD_UNIT[unit]);
}

/** Rounds to two decimals, which keeps a 1.25 kg step exact. */
export function convertLoadFromKg(loadKg: number, unit: LoadUnit): number {
  return Math.round(convertWeightFromKg(loadKg, UNITS_BY_LOAD_UNIT[unit]) * 100) / 100;
}

/** `40 lb each` for a pair; `40 lb` for one dumbbell. */
export function formatLoad(
  loadKg: number,
  unit: LoadUnit,
  dumbbellCount: Exercise['dumbbellCount'] = 2,
): string {
  const load = `${convertLoadFromKg(loadKg, unit)} ${unit}`;
  return dumbbellCount === 2 ? `${load} each` : load;
}

export function formatVolume(volumeKg: number, unit: LoadUnit): string {
  return `${Math.round(convertLoadFromKg(volumeKg, unit)).toLocaleString('en-US')} ${unit}`;
}
