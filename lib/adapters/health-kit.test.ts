import * as HealthKit from '@kingstinct/react-native-healthkit';

import { buildSession, NOW } from '@/test/builders';
import { createTestClock } from '@/test/clock.fake';

import { createHealthSync } from './health-sync.ios';

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { traditionalStrengthTraining: 50 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = HealthKit as unknown as Record<keyof typeof HealthKit, jest.Mock>;
const healthSync = createHealthSync(createTestClock());
const session = buildSession({ id: 'session-1' });
const startDate = new Date('2027-01-11T07:00:00.000Z');
const endDate = new Date('2027-01-11T07:20:00.000Z');

function denyType(deniedType: string): void {
  library.authorizationStatusFor.mockImplementation((type) => (type === deniedType ? 1 : 2));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  library.isHealthDataAvailable.mockReturnValue(true);
  library.authorizationStatusFor.mockReturnValue(2);
  library.requestAuthorization.mockResolvedValue(true);
  library.saveQuantitySample.mockResolvedValue({ uuid: 'sample-1' });
});

describe('requestAccess', () => {
  test('requests write access only', async () => {
    await healthSync.requestAccess();

    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toShare: ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierActiveEnergyBurned'],
    });
  });

  test('is granted when only energy is denied', async () => {
    denyType('HKQuantityTypeIdentifierActiveEnergyBurned');

    expect(await healthSync.requestAccess()).toBe('granted');
  });

  test('is refused when workouts are denied, although the request resolves to true', async () => {
    denyType('HKWorkoutTypeIdentifier');

    expect(await healthSync.requestAccess()).toBe('refused');
  });

  test('is unsupported on a device without health data', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthSync.requestAccess()).toBe('unsupported');
  });
});

describe('pushSession', () => {
  test('saves a strength workout under a sync identifier', async () => {
    await healthSync.pushSession(session);

    const metadata = { HKSyncIdentifier: 'session-1:workout', HKSyncVersion: 1799658000 };
    expect(library.saveWorkoutSample.mock.calls).toEqual([
      [50, [], startDate, endDate, { energyBurned: 100 }, metadata],
    ]);
  });

  test('saves the energy under its own sync identifier', async () => {
    await healthSync.pushSession(session);

    const metadata = { HKSyncIdentifier: 'session-1:energy', HKSyncVersion: 1799658000 };
    expect(library.saveQuantitySample.mock.calls).toEqual([
      ['HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal', 100, startDate, endDate, metadata],
    ]);
  });

  test('retries with the same identifier and a higher version', async () => {
    await healthSync.pushSession(session);
    jest.advanceTimersByTime(5000);

    await healthSync.pushSession(session);

    expect(library.saveWorkoutSample.mock.calls[1][5]).toEqual({
      HKSyncIdentifier: 'session-1:workout',
      HKSyncVersion: 1799658005,
    });
  });

  test('omits the energy when it is denied', async () => {
    denyType('HKQuantityTypeIdentifierActiveEnergyBurned');

    await healthSync.pushSession(session);

    expect(library.saveWorkoutSample.mock.calls[0][4]).toBeUndefined();
    expect(library.saveQuantitySample).not.toHaveBeenCalled();
  });

  test('rejects as refused after the permission is withdrawn', async () => {
    denyType('HKWorkoutTypeIdentifier');

    await expect(healthSync.pushSession(session)).rejects.toMatchObject({ code: 'refused' });
  });

  test('rejects as unreachable when saving the workout rejects', async () => {
    library.saveWorkoutSample.mockRejectedValue(new Error('Protected health data is inaccessible'));

    await expect(healthSync.pushSession(session)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('rejects as unreachable when saving the energy resolves to undefined', async () => {
    library.saveQuantitySample.mockResolvedValue(undefined);

    await expect(healthSync.pushSession(session)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
