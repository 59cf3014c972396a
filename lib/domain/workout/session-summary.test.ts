import { buildSession } from '@/test/builders';

import { findComparableSession } from './session-summary';

it('compares a plan day with the latest complete day of the same title', () => {
  const earlierSessions = [
    buildSession({ id: 'older', title: 'Arms' }),
    buildSession({ id: 'expected', title: 'Arms' }),
    buildSession({ id: 'quit', title: 'Arms', status: 'incomplete' }),
    buildSession({ id: 'routine', title: 'Arms', routineId: 'routine-1' }),
    buildSession({ id: 'legs', title: 'Legs' }),
  ];

  expect(findComparableSession(buildSession({ title: 'Arms' }), earlierSessions)?.id).toBe(
    'expected',
  );
});

it('compares a renamed routine with its own last Session', () => {
  const earlier = buildSession({ title: 'Old name', routineId: 'routine-1' });
  const session = buildSession({ title: 'New name', routineId: 'routine-1' });

  expect(findComparableSession(session, [earlier])).toBe(earlier);
});

it('compares an incomplete Session with nothing', () => {
  expect(
    findComparableSession(buildSession({ status: 'incomplete' }), [buildSession()]),
  ).toBeUndefined();
});
