import type { CollectionName } from '@/lib/domain/user-data';
import { COLLECTION_NAMES } from '@/lib/store/persistence/generation';
import {
  buildPlan,
  buildPremiumEntitlement,
  buildProfile,
  buildRoutine,
  buildSession,
  buildSettings,
  buildWeightEntry,
} from '@/test/builders';
import { createSeededStorage, launchStore } from '@/test/launch-store';

import { buildLargeSessions } from './large-sessions';

const DATA = {
  sessions: [buildSession({ id: 'stored' })],
  plans: [buildPlan({ currentDay: 6 })],
  routines: [buildRoutine()],
  weightEntries: [buildWeightEntry()],
  settings: buildSettings({ restSec: 45 }),
  entitlement: buildPremiumEntitlement(),
  checkpoint: null,
  profile: buildProfile(),
};

const getKey = (name: CollectionName) => `pairlift/1/${name}`;

beforeEach(() => jest.useRealTimers());

describe.each(COLLECTION_NAMES)('the %s key', (name) => {
  const { [name]: _damagedCollection, ...otherCollections } = DATA;

  it('when corrupt returns to Onboarding with every other collection intact', async () => {
    const storage = await createSeededStorage(DATA);
    storage.values.set(getKey(name), '{"version":1,"da');

    const store = await launchStore(storage);

    expect(store.getState()).toMatchObject({ ...otherCollections, needsOnboarding: true });
  });

  it('when corrupt is copied to quarantine', async () => {
    const storage = await createSeededStorage(DATA);
    storage.values.set(getKey(name), 'not JSON');

    await launchStore(storage);

    const holders = [...storage.values].filter(([, text]) => text === 'not JSON');
    expect(holders.map(([key]) => key)).toEqual([expect.stringContaining('#quarantine')]);
  });

  it('when unreadable returns to Onboarding with every other collection intact', async () => {
    const storage = await createSeededStorage(DATA);
    storage.unreadableKeys.add(getKey(name));

    const store = await launchStore(storage);

    expect(store.getState()).toMatchObject({ ...otherCollections, needsOnboarding: true });
  });

  it('when unreadable once is whole at the next launch', async () => {
    const storage = await createSeededStorage(DATA);
    storage.unreadableKeys.add(getKey(name));
    await (await launchStore(storage)).repository.save(COLLECTION_NAMES);

    const store = await launchStore(storage.clone());

    expect(store.getState()).toMatchObject({ ...DATA, needsOnboarding: false });
  });
});

it('merges a Session saved while the Sessions key was unreadable', async () => {
  const storage = await createSeededStorage(DATA);
  storage.unreadableKeys.add(getKey('sessions'));
  const firstLaunch = await launchStore(storage);
  firstLaunch.update({ sessions: [buildSession({ id: 'new', localDate: '2027-01-12' })] });
  await firstLaunch.repository.save();

  const { sessions } = (await launchStore(storage.clone())).getState();

  expect(sessions.map(({ id }) => id)).toEqual(['stored', 'new']);
});

it('keeps the Profile when Onboarding was skipped while its key was unreadable', async () => {
  const storage = await createSeededStorage(DATA);
  storage.unreadableKeys.add(getKey('profile'));
  const firstLaunch = await launchStore(storage);
  firstLaunch.update({ profile: buildProfile({ heightCm: null, complete: false }) });
  await firstLaunch.repository.save();

  const store = await launchStore(storage.clone());

  expect(store.getState().profile).toMatchObject({ heightCm: 180, complete: true });
});

it('never overwrites a newer format version', async () => {
  const storage = await createSeededStorage(DATA);
  storage.values.set(getKey('routines'), '{"version":2,"data":"future"}');
  const store = await launchStore(storage);

  store.update({ routines: [buildRoutine()] });
  await store.repository.save();

  expect(storage.values.get(getKey('routines'))).toBe('{"version":2,"data":"future"}');
});

it('keeps the valid records beside an invalid one', async () => {
  const storage = await createSeededStorage(DATA);
  storage.values.set(
    getKey('sessions'),
    JSON.stringify({ version: 1, data: [{ id: 7 }, ...DATA.sessions] }),
  );

  const store = await launchStore(storage);

  expect(store.getState()).toMatchObject({ sessions: DATA.sessions, needsOnboarding: false });
});

it('resets only the invalid field of the settings', async () => {
  const storage = await createSeededStorage(DATA);
  storage.values.set(
    getKey('settings'),
    JSON.stringify({ version: 1, data: { ...DATA.settings, speed: 9 } }),
  );

  const store = await launchStore(storage);

  expect(store.getState().settings).toMatchObject({ speed: 1, restSec: 45 });
});

describe('archived Sessions', () => {
  const sessions = buildLargeSessions(400);

  it('load whole although they exceed the size that Android can read', async () => {
    const store = await launchStore(await createSeededStorage({ ...DATA, sessions }));
    expect(store.getState().sessions).toEqual(sessions);
  });

  it('stay deleted after a relaunch', async () => {
    const storage = await createSeededStorage({ ...DATA, sessions });
    const firstLaunch = await launchStore(storage);
    firstLaunch.update({ sessions: firstLaunch.getState().sessions.slice(1) });
    await firstLaunch.repository.save();

    const store = await launchStore(storage.clone());

    expect(store.getState().sessions[0].id).toBe('large-1');
  });

  it('survive a save made while their archive is unreadable', async () => {
    const storage = await createSeededStorage({ ...DATA, sessions });
    storage.unreadableKeys.add('pairlift/1/sessions/archive/2');
    await (await launchStore(storage)).repository.save(['sessions']);

    const store = await launchStore(storage.clone());

    expect(store.getState().sessions).toHaveLength(400);
  });

  it('report a corrupt archive without returning to Onboarding', async () => {
    const storage = await createSeededStorage({ ...DATA, sessions });
    storage.values.set('pairlift/1/sessions/archive/2', '{');

    const store = await launchStore(storage);

    expect(store.getState()).toMatchObject({
      needsOnboarding: false,
      storageIssues: [{ collection: 'sessions', fault: 'corrupt' }],
    });
  });
});
