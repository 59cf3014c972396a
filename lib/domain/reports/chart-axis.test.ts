import { createBarAxis, createLineAxis } from './chart-axis';

describe('createBarAxis', () => {
  it.each([
    [0, 1],
    [4, 1],
    [29, 10],
    [110, 30],
    [1250, 500],
  ])('covers a maxValue of %d with a step of %d', (maxValue, expectedStep) => {
    expect(createBarAxis(maxValue)).toEqual({ min: 0, step: expectedStep });
  });
});

describe('createLineAxis', () => {
  it('centres a single value', () => {
    expect(createLineAxis(80, 80)).toEqual({ min: 78, step: 1 });
  });

  it('keeps the lowest value above the bottom edge', () => {
    expect(createLineAxis(6, 10)).toEqual({ min: 4, step: 2 });
  });

  it('never starts below zero', () => {
    expect(createLineAxis(1, 1)).toEqual({ min: 0, step: 1 });
  });

  it('covers the whole weight range in pounds', () => {
    expect(createLineAxis(55.2, 661.3)).toEqual({ min: 0, step: 200 });
  });
});
