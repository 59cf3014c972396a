import { type ReactElement, useMemo } from 'react';

import { useStore } from '@/hooks/use-store';
import { sumSessions } from '@/lib/domain/reports/session-totals';

import { TotalsTiles } from './totals-tiles';

export function TotalsRow(): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const isHistoryLoaded = useStore((state) => state.isHistoryLoaded);
  const totals = useMemo(() => sumSessions(sessions), [sessions]);

  // A total without the archived Sessions would look like lost data.
  return <TotalsTiles totals={isHistoryLoaded ? totals : null} />;
}
