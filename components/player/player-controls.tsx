import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { type PlayerSize, usePlayerSize } from '@/hooks/player/use-player-size';
import { type PlayerCommand, REST_EXTENSION_SEC } from '@/lib/domain/workout/player-reducer';
import { getCurrentSet, isPaused, type PlayerState } from '@/lib/domain/workout/player-state';

const SIZE_CLASSES: Record<PlayerSize, { main: string; side: string }> = {
  compact: { main: 'min-h-[52px]', side: 'h-[52px] w-auto min-w-[52px]' },
  regular: { main: 'min-h-14', side: 'h-14 w-auto min-w-14' },
  tall: { main: 'min-h-16', side: 'h-16 w-auto min-w-16' },
};

interface MainControl {
  label: string;
  icon: IconName;
  type: 'resume' | 'pause' | 'skipCountdown' | 'finishReps';
}

export function getMainControl(state: PlayerState): MainControl {
  if (isPaused(state)) return { label: 'Resume', icon: 'play', type: 'resume' };
  if (state.phase === 'rest')
    return { label: 'Skip rest', icon: 'fast-forward', type: 'skipCountdown' };
  if (state.phase !== 'exercise')
    return { label: 'Start now', icon: 'play', type: 'skipCountdown' };
  return getCurrentSet(state).target.mode === 'reps'
    ? { label: 'Done', icon: 'check-bold', type: 'finishReps' }
    : { label: 'Pause', icon: 'pause', type: 'pause' };
}

interface PlayerControlsProps {
  state: PlayerState;
  dispatch: (command: PlayerCommand) => void;
}

export function PlayerControls({ state, dispatch }: PlayerControlsProps): ReactElement {
  const { label, icon, type } = getMainControl(state);
  const { main: mainClassName, side: sideClassName } = SIZE_CLASSES[usePlayerSize()];

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="skip-previous"
        size="large"
        aria-label="Previous exercise"
        isDisabled={state.setIndex === 0}
        className={sideClassName}
        onPress={() => dispatch({ type: 'previous' })}
      />
      <Button
        label={label}
        icon={icon}
        variant={state.phase === 'rest' || state.phase === 'sideSwitch' ? 'warning' : 'primary'}
        className={`${mainClassName} flex-1 rounded-full px-2`}
        onPress={() => dispatch({ type })}
      />
      {state.phase === 'rest' ? (
        <Button
          label={`+${REST_EXTENSION_SEC} s`}
          aria-label={`Add ${REST_EXTENSION_SEC} seconds`}
          variant="outlined"
          size="small"
          haptic="selection"
          className={`${sideClassName} rounded-full border-warning px-1`}
          onPress={() => dispatch({ type: 'extendRest' })}
        />
      ) : (
        <IconButton
          icon="skip-next"
          size="large"
          aria-label="Skip exercise"
          className={sideClassName}
          onPress={() => dispatch({ type: 'skipSet' })}
        />
      )}
    </View>
  );
}
