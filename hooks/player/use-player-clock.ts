import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { isPaused } from '@/lib/domain/workout/player-state';

import type { PlayerController } from './player-controller';
import { usePlayerSnapshot } from './use-player-snapshot';

/** Bounds how late a transition is shown. Recorded times do not depend on it. */
const TICK_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'player';

/** Ticks and keeps the screen awake while running; pauses when the app or screen is left. */
export function usePlayerClock(controller: PlayerController): void {
  const { dispatch } = controller;
  const isRunning = usePlayerSnapshot(controller, ({ state }) => !isPaused(state));

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => dispatch({ type: 'tick' }), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isRunning]);

  useEffect(() => {
    if (!isRunning) return;
    // On Android both calls reject while the app has no activity, when there is no screen to hold.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }, [isRunning]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') dispatch({ type: 'interrupt' });
    });
    return () => subscription.remove();
  }, [dispatch]);

  useFocusEffect(useCallback(() => () => dispatch({ type: 'interrupt' }), [dispatch]));
}
