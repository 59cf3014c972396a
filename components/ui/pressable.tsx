import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { mergeClasses } from './class-names';
import { type HapticKind, useHaptics } from './haptics';

interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  haptic?: HapticKind;
}

/** The base of every control: a role, a required label, a pressed state and an optional haptic. */
export function Pressable({ onPress, haptic, className, ...props }: PressableProps): ReactElement {
  const playHaptic = useHaptics();

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <NativePressable
      role="button"
      className={mergeClasses('active:opacity-85', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
