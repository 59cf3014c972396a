import { Linking } from 'react-native';
import {
  DeviceType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { z } from 'zod';

import { getHealthInterval, getHealthRecordVersion } from '@/lib/domain/health-queue';
import type { Session } from '@/lib/domain/session';
import type { Clock } from '@/lib/services/clock';
import {
  type HealthAccess,
  type HealthSync,
  HealthSyncError,
  type HealthSyncErrorCode,
} from '@/lib/services/health-sync';
import { launchIntentModule } from '@/modules/launch-intent';

const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

/** Every other code may succeed on a retry. */
const ERROR_CODES: Partial<Record<string, HealthSyncErrorCode>> = {
  PERMISSION_ERROR: 'refused',
  ARGUMENT_VALIDATION_ERROR: 'invalidSession',
};

const nativeErrorSchema = z.object({ code: z.string() });

function canWrite(
  permissions: readonly { accessType: string; recordType: string }[],
  recordType: 'ExerciseSession' | 'ActiveCaloriesBurned',
): boolean {
  return permissions.some(
    (permission) => permission.accessType === 'write' && permission.recordType === recordType,
  );
}

function convertError(error: unknown): HealthSyncError {
  if (error instanceof HealthSyncError) return error;
  const nativeCode = nativeErrorSchema.safeParse(error).data?.code ?? 'UNKNOWN_ERROR';
  const code = ERROR_CODES[nativeCode] ?? 'unreachable';
  return new HealthSyncError(code, `Health Connect ${nativeCode}: ${String(error)}`);
}

/** Health Connect replaces a record that has the same type and client id and a lower version. */
async function insertSession(session: Session, version: number): Promise<void> {
  const permissions = await getGrantedPermissions();
  if (!canWrite(permissions, 'ExerciseSession')) {
    throw new HealthSyncError('refused', 'Writing ExerciseSession is not permitted');
  }
  const { startDate, endDate } = getHealthInterval(session);
  const sharedFields = {
    startTime: startDate.toISOString(),
    endTime: endDate.toISOString(),
    metadata: {
      clientRecordId: session.id,
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  };

  // `insertRecords` accepts one record type per call.
  const exerciseType = ExerciseType.STRENGTH_TRAINING;
  await insertRecords([
    { ...sharedFields, recordType: 'ExerciseSession', exerciseType, title: session.title },
  ]);
  if (session.kcal > 0 && canWrite(permissions, 'ActiveCaloriesBurned')) {
    const energy = { value: session.kcal, unit: 'kilocalories' } as const;
    await insertRecords([{ ...sharedFields, recordType: 'ActiveCaloriesBurned', energy }]);
  }
}

async function openSettings(): Promise<void> {
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await Linking.openURL(INSTALL_URL);
}

function subscribeToRationaleRequests(listener: () => void): () => void {
  function handleIntent({ action }: { action: string | null }): void {
    if (action && RATIONALE_ACTIONS.includes(action)) listener();
  }
  const subscription = launchIntentModule.addListener('onNewIntent', handleIntent);
  handleIntent({ action: launchIntentModule.getAction() });
  return () => subscription.remove();
}

export function createHealthSync(clock: Clock): HealthSync {
  let isInitialized = false;

  async function initializeOnce(): Promise<void> {
    isInitialized ||= await initialize();
  }

  async function requestAccess(): Promise<HealthAccess> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'notInstalled';
    await initializeOnce();
    // A refusal resolves to a shorter list.
    const permissions = await requestPermission([
      { accessType: 'write', recordType: 'ExerciseSession' },
      { accessType: 'write', recordType: 'ActiveCaloriesBurned' },
    ]);
    return canWrite(permissions, 'ExerciseSession') ? 'granted' : 'refused';
  }

  async function pushSession(session: Session): Promise<void> {
    try {
      await initializeOnce();
      await insertSession(session, getHealthRecordVersion(clock.getNow()));
    } catch (error) {
      throw convertError(error);
    }
  }

  return {
    platformName: 'Health Connect',
    requestAccess,
    pushSession,
    openSettings,
    subscribeToRationaleRequests,
  };
}
