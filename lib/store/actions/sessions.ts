import type { LoggedSet, Session } from '@/lib/domain/session';

import type { StoreContext } from '../store-context';

export type SetCorrection = Pick<LoggedSet, 'reps' | 'loadKg'>;

/** Does nothing when the Session has been deleted. */
export function updateSession(
  context: StoreContext,
  sessionId: string,
  transform: (session: Session) => Session,
): void {
  const { sessions } = context.getState();
  if (!sessions.some(({ id }) => id === sessionId)) return;
  context.update({
    sessions: sessions.map((session) => (session.id === sessionId ? transform(session) : session)),
  });
}

export function rateSession(context: StoreContext, sessionId: string, feeling: number): void {
  updateSession(context, sessionId, (session) => ({ ...session, feeling }));
}

export function correctLastSet(
  context: StoreContext,
  sessionId: string,
  correction: SetCorrection,
): void {
  updateSession(context, sessionId, (session) => ({
    ...session,
    sets: session.sets.map((set, index) =>
      index === session.sets.length - 1 ? { ...set, ...correction } : set,
    ),
  }));
}

/** Plan progress is kept: a day that was unlocked stays unlocked. */
export function deleteSession(context: StoreContext, sessionId: string): void {
  const { sessions } = context.getState();
  context.update({ sessions: sessions.filter(({ id }) => id !== sessionId) });
}
