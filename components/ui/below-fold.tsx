import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that the top of a long screen is shown first. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isTopShown = useDeferredValue(true, false);
  return isTopShown ? children : null;
}
