import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import type { HapticKind } from './haptics';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'border-accent bg-accent', color: colors.inverse },
  warning: { className: 'border-warning bg-warning', color: colors.inverse },
  outlined: { className: 'border-outline', color: colors.foreground },
  tinted: { className: 'border-accent/35 bg-accent/14', color: colors.accent },
  destructive: { className: 'border-error/35 bg-error/14', color: colors.error },
  text: { className: 'border-transparent', color: colors.accent },
} as const;

const SIZES = {
  large: { className: 'min-h-14 rounded-card px-4', textClassName: 'text-[17px]', iconSize: 22 },
  medium: { className: 'min-h-12 rounded-input px-3', textClassName: 'text-[16px]', iconSize: 20 },
  small: { className: 'min-h-11 rounded-input px-3', textClassName: 'text-[15px]', iconSize: 18 },
} as const;

const PRIMARY_SHADOW = { boxShadow: `0 4px 14px ${applyOpacity(colors.accent, 0.25)}` };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  haptic?: HapticKind;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  haptic,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { color } = VARIANTS[variant];
  const hasShadow = variant === 'primary' && size === 'large' && !isDisabled;

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={haptic}
      onPress={onPress}
      style={hasShadow ? PRIMARY_SHADOW : undefined}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 border py-2',
        VARIANTS[variant].className,
        SIZES[size].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={SIZES[size].iconSize} color={color} />}
      <Text
        variant="rowTitle"
        className={mergeClasses('shrink text-center', SIZES[size].textClassName)}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
