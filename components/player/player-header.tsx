import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { usePlayerSize } from '@/hooks/player/use-player-size';
import { getCurrentSet, type PlayerState } from '@/lib/domain/workout/player-state';
import {
  formatItemPosition,
  formatRoundPosition,
  getRoundSets,
} from '@/lib/domain/workout/set-labels';
import type { WorkoutSet } from '@/lib/domain/workout/workout-sets';

interface PlayerHeaderProps {
  title: string;
  state: PlayerState;
  onQuit: () => void;
  onSwap: () => void;
  /** Absent while the main control pauses or resumes. */
  onPause?: () => void;
}

export function PlayerHeader({
  title,
  state,
  onQuit,
  onSwap,
  onPause,
}: PlayerHeaderProps): ReactElement {
  const currentSet = getCurrentSet(state);
  const isCompact = usePlayerSize() === 'compact';

  function getSegmentColor(set: WorkoutSet): string {
    if (set === currentSet) return state.phase === 'rest' ? colors.warning : colors.foreground;
    return set.isFinished ? colors.accent : colors.track;
  }

  return (
    <View className={isCompact ? 'gap-1.5 px-4 pt-1' : 'gap-2 px-4 pt-2'}>
      <View aria-hidden className="flex-row gap-1">
        {getRoundSets(state).map((set) => (
          <View
            key={set.itemIndex}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: getSegmentColor(set) }}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" aria-label="Quit workout" onPress={onQuit} />
        <View className="flex-1 pl-1">
          <Text
            variant={isCompact ? 'label' : 'rowTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
          >
            {formatItemPosition(state)}
          </Text>
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {formatRoundPosition(state) ?? title}
          </Text>
        </View>
        {onPause && <IconButton icon="pause" aria-label="Pause" onPress={onPause} />}
        <IconButton icon="swap-horizontal" aria-label="Swap exercise" onPress={onSwap} />
      </View>
    </View>
  );
}
