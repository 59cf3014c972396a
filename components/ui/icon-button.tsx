import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import type { HapticKind } from './haptics';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

const VARIANTS = {
  plain: { className: 'active:opacity-60', color: colors.subdued },
  raised: { className: 'border border-border bg-raised', color: colors.foreground },
  tinted: { className: 'border border-accent/35 bg-accent/14', color: colors.accent },
  primary: { className: 'bg-accent', color: colors.inverse },
} as const;

const SIZES = {
  medium: { className: 'h-11 w-11', iconSize: 22 },
  large: { className: 'h-14 w-14', iconSize: 28 },
  extraLarge: { className: 'h-[72px] w-[72px]', iconSize: 36 },
} as const;

interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  color?: string;
  haptic?: HapticKind;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = 'raised',
  size = 'medium',
  color = VARIANTS[variant].color,
  isDisabled = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      disabled={isDisabled}
      className={mergeClasses(
        'items-center justify-center rounded-full',
        VARIANTS[variant].className,
        SIZES[size].className,
        isDisabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={SIZES[size].iconSize} color={color} />
    </Pressable>
  );
}
