import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { WorkoutSource } from '@/lib/domain/workout-source';
import { checkWorkoutAccess } from '@/lib/store/actions/entitlement';

import { useSetPremiumOverlay } from './use-premium-overlay';
import { useAction } from './use-store';

/** The only way to start a workout. Access is checked here alone, so a running one always finishes. */
export function useStartWorkout(): (source: WorkoutSource) => void {
  const navigation = useNavigation();
  const checkAccess = useAction(checkWorkoutAccess);
  const setOverlay = useSetPremiumOverlay();

  return useCallback(
    (source) => {
      const openPlayer = (): void => navigation.navigate('Player', { source });
      const openPlayerWithFreeItems = (): void =>
        navigation.navigate('Player', { source: { ...source, omitsPremiumItems: true } });

      const access = checkAccess(source);
      if (access.status === 'allowed') {
        openPlayer();
      } else if (access.status === 'planLocked') {
        setOverlay({ kind: 'lockedPlan', onGranted: openPlayer });
      } else {
        setOverlay({
          kind: 'lockedItems',
          lockedItemCount: access.lockedItemCount,
          onGranted: openPlayer,
          onStartWithout: access.freeItemCount > 0 ? openPlayerWithFreeItems : undefined,
        });
      }
    },
    [checkAccess, navigation, setOverlay],
  );
}
