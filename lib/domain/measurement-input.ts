import { HEIGHT_CM_RANGE, type Units } from './profile';
import {
  CM_PER_INCH,
  convertCmToFeetAndInches,
  convertWeightFromKg,
  convertWeightToKg,
  formatHeight,
  formatWeightValue,
  getWeightUnit,
  INCHES_PER_FOOT,
  roundToTenth,
} from './units';
import { WEIGHT_KG_RANGE } from './weight-entry';

/** `value` is metric; `error` is a message for the user, in the user's units. */
export type MeasurementResult =
  { isValid: true; value: number } | { isValid: false; error: string };

/** The text of the height fields: `centimetres` in metric, `feet` and `inches` in imperial. */
export interface HeightInput {
  centimetres: string;
  feet: string;
  inches: string;
}

interface NumberRange {
  min: number;
  max: number;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

export const HEIGHT_INCH_RANGE: NumberRange = {
  min: Math.ceil(HEIGHT_CM_RANGE.min / CM_PER_INCH),
  max: Math.floor(HEIGHT_CM_RANGE.max / CM_PER_INCH),
};

function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

/** Accepts a decimal point or comma and surrounding whitespace; returns null for any other text. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** The limits are rounded inward to a tenth, so that both are themselves valid. */
export function getWeightRange(units: Units): NumberRange {
  return {
    min: Math.ceil(convertWeightFromKg(WEIGHT_KG_RANGE.min, units) * 10) / 10,
    max: Math.floor(convertWeightFromKg(WEIGHT_KG_RANGE.max, units) * 10) / 10,
  };
}

/** Text that still shows `storedKg` yields `storedKg` itself, so display rounding is never saved. */
export function parseWeightInput(
  text: string,
  units: Units,
  storedKg: number | null = null,
): MeasurementResult {
  const weight = parseDecimalInput(text);
  if (storedKg !== null && weight === Number(formatWeightValue(storedKg, units))) {
    return { isValid: true, value: storedKg };
  }

  const weightKg = weight === null ? null : convertWeightToKg(weight, units);
  if (weightKg !== null && isInRange(weightKg, WEIGHT_KG_RANGE)) {
    return { isValid: true, value: weightKg };
  }

  const { min, max } = getWeightRange(units);
  return {
    isValid: false,
    error: `Enter a weight between ${min} and ${max} ${getWeightUnit(units)}`,
  };
}

export function formatHeightInput(heightCm: number | null): HeightInput {
  if (heightCm === null) return { centimetres: '', feet: '', inches: '' };
  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return {
    centimetres: String(roundToTenth(heightCm)),
    feet: String(feet),
    inches: String(inches),
  };
}

export function isHeightInputEmpty(input: HeightInput, units: Units): boolean {
  return (units === 'metric' ? input.centimetres : input.feet + input.inches).trim() === '';
}

/** Returns centimetres without checking the range. An empty inches field counts as 0. */
function convertHeightInputToCm(input: HeightInput, units: Units): number | null {
  if (units === 'metric') return parseDecimalInput(input.centimetres);

  const feet = parseDecimalInput(input.feet);
  const inches = input.inches.trim() === '' ? 0 : parseDecimalInput(input.inches);
  if (feet === null || inches === null) return null;
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Text that still shows `storedCm` yields `storedCm` itself, so display rounding is never saved. */
export function parseHeightInput(
  input: HeightInput,
  units: Units,
  storedCm: number | null = null,
): MeasurementResult {
  const heightCm = convertHeightInputToCm(input, units);
  if (
    storedCm !== null &&
    heightCm === convertHeightInputToCm(formatHeightInput(storedCm), units)
  ) {
    return { isValid: true, value: storedCm };
  }
  if (heightCm !== null && isInRange(heightCm, HEIGHT_CM_RANGE)) {
    return { isValid: true, value: heightCm };
  }

  const rangeText =
    units === 'metric'
      ? `${HEIGHT_CM_RANGE.min} and ${HEIGHT_CM_RANGE.max} cm`
      : `${formatHeight(HEIGHT_INCH_RANGE.min * CM_PER_INCH, units)} and ${formatHeight(HEIGHT_INCH_RANGE.max * CM_PER_INCH, units)}`;
  return { isValid: false, error: `Enter a height between ${rangeText}` };
}
