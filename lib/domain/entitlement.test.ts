import { buildPremiumEntitlement, NOW } from '@/test/builders';

import { hasPremium, NO_ENTITLEMENT } from './entitlement';

test.each([
  ['2027-01-11T09:00:00.001Z', true],
  ['2027-01-11T09:00:00.000Z', false],
  [undefined, true],
])('at 09:00 with expiresAt %s, hasPremium is %s', (expiresAt, expected) => {
  expect(hasPremium(buildPremiumEntitlement({ expiresAt }), new Date(NOW))).toBe(expected);
});

test('the default Entitlement is not premium', () => {
  expect(hasPremium(NO_ENTITLEMENT, new Date(NOW))).toBe(false);
});
