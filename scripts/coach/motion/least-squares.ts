const DIFFERENCE_STEP = 5e-4;
const MAX_STEP = 0.12;
const MAX_ITERATION_COUNT = 40;
const TOLERANCE = 5e-5;

/**
 * Levenberg-Marquardt from all zeros. Variables and residuals should be of the order of meters.
 * Where several solutions exist, damping picks one near the start.
 */
export function solveLeastSquares(
  variableCount: number,
  getResiduals: (values: number[]) => number[],
): number[] {
  let values = new Array<number>(variableCount).fill(0);
  let residuals = getResiduals(values);
  let damping = 1e-3;

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const error = Math.hypot(...residuals);
    if (error < TOLERANCE || variableCount === 0) break;
    const columns = values.map((value, index) =>
      getResiduals(values.with(index, value + DIFFERENCE_STEP)).map(
        (residual, row) => (residual - residuals[row]) / DIFFERENCE_STEP,
      ),
    );

    for (; damping < 1e3; damping *= 6) {
      const step = solveDampedStep(columns, residuals, damping);
      const stepScale = Math.min(1, MAX_STEP / Math.hypot(...step));
      const candidate = values.map((value, index) => value + step[index] * stepScale);
      const candidateResiduals = getResiduals(candidate);
      if (Math.hypot(...candidateResiduals) < error) {
        [values, residuals] = [candidate, candidateResiduals];
        damping = Math.max(damping / 4, 1e-4);
        break;
      }
    }
    if (error - Math.hypot(...residuals) < TOLERANCE / 10) break;
  }
  return values;
}

/** Solves (JᵀJ + damping I) step = -Jᵀ residuals; the matrix is positive definite, so no pivoting. */
function solveDampedStep(columns: number[][], residuals: number[], damping: number): number[] {
  const rows = columns.map((column, rowIndex) => [
    ...columns.map(
      (other, index) => getDotProduct(column, other) + (index === rowIndex ? damping : 0),
    ),
    -getDotProduct(column, residuals),
  ]);
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows.filter((other) => other !== pivotRow)) {
      const factor = row[pivot] / pivotRow[pivot];
      pivotRow.forEach((value, index) => (row[index] -= factor * value));
    }
  });
  return rows.map((row, index) => row[columns.length] / row[index]);
}

function getDotProduct(a: number[], b: number[]): number {
  return a.reduce((sum, value, index) => sum + value * b[index], 0);
}
