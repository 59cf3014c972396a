import { calculateYearlySavingPercent } from './pricing';

test.each([
  [4.99, 29.99, 49],
  [500, 3000, 50],
  [5, 70, 0],
  [0, 0, 0],
])('monthly %d and yearly %d save %d percent', (monthlyPrice, yearlyPrice, expected) => {
  expect(calculateYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
});
