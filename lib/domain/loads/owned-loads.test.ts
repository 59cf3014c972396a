import { convertLoadFromKg } from './load-units';
import { findLighterLoadKg, getOwnedLoadsKg } from './owned-loads';

it('lists every step of an adjustable pair in its own unit', () => {
  const loadsKg = getOwnedLoadsKg({
    kind: 'adjustable',
    unit: 'lb',
    minLoad: 5,
    maxLoad: 12.5,
    step: 2.5,
  });

  expect(loadsKg.map((loadKg) => convertLoadFromKg(loadKg, 'lb'))).toEqual([5, 7.5, 10, 12.5]);
});

it('includes a maximum that is not a whole number of steps away', () => {
  const loadsKg = getOwnedLoadsKg({
    kind: 'adjustable',
    unit: 'kg',
    minLoad: 2,
    maxLoad: 7,
    step: 2,
  });

  expect(loadsKg).toEqual([2, 4, 6, 7]);
});

it('steps down from a load that is not in the list to the nearest one', () => {
  expect(findLighterLoadKg([2, 4, 6], 5)).toBe(4);
});
