import {
  formatHeightInput,
  type HeightInput,
  isHeightInputEmpty,
  type MeasurementResult,
  parseHeightInput,
  parseWeightInput,
} from './measurement-input';
import type { ProfileAnswers, Units } from './profile';
import { formatWeightValue } from './units';

/**
 * The state of a profile form. `heightCm` and `weightKg` are the exact values that the text was
 * last formatted from, so that switching units back and forth accumulates no rounding error.
 */
export interface ProfileDraft extends ProfileAnswers {
  heightInput: HeightInput;
  weightKg: number | null;
  weightText: string;
}

/** A valid form. A measurement that was left empty is null. */
export interface ProfileSubmission {
  answers: ProfileAnswers;
  weightKg: number | null;
}

export function createProfileDraft(answers: ProfileAnswers, weightKg: number | null): ProfileDraft {
  const { gender, goal, level, focusAreas, limitations, heightCm, units } = answers;
  return {
    gender,
    goal,
    level,
    focusAreas,
    limitations,
    units,
    heightCm,
    heightInput: formatHeightInput(heightCm),
    weightKg,
    weightText: weightKg === null ? '' : formatWeightValue(weightKg, units),
  };
}

export function setDraftHeight(draft: ProfileDraft, heightCm: number | null): ProfileDraft {
  return { ...draft, heightCm, heightInput: formatHeightInput(heightCm) };
}

export function setDraftWeight(draft: ProfileDraft, weightKg: number | null): ProfileDraft {
  const weightText = weightKg === null ? '' : formatWeightValue(weightKg, draft.units);
  return { ...draft, weightKg, weightText };
}

export function parseDraftHeight(draft: ProfileDraft): MeasurementResult {
  return parseHeightInput(draft.heightInput, draft.units, draft.heightCm);
}

export function parseDraftWeight(draft: ProfileDraft): MeasurementResult {
  return parseWeightInput(draft.weightText, draft.units, draft.weightKg);
}

/** Converts the measurements that are valid; other text stays as typed. */
export function setDraftUnits(draft: ProfileDraft, units: Units): ProfileDraft {
  const height = parseDraftHeight(draft);
  const weight = parseDraftWeight(draft);
  let converted = { ...draft, units };
  if (height.isValid) converted = setDraftHeight(converted, height.value);
  if (isHeightInputEmpty(draft.heightInput, draft.units))
    converted = setDraftHeight(converted, null);
  if (weight.isValid) converted = setDraftWeight(converted, weight.value);
  return converted;
}

/** An empty measurement is not an error. */
export function getDraftErrors(draft: ProfileDraft): { height?: string; weight?: string } {
  const height = parseDraftHeight(draft);
  const weight = parseDraftWeight(draft);
  const isHeightEmpty = isHeightInputEmpty(draft.heightInput, draft.units);
  return {
    height: height.isValid || isHeightEmpty ? undefined : height.error,
    weight: weight.isValid || draft.weightText.trim() === '' ? undefined : weight.error,
  };
}

/** The caller checks `getDraftErrors` first: an invalid measurement becomes null. */
export function createSubmission(draft: ProfileDraft): ProfileSubmission {
  const { gender, goal, level, focusAreas, limitations, units } = draft;
  const height = parseDraftHeight(draft);
  const weight = parseDraftWeight(draft);
  const heightCm = height.isValid ? height.value : null;
  return {
    answers: { gender, goal, level, focusAreas, limitations, units, heightCm },
    weightKg: weight.isValid ? weight.value : null,
  };
}

function haveSameMembers(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((member) => right.includes(member));
}

/** True when the two would generate the same plan. */
export function haveSamePlanInputs(left: ProfileAnswers, right: ProfileAnswers): boolean {
  return (
    left.gender === right.gender &&
    left.goal === right.goal &&
    left.level === right.level &&
    haveSameMembers(left.focusAreas, right.focusAreas) &&
    haveSameMembers(left.limitations, right.limitations)
  );
}
