import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconBadge } from '@/components/ui/icon-badge';
import { Screen } from '@/components/ui/screen';
import { durationsMs } from '@/constants/theme';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/domain/workout/player-reducer';

/** Ignores the second tap of a double tap, which would otherwise dismiss Session Complete unseen. */
export function WorkoutSaved({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useNavigation();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => navigation.dispatch(StackActions.replace('SessionComplete', { sessionId })),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [navigation, sessionId]);

  return (
    <Screen isScrollable={false} contentClassName="items-center justify-center">
      <Animated.View
        accessible
        role="img"
        aria-label="Workout ended"
        entering={ZoomIn.duration(durationsMs.normal)}
      >
        <IconBadge icon="check-bold" size={112} />
      </Animated.View>
    </Screen>
  );
}
