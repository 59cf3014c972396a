import type { Session } from '../session';

/** The latest complete Session of the same routine, or of a plan day with the same title. */
export function findComparableSession(
  session: Session,
  earlierSessions: readonly Session[],
): Session | undefined {
  if (session.status !== 'complete') return undefined;
  const isSameWorkout = ({ routineId, title }: Session): boolean =>
    routineId === session.routineId && (routineId !== undefined || title === session.title);
  return earlierSessions
    .filter((earlier) => earlier.status === 'complete' && isSameWorkout(earlier))
    .at(-1);
}

export function countReps({ sets }: Session): number {
  return sets.reduce((total, { reps = 0 }) => total + reps, 0);
}
