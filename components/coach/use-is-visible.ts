import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  return isFocused && isAppActive;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getIsAppActive(): boolean {
  return AppState.currentState === 'active';
}
