import { parseDecimalInput } from './measurement-input';
import { MAX_LOADS, MIN_LOAD, MIN_LOAD_STEP, type OwnedDumbbells } from './settings';
import type { LoadUnit } from './loads/load-units';

export type DumbbellField = 'load' | 'minLoad' | 'maxLoad' | 'step';

export interface DumbbellInput extends Record<DumbbellField, string> {
  kind: OwnedDumbbells['kind'];
  unit: LoadUnit;
}

interface DumbbellResult {
  /** Absent when there are errors. */
  dumbbells?: OwnedDumbbells;
  errors: Partial<Record<DumbbellField, string>>;
}

export function formatDumbbellInput(
  dumbbells: OwnedDumbbells | undefined,
  defaultUnit: LoadUnit,
): DumbbellInput {
  const emptyFields = { load: '', minLoad: '', maxLoad: '', step: '' };
  if (!dumbbells) return { ...emptyFields, kind: 'fixed', unit: defaultUnit };
  if (dumbbells.kind === 'fixed')
    return { ...emptyFields, ...dumbbells, load: `${dumbbells.load}` };
  const { minLoad, maxLoad, step } = dumbbells;
  return {
    ...emptyFields,
    ...dumbbells,
    minLoad: `${minLoad}`,
    maxLoad: `${maxLoad}`,
    step: `${step}`,
  };
}

function parseInRange(text: string, min: number, max: number): number | null {
  const value = parseDecimalInput(text);
  return value !== null && value >= min && value <= max ? value : null;
}

export function parseDumbbellInput(input: DumbbellInput): DumbbellResult {
  const { kind, unit } = input;
  const parseLoad = (text: string): number | null => parseInRange(text, MIN_LOAD, MAX_LOADS[unit]);
  const loadError = `Enter a weight between ${MIN_LOAD} and ${MAX_LOADS[unit]} ${unit}`;

  if (kind === 'fixed') {
    const load = parseLoad(input.load);
    if (load === null) return { errors: { load: loadError } };
    return { dumbbells: { kind, unit, load }, errors: {} };
  }

  const minLoad = parseLoad(input.minLoad);
  const maxLoad = parseLoad(input.maxLoad);
  if (minLoad === null || maxLoad === null) {
    return {
      errors: {
        minLoad: minLoad === null ? loadError : undefined,
        maxLoad: maxLoad === null ? loadError : undefined,
      },
    };
  }

  const loadSpan = Number((maxLoad - minLoad).toFixed(2));
  if (loadSpan < MIN_LOAD_STEP)
    return { errors: { maxLoad: `Enter more than ${minLoad} ${unit}` } };

  const step = parseInRange(input.step, MIN_LOAD_STEP, loadSpan);
  if (step === null) {
    return { errors: { step: `Enter a step between ${MIN_LOAD_STEP} and ${loadSpan} ${unit}` } };
  }
  return { dumbbells: { kind, unit, minLoad, maxLoad, step }, errors: {} };
}
