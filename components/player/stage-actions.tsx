import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import type { ExercisePerformance } from '@/lib/domain/loads/exercise-history';
import { formatLoad } from '@/lib/domain/loads/load-units';
import { suggestNextLoadKg } from '@/lib/domain/loads/progression';
import type { PlayerCommand } from '@/lib/domain/workout/player-reducer';
import { getCurrentSet, type PlayerState } from '@/lib/domain/workout/player-state';
import { SECTION_TITLES } from '@/lib/domain/workout/set-labels';
import { getMainSets } from '@/lib/domain/workout/workout-sets';

import { StageButton } from './stage-button';

interface StageActionsProps {
  state: PlayerState;
  /** The history of the current exercise. */
  history: readonly ExercisePerformance[];
  dispatch: (command: PlayerCommand) => void;
  onChooseLoad: () => void;
}

/** The buttons beside the coach: the way out of a warm-up or cool-down, or the load of a main set. */
export function StageActions({
  state,
  history,
  dispatch,
  onChooseLoad,
}: StageActionsProps): ReactElement | null {
  const unit = useLoadUnit();
  const ownedDumbbells = useStore(({ settings }) => settings.ownedDumbbells);
  const { section, exerciseId, itemIndex, round, loadKg } = getCurrentSet(state);
  const { dumbbellCount } = getExercise(exerciseId);

  if (section !== 'main') {
    return (
      <StageButton
        title="Skip"
        icon="fast-forward"
        caption={SECTION_TITLES[section].toLowerCase()}
        onPress={() => dispatch({ type: 'skipSection' })}
      />
    );
  }
  if (dumbbellCount === 0) return null;
  if (loadKg === undefined) {
    return (
      <StageButton
        title={`– ${unit}`}
        caption="Set load"
        aria-label="Set load"
        color={colors.subdued}
        onPress={onChooseLoad}
      />
    );
  }

  const setCount = getMainSets(state.sets).filter((set) => set.itemIndex === itemIndex).length;
  const suggestedKg =
    round === 1 ? suggestNextLoadKg(history, { loadKg, setCount }, ownedDumbbells) : undefined;

  return (
    <>
      <StageButton
        title={formatLoad(loadKg, unit, 1)}
        caption={dumbbellCount === 2 ? 'each' : 'dumbbell'}
        aria-label={`Change load, ${formatLoad(loadKg, unit, dumbbellCount)}`}
        onPress={onChooseLoad}
      />
      {suggestedKg !== undefined && (
        <StageButton
          title="Try"
          caption={formatLoad(suggestedKg, unit, 1)}
          icon="trending-up"
          color={colors.success}
          onPress={() =>
            dispatch({ type: 'changeLoad', setIndex: state.setIndex, loadKg: suggestedKg })
          }
        />
      )}
    </>
  );
}
