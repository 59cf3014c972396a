import type { Clock } from '@/lib/services/clock';
import type { HealthSync } from '@/lib/services/health-sync';

/** Metro resolves this module to `health-sync.ios.ts` or `health-sync.android.ts`. */
export function createHealthSync(clock: Clock): HealthSync;
