import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';
import type { PlayerController } from '@/hooks/player/player-controller';
import { type PlayerSize, usePlayerSize } from '@/hooks/player/use-player-size';
import { getExercise } from '@/lib/catalog/exercises';
import type { ExercisePerformance } from '@/lib/domain/loads/exercise-history';
import type { LoggedSet } from '@/lib/domain/session';
import { createLoggedSet } from '@/lib/domain/workout/create-session';
import { getCurrentSet, isLeadIn, type PlayerState } from '@/lib/domain/workout/player-state';

import { ExerciseHeading } from './exercise-heading';
import { PhaseBadge } from './phase-badge';
import { PhaseTimeBar } from './phase-time-bar';
import { PlayerControls } from './player-controls';
import { PlayerCounter } from './player-counter';
import { PlayerTip } from './player-tip';
import { isCorrectable, SetCorrection } from './set-correction';

const REST_GLOW = [applyOpacity(colors.warning, 0.24), applyOpacity(colors.warning, 0)] as const;

const SPACING_CLASSES: Record<PlayerSize, string> = {
  compact: 'pb-2 pt-3.5',
  regular: 'gap-0.5 pb-3 pt-4',
  tall: 'gap-1.5 pb-4 pt-6',
};

/** The main set that was finished just before the current lead-in. */
function findCorrectableSet(state: PlayerState): LoggedSet | undefined {
  if (!isLeadIn(state) || state.setIndex === 0) return undefined;
  const previousSet = state.sets[state.setIndex - 1];
  if (previousSet.section !== 'main' || !previousSet.isFinished) return undefined;
  const loggedSet = createLoggedSet(previousSet, state.pacing);
  return isCorrectable(loggedSet) ? loggedSet : undefined;
}

interface PlayerPanelProps {
  controller: PlayerController;
  state: PlayerState;
  history: readonly ExercisePerformance[];
  onChooseLoad: (setIndex: number) => void;
}

/** Keeps one height through the phases, so that the coach and the controls do not move. */
export function PlayerPanel({
  controller,
  state,
  history,
  onChooseLoad,
}: PlayerPanelProps): ReactElement {
  const { dispatch } = controller;
  const insets = useSafeAreaInsets();
  const size = usePlayerSize();
  const correctableSet = findCorrectableSet(state);
  const setIndex = state.setIndex - 1;

  return (
    <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.phase === 'rest' && <LinearGradient colors={REST_GLOW} style={styles.restGlow} />}
      <PhaseTimeBar controller={controller} />
      <View className={mergeClasses('px-4', SPACING_CLASSES[size])}>
        <ExerciseHeading state={state} history={history} />
        <PlayerCounter controller={controller} />
        <View className="mb-2 min-h-[66px] justify-end gap-1">
          {correctableSet ? (
            <>
              <Text variant="meta" numberOfLines={1} className="text-center text-subdued">
                Just done: {getExercise(correctableSet.exerciseId).name}
              </Text>
              <SetCorrection
                set={correctableSet}
                onRepsChange={(reps) => dispatch({ type: 'correctReps', setIndex, reps })}
                onLoadChange={(loadKg) => dispatch({ type: 'changeLoad', setIndex, loadKg })}
                onAddLoad={() => onChooseLoad(setIndex)}
              />
            </>
          ) : (
            <PlayerTip
              controller={controller}
              tips={getExercise(getCurrentSet(state).exerciseId).tips}
            />
          )}
        </View>
        <PlayerControls state={state} dispatch={dispatch} />
      </View>
      <PhaseBadge state={state} />
    </View>
  );
}

const styles = StyleSheet.create({ restGlow: { ...StyleSheet.absoluteFill, bottom: '40%' } });
