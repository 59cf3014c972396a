import { getHealthQueue } from '@/lib/domain/health-queue';
import { applyTimeout } from '@/lib/domain/timeout';
import { type HealthAccess, HealthSyncError } from '@/lib/services/health-sync';

import type { StoreContext } from '../store-context';
import { updateSettings } from './settings';
import { updateSession } from './sessions';

const PUSH_TIMEOUT_MS = 5000;

export function requestHealthAccess(context: StoreContext): Promise<HealthAccess | 'unreachable'> {
  return context.services.healthSync.requestAccess().catch(() => 'unreachable' as const);
}

export async function enableHealthSync(context: StoreContext): Promise<void> {
  const access = await requestHealthAccess(context);
  if (access !== 'granted') {
    updateSettings(context, { healthSync: false, healthSyncIssue: access });
    return;
  }
  updateSettings(context, {
    healthSync: true,
    healthSyncEnabledAt: context.services.clock.getNow().toISOString(),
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
      updateSession(context, session.id, (stored) => ({ ...stored, syncedToHealth: true }));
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
