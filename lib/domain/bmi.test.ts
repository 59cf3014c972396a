import { calculateBmi, classifyBmi } from './bmi';

describe('calculateBmi', () => {
  it('returns 24.7 for 80 kg at 180 cm', () => {
    expect(calculateBmi(80, 180)).toBe(24.7);
  });

  it('rounds an exact tie up', () => {
    expect(calculateBmi(73.8, 200)).toBe(18.5);
  });

  it('rounds 80.9 kg at 180 cm to 25.0, which is overweight', () => {
    const bmi = calculateBmi(80.9, 180);

    expect([bmi, classifyBmi(bmi)]).toEqual([25, 'overweight']);
  });
});

describe('classifyBmi', () => {
  it.each([
    [18.4, 'underweight'],
    [18.5, 'normal'],
    [24.9, 'normal'],
    [25, 'overweight'],
    [29.9, 'overweight'],
    [30, 'obese'],
  ])('classifies %d as %s', (bmi, expected) => {
    expect(classifyBmi(bmi)).toBe(expected);
  });
});
