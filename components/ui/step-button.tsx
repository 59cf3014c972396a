import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { IconButton } from './icon-button';

const DIRECTIONS = {
  decrease: { icon: 'minus', verb: 'Decrease' },
  increase: { icon: 'plus', verb: 'Increase' },
} as const;

interface StepButtonProps {
  direction: keyof typeof DIRECTIONS;
  /** Names the value: the button is "Decrease <label>" or "Increase <label>". */
  label: string;
  /** The button is disabled without a handler. */
  onPress?: () => void;
}

export function StepButton({ direction, label, onPress }: StepButtonProps): ReactElement {
  const { icon, verb } = DIRECTIONS[direction];

  return (
    <IconButton
      icon={icon}
      variant="plain"
      color={colors.accent}
      aria-label={`${verb} ${label}`}
      haptic="selection"
      isDisabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
}
