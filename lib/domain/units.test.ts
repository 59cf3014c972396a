import fc from 'fast-check';

import { convertWeightToKg, formatHeight, formatWeight, formatWeightValue } from './units';

describe('formatWeight', () => {
  it('omits a zero decimal', () => {
    expect(formatWeight(80, 'metric')).toBe('80 kg');
  });

  it('converts to pounds with one decimal', () => {
    expect(formatWeight(80, 'imperial')).toBe('176.4 lb');
  });

  it('shows any weight entered in tenths of a pound as it was entered', () => {
    fc.assert(
      fc.property(fc.integer({ min: 552, max: 6613 }), (tenths) => {
        const weightKg = convertWeightToKg(tenths / 10, 'imperial');
        expect(formatWeightValue(weightKg, 'imperial')).toBe(String(tenths / 10));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('formatHeight', () => {
  it('formats centimetres', () => {
    expect(formatHeight(180, 'metric')).toBe('180 cm');
  });

  it('formats feet and inches', () => {
    expect(formatHeight(180, 'imperial')).toBe('5 ft 11 in');
  });

  it('carries 12 rounded inches into the next foot', () => {
    expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
  });
});
