import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { getCurrentSet, isPaused, type PlayerState } from '@/lib/domain/workout/player-state';
import { hasSideSwitch } from '@/lib/domain/workout/timing';

import { getPhaseColor } from './phase-color';

function findPhaseLabel(state: PlayerState): string | undefined {
  if (isPaused(state)) return 'Paused';
  if (state.phase === 'ready') return 'Get ready';
  if (state.phase === 'rest') return 'Rest';
  if (state.phase === 'sideSwitch') return 'Switch sides';
  if (!hasSideSwitch(getCurrentSet(state), state.pacing)) return undefined;
  return state.isSecondSide ? 'Second side' : 'First side';
}

/** Is centred on the top edge of its parent. */
export function PhaseBadge({ state }: { state: PlayerState }): ReactElement | null {
  const label = findPhaseLabel(state);
  if (!label) return null;

  return (
    <View
      className="absolute -top-[18px] self-center rounded-full px-4 py-1"
      style={{ backgroundColor: isPaused(state) ? colors.foreground : getPhaseColor(state.phase) }}
    >
      <Text
        variant="overline"
        aria-live="polite"
        allowFontScaling={false}
        className="font-extrabold text-[16px] leading-[22px] text-inverse"
      >
        {label}
      </Text>
    </View>
  );
}
