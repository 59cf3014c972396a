import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';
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

interface StageChipProps {
  label: string;
  icon: IconName;
  color?: string;
  'aria-label'?: string;
  onPress: () => void;
}

function StageChip({
  label,
  icon,
  color = colors.foreground,
  'aria-label': accessibilityLabel = label,
  onPress,
}: StageChipProps): ReactElement {
  return (
    <Pressable
      aria-label={accessibilityLabel}
      haptic="selection"
      className="py-1"
      onPress={onPress}
    >
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border bg-card/90 px-3"
        style={{ borderColor: applyOpacity(color, 0.25) }}
      >
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface StageActionsProps {
  state: PlayerState;
  /** The history of the current exercise. */
  history: readonly ExercisePerformance[];
  dispatch: (command: PlayerCommand) => void;
  onChooseLoad: () => void;
}

/** The chips over the coach: the way out of a warm-up or cool-down, or the load of a main set. */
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
    const label = `Skip ${SECTION_TITLES[section].toLowerCase()}`;
    const skipSection = (): void => dispatch({ type: 'skipSection' });
    return <StageChip label={label} icon="fast-forward" onPress={skipSection} />;
  }
  if (dumbbellCount === 0) return null;
  if (loadKg === undefined) {
    return (
      <StageChip label="Set load" icon="dumbbell" color={colors.subdued} onPress={onChooseLoad} />
    );
  }

  const loadLabel = formatLoad(loadKg, unit, dumbbellCount);
  const setCount = getMainSets(state.sets).filter((set) => set.itemIndex === itemIndex).length;
  const suggestedKg =
    round === 1 ? suggestNextLoadKg(history, { loadKg, setCount }, ownedDumbbells) : undefined;

  return (
    <>
      <StageChip
        label={loadLabel}
        icon="dumbbell"
        aria-label={`Change load, ${loadLabel}`}
        onPress={onChooseLoad}
      />
      {suggestedKg !== undefined && (
        <StageChip
          label={`Try ${formatLoad(suggestedKg, unit, 1)}`}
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
