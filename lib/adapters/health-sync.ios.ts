import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { getHealthInterval, getHealthRecordVersion } from '@/lib/domain/health-queue';
import type { Session } from '@/lib/domain/session';
import type { Clock } from '@/lib/services/clock';
import { type HealthAccess, type HealthSync, HealthSyncError } from '@/lib/services/health-sync';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';

function canWrite(type: typeof WORKOUT_TYPE | typeof ENERGY_TYPE): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function requestAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unsupported';
  // The result is true after a refusal too; only the status gives the user's answer.
  await requestAuthorization({ toShare: [WORKOUT_TYPE, ENERGY_TYPE] });
  return canWrite(WORKOUT_TYPE) ? 'granted' : 'refused';
}

/** HealthKit replaces an object when it is saved with the same identifier and a higher version. */
async function saveSession(session: Session, version: number): Promise<void> {
  const { startDate, endDate } = getHealthInterval(session);
  const includesEnergy = session.kcal > 0 && canWrite(ENERGY_TYPE);

  // The library would copy the workout's sync identifier to each sample passed in `quantities`.
  await saveWorkoutSample(
    WorkoutActivityType.traditionalStrengthTraining,
    [],
    startDate,
    endDate,
    includesEnergy ? { energyBurned: session.kcal } : undefined,
    { HKSyncIdentifier: `${session.id}:workout`, HKSyncVersion: version },
  );
  if (!includesEnergy) return;

  const sample = await saveQuantitySample(ENERGY_TYPE, 'kcal', session.kcal, startDate, endDate, {
    HKSyncIdentifier: `${session.id}:energy`,
    HKSyncVersion: version,
  });
  if (!sample) throw new Error('saveQuantitySample resolved to undefined');
}

export function createHealthSync(clock: Clock): HealthSync {
  return {
    platformName: 'Apple Health',
    requestAccess,
    async pushSession(session) {
      if (!isHealthDataAvailable() || !canWrite(WORKOUT_TYPE)) {
        throw new HealthSyncError('refused', `Sharing ${WORKOUT_TYPE} is not authorized`);
      }
      await saveSession(session, getHealthRecordVersion(clock.getNow())).catch((error: unknown) => {
        throw new HealthSyncError('unreachable', `Saving ${session.id} failed: ${String(error)}`);
      });
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
    // HealthKit shows the usage description itself and never opens the app for it.
    subscribeToRationaleRequests: () => () => undefined,
  };
}
