import { type ReactElement, useEffect } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { WorkoutPlayer } from '@/components/player/workout-player';
import { WorkoutSaved } from '@/components/player/workout-saved';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import type { PlayerController } from '@/hooks/player/player-controller';
import { usePlayerController } from '@/hooks/player/use-player-controller';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';
import { useAction } from '@/hooks/use-store';
import { beginWorkout } from '@/lib/store/actions/workout';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>): ReactElement {
  const controller = usePlayerController(route.params.source);
  if (controller) return <OpenedWorkout controller={controller} />;

  return (
    <Screen contentClassName="justify-center">
      <EmptyState
        title="Nothing to play"
        message="This workout has no exercises left, or it has been removed."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

function OpenedWorkout({ controller }: { controller: PlayerController }): ReactElement {
  const { initialCheckpoint } = controller;
  const begin = useAction(beginWorkout);
  const isDone = usePlayerSnapshot(controller, ({ state }) => state.phase === 'done');

  useEffect(() => {
    const displacedCheckpoint = begin(initialCheckpoint);
    if (displacedCheckpoint) {
      showToast(`Your unfinished “${displacedCheckpoint.title}” was saved to your history`, {
        tone: 'info',
      });
    }
  }, [begin, initialCheckpoint]);

  return isDone ? (
    <WorkoutSaved sessionId={initialCheckpoint.sessionId} />
  ) : (
    <WorkoutPlayer controller={controller} />
  );
}
