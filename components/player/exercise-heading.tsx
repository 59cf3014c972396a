import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { type PlayerSize, usePlayerSize } from '@/hooks/player/use-player-size';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { getExercise } from '@/lib/catalog/exercises';
import {
  type ExercisePerformance,
  findBestSet,
  formatLoggedSet,
} from '@/lib/domain/loads/exercise-history';
import { getCurrentSet, isLeadIn, type PlayerState } from '@/lib/domain/workout/player-state';
import { formatSetTarget } from '@/lib/domain/workout/set-labels';

/** Longer names use a smaller font, because a second line would resize the coach. */
const MAX_FULL_SIZE_NAME_LENGTH = 21;

const NAME_CLASSES: Record<PlayerSize, { row: string; short: string; long: string }> = {
  compact: { row: 'h-11', short: 'text-[22px]', long: 'text-[17px]' },
  regular: { row: 'h-12', short: 'text-[26px]', long: 'text-[20px]' },
  tall: { row: 'h-[50px]', short: 'text-[28px]', long: 'text-[22px]' },
};

interface ExerciseHeadingProps {
  state: PlayerState;
  history: readonly ExercisePerformance[];
}

/** The exercise's name, which opens its instructions, and one line of context. */
export function ExerciseHeading({ state, history }: ExerciseHeadingProps): ReactElement {
  const navigation = useNavigation();
  const size = usePlayerSize();
  const unit = useLoadUnit();
  const set = getCurrentSet(state);
  const { id, name, dumbbellCount, muscleGroups } = getExercise(set.exerciseId);
  const nameClassName =
    NAME_CLASSES[size][name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'long' : 'short'];

  function formatContext(): string {
    if (isLeadIn(state)) return `Up next · ${formatSetTarget(set, state.pacing)}`;
    const lastSet = set.section === 'main' && findBestSet(history.at(-1)?.sets ?? []);
    if (lastSet) return `Last time: ${formatLoggedSet(lastSet, unit, dumbbellCount)}`;
    return muscleGroups.map((group) => MUSCLE_GROUP_LABELS[group]).join(' · ');
  }

  return (
    <View>
      <Pressable
        aria-label={`${name}, instructions`}
        className={mergeClasses(
          '-my-2 flex-row items-center justify-center gap-1.5',
          NAME_CLASSES[size].row,
        )}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: id })}
      >
        <Text
          variant="screenTitle"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={mergeClasses('shrink', nameClassName)}
        >
          {name}
        </Text>
        <Icon name="information-outline" size={20} color={colors.secondary} />
      </Pressable>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="text-center font-medium text-secondary"
      >
        {formatContext()}
      </Text>
    </View>
  );
}
