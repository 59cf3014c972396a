import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseDemonstration } from '@/components/exercise/exercise-demonstration';
import type { PlayerController } from '@/hooks/player/player-controller';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { getCurrentSet, isPaused } from '@/lib/domain/workout/player-state';

interface PlayerStageProps {
  controller: PlayerController;
  /** Stacked upward from the bottom left corner, away from a standing coach's head. */
  children: ReactNode;
}

/** Stays mounted across phases and exercises, because creating a GL context is slow. */
export function PlayerStage({ controller, children }: PlayerStageProps): ReactElement {
  const character = useStore(({ settings }) => settings.coachCharacter);
  const state = usePlayerSnapshot(controller, (snapshot) => snapshot.state);
  const isMirrored = usePlayerSnapshot(controller, ({ readout }) => readout.isMirrored);

  return (
    <View className="flex-1">
      <ExerciseDemonstration
        exercise={getExercise(getCurrentSet(state).exerciseId)}
        character={character}
        isPlaying={!isPaused(state)}
        speed={state.pacing.speed}
        getElapsedSeconds={controller.getMotionSeconds}
        isMirrored={isMirrored}
        className="mx-2 mb-2 flex-1"
      />
      <View
        className="absolute bottom-5 left-4 flex-col-reverse gap-2"
        style={{ pointerEvents: 'box-none' }}
      >
        {children}
      </View>
    </View>
  );
}
