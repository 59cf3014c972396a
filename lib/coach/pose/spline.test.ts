import { createSpline, sampleSpline } from './spline';

function sampleAt(times: number[], values: number[], time: number): number {
  const knots = values.map((value) => Float64Array.of(value));
  const out = new Float64Array(1);
  sampleSpline(createSpline(times, knots), time, out);
  return out[0];
}

describe('sampleSpline', () => {
  test('passes through its knots', () => {
    expect(sampleAt([0, 0.3, 1], [2, 7, 4], 0.3)).toBe(7);
  });

  test('keeps a channel constant between equal knots', () => {
    expect(sampleAt([0, 1, 2, 3], [0, 5, 5, 9], 1.4)).toBe(5);
  });

  test('eases into a reversal', () => {
    expect(sampleAt([0, 1, 2], [0, 1, 0], 0.9)).toBeCloseTo(0.972);
  });

  test('keeps its speed through an intermediate knot', () => {
    expect(sampleAt([0, 1, 2, 3], [0, 1, 2, 3], 1.1)).toBeCloseTo(1.1);
  });

  test('does not overshoot after a steep rise', () => {
    expect(sampleAt([0, 0.1, 1], [0, 0.99, 1], 0.4)).toBeLessThanOrEqual(1);
  });
});
