import type { Session } from '../session';

export interface SessionTotals {
  /** Complete Sessions only; `minutes` and `kcal` also include incomplete ones. */
  sessionCount: number;
  minutes: number;
  kcal: number;
}

/** Rounds after summing, so that many short Sessions are not lost to rounding. */
export function sumSessions(sessions: readonly Session[]): SessionTotals {
  let sessionCount = 0;
  let durationSec = 0;
  let kcal = 0;
  for (const session of sessions) {
    if (session.status === 'complete') sessionCount += 1;
    durationSec += session.durationSec;
    kcal += session.kcal;
  }
  return { sessionCount, minutes: Math.round(durationSec / 60), kcal: Math.round(kcal) };
}
