import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { App } from '@/app/app';
import { readStoredData, seedStorage } from '@/dev/seed-storage';
import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildProfile, buildSettings } from './builders';
import { createTestServices, type TestServices } from './create-test-services';
import { emitAppState, emitBackPress } from './system-events';

const SETTLE_MS = 50;

/** Advances the fake timers and the clock, and lets promises and renders finish. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real App on whatever `services.storage` holds; by default a fresh install. */
export async function launchApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
  return services;
}

/** Launches on Home as an onboarded user on day 1; `data` replaces whole collections. */
export async function renderApp(
  data: Partial<UserData> = {},
  services = createTestServices(data.entitlement),
): Promise<TestServices> {
  const defaults = { profile: buildProfile(), plans: [buildPlan()], settings: buildSettings() };
  await seedStorage(services, { ...defaults, ...data });
  return launchApp(services);
}

/** Kills the app and launches it again on the same storage. */
export async function relaunchApp(services: TestServices): Promise<TestServices> {
  // Cloned first, so that nothing written while unmounting survives, as after a real kill.
  const storage = services.storage.clone();
  screen.unmount();
  services.storage.mutationLimit = 0;
  services.storage = storage;
  return launchApp(services);
}

/** Returns what is in storage now, without disturbing the running app. */
export function getStoredData(services: TestServices): Promise<UserData> {
  return readStoredData({ ...services, storage: services.storage.clone() });
}

/** Presses the control with this accessible name and lets the result settle. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function openTab(name: 'Home' | 'Library' | 'Reports' | 'Settings'): Promise<void> {
  const [tab] = screen.getAllByLabelText(name).slice(-1);
  fireEvent.press(tab);
  await advanceTime(SETTLE_MS);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => emitAppState(status));
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => emitBackPress());
}
