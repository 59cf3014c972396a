import { buildSession } from '@/test/builders';

import { getHealthInterval, getHealthQueue } from './health-queue';

const SETTINGS = { healthSync: true, healthSyncEnabledAt: '2027-01-10T12:00:00.000Z' };

test('queues an unsynced Session that ended after sync was turned on', () => {
  const session = buildSession();

  expect(getHealthQueue([session], SETTINGS)).toEqual([session]);
});

test.each([{ syncedToHealth: true }, { localDate: '2027-01-10' }, { durationSec: 0 }])(
  'does not queue a Session with %j',
  (overrides) => {
    expect(getHealthQueue([buildSession(overrides)], SETTINGS)).toEqual([]);
  },
);

test('queues nothing while sync is off', () => {
  expect(getHealthQueue([buildSession()], { ...SETTINGS, healthSync: false })).toEqual([]);
});

test('excludes an 8 h pause from the interval', () => {
  const session = buildSession({ endedAt: '2027-01-11T15:10:00.000Z', durationSec: 600 });

  expect(getHealthInterval(session).startDate.toISOString()).toBe('2027-01-11T15:00:00.000Z');
});
