import { createTestClock } from '@/test/clock.fake';

import { createBundledAdSlot } from './ad-slot';

const [firstAd, secondAd, sessionAd] = [0, 1, 2].map(() => ({ Creative: () => null }));

function createAdSlot(localDate: string) {
  const ads = { home: [firstAd, secondAd], sessionComplete: [sessionAd] };
  return createBundledAdSlot(ads, { ...createTestClock(), getLocalDate: () => localDate });
}

test('shows the next ad on the next date', async () => {
  expect(await createAdSlot('2027-01-10').show('home')).toBe(firstAd);
  expect(await createAdSlot('2027-01-11').show('home')).toBe(secondAd);
});

test('shows an ad of the requested placement', async () => {
  expect(await createAdSlot('2027-01-11').show('sessionComplete')).toBe(sessionAd);
});
