import type { OwnedDumbbells } from '../settings';
import { convertLoadToKg, type LoadUnit } from './load-units';

/** Loads closer than this are one load that was converted between units. */
const LOAD_TOLERANCE_KG = 0.01;

/** The choices of a user who has not said which dumbbells they own. */
const COMMON_DUMBBELLS: Record<LoadUnit, OwnedDumbbells> = {
  kg: { kind: 'adjustable', unit: 'kg', minLoad: 1, maxLoad: 50, step: 1 },
  lb: { kind: 'adjustable', unit: 'lb', minLoad: 2.5, maxLoad: 110, step: 2.5 },
};

/** Negative when `leftKg` is lighter, zero when the two are the same load. */
export function compareLoads(leftKg: number, rightKg: number): number {
  return Math.abs(leftKg - rightKg) < LOAD_TOLERANCE_KG ? 0 : leftKg - rightKg;
}

/** In ascending order. `maxLoad` is included even when it is not a whole number of steps away. */
export function getOwnedLoadsKg(dumbbells: OwnedDumbbells): number[] {
  if (dumbbells.kind === 'fixed') return [convertLoadToKg(dumbbells.load, dumbbells.unit)];
  const { minLoad, maxLoad, step, unit } = dumbbells;
  const maxLoadKg = convertLoadToKg(maxLoad, unit);
  const stepCount = Math.max(0, Math.ceil((maxLoad - minLoad) / step));
  const lighterLoadsKg = Array.from({ length: stepCount }, (_, index) =>
    convertLoadToKg(minLoad + index * step, unit),
  ).filter((loadKg) => compareLoads(loadKg, maxLoadKg) < 0);
  return [...lighterLoadsKg, maxLoadKg];
}

export function getSelectableLoadsKg(
  dumbbells: OwnedDumbbells | undefined,
  unit: LoadUnit,
): number[] {
  return getOwnedLoadsKg(dumbbells ?? COMMON_DUMBBELLS[unit]);
}

/** `loadsKg` must be in ascending order. */
export function findHeavierLoadKg(loadsKg: readonly number[], loadKg: number): number | undefined {
  return loadsKg.find((candidateKg) => compareLoads(candidateKg, loadKg) > 0);
}

/** `loadsKg` must be in ascending order. */
export function findLighterLoadKg(loadsKg: readonly number[], loadKg: number): number | undefined {
  return loadsKg.filter((candidateKg) => compareLoads(candidateKg, loadKg) < 0).at(-1);
}
