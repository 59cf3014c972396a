import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import type { PlayerController } from '@/hooks/player/player-controller';
import { type PlayerSize, usePlayerSize } from '@/hooks/player/use-player-size';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';
import { formatClockTime } from '@/lib/domain/workout/duration-format';
import type { PlayerSnapshot } from '@/lib/domain/workout/player-cues';
import { getCurrentSet } from '@/lib/domain/workout/player-state';

import { getPhaseColor } from './phase-color';
import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/domain/exercise';

/** Digits are shorter than their font size, so a lower row leaves more of the screen to the coach. */
const DIMENSIONS: Record<PlayerSize, { fontSize: number; rowHeight: number }> = {
  compact: { fontSize: 96, rowHeight: 80 },
  regular: { fontSize: 96, rowHeight: 92 },
  tall: { fontSize: 116, rowHeight: 112 },
};

interface CounterContent {
  value: string;
  unit?: string;
  accessibilityLabel: string;
}

function formatSideSuffix({ isUnilateral, isAlternating }: Exercise): string {
  if (isUnilateral) return '\neach side';
  return isAlternating ? '\nin total' : '';
}

function getCounterContent({ state, readout }: PlayerSnapshot): CounterContent {
  const { target, exerciseId } = getCurrentSet(state);
  const { remainingSec, repNumber } = readout;
  if (remainingSec !== null || target.mode === 'timed') {
    const seconds = remainingSec ?? 0;
    const value = formatClockTime(seconds);
    return { value, accessibilityLabel: `${formatCount(seconds, 'second')} left` };
  }
  if (repNumber !== null) {
    const unit = `of ${target.reps}`;
    return { value: String(repNumber), unit, accessibilityLabel: `Rep ${repNumber} ${unit}` };
  }
  const noun = target.reps === 1 ? 'rep' : 'reps';
  const unit = `${noun}${formatSideSuffix(getExercise(exerciseId))}`;
  const accessibilityLabel = `${target.reps} ${unit.replace('\n', ' ')}`;
  return { value: String(target.reps), unit, accessibilityLabel };
}

/** The countdown or the rep count, sized to be read from two metres away. */
export function PlayerCounter({ controller }: { controller: PlayerController }): ReactElement {
  const snapshot = usePlayerSnapshot(controller, (current) => current);
  const { fontSize, rowHeight } = DIMENSIONS[usePlayerSize()];
  const { value, unit, accessibilityLabel } = getCounterContent(snapshot);
  const { phase } = snapshot.state;

  return (
    <View
      accessible
      role="timer"
      aria-label={accessibilityLabel}
      className="flex-row items-center justify-center gap-2"
      style={{ height: rowHeight }}
    >
      <Text
        variant="display"
        isTabular
        allowFontScaling={false}
        className="tracking-[-3px]"
        style={{
          fontSize,
          // iOS clips the top of a glyph whose line is shorter than the font's own line height.
          lineHeight: fontSize * 1.2,
          height: fontSize * 1.2,
          color: phase === 'exercise' ? colors.foreground : getPhaseColor(phase),
        }}
      >
        {value}
      </Text>
      {unit ? (
        <Text variant="mainTitle" allowFontScaling={false} className="self-end pb-1 text-secondary">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
