import { getHealthQueue } from '@/lib/domain/health-queue';
import { applyTimeout } from '@/lib/domain/timeout';
import { HealthSyncError } from '@/lib/services/health-sync';

import type { StoreContext } from '../store-context';
import { updateSettings } from './settings';

const PUSH_TIMEOUT_MS = 5000;

export async function enableHealthSync(context: StoreContext): Promise<void> {
  const { healthSync, clock } = context.services;
  const access = await healthSync.requestAccess().catch(() => 'unreachable' as const);
  if (access !== 'granted') {
    updateSettings(context, { healthSync: false, healthSyncIssue: access });
    return;
  }
  updateSettings(context, {
    healthSync: true,
    healthSyncEnabledAt: clock.getNow().toISOString(),
    healthSyncIssue: undefined,
  });
}

/** Pushes the queue oldest first and stops when the platform is unreachable. Never rejects. */
export async function pushHealthQueue(context: StoreContext): Promise<void> {
  const { sessions, settings } = context.getState();
  for (const session of getHealthQueue(sessions, settings)) {
    if (!context.getState().settings.healthSync) return;
    try {
      await applyTimeout(context.services.healthSync.pushSession(session), PUSH_TIMEOUT_MS);
      markSessionSynced(context, session.id);
    } catch (error) {
      const code = error instanceof HealthSyncError ? error.code : 'unreachable';
      if (code === 'invalidSession') continue;
      if (code === 'refused') {
        updateSettings(context, { healthSync: false, healthSyncIssue: 'refused' });
      }
      return;
    }
  }
}

function markSessionSynced(context: StoreContext, sessionId: string): void {
  const { sessions } = context.getState();
  if (!sessions.some(({ id }) => id === sessionId)) return;
  context.update({
    sessions: sessions.map((session) =>
      session.id === sessionId ? { ...session, syncedToHealth: true } : session,
    ),
  });
}
