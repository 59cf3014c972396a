import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'checkbox' | 'radio';
  color?: string;
  icon?: IconName;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

/** The padding that makes the target 44 pt also spaces wrapped rows: use `gap-x-2` on the parent. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  color = colors.accent,
  icon,
  'aria-label': accessibilityLabel = label,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? colors.inverse : colors.subdued;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      className="py-1"
    >
      <View
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5"
        style={{
          backgroundColor: isSelected ? color : colors.card,
          borderColor: isSelected ? color : colors.border,
        }}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="label" style={{ color: contentColor }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
