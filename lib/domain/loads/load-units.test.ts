import { convertLoadToKg, formatLoad, formatVolume, getLoadUnit } from './load-units';

it('formats a pair of 40 lb dumbbells as "40 lb each"', () => {
  expect(formatLoad(convertLoadToKg(40, 'lb'), 'lb', 2)).toBe('40 lb each');
});

it('omits "each" for one dumbbell', () => {
  expect(formatLoad(11.25, 'kg', 1)).toBe('11.25 kg');
});

it('groups the thousands of a volume', () => {
  expect(formatVolume(2480.4, 'kg')).toBe('2,480 kg');
});

it('prefers the unit of the owned dumbbells to the unit of the profile', () => {
  expect(getLoadUnit({ kind: 'fixed', unit: 'lb', load: 20 }, 'metric')).toBe('lb');
});
