import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlayerController } from '@/hooks/player/player-controller';
import { useExerciseHistory } from '@/hooks/use-exercise-history';
import { usePlayerClock } from '@/hooks/player/use-player-clock';
import { usePlayerOverlay } from '@/hooks/player/use-player-overlay';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';
import { getCurrentSet, isPaused } from '@/lib/domain/workout/player-state';

import { LoadSheet } from './load-sheet';
import { getMainControl } from './player-controls';
import { PlayerHeader } from './player-header';
import { PlayerPanel } from './player-panel';
import { PlayerStage } from './player-stage';
import { PlayerSwapSheet } from './player-swap-sheet';
import { QuitDialog } from './quit-dialog';
import { StageActions } from './stage-actions';

/** Renders at each transition; only the counter, time bar and tip render between transitions. */
export function WorkoutPlayer({ controller }: { controller: PlayerController }): ReactElement {
  const { dispatch, initialCheckpoint } = controller;
  const insets = useSafeAreaInsets();
  const state = usePlayerSnapshot(controller, (snapshot) => snapshot.state);
  const set = getCurrentSet(state);
  const history = useExerciseHistory(set.exerciseId);
  const { overlay, openOverlay, closeOverlay } = usePlayerOverlay(controller);

  usePlayerClock(controller);
  usePreventRemove(true, () => openOverlay({ kind: 'quit' }));

  const needsPauseButton = !isPaused(state) && getMainControl(state).type !== 'pause';
  const openLoadSheet = (setIndex: number): void => openOverlay({ kind: 'load', setIndex });

  return (
    <View className="flex-1 bg-screen" style={{ paddingTop: insets.top }}>
      <PlayerHeader
        title={initialCheckpoint.title}
        state={state}
        onQuit={() => openOverlay({ kind: 'quit' })}
        onSwap={() => openOverlay({ kind: 'swap' })}
        onPause={needsPauseButton ? () => dispatch({ type: 'pause' }) : undefined}
      />
      <PlayerStage controller={controller}>
        <StageActions
          state={state}
          history={history}
          dispatch={dispatch}
          onChooseLoad={() => openLoadSheet(state.setIndex)}
        />
      </PlayerStage>
      <PlayerPanel
        controller={controller}
        state={state}
        history={history}
        onChooseLoad={openLoadSheet}
      />

      {overlay?.kind === 'quit' && (
        <QuitDialog
          state={state}
          onConfirm={() => dispatch({ type: 'quit' })}
          onCancel={closeOverlay}
        />
      )}
      {overlay?.kind === 'swap' && (
        <PlayerSwapSheet controller={controller} state={state} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'load' && (
        <LoadSheet
          set={state.sets[overlay.setIndex]}
          onSelect={(loadKg) =>
            dispatch({ type: 'changeLoad', setIndex: overlay.setIndex, loadKg })
          }
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
