import fc from 'fast-check';

import {
  formatHeightInput,
  type HeightInput,
  parseDecimalInput,
  parseHeightInput,
  parseWeightInput,
} from './measurement-input';
import { formatWeightValue } from './units';

const unitsArbitrary = fc.constantFrom('metric' as const, 'imperial' as const);

function buildHeightInput(overrides: Partial<HeightInput>): HeightInput {
  return { centimetres: '', feet: '', inches: '', ...overrides };
}

describe('parseDecimalInput', () => {
  it.each(['93,5', '93.5', ' 93.5 '])('parses "%s" as 93.5', (text) => {
    expect(parseDecimalInput(text)).toBe(93.5);
  });

  it.each(['9,3,5', '', '.', '-70', '7e1', '0x46', '70 kg', 'Infinity'])('rejects "%s"', (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  });
});

describe('parseWeightInput', () => {
  it.each(['25', '300'])('accepts %s kg', (text) => {
    expect(parseWeightInput(text, 'metric').isValid).toBe(true);
  });

  it.each(['24.9', '300.1', '9,3,5'])('rejects %s kg with a message in kg', (text) => {
    expect(parseWeightInput(text, 'metric')).toEqual({
      isValid: false,
      error: 'Enter a weight between 25 and 300 kg',
    });
  });

  it.each(['55.2', '661.3'])('accepts %s lb', (text) => {
    expect(parseWeightInput(text, 'imperial').isValid).toBe(true);
  });

  it.each(['55.1', '661.4'])('rejects %s lb with a message in lb', (text) => {
    expect(parseWeightInput(text, 'imperial')).toEqual({
      isValid: false,
      error: 'Enter a weight between 55.2 and 661.3 lb',
    });
  });

  it('keeps the kilograms stored for 151 lb when the field is saved unchanged in metric', () => {
    expect(parseWeightInput('68.5', 'metric', 68.49244787)).toEqual({
      isValid: true,
      value: 68.49244787,
    });
  });

  it('returns any stored weight unchanged when its text is untouched', () => {
    fc.assert(
      fc.property(fc.double({ min: 25, max: 300, noNaN: true }), unitsArbitrary, (kg, units) => {
        const result = parseWeightInput(formatWeightValue(kg, units), units, kg);
        expect(result).toEqual({ isValid: true, value: kg });
      }),
      { seed: 1 },
    );
  });
});

describe('parseHeightInput', () => {
  it.each(['100', '250'])('accepts %s cm', (centimetres) => {
    expect(parseHeightInput(buildHeightInput({ centimetres }), 'metric').isValid).toBe(true);
  });

  it.each(['99', '251', '1.80', ''])('rejects "%s" cm with a message in cm', (centimetres) => {
    expect(parseHeightInput(buildHeightInput({ centimetres }), 'metric')).toEqual({
      isValid: false,
      error: 'Enter a height between 100 and 250 cm',
    });
  });

  it('treats empty inches as 0', () => {
    expect(parseHeightInput(buildHeightInput({ feet: '6' }), 'imperial')).toEqual({
      isValid: true,
      value: 182.88,
    });
  });

  it('rejects 3 ft 3 in with a message in feet and inches', () => {
    expect(parseHeightInput(buildHeightInput({ feet: '3', inches: '3' }), 'imperial')).toEqual({
      isValid: false,
      error: 'Enter a height between 3 ft 4 in and 8 ft 2 in',
    });
  });

  it('returns any stored height unchanged when its text is untouched', () => {
    fc.assert(
      fc.property(fc.double({ min: 100, max: 250, noNaN: true }), unitsArbitrary, (cm, units) => {
        const result = parseHeightInput(formatHeightInput(cm), units, cm);
        expect(result).toEqual({ isValid: true, value: cm });
      }),
      { seed: 1 },
    );
  });
});
