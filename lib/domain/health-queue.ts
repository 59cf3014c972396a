import type { Session } from './session';
import type { Settings } from './settings';

/** The unsynced Sessions since sync was turned on. Neither platform accepts a zero duration. */
export function getHealthQueue(
  sessions: readonly Session[],
  { healthSync, healthSyncEnabledAt = '' }: Pick<Settings, 'healthSync' | 'healthSyncEnabledAt'>,
): Session[] {
  if (!healthSync) return [];
  return sessions.filter(
    ({ syncedToHealth, endedAt, durationSec }) =>
      !syncedToHealth && endedAt >= healthSyncEnabledAt && durationSec > 0,
  );
}

/** `startedAt` is not used, because the platforms would count every pause as exercise. */
export function getHealthInterval(session: Session): { startDate: Date; endDate: Date } {
  const endDate = new Date(session.endedAt);
  return { startDate: new Date(endDate.getTime() - session.durationSec * 1000), endDate };
}

/** Rises with each attempt, so that a retry replaces a record whose reply was lost. */
export function getHealthRecordVersion(now: Date): number {
  return Math.floor(now.getTime() / 1000);
}
