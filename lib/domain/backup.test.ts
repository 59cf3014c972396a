import fc from 'fast-check';

import {
  buildPlan,
  buildPremiumEntitlement,
  buildProfile,
  buildRoutine,
  buildSession,
  buildSettings,
  buildWeightEntry,
  NOW,
} from '@/test/builders';

import { type BackupData, parseBackup, serializeBackup } from './backup';
import { addDays } from './local-date';
import { EMPTY_USER_DATA } from './user-data';

const CATALOG = { hasExercise: (id: string) => id !== 'unknown', hasTemplate: () => true };

const DATA: BackupData = {
  profile: buildProfile(),
  settings: buildSettings(),
  plans: [buildPlan()],
  routines: [buildRoutine({ name: 'Épaules "du" matin' })],
  weightEntries: [buildWeightEntry()],
  sessions: [buildSession(), buildSession()],
};

const serialize = (data: object) => serializeBackup({ ...EMPTY_USER_DATA, ...data }, new Date(NOW));
const TEXT = serialize(DATA);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, '\t');

it('restores exactly what was exported', () => {
  const createText = (maxLength: number) => fc.string({ unit: 'binary', minLength: 1, maxLength });
  const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const loggedSet = fc.record(
    {
      exerciseId: fc.constant('push-up'),
      reps: fc.nat(200),
      seconds: fc.nat(600),
      loadKg: createNumber(0.5, 90),
    },
    { requiredKeys: ['exerciseId'] },
  );
  const session = fc.record({
    title: createText(20),
    kcal: createNumber(0, 2000),
    status: fc.constantFrom('complete' as const, 'incomplete' as const),
    syncedToHealth: fc.boolean(),
    sets: fc.array(loggedSet),
  });
  const routineName = createText(20).filter((name) => name === name.trim());
  const getDate = (index: number) => addDays('2020-01-01', index);
  const backupData = fc.record({
    profile: fc.record({ heightCm: fc.option(createNumber(100, 250)) }).map(buildProfile),
    settings: fc.record({ restSec: fc.integer({ min: 5, max: 180 }) }).map(buildSettings),
    plans: fc.integer({ min: 1, max: 30 }).map((currentDay) => [buildPlan({ currentDay })]),
    routines: fc.array(routineName.map((name) => buildRoutine({ name }))),
    weightEntries: fc
      .array(fc.record({ kg: createNumber(25, 300), note: createText(70) }))
      .map((entries) =>
        entries.map((entry, index) => buildWeightEntry({ ...entry, date: getDate(index) })),
      ),
    sessions: fc
      .array(session)
      .map((sessions) =>
        sessions.map((fields, index) => buildSession({ ...fields, localDate: getDate(index) })),
      ),
  });

  fc.assert(
    fc.property(backupData, (data) => {
      expect(parseBackup(serialize(data), CATALOG)).toEqual({ data });
    }),
    { seed: 30 },
  );
});

it.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['tab indentation', INDENTED_TEXT],
  ['CRLF line ends', `${INDENTED_TEXT.replaceAll('\n', '\r\n')}\r\n`],
])('reads a file saved again with %s', (_description, text) => {
  expect(parseBackup(text, CATALOG)).toEqual({ data: DATA });
});

it('exports no Entitlement', () => {
  expect(serialize({ ...DATA, entitlement: buildPremiumEntitlement() })).not.toContain('premium');
});

it('ignores an Entitlement added to the file', () => {
  const file = JSON.parse(TEXT);
  file.data.entitlement = buildPremiumEntitlement();
  expect(parseBackup(JSON.stringify(file), CATALOG)).toEqual({ data: DATA });
});

it.each([
  ['empty', ' \n'],
  ['truncated', TEXT.slice(0, 500)],
  ['notBackup', 'date,kg'],
  ['notBackup', '{"name":"another app"}'],
  ['newerVersion', TEXT.replace('"version":1', '"version":2')],
  ['unknownContent', TEXT.replaceAll('push-up', 'unknown')],
])('reports the fault %s', (expectedKind, text) => {
  expect(parseBackup(text, CATALOG)).toEqual({ fault: { kind: expectedKind } });
});

it('names the collection and index of an invalid record', () => {
  const text = serialize({ ...DATA, sessions: [buildSession(), buildSession({ kcal: -1 })] });
  expect(parseBackup(text, CATALOG).fault).toEqual({
    kind: 'invalidData',
    collection: 'sessions',
    recordIndex: 1,
  });
});

it('rejects two Sessions with one id', () => {
  const text = serialize({ ...DATA, sessions: [DATA.sessions[0], DATA.sessions[0]] });
  expect(parseBackup(text, CATALOG).fault).toMatchObject({ collection: 'sessions' });
});

it('rejects a training day without items', () => {
  const text = serialize({ ...DATA, plans: [buildPlan({ items: [] })] });
  expect(parseBackup(text, CATALOG).fault).toMatchObject({ collection: 'plans' });
});

it('rejects a dumbbell step below the minimum of the form', () => {
  const ownedDumbbells = {
    kind: 'adjustable',
    unit: 'kg',
    minLoad: 2,
    maxLoad: 24,
    step: 0.0001,
  } as const;
  const text = serialize({ ...DATA, settings: buildSettings({ ownedDumbbells }) });
  expect(parseBackup(text, CATALOG).fault).toMatchObject({ collection: 'settings' });
});
