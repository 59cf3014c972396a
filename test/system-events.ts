import { AppState, type AppStateStatus, BackHandler } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

/** Routes AppState and BackHandler subscriptions to the two `emit` functions. */
export function mockSystemEvents(): void {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}

export function emitAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  [...appStateListeners].forEach((listener) => listener(status));
}

/** Android asks the newest listener first and stops at the one that handles the press. */
export function emitBackPress(): void {
  [...backListeners].reverse().some((listener) => listener());
}
