import type { Session } from '@/lib/domain/session';
import { type HealthSync, HealthSyncError } from '@/lib/services/health-sync';

export const HEALTH_MODES = ['accept', 'refuse', 'timeout', 'fail', 'notInstalled'] as const;

const TIMEOUT_DELAY_MS = 5000;

export interface FakeHealthSync extends HealthSync {
  /** In `timeout` a write takes effect, and its reply is an error after 5 s. */
  mode: (typeof HEALTH_MODES)[number];
  /** The platform's records by Session id. */
  records: Map<string, Session>;
  pushCount: number;
  settingsOpenCount: number;
  requestRationale(): void;
}

async function rejectAfterTimeout(): Promise<never> {
  await new Promise((resolve) => setTimeout(resolve, TIMEOUT_DELAY_MS));
  throw new HealthSyncError('unreachable', `No reply within ${TIMEOUT_DELAY_MS} ms`);
}

export function createFakeHealthSync(): FakeHealthSync {
  const listeners = new Set<() => void>();

  const healthSync: FakeHealthSync = {
    platformName: 'Apple Health',
    mode: 'accept',
    records: new Map(),
    pushCount: 0,
    settingsOpenCount: 0,
    async requestAccess() {
      const { mode } = healthSync;
      if (mode === 'timeout') return rejectAfterTimeout();
      if (mode === 'fail') throw new HealthSyncError('unreachable', 'Fake health mode is "fail"');
      if (mode === 'notInstalled') return 'notInstalled';
      return mode === 'accept' ? 'granted' : 'refused';
    },
    async pushSession(session) {
      const { mode } = healthSync;
      healthSync.pushCount += 1;
      if (mode === 'refuse') throw new HealthSyncError('refused', 'Fake health mode is "refuse"');
      if (mode === 'fail' || mode === 'notInstalled') {
        throw new HealthSyncError('unreachable', `Fake health mode is "${mode}"`);
      }
      healthSync.records.set(session.id, session);
      if (mode === 'timeout') await rejectAfterTimeout();
    },
    async openSettings() {
      healthSync.settingsOpenCount += 1;
    },
    subscribeToRationaleRequests(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestRationale() {
      listeners.forEach((listener) => listener());
    },
  };
  return healthSync;
}
