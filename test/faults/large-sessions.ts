import { addDays } from '@/lib/domain/local-date';
import type { Session } from '@/lib/domain/session';
import { buildSession } from '@/test/builders';

const SETS = Array.from({ length: 200 }, () => ({ exerciseId: 'push-up', reps: 10 }));

/** Each is about 7 KB, so that 55 of them approach the archiving threshold. */
export function buildLargeSessions(sessionCount: number): Session[] {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({ id: `large-${index}`, localDate: addDays('2020-01-01', index), sets: SETS }),
  );
}
