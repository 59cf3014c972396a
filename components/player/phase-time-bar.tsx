import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PlayerController } from '@/hooks/player/player-controller';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';
import type { PlayerSnapshot } from '@/lib/domain/workout/player-cues';
import { getCurrentSet, getPhaseDurationMs } from '@/lib/domain/workout/player-state';

import { getPhaseColor } from './phase-color';

/** The fraction left at the next readout, so that the bar animates to zero as the phase ends. */
function getRemainingFraction({ state, readout }: PlayerSnapshot): number {
  const { target } = getCurrentSet(state);
  const durationMs = getPhaseDurationMs(state);
  if (readout.repNumber !== null && target.mode === 'reps') {
    return 1 - readout.repNumber / target.reps;
  }
  if (readout.remainingSec === null || durationMs === null) return 1;
  return ((readout.remainingSec - 1) * 1000) / durationMs;
}

export function PhaseTimeBar({ controller }: { controller: PlayerController }): ReactElement {
  const fraction = usePlayerSnapshot(controller, getRemainingFraction);
  const { phase, setIndex } = usePlayerSnapshot(controller, ({ state }) => state);

  return (
    <View aria-hidden className="h-1 bg-track">
      <Animated.View
        // A new phase starts with a full bar instead of animating back to it.
        key={`${phase}-${setIndex}`}
        style={{
          height: '100%',
          width: `${fraction * 100}%`,
          backgroundColor: getPhaseColor(phase),
          transitionProperty: 'width',
          transitionDuration: 1000,
          transitionTimingFunction: 'linear',
        }}
      />
    </View>
  );
}
