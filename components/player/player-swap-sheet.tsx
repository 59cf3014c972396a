import type { ReactElement } from 'react';

import { SwapSheet } from '@/components/plan/swap-sheet';
import type { PlayerController } from '@/hooks/player/player-controller';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useAction } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';
import { getCurrentSet, type PlayerState } from '@/lib/domain/workout/player-state';
import { createReplacement } from '@/lib/store/actions/workout';

interface PlayerSwapSheetProps {
  controller: PlayerController;
  state: PlayerState;
  onClose: () => void;
}

/** Open while mounted. A swap in a routine, warm-up or cool-down lasts for this workout only. */
export function PlayerSwapSheet({
  controller,
  state,
  onClose,
}: PlayerSwapSheetProps): ReactElement {
  const prepareReplacement = useAction(createReplacement);
  const { source } = controller.initialCheckpoint;
  const set = getCurrentSet(state);
  // A resumed workout can belong to a plan that has since been replaced.
  const activePlanId = useActivePlan()?.id;
  const isPlanItem =
    set.section === 'main' && source.kind === 'planDay' && source.planId === activePlanId;

  function swapExercise(exercise: Exercise): void {
    controller.dispatch({ type: 'swapExercise', replacement: prepareReplacement(set, exercise) });
  }

  return (
    <SwapSheet
      exerciseId={set.exerciseId}
      workoutExerciseIds={state.sets.map(({ exerciseId }) => exerciseId)}
      planDayIndex={isPlanItem ? source.dayIndex : undefined}
      onSwap={swapExercise}
      onClose={onClose}
    />
  );
}
