export const AXIS_SECTION_COUNT = 4;

const STEP_FACTORS = [1, 2, 3, 5];

/** A value axis of `AXIS_SECTION_COUNT` sections, each `step` high, that starts at `min`. */
export interface ValueAxis {
  min: number;
  step: number;
}

/** Returns the smallest whole step in the sequence 1, 2, 3, 5, 10, 20, … that `isLargeEnough`. */
function findStep(isLargeEnough: (step: number) => boolean): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const step = STEP_FACTORS.map((factor) => factor * magnitude).find(isLargeEnough);
    if (step !== undefined) return step;
  }
}

export function createBarAxis(maxValue: number): ValueAxis {
  return { min: 0, step: findStep((step) => step * AXIS_SECTION_COUNT >= maxValue) };
}

/** Centres `minValue..maxValue` on an axis with round, non-negative labels. */
export function createLineAxis(minValue: number, maxValue: number): ValueAxis {
  const getAxisMin = (step: number): number => {
    const centredMin = (minValue + maxValue - step * AXIS_SECTION_COUNT) / 2;
    return Math.max(0, Math.round(centredMin / step) * step);
  };
  const step = findStep((candidate) => {
    const min = getAxisMin(candidate);
    // A point on the bottom edge would lose half of its dot.
    const clearsBottom = min < minValue || min === 0;
    return clearsBottom && min + candidate * AXIS_SECTION_COUNT >= maxValue;
  });
  return { min: getAxisMin(step), step };
}
