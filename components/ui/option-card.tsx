import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './class-names';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Pressable } from './pressable';
import { SelectionMark } from './selection-mark';
import { Text } from './text';

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Shown before the selection mark, such as a price. */
  trailing?: ReactNode;
  /** Defaults to `title`; `description` is read as the hint. */
  'aria-label'?: string;
  className?: string;
}

export function OptionCard({
  title,
  description,
  icon,
  iconColor,
  isSelected,
  onPress,
  role = 'radio',
  trailing,
  'aria-label': accessibilityLabel = title,
  className,
}: OptionCardProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-option border-2 p-3.5',
        isSelected ? 'border-accent bg-accent/8' : 'border-divider bg-card',
        className,
      )}
    >
      {icon && <IconBadge icon={icon} color={iconColor} size={48} />}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </View>
      {trailing}
      <SelectionMark isSelected={isSelected} shape={role} />
    </Pressable>
  );
}
